import { useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { Icon } from './Icon';
import { useStable } from '../hooks/useStable';

const STARTS_AT = 16;
const DELETES_AT = 96;

const renderBin = () => (
  <View className="flex-1 items-end justify-center rounded-entry bg-line px-6">
    <Icon name="delete-outline" tone="action" />
  </View>
);

/** A swipe to the left deletes. The row must offer the same by tap. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const row = useRef<SwipeableMethods>(null);
  // The row goes back at once: it is about to show the next entry, or this one again if the write fails.
  const remove = useStable(() => {
    row.current?.reset();
    onDelete();
  });
  return (
    <Swipeable
      ref={row}
      dragOffsetFromRightEdge={STARTS_AT}
      dragOffsetFromLeftEdge={STARTS_AT}
      rightThreshold={DELETES_AT}
      renderRightActions={renderBin}
      onSwipeableOpen={remove}
    >
      {children}
    </Swipeable>
  );
}
