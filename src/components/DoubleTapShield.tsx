import { Keyboard, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 350;
const BUTTON_ZONE = 120;

const useShield = create<{ height: number }>(() => ({ height: 0 }));

/** A sheet closes at once, so the second tap of a double tap on its button would land on what lay beneath. */
export function shieldFromSecondTap(): void {
  useShield.setState({ height: BUTTON_ZONE + (Keyboard.metrics?.()?.height ?? 0) });
  setTimeout(() => useShield.setState({ height: 0 }), DOUBLE_TAP_MS);
}

export function DoubleTapShield() {
  const { height } = useShield();
  return height > 0 && <View collapsable={false} className="absolute inset-x-0 bottom-0" style={{ height }} />;
}
