import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { formatExact, formatFigure, parseNumber, toFieldText } from './numbers';
import { holds } from '../../../testing/randomCommands';
import { FIGURES, NOT_NUMBERS, TYPED_NUMBERS, TYPED_SUMS } from '../../../testing/tables/numbers';
import { counted, NOUNS } from '../text/labels';

test('figures round half up to one decimal, in Russian notation', () => {
  for (const [value, text] of FIGURES) assert.equal(formatFigure(value), text);
});

test('a limit and a field show every digit', () => {
  assert.equal(formatExact(0.25), '0,25');
  assert.equal(toFieldText(parseNumber('0,046')), '0,046');
  assert.equal(toFieldText(12000), '12000');
  assert.equal(toFieldText(undefined), '');
});

test('any stored value survives opening and saving a field', () => {
  holds(fc.double({ min: 0, max: 1e6, noNaN: true }), (value) => parseNumber(toFieldText(value)) === value);
});

test('numbers read the same however they are typed', () => {
  for (const [text, value] of TYPED_NUMBERS) assert.equal(parseNumber(text), value, text);
});

test('only amount fields take sums', () => {
  for (const [text, value] of TYPED_SUMS) {
    assert.equal(parseNumber(text, { sums: true }), value);
    assert.equal(parseNumber(text), NaN);
  }
});

test('anything else is not a number', () => {
  for (const text of NOT_NUMBERS) {
    assert.equal(parseNumber(text, { sums: true }), NaN, text.slice(0, 20));
  }
});

test('plurals', () => {
  assert.deepEqual(
    [0, 1, 2, 5, 11, 12, 14, 21, 22, 101, 111].map((count) => counted(count, NOUNS.entry)),
    [
      '0 записей',
      '1 запись',
      '2 записи',
      '5 записей',
      '11 записей',
      '12 записей',
      '14 записей',
      '21 запись',
      '22 записи',
      '101 запись',
      '111 записей',
    ],
  );
});
