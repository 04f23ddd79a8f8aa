import type { Catalog } from './catalog';
import type { Damage } from './damage';
import type { Write } from './journal';
import { collectionOf, pageKey, type PageGroup } from './pageGroups';
import { decodePage, encodePage } from './pages';
import type { SecondCopy } from './secondCopy';
import { parseJson, tryGet, type Store } from './store';
import { keyOf } from '../domain/model/diary';
import type { AnyRecord } from '../domain/model/records';

/** A page's valid records, if the text is a page of this group's collection at all. */
export function readPage(group: PageGroup, text: string | null | undefined) {
  const page = decodePage(text ?? '');
  return page?.collection === collectionOf(group) ? page : undefined;
}

export const copiedPage = async (copy: SecondCopy, group: PageGroup, key: string) =>
  readPage(group, await copy.get(key).catch(() => null));

function united(group: PageGroup, salvaged: readonly AnyRecord[], copied: readonly AnyRecord[]): AnyRecord[] {
  const collection = collectionOf(group);
  return [...new Map([...copied, ...salvaged].map((record) => [keyOf(collection, record), record])).values()];
}

/**
 * The writes that end every damage. A malformed text is copied to a `damaged/` key. A page that could not be
 * read may come back, so its key is set aside as it is and the group goes on under a new one.
 */
export async function repairWrites(old: Catalog, damages: readonly Damage[], copy: SecondCopy | undefined) {
  const pageCounts = new Map(old.pageCounts);
  const aside = [...old.aside];
  const writes: Write[] = [];
  const write = (key: string, before: string | undefined, after: string) =>
    writes.push({ key, before: () => before ?? null, after: () => after });

  for (const { key, kind, group, text } of damages) {
    if (text !== undefined) {
      const asideKey = `damaged/${aside.length}`;
      aside.push(asideKey);
      write(asideKey, undefined, JSON.stringify({ key, text }));
    }
    if (!group) continue;

    const copied = copy && (await copiedPage(copy, group, key));
    const records = united(group, readPage(group, text)?.records ?? [], copied?.records ?? []);
    const repaired = encodePage(collectionOf(group), records);
    if (kind === 'malformed' || (kind === 'missing' && copied)) {
      write(key, text, repaired);
    } else {
      const count = pageCounts.get(group) ?? 0;
      aside.push(key);
      pageCounts.set(group, count + 1);
      write(pageKey(group, count), undefined, repaired);
    }
  }
  return { catalog: { pageCounts, aside }, writes };
}

/** Everything damaged, as one file for someone who can repair it by hand. */
export async function damagedFile(store: Store, copy: SecondCopy, catalog: Catalog, damages: readonly Damage[]) {
  const found: unknown[] = damages.map(({ key, text }) => ({ key, text: text ?? null }));
  for (const key of catalog.aside) {
    const text = (await tryGet(store, key)) ?? (await copy.get(key).catch(() => null));
    found.push((key.startsWith('damaged/') && parseJson(text ?? '')) || { key, text });
  }
  return JSON.stringify(found, null, 2);
}
