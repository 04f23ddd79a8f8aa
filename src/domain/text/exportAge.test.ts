import assert from 'node:assert/strict';
import { test } from 'node:test';

import { lastExportText } from './exportAge';

test('the last export’s age counts from it up to today', () => {
  const device = { lastSavedAt: '2027-01-01T12:00:00' };
  assert.deepEqual(
    ['2027-01-01', '2027-01-02', '2027-01-22'].map((today) => lastExportText(device, today).split(', ')[1]),
    ['сегодня', 'вчера', '21 день назад'],
  );
});

test('only a file written to a folder is called saved, and a later share does not hide its date', () => {
  const text = (device) => lastExportText(device, '2027-01-06');
  const [earlier, later] = ['2027-01-01T12:00:00', '2027-01-05T12:00:00'];
  assert.equal(text({ lastExportAt: later }), 'Файл подготовлен 05.01.2027, вчера; сохранён ли он, неизвестно');
  assert.equal(text({ lastExportAt: earlier, lastSavedAt: later }), 'Сохранена в папку 05.01.2027, вчера');
  assert.match(text({ lastExportAt: later, lastSavedAt: earlier }), /неизвестно\. Сохранена в папку 01\.01\.2027/);
});
