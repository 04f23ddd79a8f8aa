import assert from 'node:assert/strict';
import { test } from 'node:test';

import { repairDiary } from './repair';
import { importBackup } from './transfer';
import { contentsIn } from '../../testing/diaries';
import { seededBackup } from '../../testing/seededDiary';
import { launched, relaunched, sessionWith, shown, stateOf } from '../../testing/sessions';
import { affectsRecords } from '../storage/damage';
import { isBeyondCopy } from '../storage/repair';

const WRITE_FAULTS = ['reject', 'land-then-reject', 'land-then-die'];
const READ_FAULTS = ['reject', 'reject-then-lose'];
const backupOf = (last, seed) => {
  const backup = seededBackup({ days: 3, foods: 16, seed, last });
  return JSON.stringify({ ...backup, entries: backup.entries.filter((_, index) => index % 8 === 0) });
};
const textOf = (session) => JSON.stringify(shown(session));
const cloned = ({ main, copy }) => ({ main: main.clone(), copy: copy.clone() });
const unlessDead = ({ main, copy }, work) => Promise.race([work, main.death, copy.death]);

/** The ways to strike one read or write of either store, among those that a clean run of `recover` makes. */
async function faultsDuring(stores, recover) {
  const clean = cloned(stores);
  await recover(clean);
  return ['main', 'copy']
    .flatMap((name) => [
      ...Array.from({ length: clean[name].writes }, (_, at) =>
        WRITE_FAULTS.map((kind) => ({ name, hook: 'fault', at, kind })),
      ),
      ...Array.from({ length: clean[name].reads }, (_, at) =>
        READ_FAULTS.map((kind) => ({ name, hook: 'readFault', at, kind })),
      ),
    ])
    .flat();
}

/**
 * Strikes each of them in turn. The next launch must then show one of the whole states, or report damage; and
 * restoring must then give a whole state too, unless the copy lacks a lost page or was behind, and that is said.
 * Returns how many were tried.
 */
async function survivesSecondFaults(stores, wholeStates, recover, copyLags = false) {
  const faults = await faultsDuring(stores, recover);
  for (const fault of faults) {
    const struck = cloned(stores);
    let where;
    struck[fault.name][fault.hook] = (index, key) => {
      if (index !== fault.at) return undefined;
      where = `${fault.kind} on ${key} in ${fault.name}, journal ${stores.main.values.get('journal')}`;
      return fault.kind;
    };
    await unlessDead(struck, recover(struck));
    const { main, copy } = cloned(struck);
    const session = await launched(main, copy);
    if (stateOf(session).damages.length > 0) {
      const { notice } = await repairDiary(session, 'copy');
      const mayCostAPage = fault.name === 'copy' || fault.kind === 'reject-then-lose';
      if ((mayCostAPage && /не всё/.test(notice)) || (copyLags && /дубликата? от/.test(notice))) continue;
    }
    assert.deepEqual(stateOf(session).damages, [], where);
    assert.ok(wholeStates.includes(textOf(session)), where);
  }
  return faults.length;
}

const launch = ({ main, copy }) => launched(main, copy);

async function launchAndRestore(stores) {
  const session = await launch(stores);
  const { damages } = stateOf(session);
  // As the app offers it: the copy where it has something, and a plain repair where no record is affected.
  if (damages.some(({ copied }) => copied) ? !damages.some(isBeyondCopy) : !damages.some(affectsRecords)) {
    await repairDiary(session, 'copy');
  }
  await session.idle();
}

/** The stores after a Replace that dies at each write of its commit, or of the copy's, and both whole states. */
async function killedReplaces() {
  const start = await sessionWith(backupOf('2027-01-01', 1));
  const contents = contentsIn(backupOf('2027-02-01', 2));
  const replace = async (session) => {
    await importBackup(session, contents, 'replace');
    await session.idle();
  };
  const finished = await relaunched(start);
  await replace(finished);
  const killed = [];
  for (const name of ['main', 'copy']) {
    for (let at = 0; at < finished.stores[name].writes; at++) {
      const session = await relaunched(start);
      const store = session.stores[name];
      store.fault = (index) => index === at && 'land-then-die';
      await unlessDead(session.stores, replace(session));
      if (store.values.has('journal')) killed.push({ name, stores: cloned(session.stores) });
    }
  }
  return { start, killed, wholeStates: [textOf(start), textOf(finished)] };
}

test('a second fault during any replay or repair ends whole or reported, never silently torn', async (t) => {
  const { start, killed, wholeStates } = await killedReplaces();
  let pairs = 0;
  // While the journal lists nothing, the moments differ only in their leftovers, so every fourth stands for them.
  const isTorn = ({ name, stores }) => stores[name].values.get('journal') !== '[]';
  for (const { name, stores } of killed.filter((moment, index) => isTorn(moment) || index % 4 === 0)) {
    const copyLags = name === 'copy' || stores.main.values.get('journal') === '[]';
    pairs += await survivesSecondFaults(stores, wholeStates, launch, copyLags);
  }

  const torn = killed.filter((moment) => moment.name === 'main' && isTorn(moment));
  const { stores: midway } = torn[Math.floor(torn.length / 2)];
  const firstFaults = [
    [midway, ({ values }) => values.set('journal', '[')],
    [midway, ({ values }) => values.delete('journal')],
    [midway, ({ values }) => values.delete('before/1')],
    [start.stores, ({ values }) => values.clear()],
    [start.stores, ({ values }) => values.set('entries/2026-12', '{').delete('foods')],
    [start.stores, ({ values }) => values.set('catalog', '').set('catalog.spare', '')],
  ];
  for (const [before, strike] of firstFaults) {
    const stores = cloned(before);
    strike(stores.main);
    pairs += await survivesSecondFaults(stores, wholeStates, launchAndRestore);
  }
  t.diagnostic(`${pairs} pairs of faults`);
  assert.ok(pairs >= 5000, `${pairs} pairs`);
});
