import { useMemo } from 'react';

import type { Destination } from './useDestination';
import { kindOf } from '../../domain/model/source';
import { recentEntries } from '../../domain/search/habits';
import { allItems, foodItems, recentItems, search } from '../../domain/search/search';
import { useDiaryOnce, useFoodBase } from '../../hooks/useDiary';

/** Finds the rows for a query. Recents are taken once, so that rows keep their places while the plus is tapped. */
export function usePickerItems({ accepts, recentUpTo }: Destination, query: string) {
  const base = useFoodBase();
  const eaten = useDiaryOnce((diary) => recentEntries(diary, recentUpTo));
  const { meals, entriesWithoutFood } = accepts;
  const recent = useMemo(() => {
    const items = recentItems(base, eaten, { keepGone: entriesWithoutFood });
    return meals ? items : items.filter(({ source }) => kindOf(source) === 'food');
  }, [base, eaten, meals, entriesWithoutFood]);
  return (most: number) => search(meals ? allItems(base) : foodItems(base.foods), recent, query, most);
}
