import assert from 'node:assert/strict';
import { test } from 'node:test';

import { importBackup, revertImport } from './transfer';
import { contentsIn, contextOn, fileOf, plain, TestDiary } from '../../testing/diaries';
import { MemoryStore } from '../../testing/memoryStore';
import { COMMAND_NAMES, diaryAfter, makeCommand, play } from '../../testing/randomCommands';
import { seededRandom } from '../../testing/seededDiary';
import { diaryOf, launched, relaunched, sessionWith, shown, stateOf } from '../../testing/sessions';
import { altered } from '../../testing/tables/badFiles';
import { saveFood } from '../domain/commands/foods';

const FAULTS = ['reject', 'land-then-reject', 'land-then-die'];
const DIED = Symbol('died');
const unlessDead = (store, work) => Promise.race([work, store.death.then(() => DIED)]);

function assertOneOf(actual, allowed, message) {
  const text = JSON.stringify(actual);
  assert.ok(
    allowed.some((state) => JSON.stringify(state) === text),
    message,
  );
}

/** Runs an action with each kind of fault at each of its writes in turn. */
async function survivesEveryFault(start, action) {
  const fixed = contextOn();
  const launch = () => {
    let ids = 0;
    return launched(start.stores.main.clone(), start.stores.copy.clone(), () => ({
      ...fixed,
      newId: () => `made-${ids++}`,
    }));
  };
  const clean = await launch();
  const before = shown(clean);
  const first = clean.stores.main.writes;
  assert.equal((await action(clean)).changed, true);
  await clean.idle();
  const after = shown(clean);
  assert.deepEqual(shown(await relaunched(clean)), after);

  for (let write = first; write < clean.stores.main.writes; write++) {
    for (const fault of FAULTS) {
      const session = await launch();
      const { main } = session.stores;
      main.fault = (index) => index === write && fault;
      const outcome = await unlessDead(main, action(session));
      await unlessDead(main, session.idle());
      const again = await relaunched(session);
      const where = `${fault} at write ${write - first}`;
      assert.deepEqual(stateOf(again).damages, [], where);
      assertOneOf(shown(again), outcome === DIED ? [before, after] : [outcome.ok ? after : before], where);
      if (outcome !== DIED) assert.deepEqual(shown(session), shown(again), where);
    }
  }
}

/** The first seed with which a command changes this diary. */
function effectiveCommand(name, diary) {
  for (let seed = 0; ; seed++) {
    const subject = new TestDiary(diary);
    if (play(subject, [[name, seed]]) && subject.edit.patch.length > 0) return makeCommand(name, seed, diary);
  }
}

const WITH_GAPS = altered((file) => delete file.entries[0].price);

for (const name of COMMAND_NAMES) {
  test(`${name} is all or nothing at every write`, async () => {
    const start = await sessionWith(WITH_GAPS);
    const command = effectiveCommand(name, diaryOf(start));
    // Once straight after an import, when the change also closes its undo, and once later on.
    await survivesEveryFault(start, (session) => session.run(command));
    await start.run(saveFood({ id: 'x', name: 'Рис', per100: {}, defaultGrams: 1 }));
    await start.idle();
    await survivesEveryFault(start, (session) => session.run(command));
  });
}

const OTHER = contentsIn(
  fileOf(
    diaryAfter(
      COMMAND_NAMES.flatMap((name, seed) => [
        [name, seed],
        ['log', seed],
      ]),
    ).diary,
  ),
);

test('the very first change is all or nothing', async () => {
  await survivesEveryFault(await launched(), (session) =>
    session.run(effectiveCommand('logCalories', diaryOf(session))),
  );
});

for (const mode of ['replace', 'merge']) {
  test(`an import (${mode}) and its undo are all or nothing at every write`, async () => {
    const start = await sessionWith();
    await survivesEveryFault(start, (session) => importBackup(session, OTHER, mode));
    await importBackup(start, OTHER, mode);
    await start.idle();
    await survivesEveryFault(start, revertImport);
  });
}

test('dying again while an unfinished commit is rolled back loses nothing', async () => {
  const session = await sessionWith();
  const before = shown(session);
  const { main, copy } = session.stores;
  main.fault = (_, key) => key === 'catalog.spare' && 'land-then-die';
  assert.equal(await unlessDead(main, importBackup(session, OTHER, 'replace')), DIED);
  for (let write = 0, died = true; died; write++) {
    const store = main.clone();
    store.fault = (index) => index === write && 'land-then-die';
    died = (await unlessDead(store, launched(store, copy.clone()))) === DIED;
    assert.deepEqual(shown(await launched(store.clone(), copy.clone())), before);
  }
});

test('10,000 faults among overlapping edits lose nothing that was reported as saved', async (t) => {
  const start = await sessionWith();
  let faults = 0;
  let saved = 0;
  for (let seed = 1; faults < 10_000; seed++) {
    const random = seededRandom(seed);
    let prefix;
    let ids;
    let number = 0;
    const fixed = contextOn();
    const context = () => ({ ...fixed, newId: () => `${prefix}-${ids++}` });
    /** The same ids however many times a command is run. */
    const repeatable = (command, own = `job-${number++}`) => ({
      ...command,
      run(edit) {
        [prefix, ids] = [own, 0];
        return command.run(edit);
      },
    });

    // The model is a diary with no storage, queue or rollback: just the saved commands, one after another.
    const model = new TestDiary(diaryOf(start), context);
    let session = await launched(start.stores.main.clone(), new MemoryStore(), context);
    for (let round = 0; round < 12; round++) {
      const { main } = session.stores;
      main.fault = () => random() < 0.12 && FAULTS[random() < 0.1 ? 2 : Math.floor(random() * 2)];
      const pending = [];
      const runs = [];
      for (let count = 1 + Math.floor(random() * 6); count > 0; count--) {
        const made = makeCommand(
          COMMAND_NAMES[Math.floor(random() * COMMAND_NAMES.length)],
          random() * 1e9,
          diaryOf(session),
        );
        if (!made) continue;
        const command = repeatable(made);
        pending.push(command);
        runs.push(
          session.run(command).then((outcome) => {
            pending.splice(pending.indexOf(command), 1);
            if (outcome.ok) model.run(command);
            saved += outcome.changed ? 1 : 0;
          }),
        );
        for (let ticks = Math.floor(random() * 30); ticks > 0; ticks--) await undefined;
      }
      await unlessDead(
        main,
        Promise.all(runs).then(() => session.idle()),
      );
      await new Promise(setImmediate);
      main.fault = () => undefined;

      if (!main.dead) assert.deepEqual(shown(session), plain(model.diary), `seed ${seed}`);
      if (!main.dead && round < 11) continue;
      if (!main.dead) await session.idle();
      faults += main.faults;
      session = await launched(main.clone(), new MemoryStore(), context);
      // The write that was under way may have landed, though nobody was told.
      if (JSON.stringify(shown(session)) !== JSON.stringify(plain(model.diary)) && pending[0]) model.run(pending[0]);
      assert.deepEqual([stateOf(session).damages, shown(session)], [[], plain(model.diary)], `seed ${seed}`);
    }
  }
  t.diagnostic(`${faults} faults, ${saved} saved changes`);
  assert.ok(saved > 2000);
});
