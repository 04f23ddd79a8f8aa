import { parseJson, put, sweep, type Store } from './store';
import { createYielder, type OnProgress } from '../domain/lib/scheduler';

export const JOURNAL_KEY = 'journal';
const BEFORE = 'before';

/** One key's change. The texts are made on demand, so that a large commit holds few of them at once. */
export interface Write {
  key: string;
  before(): string | null | Promise<string | null>;
  after(): string;
}

/** A key, and the number of the `before/` key that holds its old value; `null` if it had none. */
type Line = readonly [key: string, saved: number | null];

const isLine = (line: unknown): line is Line =>
  Array.isArray(line) && typeof line[0] === 'string' && (line[1] === null || Number.isInteger(line[1]));

/**
 * All-or-nothing writes. A change of one key is just written. For several, the old values are saved and listed
 * under `journal` first; removing that list is the commit. While it exists, the change is rolled back.
 */
export class Journal {
  /** What must succeed before the store is as it was before a failed commit. */
  private repair?: () => Promise<void>;

  constructor(private readonly store: Store) {}

  /** A failed commit is not fully taken back yet. */
  get isUnsettled(): boolean {
    return this.repair !== undefined;
  }

  /** Rolls back the commit that the journal's text describes. False if the text is no journal. */
  async recover(text: string): Promise<boolean> {
    const lines = parseJson(text);
    if (!Array.isArray(lines) || !lines.every(isLine)) return false;
    await this.rollBack(lines);
    await this.tidy();
    return true;
  }

  /** Calls must not overlap. */
  async commit(writes: readonly Write[], onProgress?: OnProgress): Promise<void> {
    await this.settle();
    try {
      if (writes.length > 1) await this.writeMany(writes, onProgress);
      else if (writes[0]) await this.writeOne(writes[0]);
      this.repair = undefined;
    } catch (error) {
      await this.settle().catch(() => undefined);
      throw error;
    } finally {
      if (writes.length > 1 && !this.repair) await this.tidy();
    }
  }

  /** Finishes taking back a failed commit, or rejects. */
  async settle(): Promise<void> {
    await this.repair?.();
    this.repair = undefined;
  }

  /** Drops old values that no journal lists any more. */
  tidy(): Promise<void> {
    return sweep(this.store, BEFORE);
  }

  private async writeOne({ key, before, after }: Write): Promise<void> {
    const text = after();
    this.repair = async () => put(this.store, key, await before());
    await this.store.set(key, text);
  }

  private async writeMany(writes: readonly Write[], onProgress?: OnProgress): Promise<void> {
    const yieldIfDue = createYielder();
    let steps = 0;
    const step = () => {
      onProgress?.(++steps / (writes.length * 2));
      return yieldIfDue();
    };

    const lines: Line[] = [];
    let saved = 0;
    for (const { key, before } of writes) {
      const old = await before();
      if (old !== null) await this.store.set(`${BEFORE}/${saved}`, old);
      lines.push([key, old === null ? null : saved++]);
      await step();
    }
    const list = () => this.store.set(JOURNAL_KEY, JSON.stringify(lines));

    this.repair = () => this.store.remove(JOURNAL_KEY);
    await list();

    this.repair = () => this.rollBack(lines);
    for (const { key, after } of writes) {
      await this.store.set(key, after());
      await step();
    }

    // A removal that rejects may have landed, so the list goes back before anything is rolled back.
    this.repair = () => list().then(() => this.rollBack(lines));
    await this.store.remove(JOURNAL_KEY);
  }

  /** New keys go first, which frees room on a full disk. */
  private async rollBack(lines: readonly Line[]): Promise<void> {
    for (const [key, saved] of lines) {
      if (saved === null) await this.store.remove(key);
    }
    for (const [key, saved] of lines) {
      const old = saved === null ? null : await this.store.get(`${BEFORE}/${saved}`);
      if (old !== null) await this.store.set(key, old);
    }
    await this.store.remove(JOURNAL_KEY);
  }
}
