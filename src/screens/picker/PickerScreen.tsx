import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AmountSheet } from './AmountSheet';
import { CaloriesSheet } from './CaloriesSheet';
import { RunningTotal } from './RunningTotal';
import { useDestination, type Destination } from './useDestination';
import { usePickerItems } from './usePickerItems';
import { Button, Chip } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/Field';
import { ItemList } from '../../components/ItemList';
import { Loading } from '../../components/Loading';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import { itemOf, type Item } from '../../domain/search/search';
import { useDiary, useFoodBase } from '../../hooks/useDiary';
import { useStable } from '../../hooks/useStable';
import { useStack, type ScreenProps, type Target } from '../routes';

interface ResultsProps {
  target: Target;
  query: string;
  destination: Destination;
  onCreate(): void;
}

function Results({ target, query, destination, onCreate }: ResultsProps) {
  const stack = useStack();
  const find = usePickerItems(destination, query);
  const pick = useCallback(
    (item: Item) => openSheet(<AmountSheet stack={stack} target={target} item={item} />),
    [stack, target],
  );
  const plus = ({ source, snapshot, grams }: Item) =>
    destination.add({ ...snapshot, ...source, grams }, destination.sectionId);
  const create = (main: boolean) => (
    <Button main={main} icon="add" label="Создать продукт" onPress={onCreate} className="mt-3" />
  );
  return (
    <ItemList
      find={find}
      query={query}
      onPick={pick}
      onPlus={destination.report && plus}
      footer={create(false)}
      empty={
        <EmptyState
          icon={query ? 'search-off' : 'restaurant'}
          title={query ? 'Ничего не найдено' : 'В базе пока нет продуктов'}
          text="Создайте продукт один раз, и он всегда будет под рукой."
        >
          {create(true)}
        </EmptyState>
      }
    />
  );
}

export function PickerScreen({ route }: ScreenProps<'Picker'>) {
  const { target, createdFoodId } = route.params;
  const stack = useStack();
  const [query, setQuery] = useState('');
  const destination = useDestination(stack, target);
  const { loaded, name, report, sectionId } = destination;
  const section = useDiary((diary) => diary.sections.get(sectionId)?.name);

  const base = useFoodBase();
  const askAmount = useStable((foodId?: string) => {
    const item = itemOf(base, { foodId });
    if (item) openSheet(<AmountSheet stack={stack} target={target} item={item} />);
  });
  useEffect(() => askAmount(createdFoodId), [askAmount, createdFoodId]);

  return (
    <Screen
      header={
        <Header title={section ?? 'Продукт для блюда'} detail={name}>
          {report && <Button label="Готово" onPress={() => stack.goBack()} />}
        </Header>
      }
    >
      <View className="w-full max-w-reading self-center px-4">
        <SearchField autoFocus value={query} onChangeText={setQuery} />
        {report && loaded && (
          <Wrap className="min-h-12 content-center items-center justify-between">
            <RunningTotal report={report} />
            {destination.accepts.entriesWithoutFood && (
              <Chip
                icon="bolt"
                text="Только калории"
                onPress={() => openSheet(<CaloriesSheet stack={stack} target={target} name={query} />)}
              />
            )}
          </Wrap>
        )}
      </View>
      {loaded ? (
        <Results
          target={target}
          query={query}
          destination={destination}
          onCreate={() => stack.navigate('Food', { name: query, forPicker: target })}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
