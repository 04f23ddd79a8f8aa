// What is drawn by the hundred. A browser has lighter twins, so each takes only the props that both honour.
import type { ReactNode } from 'react';
import { Platform, Pressable, Text, View, type AccessibilityProps, type TextProps, type ViewStyle } from 'react-native';

import { colors, type Color } from '../theme';
import { TEXT_KINDS, type TextKind } from '../theme/textKinds';
import { fonts, lineHeights } from '../theme/type.json';

export { Circle, Svg } from 'react-native-svg';

type Length = 'width' | 'height' | 'minWidth' | 'minHeight' | 'maxWidth' | 'flexBasis';

interface ElementProps extends Pick<AccessibilityProps, 'role' | 'aria-hidden' | 'aria-label'> {
  testID?: string;
  className?: string;
  children?: ReactNode;
}

export interface BoxProps extends ElementProps, Pick<AccessibilityProps, 'accessible'> {
  style?: Pick<ViewStyle, Length | 'backgroundColor' | 'borderColor'>;
}

export const Box = (props: BoxProps) => <View {...props} />;

export interface TextBoxProps extends ElementProps, Pick<TextProps, 'numberOfLines' | 'maxFontSizeMultiplier'> {
  kind?: TextKind;
  tone?: Color;
  /** Makes the letters smaller by this factor, on a line of the same height. */
  scale?: number;
}

/** Without classes it skips the styling library's wrapper. */
export function TextBox({ kind = 'body', tone = 'ink', scale = 1, ...rest }: TextBoxProps) {
  const { font, size } = TEXT_KINDS[kind];
  const style = { fontFamily: fonts[font], fontSize: size * scale, lineHeight: lineHeights[size], color: colors[tone] };
  return <Text {...(!rest.className && { cssInterop: false })} style={style} {...rest} />;
}

export interface SpanProps {
  tone: Color;
  children: string;
}

/** A part of a text in another colour. */
export const Span = ({ tone, children }: SpanProps) => (
  <Text cssInterop={false} style={{ color: colors[tone] }}>
    {children}
  </Text>
);

export function Glyph({ size, tone, children }: SpanProps & { size: number }) {
  const style = {
    fontFamily: 'material',
    fontSize: size,
    lineHeight: size,
    width: size,
    height: size,
    color: colors[tone],
  };
  return (
    <Text cssInterop={false} aria-hidden allowFontScaling={false} selectable={false} style={style}>
      {children}
    </Text>
  );
}

export interface Tap {
  nativeEvent: { pageX: number; pageY: number };
}

type PhoneOnly = 'accessibilityActions' | 'onAccessibilityAction' | 'accessibilityState';
type AriaState = 'aria-busy' | 'aria-checked' | 'aria-expanded' | 'aria-selected';

export interface PressBoxProps extends Omit<BoxProps, 'accessible'>, Pick<AccessibilityProps, PhoneOnly | AriaState> {
  disabled?: boolean;
  /** Leaves the focused field focused. Any other tap ends its editing, which is what saves an inline amount. */
  keepsKeyboard?: boolean;
  onPressIn(): void;
  onPress(event?: Tap): void;
}

const RIPPLE = { color: `${colors.action}1f`, foreground: true };
const PRESSED = Platform.OS === 'android' ? 'overflow-hidden' : 'active:opacity-60';

export const PressBox = ({ keepsKeyboard, className = '', ...rest }: PressBoxProps) => (
  <Pressable android_ripple={RIPPLE} className={`${PRESSED} ${className}`} {...rest} />
);
