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
