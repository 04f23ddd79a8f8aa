import { compareFilled } from './mergeFills';
import { isComplete, retake, snapshotsOf, valueIn } from '../commands/retake';
import { timeOf } from '../lib/dates';
import { NOISE } from '../lib/numbers';
import { own, sameData, withValues } from '../lib/objects';
import { COST } from '../model/measures';
import { type DiaryDay, type Entry, type Food, type Stamped } from '../model/records';
import { validateRecord } from '../model/schemas';
import { sourceKey, type FoodBase } from '../model/source';
import { withDismissed } from '../nutrition/plan';

/** Since when each side has had each of its measures. */
export type KnownSince = Record<'ours' | 'theirs', ReadonlyMap<string, number>>;

/**
 * The later-changed of two versions, or ours on a tie. A blank in it is the user's own only if the user changed
 * it later than the other, on a phone that then had that nutrient.
 */
function contest<R extends Stamped>(ours: R, theirs: R, known: KnownSince, tieBreak = 0) {
  const lead = timeOf(theirs.updatedAt) - timeOf(ours.updatedAt);
  const [winner, loser, since] = (lead || tieBreak) > 0 ? [theirs, ours, known.theirs] : [ours, theirs, known.ours];
  return {
    winner,
    loser,
    isTie: (lead || tieBreak) === 0,
    isDeliberateBlank: (id: string) => lead !== 0 && (since.get(id) ?? Infinity) <= timeOf(winner.updatedAt),
  };
}

export const resolveFood =
  (known: KnownSince) =>
  (ours: Food, theirs: Food): Food => {
    const { winner, loser, isDeliberateBlank } = contest(ours, theirs, known);
    const isKept = (id: string) => own(winner.per100, id) === undefined && !isDeliberateBlank(id);
    const kept = Object.entries(loser.per100).filter(([id]) => isKept(id));
    if (kept.length === 0) return winner;
    const typed = [...new Set([...(winner.typed ?? []), ...(loser.typed ?? []).filter(isKept)])];
    return { ...winner, per100: withValues(winner.per100, kept), ...(typed.length > 0 && { typed }) };
  };

/** A value that went to another unit and back may differ in its last digits. */
const isSame = (a: number, b: number | undefined) => b !== undefined && Math.abs(a - b) <= NOISE * Math.max(a, b);

const haveSameValues = (a: Entry, b: Entry) =>
  a.price === b.price && sameData(a.partial, b.partial) && sameData(a.nutrients, b.nutrients);

/** Filling blanks sets no stamp, so the version that wins still takes what was filled into the other. */
export function resolveEntry(known: KnownSince, base: FoodBase) {
  const snapshotOf = snapshotsOf(base);
  return (ours: Entry, theirs: Entry): Entry => {
    const { winner, loser, isTie, isDeliberateBlank } = contest(ours, theirs, known, compareFilled(ours, theirs));
    if (haveSameValues(winner, loser) || sourceKey(winner) !== sourceKey(loser)) return winner;

    function isInBase(id: string, value: number): boolean {
      const fresh = snapshotOf(winner);
      return isSame(value, fresh && valueIn(fresh, id));
    }

    function isBetterInLoser(id: string): boolean {
      const [held, offered] = [valueIn(winner, id), valueIn(loser, id)];
      if (offered === undefined) return false;
      const gain = held === undefined ? 1 : Number(isComplete(loser, id)) - Number(isComplete(winner, id));
      if (held === undefined || gain !== 0) return gain > 0 && (!isDeliberateBlank(id) || isInBase(id, offered));
      if (!isTie || winner.weightUnknown || isSame(held, offered)) return false;
      // Each phone filled the blank in its own way, and both must make the same choice.
      return isInBase(id, offered) || (!isInBase(id, held) && offered > held);
    }

    return retake(winner, loser, [...Object.keys(loser.nutrients), COST].filter(isBetterInLoser));
  };
}

const typeAge = (day: DiaryDay) => timeOf(day.typeChangedAt ?? (day.dayType && day.updatedAt));

/** The later choice of type, with the marks of both: a day that either filled or emptied is not filled again. */
export function resolveDay(ours: DiaryDay, theirs: DiaryDay): DiaryDay {
  const lead = timeOf(theirs.updatedAt) - timeOf(ours.updatedAt);
  const typeLead = typeAge(theirs) - typeAge(ours) || Number(!!theirs.dayType) - Number(!!ours.dayType) || lead;
  const day = {
    ...(typeLead > 0 ? theirs : ours),
    filledFromPlan: ours.filledFromPlan || theirs.filledFromPlan,
    emptied: ours.emptied || theirs.emptied,
    updatedAt: (lead > 0 ? theirs : ours).updatedAt,
  };
  return validateRecord('days', withDismissed(day, [...(ours.dismissed ?? []), ...(theirs.dismissed ?? [])]));
}
