import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { checksumOf, isIntact, withChecksum } from './checksum';
import { holds } from '../../testing/randomCommands';

test('a text is intact as it was written, and not with any one character changed or cut off', () => {
  holds(fc.string({ unit: 'binary' }), fc.nat(), fc.integer({ min: 1, max: 0xffff }), (name, position, flip) => {
    const json = JSON.stringify({ name });
    const text = withChecksum(json, checksumOf(json, json.length - 1));
    const at = position % text.length;
    const changed = text.slice(0, at) + String.fromCharCode(text.charCodeAt(at) ^ flip) + text.slice(at + 1);
    assert.deepEqual(
      [JSON.parse(text).name, ...[text, changed, text.slice(0, at)].map(isIntact)],
      [name, true, false, false],
    );
  });
});

test('every bit of every character counts', () => {
  for (const json of ['{"name":"Щи"}', '{"name":"Уха"}']) {
    const text = withChecksum(json);
    for (let at = 0; at < text.length; at++) {
      for (let bit = 0; bit < 16; bit++) {
        const changed = text.slice(0, at) + String.fromCharCode(text.charCodeAt(at) ^ (1 << bit)) + text.slice(at + 1);
        assert.equal(isIntact(changed), false, changed);
      }
    }
  }
});

test('the checksums that release 1.1.0 stored still hold', () => {
  assert.deepEqual(['{"name":"Щи","checksum":-258682282}', '{"name":"Уха","checksum":-20731759}'].map(isIntact), [
    true,
    true,
  ]);
});
