import assert from 'node:assert/strict';
import { test } from 'node:test';

import { asServings, readAmount, withSign } from './amountForm';
import { readCalories } from './caloriesForm';
import { FIELDS } from './fields';
import { energyHint, foodTexts, readFood } from './foodForm';
import { limitTexts, readLimits } from './limitsForm';
import { recipeFrom } from './mealForm';
import { limitSet, sampleDiary, TestDiary } from '../../../testing/diaries';
import { entriesOn } from '../model/diary';
import { measuresOf } from '../nutrition/measures';
import { mealGrams, mealSnapshot } from '../nutrition/snapshots';
import { totalOf } from '../nutrition/totals';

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
    ['0,1', '5000', '420-180'].map((text) => readAmount(text).value),
    [0.1, 5000, 240],
  );
  for (const text of ['0,09', '5000,1', '0', '100-200'])
    assert.equal(readAmount(text).error, 'Нужно число от 0,1 до 5000 г');
  assert.equal(readAmount(' ').error, 'Введите вес в граммах');
});

test('servings become grams within the same bounds', () => {
  assert.equal(readAmount('1,5', 200).value, 300);
  assert.equal(readAmount('30', 200).error, 'Это 6000 г, а нужно от 0,1 до 5000 г');
  assert.deepEqual(
    [asServings(300, 200), asServings(readAmount('1', 1000 / 3).value, 1000 / 3), asServings(123.4, 200)],
    [1.5, 1, undefined],
  );
  assert.equal(withSign('420+', '-'), '420-');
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
  assert.deepEqual(readFood(foodTexts(food), 'Чай', subject.diary, ['kcal', 'fat']).value, food);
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
