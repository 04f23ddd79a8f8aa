import type { ReactNode } from 'react';
import { Keyboard, Platform, Pressable, type PressableProps } from 'react-native';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'children' | 'aria-label'> {
  /** What a screen reader says. Nothing can be tapped without it. */
  label: string;
  onPress(): void;
  /** Leaves the focused field focused. Any other tap ends its editing, which is what saves an inline amount. */
  keepsKeyboard?: boolean;
  children?: ReactNode;
}

const KEEP_FOCUS = Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

/** Everything that can be tapped: labelled, at least 48 dp high, and dimmed while pressed. */
export function Tap({ label, onPress, keepsKeyboard, className = '', ...rest }: TapProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`min-h-12 active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      onPress={() => {
        if (!keepsKeyboard) Keyboard.dismiss();
        onPress();
      }}
      {...(keepsKeyboard && KEEP_FOCUS)}
      {...rest}
    />
  );
}
