import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { DAY_TYPE_ICONS } from '../../components/diary/dayMarkLook';
import { Icon } from '../../components/Icon';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { spokenAs } from '../../components/spokenAs';
import { VerdictIcon } from '../../components/totals/VerdictIcon';
import { meterTone, ownTone, toneOf } from '../../components/totals/verdictLook';
import { Wrap } from '../../components/Wrap';
import { monthOf, weekdayName, weekdayShortName, weekOf, type IsoDate } from '../../domain/lib/dates';
import { shortNameOf } from '../../domain/model/measures';
import { DAY_TYPES } from '../../domain/model/records';
import { statusOf, type DayReport, type Reading } from '../../domain/nutrition/report';
import { targetOf } from '../../domain/nutrition/verdict';
import { weekLines, type WeekLine } from '../../domain/nutrition/week';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { briefTotalText } from '../../domain/text/portionText';
import { readingFigure } from '../../domain/text/readingText';
import {
  averageText,
  dayCountsText,
  doubtfulDaysText,
  weekDayText,
  weekText,
  weekTitle,
} from '../../domain/text/weekText';
import { useDamaged } from '../../hooks/useDiary';
import { useWeekReports } from '../../hooks/useReports';
import { useScreenSize } from '../../hooks/useScreenSize';
import { copyToClipboard } from '../../state/clipboardActions';
import { colors } from '../../theme';

const CHART_HEIGHT = 32;
/** Where a day's limit stands in its bar, which leaves room to show an excess. */
const LIMIT_AT = 0.75;

const FIGURE_LETTERS = { narrow: 0, small: 5, regular: 6, wide: 12 };

/** A total close to its limit keeps the decimals that decide its verdict. */
const briefFigure = (reading: Reading) =>
  Math.abs(reading.total - (targetOf(reading.limit) ?? Infinity)) < 1
    ? readingFigure(reading)
    : briefTotalText(reading);

function DayColumn({ day, reading, largest }: { day: DayReport; reading?: Reading; largest: number }) {
  const room = FIGURE_LETTERS[useScreenSize()];
  const target = targetOf(reading?.limit);
  const tone = !reading ? 'raised' : statusOf(reading) === 'unchecked' ? 'caution' : meterTone(reading);
  const share = !reading?.total
    ? 0
    : Math.min(1, target === undefined ? reading.total / largest : (reading.total / target) * LIMIT_AT);
  return (
    <View {...spokenAs(weekDayText(day, reading))} className="flex-1 items-center gap-0.5">
      <View className="w-5 justify-end" style={{ height: CHART_HEIGHT }}>
        <View className="mx-1 min-h-0.5" style={{ height: share * CHART_HEIGHT, backgroundColor: colors[tone] }} />
        {target !== undefined && (
          <View className="absolute inset-x-0 h-px bg-hint" style={{ bottom: LIMIT_AT * CHART_HEIGHT }} />
        )}
        {reading && (
          <View className="absolute -right-3 bottom-0">
            <VerdictIcon verdict={reading.verdict} size={12} />
          </View>
        )}
      </View>
      {reading && briefFigure(reading).length <= room && (
        <AppText kind="tiny" tone={toneOf(reading, 'soft')} numberOfLines={1}>
          {briefFigure(reading)}
        </AppText>
      )}
    </View>
  );
}

function WeekChart({ week, line }: { week: readonly DayReport[]; line: WeekLine }) {
  const largest = Math.max(...line.days.map((reading) => reading?.total ?? 0));
  const [average, counts, doubt] = [averageText(line), dayCountsText(line), doubtfulDaysText(line)];
  return (
    <Card testID={`week-${line.measure.id}`} className="gap-2 pb-2 pt-3">
      <View
        {...spokenAs([line.measure.name, average, counts, doubt].filter(Boolean).join('. '))}
        className="flex-row flex-wrap items-baseline justify-between gap-x-2 px-4"
      >
        <AppText kind="strong" tone={ownTone(line.measure)} className="max-w-full">
          {shortNameOf(line.measure)}
        </AppText>
        <AppText kind="note" className="max-w-full">
          {average}
        </AppText>
        {counts && (
          <AppText kind="tiny" tone="hint" className="w-full">
            {counts}
          </AppText>
        )}
        {doubt && (
          <AppText kind="tiny" tone="red" className="w-full">
            {doubt}
          </AppText>
        )}
      </View>
      <View className="flex-row">
        {week.map((day, index) => (
          <DayColumn key={day.date} day={day} reading={line.days[index]} largest={largest} />
        ))}
      </View>
    </Card>
  );
}

/** Each limited measure over a week, against each day's own limit. */
export function WeekSheet({ date }: { date: IsoDate }) {
  const week = useWeekReports(date);
  const dates = weekOf(date);
  const damaged = useDamaged(dates.map(monthOf));
  const copy = week && (
    <Button
      main
      icon="content-copy"
      testID="copy-week"
      label="Скопировать текстом"
      onPress={() => void copyToClipboard(weekText(week), 'Неделя скопирована')}
    />
  );
  return (
    <Sheet title="Неделя" detail={weekTitle(dates)} footer={copy}>
      {!week && (damaged ? <Note>Часть записей за эту неделю не прочитана.</Note> : <Loading />)}
      <View className="flex-row">
        {week?.map(({ weekday, dayType }) => {
          const icon = DAY_TYPE_ICONS[dayType];
          return (
            <View
              key={weekday}
              {...spokenAs(`${weekdayName(weekday)}: ${DAY_TYPE_NAMES[dayType]}`)}
              className="flex-1 flex-row flex-wrap items-center justify-center gap-x-0.5"
            >
              <AppText kind="label" tone="soft">
                {weekdayShortName(weekday)}
              </AppText>
              {icon && <Icon name={icon} size={14} />}
            </View>
          );
        })}
      </View>
      {week && weekLines(week).map((line) => <WeekChart key={line.measure.id} week={week} line={line} />)}
      <Wrap className="px-1">
        {DAY_TYPES.filter((dayType) => week?.some((day) => day.dayType === dayType)).map((dayType) => {
          const icon = DAY_TYPE_ICONS[dayType];
          return (
            icon && (
              <View key={dayType} className="max-w-full flex-row items-center gap-1">
                <Icon name={icon} size={14} />
                <AppText kind="note" tone="soft" className="shrink">
                  {DAY_TYPE_NAMES[dayType]}
                </AppText>
              </View>
            )
          );
        })}
      </Wrap>
    </Sheet>
  );
}
