import { useMemo, useState, type ReactNode } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from './Icon';

const STARTS_AT = 16;
const DELETES_AT = 96;

/** A swipe to the left deletes. The row must offer the same by tap. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const [shift] = useState(() => new Animated.Value(0));
  const [dragging, setDragging] = useState(false);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-STARTS_AT)
        .failOffsetY([-STARTS_AT, STARTS_AT])
        .onStart(() => setDragging(true))
        .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          if (completed && translationX < -DELETES_AT) onDelete();
          shift.setValue(0);
          setDragging(false);
        }),
    [onDelete, shift],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden rounded-entry">
        {dragging && (
          <View className="absolute inset-0 items-end justify-center bg-line px-6">
            <Icon name="delete-outline" tone="action" />
          </View>
        )}
        <Animated.View style={{ transform: [{ translateX: shift }], pointerEvents: dragging ? 'none' : 'auto' }}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
