import { AndroidHaptics, performAndroidHapticsAsync, selectionAsync } from 'expo-haptics';
import { Platform } from 'react-native';

/** A light tap. Android's own view haptics need no VIBRATE permission, and this one exists on every version. */
export function tick(): void {
  if (Platform.OS === 'web') return;
  const played = Platform.OS === 'android' ? performAndroidHapticsAsync(AndroidHaptics.Clock_Tick) : selectionAsync();
  played.catch(() => undefined);
}
