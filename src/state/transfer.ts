import { NOT_SAVED, READ_ONLY, type Outcome } from './outcome';
import type { Session } from './session';
import { isWritable } from './status';
import { limitsCsv } from '../domain/backup/limitsCsv';
import { mergePatch } from '../domain/backup/merge';
import { replacePatch } from '../domain/backup/replace';
import { writeBackup } from '../domain/backup/write';
import { rewrite } from '../domain/commands/backups';
import { Refusal, refuse } from '../domain/lib/refusal';
import { runInChunks, type OnProgress } from '../domain/lib/scheduler';
import { deviceOf } from '../domain/model/diary';
import type { Contents } from '../domain/model/records';
import { readRestorePoint, writeRestorePoint } from '../storage/restorePoint';

export interface OutgoingFile {
  name: string;
  text: string;
}

/** Maps a step's own progress onto its share of the whole. */
const share =
  (onProgress: OnProgress | undefined, from: number, to: number): OnProgress =>
  (fraction) =>
    onProgress?.(from + fraction * (to - from));

const failure = (error: unknown): Outcome =>
  error instanceof Refusal ? { ok: false, problem: error.message } : NOT_SAVED;

async function wholeDiary(session: Session, onProgress?: OnProgress) {
  await session.load('everything', onProgress);
  await session.idle();
  const { diary, waiting, phase } = session.state.getState();
  if (phase !== 'ready' || waiting.size > 0) refuse('Дневник ещё не прочитан целиком. Попробуйте снова');
  return diary;
}

export async function backupFile(session: Session, onProgress?: OnProgress): Promise<OutgoingFile> {
  const diary = await wholeDiary(session, share(onProgress, 0, 0.3));
  const { now, today } = session.context();
  return { name: `dnevnik-${today}.json`, text: await runInChunks(writeBackup(diary, now), share(onProgress, 0.3, 1)) };
}

export const limitHistoryFile = (session: Session): OutgoingFile => ({
  name: `limity-${session.context().today}.csv`,
  text: limitsCsv(session.state.getState().diary),
});

export const damagedDataFile = async (session: Session): Promise<OutgoingFile> => ({
  name: `povrezhdennye-dannye-${session.context().today}.json`,
  text: (await session.withStorage((storage) => storage.damagedFile())) ?? '[]',
});

export type ImportMode = 'replace' | 'merge';

const IMPORTED = { replace: 'Данные заменены данными из файла', merge: 'Данные объединены' };

/** Saves the diary aside, then imports in one commit that also records where it was saved. */
export const importBackup = (session: Session, contents: Contents, mode: ImportMode, onProgress?: OnProgress) =>
  session.restorePoints
    .protect(async () => {
      onProgress?.(0);
      const from = await wholeDiary(session);
      if (!isWritable(session.state.getState(), 'everything')) return READ_ONLY;
      const work = mode === 'replace' ? replacePatch(from, contents) : mergePatch(from, contents, session.context());
      const patch = await runInChunks(work);
      if (patch.length === 0)
        return { ok: true, changed: false, notice: 'В файле нет ничего нового, дневник не изменился' };
      const restorePoint = await writeRestorePoint(session.stores.main, from, share(onProgress, 0.05, 0.3));
      return session.run(rewrite({ from, patch, restorePoint, notice: IMPORTED[mode] }), share(onProgress, 0.3, 1));
    })
    .catch(failure);

export const revertImport = (session: Session, onProgress?: OnProgress) =>
  session.restorePoints
    .protect(async () => {
      const from = await wholeDiary(session);
      if (!isWritable(session.state.getState(), 'everything')) return READ_ONLY;
      const point = deviceOf(from).beforeImport ?? refuse('Импорт уже нельзя отменить');
      const earlier = await readRestorePoint(session.stores.main, point, share(onProgress, 0, 0.3));
      const patch = await runInChunks(replacePatch(from, earlier));
      return session.run(rewrite({ from, patch, notice: 'Импорт отменён' }), share(onProgress, 0.3, 1));
    })
    .catch(failure);
