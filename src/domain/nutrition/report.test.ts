import assert from 'node:assert/strict';
import { test } from 'node:test';

import { incompleteMeasures, markOf, readingOf, weekdayReport } from './report';
import { TestDiary } from '../../../testing/diaries';

const portion = (nutrients) => ({ name: 'Еда', grams: 100, nutrients });

function diaryWith(types, weekdays = {}) {
  const subject = new TestDiary();
  subject.limits(types, weekdays);
  return subject.diary;
}

test('a weekday of the plan stands against the limits of its own type', () => {
  const limits = { regular: { kcal: { max: 500 } }, training: { kcal: { max: 2500 } } };
  const diary = diaryWith(limits, { 1: { dayType: 'training' } });
  const standing = [1, 2].map((weekday) => {
    const report = weekdayReport(diary, weekday, [portion({ kcal: 700 })]);
    return [report.dayType, readingOf(report, 'kcal').limit.max, readingOf(report, 'kcal').verdict];
  });
  assert.deepEqual(standing, [
    ['training', 2500, 'neutral'],
    ['regular', 500, 'over'],
  ]);
});

test('an incomplete total leaves a minimum unchecked until what is known of it reaches that minimum', () => {
  const diary = diaryWith({ regular: { protein: { min: 90 } } });
  const markWith = (...eaten) => markOf(weekdayReport(diary, 1, eaten.map(portion)));
  assert.equal(markWith({ protein: 50 }), 'minPending');
  assert.equal(markWith({ protein: 50 }, {}), 'minUnchecked');
  assert.equal(markWith({ protein: 90 }, {}), 'kept');
});

test('missing data is reported only for measures that have a limit', () => {
  const diary = diaryWith({ regular: { kcal: { max: 2000 }, potassium: { max: 2000 } } });
  const report = weekdayReport(diary, 1, [portion({ kcal: 100 })]);
  assert.deepEqual(
    incompleteMeasures(report).map(({ id }) => id),
    ['potassium'],
  );
});
