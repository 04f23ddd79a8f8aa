import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { setDayType } from './days';
import { correctLimitsDate, saveLimits } from './limits';
import { affectedDaysText, daysAffectedBy } from './limitsReach';
import { addNutrient, deleteNutrient } from './nutrients';
import { contextOn, limitSet, TestDiary } from '../../../testing/diaries';
import { holds } from '../../../testing/randomCommands';
import { setCell } from '../../../testing/twoPhones';
import { addDays } from '../lib/dates';
import { sameData } from '../lib/objects';
import { runToEnd } from '../lib/scheduler';
import { additions, applyPatch, recordsOf } from '../model/diary';
import { cellsOf } from '../nutrition/limitCells';
import { cellsDatedAhead, inForceSince, isBackdated, limitSetOn } from '../nutrition/limitHistory';

const jan = (day) => addDays('2026-12-31', day);
const kcal = (max) => ({ regular: { kcal: { max } } });
const maxOn = (subject, days, id = 'kcal') => days.map((day) => subject.reading(id, jan(day)).limit?.max);
const datedAhead = ({ diary, today }) => [...cellsDatedAhead(diary, today)];
const affected = ({ diary, today }, command) => runToEnd(daysAffectedBy(command, diary, contextOn(today)));

/** A calorie maximum of 2000 from the 1st and of 1500 from the 10th, with food on the 5th and the 7th to the 9th. */
function lived() {
  const subject = new TestDiary();
  subject.today = jan(1);
  subject.limits(kcal(2000));
  subject.food('Гречка');
  for (const day of [5, 7, 8, 9]) subject.log('Гречка', 500, jan(day));
  subject.today = jan(10);
  subject.limits(kcal(1500));
  subject.today = jan(12);
  return subject;
}

test('an earlier date is that of the edited limits alone', () => {
  const subject = lived();
  setCell(subject, 'regular/potassium', { max: 2500 }, jan(8));
  assert.deepEqual(maxOn(subject, [7, 8, 11], 'potassium'), [undefined, 2500, 2500]);
  assert.deepEqual(maxOn(subject, [8, 9, 10]), [2000, 2000, 1500]);
});

test('the last-made save outranks one with a later date, and is in force since its own', () => {
  const subject = lived();
  setCell(subject, 'regular/kcal', { max: 1800 }, jan(8));
  assert.deepEqual(maxOn(subject, [7, 8, 10, 12]), [2000, 1800, 1800, 1800]);
  assert.equal(
    inForceSince(subject.diary.limitHistory, subject.report(), 'kcal', subject.reading('kcal').limit),
    jan(8),
  );
});

test('saving with only the date changed gives that date to the latest changes alone', () => {
  const subject = lived();
  subject.run(saveLimits(limitSet(kcal(1500)), jan(8)));
  assert.deepEqual(maxOn(subject, [7, 8]), [2000, 1500]);
  subject.limits(kcal(2000));
  subject.run(saveLimits(limitSet(kcal(2000)), jan(5)));
  assert.deepEqual(maxOn(subject, [8, 10]), [2000, 2000]);

  const late = lived();
  setCell(late, 'regular/potassium', { max: 2500 });
  setCell(late, 'regular/potassium', { max: 2500 }, jan(8));
  assert.deepEqual([maxOn(late, [8], 'potassium'), maxOn(late, [8])], [[2500], [2000]]);
});

test('backdated first limits can be corrected on the day they were saved', () => {
  const subject = new TestDiary();
  for (const max of [200, 2000]) setCell(subject, 'regular/kcal', { max }, jan(4));
  assert.deepEqual(maxOn(subject, [3, 4]), [2000, 2000]);
});

test('a save dated on or before the first day of limits does not reach before its date', () => {
  const subject = lived();
  setCell(subject, 'regular/kcal', { max: 900 }, jan(-5));
  setCell(subject, 'regular/kcal', { max: 800 }, jan(1));
  assert.deepEqual(maxOn(subject, [-6, -5, 0, 1]), [2000, 900, 900, 800]);
});

test('a date after today is refused', () => {
  assert.throws(() => lived().run(saveLimits(limitSet(), jan(13))), /не позже 12\.01\.2027/);
});

test('the question counts the logged days whose limits or type would change', () => {
  const subject = lived();
  subject.run(setDayType(jan(8), 'training'));
  assert.deepEqual(
    [12, 11].map((day) => isBackdated(subject.diary, jan(day), jan(12))),
    [false, true],
  );
  const asked = (...limits) => affectedDaysText(affected(subject, saveLimits(limitSet(...limits), jan(6))));
  assert.equal(asked(kcal(1000)), 'Это затронет 2 дня с записями: с 07.01.2027 по 09.01.2027.');
  assert.equal(asked(kcal(1500), { 4: { dayType: 'activeRest' } }), 'Это затронет 1 день с записями: 07.01.2027.');
  assert.equal(asked(kcal(2000)), 'Дни с записями это не затронет.');
});

test('on a clock that is behind, the limit is seen to be dated ahead, and a save asks about the days after today', () => {
  const subject = lived();
  subject.today = jan(10);
  assert.deepEqual(datedAhead(subject), []);
  subject.today = jan(7);
  assert.deepEqual(datedAhead(subject), [['regular/kcal', jan(10)]]);
  assert.equal(isBackdated(subject.diary, jan(7), jan(7)), true);
  assert.deepEqual(affected(subject, saveLimits(limitSet(kcal(1000)))), [7, 8, 9].map(jan));
});

test('a date before the last save’s asks, even if that save changed nothing', () => {
  const subject = lived();
  subject.limits(kcal(1500));
  assert.equal(isBackdated(subject.diary, jan(11), jan(11)), true);
});

test('a limit saved a year ahead takes its real date, and the others keep theirs', () => {
  const subject = lived();
  subject.today = '2028-01-08';
  setCell(subject, 'regular/fat', { max: 60 });
  subject.today = jan(12);
  setCell(subject, 'regular/carbs', { max: 200 });
  assert.deepEqual(datedAhead(subject), [['regular/fat', '2028-01-08']]);
  subject.run(correctLimitsDate(jan(8)));
  assert.deepEqual([datedAhead(subject), isBackdated(subject.diary, jan(12), jan(12))], [[], false]);
  assert.deepEqual(
    [maxOn(subject, [7, 8], 'fat'), maxOn(subject, [8]), maxOn(subject, [8], 'carbs')],
    [[undefined, 60], [2000], [undefined]],
  );

  setCell(subject, 'regular/fat', { max: 50 });
  subject.today = '2028-06-01';
  assert.equal(subject.reading('fat', '2028-02-01').limit.max, 50);
});

test('a version 1 save is dated ahead in what it changed, until a later one replaces it', () => {
  const subject = lived();
  const asVersion1 = () => {
    const rows = recordsOf(subject.diary, 'limitHistory').map((row) => ({ ...row, changed: undefined }));
    return { diary: applyPatch(subject.diary, additions('limitHistory', rows)), today: jan(12) };
  };
  subject.today = jan(20);
  setCell(subject, 'regular/fat', { max: 60 });
  assert.deepEqual(datedAhead(asVersion1()), [['regular/fat', jan(20)]]);
  subject.today = jan(12);
  setCell(subject, 'regular/carbs', { max: 200 });
  assert.deepEqual(datedAhead(asVersion1()), []);
});

test('on any clock, a past date takes each cell from the last-made save that changed it and is effective by then', () => {
  const keys = ['regular/kcal', 'training/fat', '6/kcal', '6'];
  const save = fc.tuple(fc.nat(20), fc.nat(5), fc.constantFrom(...keys), fc.nat(3));
  holds(fc.array(save, { maxLength: 8 }), (list) => {
    const subject = lived();
    const made = [
      ['regular/kcal', { max: 2000 }, ''],
      ['regular/kcal', { max: 1500 }, jan(10)],
    ];
    const expected = (key, date) => made.findLast(([other, , from]) => other === key && from <= date)?.[1];
    for (const [day, daysBack, key, choice] of list) {
      const value = choice === 0 ? undefined : key === '6' ? 'training' : { max: choice };
      if (sameData(value, expected(key, jan(30)))) continue;
      subject.today = jan(day);
      setCell(subject, key, value, jan(day - daysBack));
      made.push([key, value, jan(day - daysBack)]);
    }
    for (let day = -6; day <= 21; day++) {
      const date = jan(day);
      const cells = cellsOf(limitSetOn(subject.diary, date, '2027-02-01'));
      for (const key of keys) assert.deepEqual(cells.get(key), expected(key, date));
    }
  });
});

test('a past day’s type is compared with the schedule that it had then', () => {
  const subject = lived();
  setCell(subject, '4', 'training');
  subject.run(setDayType(jan(7), 'training'));
  assert.deepEqual([subject.report(jan(7)).dayType, subject.report(jan(7)).typeChosen], ['training', true]);
  assert.equal(subject.run(setDayType(jan(7), 'regular')), 'Тип дня: Обычный, по расписанию');
});

test('a deleted nutrient’s limit is not dated ahead, since it is no longer current', () => {
  const subject = lived();
  subject.run(addNutrient('Магний', 'mg', 'magnesium'));
  setCell(subject, 'regular/magnesium', { max: 400 });
  subject.run(deleteNutrient('magnesium'));
  subject.today = jan(11);
  assert.deepEqual(datedAhead(subject), []);
});
