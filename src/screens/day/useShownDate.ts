import { useEffect } from 'react';

import { type IsoDate } from '../../domain/lib/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useStable } from '../../hooks/useStable';
import type { ScreenProps } from '../routes';

/** The date that a Day view shows, and what moves it. One that is showing today follows it past midnight. */
export function useShownDate({ route, navigation }: ScreenProps<'Day'>): [IsoDate, (date: IsoDate) => void] {
  const today = useCurrentDate();
  const routed = route.params?.date;
  const goTo = useStable((date: IsoDate) => navigation.setParams({ date: date === today ? undefined : date }));
  useEffect(() => {
    if (routed === today) goTo(today);
  }, [goTo, routed, today]);
  return [routed ?? today, goTo];
}
