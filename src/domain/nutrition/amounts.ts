import { dropNoise, within } from '../lib/numbers';
import { BOUNDS } from '../model/bounds';
import type { Amount, Complete, CountUnit, Food, Ingredient, MealTemplate, Source } from '../model/records';
import { foodOf, mealOf, type FoodBase } from '../model/source';

export type Recipe = Omit<MealTemplate, 'id'>;

export const rawGrams = (meal: Pick<Recipe, 'items'>): number =>
  dropNoise(meal.items.reduce((sum, item) => sum + item.grams, 0));
export const mealGrams = (meal: Recipe): number => meal.cookedGrams ?? rawGrams(meal);
export const servingGrams = (meal: Recipe): number => mealGrams(meal) / (meal.servings ?? 1);
const clampGrams = (grams: number): number => Math.min(BOUNDS.grams.max, Math.max(BOUNDS.grams.min, dropNoise(grams)));

/** A heavier meal with no servings is a pot, not a portion. */
const LARGEST_SINGLE_SERVING = 1000;

export function servingOf(meal: Recipe): CountUnit | undefined {
  const grams = dropNoise(servingGrams(meal));
  const isPot = meal.servings === undefined && grams > LARGEST_SINGLE_SERVING;
  return isPot || !within(grams, BOUNDS.grams) ? undefined : { kind: 'serving', grams };
}

export const countUnitOf = ({ unit }: Food): Complete<CountUnit> | undefined =>
  unit && { kind: unit.kind, grams: unit.grams };

/** What a food or meal can be counted in now. */
export function unitOf(base: FoodBase, source: Source): CountUnit | undefined {
  const food = foodOf(base, source);
  const meal = mealOf(base, source);
  return food ? countUnitOf(food) : meal && servingOf(meal);
}

/** Spoons and glasses open in grams, so that 200 is never taken for spoons. */
export const opensInUnit = ({ kind }: CountUnit): boolean => kind === 'piece' || kind === 'slice' || kind === 'serving';

export const countOf = (grams: number, unit: CountUnit): number => grams / unit.grams;

/** The usual portion, counted only where it comes to whole pieces or halves. */
export function usualFoodAmount(food: Food): Amount {
  const unit = countUnitOf(food);
  const grams = food.defaultGrams;
  const isCounted = unit && opensInUnit(unit) && Number.isInteger(dropNoise(countOf(grams, unit) * 2));
  return isCounted ? { grams, unit } : { grams };
}

/** An earlier amount in a food's present unit: two eggs are two eggs again, whatever one now weighs. */
export function amountAgain({ grams, unit }: Amount, present: CountUnit | undefined): Complete<Amount> {
  if (!unit || unit.kind !== present?.kind) return { grams, unit: undefined };
  return {
    grams: unit.grams === present.grams ? grams : clampGrams(countOf(grams, unit) * present.grams),
    unit: present,
  };
}

/** A meal's ingredients, scaled to the amount eaten. */
export function scaledIngredients(meal: Recipe, grams: number): Complete<Ingredient>[] {
  const share = grams / mealGrams(meal);
  return meal.items.map((item) => ({ foodId: item.foodId, grams: clampGrams(item.grams * share) }));
}
