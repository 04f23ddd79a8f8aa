import { useEffect, useMemo, useState } from 'react';

import { useFoodBase, useLoaded } from './useDiary';
import { runInChunks } from '../domain/lib/scheduler';
import type { Diary } from '../domain/model/diary';
import { FOODS } from '../domain/model/partitions';
import type { FoodBase } from '../domain/model/source';
import { indexFoods, isIndexed } from '../domain/search/foodIndex';

/** The food base once it is loaded and sorted, which a large one is in the background. */
export function useIndexedBase(): FoodBase | undefined {
  const base = useFoodBase();
  const loaded = useLoaded([FOODS]);
  const [indexed, setIndexed] = useState<Diary['foods']>();
  const { foods } = base;
  const isReady = useMemo(() => loaded && (indexed === foods || isIndexed(foods)), [loaded, indexed, foods]);
  useEffect(() => {
    if (loaded && !isReady) void runInChunks(indexFoods(foods)).then(() => setIndexed(foods));
  }, [loaded, isReady, foods]);
  return isReady ? base : undefined;
}
