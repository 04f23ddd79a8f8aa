import { mergePatch } from '../backup/merge';
import { replacePatch } from '../backup/replace';
import { deviceOf, type Diary, type Patch } from '../diary';
import type { Contents, RestorePoint } from '../records';
import { refuse } from '../refusal';
import type { Command, Edit } from './command';

export type ImportMode = 'replace' | 'merge';

const setRestorePoint = (edit: Edit, beforeImport: RestorePoint | undefined) =>
  edit.put('device', { ...deviceOf(edit.diary), beforeImport }, { lasting: true });

/** `saved` is the diary that the restore point holds. If it has changed since, undoing would lose that change. */
export const importContents = (
  incoming: Contents,
  mode: ImportMode,
  saved: { diary: Diary; before: RestorePoint },
): Command => ({
  needs: 'everything',
  run(edit) {
    if (edit.diary !== saved.diary) refuse('Дневник изменился во время импорта. Повторите импорт');
    const patch =
      mode === 'replace' ? replacePatch(edit.diary, incoming) : mergePatch(edit.diary, incoming, edit.moment);
    if (patch.length === 0) return 'В файле нет ничего нового, дневник не изменился';
    edit.include(patch);
    setRestorePoint(edit, saved.before);
    return mode === 'replace' ? 'Данные заменены данными из файла' : 'Данные объединены';
  },
});

export const undoImport = (point: RestorePoint, earlier: Contents): Command => ({
  needs: 'everything',
  run(edit) {
    if (deviceOf(edit.diary).beforeImport !== point) refuse('Импорт уже нельзя отменить');
    edit.include(replacePatch(edit.diary, earlier));
    setRestorePoint(edit, undefined);
    return 'Импорт отменён';
  },
});

/** Runs after each of the user's own changes: from then on the last import cannot be undone. */
export function closeImportUndo(edit: Edit): void {
  if (edit.patch.some((change) => change.collection === 'device')) return;
  if (edit.patch.length > 0) setRestorePoint(edit, undefined);
}

export const noteExport = (): Command => ({
  needs: [],
  automatic: true,
  run: (edit) => edit.put('device', { ...deviceOf(edit.diary), lastExportAt: edit.moment.now }),
});

export const replay = (patch: Patch): Command => ({ needs: [], automatic: true, run: (edit) => edit.include(patch) });
