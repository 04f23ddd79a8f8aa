import { createStore } from 'zustand/vanilla';

import { localDateOf, type IsoDate } from '../domain/lib/dates';
import { watchClock } from '../services/clock';

/** The one source of "today" for screens. It stands still while an amount is being entered. */
export const todayStore = createStore<IsoDate>(() => localDateOf(new Date()));

let holds = 0;

function refresh(): void {
  if (holds === 0) todayStore.setState(localDateOf(new Date()), true);
}

/** Keeps today where it is until the returned function is called. */
export function holdToday(): () => void {
  holds++;
  return () => {
    holds--;
    refresh();
  };
}

export function followClock(): () => void {
  refresh();
  return watchClock(refresh);
}
