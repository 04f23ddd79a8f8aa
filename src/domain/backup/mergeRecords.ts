import { timeOf } from '../lib/dates';
import { own, withValues, type ById } from '../lib/objects';
import { type DiaryDay, type Entry, type Food, type Stamped } from '../model/records';
import { validateRecord } from '../model/schemas';
import { sourceKey } from '../model/source';
import { withDismissed } from '../nutrition/plan';
import { isPartial } from '../nutrition/totals';

/** The ids of the nutrients that each side has. */
export interface KnownNutrients {
  ours: ReadonlySet<string>;
  theirs: ReadonlySet<string>;
}

/**
 * The later-changed of two versions, or ours on a tie. A blank in it is the user's own only if the user changed
 * it later than the other, on a phone that had that nutrient.
 */
function contest<R extends Stamped>(ours: R, theirs: R, known: KnownNutrients, tieBreak = 0) {
  const lead = timeOf(theirs.updatedAt) - timeOf(ours.updatedAt);
  const theirsWins = (lead || tieBreak) > 0;
  const knownToWinner = theirsWins ? known.theirs : known.ours;
  return {
    winner: theirsWins ? theirs : ours,
    loser: theirsWins ? ours : theirs,
    isDeliberateBlank: (id: string) => lead !== 0 && knownToWinner.has(id),
  };
}

const valuesOnlyIn = (values: ById<number>, other: ById<number>) =>
  Object.entries(values).filter(([id]) => own(other, id) === undefined);

export const resolveFood =
  (known: KnownNutrients) =>
  (ours: Food, theirs: Food): Food => {
    const { winner, loser, isDeliberateBlank } = contest(ours, theirs, known);
    const kept = valuesOnlyIn(loser.per100, winner.per100).filter(([id]) => !isDeliberateBlank(id));
    return kept.length === 0 ? winner : { ...winner, per100: withValues(winner.per100, kept) };
  };

export function resolveEntry(known: KnownNutrients, foods: readonly Food[]) {
  const foodsById = new Map(foods.map((food) => [food.id, food]));
  return (ours: Entry, theirs: Entry): Entry => {
    const laterPlan = timeOf(theirs.plannedAt) - timeOf(ours.plannedAt);
    const { winner, loser, isDeliberateBlank } = contest(ours, theirs, known, laterPlan);
    if (sourceKey(winner) !== sourceKey(loser)) return winner;
    // A value that the food still has was filled in from it, on the other phone.
    const food = foodsById.get(winner.foodId ?? '');
    const kept = valuesOnlyIn(loser.nutrients, winner.nutrients).filter(
      ([id, value]) => !isDeliberateBlank(id) || own(food?.per100, id) === value,
    );
    const takesPrice = winner.price === undefined && loser.price !== undefined && loser.price === food?.pricePer100;
    if (kept.length === 0 && !takesPrice) return winner;
    const partial = [...(winner.partial ?? []), ...kept.map(([id]) => id).filter((id) => isPartial(loser, id))];
    return {
      ...winner,
      nutrients: withValues(winner.nutrients, kept),
      ...(takesPrice && { price: loser.price }),
      ...(partial.length > 0 && { partial }),
    };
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

/** A planned entry that nobody touched yields to its removal on either phone. */
export function withoutDismissed(entries: readonly Entry[], days: readonly DiaryDay[]): Entry[] {
  const dismissed = new Set(days.flatMap((day) => day.dismissed ?? []));
  return entries.filter((entry) => entry.updatedAt || !dismissed.has(entry.id));
}
