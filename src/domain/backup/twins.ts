import { byName } from './uniqueNames';
import { nutrientIdentity } from '../commands/nutrients';
import { compareText } from '../lib/objects';
import type { Nutrient, Section } from '../model/records';
import { perGram } from '../model/referenceNutrients';

/** By the id of a file's record, the local record that is the same thing. */
export type Twins<R> = ReadonlyMap<string, R>;

type Likeness<R> = (ours: R, theirs: R) => boolean;

/** Pairs records one to one: by id, then by each likeness in turn. Either phone finds the same pairs. */
function findTwins<R extends { id: string }>(
  local: readonly R[],
  incoming: readonly R[],
  likenesses: readonly Likeness<R>[],
): Twins<R> {
  const inOrder = (records: readonly R[]) => [...records].sort((a, b) => compareText(a.id, b.id));
  const single = new Set(inOrder(local));
  const twins = new Map<string, R>();
  for (const isAlike of [(ours: R, theirs: R) => ours.id === theirs.id, ...likenesses]) {
    for (const theirs of inOrder(incoming).filter(({ id }) => !twins.has(id))) {
      const twin = [...single].find((ours) => isAlike(ours, theirs));
      if (!twin) continue;
      single.delete(twin);
      twins.set(theirs.id, twin);
    }
  }
  return twins;
}

const areMasses = (a: Nutrient, b: Nutrient) => !!perGram(a.unit) && !!perGram(b.unit);
const areLinked = (a: Nutrient, b: Nutrient) => !!a.referenceKey && !!b.referenceKey;

/** Two nutrients that take the same value from the reference are one, however they were renamed. */
export const nutrientTwins = (local: readonly Nutrient[], incoming: readonly Nutrient[]): Twins<Nutrient> =>
  findTwins(local, incoming, [
    (a, b) => nutrientIdentity(a) === nutrientIdentity(b),
    (a, b) => areMasses(a, b) && byName(a) === byName(b) && (!areLinked(a, b) || a.referenceKey === b.referenceKey),
    (a, b) => areMasses(a, b) && areLinked(a, b) && a.referenceKey === b.referenceKey,
  ]);

export const sectionTwins = (local: readonly Section[], incoming: readonly Section[]): Twins<Section> =>
  findTwins(local, incoming, [(a, b) => byName(a) === byName(b)]);
