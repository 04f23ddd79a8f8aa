import { createContext, memo, useContext, useRef } from 'react';
import { Keyboard } from 'react-native';

import { PressBox, type PressBoxProps, type Tap } from './elements';
import { settleOpenEdit } from './form/openEdit';
import { isSheetOpen } from './sheet/SheetHost';
import { admitTap } from './TapGuard';
import { noteInput, pause } from '../domain/lib/scheduler';
import { speakable } from '../domain/text/portionText';
import { useStable } from '../hooks/useStable';

export interface TouchableProps extends Omit<PressBoxProps, 'onPress' | 'onPressIn' | 'aria-label'> {
  /** What a screen reader says. Nothing can be tapped without it. */
  label: string;
  onPress(): unknown;
  /** Acts even while an inline amount is wrong, as a way out must. */
  leaves?: boolean;
  /** Made for tapping again and again, like a stepper. */
  repeats?: boolean;
  /** One of a group that leads to the same place, and is large enough only together. */
  small?: boolean;
}

/**
 * The record that the controls inside act on. Controls are reused for other records, so a tap does nothing if this
 * changes between the touch and its action.
 */
export const TapSubject = createContext<unknown>(undefined);

type TargetProps = PressBoxProps & Pick<TouchableProps, 'label' | 'small'>;

const Target = memo(function Target({ label, small, className = '', ...rest }: TargetProps) {
  return (
    <PressBox
      role="button"
      aria-label={speakable(label)}
      className={`${small ? '' : 'min-h-12'} ${rest.disabled ? 'opacity-40' : ''} ${className}`}
      {...rest}
    />
  );
});

/** Everything that can be tapped: labelled, at least 48 dp high, marked while pressed, and safe from a double tap. */
export function Touchable({ leaves, repeats, ...props }: TouchableProps) {
  const subject = useContext(TapSubject);
  const touched = useRef<unknown>(undefined);
  const touch = useStable(() => void (touched.current = subject));
  const actOn = useStable((meant: unknown) => meant === subject && props.onPress());
  const press = useStable((event?: Tap) => {
    // A screen reader presses with no touch, so the last touch is not its own.
    const meant = (event?.nativeEvent?.pageX ? touched.current : undefined) ?? subject;
    touched.current = undefined;
    if (!admitTap(event, repeats ? actOn : undefined)) return;
    noteInput();
    if (props.keepsKeyboard) return void actOn(meant);
    const edit = isSheetOpen() ? 'nothing' : settleOpenEdit();
    if (edit === 'invalid' && !leaves) return;
    Keyboard.dismiss();
    // The action waits until the screen has the saved amount.
    if (edit === 'saved') void pause().then(() => actOn(meant));
    else actOn(meant);
  });
  return <Target {...props} onPressIn={touch} onPress={press} />;
}
