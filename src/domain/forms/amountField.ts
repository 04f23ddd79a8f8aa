import { amountFieldText, readAmount, stepped, UNKNOWN_UNIT, type Asked } from './amountForm';
import { toShortFieldText } from '../lib/numbers';
import type { Amount, CountUnit } from '../model/records';
import { opensInUnit } from '../nutrition/amounts';
import { amountOf, convertQuantity, parseQuantity, type Quantity } from '../text/quantity';

/** The amount sheet's field. */
export interface AmountField {
  text: string;
  foodUnit?: CountUnit;
  /** The unit that the text counts. Without one it is grams. */
  counted?: CountUnit;
  /** The user chose `counted`, rather than found it there. */
  isChosen?: boolean;
  /** The amount behind a text that the user did not type, which may show it rounded. */
  exact?: Amount;
  /** That amount is the app's offer, and not something that the user measured. */
  isOffer?: boolean;
  /** Why the field is blank. */
  prompt?: string;
}

const TRAILING_SIGNS = /[-+−*xх×/\s]+$/i;

const showing = (field: AmountField, amount: Amount): AmountField => ({
  ...field,
  text: amountFieldText(amount),
  counted: amount.unit,
  exact: amount,
  prompt: undefined,
});

export const withOffer = ({ foodUnit }: Pick<AmountField, 'foodUnit'>, amount: Amount): AmountField =>
  showing({ text: '', foodUnit, isOffer: true }, amount);

export const withText = ({ foodUnit, counted, isChosen }: AmountField, text: string): AmountField => ({
  text,
  foodUnit,
  counted,
  isChosen,
});

/** The field as the sheet opens: with what the query said, or else with the usual amount. A pot has neither. */
export function openingField(foodUnit?: CountUnit, usual?: Amount, said?: Quantity): AmountField {
  const blank = { text: '', foodUnit };
  if (!said) {
    if (!usual) return blank;
    return withOffer(blank, usual.unit && !opensInUnit(usual.unit) ? { grams: usual.grams } : usual);
  }
  if (!said.unit) {
    const counted = foodUnit && opensInUnit(foodUnit) ? foodUnit : undefined;
    return { ...blank, text: toShortFieldText(said.value), counted };
  }
  const amount = convertQuantity(said, foodUnit);
  if (!amount) return { ...blank, prompt: UNKNOWN_UNIT };
  const field = showing(blank, amount);
  return amountOf(said, foodUnit) && !said.isBare ? field : withText(field, field.text);
}

export const readField = (field: AmountField): Asked<Amount> =>
  field.exact ? { value: field.exact } : readAmount(field.text, field.counted, field);

const finishedText = ({ text }: AmountField) => text.replace(TRAILING_SIGNS, '');

/** What the field most likely comes to, though it may be waiting for its next number or for an answer. */
export function amountSoFar(field: AmountField): Amount | undefined {
  const { value, answers } = readField({ ...field, text: finishedText(field) });
  return value ?? answers?.[0]?.value;
}

/** A bare number that was typed stays, and takes the unit. Any other amount is converted. */
export function withUnit(field: AmountField, counted: CountUnit | undefined): AmountField {
  const amount = field.exact ?? (parseQuantity(field.text)?.unit && amountSoFar(field));
  const chosen = { ...field, counted, isChosen: true };
  return amount ? showing(chosen, { grams: amount.grams, unit: counted }) : chosen;
}

export function withStep(field: AmountField, direction: 1 | -1): AmountField {
  const next = stepped(amountSoFar(field) ?? { grams: 0, unit: field.counted }, direction);
  return next.grams > 0 ? showing(field, next) : field;
}

/** Gets ready for the plate's weight. Only what the user weighed can lose it, so anything else makes way for that. */
export function withMinus(field: AmountField): AmountField {
  const { foodUnit, exact, isOffer } = field;
  const text = finishedText(field);
  const typed = parseQuantity(text);
  const weighed = exact ?? (typed && convertQuantity(typed));
  if (isOffer || !weighed || weighed.unit)
    return { text: '', foodUnit, prompt: 'Введите вес с тарелкой и нажмите ещё раз' };
  return { text: `${/[а-яa-z]/i.test(text) ? amountFieldText(weighed) : text}-`, foodUnit };
}
