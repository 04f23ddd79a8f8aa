import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lastExportText } from './exportAge';

test('the last export’s age counts from it up to today', () => {
  const device = { lastExportAt: '2027-01-01T12:00:00' };
  assert.deepEqual(
    ['2027-01-01', '2027-01-02', '2027-01-22'].map((today) => lastExportText(device, today).split(', ')[1]),
    ['сегодня', 'вчера', '21 день назад'],
  );
});
