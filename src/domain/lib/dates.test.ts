import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  addDays,
  addMonths,
  asTimestamp,
  datesFrom,
  formatDate,
  formatMonth,
  isDate,
  localDateOf,
  localNoonOf,
  monthGrid,
  msUntilMidnight,
  parseShownDate,
  stampAfter,
  weekdayName,
  weekdayOf,
  weekOf,
} from './dates';
import { DATES, INSTANTS, TYPED_DATES } from '../../../testing/tables/dates';

// Half past midnight on 6 January 2027 in each zone.
const ZONES = {
  'Asia/Vladivostok': '2027-01-05T14:30:00Z',
  'America/Los_Angeles': '2027-01-06T08:30:00Z',
  'Europe/Berlin': '2027-01-05T23:30:00Z',
};

for (const [zone, halfPastMidnight] of Object.entries(ZONES)) {
  const inZone = (name, check) =>
    test(`${zone}: ${name}`, () => {
      process.env.TZ = zone;
      check();
    });

  inZone('a day is the local date', () => {
    const instant = new Date(halfPastMidnight);
    assert.equal(instant.getHours(), 0);
    assert.equal(localDateOf(instant), '2027-01-06');
    assert.equal(localDateOf(new Date(instant - 31 * 60_000)), '2027-01-05');
    assert.equal(msUntilMidnight(instant), 23.5 * 3_600_000);
    assert.equal(formatDate('2027-01-06'), '06.01.2027');
  });

  inZone('no day is skipped or doubled across daylight-saving changes', () => {
    datesFrom('2025-01-01', 731).forEach((date, index, all) => {
      assert.equal(addDays(date, 1), all[index + 1] ?? '2027-01-02');
      assert.equal(localDateOf(localNoonOf(date)), date);
      assert.equal(weekdayOf(date), ((index + 2) % 7) + 1);
    });
  });

  inZone('weeks start on Monday', () => {
    assert.deepEqual(weekOf('2027-01-03'), datesFrom('2026-12-28', 7));
    assert.deepEqual([weekdayName(1), weekdayName(7)], ['Понедельник', 'Воскресенье']);
  });

  inZone('October 2025 has 31 days in the grid, each once', () => {
    const grid = monthGrid('2025-10');
    const days = Array.from({ length: 31 }, (_, index) => `2025-10-${String(index + 1).padStart(2, '0')}`);
    assert.deepEqual(grid.flat(), [null, null, ...days, null, null]);
    assert.equal(formatMonth('2025-10'), 'Октябрь 2025');
    assert.equal(addMonths('2027-01', -1), '2026-12');
  });
}

test('only dates and times that exist are read', () => {
  for (const [text, expected] of DATES) assert.equal(isDate(text), expected, text);
  for (const [text, expected] of INSTANTS) assert.equal(asTimestamp(text), expected, text);
  for (const [text, expected] of TYPED_DATES) assert.equal(parseShownDate(text), expected, text);
});

test('a later change is stamped later even if the clock went back', () => {
  assert.equal(stampAfter('2027-01-01T00:00:00.000Z', '2027-01-06T00:00:00.000Z'), '2027-01-06T00:00:00.001Z');
});
