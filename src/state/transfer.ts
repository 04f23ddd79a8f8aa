import { NOT_SAVED, type Outcome } from './commandQueue';
import type { Session } from './session';
import { limitsCsv } from '../domain/backup/limitsCsv';
import { writeBackup } from '../domain/backup/write';
import { importContents, undoImport, type ImportMode } from '../domain/commands/backups';
import { deviceOf } from '../domain/diary';
import type { Contents } from '../domain/records';
import { messageOf, refuse } from '../domain/refusal';
import { inSlices, type OnProgress } from '../domain/slices';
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

const failure = (error: unknown): Outcome => ({ ok: false, problem: messageOf(error, NOT_SAVED) });

async function wholeDiary(session: Session, onProgress?: OnProgress) {
  await session.load('everything', onProgress);
  await session.idle();
  const { diary, waiting, phase } = session.state.getState();
  if (phase !== 'ready' || waiting.size > 0) refuse('Дневник ещё не прочитан целиком. Попробуйте снова');
  return diary;
}

export async function backupFile(session: Session, onProgress?: OnProgress): Promise<OutgoingFile> {
  const diary = await wholeDiary(session, share(onProgress, 0, 0.3));
  const { now, today } = session.moment();
  return { name: `dnevnik-${today}.json`, text: await inSlices(writeBackup(diary, now), share(onProgress, 0.3, 1)) };
}

export const limitHistoryFile = (session: Session): OutgoingFile => ({
  name: `limity-${session.moment().today}.csv`,
  text: limitsCsv(session.state.getState().diary),
});

export const damagedDataFile = async (session: Session): Promise<OutgoingFile> => ({
  name: `povrezhdennye-dannye-${session.moment().today}.json`,
  text: await session.damagedFile(),
});

/** Saves the diary aside, then imports in one commit that also records where it was saved. */
export const importBackup = (session: Session, contents: Contents, mode: ImportMode, onProgress?: OnProgress) =>
  session
    .withRestorePoint(async () => {
      const diary = await wholeDiary(session);
      const before = await writeRestorePoint(session.stores.main, diary, share(onProgress, 0, 0.3));
      return session.run(importContents(contents, mode, { diary, before }), share(onProgress, 0.3, 1));
    })
    .catch(failure);

export const revertImport = (session: Session, onProgress?: OnProgress) =>
  session
    .withRestorePoint(async () => {
      const point = deviceOf(await wholeDiary(session)).beforeImport ?? refuse('Импорт уже нельзя отменить');
      const earlier = await readRestorePoint(session.stores.main, point, share(onProgress, 0, 0.3));
      return session.run(undoImport(point, earlier), share(onProgress, 0.3, 1));
    })
    .catch(failure);
