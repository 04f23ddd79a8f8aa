import { CATALOG_KEY, encodeCatalog, pageKeysOf, serviceTexts, type Catalog } from './catalog';
import { partOfTrouble, troubleWith, type Trouble } from './damage';
import { Journal, type Write } from './journal';
import { openStore, type Opened } from './opening';
import { collectionOf, pageKey, partOfShelf, shelfOfChange, UNDATED_SHELVES, type Shelf } from './pageGroups';
import { encodePage, repack, type Page } from './pages';
import { copiedPage, damagedFile, mendingWrites, readPage } from './repair';
import { SecondCopy, type CopyUpdate } from './secondCopy';
import { tryGet, type Store } from './store';
import { groupBy } from '../domain/lib/objects';
import { createPacer, type OnProgress } from '../domain/lib/scheduler';
import { absentDefaults, additions, type Change, type Patch } from '../domain/model/diary';
import { CORE, FOODS, type Part } from '../domain/model/partitions';

export interface Stores {
  main: Store;
  copy: Store;
}

/** The diary as pages in a store: loads it part by part and commits patches. Commits must not overlap. */
export class DiaryStorage {
  troubles: readonly Trouble[];
  private catalog: Catalog;
  private readonly serviceTexts: Opened['texts'];
  private readonly shelves = new Map<Shelf, readonly Page[]>();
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
    this.troubles = opened.troubles;
  }

  static async open(stores: Stores, onCopied: (upToDate: boolean) => void): Promise<DiaryStorage | 'newer'> {
    const journal = new Journal(stores.main);
    const copy = new SecondCopy(stores.copy, onCopied);
    const opened = await openStore(stores.main, journal, copy);
    return opened === 'newer' ? opened : new DiaryStorage(stores.main, journal, copy, opened);
  }

  /** Every part that has something to load: the core, the foods, then the months from the latest back. */
  parts(): Part[] {
    const stored = [...this.catalog.pageCounts.keys()].map(partOfShelf).sort().reverse();
    return [...new Set([CORE, FOODS, ...stored])];
  }

  get isUnsettled(): boolean {
    return this.journal.isUnsettled;
  }

  get hasAside(): boolean {
    return this.catalog.aside.length > 0;
  }

  /** Reads a part, once. Never rejects: what cannot be read becomes a trouble. */
  async load(part: Part): Promise<Patch> {
    const shelves = [...new Set([...UNDATED_SHELVES, ...this.catalog.pageCounts.keys()])];
    const loaded = await Promise.all(
      shelves.filter((shelf) => partOfShelf(shelf) === part).map((shelf) => this.loadShelf(shelf)),
    );
    return loaded.flat();
  }

  async commit(patch: Patch, onProgress?: OnProgress): Promise<void> {
    const changes = groupBy(this.unsaved.concat(patch), shelfOfChange);
    for (const shelf of UNDATED_SHELVES) {
      if (!this.catalog.pageCounts.has(shelf) && !changes.has(shelf)) changes.set(shelf, []);
    }
    const pace = createPacer();
    const pageCounts = new Map(this.catalog.pageCounts);
    const repacked = new Map<Shelf, Page[]>();
    const writes: Write[] = [];
    for (const [shelf, ofShelf] of changes) {
      const collection = collectionOf(shelf);
      const old = this.writablePages(shelf);
      const newKey = () => {
        const index = pageCounts.get(shelf) ?? 0;
        pageCounts.set(shelf, index + 1);
        return pageKey(shelf, index);
      };
      const pages: Page[] = [];
      for (const page of repack(collection, old, ofShelf, newKey)) {
        const was = old[pages.push(page) - 1];
        if (page === was) continue;
        const before = () => (was ? encodePage(collection, was.records) : null);
        writes.push({ key: page.key, before, after: () => encodePage(collection, page.records) });
        await pace();
      }
      repacked.set(shelf, pages);
    }
    await this.write(writes, { ...this.catalog, pageCounts }, onProgress);
    for (const [shelf, pages] of repacked) this.shelves.set(shelf, pages);
    this.unsaved = [];
    this.updateCopy(writes.map(({ key, after }) => [key, after]));
  }

  /** Ends every trouble, taking pages from the second copy if asked. The diary must then be opened anew. */
  async mend(fromCopy: boolean): Promise<void> {
    const { catalog, writes } = await mendingWrites(this.catalog, this.troubles, fromCopy ? this.copy : undefined);
    await this.write(writes, catalog);
  }

  /** Once everything is loaded: checks the whole second copy, which the system may have purged. */
  async tidy(): Promise<void> {
    if (this.catalog.pageCounts.size === 0) return;
    const troubled = new Set(this.troubles.map(({ key }) => key));
    this.updateCopy(
      [...this.shelves].flatMap(([shelf, pages]) =>
        pages
          .filter(({ key }) => !troubled.has(key))
          .map(({ key, records }) => [key, () => encodePage(collectionOf(shelf), records)] as const),
      ),
    );
    await this.journal.settle();
    await this.journal.tidy();
  }

  damagedFile(): Promise<string> {
    return damagedFile(this.store, this.copy, this.catalog, this.troubles);
  }

  /** Resolves when nothing more will be written. */
  async close(): Promise<void> {
    await this.journal.settle().catch(() => undefined);
    await this.copy.idle();
  }

  private async loadShelf(shelf: Shelf): Promise<Patch> {
    const collection = collectionOf(shelf);
    const reads = pageKeysOf(this.catalog, shelf).map((key) => ({ key, read: tryGet(this.store, key) }));
    const pace = createPacer();
    const pages: Page[] = [];
    const troubles: Trouble[] = [];
    for (const { key, read } of reads) {
      const text = await read;
      const page = readPage(shelf, text);
      if (!page || page.dropped > 0) {
        troubles.push({ ...troubleWith(key, text, shelf), inCopy: !!(await copiedPage(this.copy, shelf, key)) });
      }
      pages.push({ key, records: page?.records ?? [] });
      await pace();
    }
    const records = pages.flatMap((page) => page.records);
    const defaults = additions(collection, absentDefaults(collection, records));
    this.shelves.set(shelf, pages);
    if (troubles.length > 0) this.troubles = [...this.troubles, ...troubles];
    this.unsaved.push(...defaults);
    return additions(collection, records).concat(defaults);
  }

  /** The last line of defence: commands wait for their parts, and are refused where there is trouble. */
  private writablePages(shelf: Shelf): readonly Page[] {
    const pages = this.shelves.get(shelf);
    const troubled = this.troubles.some((trouble) => [CORE, partOfShelf(shelf)].includes(partOfTrouble(trouble)));
    if (troubled || (!pages && this.catalog.pageCounts.has(shelf))) throw new Error(`${shelf} is not writable`);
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
