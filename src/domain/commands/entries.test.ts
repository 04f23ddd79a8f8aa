import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { deleteEntry, logPortions, moveEntry, setEntryAmount, updateFromBase } from './entries';
import { deleteFood, saveMeal } from './foods';
import { showNutrient } from './nutrients';
import { BUCKWHEAT, Desk, plain } from '../../../testing/diaries';
import { COMMAND_NAMES, deskAfter, holds, play, steps } from '../../../testing/randomCommands';
import { formatFigure } from '../lib/numbers';
import { entriesOn } from '../model/diary';
import { measuresOf } from '../nutrition/measures';
import { isOutdated, mealSnapshot, servingGrams } from '../nutrition/snapshots';

const snapshotOf = ({ name, nutrients, price }) => ({ name, nutrients, price });
const todays = (desk) => entriesOn(desk.diary, desk.today);

test('a snapshot holds hidden nutrients and the price, and only "Update from base" replaces it', () => {
  const desk = new Desk();
  desk.run(showNutrient('potassium', false));
  desk.food('Гречка', { kcal: 343, potassium: 460 }, { pricePer100: 9.5 });
  const entry = desk.log('Гречка', 150);
  const original = { name: 'Гречка', nutrients: { kcal: 343, potassium: 460 }, price: 9.5 };
  const outdated = () => isOutdated(desk.diary, measuresOf(desk.diary.nutrients), todays(desk)[0]);
  assert.equal(outdated(), false);

  desk.food('Ядрица', { kcal: 300 }, { id: 'Гречка' });
  desk.run(setEntryAmount(entry, 80));
  desk.run(moveEntry(entry, { date: desk.today, sectionId: 'dinner' }));
  desk.run(deleteEntry(entry));
  desk.undo();
  assert.deepEqual(snapshotOf(todays(desk)[0]), original);
  assert.equal(outdated(), true);

  desk.run(updateFromBase(entry));
  assert.deepEqual(snapshotOf(todays(desk)[0]), { name: 'Ядрица', nutrients: { kcal: 300 }, price: undefined });
  assert.deepEqual([todays(desk)[0].grams, todays(desk)[0].sectionId, outdated()], [80, 'dinner', false]);
});

test('logging again takes a fresh snapshot, or the old one if the food is gone', () => {
  const desk = new Desk();
  desk.food('Гречка');
  const entry = desk.log('Гречка', 100, '2027-01-05');
  const again = () => desk.run(logPortions({ date: desk.today, sectionId: 'lunch' }, [entry]));
  desk.food('Гречка', { kcal: 300 });
  again();
  desk.run(deleteFood('Гречка'));
  again();
  assert.deepEqual(
    todays(desk).map(({ nutrients }) => nutrients),
    [{ kcal: 300 }, BUCKWHEAT],
  );
  assert.throws(() => desk.run(updateFromBase(entry)), /больше нет/);
});

test('200 g → 1 g → 200 g returns the same totals, on the entry’s own date', () => {
  const desk = new Desk();
  desk.food('Молоко', { kcal: 52, protein: 2.8 });
  const entry = desk.log('Молоко', 200, '2027-01-05');
  const before = desk.report('2027-01-05').readings;
  desk.run(setEntryAmount(entry, 1));
  desk.run(setEntryAmount(entry, 200));
  assert.deepEqual(desk.report('2027-01-05').readings, before);
  assert.equal(desk.reading('kcal', '2027-01-05').total, 104);
});

test('undoing a deletion puts the same entry in the same place', () => {
  const desk = new Desk();
  desk.food('Гречка');
  const entries = [10, 20, 30].map((grams) => desk.log('Гречка', grams));
  desk.run(deleteEntry(entries[1]));
  desk.undo();
  assert.deepEqual(todays(desk), entries);
});

test('a calories-only entry has no weight, and is edited by its calories', () => {
  const desk = new Desk();
  desk.run(
    logPortions({ date: desk.today, sectionId: 'lunch' }, [
      { name: 'Кафе', grams: 100, weightUnknown: true, nutrients: { kcal: 650, fat: 30 } },
    ]),
  );
  desk.run(setEntryAmount(todays(desk)[0], 6000));
  assert.deepEqual(
    ['kcal', 'fat', 'weight'].map((id) => desk.reading(id).total),
    [6000, 30, 0],
  );
});

test('1020 g with 950 kcal, cooked down to 600 g, is 158,3 kcal per 100 g', () => {
  const desk = new Desk();
  desk.food('Рис', { kcal: 350, fiber: 1 });
  desk.food('Овощи', { kcal: 250 / 8.2 });
  const meal = {
    id: 'm',
    name: 'Плов',
    items: [
      { foodId: 'Рис', grams: 200 },
      { foodId: 'Овощи', grams: 820 },
    ],
  };
  const cooked = { ...meal, cookedGrams: 600, servings: 4 };
  const { nutrients, partial } = mealSnapshot(cooked, desk.diary.foods);
  assert.equal(formatFigure(nutrients.kcal), '158,3');
  assert.deepEqual([Object.keys(nutrients), partial], [['kcal', 'fiber'], ['fiber']]);
  assert.deepEqual([servingGrams(meal), servingGrams(cooked)], [1020, 150]);

  desk.run(saveMeal(cooked));
  desk.log({ templateId: 'm' }, 150);
  assert.deepEqual([todays(desk).length, formatFigure(desk.reading('kcal').total)], [1, '237,5']);
  assert.throws(() => desk.run(deleteFood('Рис')), /входит в блюдо «Плов»/);
});

test('no change to foods or meals alters a logged day', () => {
  holds(steps(), steps(['addFood', 'editFood', 'deleteFood', 'saveMeal', 'deleteMeal']), (past, changes) => {
    const desk = deskAfter(past);
    const standings = () => [...desk.diary.entries.keys()].map((date) => desk.report(date).readings);
    const before = standings();
    play(desk, changes);
    assert.deepEqual(standings(), before);
  });
});

// Undoing an auto-fill leaves its mark on the day, so that the day is not filled again.
for (const name of COMMAND_NAMES.filter((other) => other !== 'autoFill')) {
  test(`${name} followed by its undo restores the state`, () => {
    holds(steps(undefined, 6), fc.nat(), (past, seed) => {
      const desk = deskAfter(past);
      const before = plain(desk.diary);
      fc.pre(play(desk, [[name, seed]]));
      desk.undo();
      assert.deepEqual(plain(desk.diary), before);
    });
  });
}
