/** A `Store` on a Map that can be told to fail. */
export class MemoryStore {
  reads = 0;
  writes = 0;
  bytesWritten = 0;
  faults = 0;
  unreadable = new Set();
  /** Asked before each write. It may answer 'reject', 'land-then-reject' or 'land-then-die'. */
  fault = (_write, _key) => undefined;
  /** Asked before each read or listing. It may answer 'reject', or 'reject-then-lose', as iOS does. */
  readFault = (_read, _key) => undefined;
  /** Awaited before each read. */
  gate = async (_key) => {};
  /** Resolves when the app has "died": from then on no call ever returns. */
  death = new Promise((resolve) => (this.die = resolve));

  constructor(values = []) {
    this.values = new Map(values);
  }

  /** What a relaunch would find. */
  clone() {
    return new MemoryStore(this.values);
  }

  rejectNextSet() {
    const next = this.writes;
    this.fault = (write) => write === next && 'reject';
  }

  async get(key) {
    await this.gate(key);
    if (this.dead) await new Promise(() => {});
    const fault = this.readFault(this.reads++, key);
    if (fault === 'reject-then-lose') this.values.delete(key);
    if (fault) this.faults++;
    if (fault || this.unreadable.has(key)) throw new Error('Read failed');
    return this.values.get(key) ?? null;
  }

  async keys() {
    await this.get('*');
    return [...this.values.keys()];
  }

  set(key, value) {
    this.bytesWritten += Buffer.byteLength(value);
    return this.write(key, () => this.values.set(key, value));
  }

  remove(key) {
    return this.write(key, () => this.values.delete(key));
  }

  async write(key, land) {
    if (this.dead) await new Promise(() => {});
    const fault = this.fault(this.writes++, key);
    if (fault !== 'reject') {
      land();
      this.unreadable.delete(key);
    }
    if (!fault) return;
    this.faults++;
    if (fault !== 'land-then-die') throw new Error('Write failed');
    this.dead = true;
    this.die();
    await new Promise(() => {});
  }
}

/** As AsyncStorage behaves on Android: a large value writes but cannot be read, and the total is capped. */
export class AndroidStore extends MemoryStore {
  total = 0;
  peak = 0;

  constructor(capBytes) {
    super();
    this.capBytes = capBytes;
  }

  sizeOf = (key) => Buffer.byteLength(this.values.get(key) ?? '');

  async get(key) {
    if (this.sizeOf(key) > 1_000_000) throw new Error('Row too big to fit into CursorWindow');
    return super.get(key);
  }

  async set(key, value) {
    const total = this.total - this.sizeOf(key) + Buffer.byteLength(value);
    if (total > this.capBytes) throw new Error('database or disk is full');
    this.total = total;
    this.peak = Math.max(this.peak, total);
    await super.set(key, value);
  }

  async remove(key) {
    this.total -= this.sizeOf(key);
    await super.remove(key);
  }
}
