import { createContext, memo, useContext, useRef, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { Swipeable } from 'react-native-gesture-handler';

import { Icon } from './Icon';
import { noteDragStart } from './TapGuard';
import { useStable } from '../hooks/useStable';

const STARTS_AT = 16;
const DELETES_AT = 96;

const renderBin = () => (
  <View className="flex-1 items-end justify-center rounded-entry bg-line px-6">
    <Icon name="delete-outline" tone="action" />
  </View>
);

// The swipeable is costly to draw again, so a row's content reaches its place through a context.
const Content = createContext<ReactNode>(null);
const ContentSlot = () => useContext(Content);

const Shell = memo(function Shell({ onDelete }: { onDelete(): void }) {
  const row = useRef<Swipeable>(null);
  // The row goes back at once: it is about to show the next entry, or this one again if the write fails.
  function remove() {
    row.current?.reset();
    onDelete();
  }
  return (
    <Swipeable
      ref={row}
      useNativeAnimations={Platform.OS !== 'web'}
      dragOffsetFromRightEdge={STARTS_AT}
      dragOffsetFromLeftEdge={STARTS_AT}
      rightThreshold={DELETES_AT}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={noteDragStart}
      onSwipeableOpen={remove}
    >
      <ContentSlot />
    </Swipeable>
  );
});

/** A swipe to the left deletes. The row must offer the same by tap. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  return (
    <Content value={children}>
      <Shell onDelete={useStable(onDelete)} />
    </Content>
  );
}
