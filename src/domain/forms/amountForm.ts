import { FIELDS, type Checked } from './fields';
import { dropNoise } from '../lib/numbers';
import { BOUNDS, within } from '../model/bounds';
import { rangeText } from '../model/validators';
import { gramsText } from '../text/portionText';

/** Reads an amount into grams. With `gramsPerServing`, the text counts servings. */
export function readAmount(text: string, gramsPerServing?: number): Checked<number> {
  if (gramsPerServing === undefined) return FIELDS.grams(text);
  const servings = FIELDS.servingsEaten(text);
  if (servings.error !== undefined) return servings;
  const grams = dropNoise(servings.value * gramsPerServing);
  if (within(grams, BOUNDS.grams)) return { value: grams };
  return { error: `Это ${gramsText(grams)}, а нужно ${rangeText(BOUNDS.grams)} г` };
}

/** Adds a + or − to an amount, in place of one that is already at its end. */
export const withSign = (text: string, sign: '+' | '-'): string => text.replace(/[+\-−\s]*$/, sign);

/** Grams as a count of servings, if two decimals say it exactly. */
export function asServings(grams: number | undefined, gramsPerServing: number | undefined): number | undefined {
  if (grams === undefined || gramsPerServing === undefined) return undefined;
  const servings = Math.round((grams / gramsPerServing) * 100) / 100;
  return dropNoise(servings * gramsPerServing) === grams ? servings : undefined;
}
