import { useRef, useState } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import type { FormResult, Texts } from '../domain/forms/fields';

const EMPTY: Texts = new Map();

/** A form's texts and messages. What was typed stays as it was typed, whatever the messages say. */
export function useForm(makeInitial: () => Texts = () => EMPTY) {
  const [initial] = useState(makeInitial);
  const [texts, setTexts] = useState(initial);
  const [errors, setErrors] = useState(EMPTY);
  const inputs = useRef(new Map<string, TextInput | null>());

  function set(changes: readonly (readonly [string, string])[]) {
    setTexts((old) => new Map([...old, ...changes]));
    setErrors((old) => new Map([...old].filter(([key]) => !changes.some(([changed]) => changed === key))));
  }

  return {
    texts,
    errors,
    set,
    dirty: [...texts].some(([key, text]) => text !== (initial.get(key) ?? '')),

    /** Gives each field's props. Next moves through `order`, and the last field's key calls `onDone`. */
    fields:
      (order: readonly string[], onDone: () => void = Keyboard.dismiss) =>
      (key: string) => {
        const next = order[order.indexOf(key) + 1];
        return {
          ref: (input: TextInput | null) => void inputs.current.set(key, input),
          value: texts.get(key) ?? '',
          error: errors.get(key),
          onChangeText: (text: string) => set([[key, text]]),
          returnKeyType: next === undefined ? ('done' as const) : ('next' as const),
          onSubmitEditing: () => (next === undefined ? onDone() : inputs.current.get(next)?.focus()),
        };
      },

    /** Shows a result's messages and goes to the first of them. Returns the value if there are none. */
    check<T>(result: FormResult<T>): T | undefined {
      setErrors(result.errors);
      const [first] = result.errors.keys();
      if (first !== undefined) inputs.current.get(first)?.focus();
      return result.value;
    },
  };
}

export type Form = ReturnType<typeof useForm>;
