import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from './Icon';

const STARTS_AT = 16;
const DELETES_AT = 96;

/** A swipe to the left deletes. The row must offer the same by tap. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const [shift, setShift] = useState(0);
  // The gesture only records how it ended, so that it is built once however often the row changes.
  const [ended, setEnded] = useState({ count: 0, deletes: false });
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-STARTS_AT)
        .failOffsetY([-STARTS_AT, STARTS_AT])
        .onUpdate(({ translationX }) => setShift(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          setEnded(({ count }) => ({ count: count + 1, deletes: completed && translationX < -DELETES_AT }));
          setShift(0);
        }),
    [],
  );
  const onSwiped = useEffectEvent(onDelete);
  useEffect(() => {
    if (ended.deletes) onSwiped();
  }, [ended]);

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden rounded-entry">
        {shift < 0 && (
          <View className="absolute inset-0 items-end justify-center bg-line px-6">
            <Icon name="delete-outline" tone="action" />
          </View>
        )}
        {/* Built anew after a drag, or a browser would take the mouse's release for a click on the row. */}
        <View key={ended.count} collapsable={false} style={shift < 0 && { transform: [{ translateX: shift }] }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
