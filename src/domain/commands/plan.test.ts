import assert from 'node:assert/strict';
import { test } from 'node:test';

import { deleteEntry, moveEntry } from './entries';
import { deleteFood } from './foods';
import { addToPlan, applyPlan, applyPlanToRange, autoFill, setAutoFill } from './plan';
import { Desk } from '../../../testing/diaries';
import { datesFrom } from '../lib/dates';
import { entriesOn } from '../model/diary';
import { WEEKDAYS } from '../model/records';

function planned(weekdays = WEEKDAYS) {
  const desk = new Desk();
  desk.food('Овсянка', { kcal: 366 });
  desk.food('Банан', { kcal: 89 });
  for (const weekday of weekdays) desk.run(addToPlan(weekday, 'breakfast', { foodId: 'Овсянка', grams: 200 }));
  desk.run(setAutoFill(true));
  return desk;
}

const count = (desk, date = desk.today) => entriesOn(desk.diary, date).length;

function countAfterOpening(desk, date = desk.today) {
  desk.run(autoFill(date));
  return count(desk, date);
}

test('a planned day is filled once, with ordinary snapshots', () => {
  const desk = planned();
  assert.deepEqual([countAfterOpening(desk), countAfterOpening(desk)], [1, 1]);
  desk.food('Овсянка', { kcal: 1 });
  assert.equal(desk.reading('kcal').total, 732);
  assert.equal(desk.diary.days.get(desk.today).filledFromPlan, true);
});

test('days more than a week old are never auto-filled', () => {
  const desk = planned();
  assert.deepEqual(
    ['2026-12-29', '2026-12-30', '2027-03-01'].map((date) => countAfterOpening(desk, date)),
    [0, 1, 1],
  );
});

test('nothing is filled or marked with the switch off, or with no plan for the weekday', () => {
  const desk = planned([2]);
  assert.equal(countAfterOpening(desk), 0);
  desk.run(setAutoFill(false));
  assert.equal(countAfterOpening(desk, '2027-01-12'), 0);
  assert.equal(desk.diary.days.size, 0);
});

test('a day that has ever held an entry is not filled, nor one whose fill was undone', () => {
  const desk = planned();
  desk.run(deleteEntry(desk.log('Банан', 100, '2027-01-07')));
  desk.run(moveEntry(desk.log('Банан', 100, '2027-01-08'), { date: '2027-01-09', sectionId: 'lunch' }));
  desk.run(autoFill('2027-01-10'));
  desk.undo();
  assert.deepEqual(
    datesFrom('2027-01-07', 4).map((date) => countAfterOpening(desk, date)),
    [0, 0, 1, 0],
  );
});

test('a deleted food is skipped with a notice', () => {
  const desk = planned([3]);
  desk.run(addToPlan(3, 'snack', { foodId: 'Банан', grams: 100 }));
  desk.run(deleteFood('Банан'));
  assert.match(desk.run(autoFill(desk.today)), /заполнен по плану\. Пропущено, потому что удалено из базы: 1 запись/);
  assert.equal(count(desk), 1);
});

test('applying the plan to one day appends', () => {
  const desk = planned();
  desk.log('Банан', 100, desk.today, 'breakfast');
  desk.run(applyPlan(desk.today));
  assert.deepEqual(
    entriesOn(desk.diary, desk.today).map(({ name }) => name),
    ['Банан', 'Овсянка'],
  );
});

test('a range fills empty days only, past ones too, and says how many', () => {
  const desk = planned([1, 2, 3, 4, 5]);
  desk.log('Банан', 100, '2026-06-02');
  assert.equal(desk.run(applyPlanToRange('2026-06-01', '2026-06-07')), 'Заполнено дней: 4, пропущено: 3');
  assert.deepEqual(
    datesFrom('2026-06-01', 7).map((date) => count(desk, date)),
    [1, 1, 1, 1, 1, 0, 0],
  );
});

test('a range is at most 366 days, in order', () => {
  const desk = planned();
  assert.match(desk.run(applyPlanToRange('2028-01-01', '2028-12-31')), /дней: 366/);
  assert.throws(() => desk.run(applyPlanToRange('2028-01-01', '2029-01-01')), /не больше 366/);
  assert.throws(() => desk.run(applyPlanToRange('2028-01-02', '2028-01-01')), /раньше/);
});
