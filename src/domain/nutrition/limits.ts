import { timeOf } from '../lib/dates';
import { cached, compareText, own, sameData } from '../lib/objects';
import type { Diary } from '../model/diary';
import type { ById, DayType, IsoDate, Limit, LimitHistoryRow, LimitSet, Weekday } from '../model/records';

export type LimitTables = Pick<Diary, 'dayTypeLimits' | 'weekdayRules' | 'limitHistory'>;

export interface AppliedLimit extends Limit {
  from: 'dayType' | 'weekday';
}

export const historyInOrder = cached((history: Diary['limitHistory']): readonly LimitHistoryRow[] =>
  [...history.values()].sort((a, b) => timeOf(a.savedAt) - timeOf(b.savedAt) || compareText(a.id, b.id)),
);

const firstEffectiveDate = cached(
  (history: Diary['limitHistory']) => [...history.values()].map((row) => row.effectiveFrom).sort()[0],
);

export const currentLimits = (tables: Pick<Diary, 'dayTypeLimits' | 'weekdayRules'>): LimitSet => ({
  dayTypeLimits: [...tables.dayTypeLimits.values()],
  weekdayRules: [...tables.weekdayRules.values()],
});

/** Whether a row had taken effect by a date. The first limits also cover the days before them. */
function effectiveBy(history: Diary['limitHistory'], date: IsoDate) {
  const first = firstEffectiveDate(history);
  return (row: LimitHistoryRow) => row.effectiveFrom <= date || row.effectiveFrom === first;
}

const latestFirst = cached((history: Diary['limitHistory']) => [...historyInOrder(history)].reverse());

export function limitSetOn(tables: LimitTables, date: IsoDate, today: IsoDate): LimitSet {
  const { limitHistory } = tables;
  return (date < today && latestFirst(limitHistory).find(effectiveBy(limitHistory, date))) || currentLimits(tables);
}

/** True until the day after the first save: only then does a save reach days already past. */
export function saveReachesPast(history: Diary['limitHistory'], today: IsoDate): boolean {
  return (firstEffectiveDate(history) ?? today) >= today;
}

const ruleOf = (set: LimitSet, weekday: Weekday) => set.weekdayRules.find((rule) => rule.weekday === weekday);

export const usualDayType = (set: LimitSet, weekday: Weekday): DayType => ruleOf(set, weekday)?.dayType ?? 'regular';
export const overridesOf = (set: LimitSet, weekday: Weekday): ById<Limit> => ruleOf(set, weekday)?.override ?? {};
export const limitsOfType = (set: LimitSet, dayType: DayType): ById<Limit> =>
  set.dayTypeLimits.find((row) => row.dayType === dayType)?.limits ?? {};

export const isSet = (limit: Limit | undefined): limit is Limit => limit?.min !== undefined || limit?.max !== undefined;

/** A weekday's override replaces the type's whole pair for that measure. */
export function resolveLimit(
  set: LimitSet,
  weekday: Weekday,
  dayType: DayType,
  measureId: string,
): AppliedLimit | undefined {
  const override = own(overridesOf(set, weekday), measureId);
  if (isSet(override)) return { ...override, from: 'weekday' };
  const limit = own(limitsOfType(set, dayType), measureId);
  return isSet(limit) ? { ...limit, from: 'dayType' } : undefined;
}

/** The date since which a limit has stood unchanged, if the history shows it. */
export function inForceSince(
  history: Diary['limitHistory'],
  day: { date: IsoDate; weekday: Weekday; dayType: DayType },
  measureId: string,
  limit: AppliedLimit,
): IsoDate | undefined {
  let since: IsoDate | undefined;
  for (const row of latestFirst(history).filter(effectiveBy(history, day.date))) {
    if (!sameData(resolveLimit(row, day.weekday, day.dayType, measureId), limit)) break;
    since = row.effectiveFrom;
  }
  return since;
}
