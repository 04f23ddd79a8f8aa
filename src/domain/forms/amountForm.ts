import { FIELDS, saysGrams, type Checked } from './fields';
import { dropNoise, isWeighing, roundTo, shownValue, toFieldText, toShortFieldText, within } from '../lib/numbers';
import { BOUNDS } from '../model/bounds';
import type { Amount, CountUnit } from '../model/records';
import { rangeText } from '../model/validators';
import { countOf } from '../nutrition/amounts';
import { gramsText } from '../text/portionText';

const COUNT_WORD = /(?:шт|ломт|порц|стак)[а-я]*\.?|(?:ст|ч)\.? ?л\.?/gi;

/**
 * Reads an amount. With `counted`, the text counts that unit, unless it plainly speaks of grams: `150 г`, `2*55`
 * or `420-180`.
 */
export function readAmount(text: string, counted?: CountUnit): Checked<Amount> {
  if (!counted || saysGrams(text) || isWeighing(text)) {
    const grams = FIELDS.grams(text);
    return grams.error === undefined ? { value: { grams: grams.value } } : grams;
  }
  const count = FIELDS.count(text.replace(COUNT_WORD, ''));
  if (count.error !== undefined) return count;
  const grams = dropNoise(count.value * counted.grams);
  if (within(grams, BOUNDS.grams)) return { value: { grams, unit: counted } };
  return { error: `Это ${gramsText(grams)}, а нужно ${rangeText(BOUNDS.grams)} г` };
}

/** The same, for a text that may still be waiting for its next number. */
export const amountSoFar = (text: string, counted?: CountUnit): Amount | undefined =>
  readAmount(text.replace(/[-+−*xх×\s]+$/i, ''), counted).value;

/** An amount as a field shows it: in its own unit, and never with a computed number's long tail. */
export function amountFieldText({ grams, unit }: Amount): string {
  if (!unit) return toShortFieldText(grams);
  const count = countOf(grams, unit);
  return toFieldText(roundTo(count, 2) || shownValue(count));
}

/** Ends a text with a minus, ready for the plate's weight. */
export const withMinus = (text: string): string => text.replace(/[+\-−\s]*$/, '-');

/** The next round amount up or down: by 10 g, a piece or half a serving, and more finely near zero. */
export function stepped({ grams, unit }: Amount, direction: 1 | -1): Amount {
  const size = dropNoise(unit ? countOf(grams, unit) : grams);
  const [coarse, fine] = !unit ? [10, 1] : unit.kind === 'serving' ? [0.5, 0.5] : [1, 0.5];
  const step = size < coarse || (size === coarse && direction < 0) ? fine : coarse;
  const steps = roundTo(size / step, 6);
  const next = ((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * step;
  const nextGrams = dropNoise(next * (unit?.grams ?? 1));
  return within(nextGrams, BOUNDS.grams) ? { grams: nextGrams, unit } : { grams, unit };
}
