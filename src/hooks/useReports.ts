import { useMemo } from 'react';

import { useCurrentDate } from './useCurrentDate';
import { useDiarySlices } from './useDiary';
import type { IsoDate, Weekday } from '../domain/model/records';
import { plannedPortions } from '../domain/nutrition/plan';
import { dayReport, weekdayReport } from '../domain/nutrition/report';

const only = <T>(date: IsoDate, value: T | undefined) => new Map(value === undefined ? [] : [[date, value]]);

/** Recomputed only when this date or the limits change, not when another month loads. */
export function useDayReport(date: IsoDate) {
  const today = useCurrentDate();
  const slices = useDiarySlices(({ nutrients, dayTypeLimits, weekdayRules, limitHistory, days, entries }) => ({
    nutrients,
    dayTypeLimits,
    weekdayRules,
    limitHistory,
    day: days.get(date),
    ofDay: entries.get(date),
  }));
  return useMemo(
    () => dayReport({ ...slices, days: only(date, slices.day), entries: only(date, slices.ofDay) }, date, today),
    [slices, date, today],
  );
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
