import { useState } from 'react';

import { amountFieldText, amountSoFar, readAmount, stepped, withMinus } from '../../domain/forms/amountForm';
import type { Checked } from '../../domain/forms/fields';
import type { Amount, CountUnit } from '../../domain/model/records';

interface State {
  text: string;
  /** The unit that the text counts. Without one it is grams. */
  counted?: CountUnit;
  /** The amount behind a text that the user did not type, which may show it rounded. */
  exact?: Amount;
  /** Set along with such a text, until they move the caret. */
  selection?: { start: number; end: number };
}

/** The next digit replaces a suggested amount. */
function suggested(amount: Amount): State {
  const text = amountFieldText(amount);
  return { text, counted: amount.unit, exact: amount, selection: { start: 0, end: text.length } };
}

/** An amount that is typed, stepped or suggested, in grams or in a unit. With no `initial` it starts blank. */
export function useAmountInput(initial: Amount | undefined) {
  const [{ text, counted, exact, selection }, setState] = useState<State>(() =>
    initial ? { ...suggested(initial), selection: undefined } : { text: '' },
  );
  const checked: Checked<Amount> = exact ? { value: exact } : readAmount(text, counted);
  const soFar = exact ?? amountSoFar(text, counted);
  const suggest = (amount: Amount) => setState(suggested(amount));

  return {
    counted,
    checked,
    soFar,
    suggest,
    field: {
      value: text,
      selection,
      onSelectionChange: selection && (() => setState((now) => ({ ...now, selection: undefined }))),
      onChangeText: (typed: string) => setState({ text: typed, counted }),
    },
    step: (direction: 1 | -1) => suggest(stepped({ grams: soFar?.grams ?? 0, unit: counted }, direction)),
    /** The amount stays what it was. */
    switchTo: (unit: CountUnit | undefined) =>
      soFar ? suggest({ grams: soFar.grams, unit }) : setState({ text: '', counted: unit }),
    /** The next digit goes after the sign. */
    startSubtracting() {
      const signed = withMinus(counted && soFar ? amountFieldText({ grams: soFar.grams }) : text);
      setState({ text: signed, selection: { start: signed.length, end: signed.length } });
    },
  };
}
