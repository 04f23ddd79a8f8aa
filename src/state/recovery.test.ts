import assert from 'node:assert/strict';
import { test } from 'node:test';

import { copyAgeText, repairDiary } from './repair';
import { Session } from './session';
import { backupFile, damagedDataFile, importBackup } from './transfer';
import { contentsIn, contextOn, plain, sorted, TODAY } from '../../testing/diaries';
import { MemoryStore } from '../../testing/memoryStore';
import { seededBackup } from '../../testing/seededDiary';
import { launched, relaunched, sessionWith, shown, stateOf } from '../../testing/sessions';
import { logPortions } from '../domain/commands/entries';
import { saveSection } from '../domain/commands/sections';
import { datesFrom } from '../domain/lib/dates';
import { FRESH_DIARY } from '../domain/model/diary';
import { affectsRecords } from '../storage/damage';
import { parsePageKey } from '../storage/pageGroups';

const DIED = Symbol('died');
const unlessDead = (store, work) => Promise.race([work, store.death.then(() => DIED)]);
const logOn = (date) =>
  logPortions({ date, sectionId: 'lunch' }, [{ name: 'Кафе', grams: 100, nutrients: { kcal: 1 } }]);
const backupOf = (days, seed) => JSON.stringify(seededBackup({ days, foods: 20, seed, last: TODAY }));
const damagesOf = (session) => stateOf(session).damages;
const count = (session) => shown(session).entries.length;

/** Stores as they are when a Replace is killed after this many of its pages, and the diary from before it. */
async function killedReplace(pages, days = 200) {
  const session = await sessionWith(backupOf(days, 1));
  const before = shown(session);
  const { main, copy } = session.stores;
  let written = 0;
  main.fault = (_, key) => parsePageKey(key) && ++written === pages && 'land-then-die';
  assert.equal(await unlessDead(main, importBackup(session, contentsIn(backupOf(days - 40, 2)), 'replace')), DIED);
  return { main: main.clone(), copy: copy.clone(), before };
}

const loseOnRead = (main, lost) =>
  (main.readFault = (_, key) => key === lost && main.values.has(key) && 'reject-then-lose');

const SECOND_FAULTS = {
  'an old value is missing': (main) => main.values.delete('before/3'),
  'an old value fails once and then reads as null': (main) => loseOnRead(main, 'before/3'),
  'the journal fails once and then reads as null': (main) => loseOnRead(main, 'journal'),
  'the journal is malformed': (main) => main.values.set('journal', '[["foods",'),
  'the journal is unreadable': (main) => main.unreadable.add('journal'),
};

for (const [name, strike] of Object.entries(SECOND_FAULTS)) {
  test(`a killed Replace, and then ${name}: reported at every launch, and whole from the copy`, async () => {
    const { main, copy, before } = await killedReplace(8);
    const copied = new Map(copy.values);
    strike(main);
    let session;
    for (let launch = 0; launch < 2; launch++) {
      session = await launched(main, copy);
      assert.ok(damagesOf(session).some(affectsRecords));
      assert.equal((await session.run(logOn(TODAY))).ok, false);
      assert.deepEqual(copy.values, copied);
    }
    main.unreadable.clear();
    assert.equal((await repairDiary(session, 'copy')).ok, true);
    const again = await relaunched(session);
    assert.deepEqual([damagesOf(again), shown(again)], [[], before]);
  });
}

test('the old values of a lost journal are set aside, and can be exported after the repair', async () => {
  const { main } = await killedReplace(8);
  const oldValue = main.values.get('before/3');
  main.values.delete('journal');
  const session = await launched(main, new MemoryStore());
  assert.equal((await repairDiary(session, 'without')).ok, true);
  const setAside = JSON.parse((await damagedDataFile(session)).text);
  assert.equal(setAside.find(({ key }) => key === 'before/3').text, oldValue);
});

test('a full disk at launch shows the whole diary as it was, and it exports', async () => {
  const { main, copy, before } = await killedReplace(8);
  main.fault = () => 'reject';
  const session = await launched(main, copy);
  assert.deepEqual([damagesOf(session).map(({ key }) => key), shown(session)], [['journal'], before]);
  assert.deepEqual(sorted(contentsIn((await backupFile(session)).text)), before);
  assert.match((await repairDiary(session, 'without')).problem, /нет места/);
  main.fault = () => undefined;
  await session.reopen();
  await session.load('everything');
  assert.deepEqual([damagesOf(session), shown(session)], [[], before]);
});

test('a copy that is cut short amid several pages rolls itself back', async () => {
  for (let pages = 1; pages <= 3; pages++) {
    const session = await sessionWith(backupOf(100, 1));
    const before = shown(session);
    const { copy } = session.stores;
    let written = 0;
    copy.fault = (_, key) => parsePageKey(key) && ++written === pages && 'land-then-die';
    await importBackup(session, contentsIn(backupOf(100, 2)), 'replace');
    await copy.death;
    const wiped = await launched(new MemoryStore(), copy.clone());
    assert.equal(wiped.stores.copy.values.get('journal'), '[]');
    assert.match((await repairDiary(wiped, 'copy')).notice, /^Данные восстановлены/);
    assert.deepEqual(shown(await relaunched(wiped)), before);
  }
});

test('a stale copy is restored with its age', async () => {
  const main = new MemoryStore();
  const old = await launched(main, new MemoryStore(), () => contextOn('2026-11-07'));
  await old.run(logOn('2026-11-07'));
  await old.idle();
  const wiped = await launched(new MemoryStore(), old.stores.copy);
  assert.equal(copyAgeText(stateOf(wiped).copy, TODAY), 'от 07.11.2026, 60 дней назад');
  assert.match((await repairDiary(wiped, 'copy')).notice, /60 дней назад/);
});

/** A diary, and its main store as it was before a month of 28 entries and one more change. */
async function withOlderMain() {
  const session = await sessionWith();
  await session.run(logOn('2027-01-01'));
  const older = session.stores.main.clone();
  for (const date of [...datesFrom('2026-02-01', 28), '2027-01-02']) await session.run(logOn(date));
  await session.idle();
  return { session, older, ...session.stores };
}

test('a stale catalog hides no month, with or without a copy', async () => {
  const { session, older, main, copy } = await withOlderMain();
  for (const key of ['catalog', 'catalog.spare']) main.values.set(key, older.values.get(key));
  for (const second of [copy.clone(), new MemoryStore()]) {
    const stale = await launched(main.clone(), second);
    assert.deepEqual([shown(stale), damagesOf(stale).some(affectsRecords)], [shown(session), false]);
    await repairDiary(stale, 'without');
    await stale.run(logOn('2026-02-10'));
    assert.equal(count(await relaunched(stale)), count(session) + 1);
  }
});

test('a copy that is newer than the main store is offered, and never written over', async () => {
  const { session, older, copy } = await withOlderMain();
  const copied = new Map(copy.values);
  const launch = () => launched(older.clone(), copy.clone());

  const restoring = await launch();
  assert.deepEqual(restoring.stores.copy.values, copied);
  assert.ok(damagesOf(restoring).some(({ key, kind }) => key === 'entries/2027-01' && kind === 'outdated'));
  await repairDiary(restoring, 'copy');
  assert.deepEqual(shown(await relaunched(restoring)), shown(session));

  const declining = await launch();
  await repairDiary(declining, 'without');
  for (const date of ['2027-01-03', '2026-02-03']) assert.equal((await declining.run(logOn(date))).ok, true);
  await declining.idle();
  for (const key of ['entries/2027-01', 'entries/2026-02'])
    assert.equal(declining.stores.copy.values.get(key), copied.get(key));
});

test('a copy that was unreadable once is not written over', async () => {
  const { session, older, copy } = await withOlderMain();
  for (const main of [older, new MemoryStore()]) {
    for (const key of ['*', 'catalog', 'index', 'journal', 'entries/2027-01']) {
      const stores = { main: main.clone(), copy: copy.clone() };
      stores.copy.readFault = (_, read) => read === key && stores.copy.faults === 0 && 'reject';
      const first = await launched(stores.main, stores.copy);
      await first.run(saveSection('Полдник'));
      await first.idle();
      assert.deepEqual(stores.copy.values, copy.values, key);
      const second = await relaunched(first);
      await repairDiary(second, 'copy');
      assert.deepEqual(shown(second).entries, shown(session).entries, key);
    }
  }
});

test('a launch reads back some of the copy’s pages, and rewrites one that has gone bad', async () => {
  const { main, copy } = await withOlderMain();
  copy.values.set('foods', 'x');
  await launched(main, copy);
  assert.equal(copy.values.get('foods'), main.values.get('foods'));
});

const DEAD_ENDS = {
  'an unreadable journal': (main) => main.unreadable.add('journal'),
  'two bad catalogs and no copy': (main, copy) => [
    copy.values.clear(),
    main.values.set('catalog', 'x').set('catalog.spare', ''),
  ],
  'a malformed page in each store': (main, copy) => [main, copy].map(({ values }) => values.set('limitHistory', '{')),
  'nothing readable in the main store': (main) => (main.unreadable = new Set(main.values.keys())),
  'a version from the future': (main) => main.values.set('schemaVersion', '99'),
  'a month that does not exist': (main) => main.values.set('entries/2026-13', '{}'),
};

for (const [name, strike] of Object.entries(DEAD_ENDS)) {
  test(`with ${name} the user can export, load a backup or start afresh`, async () => {
    const start = await sessionWith();
    const launch = async () => {
      const session = new Session({ main: start.stores.main.clone(), copy: start.stores.copy.clone() }, contextOn);
      strike(session.stores.main, session.stores.copy);
      await session.open({ evenIfNewer: true });
      await session.loadTheRest();
      assert.ok(damagesOf(session).length > 0);
      return session;
    };
    const file = contentsIn((await backupFile(await launch())).text);
    assert.deepEqual(sorted(file).entries, shown(start).entries);

    const importing = await launch();
    const other = contentsIn(backupOf(3, 1));
    assert.equal((await importBackup(importing, other, 'replace')).ok, true);
    await importing.idle();
    assert.deepEqual(shown(await relaunched(importing)), sorted(other));

    const afresh = await launch();
    assert.equal((await repairDiary(afresh, 'afresh')).ok, true);
    assert.deepEqual(shown(afresh), plain(FRESH_DIARY));
    assert.equal((await afresh.run(logOn('2027-01-04'))).ok, true);
    await afresh.idle();
    const again = await relaunched(afresh);
    assert.deepEqual([damagesOf(again), count(again)], [[], 1]);
    assert.match((await damagedDataFile(again)).text, /Пастила/);
  });
}

test('a store that answers nothing still opens, exports its copy and is not written to', async () => {
  const start = await sessionWith();
  const { main, copy } = start.stores;
  main.readFault = () => 'reject';
  const writes = main.writes;
  const session = await launched(main, copy);
  assert.deepEqual(sorted(contentsIn((await backupFile(session)).text)), shown(start));
  assert.deepEqual([(await repairDiary(session, 'afresh')).ok, main.writes], [false, writes]);
});

test('going on with a torn diary keeps the good copy, even one that could not be read just then', async () => {
  const { main, copy } = await killedReplace(3, 50);
  const pages = [...copy.values].filter(([key]) => parsePageKey(key));
  main.values.delete('journal');
  copy.unreadable.add('*');
  const session = await launched(main, copy);
  copy.unreadable.clear();
  assert.equal((await repairDiary(session, 'without')).ok, true);
  await session.idle();
  assert.deepEqual(
    pages.filter(([key, text]) => copy.values.get(key) !== text),
    [],
  );
});
