import { decodePage, encodePage, pageEnd, type DecodedPage } from './pages';
import { putAll, removeAll, tryGet, tryKeys, type Store } from './store';
import { refuse } from '../domain/lib/refusal';
import { createYielder, type OnProgress } from '../domain/lib/scheduler';
import { absentDefaults, buildContents, deviceOf, recordsOf, type Diary } from '../domain/model/diary';
import { EXPORTED_COLLECTIONS, type Collection, type Contents, type RestorePoint } from '../domain/model/records';

// There are two slots, so that an import which fails leaves the previous one's restore point whole.
const PREFIX = 'beforeImport/';
const prefixOf = (slot: RestorePoint['slot']) => PREFIX + slot;

/** Saves the whole diary aside. It counts only once a commit records the returned point. */
export async function writeRestorePoint(store: Store, diary: Diary, onProgress?: OnProgress): Promise<RestorePoint> {
  const slot = deviceOf(diary).beforeImport?.slot === 0 ? 1 : 0;
  const lists = EXPORTED_COLLECTIONS.map((collection) => ({ collection, records: recordsOf(diary, collection) }));
  const yieldIfDue = createYielder();
  const pages: (() => string)[] = [];
  for (const { collection, records } of lists) {
    for (let start = 0; start < records.length;) {
      const page = records.slice(start, pageEnd(records, start));
      pages.push(() => encodePage(collection, { records: page, revision: 1 }));
      start += page.length;
      await yieldIfDue();
    }
  }
  await putAll(store, [...pages.entries()], ([index, text]) => [`${prefixOf(slot)}/${index}`, text()], onProgress);
  return { slot, pages: pages.length };
}

export async function readRestorePoint(store: Store, point: RestorePoint, onProgress?: OnProgress): Promise<Contents> {
  const yieldIfDue = createYielder();
  const pages: DecodedPage[] = [];
  while (pages.length < point.pages) {
    const page = decodePage((await tryGet(store, `${prefixOf(point.slot)}/${pages.length}`)) ?? '');
    if (!page?.isSound) refuse('Импорт не отменён: не удалось прочитать прежние данные');
    pages.push(page);
    onProgress?.(pages.length / point.pages);
    await yieldIfDue();
  }
  return buildContents((collection) => {
    const records = pages.flatMap((page) => (page.collection === collection ? page.records : []));
    return records.concat(absentDefaults<Collection>(collection, records)) as never;
  });
}

/** Leftovers are harmless, so a failure is not reported. */
export async function sweepRestorePoints(store: Store, keep: RestorePoint | undefined): Promise<void> {
  const isKept = (key: string) => keep && key.startsWith(`${prefixOf(keep.slot)}/`);
  const keys = (await tryKeys(store)) ?? [];
  await removeAll(
    store,
    keys.filter((key) => key.startsWith(PREFIX) && !isKept(key)),
  ).catch(() => undefined);
}
