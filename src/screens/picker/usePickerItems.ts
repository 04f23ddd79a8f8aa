import { useEffect, useMemo, useState } from 'react';

import type { Destination } from './useDestination';
import { FOODS } from '../../domain/model/partitions';
import { kindOf } from '../../domain/model/source';
import { entriesWithoutFood, recentEntries } from '../../domain/search/habits';
import { recentItems } from '../../domain/search/items';
import { answerQuery } from '../../domain/search/query';
import {
  useBaseWithNutrients,
  useDiary,
  useDiaryOnce,
  useFoodBase,
  useLoaded,
  usePrefetch,
} from '../../hooks/useDiary';

/** Whoever finds a food sooner than this needs nothing from the older months. */
const STILL_LOOKING_MS = 700;

/** Calories-only entries are in no base, so the older months are read for them once a query has stood for a while. */
function useEntriesWithoutFood(isWanted: boolean, query: string) {
  const [isStillLooking, setStillLooking] = useState(false);
  useEffect(() => {
    if (!isWanted || !query) return;
    const timer = setTimeout(() => setStillLooking(true), STILL_LOOKING_MS);
    return () => clearTimeout(timer);
  }, [isWanted, query]);
  usePrefetch(isStillLooking ? 'everything' : []);
  return useDiary((diary) => (isWanted && query ? entriesWithoutFood(diary.entries) : undefined));
}

/**
 * Answers a query. Recent items come from the entries, so they can show before the base has loaded. They are taken
 * once, so that rows keep their places while the plus is tapped.
 */
export function usePickerItems({ accepts, recentUpTo }: Destination, query: string) {
  const base = useFoodBase();
  const isReady = useLoaded([FOODS]);
  const eaten = useDiaryOnce((diary) => recentEntries(diary, recentUpTo));
  const { meals: withMeals, entriesWithoutFood: keepGone } = accepts;
  const withoutFood = useEntriesWithoutFood(keepGone && isReady, query);

  const latest = useMemo(() => {
    const items = recentItems(base, eaten, { keepGone });
    return withMeals ? items : items.filter(({ source }) => kindOf(source) === 'food');
  }, [base, eaten, withMeals, keepGone]);
  const recent = useMemo(() => {
    const older = recentItems(base, withoutFood ?? [], { keepGone });
    return older.length === 0
      ? latest
      : latest.concat(older.filter((item) => !latest.some(({ key }) => key === item.key)));
  }, [base, latest, withoutFood, keepGone]);
  const diary = useBaseWithNutrients();
  const answer = useMemo(
    () => answerQuery({ diary, recent, withMeals, withReference: true }, query),
    [diary, recent, withMeals, query],
  );
  return { isReady, diary, ...answer };
}
