import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { formatExact, formatFigure, parseNumber, toFieldText } from './numbers';
import { holds } from '../../../testing/randomCommands';
import { counted, NOUNS } from '../text/labels';

test('figures round half up to one decimal, in Russian notation', () => {
  const examples = [
    [514.5, '514,5'],
    [108, '108'],
    [2500, '2500'],
    [-14.5, '−14,5'],
    [9999.94, '9999,9'],
    [9999.96, '10\u00a0000'],
    [1234567.25, '1\u00a0234\u00a0567,3'],
    [(141 * 65) / 100, '91,7'],
    [0.1 + 0.2, '0,3'],
    [1.15, '1,2'],
    [0.05, '0,1'],
    [0.04, '0,04'],
    [-0.04, '−0,04'],
    [0.00000031, '0,0000003'],
    [0.3 - (0.1 + 0.2), '0'],
    [-0, '0'],
    [NaN, '0'],
    [Infinity, '0'],
  ];
  for (const [value, text] of examples) assert.equal(formatFigure(value), text);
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
  const examples = [
    ['1,51', 1.51],
    ['1.51', 1.51],
    [' 1 200,5 ', 1200.5],
    ['1\u00a0200,5', 1200.5],
    ['1\u202f200.5', 1200.5],
    ['1\u2009432.00', 1432],
    [',5', 0.5],
    ['5,', 5],
    ['12, 5', 12.5],
    ['−3', -3],
    ['-0', 0],
  ];
  for (const [text, value] of examples) assert.equal(parseNumber(text), value, text);
});

test('only amount fields take sums', () => {
  for (const [text, value] of [
    ['420-180', 240],
    ['120+35', 155],
    ['420 − 180 + 0,5', 240.5],
    ['0,1+0,2', 0.3],
  ]) {
    assert.equal(parseNumber(text, { sums: true }), value);
    assert.equal(parseNumber(text), NaN);
  }
});

test('anything else is not a number', () => {
  for (const text of [
    '1,2,3',
    '1e3',
    'abc',
    '',
    ',',
    '1 20',
    '420-',
    '1--2',
    '0x10',
    'Infinity',
    '1,200.5',
    '9'.repeat(1e6),
  ]) {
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
