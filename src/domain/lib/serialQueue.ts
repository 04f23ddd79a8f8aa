/** Runs tasks one after another. A task that fails does not hold up the next. */
export class SerialQueue {
  private last: Promise<unknown> = Promise.resolve();

  run<T>(task: () => Promise<T>): Promise<T> {
    const result = this.last.then(task);
    this.last = result.catch(() => undefined);
    return result;
  }

  /** Resolves when every task queued so far has ended. */
  idle(): Promise<unknown> {
    return this.last;
  }
}
