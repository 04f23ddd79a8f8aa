import assert from 'node:assert/strict';
import { test } from 'node:test';

import { addNutrient, deleteNutrient, nutrientUse } from './nutrients';
import { Desk, plain, sampleDiary } from '../../../testing/diaries';

test('deleting a custom nutrient removes its values everywhere but from the history', () => {
  const desk = new Desk(sampleDiary());
  const limits = { 'n-magnesium': { max: 400 } };
  desk.limits({ regular: limits }, { 1: { override: limits } });
  desk.log({ templateId: 't-buckwheat-chicken' }, 100);
  assert.deepEqual(nutrientUse(desk.diary, 'n-magnesium'), { foods: 1, entries: 3 });
  desk.run(deleteNutrient('n-magnesium'));
  const { limitHistory, ...rest } = plain(desk.diary);
  assert.doesNotMatch(JSON.stringify(rest), /magnesium/);
  assert.match(JSON.stringify(limitHistory), /Магний/);
});

test('a built-in nutrient stays, a name and unit occur once, and there are at most 100', () => {
  const desk = new Desk();
  assert.throws(() => desk.run(deleteNutrient('fiber')), /только скрыть/);
  assert.throws(() => desk.run(addNutrient('калий', 'mg')), /уже есть/);
  for (let added = 0; added < 91; added++) desk.run(addNutrient(`Нутриент ${added}`, 'mg'));
  assert.throws(() => desk.run(addNutrient('Лишний', 'g')), /не больше 100/);
});
