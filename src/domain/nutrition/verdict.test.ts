import assert from 'node:assert/strict';
import { test } from 'node:test';

import { judge, remainingOf } from './verdict';

const _ = undefined;

// Minimum, maximum, total, today or later, past.
const TABLE = [
  [_, 500, 449.9, 'neutral', 'neutral'],
  [_, 500, 450, 'good', 'good'],
  [_, 500, 500, 'good', 'good'],
  [_, 500, 514.5, 'over', 'over'],
  [_, 0.3, 0.1 + 0.2, 'good', 'good'],
  [_, 0, 0, 'neutral', 'neutral'],
  [_, 0, 0.04, 'over', 'over'],
  [120, _, 119, 'neutral', 'under'],
  [120, _, 120, 'good', 'good'],
  [1500, 2000, 1400, 'neutral', 'under'],
  [1500, 2000, 1600, 'neutral', 'neutral'],
  [1900, 2000, 1850, 'neutral', 'under'],
  [_, _, 100, 'neutral', 'neutral'],
];

for (const [min, max, total, ahead, past] of TABLE) {
  test(`${total} against ${min ?? 'no minimum'} and ${max ?? 'no maximum'}`, () => {
    assert.equal(judge(total, { min, max }, false), ahead);
    assert.equal(judge(total, { min, max }, true), past);
  });
}

test('remaining is under the maximum, or still needed for a lone minimum', () => {
  assert.equal(remainingOf(514.5, { max: 500 }), -14.5);
  assert.equal(remainingOf(100, { min: 120 }), 20);
  assert.equal(remainingOf(130, { min: 120 }), 0);
  assert.equal(remainingOf(1400, { min: 1500, max: 2000 }), 600);
});
