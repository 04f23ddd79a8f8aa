import assert from 'node:assert/strict';
import { test } from 'node:test';

import { historyInOrder, saveReachesPast } from './limitHistory';
import { TestDiary } from '../../../testing/diaries';
import { redateLimits } from '../commands/limits';
import { datesFrom } from '../lib/dates';
import { recordsOf } from '../model/diary';

const kcal = (max) => ({ regular: { kcal: { max } } });

/** Limits of 900 from the first date, and 850 kcal logged on each. */
function lived(dates) {
  const subject = new TestDiary();
  subject.today = dates[0];
  subject.limits(kcal(900));
  subject.food('Обед', { kcal: 850 });
  for (const date of dates) {
    subject.today = date;
    subject.log('Обед', 100);
  }
  return subject;
}

/** Opens the app on a date, as far as limits go. */
function openOn(subject, date) {
  subject.today = date;
  subject.run(redateLimits(date));
}

const maxOn = (subject, date) => subject.reading('kcal', date).limit.max;

const PASTS = {
  'one logged day': ['2027-01-05'],
  'limits from long ago and two days': ['2025-03-01', '2026-08-01', '2027-01-05'],
  'two years of days': datesFrom('2025-01-06', 730),
};

for (const [name, dates] of Object.entries(PASTS)) {
  test(`a save on a clock a year behind recolours nothing: ${name}`, () => {
    const subject = lived(dates);
    openOn(subject, '2026-01-06');
    assert.equal(subject.diary.limitHistory.size, 1);
    subject.limits(kcal(500));
    const rows = recordsOf(subject.diary, 'limitHistory');
    for (const date of ['2026-01-06', '2027-01-06', '2027-01-07']) openOn(subject, date);
    assert.deepEqual(new Set(dates.map((date) => subject.reading('kcal', date).verdict)), new Set(['good']));
    assert.equal(maxOn(subject, '2027-01-06'), 500);
    assert.deepEqual(recordsOf(subject.diary, 'limitHistory'), rows);
  });

  for (const logsToo of [false, true]) {
    test(`after a save${logsToo ? ' and a meal' : ''} on a clock a year ahead, today keeps what it showed: ${name}`, () => {
      const subject = lived(dates);
      openOn(subject, '2028-01-06');
      subject.limits(kcal(1800));
      if (logsToo) subject.log('Обед', 100);
      const rows = recordsOf(subject.diary, 'limitHistory');
      openOn(subject, '2027-01-06');
      assert.equal(maxOn(subject, '2027-01-06'), 1800);
      openOn(subject, '2027-01-07');
      assert.deepEqual([maxOn(subject, '2027-01-05'), maxOn(subject, '2027-01-06')], [900, 1800]);

      openOn(subject, '2027-03-01');
      subject.limits(kcal(1500));
      openOn(subject, '2028-06-01');
      assert.deepEqual(
        ['2027-01-05', '2027-02-28', '2027-03-01', '2028-02-01'].map((date) => maxOn(subject, date)),
        [900, 1800, 1500, 1500],
      );
      assert.deepEqual(recordsOf(subject.diary, 'limitHistory').slice(0, 2), rows);
      assert.equal(subject.diary.limitHistory.size, 4);
    });
  }
}

test('days that are logged or planned in advance do not make the clock look wrong', () => {
  const subject = lived(['2027-01-05']);
  subject.today = '2027-01-06';
  for (const date of datesFrom('2027-01-07', 10)) subject.log('Обед', 100, date);
  subject.limits(kcal(1000));
  assert.equal(historyInOrder(subject.diary.limitHistory).at(-1).effectiveFrom, '2027-01-06');
});

test('a blank save does not use up "the first limits cover the past"', () => {
  const subject = new TestDiary();
  subject.limits({}, { 1: { dayType: 'training' } });
  subject.today = '2027-01-10';
  assert.equal(saveReachesPast(subject.diary.limitHistory, subject.today), true);
  subject.limits(kcal(900), { 1: { dayType: 'training' } });
  subject.today = '2027-01-11';
  subject.limits(kcal(700));
  assert.deepEqual([maxOn(subject, '2026-12-30'), maxOn(subject, '2027-01-08')], [900, 900]);
  assert.equal(subject.report('2026-12-28').dayType, 'training');
});
