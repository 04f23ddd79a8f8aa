import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** How much of the window's bottom the home bar takes, or the keyboard where `withKeyboard` is set. */
export function useBottomInset(withKeyboard: boolean): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(() => Keyboard.metrics?.()?.height ?? 0);
  useEffect(() => {
    const shown = Keyboard.addListener('keyboardDidShow', (event) => setHeight(event.endCoordinates.height));
    const hidden = Keyboard.addListener('keyboardDidHide', () => setHeight(0));
    return () => [shown, hidden].forEach((listener) => listener.remove());
  }, []);
  const keyboard = withKeyboard ? height : 0;
  // Android reports the keyboard without the navigation bar beneath it, and iOS with the home bar.
  return Platform.OS === 'android' ? keyboard + bottom : Math.max(keyboard, bottom);
}
