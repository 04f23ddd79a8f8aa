import assert from 'node:assert/strict';

import { contentsIn, contextOn, plain } from './diaries';
import { fixture } from './fixtures';
import { MemoryStore } from './memoryStore';
import { Session } from '../src/state/session';
import { importBackup } from '../src/state/transfer';

/** Opens a diary as far as today's screen. */
export async function opened(main = new MemoryStore(), copy = new MemoryStore(), context = contextOn) {
  const session = new Session({ main, copy }, context);
  await session.open();
  return session;
}

/** Opens a diary and reads all of it. */
export async function launched(...args) {
  const session = await opened(...args);
  await session.loadTheRest();
  await session.load('everything');
  await session.idle();
  return session;
}

export const relaunched = ({ stores }) => launched(stores.main.clone(), stores.copy.clone());

export const stateOf = (session) => session.state.getState();
export const diaryOf = (session) => stateOf(session).diary;
export const shown = (session) => plain(diaryOf(session));

export async function sessionWith(text = fixture('sample-backup.json'), main = new MemoryStore()) {
  const session = await launched(main);
  const outcome = await importBackup(session, contentsIn(text), 'replace');
  assert.equal(outcome.problem, undefined);
  await session.idle();
  return session;
}
