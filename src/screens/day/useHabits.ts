import { useMemo } from 'react';

import { entriesOn } from '../../domain/diary';
import { habitDates, habitsFrom } from '../../domain/habits';
import { monthsAround } from '../../domain/parts';
import type { IsoDate } from '../../domain/records';
import { useDiarySlices, useLoaded } from '../../hooks/useDiary';

/** What the weeks before a date suggest for each section. */
export function useHabits(date: IsoDate) {
  const dates = useMemo(() => habitDates(date), [date]);
  useLoaded(useMemo(() => monthsAround(date), [date]));
  const days = useDiarySlices((diary) => dates.map((day) => entriesOn(diary, day)));
  return useMemo(() => habitsFrom(days), [days]);
}
