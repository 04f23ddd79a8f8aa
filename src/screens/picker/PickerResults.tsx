import { useEffect } from 'react';
import { View } from 'react-native';

import { CaloriesSheet } from './CaloriesSheet';
import { openAmountSheet } from './openAmountSheet';
import type { Destination } from './useDestination';
import { usePickerItems } from './usePickerItems';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Buttons';
import { ItemList } from '../../components/ItemList';
import { ItemRow } from '../../components/ItemRow';
import { Loading } from '../../components/Loading';
import { openSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import type { Amount, Source } from '../../domain/model/records';
import { watchedMeasures } from '../../domain/nutrition/report';
import { isEstimate, itemOf, portionOf, type Item } from '../../domain/search/items';
import { amountFor, quantityFor } from '../../domain/search/query';
import { parseQuantity } from '../../domain/text/quantity';
import { useShallowStable } from '../../hooks/useShallowStable';
import { useStable } from '../../hooks/useStable';
import { useStack, type Target } from '../routes';

interface Props {
  target: Target;
  destination: Destination;
  query: string;
  /** What an editor has just saved for this picker. */
  created?: Source;
  /** A plus has logged its row. */
  onAdded(): void;
}

/** As many as show above a keyboard. */
const ROWS_BEFORE_OFFERS = 4;

/** The matches, with the other ways to log something among the first of them. */
export function PickerResults({ target, destination, query, created, onAdded }: Props) {
  const stack = useStack();
  const { isReady, diary, name, typed, results } = usePickerItems(destination, query);
  const { accepts, report, sectionId } = destination;
  const watched = useShallowStable(report && watchedMeasures(report));
  const pick = useStable((item: Item) => openAmountSheet(stack, target, item, quantityFor(item, typed)));
  const pickCreated = useStable((source?: Source) => {
    const item = source && itemOf(diary, source);
    if (item) pick(item);
  });
  useEffect(() => pickCreated(created), [pickCreated, created]);
  const plus = useStable((item: Item, amount: Amount) => {
    destination.add([portionOf(item, amount)], sectionId, item.copy);
    onAdded();
  });
  const createFood = useStable(() => stack.navigate('Food', { name, forPicker: target }));
  const createMeal = useStable(() => stack.navigate('Meal', { name, forPicker: target }));
  const askCalories = useStable(() => openSheet(<CaloriesSheet stack={stack} target={target} name={name} />));

  const offers = (
    <Wrap className="py-1">
      <Chip icon="add" text="Создать продукт" onPress={createFood} />
      {accepts.meals && <Chip icon="add" text="Создать блюдо" onPress={createMeal} />}
      {accepts.entriesWithoutFood && <Chip icon="bolt" text="Только калории" onPress={askCalories} />}
    </Wrap>
  );

  function rowsUpTo(most: number) {
    const items = results.first(most);
    // Until the base is there, nothing is known to lead but a recent item.
    const unsure = isReady ? -1 : items.findIndex(({ recent }) => !recent);
    const rows = (unsure < 0 ? items : items.slice(0, unsure)).map((item, position) => (
      <ItemRow
        key={position}
        item={item}
        amount={amountFor(item, typed)}
        isEstimate={isEstimate(diary, item)}
        watched={watched}
        onPick={pick}
        onPlus={plus}
      />
    ));
    if (!isReady) rows.push(<Loading />);
    if (rows.length === 0) rows.push(<NothingFound query={name} />);
    return [...rows.slice(0, ROWS_BEFORE_OFFERS), offers, ...rows.slice(ROWS_BEFORE_OFFERS)];
  }

  return <ItemList rowsUpTo={rowsUpTo} missing={isReady ? results.missing : undefined} query={query} />;
}

function NothingFound({ query }: { query: string }) {
  const hasName = query !== '' && !parseQuantity(query);
  return (
    <View className="gap-1 px-1 pb-2 pt-5">
      <AppText kind="strong">{hasName ? 'Ничего не найдено' : 'Начните вводить название'}</AppText>
      {!query && <AppText tone="soft">{'Можно сразу с количеством:\n«2 яйца», «стакан кефира», «борщ 300»'}</AppText>}
    </View>
  );
}
