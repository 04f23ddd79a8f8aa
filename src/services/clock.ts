import { watchForeground } from './appState';
import { msUntilMidnight } from '../domain/lib/dates';

// The phone's clock or time zone can be changed at any moment, so midnight alone is not enough.
const LONGEST_WAIT_MS = 60_000;

/** Calls back at midnight, once a minute, and when the app returns to the foreground. */
export function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(check, Math.min(LONGEST_WAIT_MS, msUntilMidnight(new Date())));
  };
  const check = () => {
    clearTimeout(timer);
    onTick();
    wait();
  };
  const stopWatching = watchForeground((isInForeground) => isInForeground && check());
  wait();
  return () => {
    clearTimeout(timer);
    stopWatching();
  };
}
