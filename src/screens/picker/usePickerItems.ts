import { useMemo } from 'react';

import type { Destination } from './useDestination';
import { kindOf } from '../../domain/model/source';
import { allItems, foodItems } from '../../domain/search/foodIndex';
import { entriesWithoutFood, recentEntries } from '../../domain/search/habits';
import { recentItems, referenceItems } from '../../domain/search/items';
import { bestMatches } from '../../domain/search/matching';
import { useDiary, useDiaryOnce, useFoodBase, usePrefetch } from '../../hooks/useDiary';
import { useIndexedBase } from '../../hooks/useIndexedBase';

/**
 * Finds the user's own items and the reference's for a query. Recent ones come from the entries, so they show
 * before the base has loaded. They are taken once, so that rows keep their places while the plus is tapped.
 */
export function usePickerItems({ accepts, recentUpTo }: Destination, query: string) {
  const base = useFoodBase();
  const indexed = useIndexedBase({ isAwaited: query !== '' });
  const nutrients = useDiary((diary) => diary.nutrients);
  const eaten = useDiaryOnce((diary) => recentEntries(diary, recentUpTo));
  const { meals, entriesWithoutFood: keepGone } = accepts;
  usePrefetch(keepGone && query ? 'everything' : []);
  const withoutFood = useDiary((diary) => (keepGone ? entriesWithoutFood(diary.entries) : undefined));

  const recent = useMemo(() => {
    const items = recentItems(base, eaten, { keepGone });
    return meals ? items : items.filter(({ source }) => kindOf(source) === 'food');
  }, [base, eaten, meals, keepGone]);
  const searchable = useMemo(() => {
    const older = recentItems(base, withoutFood ?? [], { keepGone });
    return recent.concat(older.filter((item) => !recent.some(({ key }) => key === item.key)));
  }, [base, recent, withoutFood, keepGone]);

  function find(most: number) {
    const listed = !indexed ? [] : meals ? allItems(indexed) : foodItems(indexed.foods);
    const own = bestMatches(listed, query ? searchable : recent, query, most);
    if (!indexed) return { own, reference: [] };
    const { held, fresh } = referenceItems({ ...indexed, nutrients }, query, most - own.length);
    const bySynonym = held
      .filter((item) => !own.some(({ key }) => key === item.key))
      .map((item) => recent.find(({ key }) => key === item.key) ?? item);
    return { own: own.concat(bySynonym), reference: fresh };
  }

  return { isReady: !!indexed, find };
}
