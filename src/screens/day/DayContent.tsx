import { useEffect, useRef } from 'react';
import { View } from 'react-native';

import type { DayProps } from './DayHeader';
import { DaySection } from './DaySection';
import { DayTools } from './DayTools';
import { FirstSteps } from './FirstSteps';
import { useHabits } from './useHabits';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Buttons';
import { BreakdownSheet } from '../../components/diary/BreakdownSheet';
import { TotalsCard } from '../../components/diary/TotalsCard';
import { openSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import { inSection, withLostSections } from '../../domain/model/sections';
import { inForceSince } from '../../domain/nutrition/limitHistory';
import { readingOf, redReadings, type DayReport, type Reading } from '../../domain/nutrition/report';
import { sectionAtHour } from '../../domain/search/habits';
import { counted, NOUNS } from '../../domain/text/labels';
import { verdictText } from '../../domain/text/readingText';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useSections } from '../../hooks/useDiary';
import { speak } from '../../services/speech';
import { useStack } from '../routes';

/** Tells a screen reader when a change turns a value red. */
function useRedAnnouncements(report: DayReport): void {
  const earlier = useRef(report);
  useEffect(() => {
    const was = earlier.current;
    earlier.current = report;
    if (was.date !== report.date) return;
    const turned = redReadings(report).filter((now) => readingOf(was, now.measure.id)?.verdict !== now.verdict);
    if (turned.length > 0) speak(turned.map(verdictText).join('. '));
  }, [report]);
}

export function DayContent({ report, onGo }: Pick<DayProps, 'onGo'> & { report: DayReport }) {
  const { date } = report;
  const stack = useStack();
  const today = useCurrentDate();
  const sections = withLostSections(useSections(), report.portions);
  const history = useDiary((diary) => diary.limitHistory);
  const habits = useHabits(date);
  useRedAnnouncements(report);

  const add = (sectionId: string | undefined) =>
    sectionId &&
    stack.navigate('Picker', { target: { kind: 'diary', date: date === today ? undefined : date, sectionId } });

  function explain(reading: Reading) {
    const since = reading.limit && inForceSince(history, report, reading.measure.id, reading.limit);
    openSheet(
      <BreakdownSheet report={report} reading={reading} since={since} onEditLimits={() => stack.navigate('Limits')} />,
    );
  }

  const count = report.portions.length;
  return (
    <View>
      <DayTools report={report} onGo={onGo} />
      <TotalsCard report={report} testIDPrefix="total" onExplain={explain} />
      <FirstSteps />
      <Wrap className="items-center justify-between pl-1">
        <AppText tone="soft">{count === 0 ? 'Нет записей' : counted(count, NOUNS.entry)}</AppText>
        <Chip icon="add" text="Добавить" onPress={() => add(sectionAtHour(sections, new Date().getHours()))} />
      </Wrap>
      {sections.map((section) => (
        <DaySection
          key={section.id}
          date={date}
          section={section}
          entries={inSection(report.portions, section.id)}
          habits={habits.get(section.id)}
          onAdd={() => add(section.id)}
        />
      ))}
    </View>
  );
}
