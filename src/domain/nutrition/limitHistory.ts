import { cellsOf, copyCells, differingCells, existsAmong, hasAnyLimit, setFromCells } from './limitCells';
import { currentLimits, resolveLimit, type AppliedLimit, type LimitTables } from './limits';
import { localDateOf, timeOf, type IsoDate, type Weekday } from '../lib/dates';
import { cached, compareText, sameData } from '../lib/objects';
import type { Diary } from '../model/diary';
import { orderedNutrients } from '../model/measures';
import { type DayType, type LimitHistoryRow, type LimitSet } from '../model/records';

type History = Diary['limitHistory'];
type HistoryTables = Pick<Diary, 'limitHistory' | 'nutrients'>;

export const inSaveOrder = (rows: Iterable<LimitHistoryRow>): LimitHistoryRow[] =>
  [...rows].sort((a, b) => timeOf(a.savedAt) - timeOf(b.savedAt) || compareText(a.id, b.id));

export const historyInOrder = cached((history: History): readonly LimitHistoryRow[] => inSaveOrder(history.values()));

/** The saves from the one that first set a limit. */
const sinceFirstLimit = cached((history: History): readonly LimitHistoryRow[] => {
  const first = historyInOrder(history).findIndex(hasAnyLimit);
  return first < 0 ? [] : historyInOrder(history).slice(first);
});

/** The saves that also cover all earlier dates: those up to the end of the first day that had a limit. */
const firstLimits = cached((history: History): ReadonlySet<LimitHistoryRow> => {
  const firstDay = sinceFirstLimit(history)[0]?.effectiveFrom ?? '';
  const rows = historyInOrder(history).filter((row) => !row.keepsPast && row.effectiveFrom <= firstDay);
  return new Set(rows.slice(0, rows.findLastIndex((row) => row.effectiveFrom === firstDay) + 1));
});

/**
 * What these saves come to, one after another. Each brings only what it changed, so that saves from two phones
 * can stand in one history.
 */
export function replaySaves(rows: readonly LimitHistoryRow[]): LimitSet {
  const start = rows.findLastIndex((row) => !row.changed);
  const whole = rows[start];
  if (whole && start === rows.length - 1) return whole;
  const cells = new Map(whole ? cellsOf(whole) : []);
  for (const row of rows.slice(start + 1)) copyCells(cellsOf(row), cells, row.changed ?? []);
  return setFromCells(cells);
}

const replays = cached((_: History) => new Map<number, LimitSet>());

/** The limits that the history gives a date, if any save had taken effect. The first limits also cover the past. */
export function savedLimitsOn(history: History, date: IsoDate): LimitSet | undefined {
  const first = firstLimits(history);
  const rows = historyInOrder(history).filter((row) => row.effectiveFrom <= date || first.has(row));
  if (rows.length === 0) return undefined;
  // A later date only ever adds rows, so their count says which they are.
  const known = replays(history);
  if (!known.has(rows.length)) known.set(rows.length, replaySaves(rows));
  return known.get(rows.length);
}

export const limitSetOn = (tables: LimitTables, date: IsoDate, today: IsoDate): LimitSet =>
  (date < today && savedLimitsOn(tables.limitHistory, date)) || currentLimits(tables);

/** Whether a save with this date would be one of the first limits, and so cover the days before it too. */
export const saveReachesPast = (history: History, from: IsoDate, today: IsoDate): boolean =>
  sinceFirstLimit(history).every(
    (row) => row.effectiveFrom === from && (from === today || localDateOf(row.savedAt) === today),
  );

/** The cells whose latest change is dated after today, each with that date. */
export function cellsDatedAhead({ limitHistory, nutrients }: HistoryTables, today: IsoDate): Map<string, IsoDate> {
  const ahead = new Map<string, IsoDate>();
  const rows = historyInOrder(limitHistory);
  const due = rows.filter((row) => row.effectiveFrom <= today);
  if (due.length === rows.length) return ahead;
  const exists = existsAmong(orderedNutrients(nutrients));
  const dueCells = cellsOf(replaySaves(due));
  for (const row of rows) {
    if (!row.changed) ahead.clear();
    for (const key of row.changed ?? differingCells(dueCells, cellsOf(row))) {
      if (row.effectiveFrom > today && exists(key)) ahead.set(key, row.effectiveFrom);
      else ahead.delete(key);
    }
  }
  return ahead;
}

/** Whether a date is before today, the last save's or a current limit's. */
export function isBackdated(tables: HistoryTables, from: IsoDate, today: IsoDate): boolean {
  const lastSave = historyInOrder(tables.limitHistory).at(-1)?.effectiveFrom ?? today;
  return [today, lastSave, ...cellsDatedAhead(tables, today).values()].some((date) => from < date);
}

/** The date since which a limit has stood unchanged, if the history shows it. */
export function inForceSince(
  history: History,
  day: { date: IsoDate; weekday: Weekday; dayType: DayType },
  measureId: string,
  limit: AppliedLimit,
): IsoDate | undefined {
  const dates = [...new Set(sinceFirstLimit(history).map((row) => row.effectiveFrom))];
  const reached = dates.filter((date) => date <= day.date);
  const latestFirst = reached.length > 0 ? reached.sort().reverse() : dates.slice(0, 1);
  let since: IsoDate | undefined;
  for (const date of latestFirst) {
    const set = savedLimitsOn(history, date);
    if (!set || !sameData(resolveLimit(set, day.weekday, day.dayType, measureId), limit)) break;
    since = date;
  }
  return since;
}
