import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ESLint } from 'eslint';

const eslint = new ESLint();

// The file that the code pretends to be, the code, and the rule that must stop it.
const FORBIDDEN = [
  ['src/state/app.ts', "void fetch('/');", 'no-restricted-globals'],
  ['src/domain/nutrition/plan.ts', "new WebSocket('/');", 'no-restricted-globals'],
  ['src/services/files.web.ts', "navigator.sendBeacon('/');", 'no-restricted-properties'],
  ['src/services/files.ts', "void globalThis.fetch('/');", 'no-restricted-properties'],
  ['src/services/files.ts', "export { Linking } from 'react-native';", 'no-restricted-imports'],
  ['src/domain/nutrition/plan.ts', "export { useState } from 'react';", 'no-restricted-imports'],
  ['src/domain/nutrition/plan.ts', "export { put } from '../../storage/store';", 'import/no-restricted-paths'],
  ['src/domain/lib/refusal.ts', "export { BOUNDS } from '../model/bounds';", 'import/no-restricted-paths'],
  ['src/domain/model/bounds.ts', "export { NOUNS } from '../text/labels';", 'import/no-restricted-paths'],
  ['src/state/app.ts', "export { useCurrentDate } from '../hooks/useCurrentDate';", 'import/no-restricted-paths'],
  [
    'src/domain/lib/numbers.ts',
    "import { NOUNS } from '../text/labels';\nexport const all = NOUNS;",
    'import/no-cycle',
  ],
  ['src/screens/routes.ts', "export { session } from '../state/app';", 'import/no-restricted-paths'],
  ['src/screens/routes.ts', "export { addresses } from '../navigation/addresses';", 'import/no-restricted-paths'],
  ['src/domain/nutrition/plan.ts', "Date.parse('2026-13-01');", 'no-restricted-syntax'],
];

for (const [filePath, code, rule] of FORBIDDEN) {
  test(`the linter stops ${code.split('\n')[0]} in ${filePath}`, async () => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    assert.ok(
      messages.some(({ ruleId }) => ruleId === rule),
      JSON.stringify(messages),
    );
  });
}
