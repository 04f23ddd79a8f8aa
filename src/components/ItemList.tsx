import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, useWindowDimensions, View } from 'react-native';

import { AppText } from './AppText';
import { shortened } from '../domain/lib/strings';

interface Props {
  /** Gives the list's first rows. */
  rowsUpTo(most: number): readonly ReactElement[];
  /** The typed words that the first row lacks. */
  missing?: readonly string[];
  /** The list returns to its top when this changes. */
  query: string;
}

const LEAST_ROW_HEIGHT = 64;
const GROWTH = 4;
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

/** Foods and meals. It holds one screenful and grows as it is scrolled, so a keystroke costs the same in any base. */
export function ItemList({ rowsUpTo, missing = [], query }: Props) {
  const list = useRef<FlatList<ReactElement>>(null);
  const screenful = Math.max(4, Math.floor(useWindowDimensions().height / LEAST_ROW_HEIGHT) - 1);
  const [scrolled, setScrolled] = useState<{ query: string; most: number }>();
  const most = scrolled?.query === query ? scrolled.most : screenful;
  const rows = rowsUpTo(most);
  const grow = () => setScrolled({ query, most: most * GROWTH });
  useEffect(() => {
    if (scrolled && scrolled.query !== query) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, scrolled]);
  return (
    <View className="w-full max-w-reading flex-1 self-center">
      <FlatList
        ref={list}
        data={rows}
        // By position, so that a keystroke fills the same rows anew rather than building others.
        keyExtractor={(_, position) => String(position)}
        renderItem={({ item }) => item}
        ListHeaderComponent={missing.length > 0 ? <MissingWords words={missing} /> : null}
        initialNumToRender={screenful + 3}
        windowSize={7}
        onScroll={({ nativeEvent }) => {
          if (nativeEvent.contentOffset.y <= 0) setScrolled(undefined);
          else if (most === screenful) grow();
        }}
        onEndReached={() => most > screenful && rows.length >= most && grow()}
        onEndReachedThreshold={1}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={CONTENT_STYLE}
      />
    </View>
  );
}

function MissingWords({ words }: { words: readonly string[] }) {
  return (
    <AppText testID="not-found" kind="note" tone="caution" className="px-1 pt-2">
      {`Не найдено: ${words.map((word) => `«${shortened(word)}»`).join(', ')}`}
    </AppText>
  );
}
