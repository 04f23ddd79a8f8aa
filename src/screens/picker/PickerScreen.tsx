import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AmountSheet } from './AmountSheet';
import { CaloriesSheet } from './CaloriesSheet';
import { RunningTotal } from './RunningTotal';
import { sectionOf, useDestination, type Destination } from './useDestination';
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
import { useDiary } from '../../hooks/useDiary';
import { session } from '../../state/app';
import { useStack, type ScreenProps, type Target } from '../routes';

interface ResultsProps {
  target: Target;
  query: string;
  add: Destination['add'];
  onCreate(): void;
}

function Results({ target, query, add, onCreate }: ResultsProps) {
  const stack = useStack();
  const find = usePickerItems(target, query);
  const pick = useCallback(
    (item: Item) => openSheet(<AmountSheet stack={stack} target={target} item={item} />),
    [stack, target],
  );
  const plus = ({ source, snapshot, grams }: Item) => add({ ...snapshot, ...source, grams }, sectionOf(target));
  const create = (main: boolean) => (
    <Button main={main} icon="add" label="Создать продукт" onPress={onCreate} className="mt-3" />
  );
  return (
    <ItemList
      find={find}
      query={query}
      onPick={pick}
      onPlus={target.kind === 'meal' ? undefined : plus}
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
  const { loaded, name, report, add } = useDestination(stack, target);
  const section = useDiary((diary) => diary.sections.get(sectionOf(target))?.name);

  useEffect(() => {
    const item = itemOf(session.state.getState().diary, { foodId: createdFoodId });
    if (item) openSheet(<AmountSheet stack={stack} target={target} item={item} />);
  }, [createdFoodId, stack, target]);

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
            {target.kind === 'diary' && (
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
          add={add}
          onCreate={() => stack.navigate('Food', { name: query, forPicker: target })}
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
