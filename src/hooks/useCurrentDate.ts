import { useEffect } from 'react';
import { useStore } from 'zustand';

import { holdToday, todayStore } from '../state/today';

export const useCurrentDate = () => useStore(todayStore);

/** Keeps midnight from changing the day under an amount that is being entered. */
export const useHeldDate = () => useEffect(holdToday, []);
