import { Platform, StyleSheet, type TextStyle } from 'react-native';

import colors from './colors.json';
import lineHeights from './lineHeights.json';

export const TEXT_KINDS = {
  headline: { font: 'Onest_700Bold', size: 24 },
  figure: { font: 'Onest_700Bold', size: 18 },
  title: { font: 'Onest_600SemiBold', size: 16 },
  strong: { font: 'Onest_600SemiBold', size: 14 },
  body: { font: 'Onest_400Regular', size: 14 },
  label: { font: 'Onest_600SemiBold', size: 12 },
  note: { font: 'Onest_400Regular', size: 12 },
  tiny: { font: 'Onest_500Medium', size: 11 },
} as const;
export type TextKind = keyof typeof TEXT_KINDS;

/** A length that grows with the user's text size. In a browser only rem does. */
export const textLength = (length: number) => (Platform.OS === 'web' ? `${length / 16}rem` : length) as number;

function stylesOf<K extends string, V>(values: Record<K, V>, styleOf: (value: V) => TextStyle): Record<K, TextStyle> {
  const styles = Object.entries<V>(values).map(([name, value]) => [name, styleOf(value)]);
  return StyleSheet.create(Object.fromEntries(styles) as Record<K, TextStyle>);
}

export const KIND_STYLES = stylesOf(TEXT_KINDS, ({ font, size }) => ({
  fontFamily: font,
  fontSize: textLength(size),
  lineHeight: textLength(lineHeights[size]),
}));

export const TONE_STYLES = stylesOf(colors, (color) => ({ color }));
