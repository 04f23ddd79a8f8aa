import { referenceOf, referenceValues, type ReferenceFood } from './reference';
import { NOISE } from '../lib/numbers';
import { own } from '../lib/objects';
import type { Food, Nutrient } from '../model/records';

/** The estimated reference food whose values this food has, unless some of them have been changed. */
export function estimateBehind(food: Food, nutrients: readonly Nutrient[]): ReferenceFood | undefined {
  const reference = referenceOf(food.referenceId ?? food.id);
  if (!reference?.estimated) return undefined;
  const held = referenceValues(reference, nutrients).filter(([id]) => own(food.per100, id) !== undefined);
  const isUnchanged = held.every(([id, value]) => Math.abs((own(food.per100, id) ?? value) - value) < NOISE);
  return held.length > 0 && isUnchanged ? reference : undefined;
}
