import { NOT_SAVED, type Outcome } from './outcome';
import { closeImportUndo, replay } from '../domain/commands/backups';
import { Edit, type Command, type CommandContext } from '../domain/commands/command';
import { messageOf } from '../domain/lib/refusal';
import type { OnProgress } from '../domain/lib/scheduler';
import { SerialQueue } from '../domain/lib/serialQueue';
import { applyPatch, type Diary, type Patch } from '../domain/model/diary';

interface Job {
  command: Command;
  context: CommandContext;
  onProgress?: OnProgress;
  finish(outcome: Outcome): void;
}

interface Prepared extends Job {
  edit: Edit;
  notice?: string;
}

/**
 * The one path of every change: apply it to the shown diary at once, write changes in order, and when a write
 * fails, drop that change and run the later ones again without it.
 */
export class CommandQueue {
  private queue: Prepared[] = [];
  private shown: Diary;
  /** The latest change that is shown, and the latest that is stored. */
  private latest?: Edit;
  private latestStored?: Edit;
  private readonly serial = new SerialQueue();

  constructor(
    private stored: Diary,
    private readonly write: (patch: Patch, onProgress?: OnProgress) => Promise<void>,
    private readonly show: (diary: Diary) => void,
  ) {
    this.shown = stored;
  }

  get storedDiary(): Diary {
    return this.stored;
  }

  /** Takes in records that were just read from storage. No pending change can touch them. */
  addLoaded(loaded: Patch): Diary {
    const inStep = this.shown === this.stored;
    this.stored = applyPatch(this.stored, loaded);
    this.shown = inStep ? this.stored : applyPatch(this.shown, loaded);
    return this.shown;
  }

  run(command: Command, context: CommandContext, onProgress?: OnProgress): Promise<Outcome> {
    return new Promise((finish) => {
      this.prepare({ command, context, onProgress, finish });
      this.show(this.shown);
      void this.enqueue(() => this.writeNext());
    });
  }

  /** Runs storage work between commits. */
  enqueue<T>(task: () => Promise<T>): Promise<T> {
    return this.serial.run(task);
  }

  private prepare(job: Job): void {
    const edit = new Edit(this.shown, job.context);
    try {
      const notice = job.command.run(edit) ?? undefined;
      if (!job.command.automatic) closeImportUndo(edit);
      // Even a change of nothing waits its turn: it may be nothing only thanks to a write that then fails.
      this.queue.push({ ...job, edit, notice });
      if (edit.patch.length === 0) return;
      this.shown = applyPatch(this.shown, edit.patch);
      this.latest = edit;
    } catch (error) {
      job.finish({ ok: false, problem: messageOf(error, 'Не удалось выполнить действие. Данные не изменились') });
    }
  }

  private async writeNext(): Promise<void> {
    const job = this.queue[0];
    if (!job) return;
    const { edit, notice } = job;
    const changed = edit.patch.length > 0;
    try {
      if (changed) await this.write(edit.patch, job.onProgress);
    } catch {
      const later = this.queue.slice(1);
      this.queue = [];
      this.shown = this.stored;
      this.latest = this.latestStored;
      job.finish(NOT_SAVED);
      for (const waiting of later) this.prepare(waiting);
      return this.show(this.shown);
    }
    this.queue.shift();
    this.stored = this.queue.length === 0 ? this.shown : applyPatch(this.stored, edit.patch);
    if (changed) this.latestStored = edit;
    const undo = edit.canBeUndone() ? () => this.undo(job) : undefined;
    job.finish({ ok: true, changed, notice, undo });
  }

  /** Only the latest change can be undone, so that undo restores exactly the state before it. */
  private undo({ edit, context }: Prepared): Promise<Outcome> {
    if (this.latest !== edit) return Promise.resolve({ ok: false, problem: 'Это действие уже нельзя отменить' });
    return this.run(replay(edit.undoPatch()), context);
  }
}
