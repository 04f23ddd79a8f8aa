import type { Outcome } from './outcome';
import { deviceOf, type Diary } from '../domain/model/diary';
import { DiaryStorage, type Stores } from '../storage/diaryStorage';
import { sweepRestorePoints } from '../storage/restorePoint';

/** What the restore points need of a session. */
interface Host {
  stores: Stores;
  withStorage(work: (storage: DiaryStorage, stored: Diary) => Promise<void>): Promise<unknown>;
}

/** Keeps the saved diary that an import can be undone to, and frees the room of those that no longer count. */
export class RestorePoints {
  /** An import is under way, whose restore point is not recorded yet. */
  private importing = false;

  constructor(private readonly host: Host) {}

  /** Runs work that writes a restore point and then records it, keeping sweeps away from it meanwhile. */
  async protect(work: () => Promise<Outcome>): Promise<Outcome> {
    if (this.importing) return { ok: false, problem: 'Дождитесь окончания предыдущего импорта' };
    this.importing = true;
    try {
      return await work();
    } finally {
      this.importing = false;
      void this.sweep();
    }
  }

  async sweep(): Promise<void> {
    await this.host.withStorage(async (storage, stored) => {
      const inDoubt = this.importing || storage.isInDoubt;
      if (!inDoubt) await sweepRestorePoints(this.host.stores.main, deviceOf(stored).beforeImport);
    });
  }
}
