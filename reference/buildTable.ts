import { join } from 'node:path';

import { saltOf } from './estimates';
import { computeFoods, readList } from './foods';
import { MEASURED } from './usda';
import { dropNoise, roundTo } from '../src/domain/lib/numbers';

const COLUMNS = [...MEASURED, 'addedSugar', 'leucine', 'salt'];

export const TABLE_PATH = join(__dirname, '../src/domain/reference/table.ts');

/** Three digits, or whole units: an estimate is no finer. */
const rounded = (value) => roundTo(value, value >= 100 ? 0 : value >= 10 ? 1 : value >= 1 ? 2 : 3);

/** USDA's own figures stay as they are, and salt agrees with the sodium that is shown. */
function tableValues({ values, recipe }) {
  const shown = Object.fromEntries(
    Object.entries(values)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => [key, !recipe && MEASURED.includes(key) ? roundTo(value, 3) : rounded(value)]),
  );
  shown.salt = saltOf(shown);
  return COLUMNS.map((key) => (shown[key] === undefined ? null : dropNoise(shown[key])));
}

export function buildTable() {
  const foods = computeFoods(readList());
  const positions = new Map(foods.map(({ id }, position) => [id, position]));
  const lines = foods.map((food) => {
    const { id, name, synonyms, usualGrams, unit, recipe } = food;
    const made = recipe ? [recipe.cookedGrams, recipe.items.map((item) => [positions.get(item.id), item.grams])] : [];
    return `  ${JSON.stringify([id, name, synonyms, usualGrams, unit ?? null, tableValues(food), ...made])},`;
  });
  return `// Made by \`npm run reference\` from reference/foods.csv and USDA's Standard Reference, Release 28. Do not edit.
import type { FoodUnit } from '../model/records';

/** A value is per 100 g, and \`null\` where it is unknown. Only a recipe has the last two. */
type Row = [
  id: string,
  name: string,
  synonyms: string,
  usualGrams: number,
  unit: FoodUnit | null,
  values: (number | null)[],
  cookedGrams?: number,
  items?: [row: number, grams: number][],
];

export const COLUMNS = ${JSON.stringify(COLUMNS)};

export const ROWS: Row[] = [
${lines.join('\n')}
];
`;
}
