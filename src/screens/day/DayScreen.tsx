import { useNavigationState } from '@react-navigation/native';
import { useDeferredValue, useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStore, useStore } from 'zustand';

import { DamageCard } from './DamageCard';
import { DayHeader } from './DayHeader';
import { DaySections } from './DaySections';
import { DayTotals } from './DayTotals';
import { FirstSteps } from './FirstSteps';
import { useShownDate } from './useShownDate';
import { WeekNavigator } from './WeekNavigator';
import { AppText } from '../../components/AppText';
import { Body } from '../../components/Body';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { Loading } from '../../components/Loading';
import { Screen } from '../../components/Screen';
import { spokenAs } from '../../components/spokenAs';
import { PinnedTotals } from '../../components/totals/PinnedTotals';
import { Touchable } from '../../components/Touchable';
import { monthOf, type IsoDate } from '../../domain/lib/dates';
import { markOf, type DayReport } from '../../domain/nutrition/report';
import { sectionAtHour } from '../../domain/search/habits';
import { counted, NOUNS } from '../../domain/text/labels';
import { headlineOf } from '../../domain/text/readingText';
import { useAutoFill } from '../../hooks/useAutoFill';
import { useLoaded, useSections } from '../../hooks/useDiary';
import { useDayReport } from '../../hooks/useReports';
import { useStable } from '../../hooks/useStable';
import type { ScreenProps } from '../routes';

/** How much of the totals is still in sight when the pinned bars take over. */
const PINNED_OVERLAP = 96;
/** The least that the header and the dock take, and the week with the totals of a day that has entries. */
const BARS_HEIGHT = 120;
const LEAST_TOP_HEIGHT = 200;

/** The height of the week with the totals. It is shared, because a day that is built ahead cannot measure its own. */
const topHeightStore = createStore(() => LEAST_TOP_HEIGHT);

function DayStatus({ report }: { report: DayReport }) {
  const count = report.portions.length;
  const text = count === 0 ? 'Запишите, что вы съели' : `${counted(count, NOUNS.entry)} · ${headlineOf(report)}`;
  return (
    <View {...spokenAs(text)}>
      <AppText kind="note" tone={markOf(report) === 'red' ? 'red' : 'soft'} numberOfLines={2}>
        {text}
      </AppText>
    </View>
  );
}

function DayView(props: ScreenProps<'Day'>) {
  const { route, navigation } = props;
  const [date, goTo] = useShownDate(props);
  const loaded = useLoaded([monthOf(date)]);
  const report = useDayReport(date);
  const sections = useSections();
  const isBuiltAhead = !useNavigationState(({ routes }) => routes.some(({ key }) => key === route.key));
  useAutoFill(date);

  const topHeight = useStore(topHeightStore);
  const [scroll, setScroll] = useState<'top' | 'totals' | 'entries'>('top');
  const windowHeight = useWindowDimensions().height;
  const onScroll = (offset: number) =>
    setScroll(offset <= 0 ? 'top' : offset > topHeight - PINNED_OVERLAP ? 'entries' : 'totals');

  // Scrolling can make up for totals that grow above a tapped tile, but at the very top not for ones that shrink.
  const top = useRef<View>(null);
  const [floor, setFloor] = useState<{ date: IsoDate; height: number }>();
  const keepTopTall = useStable(() => setFloor({ date, height: top.current?.getBoundingClientRect?.().height ?? 0 }));

  const add = useStable((chosenId?: string) => {
    const sectionId = chosenId ?? sectionAtHour(sections, new Date().getHours());
    if (sectionId) navigation.navigate('Picker', { target: { kind: 'diary', date, sectionId } });
  });

  return (
    <Screen
      header={<DayHeader date={date} onGo={goTo} fromCalendar={route.params?.fromCalendar} />}
      status={report && <DayStatus report={report} />}
      action={
        <Touchable
          testID="add"
          label="Добавить"
          onPress={() => add()}
          className="h-14 w-14 items-center justify-center overflow-hidden rounded-full bg-action"
        >
          <Icon name="add" size={26} tone="onAction" />
        </Touchable>
      }
    >
      <Body width="reading" onScroll={onScroll}>
        <DamageCard />
        <View>
          <View
            ref={top}
            collapsable={false}
            style={floor?.date === date && { minHeight: floor.height }}
            onLayout={({ nativeEvent }) =>
              nativeEvent.layout.height > 0 && topHeightStore.setState(nativeEvent.layout.height)
            }
          >
            <WeekNavigator date={date} onGo={goTo} />
            {report && <DayTotals report={report} />}
          </View>
          {report && (
            <DaySections
              report={report}
              visibleHeight={scroll === 'top' ? windowHeight - BARS_HEIGHT - topHeight : Infinity}
              isBuiltAhead={isBuiltAhead}
              onAdd={add}
              onTile={keepTopTall}
            />
          )}
          {!loaded && <Loading />}
          {loaded && !report && (
            <EmptyState icon="help-outline" title="День не прочитан" text="Возможно, за этот день есть записи." />
          )}
        </View>
        <FirstSteps />
      </Body>
      {scroll === 'entries' && report && <PinnedTotals report={report} />}
    </Screen>
  );
}

/**
 * A day opened from the calendar stands on top of the stack, and the one beneath it then draws nothing. Nor does
 * the one that the calendar built ahead, once the calendar is gone.
 */
export function DayScreen(props: ScreenProps<'Day'>) {
  const { key, params } = props.route;
  const isNeeded = useNavigationState(({ routes }) =>
    params?.fromCalendar
      ? routes.some(({ name }) => name === 'Calendar')
      : routes.findLast(({ name }) => name === 'Day')?.key === key,
  );
  // Taking a day down can wait until the next screen is shown.
  const wasNeeded = useDeferredValue(isNeeded);
  return isNeeded || wasNeeded ? <DayView {...props} /> : null;
}
