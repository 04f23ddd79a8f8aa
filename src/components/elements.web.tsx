// Plain elements with the same classes. Through react-native-web each would cost several components and effects.
import type { CSSProperties, MouseEvent } from 'react';

import type { BoxProps, PressBoxProps, SpanProps, TextBoxProps } from './elements';
import { TEXT_KINDS } from '../theme/textKinds';

type InBrowser<Props> = Omit<Props, 'style'> & { style?: CSSProperties };

const toneClass = (tone: SpanProps['tone']) => `text-${tone}`;

export const Svg = 'svg';
export const Circle = 'circle';

export const Box = ({ testID, accessible, className = '', ...rest }: InBrowser<BoxProps>) => (
  <div data-testid={testID} className={`box ${className}`} {...rest} />
);

export function TextBox(props: TextBoxProps) {
  const {
    kind = 'body',
    tone = 'ink',
    scale = 1,
    numberOfLines = 0,
    maxFontSizeMultiplier,
    testID,
    className = '',
    ...rest
  } = props;
  const { font, size } = TEXT_KINDS[kind];
  const look = `font-${font} text-${size} ${toneClass(tone)}`;
  const cut = numberOfLines === 1 ? 'max-w-full truncate' : numberOfLines > 1 ? `line-clamp-${numberOfLines}` : '';
  const style = scale < 1 ? { fontSize: `${(size * scale) / 16}rem` } : undefined;
  return <span data-testid={testID} className={`text ${look} ${cut} ${className}`} style={style} {...rest} />;
}

export const Span = ({ tone, children }: SpanProps) => <span className={toneClass(tone)}>{children}</span>;

export const Glyph = ({ size, tone, children }: SpanProps & { size: number }) => (
  <span aria-hidden className={`glyph ${toneClass(tone)}`} style={{ fontSize: size }}>
    {children}
  </span>
);

const keepFocus = (event: MouseEvent) => event.preventDefault();

/** A group can be tapped, but is no stop for a keyboard. */
export function PressBox(props: InBrowser<PressBoxProps>) {
  const {
    accessibilityActions,
    onAccessibilityAction,
    accessibilityState,
    testID,
    keepsKeyboard,
    onPressIn,
    onPress,
    className = '',
    ...rest
  } = props;
  const Tag = props.role === 'group' ? 'div' : 'button';
  return (
    <Tag
      data-testid={testID}
      tabIndex={Tag === 'div' ? -1 : undefined}
      aria-disabled={props.disabled || undefined}
      className={`box active:opacity-60 ${className}`}
      onPointerDown={onPressIn}
      onMouseDown={keepsKeyboard ? keepFocus : undefined}
      onClick={onPress}
      {...rest}
    />
  );
}
