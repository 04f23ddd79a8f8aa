import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { Button, Chip } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { ItemList } from '../../components/ItemList';
import { Loading } from '../../components/Loading';
import { Header, Screen } from '../../components/Screen';
import { Wrap } from '../../components/Wrap';
import { allItems } from '../../domain/search/foodIndex';
import { byKcal, type Item } from '../../domain/search/items';
import { bestMatches, isExactMatch } from '../../domain/search/matching';
import { useIndexedBase } from '../../hooks/useIndexedBase';
import { openEditor, useStack, type ScreenProps } from '../routes';

const ORDERS = [
  { value: 'name', text: 'По названию' },
  { value: 'kcal', text: 'По калориям' },
] as const;

export function FoodsScreen({ navigation }: ScreenProps<'Foods'>) {
  const base = useIndexedBase();
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<(typeof ORDERS)[number]['value']>('name');
  const all = base ? allItems(base) : [];
  const find = (most: number) =>
    order === 'name'
      ? bestMatches(all, [], query, most)
      : byKcal(query ? bestMatches(all, [], query) : all).slice(0, most);

  const stack = useStack();
  const edit = useCallback(({ source }: Item) => openEditor(stack, source), [stack]);
  function create() {
    const [first] = bestMatches(all, [], query, 1);
    navigation.navigate('Food', { name: first && isExactMatch(first, query) ? '' : query });
  }
  const nothing = (
    <EmptyState
      icon={all.length > 0 ? 'search-off' : 'restaurant'}
      title={all.length > 0 ? 'Ничего не найдено' : 'В базе пока нет продуктов'}
      text="Перепишите значения с упаковки один раз. Продукты из справочника попадают сюда сами, когда вы их записываете."
    >
      <Button main icon="add" label="Создать продукт" onPress={create} />
    </EmptyState>
  );
  const rowsOf = (items: readonly Item[]) => (items.length > 0 ? items : [nothing]);

  return (
    <Screen header={<Header title="Продукты и блюда" />}>
      {all.length > 0 && (
        <View className="w-full max-w-reading self-center px-4">
          <SearchField value={query} onChangeText={setQuery} />
          <Wrap className="py-1">
            <Chip icon="add" text="Новый продукт" onPress={create} />
            <Chip icon="soup-kitchen" text="Новое блюдо" onPress={() => navigation.navigate('Meal', {})} />
          </Wrap>
          <Segments label="Сортировка" options={ORDERS} value={order} onChange={setOrder} />
        </View>
      )}
      {base ? (
        <ItemList per100 find={(most) => rowsOf(find(most))} query={`${order} ${query}`} onPick={edit} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
