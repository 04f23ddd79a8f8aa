import { View } from 'react-native';

import { openAmountSheet } from './openAmountSheet';
import type { Destination } from './useDestination';
import { usePickerItems } from './usePickerItems';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { ItemList, type ListRow } from '../../components/ItemList';
import { Loading } from '../../components/Loading';
import { Heading } from '../../components/Title';
import { Wrap } from '../../components/Wrap';
import { watchedMeasures } from '../../domain/nutrition/report';
import { portionOf, type Item } from '../../domain/search/items';
import { isExactMatch } from '../../domain/search/matching';
import { REFERENCE_CREDIT } from '../../domain/text/labels';
import { useShallowStable } from '../../hooks/useShallowStable';
import { useStable } from '../../hooks/useStable';
import { useStack, type Target } from '../routes';

interface Props {
  target: Target;
  destination: Destination;
  query: string;
}

/** The user's own matches, the offer to create one, and then the reference's. */
export function PickerResults({ target, destination, query }: Props) {
  const stack = useStack();
  const { isReady, find } = usePickerItems(destination, query);
  const { accepts, report, sectionId } = destination;
  const watched = useShallowStable(report && watchedMeasures(report));
  const pick = useStable((item: Item) => openAmountSheet(stack, target, item));
  const plus = useStable((item: Item) =>
    item.amount ? destination.add([portionOf(item, item.amount)], sectionId) : pick(item),
  );

  const create = (
    <Wrap className="py-1">
      <Chip
        icon="add"
        text="Создать продукт"
        onPress={() => stack.navigate('Food', { name: query, forPicker: target })}
      />
      {accepts.meals && (
        <Chip
          icon="add"
          text="Создать блюдо"
          onPress={() => stack.navigate('Meal', { name: query, forPicker: target })}
        />
      )}
    </Wrap>
  );

  function rowsUpTo(most: number): ListRow[] {
    const { own, reference } = find(most);
    if (!isReady) return [...own, <Loading key="loading" />];
    if (own.length >= most && isExactMatch(own[0] as Item, query)) return own;
    if (own.length + reference.length === 0) return [<NothingFound key="nothing" query={query} />, create];
    // Guesses may all be wrong, so they do not push the offer out of sight.
    const rows: ListRow[] = own[0] && !isExactMatch(own[0], query) ? [create, ...own] : [...own, create];
    return reference.length === 0 ? rows : [...rows, <ReferenceHeading key="reference" />, ...reference];
  }

  return (
    <ItemList find={rowsUpTo} query={query} watched={watched} onPick={pick} onPlus={accepts.meals ? plus : undefined} />
  );
}

function NothingFound({ query }: { query: string }) {
  return query ? (
    <EmptyState
      icon="search-off"
      title="Ничего не найдено"
      text="Создайте продукт один раз, и он всегда будет под рукой."
    />
  ) : (
    <EmptyState
      icon="search"
      title="Начните вводить название"
      text="Своих продуктов пока нет, но во встроенном справочнике их несколько сотен."
    />
  );
}

function ReferenceHeading() {
  return (
    <View className="gap-0.5">
      <Heading>Из справочника</Heading>
      <AppText kind="tiny" tone="hint" className="px-1">
        {REFERENCE_CREDIT}
      </AppText>
    </View>
  );
}
