import { FIELDS, FormReader, NAME, readValues, uniqueName, valueKey, type FormResult, type Texts } from './fields';
import { FOOD_NAME_TAKEN, type FoodDraft } from '../commands/foods';
import { formatFigure, toFieldText } from '../lib/numbers';
import { NOISE } from '../model/bounds';
import { DEFAULT_GRAMS } from '../model/defaults';
import type { Food } from '../model/records';
import type { FoodBase } from '../model/source';
import { KCAL, MACROS } from '../nutrition/measures';
import { isNameTaken } from '../search/search';

export const PRICE = 'price';
export const SERVING = 'serving';

export function foodTexts(food: Food | undefined, name = ''): Texts {
  return new Map([
    [NAME, food?.name ?? name],
    [PRICE, toFieldText(food?.pricePer100)],
    [SERVING, toFieldText(food?.defaultGrams ?? DEFAULT_GRAMS)],
    ...Object.entries(food?.per100 ?? {}).map(([id, value]) => [valueKey(id), toFieldText(value)] as const),
  ]);
}

export function readFood(
  texts: Texts,
  id: string,
  base: FoodBase,
  nutrientIds: readonly string[],
): FormResult<FoodDraft> {
  const form = new FormReader(texts);
  const name = uniqueName((typed) => isNameTaken(base, { foodId: id }, typed), FOOD_NAME_TAKEN);
  const held = Object.keys(base.foods.get(id)?.per100 ?? {});
  return form.result({
    id,
    name: form.read(NAME, name) ?? '',
    per100: Object.fromEntries(readValues(form, [...new Set([...nutrientIds, ...held])])),
    pricePer100: form.read(PRICE, FIELDS.value),
    defaultGrams: form.read(SERVING, FIELDS.optionalGrams) ?? DEFAULT_GRAMS,
  });
}

const HINT_FROM = 0.2;

/** A hint, never an error, when calories differ from 4Б + 9Ж + 4У by more than a fifth. */
export function energyHint(texts: Texts): string | undefined {
  const valueOf = (id: string) => FIELDS.value(texts.get(valueKey(id)) ?? '').value;
  const kcal = valueOf(KCAL);
  const macros = MACROS.map(({ id, kcalPerGram }) => ({ grams: valueOf(id), kcalPerGram }));
  if (kcal === undefined || macros.every(({ grams }) => grams === undefined)) return undefined;
  const expected = macros.reduce((sum, { grams = 0, kcalPerGram }) => sum + grams * kcalPerGram, 0);
  // A blank macro is unknown and may account for any surplus.
  if (kcal > expected && macros.some(({ grams }) => grams === undefined)) return undefined;
  if (Math.abs(kcal - expected) <= expected * HINT_FROM + NOISE) return undefined;
  return `По белкам, жирам и углеводам выходит ${formatFigure(expected)} ккал. Проверьте значения; сохранить можно и так`;
}
