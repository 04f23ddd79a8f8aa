import { FIELDS, FormReader, knownValues, NAME, uniqueName, valueKey, type FormResult, type Texts } from './fields';
import { FOOD_NAME_TAKEN, type FoodDraft } from '../commands/foods';
import { dropNoise, formatExact, toFieldText, toShortFieldText, within } from '../lib/numbers';
import { own } from '../lib/objects';
import { BOUNDS } from '../model/bounds';
import { DEFAULT_GRAMS } from '../model/defaults';
import { HOUSEHOLD_UNITS, type Complete, type Food, type FoodUnit, type Nutrient } from '../model/records';
import { isNameTaken, type FoodBase } from '../model/source';
import { referenceValues, type ReferenceFood } from '../reference/reference';

export const PRICE = 'price';
export const SERVING = 'serving';
export const UNIT_KIND = 'unitKind';
export const UNIT_GRAMS = 'unitGrams';
/** The weights that the values and the price are typed for, as a label prints them. */
export const VALUES_PER = 'valuesPer';
export const PRICE_PER = 'pricePer';

export const weightIn = (texts: Texts, key: typeof VALUES_PER | typeof PRICE_PER): number =>
  FIELDS.optionalGrams(texts.get(key) ?? '').value ?? 100;

/** A value per 100 g as it is for another weight. */
const forWeight = (per100: number, grams: number): number =>
  grams === 100 ? per100 : dropNoise((per100 * grams) / 100);

/** A food's fields. Those that are untouched follow the weight that they are typed for. */
export function foodTexts(food: Food | undefined, name = '', typed: Texts = new Map()): Texts {
  const shown = (value: number | undefined, per: typeof VALUES_PER | typeof PRICE_PER) =>
    toShortFieldText(value === undefined ? undefined : forWeight(value, weightIn(typed, per)));
  return new Map([
    [NAME, food?.name ?? name],
    [VALUES_PER, '100'],
    [PRICE_PER, '100'],
    [PRICE, shown(food?.pricePer100, PRICE_PER)],
    [SERVING, toShortFieldText(food?.defaultGrams ?? DEFAULT_GRAMS)],
    [UNIT_KIND, food?.unit?.kind ?? ''],
    [UNIT_GRAMS, toShortFieldText(food?.unit?.grams)],
    ...Object.entries(food?.per100 ?? {}).map(([id, value]) => [valueKey(id), shown(value, VALUES_PER)] as const),
  ]);
}

function readPer100(form: FormReader, key: string, grams: number, stored: number | undefined): number | undefined {
  const shown = stored === undefined ? undefined : forWeight(stored, grams);
  const value = form.readOrKeep(key, FIELDS.value, shown);
  if (value === undefined) return undefined;
  if (value === shown) return stored;
  const per100 = grams === 100 ? value : (value * 100) / grams;
  if (!within(per100, BOUNDS.value)) form.errors.set(key, `На 100 г выходит больше ${formatExact(BOUNDS.value.max)}`);
  return per100;
}

function readUnit(form: FormReader, stored: FoodUnit | undefined): Complete<FoodUnit> | undefined {
  const kind = HOUSEHOLD_UNITS.find((known) => known === form.texts.get(UNIT_KIND));
  if (!kind) return undefined;
  const grams = form.readOrKeep(UNIT_GRAMS, FIELDS.grams, stored?.grams) ?? 0;
  // What was said of the old weight is not known of a new one.
  const same = stored?.kind === kind && stored.grams === grams ? stored : undefined;
  return { kind, grams, approximate: same?.approximate, without: same?.without };
}

export function readFood(
  texts: Texts,
  id: string,
  base: FoodBase,
  nutrientIds: readonly string[],
): FormResult<FoodDraft> {
  const form = new FormReader(texts);
  const stored = base.foods.get(id);
  const name = form.read(
    NAME,
    uniqueName((typed) => isNameTaken(base, { foodId: id }, typed), FOOD_NAME_TAKEN),
  );
  const valuesPer = form.read(VALUES_PER, FIELDS.optionalGrams) ?? 100;
  const ids = new Set([...nutrientIds, ...Object.keys(stored?.per100 ?? {})]);
  const values = [...ids].map(
    (nutrientId) =>
      [nutrientId, readPer100(form, valueKey(nutrientId), valuesPer, own(stored?.per100, nutrientId))] as const,
  );
  return form.result({
    id,
    name: name ?? '',
    per100: knownValues(values),
    defaultGrams: form.readOrKeep(SERVING, FIELDS.optionalGrams, stored?.defaultGrams) ?? DEFAULT_GRAMS,
    pricePer100: readPer100(form, PRICE, form.read(PRICE_PER, FIELDS.optionalGrams) ?? 100, stored?.pricePer100),
    unit: readUnit(form, stored?.unit),
  });
}

/** The texts that fill a form's blank fields, and only those, from a reference food. */
export function blanksFromReference(
  texts: Texts,
  food: ReferenceFood,
  nutrients: readonly Nutrient[],
): [string, string][] {
  const grams = weightIn(texts, VALUES_PER);
  const values = referenceValues(food, nutrients).map(([id, value]): [string, string] => [
    valueKey(id),
    toFieldText(forWeight(value, grams)),
  ]);
  const all: [string, string][] = [[NAME, food.name], ...values];
  return all.filter(([key]) => !texts.get(key)?.trim());
}
