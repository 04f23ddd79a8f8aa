import { createContext, memo, useContext, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, View } from 'react-native';
import { PanGestureHandler, State, type PanGestureHandlerStateChangeEvent } from 'react-native-gesture-handler';

import { settleOpenEdit } from './form/openEdit';
import { Icon } from './Icon';
import { noteDragStart } from './TapGuard';
import { useStable } from '../hooks/useStable';
import { MOTION_MS } from '../theme';

const STARTS_AT = 16;
const DELETES_AT = 96;
/** A flick counts as if it had gone on for this long. */
const FLICK_SECONDS = 0.05;

const DRIVER = { useNativeDriver: Platform.OS !== 'web' };

/** Is told the height of the row that was swiped away. */
type Deletion = (height: number) => void;

function createSlide() {
  const drag = new Animated.Value(0);
  const translateX = drag.interpolate({ inputRange: [-1, 0], outputRange: [-1, 0], extrapolateRight: 'clamp' });
  return {
    drag,
    follow: Animated.event([{ nativeEvent: { translationX: drag } }], DRIVER),
    style: { transform: [{ translateX }] },
  };
}

// The gesture's views are costly to draw again, so a row's content reaches its place through a context.
const Content = createContext<ReactNode>(null);
const ContentSlot = () => useContext(Content);

const Shell = memo(function Shell({ currentDeletion }: { currentDeletion(): Deletion }) {
  const frame = useRef<View>(null);
  const meant = useRef<Deletion>(undefined);
  const [{ drag, follow, style }] = useState(createSlide);
  const [isBinShown, showBin] = useState(false);

  function track({ nativeEvent: { state, oldState, translationX, velocityX } }: PanGestureHandlerStateChangeEvent) {
    if (state === State.BEGAN) {
      meant.current = currentDeletion();
    } else if (state === State.ACTIVE) {
      noteDragStart();
      settleOpenEdit();
      drag.stopAnimation();
      showBin(true);
    } else if (state === State.END && translationX + velocityX * FLICK_SECONDS <= -DELETES_AT) {
      // The row goes back at once, since it shows again if the write fails.
      drag.setValue(0);
      showBin(false);
      meant.current?.(frame.current?.getBoundingClientRect?.().height ?? 0);
    } else if (oldState === State.ACTIVE) {
      Animated.timing(drag, { toValue: 0, duration: MOTION_MS, ...DRIVER }).start(
        ({ finished }) => finished && showBin(false),
      );
    }
  }

  return (
    <View ref={frame} cssInterop={false} collapsable={false}>
      {isBinShown && (
        <View className="absolute inset-0 items-end justify-center rounded-entry bg-line px-6">
          <Icon name="delete-outline" tone="action" />
        </View>
      )}
      <PanGestureHandler
        activeOffsetX={-STARTS_AT}
        touchAction="pan-y"
        onGestureEvent={follow}
        onHandlerStateChange={track}
      >
        <Animated.View style={style}>
          <ContentSlot />
        </Animated.View>
      </PanGestureHandler>
    </View>
  );
});

/**
 * A swipe to the left deletes on release, through the `onDelete` that the row had when the finger came down. A
 * cancelled gesture does nothing. The row must offer the same by tap.
 */
export function SwipeToDelete({ onDelete, children }: { onDelete: Deletion; children: ReactNode }) {
  return (
    <Content value={children}>
      <Shell currentDeletion={useStable(() => onDelete)} />
    </Content>
  );
}
