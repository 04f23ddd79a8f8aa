import { View } from 'react-native';

import { MenuSheet } from './MenuSheet';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Buttons';
import { openSheet } from '../../components/sheet/SheetHost';
import { Touchable } from '../../components/Touchable';
import { addDays, formatDate, isDate, monthOf, nearName, weekdayName, weekdayOf } from '../../domain/lib/dates';
import type { IsoDate } from '../../domain/model/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useScreenSize } from '../../hooks/useScreenSize';
import { useStack } from '../routes';

export interface DayProps {
  date: IsoDate;
  onGo(date: IsoDate): void;
}

export function DayHeader({ date, onGo }: DayProps) {
  const stack = useStack();
  const narrow = useScreenSize() === 'narrow';
  const near = nearName(date, useCurrentDate());
  const weekday = weekdayName(weekdayOf(date));
  const name = near ? `${near}, ${weekday.toLowerCase()}` : weekday;
  const [previous, next] = [addDays(date, -1), addDays(date, 1)];
  return (
    <>
      <Touchable
        label={`${name}, ${formatDate(date)}. Открыть календарь`}
        onPress={() => stack.navigate('Calendar', { month: monthOf(date) })}
        className="min-w-[6.5rem] flex-1 justify-center pl-4"
      >
        <AppText kind="note" tone="soft">
          {name}
        </AppText>
        <AppText role="heading" kind={narrow ? 'title' : 'headline'}>
          {formatDate(date)}
        </AppText>
      </Touchable>
      <View className="ml-auto flex-row">
        <IconButton
          icon="chevron-left"
          testID="day-previous"
          label="Предыдущий день"
          disabled={!isDate(previous)}
          onPress={() => onGo(previous)}
        />
        <IconButton
          icon="chevron-right"
          testID="day-next"
          label="Следующий день"
          disabled={!isDate(next)}
          onPress={() => onGo(next)}
        />
        <IconButton
          icon="menu"
          testID="menu"
          label="Меню"
          onPress={() => openSheet(<MenuSheet stack={stack} month={monthOf(date)} />)}
        />
      </View>
    </>
  );
}
