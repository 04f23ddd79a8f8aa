import { cellsOf, copyCells, hasAnyLimit, setFromCells } from './limitCells';
import { currentLimits, resolveLimit, type AppliedLimit, type LimitTables } from './limits';
import { timeOf, type IsoDate, type Weekday } from '../lib/dates';
import { cached, compareText, sameData } from '../lib/objects';
import type { Diary } from '../model/diary';
import { type DayType, type LimitHistoryRow, type LimitSet } from '../model/records';

type History = Diary['limitHistory'];

export const inSaveOrder = (rows: Iterable<LimitHistoryRow>): LimitHistoryRow[] =>
  [...rows].sort((a, b) => timeOf(a.savedAt) - timeOf(b.savedAt) || compareText(a.id, b.id));

export const historyInOrder = cached((history: History): readonly LimitHistoryRow[] => inSaveOrder(history.values()));

/** The day on which a limit was first set. A blank save does not count. */
const firstDayOfLimits = cached((history: History) => historyInOrder(history).find(hasAnyLimit)?.effectiveFrom);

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
  const first = firstDayOfLimits(history);
  const ordered = historyInOrder(history);
  const lastOfFirstDay = ordered.findLastIndex((row) => row.effectiveFrom === first);
  const rows = ordered.filter(
    (row, index) => row.effectiveFrom <= date || (index <= lastOfFirstDay && row.effectiveFrom <= (first ?? '')),
  );
  if (rows.length === 0) return undefined;
  // A later date only ever adds rows, so their count says which they are.
  const known = replays(history);
  if (!known.has(rows.length)) known.set(rows.length, replaySaves(rows));
  return known.get(rows.length);
}

export const limitSetOn = (tables: LimitTables, date: IsoDate, today: IsoDate): LimitSet =>
  (date < today && savedLimitsOn(tables.limitHistory, date)) || currentLimits(tables);

/** True until the day after the first limits: only then does a save reach days already past. */
export const saveReachesPast = (history: History, today: IsoDate): boolean =>
  (firstDayOfLimits(history) ?? today) === today;

/** The date since which a limit has stood unchanged, if the history shows it. */
export function inForceSince(
  history: History,
  day: { date: IsoDate; weekday: Weekday; dayType: DayType },
  measureId: string,
  limit: AppliedLimit,
): IsoDate | undefined {
  const first = firstDayOfLimits(history) ?? day.date;
  const dates = new Set(historyInOrder(history).map((row) => row.effectiveFrom));
  const latestFirst = [...dates]
    .filter((date) => date === first || (date > first && date <= day.date))
    .sort()
    .reverse();
  let since: IsoDate | undefined;
  for (const date of latestFirst) {
    const set = savedLimitsOn(history, date);
    if (!set || !sameData(resolveLimit(set, day.weekday, day.dayType, measureId), limit)) break;
    since = date;
  }
  return since;
}
