import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { IconButton } from './Buttons';
import { MacroLine } from './diary/Macros';
import { Touchable } from './Touchable';
import { KCAL, type Measure } from '../domain/model/measures';
import { kindOf } from '../domain/model/source';
import { portionOf, type Item } from '../domain/search/items';
import { figureOf, macroFigures, macrosText, quantityText, watchedTexts } from '../domain/text/portionText';

interface RowProps {
  item: Item;
  /** Shows values for 100 g, not for the item's own amount. */
  per100?: boolean;
  /** Limited nutrients to show beside Б/Ж/У. */
  watched?: readonly Measure[];
  onPick(item: Item): void;
  onPlus?(item: Item): void;
}

const NOTHING_WATCHED: readonly Measure[] = [];

const ItemRow = memo(function ItemRow({ item, per100, watched = NOTHING_WATCHED, onPick, onPlus }: RowProps) {
  const { name, weightUnknown } = item.snapshot;
  const own = per100 || item.copy ? undefined : item.amount;
  const portion = portionOf(item, own ?? { grams: 100 });
  const amount = weightUnknown ? 'без веса' : own ? quantityText(own) : 'на 100 г';
  const kcal = `${figureOf([portion], KCAL)} ккал`;
  const macros = macroFigures([portion]);
  const { known, unknown } = watchedTexts(portion, watched);
  const kind = kindOf(item.source) === 'meal' ? 'Блюдо' : undefined;
  return (
    <View className="flex-row items-center border-b border-hair">
      <Touchable
        testID={item.copy ? 'pick-reference' : 'pick'}
        label={[name, kind, macrosText(macros), known, unknown, kcal, amount].filter(Boolean).join(', ')}
        onPress={() => onPick(item)}
        className="min-h-16 flex-1 flex-row flex-wrap content-center items-center justify-end gap-x-3 px-1 py-2"
      >
        <View className="min-w-[7rem] flex-1 gap-0.5">
          <AppText kind="strong">{name}</AppText>
          <MacroLine {...macros} known={known} unknown={unknown} lead={kind} />
        </View>
        <View className="items-end gap-0.5">
          <AppText kind="label">{kcal}</AppText>
          <AppText kind="note" tone="soft">
            {amount}
          </AppText>
        </View>
      </Touchable>
      {onPlus && !item.copy && (
        <IconButton
          icon="add-circle-outline"
          label={own ? `Добавить: ${name}, ${amount}` : `Указать вес: ${name}`}
          keepsKeyboard
          onPress={() => onPlus(item)}
        />
      )}
    </View>
  );
});

/** A food or meal, or something that stands between them. */
export type ListRow = Item | ReactElement;

interface Props extends Omit<RowProps, 'item'> {
  /** Gives the list's first rows, or all of them for `Infinity`. */
  find(most: number): readonly ListRow[];
  /** The list returns to its top when this changes. */
  query: string;
}

const LEAST_ROW_HEIGHT = 64;
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

/** Foods and meals. Until it is scrolled it holds one screenful, so a keystroke costs the same in any base. */
export function ItemList({ find, query, ...row }: Props) {
  const list = useRef<FlatList<ListRow>>(null);
  const screenful = Math.floor(useWindowDimensions().height / LEAST_ROW_HEIGHT);
  const [scrolledAt, setScrolledAt] = useState<string>();
  const rows = find(scrolledAt === query ? Infinity : screenful);
  useEffect(() => {
    if (scrolledAt !== undefined && scrolledAt !== query) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scrolledAt]);
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlatList
        ref={list}
        data={rows}
        // By position, so that a keystroke fills the same rows anew rather than building others.
        keyExtractor={(_, position) => String(position)}
        renderItem={({ item }) => ('snapshot' in item ? <ItemRow item={item} {...row} /> : item)}
        initialNumToRender={screenful + 3}
        windowSize={7}
        onScroll={({ nativeEvent }) => setScrolledAt(nativeEvent.contentOffset.y > 0 ? query : undefined)}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}
