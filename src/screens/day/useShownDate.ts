import { useEffect, useState } from 'react';

import { type IsoDate } from '../../domain/lib/dates';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useIsPainted } from '../../hooks/useIsPainted';
import { useStable } from '../../hooks/useStable';
import type { ScreenProps } from '../routes';

/**
 * The date that a Day view shows, and what moves it. One that is showing today follows it past midnight. The route
 * hears of a move a frame later, because telling it draws the whole navigator again.
 */
export function useShownDate({ route, navigation }: ScreenProps<'Day'>): [IsoDate, (date: IsoDate) => void] {
  const today = useCurrentDate();
  const routed = route.params?.date;
  const [state, setState] = useState({ routed, pinned: routed });
  if (state.routed !== routed) setState({ routed, pinned: routed });
  else if (state.pinned === today) setState({ routed, pinned: undefined });

  const { pinned } = state;
  const isPainted = useIsPainted(pinned);
  useEffect(() => {
    if (isPainted && pinned !== routed) navigation.setParams({ date: pinned });
  }, [isPainted, navigation, pinned, routed]);

  return [pinned ?? today, useStable((date: IsoDate) => setState({ routed, pinned: date }))];
}
