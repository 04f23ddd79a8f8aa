import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { parse } from 'papaparse';

import { CURD_LABELS, curdValues, recordValues } from './estimates';
import { parseRecipe, recipeValues } from './recipes';
import { readUsda, unitGrams } from './usda';
import { cached, once } from '../src/domain/lib/objects';
import { DEFAULT_GRAMS } from '../src/domain/model/defaults';

const usda = once(readUsda);

export const readList = () =>
  parse(readFileSync(join(__dirname, 'foods.csv'), 'utf8'), { delimiter: ';', header: true, skipEmptyLines: true })
    .data;

function recordOf({ id, description }) {
  const record = usda().get(id.replace('usda:', ''));
  if (!record || record.description !== description) throw new Error(`${id} is not "${description}"`);
  return record;
}

function unitOf(row) {
  if (!row.unit) return undefined;
  const approximate = row.weight.startsWith('~');
  const grams = approximate ? Number(row.weight.slice(1)) : unitGrams(recordOf(row), row.unit, row.weight);
  const rounded = Number(grams.toFixed(grams < 20 ? 1 : 0));
  return { kind: row.unit, grams: rounded, approximate, without: row.without };
}

/** The list's foods with their values, each from a recipe, stated figures or a USDA record. */
export function computeFoods(rows) {
  const byName = new Map(rows.map((row) => [row.name, row]));
  const started = new Set();

  function ingredient({ name, grams }) {
    if (!byName.has(name)) throw new Error(`"${name}" is not in the list`);
    const { id, values } = foodOf(byName.get(name));
    return { id, grams, values };
  }

  function contentsOf(row) {
    if (row.id in CURD_LABELS) return { values: curdValues(CURD_LABELS[row.id], usda()) };
    if (!row.recipe) return { values: recordValues(recordOf(row), row.addedSugar) };
    const { items, cookedGrams } = parseRecipe(row.recipe);
    const recipe = { items: items.map(ingredient), cookedGrams };
    return { values: recipeValues(recipe), recipe };
  }

  const foodOf = cached((row) => {
    const { id, name, synonyms } = row;
    try {
      if (started.has(row)) throw new Error('it is its own ingredient');
      started.add(row);
      const unit = unitOf(row);
      const usualGrams = Number(row.usual || (unit?.grams ?? DEFAULT_GRAMS));
      return { id, name, synonyms, unit, usualGrams, ...contentsOf(row) };
    } catch (error) {
      throw new Error(`${name}: ${error.message}`, { cause: error });
    }
  });

  return rows.map(foodOf);
}
