import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Icon } from './Icon';
import { useStable } from '../hooks/useStable';

const STARTS_AT = 16;
const DELETES_AT = 96;

/** A swipe to the left deletes. The row must offer the same by tap. */
export function SwipeToDelete({ onDelete, children }: { onDelete(): void; children: ReactNode }) {
  const [shift, setShift] = useState(0);
  const [drags, setDrags] = useState(0);
  const remove = useStable(onDelete);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-STARTS_AT)
        .failOffsetY([-STARTS_AT, STARTS_AT])
        .onUpdate(({ translationX }) => setShift(Math.min(0, translationX)))
        .onEnd(({ translationX }, completed) => {
          if (completed && translationX < -DELETES_AT) remove();
          setDrags((count) => count + 1);
          setShift(0);
        }),
    [remove],
  );

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden rounded-entry">
        {shift < 0 && (
          <View className="absolute inset-0 items-end justify-center bg-line px-6">
            <Icon name="delete-outline" tone="action" />
          </View>
        )}
        {/* Built anew after a drag, or a browser would take the mouse's release for a click on the row. */}
        <View key={drags} collapsable={false} style={shift < 0 && { transform: [{ translateX: shift }] }}>
          {children}
        </View>
      </View>
    </GestureDetector>
  );
}
