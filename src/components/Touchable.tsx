import { memo, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, type PressableProps } from 'react-native';

import { saveOpenEdit } from './form/openEdit';
import { speakable } from '../domain/text/portionText';
import { useStable } from '../hooks/useStable';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children' | 'aria-label'> {
  /** What a screen reader says. Nothing can be tapped without it. */
  label: string;
  onPress(): void;
  /** Leaves the focused field focused. Any other tap ends its editing, which is what saves an inline amount. */
  keepsKeyboard?: boolean;
  /** One of a group that leads to the same place, and is large enough only together. */
  small?: boolean;
  children?: ReactNode;
}

const KEEP_FOCUS = Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};

const Target = memo(function Target({ label, keepsKeyboard, small, className = '', ...rest }: TouchableProps) {
  return (
    <Pressable
      role="button"
      aria-label={speakable(label)}
      className={`${small ? '' : 'min-h-12'} active:opacity-60 ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...(keepsKeyboard && KEEP_FOCUS)}
      {...rest}
    />
  );
});

/** Everything that can be tapped: labelled, at least 48 dp high, and dimmed while pressed. */
export function Touchable(props: TouchableProps) {
  const act = useStable(() => props.onPress());
  const press = useStable(() => {
    if (props.keepsKeyboard) return act();
    Keyboard.dismiss();
    // The action waits until the screen has the saved amount.
    if (saveOpenEdit()) setTimeout(act);
    else act();
  });
  return <Target {...props} onPress={press} />;
}
