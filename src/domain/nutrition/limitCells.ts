import { isSet } from './limits';
import { WEEKDAYS, type Weekday } from '../lib/dates';
import { cached, groupBy, sameData, type ById } from '../lib/objects';
import { measuresFrom } from '../model/measures';
import {
  DAY_TYPES,
  type Complete,
  type DayType,
  type DayTypeLimits,
  type Limit,
  type LimitSet,
  type NutrientLabel,
  type WeekdayRule,
} from '../model/records';

/**
 * A set of limits taken apart into what can change on its own, by key: a type's limit of one measure
 * (`regular/kcal`), a weekday's override of one (`6/kcal`), and a weekday's type (`6`). What is not set is absent.
 */
export type LimitCells = ReadonlyMap<string, Limit | DayType>;

/** Whose limits they are: a day type's, or a weekday's overrides. */
export type Scope = DayType | Weekday;

export function splitCellKey(key: string): { scope: string; measureId?: string } {
  const slash = key.indexOf('/');
  return slash < 0 ? { scope: key } : { scope: key.slice(0, slash), measureId: key.slice(slash + 1) };
}

export const cellsOf = cached((set: LimitSet): LimitCells => {
  const cells = new Map<string, Limit | DayType>();
  const addLimits = (scope: Scope, limits: ById<Limit>) => {
    for (const [id, limit] of Object.entries(limits)) if (isSet(limit)) cells.set(`${scope}/${id}`, limit);
  };
  for (const { dayType, limits } of set.dayTypeLimits) addLimits(dayType, limits);
  for (const { weekday, dayType, override } of set.weekdayRules) {
    if (dayType !== 'regular') cells.set(String(weekday), dayType);
    addLimits(weekday, override ?? {});
  }
  return cells;
});

export function setFromCells(cells: LimitCells): LimitSet {
  const byScope = groupBy(
    [...cells].map(([key, value]) => ({ ...splitCellKey(key), value })),
    (cell) => cell.scope,
  );
  const limitsOf = (scope: Scope) =>
    (byScope.get(String(scope)) ?? []).flatMap(({ measureId, value }) =>
      measureId === undefined ? [] : [[measureId, value as Limit] as const],
    );
  return {
    dayTypeLimits: DAY_TYPES.map((dayType): Complete<DayTypeLimits> => ({
      dayType,
      limits: Object.fromEntries(limitsOf(dayType)),
    })),
    weekdayRules: WEEKDAYS.map((weekday): Complete<WeekdayRule> => ({
      weekday,
      dayType: (cells.get(String(weekday)) ?? 'regular') as DayType,
      override: limitsOf(weekday).length > 0 ? Object.fromEntries(limitsOf(weekday)) : undefined,
    })),
  };
}

/** Whether a cell exists for a diary with these nutrients. One that deleted a nutrient has no say in its limits. */
export function existsAmong(nutrients: readonly NutrientLabel[]): (key: string) => boolean {
  const ids = new Set(measuresFrom(nutrients).map(({ id }) => id));
  return (key) => {
    const { measureId } = splitCellKey(key);
    return measureId === undefined || ids.has(measureId);
  };
}

export const differingCells = (a: LimitCells, b: LimitCells): string[] =>
  [...new Set([...a.keys(), ...b.keys()])].filter((key) => !sameData(a.get(key), b.get(key)));

export function copyCells(from: LimitCells, to: Map<string, Limit | DayType>, keys: readonly string[]): void {
  for (const key of keys) {
    const value = from.get(key);
    if (value === undefined) to.delete(key);
    else to.set(key, value);
  }
}

export const hasAnyLimit = (set: LimitSet): boolean =>
  [...cellsOf(set).values()].some((value) => typeof value !== 'string');
