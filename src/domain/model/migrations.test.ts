import assert from 'node:assert/strict';
import { test } from 'node:test';

import { fixture } from '../../../testing/fixtures';
import { MemoryStore } from '../../../testing/memoryStore';
import { MIGRATION_STEPS } from './migrationSteps';

// A release yet to come: it adds two collections, here played by the plan and the settings, and changes foods.
const ADDED = ['planEntries', 'settings'];
MIGRATION_STEPS.push({
  adds: ADDED,
  upgrades: { foods: (food) => ({ ...food, defaultGrams: food.defaultGrams + 1 }) },
});

// The version is counted when the app's modules load, so they load after that.
const { launched, relaunched, sessionWith, shown, stateOf } = require('../../../testing/sessions');
const { showNutrient } = require('../commands/nutrients');
const { contentsIn, fileOf } = require('../../../testing/diaries');
const { revertImport } = require('../../state/transfer');

function assertMigratedOnce(session) {
  const { foods, planEntries, settings } = shown(session);
  assert.deepEqual(stateOf(session).damages, []);
  assert.deepEqual(
    foods.map(({ defaultGrams }) => defaultGrams),
    [101, 81, 151, 181, 61],
  );
  assert.deepEqual([planEntries, settings], [[], [{ autoFill: false, schemaVersion: MIGRATION_STEPS.length + 1 }]]);
}

test('an older file opens without the collections that came later, and is migrated once', async () => {
  const file = JSON.parse(fixture('v1-export.json'));
  for (const collection of ADDED) delete file[collection];
  const session = await sessionWith(JSON.stringify(file));
  assertMigratedOnce(session);
  const exported = fileOf(stateOf(session).diary);
  assertMigratedOnce(await sessionWith(exported));
  assert.throws(
    () => contentsIn(JSON.stringify({ ...JSON.parse(exported), planEntries: undefined })),
    /нет части «План»/,
  );
});

function olderStore() {
  const values = JSON.parse(fixture('v1-storage.json'));
  const catalog = JSON.parse(values.catalog);
  for (const collection of ADDED) {
    delete values[collection];
    delete catalog.pages[collection];
  }
  values.catalog = values['catalog.spare'] = JSON.stringify(catalog);
  values.device = values.device.replace('"pages":11', '"pages":9');
  return new MemoryStore(Object.entries(values));
}

test('older pages open without those collections too, and stay right beside newer pages', async () => {
  const session = await launched(olderStore());
  assertMigratedOnce(session);
  assert.equal((await session.run(showNutrient('fiber', false))).changed, true);
  await session.idle();
  assert.equal(session.stores.main.values.get('schemaVersion'), String(MIGRATION_STEPS.length + 1));
  assertMigratedOnce(await relaunched(session));
});

test('an older restore point is migrated when its import is undone', async () => {
  const session = await launched(olderStore());
  assert.equal((await revertImport(session)).ok, true);
  await session.idle();
  assertMigratedOnce(await relaunched(session));
});
