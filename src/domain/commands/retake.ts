import { NOISE, within } from '../lib/numbers';
import { own } from '../lib/objects';
import { BOUNDS } from '../model/bounds';
import { COST } from '../model/measures';
import type { Snapshot, Source } from '../model/records';
import { sourceKey, type FoodBase } from '../model/source';
import { freshSnapshot } from '../nutrition/snapshots';

export const valueIn = (snapshot: Snapshot, id: string): number | undefined =>
  id === COST ? snapshot.price : own(snapshot.nutrients, id);

export const isComplete = (snapshot: Snapshot, id: string): boolean =>
  valueIn(snapshot, id) !== undefined && !snapshot.partial?.includes(id);

export function sameValue(a: Snapshot, b: Snapshot, id: string): boolean {
  const [first, second] = [valueIn(a, id), valueIn(b, id)];
  if (first === undefined || second === undefined) return first === second;
  return Math.abs(first - second) <= NOISE && isComplete(a, id) === isComplete(b, id);
}

/** An entry keeps no recipe, so this is how a meal is known to be the one that was eaten. Its price may have moved. */
export const isSameRecipe = (entry: Snapshot, ...versions: Snapshot[]): boolean =>
  Object.keys(entry.nutrients).every(
    (id) => !isComplete(entry, id) || versions.some((meal) => sameValue(entry, meal, id)),
  );

/** `freshSnapshot`, worked out once for each food or meal. */
export function snapshotsOf(base: FoodBase): (source: Source) => Snapshot | undefined {
  const known = new Map<string, Snapshot | undefined>();
  return (source) => {
    const key = sourceKey(source);
    if (!known.has(key)) known.set(key, freshSnapshot(base, source));
    return known.get(key);
  };
}

/** The entry with just these measures as `fresh` has them, or the entry itself if it can take none. */
export function retake<S extends Snapshot>(entry: S, fresh: Snapshot, measureIds: readonly string[]): S {
  const taken = measureIds.filter((id) => within(valueIn(fresh, id) ?? 0, BOUNDS.value));
  if (taken.length === 0) return entry;
  const holderOf = (id: string) => (taken.includes(id) ? fresh : entry);
  const values = [...new Set([...Object.keys(entry.nutrients), ...taken])].flatMap((id) => {
    const value = own(holderOf(id).nutrients, id);
    return value === undefined ? [] : [[id, value] as const];
  });
  const partial = [...values.map(([id]) => id), COST].filter((id) => holderOf(id).partial?.includes(id));
  const next: S = { ...entry, nutrients: Object.fromEntries(values), price: holderOf(COST).price, partial };
  if (next.price === undefined) delete next.price;
  if (partial.length === 0) delete next.partial;
  return next;
}
