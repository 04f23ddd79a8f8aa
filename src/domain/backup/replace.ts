import { keyOf, recordsOf, type Change, type Diary, type Patch } from '../diary';
import { sameData } from '../objects';
import { isDated } from '../parts';
import { EXPORTED_COLLECTIONS, type Collection, type Contents, type Records } from '../records';

export const byKey = <C extends Collection>(collection: C, records: readonly Records[C][]) =>
  new Map(records.map((record) => [keyOf(collection, record), record]));

/** The changes that turn one list of records into another. */
export function difference<C extends Collection>(
  collection: C,
  from: readonly Records[C][],
  to: readonly Records[C][],
): Change<C>[] {
  const dateOf = (record: Records[C]) => isDated(collection) && (record as { date: string }).date;
  const leaving = byKey(collection, from);
  const arriving: Change<C>[] = [];
  for (const after of to) {
    const key = keyOf(collection, after);
    const before = leaving.get(key);
    if (!before || dateOf(before) !== dateOf(after)) {
      arriving.push({ collection, after });
      continue;
    }
    leaving.delete(key);
    if (!sameData(before, after)) arriving.push({ collection, before, after });
  }
  return [...leaving.values()].map((before): Change<C> => ({ collection, before })).concat(arriving);
}

export const replacePatch = (diary: Diary, contents: Contents): Patch =>
  EXPORTED_COLLECTIONS.flatMap((collection) =>
    difference(collection, recordsOf(diary, collection), contents[collection]),
  );
