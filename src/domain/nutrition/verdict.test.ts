import assert from 'node:assert/strict';
import { test } from 'node:test';

import { judge } from './verdict';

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
    assert.equal(judge({ total, lacking: 0 }, { min, max }, false), ahead);
    assert.equal(judge({ total, lacking: 0 }, { min, max }, true), past);
  });
}

// Minimum, maximum, what is known of an incomplete total, today or later, past.
const INCOMPLETE = [
  [_, 2000, 1840, 'neutral', 'neutral'],
  [_, 2000, 2001, 'over', 'over'],
  [120, _, 119, 'neutral', 'under'],
  [120, _, 120, 'good', 'good'],
  [1500, 2000, 1900, 'neutral', 'neutral'],
];

test('an incomplete total can be red or meet a minimum, but never keeps a maximum', () => {
  for (const [min, max, total, ...expected] of INCOMPLETE) {
    assert.deepEqual(
      [false, true].map((isPast) => judge({ total, lacking: 1 }, { min, max }, isPast)),
      expected,
    );
  }
});

test('a day whose entries all lack a value has no total to be under a minimum', () => {
  assert.equal(judge({ total: 0, lacking: 2, unknown: true }, { min: 120 }, true), 'neutral');
  assert.equal(judge({ total: 0, lacking: 0, unknown: false }, { min: 120 }, true), 'under');
});
