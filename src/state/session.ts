import { createStore } from 'zustand/vanilla';

import { CommandQueue, NOT_SAVED, type Outcome } from './commandQueue';
import { INITIAL_STATE, isLoaded, isWritable, type DiaryState } from './status';
import type { Command, Moment } from '../domain/commands/command';
import { createPacer, type OnProgress } from '../domain/lib/scheduler';
import { applyPatch, BLANK_DIARY, deviceOf } from '../domain/model/diary';
import { CORE, monthsAround, type Needs, type Part } from '../domain/model/partitions';
import { DiaryStorage, type Stores } from '../storage/diaryStorage';
import { sweepRestorePoints } from '../storage/restorePoint';

interface Connection {
  storage: DiaryStorage;
  queue: CommandQueue;
  loads: Map<Part, Promise<void>>;
}

const BLOCKED: Outcome = {
  ok: false,
  problem: 'Часть данных не прочитана. Сначала выберите на главном экране, что с ней делать',
};

/** The diary in memory: opens storage, loads it part by part, and runs commands once their parts are in. */
export class Session {
  readonly state = createStore<DiaryState>(() => INITIAL_STATE);
  private connection?: Connection;
  /** An import is under way, whose restore point is not recorded yet. */
  private importing = false;

  constructor(
    readonly stores: Stores,
    readonly moment: () => Moment,
  ) {}

  /** Opens the diary, or reads it anew. It is ready as soon as today's screen can be shown. */
  async open(): Promise<void> {
    await this.disconnect();
    const storage = await DiaryStorage.open(this.stores, (upToDate) => {
      if (this.state.getState().copyBehind === upToDate) this.state.setState({ copyBehind: !upToDate });
    }).catch(() => 'unreadable' as const);
    if (typeof storage === 'string') return this.state.setState({ phase: storage });

    const stored = storage.parts();
    const first = [CORE, ...monthsAround(this.moment().today)];
    const diary = applyPatch(BLANK_DIARY, (await Promise.all(first.map((part) => storage.load(part)))).flat());
    const queue = new CommandQueue(
      diary,
      (patch, onProgress) =>
        this.connection?.storage === storage ? storage.commit(patch, onProgress) : Promise.reject(),
      (shown) => this.connection?.storage === storage && this.state.setState({ diary: shown }),
    );
    this.connection = { storage, queue, loads: new Map() };
    const waiting = new Set(stored.filter((part) => !first.includes(part)));
    this.state.setState({ phase: 'ready', diary, waiting, troubles: storage.troubles, hasAside: storage.hasAside });
  }

  /** Another tab has taken the diary over. */
  yieldToOtherTab(): void {
    this.connection = undefined;
    this.state.setState({ phase: 'elsewhere' });
  }

  async load(needs: Needs, onProgress?: OnProgress): Promise<void> {
    const { connection } = this;
    const { waiting } = this.state.getState();
    const parts = needs === 'everything' ? [...waiting] : needs.filter((part) => waiting.has(part));
    const pace = createPacer();
    for (const [index, part] of parts.entries()) {
      if (!connection || connection !== this.connection) return;
      if (!connection.loads.has(part)) connection.loads.set(part, this.loadPart(connection, part));
      await connection.loads.get(part);
      onProgress?.((index + 1) / parts.length);
      await pace();
    }
  }

  /** Reads whatever today's screen did not need, then checks the second copy and drops leftovers. */
  async loadTheRest(): Promise<void> {
    const { connection } = this;
    await this.load('everything');
    if (!connection || connection !== this.connection) return;
    await connection.queue.inTurn(() => connection.storage.tidy()).catch(() => undefined);
    await this.sweep();
  }

  /** Applies a command at once if its parts are in memory, and resolves when it is stored or rolled back. */
  async run(command: Command, onProgress?: OnProgress): Promise<Outcome> {
    if (!isLoaded(this.state.getState(), command.needs)) await this.load(command.needs);
    const state = this.state.getState();
    if (!this.connection || !isLoaded(state, command.needs)) return { ok: false, problem: NOT_SAVED };
    if (!isWritable(state, command.needs)) return BLOCKED;
    const outcome = await this.connection.queue.run(command, this.moment(), onProgress);
    if (deviceOf(state.diary).beforeImport !== deviceOf(this.state.getState().diary).beforeImport) void this.sweep();
    return outcome;
  }

  /** Runs work that writes a restore point and then records it, keeping sweeps away from it meanwhile. */
  async withRestorePoint(work: () => Promise<Outcome>): Promise<Outcome> {
    if (this.importing) return { ok: false, problem: 'Дождитесь окончания предыдущего импорта' };
    this.importing = true;
    try {
      await this.load('everything');
      if (!isWritable(this.state.getState(), 'everything')) return BLOCKED;
      return await work();
    } finally {
      this.importing = false;
      void this.sweep();
    }
  }

  /** Ends the troubles with storage, from the second copy or without it, and reads the diary anew. */
  async mend(fromCopy: boolean): Promise<Outcome> {
    const seen = this.state.getState().troubles;
    await this.load('everything');
    const lost = this.state.getState().troubles.filter(({ shelf, inCopy }) => shelf && !(fromCopy && inCopy));
    if (lost.some((trouble) => !seen.includes(trouble))) {
      return { ok: false, problem: 'Нашлись и другие повреждения. Посмотрите список и выберите снова' };
    }
    const { connection } = this;
    try {
      await connection?.queue.inTurn(async () => {
        await connection.storage.mend(fromCopy);
        this.connection = undefined;
      });
    } catch {
      return { ok: false, problem: NOT_SAVED };
    }
    await connection?.storage.close();
    await this.reopen();
    const notice =
      lost.length > 0
        ? 'Восстановлено не всё: части данных в запасной копии нет'
        : 'Данные восстановлены из запасной копии';
    return { ok: true, changed: true, notice: fromCopy ? notice : undefined };
  }

  async reopen(): Promise<void> {
    await this.open();
    await this.loadTheRest();
  }

  damagedFile(): Promise<string> {
    return this.connection?.storage.damagedFile() ?? Promise.resolve('[]');
  }

  /** Resolves when every started change is stored and copied. */
  async idle(): Promise<void> {
    const { connection } = this;
    await connection?.queue.inTurn(() => connection.storage.close());
  }

  private async disconnect(): Promise<void> {
    await this.idle();
    this.connection = undefined;
  }

  private async loadPart(connection: Connection, part: Part): Promise<void> {
    const patch = await connection.storage.load(part);
    if (connection !== this.connection) return;
    this.state.setState(({ waiting }) => ({
      diary: connection.queue.addLoaded(patch),
      waiting: new Set([...waiting].filter((other) => other !== part)),
      troubles: connection.storage.troubles,
    }));
  }

  private async sweep(): Promise<void> {
    const { connection } = this;
    await connection?.queue.inTurn(async () => {
      const inDoubt = this.importing || connection.storage.isUnsettled || !isWritable(this.state.getState(), []);
      if (!inDoubt) await sweepRestorePoints(this.stores.main, deviceOf(connection.queue.storedDiary).beforeImport);
    });
  }
}
