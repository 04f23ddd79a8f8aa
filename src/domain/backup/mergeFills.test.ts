import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countYieldingDays } from './mergeFills';
import { eaten, eitherWay, mergeInto, phones, TUESDAY } from '../../../testing/twoPhones';
import { correctEntries } from '../commands/corrections';
import { setDayType } from '../commands/days';
import { deleteEntry, moveEntry } from '../commands/entries';
import { deleteFood } from '../commands/foods';
import {
  addToPlan,
  applyPlan,
  applyPlanToRange,
  autoFill,
  removeFromPlan,
  setAutoFill,
  setPlanAmount,
} from '../commands/plan';
import { runToEnd } from '../lib/scheduler';
import { additions, applyPatch, contentsOf, entriesOn } from '../model/diary';

const [OATS, BEET] = ['Овсяные хлопья 200', 'Свёкла 50'];
const FRIDAY = '2027-01-15';

/** Two phones that plan oats and beet for Tuesday. */
function planning() {
  const [start] = phones();
  start.run(addToPlan(2, 'breakfast', [{ foodId: 'f-beet', grams: 50 }]));
  return phones(start.diary);
}

const deleteFirst = (phone) => phone.run(deleteEntry(entriesOn(phone.diary, TUESDAY)[0]));

function bothEat([a, b], expected, yieldingDays) {
  const count = (local, file) => runToEnd(countYieldingDays(contentsOf(local.diary), contentsOf(file.diary)));
  assert.deepEqual([count(a, b), count(b, a)], [yieldingDays, yieldingDays]);
  eitherWay([a, b], (phone) => {
    phone.run(autoFill(TUESDAY));
    assert.deepEqual(eaten(phone).sort(), expected);
  });
}

const OWN_DAYS = {
  'logged by hand': [(a) => a.log('f-buckwheat', 90, TUESDAY, 'breakfast'), ['Гречка 90']],
  emptied: [(a) => a.run(deleteEntry(a.log('f-buckwheat', 90, TUESDAY))), []],
  'filled and cut short': [(a) => [a.run(autoFill(TUESDAY)), deleteFirst(a)], [BEET]],
};

for (const [name, [live, expected]] of Object.entries(OWN_DAYS)) {
  test(`untouched auto-fill yields whole to a day that was ${name}`, () => {
    const [a, b] = planning();
    live(a);
    b.run(autoFill(TUESDAY));
    bothEat([a, b], expected, 1);
  });
}

test('auto-fill stays where the other phone has nothing, or only a type', () => {
  const [a, b] = planning();
  b.run(autoFill(TUESDAY));
  a.run(setDayType(TUESDAY, 'training'));
  bothEat([a, b], [OATS, BEET], 0);
});

test('a filled day that its user added to, or took from, does not yield', () => {
  for (const [touch, expected] of [
    [(b) => b.log('f-buckwheat', 10, TUESDAY), ['Гречка 10', 'Гречка 90', OATS, BEET]],
    [deleteFirst, ['Гречка 90', BEET]],
  ]) {
    const [a, b] = planning();
    a.log('f-buckwheat', 90, TUESDAY);
    b.run(autoFill(TUESDAY));
    touch(b);
    bothEat([a, b], expected, 0);
  }
});

test('a fill that both phones hold is not counted as yielding when one adds to it', () => {
  const [a, b] = planning();
  b.run(autoFill(TUESDAY));
  mergeInto(a, b);
  a.log('f-buckwheat', 90, TUESDAY);
  bothEat([a, b], ['Гречка 90', OATS, BEET], 0);
});

test('an entry that the filling phone moved elsewhere later does not push its fill out', () => {
  const [a, b] = planning();
  const entry = entriesOn(a.diary, '2027-01-04')[0];
  a.run(moveEntry(entry, { date: TUESDAY, sectionId: 'lunch' }));
  b.run(moveEntry(entry, { date: FRIDAY, sectionId: 'lunch' }));
  b.run(autoFill(TUESDAY));
  bothEat([a, b], [OATS, BEET], 0);
});

test('a backup brings back auto-filled entries that were lost with their page', () => {
  const [a, b] = planning();
  b.run(autoFill(TUESDAY));
  a.diary = { ...b.diary, entries: new Map() };
  bothEat([a, b], [OATS, BEET], 0);
});

const LATER_CHANGES = {
  'an amount': (b) => b.run(setPlanAmount('p-1', { grams: 500 })),
  'a new line': (b) => b.run(addToPlan(2, 'lunch', [{ foodId: 'f-buckwheat', grams: 70 }])),
  'a removed line': (b) => b.run(removeFromPlan([...b.diary.planEntries.keys()].at(-1))),
  'a deleted food': (b) => b.run(deleteFood('f-beet')),
  'an edited food': (b) => b.food('Свёкла печёная', { kcal: 900 }, { id: 'f-beet' }),
};

for (const [name, change] of Object.entries(LATER_CHANGES)) {
  test(`a filled day is not rewritten by a phone that views it after ${name}`, () => {
    const [a, b] = planning();
    a.today = TUESDAY;
    a.run(autoFill(TUESDAY));
    a.today = b.today = FRIDAY;
    change(b);
    b.run(autoFill(TUESDAY));
    bothEat([a, b], [OATS, BEET], 1);
  });
}

test('the older plan’s fill stays even if it was made later, and on days that both users added to', () => {
  const [a, b] = planning();
  b.run(setPlanAmount('p-1', { grams: 100 }));
  for (const phone of [b, a]) phone.run(autoFill(TUESDAY));
  bothEat([a, b], [OATS, BEET], 1);
  for (const phone of [a, b]) phone.log('f-buckwheat', 90, TUESDAY);
  bothEat([a, b], ['Гречка 90', 'Гречка 90', OATS, BEET], 0);
});

test('applying the plan by hand is an edit, which outranks a deletion and is not doubled', () => {
  for (const command of [applyPlan(TUESDAY), applyPlanToRange(TUESDAY, FRIDAY)]) {
    const [a, b] = phones();
    a.run(autoFill(TUESDAY));
    deleteFirst(a);
    b.run(command);
    bothEat([a, b], [OATS], 0);
    a.run(command);
    bothEat([a, b], [OATS], 0);
  }
});

test('on a day that both users touched, an untouched entry stays removed', () => {
  const [a, b] = planning();
  for (const phone of [a, b]) phone.run(autoFill(TUESDAY));
  deleteFirst(a);
  b.log('f-buckwheat', 90, TUESDAY);
  bothEat([a, b], ['Гречка 90', BEET], 0);
});

test('applying the plan to a day that auto-fill had filled is an edit too', () => {
  const [a, b] = phones();
  for (const phone of [a, b]) phone.run(autoFill(TUESDAY));
  deleteFirst(a);
  b.run(applyPlan(TUESDAY));
  bothEat([a, b], [OATS], 0);
});

test('corrected auto-fill still yields, and the correction reaches the same fill on the other phone', () => {
  const [a, b] = phones();
  b.run(autoFill(TUESDAY));
  const [twin] = phones(b.diary);
  a.log('f-buckwheat', 90, TUESDAY);
  const old = b.diary.foods.get('f-oats');
  b.food(old.name, { ...old.per100, kcal: 300 }, { id: old.id });
  b.run(correctEntries([old]));
  bothEat([a, b], ['Гречка 90'], 1);
  eitherWay([twin, b], (phone) => assert.equal(phone.reading('kcal', TUESDAY).total, 600));
});

test('a plan that format 3 applied by hand, with auto-fill off, does not yield', () => {
  const [a, b] = phones();
  b.run(autoFill(TUESDAY));
  const unmarked = entriesOn(b.diary, TUESDAY).map(({ filledAt, ...entry }) => entry);
  b.diary = applyPatch(b.diary, additions('entries', unmarked));
  b.run(setAutoFill(false));
  a.log('f-buckwheat', 90, TUESDAY);
  bothEat([a, b], ['Гречка 90', OATS], 0);
});
