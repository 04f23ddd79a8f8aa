import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useSession } from './useDiary';
import { pause, runInBackground, setForeground } from '../domain/lib/scheduler';
import { indexFoods } from '../domain/search/foodIndex';
import { watchForeground } from '../services/appState';
import { clearFileCache } from '../services/files';
import { launch, session } from '../state/app';
import type { Phase } from '../state/status';
import { followClock } from '../state/today';
import { FONTS } from '../theme';

void preventAutoHideAsync();

/** Long enough for the first screen, or the latest change, to be painted first. */
const AFTER_PAINT_MS = 100;

function afterPaint(task: () => unknown): () => void {
  let isCancelled = false;
  void pause(AFTER_PAINT_MS).then(() => isCancelled || task());
  return () => void (isCancelled = true);
}

/** Sorts and folds the base ahead of time, so that opening the search does not have to. */
function keepSearchReady(): () => void {
  let cancel: (() => void) | undefined;
  const unsubscribe = session.state.subscribe(({ diary }, earlier) => {
    if (diary.foods === earlier.diary.foods) return;
    cancel?.();
    cancel = afterPaint(() => runInBackground(indexFoods(diary.foods)));
  });
  return () => {
    cancel?.();
    unsubscribe();
  };
}

/** Opens the diary and loads the fonts behind the splash, then reads the rest in the background. */
export function useLaunch(): Phase {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  const opened = useSession((state) => state.phase);
  const phase = fontsLoaded || fontError ? opened : 'opening';

  useEffect(() => void launch(), []);
  useEffect(() => {
    // A browser fetches a font when it is first used, which may be after the network has gone.
    if (fontsLoaded && Platform.OS === 'web') document.fonts.forEach((font) => void font.load().catch(() => undefined));
  }, [fontsLoaded]);
  useEffect(followClock, []);
  useEffect(() => watchForeground(setForeground), []);
  useEffect(keepSearchReady, []);
  useEffect(() => {
    if (phase !== 'opening') hide();
    if (phase !== 'ready') return;
    return afterPaint(() => {
      clearFileCache();
      void session.loadTheRest();
    });
  }, [phase]);
  return phase;
}
