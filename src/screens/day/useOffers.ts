import { useEffect, useState } from 'react';

import type { IsoDate } from '../../domain/lib/dates';
import type { Entry } from '../../domain/model/records';
import { usualToOffer } from '../../domain/search/habits';
import { useFoodBase } from '../../hooks/useDiary';
import { useStable } from '../../hooks/useStable';
import { useStack } from '../routes';

/**
 * A section's usual foods, and its entries above and below them. The offers follow the entries. Once held, they keep
 * their places and new entries go beneath them, until the user leaves the day.
 */
export function useOffers(date: IsoDate, usual: readonly Entry[] | undefined, entries: readonly Entry[]) {
  const stack = useStack();
  const base = useFoodBase();
  const [held, setHeld] = useState<{ date: IsoDate; offers: readonly Entry[]; above: readonly Entry[] }>();
  if (held && held.date !== date) setHeld(undefined);
  useEffect(() => held && stack.addListener('blur', () => setHeld(undefined)), [held, stack]);

  const offers = held?.offers ?? usualToOffer(base, usual ?? [], entries);
  const isAbove = (entry: Entry) => held?.above.some(({ id }) => id === entry.id);
  return {
    offers,
    above: held ? entries.filter(isAbove) : entries,
    below: held && entries.filter((entry) => !isAbove(entry)),
    hold: useStable(() => setHeld(held ?? { date, offers, above: entries })),
  };
}
