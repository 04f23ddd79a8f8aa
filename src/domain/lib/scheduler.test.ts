import assert from 'node:assert/strict';
import { test } from 'node:test';

import { forEach, noteInput, pause, runInBackground, setForeground } from './scheduler';
import { TODAY } from '../../../testing/diaries';
import { seededBackup } from '../../../testing/seededDiary';
import { sessionWith, shown } from '../../../testing/sessions';

test('work goes on without timers while the app is away, and a wait that had begun is released', async (t) => {
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const waiting = pause(1000);
  setForeground(false);
  await waiting;
  const session = await sessionWith(JSON.stringify(seededBackup({ days: 200, foods: 500, last: TODAY })));
  assert.equal(shown(session).entries.length, 3000);
  setForeground(true);
});

test('background work stands still while the user is typing', async () => {
  let steps = 0;
  noteInput();
  const done = runInBackground(forEach([1], () => steps++));
  await Promise.resolve().then(() => new Promise(setImmediate));
  assert.equal(steps, 0);
  await done;
  assert.equal(steps, 1);
});
