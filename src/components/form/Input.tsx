import { createContext, useContext, useEffect, useImperativeHandle, useRef, type ComponentType, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';

import { colors } from '../../theme';
import { toneStyle } from '../AppText';

/** A sheet gives its own kind of input here, the only one with which it avoids the keyboard. */
export const InputKind = createContext<{ Kind: ComponentType<TextInputProps & { ref?: Ref<TextInput> }> }>({
  Kind: TextInput,
});

export interface InputProps extends Omit<TextInputProps, 'aria-label'> {
  label: string;
  /** A decimal keypad, with the text selected on focus so that typing replaces it. */
  numeric?: boolean;
  ref?: Ref<TextInput>;
}

/** Far above any name or number, and low enough that a pasted novel cannot stall the app. */
const LONGEST_TEXT = 400;
const KEY_NAMES: Partial<Record<string, string>> = { next: 'Далее', done: 'Готово' };

// In a browser selectTextOnFocus selects a moment later, which would swallow a digit typed at once.
const SELECT_ON_FOCUS: TextInputProps =
  Platform.OS === 'web'
    ? { onFocus: ({ target }) => (target as unknown as HTMLInputElement).select() }
    : { selectTextOnFocus: true };

export function Input({ label, numeric, autoFocus, ref, ...rest }: InputProps) {
  const { Kind } = useContext(InputKind);
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput);
  useEffect(() => {
    // A browser would scroll the whole page to reach a field in a sheet that is still sliding in.
    if (autoFocus && Platform.OS === 'web') (input.current as unknown as HTMLElement).focus({ preventScroll: true });
  }, [autoFocus]);

  return (
    <Kind
      ref={input}
      aria-label={label}
      autoFocus={autoFocus && Platform.OS !== 'web'}
      inputMode={numeric ? 'decimal' : undefined}
      {...(numeric && SELECT_ON_FOCUS)}
      submitBehavior="submit"
      blurOnSubmit={false}
      maxLength={LONGEST_TEXT}
      // Neither the system's autofill nor a browser's spell checker may see what is typed.
      autoComplete="off"
      importantForAutofill="no"
      spellCheck={false}
      keyboardAppearance="dark"
      inputAccessoryViewButtonLabel={KEY_NAMES[rest.returnKeyType ?? '']}
      placeholderTextColor={colors.hint}
      style={toneStyle('ink')}
      {...rest}
    />
  );
}
