import { FIELDS, FormReader, NAME, uniqueName, type FormResult, type Texts } from './fields';
import { MEAL_NAME_TAKEN } from '../commands/foods';
import { dropNoise, toFieldText } from '../lib/numbers';
import { BOUNDS } from '../model/bounds';
import type { Complete, Ingredient, MealTemplate, Portion } from '../model/records';
import { foodOf, mealOf, type FoodBase } from '../model/source';
import { clampGrams, mealGrams, rawGrams } from '../nutrition/snapshots';
import { isNameTaken } from '../search/search';

export const SERVINGS = 'servings';
export const COOKED = 'cooked';
export const ITEMS = 'items';

export type MealDraft = Omit<MealTemplate, 'id'>;

export const mealTexts = (meal: MealDraft | undefined): Texts =>
  new Map([
    [NAME, meal?.name ?? ''],
    [SERVINGS, toFieldText(meal?.servings)],
    [COOKED, toFieldText(meal?.cookedGrams)],
  ]);

function readRecipe(form: FormReader, items: readonly Ingredient[]) {
  return {
    items,
    servings: form.read(SERVINGS, FIELDS.servingsMade),
    cookedGrams: form.read(COOKED, FIELDS.cookedGrams),
  };
}

/** The meal as far as it is typed, for live totals. */
export const mealSoFar = (texts: Texts, items: readonly Ingredient[]): MealDraft => ({
  name: texts.get(NAME) ?? '',
  ...readRecipe(new FormReader(texts), items),
});

export function itemsProblem(items: readonly Ingredient[]): string | undefined {
  if (items.length === 0) return 'Добавьте хотя бы один продукт';
  if (items.length > BOUNDS.ingredients) return `В блюде может быть не больше ${BOUNDS.ingredients} продуктов`;
}

export function readMeal(
  texts: Texts,
  id: string,
  items: readonly Ingredient[],
  base: FoodBase,
): FormResult<Complete<MealTemplate>> {
  const form = new FormReader(texts);
  const name = uniqueName((typed) => isNameTaken(base, { templateId: id }, typed), MEAL_NAME_TAKEN);
  const meal = { id, name: form.read(NAME, name) ?? '', ...readRecipe(form, items) };
  const problem = itemsProblem(items);
  if (problem) form.errors.set(ITEMS, problem);
  return form.result(meal);
}

/**
 * A logged section as a recipe. A meal in it is expanded into its ingredients; what has no food in the base
 * cannot be an ingredient, and is named in `left`.
 */
export function recipeFrom(base: FoodBase, portions: readonly Portion[]): { draft: MealDraft; left: string[] } {
  const items: Complete<Ingredient>[] = [];
  const left: string[] = [];
  let weight = 0;
  for (const portion of portions) {
    const meal = mealOf(base, portion);
    const food = foodOf(base, portion);
    if (meal) {
      const share = portion.grams / mealGrams(meal);
      items.push(...meal.items.map(({ foodId, grams }) => ({ foodId, grams: clampGrams(grams * share) })));
    } else if (food) {
      items.push({ foodId: food.id, grams: portion.grams });
    } else {
      left.push(portion.name);
      continue;
    }
    weight = dropNoise(weight + portion.grams);
  }
  return { draft: { name: '', items, cookedGrams: weight === rawGrams({ items }) ? undefined : weight }, left };
}
