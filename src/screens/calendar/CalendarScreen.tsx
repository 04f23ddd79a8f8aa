import { View } from 'react-native';

import { MonthGrid } from './MonthGrid';
import { MonthSheet } from './MonthSheet';
import { Body } from '../../components/Body';
import { Chip, IconButton } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/sheet/SheetHost';
import { addMonths, formatMonth, isDate, monthOf, type IsoMonth } from '../../domain/lib/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDamaged, useLoaded, usePrefetch } from '../../hooks/useDiary';
import type { ScreenProps } from '../routes';

export function CalendarScreen({ route, navigation }: ScreenProps<'Calendar'>) {
  const today = useCurrentDate();
  const month = route.params?.month ?? monthOf(today);
  const setMonth = (next: IsoMonth) => navigation.setParams({ month: next });
  const loaded = useLoaded([month]);
  usePrefetch([addMonths(month, -1), addMonths(month, 1)]);
  const damaged = useDamaged([month]);

  const step = (months: number) => {
    const next = addMonths(month, months);
    return { disabled: !isDate(`${next}-01`), onPress: () => setMonth(next) };
  };

  return (
    <Screen header={<Header title="Календарь" />}>
      <Body>
        <View className="flex-row items-center justify-between">
          <IconButton icon="chevron-left" repeats testID="month-previous" label="Предыдущий месяц" {...step(-1)} />
          <Chip
            expands
            text={formatMonth(month)}
            label={`${formatMonth(month)}. Выбрать месяц и год`}
            onPress={() => openSheet(<MonthSheet month={month} onChoose={setMonth} />)}
          />
          <IconButton icon="chevron-right" repeats testID="month-next" label="Следующий месяц" {...step(1)} />
        </View>
        <Card className="-mx-2 py-2">
          {loaded ? (
            <MonthGrid month={month} onOpen={(date) => navigation.push('Day', { date, fromCalendar: true })} />
          ) : (
            <Loading />
          )}
        </Card>
        {damaged && (
          <Note icon="error-outline" tone="caution">
            Часть записей за этот месяц не прочитана.
          </Note>
        )}
      </Body>
    </Screen>
  );
}
