import assert from 'node:assert/strict';
import { join } from 'node:path';
import { test } from 'node:test';

import { run } from './core';
import { runOnHermes, unavailable } from './hermes';

test('the core gives the same results on Hermes as on Node', { skip: unavailable }, async (t) => {
  const onHermes = await runOnHermes(join(__dirname, 'core.ts'));
  const onNode = JSON.parse(JSON.stringify(await run()));
  for (const [name, expected] of Object.entries(onNode)) {
    await t.test(name, () => assert.deepEqual(onHermes[name], expected));
  }
  for (const { problems, day } of onHermes.journeys) {
    assert.deepEqual(problems, []);
    assert.match(day, /Гречка, 33,3 г — 114,2 ккал/);
  }
});
