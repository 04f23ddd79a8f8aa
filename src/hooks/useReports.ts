import { useMemo } from 'react';

import { useCurrentDate } from './useCurrentDate';
import { useDamaged, useDiary, useDiarySlices, useLoaded } from './useDiary';
import { monthOf, weekOf, type IsoDate, type Weekday } from '../domain/lib/dates';
import { plannedPortions } from '../domain/nutrition/plan';
import { dayReport, weekdayReport, type DayReport } from '../domain/nutrition/report';

const only = <T>(date: IsoDate, value: T | undefined) => new Map(value === undefined ? [] : [[date, value]]);

/**
 * How a date stands, or `undefined` while that is not known: its month is still loading, or is damaged and shows
 * no entry for it. Recomputed only when this date or the limits change, not when another month loads.
 */
export function useDayReport(date: IsoDate): DayReport | undefined {
  const loaded = useLoaded([monthOf(date)]);
  const damaged = useDamaged([monthOf(date)]);
  const today = useCurrentDate();
  const slices = useDiarySlices(({ nutrients, dayTypeLimits, weekdayRules, limitHistory, days, entries }) => ({
    nutrients,
    dayTypeLimits,
    weekdayRules,
    limitHistory,
    day: days.get(date),
    ofDay: entries.get(date),
  }));
  return useMemo(() => {
    const { day, ofDay } = slices;
    if (!loaded || (damaged && !ofDay)) return undefined;
    return dayReport({ ...slices, days: only(date, day), entries: only(date, ofDay) }, date, today);
  }, [slices, loaded, damaged, date, today]);
}

export function usePlanReport(weekday: Weekday) {
  const tables = useDiarySlices(({ nutrients, dayTypeLimits, weekdayRules, foods, templates, planEntries }) => ({
    nutrients,
    dayTypeLimits,
    weekdayRules,
    foods,
    templates,
    planEntries,
  }));
  return useMemo(() => weekdayReport(tables, weekday, plannedPortions(tables, weekday)), [tables, weekday]);
}

/** The seven days of a date's week, or `undefined` while any of them is not known. */
export function useWeekReports(date: IsoDate): DayReport[] | undefined {
  const today = useCurrentDate();
  const diary = useDiary((whole) => whole);
  const dates = weekOf(date);
  const months = dates.map(monthOf);
  const [loaded, damaged] = [useLoaded(months), useDamaged(months)];
  return loaded && !damaged ? dates.map((day) => dayReport(diary, day, today)) : undefined;
}
