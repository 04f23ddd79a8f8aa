import assert from 'node:assert/strict';
import { test } from 'node:test';

import { saveMealWithFoods } from './meals';
import { plain, TestDiary } from '../../../testing/diaries';
import { mealSnapshot } from '../nutrition/snapshots';
import { copyOfReference, referenceFoods, referenceOf } from '../reference/reference';

const BORSHCH = { id: 'm', name: 'Борщ', ...referenceOf('ru:borshch').recipe };

test('a meal’s reference foods are copied when it is saved, and one undo takes back all', () => {
  const subject = new TestDiary();
  const before = plain(subject.diary);
  subject.run(saveMealWithFoods({ ...BORSHCH, items: [...BORSHCH.items, BORSHCH.items[0]] }));
  assert.deepEqual(new Set(subject.diary.foods.keys()), new Set(BORSHCH.items.map(({ foodId }) => foodId)));
  assert.ok(
    [...subject.diary.foods.values()].every(({ updatedAt }) => !updatedAt),
    'a copy must lose a merge to an edited one',
  );
  subject.undo();
  assert.deepEqual(plain(subject.diary), before);
});

test('an ingredient is the user’s own food of that record or name, left as it is', () => {
  const subject = new TestDiary();
  const [first, second] = BORSHCH.items.map(({ foodId }) => referenceOf(foodId));
  subject.food('Моя', { kcal: 1 }, { id: first.id });
  subject.food(second.name, { kcal: 2 });
  subject.run(saveMealWithFoods(BORSHCH));
  const { foods, templates } = subject.diary;
  assert.deepEqual(
    templates
      .get('m')
      .items.slice(0, 2)
      .map(({ foodId }) => foods.get(foodId).per100.kcal),
    [1, 2],
  );
  assert.equal(foods.has(second.id), false);
});

test('every dish can be saved as a meal, which has the dish’s calories', () => {
  for (const dish of referenceFoods().filter(({ recipe }) => recipe)) {
    const subject = new TestDiary();
    subject.run(saveMealWithFoods({ id: 'm', name: dish.name, ...dish.recipe }));
    const { foods, templates, nutrients } = subject.diary;
    const { kcal } = copyOfReference(dish, [...nutrients.values()]).per100;
    assert.ok(Math.abs(mealSnapshot(templates.get('m'), foods).nutrients.kcal - kcal) <= 1, dish.name);
  }
});
