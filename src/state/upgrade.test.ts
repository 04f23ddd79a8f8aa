import assert from 'node:assert/strict';
import { test } from 'node:test';

import { repairDiary } from './repair';
import { fixture } from '../../testing/fixtures';
import { contextOn } from '../../testing/diaries';
import { MemoryStore } from '../../testing/memoryStore';
import { launched, opened, shown, stateOf } from '../../testing/sessions';
import { parsePageKey } from '../storage/pageGroups';
import { soundRevision } from '../storage/pages';

const RELEASED = [1, 3];

/** Both stores as that version left them. */
function storesOf(version) {
  const values = Object.entries(JSON.parse(fixture(`v${version}-storage.json`)));
  const copied = values.filter(([key]) => key === 'catalog' || parsePageKey(key));
  return { main: new MemoryStore(values), copy: new MemoryStore(copied) };
}

const launch = ({ main, copy }) => launched(main, copy);

async function assertClean(stores, whole) {
  const session = await launch(stores);
  const { damages, copy, copyBehind } = stateOf(session);
  assert.deepEqual([damages, copy.isWhole, copyBehind, shown(session)], [[], true, false, whole]);
  const keys = [...stores.main.values.keys(), ...stores.copy.values.keys()];
  assert.deepEqual(
    keys.filter((key) => /^(journal|before\/)/.test(key)),
    [],
  );
}

test('version 1, killed at any stage of a commit in either store, opens cleanly', async () => {
  const whole = shown(await launch(storesOf(1)));
  const foods = storesOf(1).main.values.get('foods');
  const other = foods.replace('343', '100');
  const stages = [
    { 'before/0': foods },
    { 'before/0': foods, journal: '[["foods",0]]' },
    { 'before/0': foods, journal: '[["foods",0]]', foods: other },
    { 'before/0': other, 'before/1': storesOf(1).main.values.get('catalog') },
    { 'before/1': other },
  ];
  for (const name of ['main', 'copy']) {
    for (const stage of stages) {
      const stores = storesOf(1);
      for (const [key, text] of Object.entries(stage)) stores[name].values.set(key, text);
      await assertClean(stores, whole);
    }
  }
});

for (const version of RELEASED) {
  test(`after one launch on version ${version}, both stores hold only pages that need no parsing`, async () => {
    const { main, copy } = storesOf(version);
    await launch({ main, copy });
    for (const [key, text] of [...main.values].filter(([name]) => parsePageKey(name))) {
      assert.ok(soundRevision(parsePageKey(key).group, text) > 0, key);
      assert.equal(copy.values.get(key), text);
    }
    const writes = main.writes + copy.writes;
    const next = await opened(main, copy, () => contextOn('2027-06-01'));
    await next.loadTheRest();
    await next.idle();
    assert.equal(main.writes + copy.writes, writes);
  });

  test(`upgrading version ${version} survives a fault at any write`, async () => {
    const clean = storesOf(version);
    const whole = shown(await launch(clean));
    for (const name of ['main', 'copy']) {
      for (let at = 0; at < clean[name].writes; at++) {
        for (const kind of ['land-then-reject', 'land-then-die']) {
          const stores = storesOf(version);
          stores[name].fault = (write) => write === at && kind;
          await Promise.race([launch(stores), stores[name].death]);
          await assertClean({ main: stores.main.clone(), copy: stores.copy.clone() }, whole);
        }
      }
    }
  });
}

test('a page without a checksum that no longer equals its copy is damage', async () => {
  const stores = storesOf(1);
  const whole = shown(await launch(storesOf(1)));
  stores.copy.values.set('index', '{"revisions":{"foods":0}}');
  stores.main.values.set('foods', stores.main.values.get('foods').replace('343', '843'));
  const session = await launch(stores);
  assert.equal(stateOf(session).damages[0].key, 'foods');
  await repairDiary(session, 'copy');
  assert.deepEqual(shown(session), whole);
});
