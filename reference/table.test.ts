import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { buildTable, readList, TABLE_PATH } from './buildTable';
import { DEFAULTS } from '../src/domain/model/defaults';
import { validateRecord } from '../src/domain/model/schemas';
import { copyOfReference, referenceOf } from '../src/domain/reference/reference';
import { searchReference } from '../src/domain/search/referenceSearch';
import { REFERENCE_NUTRIENTS } from '../src/domain/model/referenceNutrients';
import { foldName } from '../src/domain/model/names';

const FOODS = readList();
const copyOf = (number, nutrients = DEFAULTS.nutrients) => copyOfReference(referenceOf(`usda:${number}`), nutrients);

test('the table still equals its source', () => {
  assert.equal(readFileSync(TABLE_PATH, 'utf8').replace(/\r/g, ''), buildTable());
});

test('it has at least 500 foods, each once, and each a valid food with calories and Б/Ж/У', () => {
  assert.ok(FOODS.length >= 500);
  assert.equal(new Set(FOODS.map(({ number }) => number)).size, FOODS.length);
  assert.equal(new Set(FOODS.map(({ name }) => foldName(name))).size, FOODS.length);
  for (const { number, name } of FOODS) {
    const { per100 } = validateRecord('foods', copyOf(number));
    assert.deepEqual(
      ['kcal', 'protein', 'fat', 'carbs', 'leucine'].map((id) => id in per100),
      [true, true, true, true, false],
      name,
    );
  }
});

test('buckwheat has the values of record 20008, in every column', () => {
  const custom = REFERENCE_NUTRIENTS.map(({ key, unit }) => ({ id: key, unit, referenceKey: key }));
  assert.deepEqual(copyOf('20008', [...DEFAULTS.nutrients, ...custom]).per100, {
    ...{
      kcal: 343,
      protein: 13.25,
      fat: 3.4,
      carbs: 71.5,
      saturatedFat: 0.741,
      addedSugar: 0,
      fiber: 10,
      potassium: 460,
    },
    ...{ sodium: 1, phosphorus: 347, magnesium: 231, calcium: 18, iron: 2.2, zinc: 2.4, cholesterol: 0, water: 9.75 },
    ...{ vitaminA: 0, folate: 30, vitaminB12: 0, vitaminC: 0, vitaminD: 0 },
  });
  const { vitaminA, vitaminB12, vitaminD, vitaminK, cholesterol, sugars } = copyOf('01123', custom).per100;
  assert.deepEqual([vitaminA, vitaminB12, vitaminD, vitaminK, cholesterol, sugars], [160, 0.89, 2, 0.3, 372, 0.37]);
});

test('added sugar is all of sugar’s sugars, and unknown in bread', () => {
  assert.equal(copyOf('19335').per100.addedSugar, 99.8);
  assert.equal(copyOf(FOODS.find(({ name }) => name.startsWith('Хлеб белый')).number).per100.addedSugar, undefined);
});

test('a glass is 250 ml, an egg is weighed without its shell, and a typical weight says so', () => {
  assert.deepEqual(copyOf('20008').unit, { kind: 'glass', grams: Math.round((170 * 250) / 237) });
  assert.deepEqual(copyOf('01123').unit, { kind: 'piece', grams: 50, without: 'shell' });
  assert.deepEqual(copyOf('09040').unit, { kind: 'piece', grams: 118, approximate: true, without: 'peel' });
});

test('an everyday word finds what people mean by it first', () => {
  const expected = {
    яйца: /^Яйцо куриное/,
    гречки: /^Гречка варёная$/,
    греча: /^Гречка варёная$/,
    картошка: /^Картофель/,
    овсянка: /овс/i,
    банан: /^Банан$/,
    сыр: /^Сыр /,
    свинина: /^Свинина /,
    печень: /^Печень /,
    слива: /^Слива/,
    помидоры: /^Помидор$/,
    броколи: /^Брокколи/,
    'отварная свекла': /^Свёкла варёная/,
    курица: /^Кури/,
  };
  for (const [query, name] of Object.entries(expected)) assert.match(searchReference(query)[0].name, name, query);
  assert.deepEqual(
    [searchReference(' '), searchReference('курица').filter(({ name }) => name.startsWith('Корица'))],
    [[], []],
  );
});

test('a word does not find another that only shares its stem or letters', () => {
  for (const [query, unwanted] of [
    ['варенье', /варён/],
    ['печень', /печён/],
    ['щи', /вощ/],
  ]) {
    const found = searchReference(query).filter(({ name }) => unwanted.test(name));
    assert.deepEqual(found, [], query);
  }
});
