import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readCalories } from './caloriesForm';
import { FIELDS } from './fields';
import { computedCalories, energyHint, impossibleValues } from './foodHints';
import { limitTexts, readLimits } from './limitsForm';
import { cookedWeightHint, recipeFrom } from './mealForm';
import { limitSet, sampleDiary, TestDiary } from '../../../testing/diaries';
import { toShortFieldText } from '../lib/numbers';
import { DEFAULTS } from '../model/defaults';
import { entriesOn } from '../model/diary';
import { mealGrams } from '../nutrition/amounts';
import { measuresOf } from '../model/measures';
import { mealSnapshot } from '../nutrition/snapshots';
import { totalOf } from '../nutrition/totals';

const texts = (values) => new Map(Object.entries(values));

test('«12,5» means the same in every field', () => {
  for (const [name, rule] of Object.entries(FIELDS).filter(([key]) => !/name/i.test(key))) {
    for (const text of ['12,5', '12.5', ' 12,50 ']) assert.deepEqual(rule(text), { value: 12.5 }, name);
    for (const text of ['1,2,3', '1e3', 'abc', '-1', '9'.repeat(399)])
      assert.match(rule(text).error, /^[А-Я][^a-z]+$/, name);
  }
});

test('no field shows a computed number’s tail, and a typed one keeps its digits', () => {
  assert.deepEqual([1000 / 3, 12.25, 0.046, 0.1 / 3].map(toShortFieldText), ['333,33', '12,25', '0,046', '0,0333']);
});

test('blank calories beside full Б/Ж/У get a computed figure', () => {
  const macros = { 'value:protein': '13', 'value:fat': '3,4', 'value:carbs': '72' };
  assert.deepEqual(
    [macros, { ...macros, 'value:fat': '' }, { ...macros, 'value:kcal': '343' }].map((values) =>
      computedCalories(texts(values)),
    ),
    [370.6, undefined, undefined],
  );
});

test('the impossible gets a hint', () => {
  const hints = (values) => impossibleValues(texts(values), DEFAULTS.nutrients).join();
  assert.equal(hints({ 'value:fat': '340' }), 'Жиры: 340 г не поместятся в 100 г продукта');
  assert.match(hints({ 'value:kcal': '3430' }), /3430 ккал на 100 г/);
  assert.match(hints({ 'value:leucine': '1600' }), /^Лейцин: 1600 г/);
  assert.match(hints({ 'value:fat': '5', 'value:saturatedFat': '7' }), /Насыщенных жиров больше/);
  assert.match(hints({ 'value:fat': '60', 'value:carbs': '60' }), /вместе весят больше/);
  assert.equal(hints({ 'value:fat': '100', 'value:kcal': '902', 'value:potassium': '2000' }), '');
  assert.equal(hints({ valuesPer: '500', 'value:carbs': '340', 'value:kcal': '1700' }), '');
  const cooked = (cookedGrams) => cookedWeightHint({ items: [{ grams: 2000 }], cookedGrams });
  assert.deepEqual(
    [cooked(1.8), cooked(1800)],
    ['Из 2000 г продуктов не выйдет 1,8 г блюда. Вес нужен в граммах', undefined],
  );
});

test('the 4/9/4 hint appears beyond 20%', () => {
  const hint = (kcal, carbs = '10') =>
    energyHint(texts({ 'value:kcal': kcal, 'value:protein': '15', 'value:fat': '0', 'value:carbs': carbs }));
  assert.deepEqual([hint('120'), hint('80'), hint('300', '')], [undefined, undefined, undefined]);
  for (const kcal of ['121', '79']) assert.match(hint(kcal), /выходит 100 ккал/);
});

test('zero is a limit, blank is none, and a minimum above its maximum is refused', () => {
  const measures = measuresOf(new TestDiary().diary.nutrients);
  const read = (values) => readLimits(new Map([...limitTexts(limitSet()), ...texts(values)]), measures);
  const { value } = read({ 'regular:max:addedSugar': '0', 'regular:max:fat': ' ' });
  assert.deepEqual(JSON.parse(JSON.stringify(value)), limitSet({ regular: { addedSugar: { max: 0 } } }));
  const refused = read({ '6:min:kcal': '2000', '6:max:kcal': '1500' });
  assert.deepEqual([refused.value, [...refused.errors]], [undefined, [['6:min:kcal', 'Минимум больше максимума']]]);
});

test('a section saved as a meal keeps its weight and totals, and names what it leaves out', () => {
  const diary = sampleDiary();
  const eaten = entriesOn(diary, '2027-01-04').filter(({ id }) => id !== 'e-3');
  const { draft, left } = recipeFrom(diary, [...eaten, entriesOn(diary, '2027-01-05')[1]]);
  const whole = { ...mealSnapshot(draft, diary.foods), grams: mealGrams(draft) };
  assert.deepEqual([whole.grams, left], [260, ['Пастила']]);
  assert.ok(Math.abs(totalOf([whole], 'kcal').total - totalOf(eaten, 'kcal').total) < 1e-9);
});

test('a calories-only entry keeps the Б/Ж/У that were typed, and leaves the rest unknown', () => {
  const { value } = readCalories(texts({ 'value:kcal': '650', 'value:protein': '30', 'value:carbs': '0' }));
  assert.deepEqual([value.name, value.nutrients], ['Без названия', { kcal: 650, protein: 30, carbs: 0 }]);
});
