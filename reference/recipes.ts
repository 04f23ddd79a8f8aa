import { NOISE } from '../src/domain/lib/numbers';
import { rawGrams } from '../src/domain/nutrition/amounts';

/** A pinch of something with no figure does not make the whole dish unknown. */
const MOST_LACKING_SHARE = 0.02;

/** Reads «Свёкла варёная 300 + Соль 5 = 290». With no finished weight, it is the ingredients' own. */
export function parseRecipe(text) {
  const [list, finished] = text.split(' = ');
  const items = list.split(' + ').map((item) => {
    const [, name, grams] = /^(.+) ([\d.]+)$/.exec(item) ?? [];
    if (!(grams > 0)) throw new Error(`"${item}" has no weight`);
    return { name, grams: Number(grams) };
  });
  const raw = rawGrams({ items });
  const cookedGrams = Number(finished ?? raw);
  if (!(cookedGrams > 0 && cookedGrams <= raw)) throw new Error(`${raw} g cannot make ${finished} g`);
  return { items, cookedGrams };
}

/** A dish's values per 100 g, from its items' `grams` and `values`. What it loses in cooking is water. */
export function recipeValues({ items, cookedGrams }) {
  const raw = rawGrams({ items });
  const valueOf = (key) => {
    const lacking = items.filter(({ values }) => values[key] === undefined);
    if (rawGrams({ items: lacking }) > raw * MOST_LACKING_SHARE + NOISE) return undefined;
    const total = items.reduce((sum, { values, grams }) => sum + ((values[key] ?? 0) * grams) / 100, 0);
    const left = key === 'water' ? total - (raw - cookedGrams) : total;
    if (left < 0) throw new Error('it loses more water than it has');
    return (left * 100) / cookedGrams;
  };
  const keys = new Set(items.flatMap(({ values }) => Object.keys(values)));
  return Object.fromEntries([...keys].map((key) => [key, valueOf(key)]));
}
