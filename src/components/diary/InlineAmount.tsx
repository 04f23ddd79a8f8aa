import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import type { FieldRule } from '../../domain/forms/fields';
import { toFieldText } from '../../domain/lib/numbers';
import { useHeldDate } from '../../hooks/useCurrentDate';
import { useStable } from '../../hooks/useStable';
import { Input } from '../form/Input';
import { holdOpenEdit } from '../form/openEdit';
import { ErrorText } from '../Note';

interface Props {
  label: string;
  initial: number;
  rule: FieldRule<number>;
  /** Resolves to whether it was stored. */
  onSave(amount: number): Promise<boolean>;
  onClose(): void;
}

/** An amount edited in place. Done saves it, and so does tapping or going anywhere else. */
export function InlineAmount({ label, initial, rule, onSave, onClose }: Props) {
  const [text, setText] = useState(() => toFieldText(initial));
  const [error, setError] = useState<string>();
  const saving = useRef(false);
  useHeldDate();

  const finish = useStable(() => {
    if (saving.current) return false;
    const { value, error: problem } = rule(text);
    setError(problem);
    if (value === undefined) return false;
    saving.current = true;
    void Promise.resolve(value === initial || onSave(value)).then((saved) =>
      saved ? onClose() : (saving.current = false),
    );
    return true;
  });
  const close = useStable(onClose);
  useEffect(() => holdOpenEdit(finish), [finish]);
  useEffect(
    () => () => {
      finish();
      close();
    },
    [close, finish],
  );

  return (
    <>
      <Input
        numeric
        autoFocus
        testID="inline-amount"
        label={label}
        value={text}
        onChangeText={setText}
        returnKeyType="done"
        onSubmitEditing={finish}
        onBlur={finish}
        aria-invalid={!!error}
        className={`min-h-12 w-24 rounded-field border bg-field px-2 text-center font-strong text-16 ${error ? 'border-caution web:outline-caution' : 'border-line'}`}
      />
      {error && (
        <View className="w-full py-2 pl-3">
          <ErrorText>{error}</ErrorText>
        </View>
      )}
    </>
  );
}
