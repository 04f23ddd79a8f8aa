import { useCallback, useEffect } from 'react';

import { DamageCard } from './DamageCard';
import { DayContent } from './DayContent';
import { DayHeader } from './DayHeader';
import { WeekNavigator } from './WeekNavigator';
import { EmptyState } from '../../components/EmptyState';
import { Loading } from '../../components/Loading';
import { Body, Screen } from '../../components/Screen';
import { monthOf } from '../../domain/lib/dates';
import type { IsoDate } from '../../domain/model/records';
import { useAutoFill } from '../../hooks/useAutoFill';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLoaded } from '../../hooks/useDiary';
import { useDayReport } from '../../hooks/useReports';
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
  const report = useDayReport(date);
  useAutoFill(date);

  return (
    <Screen header={<DayHeader date={date} onGo={goTo} />}>
      <Body width="reading">
        <DamageCard />
        <WeekNavigator date={date} onGo={goTo} />
        {!loaded ? (
          <Loading />
        ) : !report ? (
          <EmptyState icon="help-outline" title="День не прочитан" text="Возможно, за этот день есть записи." />
        ) : (
          <DayContent report={report} onGo={goTo} />
        )}
      </Body>
    </Screen>
  );
}
