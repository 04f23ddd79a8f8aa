import assert from 'node:assert/strict';
import { test } from 'node:test';

import { habitDates, habitsFrom, recentEntries, sectionAtHour, usualToOffer } from './habits';
import { allItems, byKcal, recentItems, search } from './search';
import { Desk } from '../../../testing/diaries';
import { deleteFood } from '../commands/foods';
import { entriesOn } from '../model/diary';

function deskOf(names) {
  const desk = new Desk();
  for (const name of names) desk.food(name);
  return desk;
}

const recentOf = ({ diary, today }) => recentItems(diary, recentEntries(diary, today), { keepGone: true });
const found = (desk, query) => search(allItems(desk.diary), recentOf(desk), query).map((item) => item.snapshot.name);

test('search folds case and ё, and takes words in any order', () => {
  const desk = deskOf(['Гречка', 'Свёкла', 'Творог 5%', 'Творог 9%', 'Чай']);
  assert.deepEqual(found(desk, 'ГРЕЧ'), ['Гречка']);
  assert.deepEqual(found(desk, 'свекла'), ['Свёкла']);
  assert.deepEqual(found(desk, ' 5%  творог'), ['Творог 5%']);
  assert.deepEqual(found(desk, 'чаи\u0306'), ['Чай']);
  assert.deepEqual(found(desk, 'чаи'), []);
  assert.deepEqual(found(desk, '.*('), []);
});

test('recent items rank first, then name starts, then word starts, then the rest', () => {
  const desk = deskOf(['Барбарис', 'Бурый рис', 'Ирис', 'Рис', 'Рисовая каша', 'Хлеб']);
  desk.log('Ирис', 10);
  assert.deepEqual(found(desk, 'рис'), ['Ирис', 'Рис', 'Рисовая каша', 'Бурый рис', 'Барбарис']);
  assert.deepEqual(
    search(allItems(desk.diary), recentOf(desk), 'рис', 4).map((item) => item.key),
    ['Ирис', 'Рис', 'Рисовая каша', 'Бурый рис'].map((id) => `food:${id}`),
  );
  assert.deepEqual(found(desk, '').slice(0, 2), ['Ирис', 'Барбарис']);
});

test('a name is taken whatever its case, spaces, ё or Unicode form, but й is not и', () => {
  const desk = deskOf(['Свёкла варёная', 'Чай']);
  for (const name of [' СВЕКЛА   вареная ', 'Све\u0308кла\u00a0варёная'])
    assert.throws(() => desk.food(name), /уже есть/);
  desk.food('Чаи');
  assert.equal(desk.diary.foods.size, 3);
});

test('sorting by calories puts the highest first and the unknown last', () => {
  const desk = new Desk();
  desk.food('Без калорий', {});
  desk.food('Вода', { kcal: 0 });
  desk.food('Масло', { kcal: 900 });
  assert.deepEqual(
    byKcal(allItems(desk.diary)).map((item) => item.snapshot.name),
    ['Масло', 'Вода', 'Без калорий'],
  );
});

test('recents carry the last amount, outlive a long break and a deleted food, and leave out the future', () => {
  const desk = deskOf(['Гречка', 'Рис', 'Торт']);
  desk.log('Гречка', 80, '2025-03-01');
  desk.log('Рис', 60, '2025-03-02');
  desk.log('Гречка', 95, '2025-03-03');
  desk.log('Торт', 100, '2027-02-01');
  desk.run(deleteFood('Рис'));
  assert.deepEqual(
    recentOf(desk).map((item) => [item.snapshot.name, item.grams]),
    [
      ['Гречка', 95],
      ['Рис', 60],
    ],
  );
});

test('a section’s usual foods come at their usual amounts, without what is logged already', () => {
  const desk = deskOf(['Овсянка', 'Кофе', 'Торт']);
  for (const [day, grams] of [
    [1, 60],
    [2, 60],
    [3, 60],
    [4, 75],
  ])
    desk.log('Овсянка', grams, `2027-01-0${day}`, 'breakfast');
  for (const day of [3, 4]) desk.log('Кофе', 200, `2027-01-0${day}`, 'breakfast');
  desk.log('Торт', 100, '2027-01-02', 'breakfast');
  const habits = habitsFrom(habitDates(desk.today).map((date) => entriesOn(desk.diary, date)));
  const brief = (entries) => entries.map(({ name, grams }) => `${name} ${grams}`);
  const { usual, lastMeal } = habits.get('breakfast');
  assert.deepEqual(brief(usualToOffer(usual, [])), ['Овсянка 60', 'Кофе 200']);
  assert.deepEqual(brief(usualToOffer(usual, [{ foodId: 'Овсянка' }])), ['Кофе 200']);
  assert.deepEqual(brief(lastMeal), ['Овсянка 75', 'Кофе 200']);
  assert.equal(habits.get('lunch'), undefined);
});

test('the hour suggests a section, or the first one if that is gone', () => {
  const sections = [{ id: 'breakfast' }, { id: 'lunch' }];
  assert.deepEqual(
    [8, 13, 19].map((hour) => sectionAtHour(sections, hour)),
    ['breakfast', 'lunch', 'breakfast'],
  );
});
