import { Journal, JOURNAL_KEY, type Write } from './journal';
import type { Store } from './store';
import { createYielder } from '../domain/lib/scheduler';
import { SerialQueue } from '../domain/lib/serialQueue';

export type CopyUpdate = readonly (readonly [key: string, text: () => string])[];

/**
 * The same pages in a second store, for when the first wipes itself or loses a key. It follows each commit in
 * the background and through its own journal, so it always holds one whole state.
 */
export class SecondCopy {
  private readonly journal: Journal;
  private due = new Map<string, () => string>();
  private recovered = false;
  private readonly serial = new SerialQueue();

  constructor(
    private readonly store: Store,
    private readonly onResult: (upToDate: boolean) => void,
  ) {
    this.journal = new Journal(store);
  }

  get(key: string): Promise<string | null> {
    return this.enqueue(() => this.store.get(key));
  }

  /** Brings these keys up to date where they differ. What fails is tried again with the next update. */
  update(keys: CopyUpdate): void {
    for (const [key, text] of keys) this.due.set(key, text);
    this.enqueue(() => this.flush()).then(
      () => this.onResult(true),
      () => this.onResult(false),
    );
  }

  idle(): Promise<unknown> {
    return this.serial.idle();
  }

  private enqueue<T>(task: () => Promise<T>): Promise<T> {
    return this.serial.run(() => this.recover().then(task));
  }

  private async recover(): Promise<void> {
    await this.journal.settle();
    if (this.recovered) return;
    const text = await this.store.get(JOURNAL_KEY);
    if (text !== null && !(await this.journal.recover(text))) await this.store.remove(JOURNAL_KEY);
    this.recovered = true;
  }

  private async flush(): Promise<void> {
    const batch = [...this.due];
    const yieldIfDue = createYielder();
    const writes: Write[] = [];
    for (const [key, after] of batch) {
      const old = await this.store.get(key).catch(() => null);
      if (old !== after()) writes.push({ key, before: () => old, after });
      await yieldIfDue();
    }
    await this.journal.commit(writes);
    for (const [key, text] of batch) {
      if (this.due.get(key) === text) this.due.delete(key);
    }
  }
}
