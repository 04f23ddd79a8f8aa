import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something, after whatever it is saying now. */
export const speak = (text: string): void =>
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
