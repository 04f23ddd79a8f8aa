import { memo, type ReactNode } from 'react';
import { Keyboard, Platform, Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { settleOpenEdit } from './form/openEdit';
import { isSheetOpen } from './sheet/SheetHost';
import { admitTap } from './TapGuard';
import { noteInput } from '../domain/lib/scheduler';
import { speakable } from '../domain/text/portionText';
import { useStable } from '../hooks/useStable';
import { colors } from '../theme';

export interface TouchableProps extends Omit<PressableProps, 'onPress' | 'children' | 'aria-label'> {
  /** What a screen reader says. Nothing can be tapped without it. */
  label: string;
  onPress(): unknown;
  /** Leaves the focused field focused. Any other tap ends its editing, which is what saves an inline amount. */
  keepsKeyboard?: boolean;
  /** Acts even while an inline amount is wrong, as a way out must. */
  leaves?: boolean;
  /** Made for tapping again and again, like a stepper. */
  repeats?: boolean;
  /** One of a group that leads to the same place, and is large enough only together. */
  small?: boolean;
  children?: ReactNode;
}

const KEEP_FOCUS = Platform.OS === 'web' ? { onMouseDown: (event: Event) => event.preventDefault() } : {};
const RIPPLE = { color: `${colors.action}1f`, foreground: true };
const PRESSED = Platform.OS === 'android' ? 'overflow-hidden' : 'active:opacity-60';

type TargetProps = Omit<TouchableProps, 'onPress' | 'leaves' | 'repeats'> & Pick<PressableProps, 'onPress'>;

const Target = memo(function Target({ label, keepsKeyboard, small, className = '', ...rest }: TargetProps) {
  return (
    <Pressable
      role="button"
      aria-label={speakable(label)}
      android_ripple={RIPPLE}
      className={`${small ? '' : 'min-h-12'} ${PRESSED} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...(keepsKeyboard && KEEP_FOCUS)}
      {...rest}
    />
  );
});

/** Everything that can be tapped: labelled, at least 48 dp high, marked while pressed, and safe from a double tap. */
export function Touchable({ leaves, repeats, ...props }: TouchableProps) {
  const act = useStable(() => props.onPress());
  const press = useStable((event: GestureResponderEvent) => {
    if (!admitTap(event, repeats ? act : undefined)) return;
    noteInput();
    if (props.keepsKeyboard) return void act();
    const edit = isSheetOpen() ? 'nothing' : settleOpenEdit();
    if (edit === 'invalid' && !leaves) return;
    Keyboard.dismiss();
    // The action waits until the screen has the saved amount.
    if (edit === 'saved') setTimeout(act);
    else act();
  });
  return <Target {...props} onPress={press} />;
}
