import assert from 'node:assert/strict';
import { test } from 'node:test';

import { amountFieldText, amountSoFar, readAmount, stepped, withMinus } from './amountForm';
import { readCalories } from './caloriesForm';
import { FIELDS } from './fields';
import { blanksFromReference, foodTexts, readFood } from './foodForm';
import { computedCalories, energyHint, impossibleValues } from './foodHints';
import { limitTexts, readLimits } from './limitsForm';
import { cookedWeightHint, recipeFrom } from './mealForm';
import { limitSet, sampleDiary, TestDiary } from '../../../testing/diaries';
import { saveFood } from '../commands/foods';
import { dropNoise, toShortFieldText } from '../lib/numbers';
import { DEFAULTS } from '../model/defaults';
import { entriesOn } from '../model/diary';
import { mealGrams } from '../nutrition/amounts';
import { measuresOf } from '../model/measures';
import { mealSnapshot } from '../nutrition/snapshots';
import { totalOf } from '../nutrition/totals';
import { referenceOf } from '../reference/reference';

const texts = (values) => new Map(Object.entries(values));

test('«12,5» means the same in every field', () => {
  for (const [name, rule] of Object.entries(FIELDS).filter(([key]) => !/name/i.test(key))) {
    for (const text of ['12,5', '12.5', ' 12,50 ']) assert.deepEqual(rule(text), { value: 12.5 }, name);
    for (const text of ['1,2,3', '1e3', 'abc', '-1', '9'.repeat(399)])
      assert.match(rule(text).error, /^[А-Я][^a-z]+$/, name);
  }
});

test('grams are 0,1 to 5000', () => {
  assert.deepEqual(
    ['0,1', '5000', '420-180', '2*55', '2х55', '150 г', '150гр.', '2 x 55 г'].map(
      (text) => readAmount(text).value.grams,
    ),
    [0.1, 5000, 240, 110, 110, 150, 150, 110],
  );
  for (const text of ['0,09', '5000,1', '0', '100-200'])
    assert.equal(readAmount(text).error, 'Нужно число от 0,1 до 5000 г');
  assert.equal(readAmount(' ').error, 'Введите вес в граммах');
});

const EGG = { kind: 'piece', grams: 50 };

test('a count becomes grams within the same bounds, unless the text plainly speaks of grams', () => {
  assert.deepEqual(
    ['2', '1,5 шт.', '1+1', '150 г', '2*55', '420-180'].map((text) => readAmount(text, EGG).value),
    [
      { grams: 100, unit: EGG },
      { grams: 75, unit: EGG },
      { grams: 100, unit: EGG },
      { grams: 150 },
      { grams: 110 },
      { grams: 240 },
    ],
  );
  assert.equal(readAmount('120', EGG).error, 'Это 6000 г, а нужно от 0,1 до 5000 г');
});

test('while a minus waits for the plate’s weight, the amount so far stands', () => {
  assert.deepEqual(
    [withMinus('420+'), amountSoFar('420-'), readAmount('420-').value],
    ['420-', { grams: 420 }, undefined],
  );
});

test('− and + go to the next round amount, and stop at the bounds', () => {
  const steps = (grams, unit) => [-1, 1].map((direction) => stepped({ grams, unit }, direction).grams);
  assert.deepEqual(
    [150, 145, 10, 1, 5000].map((grams) => steps(grams)),
    [
      [140, 160],
      [140, 150],
      [9, 20],
      [1, 2],
      [4990, 5000],
    ],
  );
  assert.deepEqual(
    [steps(100, EGG), steps(50, EGG), steps(25, EGG)],
    [
      [50, 150],
      [25, 100],
      [25, 50],
    ],
  );
  const third = { kind: 'serving', grams: 333.333333333 };
  assert.equal(amountFieldText(stepped(stepped({ grams: third.grams, unit: third }, 1), 1)), '2');
});

test('no field shows a computed number’s tail, and a typed one keeps its digits', () => {
  assert.deepEqual([1000 / 3, 12.25, 0.046, 0.1 / 3].map(toShortFieldText), ['333,33', '12,25', '0,046', '0,0333']);
});

test('values and a price are typed as the label prints them, stored per 100 g, and survive open and save', () => {
  const subject = new TestDiary();
  const typed = texts({
    name: 'Батончик',
    valuesPer: '30',
    'value:kcal': '143',
    price: '90',
    pricePer: '450',
    unitKind: 'piece',
    unitGrams: '30',
  });
  subject.run(saveFood(readFood(typed, 'bar', subject.diary, ['kcal']).value));
  const food = subject.diary.foods.get('bar');
  subject.log('bar', 30);
  assert.deepEqual(
    [dropNoise(subject.reading('kcal').total), food.pricePer100, food.unit],
    [143, 20, { kind: 'piece', grams: 30 }],
  );
  assert.deepEqual(
    [foodTexts(food).get('value:kcal'), foodTexts(food, '', texts({ valuesPer: '30' })).get('value:kcal')],
    ['476,67', '143'],
  );
  subject.run(saveFood(readFood(foodTexts(food), 'bar', subject.diary, ['kcal']).value));
  assert.deepEqual(subject.edit.patch, []);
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

test('a reference food fills only the blank fields, for the weight that they are typed for', () => {
  const typed = texts({ name: 'Гречка «Луга»', valuesPer: '50', 'value:kcal': '165', 'value:fat': ' ' });
  const blanks = Object.fromEntries(blanksFromReference(typed, referenceOf('usda:20008'), DEFAULTS.nutrients));
  assert.deepEqual(
    [blanks.name, blanks['value:kcal'], blanks['value:fat'], blanks['value:potassium'], blanks['value:leucine']],
    [undefined, undefined, '1,7', '230', undefined],
  );
});

test('a food’s messages stand by their fields', () => {
  const subject = new TestDiary();
  subject.food('Свёкла');
  const errors = (values) => Object.fromEntries(readFood(texts(values), 'new', subject.diary, ['kcal']).errors);
  assert.deepEqual(errors({ name: ' ', 'value:kcal': '-5' }), {
    name: 'Введите название',
    'value:kcal': 'Значение не может быть отрицательным',
  });
  assert.match(errors({ name: 'свекла' }).name, /уже есть/);
  assert.equal(errors({ name: 'я'.repeat(81) }).name, 'Не длиннее 80 знаков');
  assert.deepEqual(errors({ name: '🍎'.repeat(80) }), {});
});

test('a food survives open and save: 0,046 stays, blank stays unknown and zero stays zero', () => {
  const subject = new TestDiary();
  subject.food('Чай', { kcal: 0, leucine: 0.046 }, { pricePer100: 1.005 });
  const { createdAt, updatedAt, ...food } = subject.diary.foods.get('Чай');
  assert.equal(createdAt, updatedAt);
  assert.deepEqual(readFood(foodTexts(food), 'Чай', subject.diary, ['kcal', 'fat']).value, {
    ...food,
    unit: undefined,
  });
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
