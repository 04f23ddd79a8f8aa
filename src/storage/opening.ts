import {
  CATALOG_KEY,
  decodeCatalog,
  EMPTY_CATALOG,
  SPARE_CATALOG_KEY,
  VERSION_KEY,
  versionIn,
  type Catalog,
} from './catalog';
import { damageOf, type Damage } from './damage';
import { JOURNAL_KEY, type Journal } from './journal';
import type { SecondCopy } from './secondCopy';
import { tryGet, type Store } from './store';
import { SCHEMA_VERSION } from '../domain/model/migrations';

export interface Opened {
  catalog: Catalog;
  /** What the version key and the catalogs hold now. */
  texts: Map<string, string | null>;
  damages: Damage[];
}

const SERVICE_KEYS = [VERSION_KEY, CATALOG_KEY, SPARE_CATALOG_KEY];
const isNewer = (text: string | null | undefined) => (versionIn(text) ?? 0) > SCHEMA_VERSION;

/** Finds out what is stored, rolling back an unfinished commit first. Rejects if that cannot be known. */
export async function openStore(store: Store, journal: Journal, copy: SecondCopy): Promise<Opened | 'newer'> {
  const [unfinished, ...texts] = await Promise.all([
    store.get(JOURNAL_KEY),
    ...SERVICE_KEYS.map((key) => tryGet(store, key)),
  ]);
  if (texts.some(isNewer)) return 'newer';
  if (unfinished !== null && (await journal.recover(unfinished))) return openStore(store, journal, copy);

  const [versionText, catalogText, spareText] = texts;
  const mainCatalog = decodeCatalog(catalogText ?? '');
  const spareCatalog = decodeCatalog(spareText ?? '');
  const damages: Damage[] = [];
  if (!versionIn(versionText)) damages.push(damageOf(VERSION_KEY, versionText));
  if (!mainCatalog) damages.push(damageOf(CATALOG_KEY, catalogText));
  if (!spareCatalog) damages.push(damageOf(SPARE_CATALOG_KEY, spareText));
  if (unfinished !== null) damages.push(damageOf(JOURNAL_KEY, unfinished));
  const known = new Map(SERVICE_KEYS.map((key, index) => [key, texts[index] ?? null]));

  let catalog = mainCatalog ?? spareCatalog;
  if (!catalog) {
    // After a wipe only the second copy knows what there was, and every page then turns out to be missing.
    const copied = await copy.get(CATALOG_KEY);
    if (isNewer(copied)) return 'newer';
    if (copied === null && texts.every((text) => text === null))
      return { catalog: EMPTY_CATALOG, texts: known, damages: [] };
    catalog = decodeCatalog(copied ?? '');
  }
  if (!catalog) throw new Error('No catalog can be read');
  return { catalog, texts: known, damages };
}
