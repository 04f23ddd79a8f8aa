import assert from 'node:assert/strict';
import { test } from 'node:test';

import { Session } from './session';
import { isLoaded } from './status';
import { backupFile, importBackup, lossesFromReverting, revertImport } from './transfer';
import { contentsIn, contextOn, expectedOf, fileOf, plain, sorted, TODAY } from '../../testing/diaries';
import { fixture } from '../../testing/fixtures';
import { MemoryStore } from '../../testing/memoryStore';
import { diaryOf, launched, opened, relaunched, sessionWith, shown, stateOf } from '../../testing/sessions';
import { lossSentences } from '../domain/backup/preview';
import { logPortions, setEntryAmount } from '../domain/commands/entries';
import { saveFood } from '../domain/commands/foods';
import { autoFill } from '../domain/commands/plan';
import { entriesOn, FRESH_DIARY } from '../domain/model/diary';
import { SCHEMA_VERSION } from '../domain/model/migrations';

const food = (name) => saveFood({ id: name, name, per100: {}, defaultGrams: 100 });
const log = (name, date = TODAY) => logPortions({ date, sectionId: 'lunch' }, [{ name, grams: 100, nutrients: {} }]);
const namesOn = (session, date = TODAY) => entriesOn(diaryOf(session), date).map(({ name }) => name);
const SAMPLE = contentsIn(fixture('sample-backup.json'));

test('a fresh install has the defaults and writes nothing; its first change stores each collection by name', async () => {
  const session = await launched();
  assert.deepEqual([shown(session), session.stores.main.writes], [plain(FRESH_DIARY), 0]);
  await session.run(log('Чай'));
  assert.equal(
    [...session.stores.main.values.keys()].sort().join(' '),
    'catalog catalog.spare dayTypeLimits device entries/2027-01 foods limitHistory nutrients planEntries schemaVersion sections settings templates weekdayRules',
  );
});

test('a change shows at once, and a failed write takes it back', async () => {
  const session = await launched();
  session.stores.main.rejectNextSet();
  const outcome = session.run(food('Рис'));
  assert.equal(diaryOf(session).foods.size, 1);
  assert.match((await outcome).problem, /Не удалось сохранить/);
  assert.equal(diaryOf(session).foods.size, 0);
});

test('with several edits in flight, a failure costs only its own edit and those that built on it', async () => {
  const session = await launched();
  await session.run(log('Первое'));
  session.stores.main.rejectNextSet();
  const outcomes = [session.run(log('Второе'))];
  outcomes.push(
    session.run(setEntryAmount(entriesOn(diaryOf(session), TODAY)[1], { grams: 5 })),
    session.run(log('Третье')),
  );
  assert.deepEqual(
    (await Promise.all(outcomes)).map(({ ok }) => ok),
    [false, false, true],
  );
  assert.deepEqual(namesOn(session), ['Первое', 'Третье']);
  assert.deepEqual(namesOn(await relaunched(session)), ['Первое', 'Третье']);
});

test('undo is stored too, works once, and only for the latest change', async () => {
  const session = await launched();
  const [first, second] = [await session.run(log('Первое')), await session.run(log('Второе'))];
  assert.deepEqual([(await first.undo()).ok, (await second.undo()).ok, (await second.undo()).ok], [false, true, false]);
  assert.deepEqual(namesOn(await relaunched(session)), ['Первое']);
});

test('opening a planned day twice at once fills it once', async () => {
  const session = await opened((await sessionWith()).stores.main);
  await Promise.all([session.run(autoFill('2027-01-12')), session.run(autoFill('2027-01-12'))]);
  assert.deepEqual(namesOn(await relaunched(session), '2027-01-12'), ['Овсяные хлопья']);
});

test('today does not wait for old months; a write to one and an export do', async () => {
  const start = await sessionWith();
  await start.run(log('Старое', '2020-03-03'));
  const main = start.stores.main.clone();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  main.gate = (key) => key.includes('2020-03') && held;

  const session = await opened(main);
  assert.deepEqual([isLoaded(stateOf(session), ['2027-01']), isLoaded(stateOf(session), ['2020-03'])], [true, false]);
  const [write, file] = [session.run(log('Новое', '2020-03-03')), backupFile(session)];
  assert.equal((await session.run(log('Сегодня'))).ok, true);
  assert.equal(main.values.get('entries/2020-03'), start.stores.main.values.get('entries/2020-03'));
  release();
  await write;
  assert.deepEqual(namesOn(await relaunched(session), '2020-03-03'), ['Старое', 'Новое']);
  assert.match((await file).text, /Старое/);
});

for (const mode of ['replace', 'merge']) {
  test(`an import (${mode}) can be undone after a restart and an auto-fill`, async () => {
    const session = await launched();
    await session.run(log('Своё'));
    const before = shown(session);
    await importBackup(session, SAMPLE, mode);
    assert.equal((await session.run(autoFill('2027-01-12'))).changed, true);
    const restarted = await relaunched(session);
    assert.equal((await revertImport(restarted)).ok, true);
    assert.deepEqual(shown(await relaunched(restarted)), before);
  });
}

test('the next change ends an import’s undo and frees its room', async () => {
  const session = await sessionWith();
  await session.run(food('Рис'));
  assert.match((await revertImport(session)).problem, /уже нельзя/);
  await session.idle();
  assert.deepEqual(
    [...session.stores.main.values.keys()].filter((key) => key.startsWith('before')),
    [],
  );
});

test('a second import is refused while one is under way, and the first can still be undone', async () => {
  const session = await launched();
  const before = shown(session);
  const [first, second] = await Promise.all(['replace', 'merge'].map((mode) => importBackup(session, SAMPLE, mode)));
  assert.deepEqual([first.ok, second.problem], [true, 'Дождитесь окончания предыдущего импорта']);
  await revertImport(session);
  assert.deepEqual(shown(session), before);
});

test('a change made during an import is not lost to it', async () => {
  const session = await launched();
  let change;
  const outcome = await importBackup(
    session,
    SAMPLE,
    'replace',
    (fraction) => fraction > 0 && (change ??= session.run(log('Между делом'))),
  );
  assert.deepEqual([outcome.ok, (await change).ok, namesOn(session)], [false, true, ['Между делом']]);
});

for (let version = 1; version <= SCHEMA_VERSION; version++) {
  test(`version ${version} storage and a version ${version} export open whole`, async () => {
    const text = fixture(`v${version}-export.json`);
    const { schemaVersion: _, settings, ...lists } = expectedOf(text);
    const expected = sorted({ ...lists, settings: [settings] });
    const stored = await launched(new MemoryStore(Object.entries(JSON.parse(fixture(`v${version}-storage.json`)))));
    assert.deepEqual([JSON.parse(text).schemaVersion, stateOf(stored).damages], [version, []]);
    assert.deepEqual(shown(stored), expected);
    assert.deepEqual(shown(await sessionWith(text)), expected);
    assert.equal((await revertImport(stored)).ok, true);
    assert.deepEqual(shown(stored), sorted(SAMPLE));
  });
}

test('undoing an import says what would go, auto-filled days included', async () => {
  const session = await sessionWith();
  await session.run(autoFill('2027-01-12'));
  assert.match(lossSentences(await lossesFromReverting(session))[0], /^Будет удалено: .*продукты — 5, .*записи — 6,/);
});

test('a tab that loses the diary while opening it stays closed, and does not blame free space', async () => {
  const { main, copy } = (await sessionWith()).stores;
  const session = new Session({ main, copy }, contextOn);
  main.gate = async (key) => key === 'nutrients' && session.setElsewhere(true);
  await session.open();
  assert.equal(stateOf(session).phase, 'elsewhere');

  main.gate = async () => {};
  session.setElsewhere(false);
  await session.reopen();
  main.fault = () => (session.setElsewhere(true), 'reject');
  assert.match((await session.run(food('Рис'))).problem, /в другой вкладке/);
});

test('an import that fails leaves the previous import’s undo whole', async () => {
  const session = await launched();
  await session.run(log('Своё'));
  const before = shown(session);
  await importBackup(session, SAMPLE, 'replace');
  session.stores.main.fault = (_, key) => key === 'foods' && session.stores.main.faults === 0 && 'reject';
  assert.equal((await importBackup(session, contentsIn(fileOf(FRESH_DIARY)), 'replace')).ok, false);
  assert.equal((await revertImport(session)).ok, true);
  assert.deepEqual(shown(session), before);
});

test('a restore point is not swept while the record of it cannot be read', async () => {
  const { main, copy } = (await sessionWith()).stores;
  main.unreadable.add('device');
  await launched(main, copy);
  main.unreadable.clear();
  assert.equal((await revertImport(await launched(main, copy))).ok, true);
});

test('a restore point with a bad record refuses the undo', async () => {
  const session = await sessionWith();
  const { values } = session.stores.main;
  values.set('beforeImport/0/0', values.get('beforeImport/0/0').replace('"unit":"mg"', '"unit":7'));
  assert.match((await revertImport(session)).problem, /не отменён/);
});

test('an undo whose write failed can be tried again', async () => {
  const session = await launched();
  const { undo } = await session.run(log('Чай'));
  session.stores.main.rejectNextSet();
  assert.deepEqual([(await undo()).canRetry, namesOn(session)], [true, ['Чай']]);
  assert.deepEqual([(await undo()).ok, namesOn(session)], [true, []]);
});
