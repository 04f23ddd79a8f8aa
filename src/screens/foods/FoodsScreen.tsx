import { useCallback, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Button, Chip } from '../../components/Buttons';
import { EmptyState } from '../../components/EmptyState';
import { SearchField } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { ItemList } from '../../components/ItemList';
import { Loading } from '../../components/Loading';
import { Header, Screen } from '../../components/Screen';
import { Wrap } from '../../components/Wrap';
import { FOODS } from '../../domain/model/partitions';
import { allItems, byKcal, matching, type Item } from '../../domain/search/search';
import { useFoodBase, useLoaded } from '../../hooks/useDiary';
import { openEditor, useStack, type ScreenProps } from '../routes';

const ORDERS = [
  { value: 'name', text: 'По названию' },
  { value: 'kcal', text: 'По калориям' },
] as const;

export function FoodsScreen({ navigation }: ScreenProps<'Foods'>) {
  const base = useFoodBase();
  const loaded = useLoaded([FOODS]);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<(typeof ORDERS)[number]['value']>('name');
  const all = allItems(base);
  const items = useMemo(() => matching(order === 'kcal' ? byKcal(all) : all, query), [all, order, query]);

  const stack = useStack();
  const edit = useCallback(({ source }: Item) => openEditor(stack, source), [stack]);
  const create = () => navigation.navigate('Food', { name: items.length === 0 ? query : '' });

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
      {loaded ? (
        <ItemList
          per100
          find={(most) => items.slice(0, most)}
          query={`${order} ${query}`}
          onPick={edit}
          empty={
            <EmptyState
              icon={all.length > 0 ? 'search-off' : 'restaurant'}
              title={all.length > 0 ? 'Ничего не найдено' : 'В базе пока нет продуктов'}
              text="Перепишите значения с упаковки один раз, а дальше добавляйте продукт в дневник одним касанием."
            >
              <Button main icon="add" label="Создать продукт" onPress={create} />
            </EmptyState>
          }
        />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
