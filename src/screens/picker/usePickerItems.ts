import { useMemo, useState } from 'react';

import { recentEntries } from '../../domain/search/habits';
import { allItems, foodItems, recentItems, search } from '../../domain/search/search';
import { useFoodBase } from '../../hooks/useDiary';
import { session } from '../../state/app';
import type { Target } from '../routes';

/** Finds the rows for a query. Recents are taken once, so that rows keep their places while the plus is tapped. */
export function usePickerItems(target: Target, query: string) {
  const base = useFoodBase();
  const [eaten] = useState(() => {
    const { today } = session.context();
    const date = (target.kind === 'diary' && target.date) || today;
    return recentEntries(session.state.getState().diary, date > today ? date : today);
  });
  const { kind } = target;
  const recent = useMemo(() => {
    const items = recentItems(base, eaten, { keepGone: kind === 'diary' });
    return kind === 'meal' ? items.filter(({ source }) => source.foodId !== undefined) : items;
  }, [base, eaten, kind]);
  return (most: number) => search(kind === 'meal' ? foodItems(base.foods) : allItems(base), recent, query, most);
}
