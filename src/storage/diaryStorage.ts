import { CATALOG_KEY, encodeCatalog, pageKeysOf, serviceTexts, type Catalog } from './catalog';
import { damageOf, partitionOfDamage, type Damage } from './damage';
import { Journal, type Write } from './journal';
import { openStore, type Opened } from './opening';
import { collectionOf, groupOfChange, pageKey, partitionOfGroup, UNDATED_GROUPS, type PageGroup } from './pageGroups';
import { encodePage, repack, type Page } from './pages';
import { copiedPage, damagedFile, readPage, repairWrites } from './repair';
import { SecondCopy, type CopyUpdate } from './secondCopy';
import { tryGet, type Store } from './store';
import { groupBy } from '../domain/lib/objects';
import { createYielder, type OnProgress } from '../domain/lib/scheduler';
import { absentDefaults, additions, type Change, type Patch } from '../domain/model/diary';
import { CORE, FOODS, type Partition } from '../domain/model/partitions';

export interface Stores {
  main: Store;
  copy: Store;
}

/** The diary as pages in a store: loads it partition by partition and commits patches. Commits must not overlap. */
export class DiaryStorage {
  damages: readonly Damage[];
  private catalog: Catalog;
  private readonly serviceTexts: Opened['texts'];
  private readonly groups = new Map<PageGroup, readonly Page[]>();
  /** Default records that are in memory but on no page yet. They go out with the next commit. */
  private unsaved: Change[] = [];

  private constructor(
    private readonly store: Store,
    private readonly journal: Journal,
    private readonly copy: SecondCopy,
    opened: Opened,
  ) {
    this.catalog = opened.catalog;
    this.serviceTexts = opened.texts;
    this.damages = opened.damages;
  }

  static async open(stores: Stores, onCopied: (upToDate: boolean) => void): Promise<DiaryStorage | 'newer'> {
    const journal = new Journal(stores.main);
    const copy = new SecondCopy(stores.copy, onCopied);
    const opened = await openStore(stores.main, journal, copy);
    return opened === 'newer' ? opened : new DiaryStorage(stores.main, journal, copy, opened);
  }

  /** Every partition that has something to load: the core, the foods, then the months from the latest back. */
  partitions(): Partition[] {
    const stored = [...this.catalog.pageCounts.keys()].map(partitionOfGroup).sort().reverse();
    return [...new Set([CORE, FOODS, ...stored])];
  }

  get isUnsettled(): boolean {
    return this.journal.isUnsettled;
  }

  get hasAside(): boolean {
    return this.catalog.aside.length > 0;
  }

  /** Reads a partition, once. Never rejects: what cannot be read becomes a damage. */
  async load(partition: Partition): Promise<Patch> {
    const groups = [...new Set([...UNDATED_GROUPS, ...this.catalog.pageCounts.keys()])];
    const loaded = await Promise.all(
      groups.filter((group) => partitionOfGroup(group) === partition).map((group) => this.loadGroup(group)),
    );
    return loaded.flat();
  }

  async commit(patch: Patch, onProgress?: OnProgress): Promise<void> {
    const changes = groupBy(this.unsaved.concat(patch), groupOfChange);
    for (const group of UNDATED_GROUPS) {
      if (!this.catalog.pageCounts.has(group) && !changes.has(group)) changes.set(group, []);
    }
    const yieldIfDue = createYielder();
    const pageCounts = new Map(this.catalog.pageCounts);
    const repacked = new Map<PageGroup, Page[]>();
    const writes: Write[] = [];
    for (const [group, ofGroup] of changes) {
      const collection = collectionOf(group);
      const old = this.writablePages(group);
      const newKey = () => {
        const index = pageCounts.get(group) ?? 0;
        pageCounts.set(group, index + 1);
        return pageKey(group, index);
      };
      const pages: Page[] = [];
      for (const page of repack(collection, old, ofGroup, newKey)) {
        const was = old[pages.push(page) - 1];
        if (page === was) continue;
        const before = () => (was ? encodePage(collection, was.records) : null);
        writes.push({ key: page.key, before, after: () => encodePage(collection, page.records) });
        await yieldIfDue();
      }
      repacked.set(group, pages);
    }
    await this.write(writes, { ...this.catalog, pageCounts }, onProgress);
    for (const [group, pages] of repacked) this.groups.set(group, pages);
    this.unsaved = [];
    this.updateCopy(writes.map(({ key, after }) => [key, after]));
  }

  /** Ends every damage, taking pages from the second copy if asked. The diary must then be opened anew. */
  async repair(fromCopy: boolean): Promise<void> {
    const { catalog, writes } = await repairWrites(this.catalog, this.damages, fromCopy ? this.copy : undefined);
    await this.write(writes, catalog);
  }

  /** Once everything is loaded: checks the whole second copy, which the system may have purged. */
  async tidy(): Promise<void> {
    if (this.catalog.pageCounts.size === 0) return;
    const damaged = new Set(this.damages.map(({ key }) => key));
    this.updateCopy(
      [...this.groups].flatMap(([group, pages]) =>
        pages
          .filter(({ key }) => !damaged.has(key))
          .map(({ key, records }) => [key, () => encodePage(collectionOf(group), records)] as const),
      ),
    );
    await this.journal.settle();
    await this.journal.tidy();
  }

  damagedFile(): Promise<string> {
    return damagedFile(this.store, this.copy, this.catalog, this.damages);
  }

  /** Resolves when nothing more will be written. */
  async close(): Promise<void> {
    await this.journal.settle().catch(() => undefined);
    await this.copy.idle();
  }

  private async loadGroup(group: PageGroup): Promise<Patch> {
    const collection = collectionOf(group);
    const reads = pageKeysOf(this.catalog, group).map((key) => ({ key, read: tryGet(this.store, key) }));
    const yieldIfDue = createYielder();
    const pages: Page[] = [];
    const damages: Damage[] = [];
    for (const { key, read } of reads) {
      const text = await read;
      const page = readPage(group, text);
      if (!page || page.dropped > 0) {
        damages.push({ ...damageOf(key, text, group), inCopy: !!(await copiedPage(this.copy, group, key)) });
      }
      pages.push({ key, records: page?.records ?? [] });
      await yieldIfDue();
    }
    const records = pages.flatMap((page) => page.records);
    const defaults = additions(collection, absentDefaults(collection, records));
    this.groups.set(group, pages);
    if (damages.length > 0) this.damages = [...this.damages, ...damages];
    this.unsaved.push(...defaults);
    return additions(collection, records).concat(defaults);
  }

  /** The last line of defence: commands wait for their partitions, and are refused where there is damage. */
  private writablePages(group: PageGroup): readonly Page[] {
    const pages = this.groups.get(group);
    const damaged = this.damages.some((damage) => [CORE, partitionOfGroup(group)].includes(partitionOfDamage(damage)));
    if (damaged || (!pages && this.catalog.pageCounts.has(group))) throw new Error(`${group} is not writable`);
    return pages ?? [];
  }

  private async write(pages: readonly Write[], catalog: Catalog, onProgress?: OnProgress): Promise<void> {
    const service = serviceTexts(catalog).filter(([key, text]) => this.serviceTexts.get(key) !== text);
    const describing = service.map(([key, text]): Write => {
      const old = this.serviceTexts.get(key) ?? null;
      return { key, before: () => old, after: () => text };
    });
    await this.journal.commit([...pages, ...describing], onProgress);
    for (const [key, text] of service) this.serviceTexts.set(key, text);
    this.catalog = catalog;
  }

  private updateCopy(pages: CopyUpdate): void {
    const { catalog } = this;
    this.copy.update([...pages, [CATALOG_KEY, () => encodeCatalog(catalog)]]);
  }
}
