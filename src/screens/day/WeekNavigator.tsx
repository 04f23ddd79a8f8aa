import { memo } from 'react';
import { View } from 'react-native';

import type { DayProps } from './DayHeader';
import { AppText } from '../../components/AppText';
import { shareOf, toneOf, VERDICT_LOOKS } from '../../components/diary/verdictLook';
import { Icon } from '../../components/Icon';
import { Ring } from '../../components/Meters';
import { Touchable } from '../../components/Touchable';
import { cellName, isDate, weekdayOf, weekdayShortName, weekOf } from '../../domain/lib/dates';
import { KCAL } from '../../domain/nutrition/measures';
import { readingOf } from '../../domain/nutrition/report';
import { spokenReading } from '../../domain/text/readingText';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDayReport } from '../../hooks/useReports';
import { useTextScale } from '../../hooks/useTextScale';

/** Seven days share the width, so their text grows only this much. */
const MOST_SCALE = 1.3;
const RING_SIZE = 36;

const WeekDay = memo(function WeekDay({ date, onGo, chosen }: DayProps & { chosen: boolean }) {
  const report = useDayReport(date);
  const isToday = useCurrentDate() === date;
  const kcal = report && report.portions.length > 0 ? readingOf(report, KCAL) : undefined;
  const look = kcal && VERDICT_LOOKS[kcal.verdict];
  return (
    <Touchable
      label={`${cellName(date)}${kcal ? `. ${spokenReading(kcal)}` : ''}`}
      aria-current={chosen ? 'date' : undefined}
      accessibilityState={{ selected: chosen }}
      disabled={!isDate(date)}
      onPress={() => onGo(date)}
      className={`flex-1 items-center gap-0.5 rounded-entry py-1 ${chosen ? 'bg-field' : 'bg-transparent'}`}
    >
      <View className="flex-row items-center">
        <AppText kind="tiny" tone={isToday ? 'kcal' : 'soft'} maxFontSizeMultiplier={MOST_SCALE}>
          {weekdayShortName(weekdayOf(date))}
        </AppText>
        {look && <Icon name={look.icon} tone={look.tone} size={11} />}
      </View>
      <Ring
        size={RING_SIZE * Math.min(useTextScale(), MOST_SCALE)}
        stroke={3}
        share={!kcal ? 0 : kcal.limit ? shareOf(kcal) : 1}
        tone={kcal ? toneOf(kcal, 'kcal') : 'kcal'}
      >
        <AppText kind="label" tone={isToday ? 'kcal' : 'ink'} maxFontSizeMultiplier={MOST_SCALE}>
          {Number(date.slice(8))}
        </AppText>
      </Ring>
    </Touchable>
  );
});

export function WeekNavigator({ date, onGo }: DayProps) {
  return (
    <View className="-mx-3 -mb-3 flex-row">
      {weekOf(date).map((day, index) => (
        <WeekDay key={index} date={day} chosen={day === date} onGo={onGo} />
      ))}
    </View>
  );
}
