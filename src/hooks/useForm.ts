import { useEffect, useRef, useState } from 'react';
import { Keyboard, TextInput } from 'react-native';

import type { FormResult, Texts } from '../domain/forms/fields';
import { showUndoable } from '../state/toasts';

const EMPTY: Texts = new Map();

/** New texts by field. `undefined` makes a field untouched again. */
type Changes = readonly (readonly [string, string | undefined])[];

function withChanges(typed: Texts, changes: Changes): Texts {
  const next = new Map(typed);
  for (const [key, text] of changes) {
    if (text === undefined) next.delete(key);
    else next.set(key, text);
  }
  return next;
}

interface FormOptions<R> {
  /** What the untouched fields show. They follow it, and it may depend on what is typed in others. */
  stored?(typed: Texts): Texts;
  read(texts: Texts): R;
}

/** A form's texts and messages. What was typed stays as it was typed, and a message stays until it is mended. */
export function useForm<R extends FormResult<unknown>>({ stored, read }: FormOptions<R>) {
  const [typed, setTyped] = useState(EMPTY);
  const [refused, setRefused] = useState<{ keys: readonly string[] }>();
  const inputs = useRef(new Map<string, TextInput | null>());
  const initial = stored?.(typed) ?? EMPTY;
  const texts: Texts = new Map([...initial, ...typed]);
  const errors: Texts = refused
    ? new Map([...read(texts).errors].filter(([key]) => refused.keys.includes(key)))
    : EMPTY;

  // After the render, since the field may be on a tab that the refusal has only just opened.
  useEffect(() => {
    if (refused?.keys[0] !== undefined) inputs.current.get(refused.keys[0])?.focus();
  }, [refused]);

  const set = (changes: Changes) => setTyped((old) => withChanges(old, changes));

  return {
    texts,
    errors,
    set,
    dirty: [...typed].some(([key, text]) => text !== (initial.get(key) ?? '')),

    /** Changes several fields for the user, with a message that can take it back. */
    setWithUndo(changes: Changes, notice: string) {
      set(changes);
      showUndoable(notice, () => set(changes.map(([key]) => [key, typed.get(key)])));
    },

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

    /** Reads the form. If something is wrong, it shows the messages and goes to the first of them. */
    check(): R {
      const result = read(texts);
      setRefused(result.errors.size > 0 ? { keys: [...result.errors.keys()] } : undefined);
      return result;
    },
  };
}

export type Form = Omit<ReturnType<typeof useForm>, 'check'>;
