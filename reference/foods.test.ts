import assert from 'node:assert/strict';
import { test } from 'node:test';

import { computeFoods, readList } from './foods';
import { roundTo } from '../src/domain/lib/numbers';

const LIST = readList();
const BLANK = { synonyms: '', unit: '', weight: '', without: '', usual: '', addedSugar: '', description: '' };
const dish = (recipe, name = 'Блюдо') => ({ ...BLANK, id: 'ru:dish', name, recipe });
const rowOf = (id, changes) => ({ ...LIST.find((row) => row.id === id), ...changes });

function valuesOf(recipe, ...keys) {
  const { values } = computeFoods([dish(recipe), ...LIST])[0];
  return keys.map((key) => values[key] && roundTo(values[key], 2));
}

test('a dish has its ingredients’ nutrients in its finished weight, and what it loses is water', () => {
  const keys = ['kcal', 'addedSugar', 'water'];
  assert.deepEqual(valuesOf('Сахар 100 + Вода питьевая 300', ...keys), [96.75, 24.95, 74.99]);
  assert.deepEqual(valuesOf('Сахар 100 + Вода питьевая 300 = 200', ...keys), [193.5, 49.9, 49.98]);
});

test('a recipe may be an ingredient, wherever it stands in the list', () => {
  const syrup = dish('Сахар 100 + Вода питьевая 300 = 200', 'Сироп');
  const [{ values }] = computeFoods([dish('Сироп 50 + Вода питьевая 50'), syrup, ...LIST]);
  assert.equal(values.kcal, 96.75);
});

test('a nutrient is unknown when the ingredients that lack it make over 2% of the weight', () => {
  assert.deepEqual(valuesOf('Творог 5% 2 + Гречка варёная 98', 'iron', 'kcal'), [0.78, 92.58]);
  assert.deepEqual(valuesOf('Творог 5% 2 + Гречка варёная 98 = 50', 'iron'), [1.57]);
  assert.deepEqual(valuesOf('Творог 5% 2.1 + Гречка варёная 97.9', 'iron', 'kcal'), [undefined, 92.61]);
  assert.deepEqual(valuesOf('Творог 5% 1.5 + Творог 9% 1.5 + Гречка варёная 97', 'iron'), [undefined]);
});

test('a mistake in the list is refused, naming its food', () => {
  for (const [row, message] of [
    [dish('Сахарр 10'), /Блюдо: "Сахарр" is not in the list/],
    [dish('Сахар'), /Блюдо: "Сахар" has no weight/],
    [dish('Сахар 10 = 11'), /Блюдо: 10 g cannot make 11 g/],
    [dish('Сахар 10 = 9'), /Блюдо: it loses more water than it has/],
    [dish('Блюдо 10'), /Блюдо: it is its own ingredient/],
    [rowOf('usda:19335', { description: 'Honey' }), /Сахар: usda:19335 is not "Honey"/],
    [rowOf('usda:19335', { addedSugar: 'most' }), /Сахар: "most" is no class/],
    [rowOf('usda:19335', { unit: 'piece' }), /Сахар: "1 tsp" is no piece/],
  ])
    assert.throws(() => computeFoods([row, ...LIST]), message);
});
