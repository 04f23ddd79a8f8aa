import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { CaloriesSheet } from './CaloriesSheet';
import { openAmountSheet } from './openAmountSheet';
import { PickerResults } from './PickerResults';
import { RunningTotal } from './RunningTotal';
import { useDestination } from './useDestination';
import { Button, Chip } from '../../components/Buttons';
import { SearchField } from '../../components/form/Field';
import { Note } from '../../components/Note';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import { formatDate } from '../../domain/lib/dates';
import type { Source } from '../../domain/model/records';
import { itemOf } from '../../domain/search/items';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useFoodBase } from '../../hooks/useDiary';
import { useStable } from '../../hooks/useStable';
import { useStack, type ScreenProps } from '../routes';

export function PickerScreen({ route, navigation }: ScreenProps<'Picker'>) {
  const { target, created } = route.params;
  const stack = useStack();
  const today = useCurrentDate();
  const [openedOn] = useState(today);
  const [query, setQuery] = useState('');
  const destination = useDestination(stack, target);
  const { date, name, report, sectionId, accepts } = destination;
  const section = useDiary((diary) => diary.sections.get(sectionId)?.name);

  const base = useFoodBase();
  const askAmount = useStable((source?: Source) => {
    const item = source && itemOf(base, source);
    if (item) openAmountSheet(stack, target, item);
  });
  useEffect(() => askAmount(created), [askAmount, created]);

  return (
    <Screen
      header={
        <Header title={section ?? 'Продукт для блюда'} detail={name}>
          {accepts.meals && <Button label="Готово" onPress={() => stack.goBack()} />}
        </Header>
      }
    >
      <View className="w-full max-w-reading self-center px-4">
        <SearchField autoFocus value={query} onChangeText={setQuery} />
        {date && openedOn !== today && date !== today && (
          <View testID="other-day" className="pt-2">
            <Note
              icon="schedule"
              tone="caution"
            >{`Записи пойдут на ${formatDate(date)}, а сегодня уже ${formatDate(today)}.`}</Note>
            <Chip
              icon="today"
              text="Записывать на сегодня"
              className="self-start"
              onPress={() => navigation.setParams({ target: { kind: 'diary', date: today, sectionId } })}
            />
          </View>
        )}
        {report && (
          <Wrap className="min-h-12 content-center items-center justify-between">
            <RunningTotal report={report} />
            {accepts.entriesWithoutFood && (
              <Chip
                icon="bolt"
                text="Только калории"
                onPress={() => openSheet(<CaloriesSheet stack={stack} target={target} name={query} />)}
              />
            )}
          </Wrap>
        )}
      </View>
      <PickerResults target={target} destination={destination} query={query} />
    </Screen>
  );
}
