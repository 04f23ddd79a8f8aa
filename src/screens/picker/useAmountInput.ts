import { useState } from 'react';

import { amountSoFar, readField, withText, type AmountField } from '../../domain/forms/amountField';
import type { Amount, CountUnit } from '../../domain/model/records';

interface State {
  field: AmountField;
  /** Set along with a text that the user did not type, until they move the caret. */
  selection?: { start: number; end: number };
  /** This very text was submitted, and was not an amount yet. */
  isRefused?: boolean;
}

/** An amount that is typed, stepped or offered, in grams or in a unit. */
export function useAmountInput(foodUnit: CountUnit | undefined, opening: () => AmountField) {
  const [{ field: held, selection, isRefused }, setState] = useState<State>(() => ({ field: opening() }));
  // A recent food can be picked before the base, and so its unit, has loaded.
  const field = { ...held, foodUnit };
  const checked = readField(field);
  const { error, answers } = (isRefused && checked) || {};

  return {
    field,
    soFar: amountSoFar(field),
    error,
    answers,
    /** The amount, or the main answer to a question that is already on show. Otherwise it shows why there is none. */
    submit(): Amount | undefined {
      setState((now) => ({ ...now, isRefused: !checked.value }));
      return checked.value ?? answers?.[0]?.value;
    },
    /** The next digit replaces an amount that was not typed, and goes after any other text. */
    change: (next: (field: AmountField) => AmountField) =>
      setState((now) => {
        const changed = next({ ...now.field, foodUnit });
        const end = changed.text.length;
        return { field: changed, selection: { start: changed.exact ? 0 : end, end } };
      }),
    inputProps: {
      value: field.text,
      selection,
      selectTextOnFocus: !field.text.endsWith('-'),
      onSelectionChange: selection && (() => setState((now) => ({ ...now, selection: undefined }))),
      onChangeText: (text: string) => setState((now) => ({ field: withText(now.field, text) })),
    },
  };
}

export type AmountInput = ReturnType<typeof useAmountInput>;
