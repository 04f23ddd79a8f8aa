import { stampAfter, type IsoDate, type Timestamp } from '../lib/dates';
import { sameData } from '../lib/objects';
import { refuse } from '../lib/refusal';
import { counterpart, inverse, type Change, type Diary, type Patch } from '../model/diary';
import type { Needs } from '../model/partitions';
import { type AnyRecord, type Collection, type Records, type Stamped } from '../model/records';
import { validateRecord } from '../model/schemas';
import { SchemaError } from '../model/validators';

export interface CommandContext {
  now: Timestamp;
  today: IsoDate;
  newId(): string;
}

/**
 * Every change to data is a command: a pure description of what to change in a given diary. It may run
 * again on another diary, when an earlier write fails.
 */
export interface Command {
  needs: Needs;
  /** Not the user's own change, so an import can still be undone after it. */
  automatic?: boolean;
  /** Returns what to tell the user, or throws a `Refusal`. */
  run(edit: Edit): string | void;
}

interface PutOptions<R> {
  /** The change is the app's doing, or a side effect of the user's, so it must not win a merge. */
  keepStamp?: boolean;
  /** What undo leaves in the record's place, where that is not what was there. */
  undoTo?: R;
}

/** Collects one command's changes. `diary` stays as it was before the command. */
export class Edit {
  patch: Change[] = [];
  private readonly undoTargets = new Map<Change, AnyRecord>();

  constructor(
    readonly diary: Diary,
    readonly context: CommandContext,
  ) {}

  /** Adds or replaces a record, checked and stamped. */
  put<C extends Collection>(
    collection: C,
    record: Records[C],
    { keepStamp, undoTo }: PutOptions<Records[C]> = {},
  ): void {
    const before = counterpart(this.diary, collection, record);
    const oldStamp = ((before ?? record) as Stamped).updatedAt;
    if (sameData(before, { ...record, updatedAt: oldStamp })) return;
    const updatedAt = keepStamp ? oldStamp : stampAfter(this.context.now, oldStamp);
    const change = { collection, before, after: checked(collection, { ...record, updatedAt }) };
    this.patch.push(change);
    if (undoTo) this.undoTargets.set(change, checked(collection, { ...undoTo, updatedAt }));
  }

  remove<C extends Collection>(collection: C, record: Records[C]): void {
    this.patch.push({ collection, before: record });
  }

  /** Takes changes as they are, for records that were checked already and must keep their stamps. */
  include(patch: Patch): void {
    this.patch = this.patch.concat(patch);
  }

  canBeUndone(): boolean {
    return this.patch.length > this.undoTargets.size || this.undoPatch().length > 0;
  }

  undoPatch(): Patch {
    return inverse(
      this.patch.flatMap((change) => {
        const target = this.undoTargets.get(change);
        if (!target) return change;
        return sameData(target, change.after) ? [] : { ...change, before: target };
      }),
    );
  }
}

/** Nothing is stored that a backup file could not bring back. */
function checked<C extends Collection>(collection: C, record: unknown): Records[C] {
  try {
    return validateRecord(collection, record);
  } catch (error) {
    if (error instanceof SchemaError) refuse(`Не сохранено: ${error.message}`);
    throw error;
  }
}
