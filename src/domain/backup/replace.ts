import { sameData } from '../lib/objects';
import { forEach, type Work } from '../lib/scheduler';
import { keyOf, recordsOf, type Change, type Diary, type Patch } from '../model/diary';
import { EXPORTED_COLLECTIONS, type AnyRecord, type Collection, type Contents } from '../model/records';

const dateOf = (record: AnyRecord) => ('date' in record ? record.date : undefined);

/** The changes that turn one list of records into another. */
function* difference(collection: Collection, from: readonly AnyRecord[], to: readonly AnyRecord[]): Work<Patch> {
  const leaving = new Map<string, Change>();
  const arriving: Change[] = [];
  yield* forEach(from, (before) => leaving.set(keyOf(collection, before), { collection, before }));
  yield* forEach(to, (after) => {
    const key = keyOf(collection, after);
    const before = leaving.get(key)?.before;
    if (!before || dateOf(before) !== dateOf(after)) return arriving.push({ collection, after });
    leaving.delete(key);
    if (!sameData(before, after)) arriving.push({ collection, before, after });
  });
  return [...leaving.values()].concat(arriving);
}

/** The changes that make a diary hold exactly these contents. */
export function* replacePatch(diary: Diary, contents: Contents): Work<Patch> {
  let patch: Patch = [];
  for (const collection of EXPORTED_COLLECTIONS) {
    patch = patch.concat(yield* difference(collection, recordsOf(diary, collection), contents[collection]));
  }
  return patch;
}
