import { View } from 'react-native';

import { MenuSheet } from './MenuSheet';
import { Words } from '../../components/AppText';
import { IconButton } from '../../components/Buttons';
import { openSheet } from '../../components/sheet/SheetHost';
import { Tap } from '../../components/Touchable';
import { addDays, formatDate, isDate, monthOf, nearName, weekdayName, weekdayOf } from '../../domain/lib/dates';
import type { IsoDate } from '../../domain/model/records';
import { useToday } from '../../hooks/useCurrentDate';
import { useRoom } from '../../hooks/useTextScale';
import { useStack } from '../routes';

export interface DayProps {
  date: IsoDate;
  onGo(date: IsoDate): void;
}

export function DayHeader({ date, onGo }: DayProps) {
  const stack = useStack();
  const narrow = useRoom() < 300;
  const near = nearName(date, useToday());
  const weekday = weekdayName(weekdayOf(date));
  const name = near ? `${near}, ${weekday.toLowerCase()}` : weekday;
  const [previous, next] = [addDays(date, -1), addDays(date, 1)];
  return (
    <>
      <Tap
        label={`${name}, ${formatDate(date)}. Открыть календарь`}
        onPress={() => stack.navigate('Calendar', { month: monthOf(date) })}
        className="min-w-[6.5rem] flex-1 justify-center pl-4"
      >
        <Words kind="note" tone="soft">
          {name}
        </Words>
        <Words role="heading" kind={narrow ? 'title' : 'headline'}>
          {formatDate(date)}
        </Words>
      </Tap>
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
