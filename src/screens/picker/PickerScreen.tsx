import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';

import { AmountSheet } from './AmountSheet';
import { CaloriesSheet } from './CaloriesSheet';
import { sectionOf, useDestination, type Destination } from './useDestination';
import { usePickerItems } from './usePickerItems';
import { Button, Chip } from '../../components/Buttons';
import { toneOf } from '../../components/diary/verdictLook';
import { SearchField } from '../../components/Field';
import { ItemList } from '../../components/ItemList';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/SheetHost';
import { EmptyState, Loading, Wrap } from '../../components/Surfaces';
import { Words } from '../../components/Words';
import { KCAL } from '../../domain/measures';
import { standingText, verdictText } from '../../domain/readingText';
import { readingOf, redReadings, type Report } from '../../domain/report';
import { itemOf, type Item } from '../../domain/search';
import { useDiary } from '../../hooks/useDiary';
import { useStack, type ScreenProps, type Target } from '../../navigation/routes';
import { session } from '../../state/app';

/** Calories so far, and any maximum that is already passed. */
function RunningTotal({ report }: { report: Report }) {
  const kcal = readingOf(report, KCAL);
  const over = redReadings(report).filter(({ verdict, measure }) => verdict === 'over' && measure.id !== KCAL);
  return (
    <View testID="running-total" className="px-1">
      {kcal && (
        <Words kind="label" tone={toneOf(kcal, 'soft')}>
          {kcal.verdict === 'neutral' ? standingText(kcal) : verdictText(kcal)}
          {over.length > 0 && (
            <Words
              kind="label"
              tone="red"
            >{` · Превышено: ${over.map(({ measure }) => measure.name.toLowerCase()).join(', ')}`}</Words>
          )}
        </Words>
      )}
    </View>
  );
}

interface ResultsProps {
  target: Target;
  query: string;
  add: Destination['add'];
  onCreate(): void;
}

function Results({ target, query, add, onCreate }: ResultsProps) {
  const stack = useStack();
  const items = usePickerItems(target, query);
  const pick = useCallback(
    (item: Item) => openSheet(<AmountSheet stack={stack} target={target} item={item} />),
    [stack, target],
  );
  const plus = ({ source, snapshot, grams }: Item) => add({ ...snapshot, ...source, grams }, sectionOf(target));
  const create = (
    <Button main={items.length === 0} icon="add" label="Создать продукт" onPress={onCreate} className="mt-3" />
  );
  return (
    <ItemList
      items={items}
      query={query}
      onPick={pick}
      onPlus={target.kind === 'meal' ? undefined : plus}
      footer={create}
      empty={
        <EmptyState
          icon={query ? 'search-off' : 'restaurant'}
          title={query ? 'Ничего не найдено' : 'В базе пока нет продуктов'}
          text="Создайте продукт один раз, и он всегда будет под рукой."
        >
          {create}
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
          <Wrap className="min-h-12 flex-nowrap items-center justify-between">
            <View className="flex-1">
              <RunningTotal report={report} />
            </View>
            {target.kind === 'diary' && (
              <Chip
                icon="bolt"
                text="Только калории"
                className="max-w-[50%]"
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
