import { memo } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import { colors, type Color } from '../theme';

const KINDS = {
  headline: 'font-heavy text-24',
  figure: 'font-heavy text-18',
  title: 'font-strong text-16',
  strong: 'font-strong text-14',
  body: 'font-regular text-14',
  label: 'font-strong text-12',
  note: 'font-regular text-12',
  tiny: 'font-mid text-11',
};

const TONES = StyleSheet.create(
  Object.fromEntries(
    Object.entries(colors).map(([tone, color]) => [tone, { color, fontVariant: ['tabular-nums'] }]),
  ) as Record<Color, TextStyle>,
);

export const toneStyle = (tone: Color): TextStyle => TONES[tone];

interface Props extends Omit<TextProps, 'style'> {
  kind?: keyof typeof KINDS;
  tone?: Color;
}

/** All text. Figures are tabular, so they do not shift as they change. */
export const AppText = memo(function AppText({ kind = 'body', tone = 'ink', className = '', ...rest }: Props) {
  return <Text className={`${KINDS[kind]} ${className}`} style={TONES[tone]} {...rest} />;
});

/** A part of a text in another colour. It has no classes, and so skips the styling library's wrapper. */
export const Span = memo(function Span({ tone, children }: { tone?: Color; children?: string }) {
  return (
    <Text cssInterop={false} style={tone && TONES[tone]}>
      {children}
    </Text>
  );
});
