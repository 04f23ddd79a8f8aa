import assert from 'node:assert/strict';
import { test } from 'node:test';

import library from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json';

import glyphs from './glyphs.json';

test('each icon has the code point that its font gives it', () => {
  assert.deepEqual(glyphs, Object.fromEntries(Object.keys(glyphs).map((name) => [name, library[name]])));
});
