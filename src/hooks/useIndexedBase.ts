import { useEffect, useMemo, useState } from 'react';

import { useFoodBase, useLoaded } from './useDiary';
import { runInBackground, runInChunks } from '../domain/lib/scheduler';
import type { Diary } from '../domain/model/diary';
import { FOODS } from '../domain/model/partitions';
import type { FoodBase } from '../domain/model/source';
import { indexFoods, isIndexed } from '../domain/search/foodIndex';

/** The food base once it is loaded and sorted. Sorting a large one gives way to input, unless the user awaits it. */
export function useIndexedBase({ isAwaited = true } = {}): FoodBase | undefined {
  const base = useFoodBase();
  const loaded = useLoaded([FOODS]);
  const [indexed, setIndexed] = useState<Diary['foods']>();
  const { foods } = base;
  const isReady = useMemo(() => loaded && (indexed === foods || isIndexed(foods)), [loaded, indexed, foods]);
  useEffect(() => {
    const run = isAwaited ? runInChunks : runInBackground;
    if (loaded && !isReady) void run(indexFoods(foods)).then(() => setIndexed(foods));
  }, [loaded, isReady, isAwaited, foods]);
  return isReady ? base : undefined;
}
