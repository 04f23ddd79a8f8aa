import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useStable } from './useStable';
import { orderedSections, type Diary } from '../domain/model/diary';
import { measuresOf, orderedNutrients } from '../domain/model/measures';
import type { Needs } from '../domain/model/partitions';
import type { FoodBase } from '../domain/model/source';
import { session } from '../state/app';
import { isDamaged, isLoaded, type DiaryState } from '../state/status';

export const useSession = <T>(select: (state: DiaryState) => T): T => useStore(session.state, select);

export const useDiary = <T>(select: (diary: Diary) => T): T => useSession((state) => select(state.diary));

/** For a selector that builds a small array or object: it counts as changed only when a member does. */
export const useDiarySlices = <T>(select: (diary: Diary) => T): T =>
  useSession(useShallow((state: DiaryState) => select(state.diary)));

export const useMeasures = () => useDiary((diary) => measuresOf(diary.nutrients));
export const useSections = () => useDiary((diary) => orderedSections(diary.sections));
export const useFoodBase = (): FoodBase => useDiarySlices(({ foods, templates }) => ({ foods, templates }));
/** What it takes to treat a reference food as one of the base. */
export const useBaseWithNutrients = () =>
  useDiarySlices(({ foods, templates, nutrients }) => ({ foods, templates, nutrients }));

/** Whether these partitions are in memory. Those that are not are read at once or, in the background, at a pause. */
export function useLoaded(needs: Needs, { inBackground = false } = {}): boolean {
  const waiting = useSession((state) => (isLoaded(state, needs) ? undefined : state.waiting));
  const load = useStable(() => void session.load(needs, { inBackground }));
  const wanted = JSON.stringify(needs);
  useEffect(() => {
    if (waiting) load();
  }, [waiting, load, wanted, inBackground]);
  return !waiting;
}

export const usePrefetch = (needs: Needs): void => void useLoaded(needs, { inBackground: true });

/** Whether some of these partitions could not be read whole. */
export const useDamaged = (needs: Needs): boolean => useSession((state) => isDamaged(state, needs));

/** Reads the diary once, when the component mounts, and does not follow it after that. */
export const useDiaryOnce = <T>(read: (diary: Diary) => T): T =>
  useState(() => read(session.state.getState().diary))[0];
export const useNutrients = () => useDiary((diary) => orderedNutrients(diary.nutrients));
