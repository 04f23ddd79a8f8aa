import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './Buttons';
import { MacroLine } from './diary/Macros';
import { Touchable } from './Touchable';
import { kindOf } from '../domain/model/source';
import { KCAL } from '../domain/nutrition/measures';
import type { Item } from '../domain/search/search';
import { figureOf, gramsText, macroFigures, macrosText } from '../domain/text/portionText';

interface RowProps {
  item: Item;
  /** Shows values for 100 g, not for the item's own amount. */
  per100?: boolean;
  onPick(item: Item): void;
  onPlus?(item: Item): void;
}

const ItemRow = memo(function ItemRow({ item, per100, onPick, onPlus }: RowProps) {
  const { name } = item.snapshot;
  const portions = [{ ...item.snapshot, grams: per100 ? 100 : item.grams }];
  const amount = per100 ? 'на 100 г' : gramsText(item.grams);
  const kcal = `${figureOf(portions, KCAL)} ккал`;
  const macros = macroFigures(portions);
  const kind = kindOf(item.source) === 'meal' ? 'Блюдо' : undefined;
  return (
    <View className="flex-row items-center border-b border-hair">
      <Touchable
        testID="pick"
        label={[name, kind, macrosText(macros), kcal, amount].filter(Boolean).join(', ')}
        onPress={() => onPick(item)}
        className="min-h-16 flex-1 flex-row flex-wrap content-center items-center justify-end gap-x-3 px-1 py-2"
      >
        <View className="min-w-[7rem] flex-1 gap-0.5">
          <AppText kind="strong">{name}</AppText>
          <MacroLine {...macros} lead={kind} />
        </View>
        <View className="items-end gap-0.5">
          <AppText kind="label">{kcal}</AppText>
          <AppText kind="note" tone="soft">
            {amount}
          </AppText>
        </View>
      </Touchable>
      {onPlus && (
        <IconButton
          icon="add-circle-outline"
          label={`Добавить: ${name}, ${amount}`}
          keepsKeyboard
          onPress={() => onPlus(item)}
        />
      )}
    </View>
  );
});

interface Props extends Omit<RowProps, 'item'> {
  /** Gives the list's first items, or all of them for `Infinity`. */
  find(most: number): readonly Item[];
  /** The list returns to its top when this changes. */
  query: string;
  empty: ReactElement;
  footer?: ReactElement;
}

const LEAST_ROW_HEIGHT = 64;

/** Foods and meals. Until it is scrolled it holds one screenful, so a keystroke costs the same in any base. */
export function ItemList({ find, query, empty, footer, ...row }: Props) {
  const list = useRef<FlatList<Item>>(null);
  const screenful = Math.floor(useWindowDimensions().height / LEAST_ROW_HEIGHT);
  const [scrolledAt, setScrolledAt] = useState<string>();
  const items = find(scrolledAt === query ? Infinity : screenful);
  useEffect(() => {
    if (scrolledAt !== undefined && scrolledAt !== query) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scrolledAt]);
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlatList
        ref={list}
        data={items}
        // By position, so that a keystroke fills the same rows anew rather than building others.
        keyExtractor={(_, position) => String(position)}
        renderItem={({ item }) => <ItemRow item={item} {...row} />}
        initialNumToRender={screenful}
        windowSize={7}
        onScroll={({ nativeEvent }) => setScrolledAt(nativeEvent.contentOffset.y > 0 ? query : undefined)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: 16 }}
        ListEmptyComponent={empty}
        ListFooterComponent={items.length > 0 ? footer : undefined}
      />
    </View>
  );
}
