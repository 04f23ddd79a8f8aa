import { decodePage, encodePage, pageEnd, type DecodedPage } from './pages';
import { sweep, tryGet, type Store } from './store';
import { refuse } from '../domain/lib/refusal';
import { createYielder, type OnProgress } from '../domain/lib/scheduler';
import { absentDefaults, buildContents, deviceOf, recordsOf, type Diary } from '../domain/model/diary';
import { EXPORTED_COLLECTIONS, type Collection, type Contents, type RestorePoint } from '../domain/model/records';

// There are two slots, so that an import which fails leaves the previous one's restore point whole.
const SLOTS = [0, 1] as const;
const prefixOf = (slot: RestorePoint['slot']) => `beforeImport/${slot}`;

/** Saves the whole diary aside. It counts only once a commit records the returned point. */
export async function writeRestorePoint(store: Store, diary: Diary, onProgress?: OnProgress): Promise<RestorePoint> {
  const slot = deviceOf(diary).beforeImport?.slot === 0 ? 1 : 0;
  const lists = EXPORTED_COLLECTIONS.map((collection) => ({ collection, records: recordsOf(diary, collection) }));
  const total = lists.reduce((sum, { records }) => sum + records.length, 0);
  const yieldIfDue = createYielder();
  let pages = 0;
  let done = 0;
  for (const { collection, records } of lists) {
    for (let start = 0; start < records.length;) {
      const page = records.slice(start, pageEnd(records, start));
      await store.set(`${prefixOf(slot)}/${pages++}`, encodePage(collection, page));
      start += page.length;
      onProgress?.((done += page.length) / total);
      await yieldIfDue();
    }
  }
  return { slot, pages };
}

export async function readRestorePoint(store: Store, point: RestorePoint, onProgress?: OnProgress): Promise<Contents> {
  const yieldIfDue = createYielder();
  const pages: DecodedPage[] = [];
  while (pages.length < point.pages) {
    const page = decodePage((await tryGet(store, `${prefixOf(point.slot)}/${pages.length}`)) ?? '');
    if (!page || page.dropped > 0) refuse('Импорт не отменён: не удалось прочитать прежние данные');
    onProgress?.(pages.push(page) / point.pages);
    await yieldIfDue();
  }
  return buildContents((collection) => {
    const records = pages.flatMap((page) => (page.collection === collection ? page.records : []));
    return records.concat(absentDefaults<Collection>(collection, records)) as never;
  });
}

export async function sweepRestorePoints(store: Store, keep: RestorePoint | undefined): Promise<void> {
  for (const slot of SLOTS) {
    if (slot !== keep?.slot) await sweep(store, prefixOf(slot));
  }
}
