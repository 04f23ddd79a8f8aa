import { useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';

import type { Checked } from '../../domain/forms/fields';
import { useHeldDate } from '../../hooks/useCurrentDate';
import { useStable } from '../../hooks/useStable';
import { watchForeground } from '../../services/appState';
import { useScroller } from '../Body';
import { IconButton } from '../Buttons';
import { Input } from '../form/Input';
import { holdOpenEdit, type Settled } from '../form/openEdit';
import { ErrorText } from '../Note';

interface Props<T> {
  label: string;
  /** What the field shows until something is typed. */
  storedText: string;
  read(text: string): Checked<T>;
  /** Resolves to whether it was stored. */
  onSave(value: T): Promise<boolean>;
  onClose(): void;
}

/** An amount edited in place. Done saves it, and so does tapping or going anywhere else. */
export function InlineAmount<T>({ label, storedText, read, onSave, onClose }: Props<T>) {
  const [typed, setTyped] = useState<string>();
  const [refusals, setRefusals] = useState(0);
  const finished = useRef(false);
  const message = useRef<View>(null);
  const scroller = useScroller();
  const isTyped = typed !== undefined && typed !== storedText;
  const error = refusals > 0 && isTyped ? read(typed).error : undefined;
  useHeldDate();

  const settle = useStable((): Settled => {
    if (finished.current) return 'nothing';
    const checked = isTyped ? read(typed) : undefined;
    if (checked?.error !== undefined) {
      setRefusals((count) => count + 1);
      return 'invalid';
    }
    finished.current = true;
    void Promise.resolve(!checked || onSave(checked.value)).then((saved) =>
      saved ? onClose() : (finished.current = false),
    );
    return checked ? 'saved' : 'nothing';
  });
  const settleIfTyped = useStable(() => isTyped && settle());
  const close = useStable(onClose);
  function discard() {
    finished.current = true;
    close();
  }

  useEffect(() => holdOpenEdit({ settle, isTyped }), [settle, isTyped]);
  useEffect(() => scroller?.reveal(message.current), [refusals, scroller]);
  useEffect(() => {
    // Neither Android's Back, which hides the keyboard, nor leaving the app takes the focus from a field.
    // The keyboard of a field that was open before this one may hide first, so an untouched field stays open.
    const hidden = Keyboard.addListener('keyboardDidHide', settleIfTyped);
    const stopWatching = watchForeground((isInForeground) => isInForeground || settle());
    return () => {
      hidden.remove();
      stopWatching();
      settle();
      close();
    };
  }, [close, settle, settleIfTyped]);

  return (
    <>
      <Input
        numeric
        autoFocus
        testID="inline-amount"
        label={label}
        value={typed ?? storedText}
        onChangeText={setTyped}
        returnKeyType="done"
        onSubmitEditing={settle}
        onBlur={settle}
        aria-invalid={!!error}
        className={`min-h-12 w-24 rounded-field border bg-field px-2 text-center font-strong text-16 ${error ? 'border-caution web:outline-caution' : 'border-line'}`}
      />
      {error && (
        <View ref={message} collapsable={false} className="w-full flex-row items-center pl-3">
          <View className="flex-1">
            <ErrorText>{error}</ErrorText>
          </View>
          <IconButton icon="close" label="Оставить как было" keepsKeyboard onPress={discard} />
        </View>
      )}
    </>
  );
}
