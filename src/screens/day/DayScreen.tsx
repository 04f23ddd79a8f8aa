import { useCallback, useEffect } from 'react';

import { DamageCard } from './DamageCard';
import { DayContent } from './DayContent';
import { DayHeader } from './DayHeader';
import { useAutoFill } from './useAutoFill';
import { WeekNavigator } from './WeekNavigator';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Body, Screen } from '../../components/Screen';
import { monthOf } from '../../domain/lib/dates';
import { entriesOn } from '../../domain/model/diary';
import type { IsoDate } from '../../domain/model/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLoaded, useSession } from '../../hooks/useDiary';
import { isDamaged } from '../../state/status';
import type { ScreenProps } from '../routes';

export function DayScreen({ route, navigation }: ScreenProps<'Day'>) {
  const today = useCurrentDate();
  const pinned = route.params?.date;
  const date = pinned ?? today;
  const goTo = useCallback(
    (next: IsoDate) => navigation.setParams({ date: next === today ? undefined : next }),
    [navigation, today],
  );

  // A view that is showing today follows it past midnight, however it got there.
  useEffect(() => {
    if (pinned === today) navigation.setParams({ date: undefined });
  }, [navigation, pinned, today]);

  const loaded = useLoaded([monthOf(date)]);
  const unknown = useSession((state) => isDamaged(state, [monthOf(date)]) && entriesOn(state.diary, date).length === 0);
  useAutoFill(date);

  return (
    <Screen header={<DayHeader date={date} onGo={goTo} />}>
      <Body width="reading">
        <DamageCard />
        <WeekNavigator date={date} onGo={goTo} />
        {!loaded ? (
          <Loading />
        ) : unknown ? (
          <EmptyState icon="help-outline" title="День не прочитан" text="Возможно, за этот день есть записи." />
        ) : (
          <DayContent date={date} onGo={goTo} />
        )}
      </Body>
    </Screen>
  );
}
