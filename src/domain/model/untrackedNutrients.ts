import type { Nutrient } from './records';
import { REFERENCE_NUTRIENTS, type ReferenceNutrient } from './referenceNutrients';

/** What the reference knows and none of these nutrients takes from it. */
export const untrackedNutrients = (nutrients: readonly Nutrient[]): ReferenceNutrient[] =>
  REFERENCE_NUTRIENTS.filter(({ key }) => !nutrients.some(({ referenceKey }) => referenceKey === key));
