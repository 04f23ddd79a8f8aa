import { timeOf, type Timestamp } from '../lib/dates';
import { DEFAULTS } from '../model/defaults';
import { keyOf } from '../model/diary';
import { type Contents, type DayType, type Limit, type LimitHistoryRow, type Records } from '../model/records';
import { validateRecord } from '../model/schemas';
import { cellsOf, copyCells, differingCells, existsAmong, setFromCells, splitCellKey } from '../nutrition/limitCells';
import { inSaveOrder } from '../nutrition/limitHistory';

type Limits = Pick<Contents, 'dayTypeLimits' | 'weekdayRules' | 'limitHistory'>;

/** One phone's saves in order, each with the cells that it changed, which a version 1 row does not list. */
function readSaves({ limitHistory }: Limits) {
  const cells = new Map<string, Limit | DayType>();
  const saves = inSaveOrder(limitHistory).map((row) => {
    const saved = cellsOf(row);
    const existed = row.nutrients && existsAmong([...DEFAULTS.nutrients, ...row.nutrients]);
    const changed =
      row.changed ?? differingCells(cells, saved).filter((key) => saved.has(key) || (existed?.(key) ?? true));
    copyCells(saved, cells, changed);
    return { ...row, changed };
  });
  return { saves, cells };
}

/** When a phone last changed each cell. A change that its history lacks dates from its record's stamp. */
function changeTimes(side: Contents): Map<string, number> {
  const { saves, cells } = readSaves(side);
  const times = new Map(saves.flatMap((row) => row.changed.map((key) => [key, timeOf(row.savedAt)] as const)));
  const stamps = new Map<string, Timestamp | undefined>([
    ...side.dayTypeLimits.map((row) => [row.dayType, row.updatedAt] as const),
    ...side.weekdayRules.map((rule) => [String(rule.weekday), rule.updatedAt] as const),
  ]);
  for (const key of differingCells(cells, cellsOf(side))) {
    times.set(key, Math.max(timeOf(stamps.get(splitCellKey(key).scope)), (times.get(key) ?? -Infinity) + 1));
  }
  const exists = existsAmong(side.nutrients);
  return new Map([...times].filter(([key]) => exists(key)));
}

/** Every save of both phones. Where each has saves of its own, those must say what they changed. */
function mergeHistory(local: Limits, incoming: Limits): LimitHistoryRow[] {
  const [ourIds, theirIds] = [local, incoming].map((side) => new Set(side.limitHistory.map(({ id }) => id)));
  const onlyOurs = readSaves(local).saves.filter(({ id }) => !theirIds?.has(id));
  const onlyTheirs = readSaves(incoming).saves.filter(({ id }) => !ourIds?.has(id));
  const diverged = onlyOurs.length > 0 && onlyTheirs.length > 0;
  const rows = new Map<string, LimitHistoryRow>();
  for (const row of [
    ...local.limitHistory,
    ...incoming.limitHistory,
    ...(diverged ? [...onlyOurs, ...onlyTheirs] : []),
  ]) {
    const known = rows.get(row.id);
    if (!known || (row.changed && !known.changed)) rows.set(row.id, row);
  }
  return [...rows.values()];
}

/** The merged record with the later of the two stamps, or a side's own record if it says the same. */
function stamped<C extends 'dayTypeLimits' | 'weekdayRules'>(
  collection: C,
  merged: Records[C],
  sides: readonly Limits[],
) {
  const versions = sides
    .flatMap((side) => side[collection] as readonly Records[C][])
    .filter((record) => keyOf(collection, record) === keyOf(collection, merged))
    .sort((a, b) => timeOf(b.updatedAt) - timeOf(a.updatedAt));
  const cellsIn = (record: Records[C]) => cellsOf({ dayTypeLimits: [], weekdayRules: [], [collection]: [record] });
  const same = versions.find((record) => differingCells(cellsIn(record), cellsIn(merged)).length === 0);
  return validateRecord(collection, { ...(same ?? merged), updatedAt: versions[0]?.updatedAt });
}

/** Limits merge cell by cell: the later change wins, a clearing included, and what a side never had stays. */
export function mergeLimits(local: Contents, incoming: Contents): Limits {
  const ourTimes = changeTimes(local);
  const theirsLater = [...changeTimes(incoming)].filter(([key, time]) => time > (ourTimes.get(key) ?? -Infinity));
  const cells = new Map(cellsOf(local));
  copyCells(
    cellsOf(incoming),
    cells,
    theirsLater.map(([key]) => key),
  );
  const merged = setFromCells(cells);
  return {
    dayTypeLimits: merged.dayTypeLimits.map((row) => stamped('dayTypeLimits', row, [local, incoming])),
    weekdayRules: merged.weekdayRules.map((rule) => stamped('weekdayRules', rule, [local, incoming])),
    limitHistory: mergeHistory(local, incoming),
  };
}
