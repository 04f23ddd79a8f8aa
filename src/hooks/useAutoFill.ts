import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { autoFill } from '../domain/commands/plan';
import { monthOf, type IsoDate } from '../domain/lib/dates';
import { isDueForAutoFill } from '../domain/nutrition/plan';
import { useLoaded, useSession } from '../hooks/useDiary';
import { session } from '../state/app';
import { perform } from '../state/perform';
import { isWritable } from '../state/status';

/** Fills the day from the plan when it is opened or returned to. */
export function useAutoFill(date: IsoDate): void {
  const loaded = useLoaded([monthOf(date)]);
  const writable = useSession((state) => isWritable(state, autoFill(date).needs));
  useFocusEffect(
    useCallback(() => {
      const due = loaded && writable && isDueForAutoFill(session.state.getState().diary, date, session.context().today);
      if (due) void perform(autoFill(date));
    }, [date, loaded, writable]),
  );
}
