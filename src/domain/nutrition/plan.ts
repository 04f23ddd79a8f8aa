import { freshPortion, GONE_FOOD } from './snapshots';
import { addDays, weekdayOf } from '../lib/dates';
import { byOrder } from '../lib/objects';
import { entriesOn, settingsOf, type Diary } from '../model/diary';
import type { IsoDate, PlanEntry, Portion, Weekday } from '../model/records';
import { kindOf, type FoodBase } from '../model/source';

const AUTO_FILL_DAYS_BACK = 7;

export const planOf = (diary: Pick<Diary, 'planEntries'>, weekday: Weekday): PlanEntry[] =>
  [...diary.planEntries.values()].filter((entry) => entry.weekday === weekday).sort(byOrder);

/** A plan entry with its food's values as they are now. A plan holds no snapshots. */
export interface PlannedPortion extends PlanEntry, Portion {
  gone: boolean;
}

export function plannedPortions(diary: FoodBase & Pick<Diary, 'planEntries'>, weekday: Weekday): PlannedPortion[] {
  return planOf(diary, weekday).map((entry) => {
    const fresh = freshPortion(diary, entry, entry.grams);
    const name = kindOf(entry) === 'meal' ? 'Удалённое блюдо' : GONE_FOOD;
    return { ...entry, ...(fresh ?? { name, nutrients: {} }), gone: !fresh };
  });
}

export function isDueForAutoFill(diary: Diary, date: IsoDate, today: IsoDate): boolean {
  const day = diary.days.get(date);
  return (
    settingsOf(diary).autoFill &&
    entriesOn(diary, date).length === 0 &&
    !day?.filledFromPlan &&
    !day?.emptied &&
    date >= addDays(today, -AUTO_FILL_DAYS_BACK) &&
    planOf(diary, weekdayOf(date)).length > 0
  );
}
