import type { Catalog } from './catalog';
import type { Trouble } from './damage';
import type { Write } from './journal';
import { collectionOf, pageKey, type Shelf } from './pageGroups';
import { decodePage, encodePage } from './pages';
import type { SecondCopy } from './secondCopy';
import { parseJson, tryGet, type Store } from './store';
import { keyOf } from '../domain/model/diary';
import type { AnyRecord } from '../domain/model/records';

/** A page's valid records, if the text is a page of this shelf's collection at all. */
export function readPage(shelf: Shelf, text: string | null | undefined) {
  const page = decodePage(text ?? '');
  return page?.collection === collectionOf(shelf) ? page : undefined;
}

export const copiedPage = async (copy: SecondCopy, shelf: Shelf, key: string) =>
  readPage(shelf, await copy.get(key).catch(() => null));

function united(shelf: Shelf, salvaged: readonly AnyRecord[], copied: readonly AnyRecord[]): AnyRecord[] {
  const collection = collectionOf(shelf);
  return [...new Map([...copied, ...salvaged].map((record) => [keyOf(collection, record), record])).values()];
}

/**
 * The writes that end every trouble. A malformed text is copied to a `damaged/` key. A page that could not be
 * read may come back, so its key is set aside as it is and the shelf goes on under a new one.
 */
export async function mendingWrites(old: Catalog, troubles: readonly Trouble[], copy: SecondCopy | undefined) {
  const pageCounts = new Map(old.pageCounts);
  const aside = [...old.aside];
  const writes: Write[] = [];
  const write = (key: string, before: string | undefined, after: string) =>
    writes.push({ key, before: () => before ?? null, after: () => after });

  for (const { key, kind, shelf, text } of troubles) {
    if (text !== undefined) {
      const asideKey = `damaged/${aside.length}`;
      aside.push(asideKey);
      write(asideKey, undefined, JSON.stringify({ key, text }));
    }
    if (!shelf) continue;

    const copied = copy && (await copiedPage(copy, shelf, key));
    const records = united(shelf, readPage(shelf, text)?.records ?? [], copied?.records ?? []);
    const mended = encodePage(collectionOf(shelf), records);
    if (kind === 'malformed' || (kind === 'missing' && copied)) {
      write(key, text, mended);
    } else {
      const count = pageCounts.get(shelf) ?? 0;
      aside.push(key);
      pageCounts.set(shelf, count + 1);
      write(pageKey(shelf, count), undefined, mended);
    }
  }
  return { catalog: { pageCounts, aside }, writes };
}

/** Everything damaged, as one file for someone who can repair it by hand. */
export async function damagedFile(store: Store, copy: SecondCopy, catalog: Catalog, troubles: readonly Trouble[]) {
  const found: unknown[] = troubles.map(({ key, text }) => ({ key, text: text ?? null }));
  for (const key of catalog.aside) {
    const text = (await tryGet(store, key)) ?? (await copy.get(key).catch(() => null));
    found.push((key.startsWith('damaged/') && parseJson(text ?? '')) || { key, text });
  }
  return JSON.stringify(found, null, 2);
}
