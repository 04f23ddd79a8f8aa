import { session } from './app';
import { showError, showToast } from './toasts';
import {
  backupFile,
  damagedDataFile,
  importBackup,
  limitHistoryFile,
  revertImport,
  type ImportMode,
  type OutgoingFile,
} from './transfer';
import { readBackup, type Backup } from '../domain/backup/read';
import { noteExport } from '../domain/commands/backups';
import { messageOf } from '../domain/lib/refusal';
import { runInChunks, type OnProgress } from '../domain/lib/scheduler';
import { files } from '../services/files';

/** The share sheet does not say whether the user went through with it, so the toast is true either way. */
async function share(make: () => OutgoingFile | Promise<OutgoingFile>): Promise<boolean> {
  try {
    const { name, text } = await make();
    await files.writeAndShare(name, text);
    showToast({ text: `Файл ${name} подготовлен. Проверьте, что он сохранился` });
    return true;
  } catch (error) {
    showError(messageOf(error, 'Не удалось передать файл. Данные в дневнике не изменились'));
    return false;
  }
}

export async function exportBackup(onProgress?: OnProgress): Promise<void> {
  if (!(await share(() => backupFile(session, onProgress)))) return;
  if (session.state.getState().damages.length === 0) await session.run(noteExport());
  else showError('В файл попало только то, что удалось прочитать. Не удаляйте прежние копии');
}

export const exportLimitHistory = () => share(() => limitHistoryFile(session));
export const exportDamagedData = () => share(() => damagedDataFile(session));

/** Lets the user pick a backup and reads it. `undefined` if they cancel; a `Refusal` if the file is wrong. */
export async function pickBackup(onProgress: OnProgress): Promise<Backup | undefined> {
  const text = await files.pickAndRead();
  if (text === undefined) return undefined;
  const backup = await runInChunks(readBackup(text), onProgress);
  await session.load('everything');
  return backup;
}

export const applyBackup = (backup: Backup, mode: ImportMode, onProgress: OnProgress) =>
  importBackup(session, backup.contents, mode, onProgress);

export const undoImport = (onProgress: OnProgress) => revertImport(session, onProgress);
