import { FIELDS, FormReader, NAME, readValues, valueKey, type FormResult, type Texts } from './fields';
import type { Portion } from '../model/records';
import { KCAL, MACROS } from '../nutrition/measures';

/** An entry with no food and no weight. It is stored as 100 g, so that its values are its totals. */
export function readCalories(texts: Texts): FormResult<Portion> {
  const form = new FormReader(texts);
  const kcal = form.read(valueKey(KCAL), FIELDS.kcal) ?? 0;
  const macros = readValues(
    form,
    MACROS.map(({ id }) => id),
  );
  return form.result({
    name: form.read(NAME, FIELDS.optionalName) || 'Без названия',
    grams: 100,
    weightUnknown: true,
    nutrients: Object.fromEntries([[KCAL, kcal], ...macros]),
  });
}
