import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addNutrient, deleteNutrient, nutrientUse } from './nutrients';
import { plain, sampleDiary, TestDiary } from '../../../testing/diaries';

test('deleting a custom nutrient removes its values everywhere but from the history', () => {
  const subject = new TestDiary(sampleDiary());
  const limits = { 'n-magnesium': { max: 400 } };
  subject.limits({ regular: limits }, { 1: { override: limits } });
  subject.food('Какао', { 'n-magnesium': 425 }, { referenceId: 'usda:20008', typed: ['n-magnesium'] });
  subject.log({ templateId: 't-buckwheat-chicken' }, 100);
  assert.deepEqual(nutrientUse(subject.diary, 'n-magnesium'), { foods: 2, entries: 3 });
  subject.run(deleteNutrient('n-magnesium'));
  const { limitHistory, ...rest } = plain(subject.diary);
  assert.doesNotMatch(JSON.stringify(rest), /magnesium/);
  assert.match(JSON.stringify(limitHistory), /Магний/);
});

test('a built-in nutrient stays, a name and unit occur once, and there are at most 100', () => {
  const subject = new TestDiary();
  assert.throws(() => subject.run(deleteNutrient('fiber')), /только скрыть/);
  assert.throws(() => subject.run(addNutrient('калий', 'mg')), /уже есть/);
  for (let added = 0; added < 91; added++) subject.run(addNutrient(`Нутриент ${added}`, 'mg'));
  assert.throws(() => subject.run(addNutrient('Лишний', 'g')), /не больше 100/);
});
