import { memo } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';

import type { Color } from '../theme';
import { KIND_STYLES, TEXT_KINDS, textLength, TONE_STYLES, type TextKind } from '../theme/type';

export const toneStyle = (tone: Color): TextStyle => TONE_STYLES[tone];

interface Props extends Omit<TextProps, 'style'> {
  kind?: TextKind;
  tone?: Color;
  /** Makes the letters smaller by this factor, on a line of the same height. */
  scale?: number;
}

/** All text. Without classes it skips the styling library's wrapper. */
export const AppText = memo(function AppText({ kind = 'body', tone = 'ink', scale = 1, ...rest }: Props) {
  const smaller = scale < 1 && { fontSize: textLength(TEXT_KINDS[kind].size * scale) };
  return <Text cssInterop={!!rest.className} style={[KIND_STYLES[kind], TONE_STYLES[tone], smaller]} {...rest} />;
});

/** A part of a text in another colour. */
export const Span = memo(function Span({ tone, children }: { tone?: Color; children?: string }) {
  return (
    <Text cssInterop={false} style={tone && TONE_STYLES[tone]}>
      {children}
    </Text>
  );
});
