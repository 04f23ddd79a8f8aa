import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { EntrySheet } from './EntrySheet';
import { RepeatMealChip } from './RepeatMealChip';
import { SectionSheet } from './SectionSheet';
import { useHabits } from './useHabits';
import { useOffers } from './useOffers';
import { UsualTiles } from './UsualTiles';
import { PortionList } from '../../components/diary/PortionList';
import type { RowActions } from '../../components/diary/PortionRow';
import { SectionHeader } from '../../components/diary/SectionHeader';
import { Box } from '../../components/elements';
import { openSheet } from '../../components/sheet/SheetHost';
import { deleteEntry, setEntryAmount, setEntryValues } from '../../domain/commands/entries';
import type { IsoDate } from '../../domain/lib/dates';
import type { Measure } from '../../domain/model/measures';
import type { Entry, Section } from '../../domain/model/records';
import { inSection, withLostSections } from '../../domain/model/sections';
import { incompleteMeasures, watchedMeasures, type DayReport } from '../../domain/nutrition/report';
import { isOutdated } from '../../domain/nutrition/snapshots';
import type { SectionHabits } from '../../domain/search/habits';
import { useFoodBase, useMeasures, useSections } from '../../hooks/useDiary';
import { useShallowStable } from '../../hooks/useShallowStable';
import { perform } from '../../state/perform';
import { useStack } from '../routes';

interface SectionProps {
  date: IsoDate;
  section: Section;
  entries: readonly Entry[];
  habits?: SectionHabits;
  watched: readonly Measure[];
  incomplete: readonly Measure[];
  onAdd(sectionId: string): void;
}

const isUnchanged = ({ entries: old, ...before }: SectionProps, { entries, ...after }: SectionProps) =>
  shallow(before, after) && shallow(old, entries);

const DaySection = memo(function DaySection({
  date,
  section,
  entries,
  habits,
  watched,
  incomplete,
  onAdd,
}: SectionProps) {
  const stack = useStack();
  const base = useFoodBase();
  const measures = useMeasures();
  const { offers, above, below, hold } = useOffers(date, habits?.usual, entries);
  const actions: RowActions<Entry> = {
    onOpen: (entry) => openSheet(<EntrySheet stack={stack} entry={entry} />),
    onAmount: (entry, amount) => perform(setEntryAmount(entry, amount)),
    onValues: (entry, values) => perform(setEntryValues(entry, values)),
    onDelete: (entry) => void perform(deleteEntry(entry)),
  };
  const remarkOf = (entry: Entry) => (isOutdated(base, measures, entry) ? 'В базе есть изменения' : undefined);
  const rows = { testID: 'entry', actions, watched, incomplete, remarkOf };
  return (
    <Box className="gap-2">
      <SectionHeader
        section={section}
        portions={entries}
        testIDPrefix="add"
        onAdd={() => onAdd(section.id)}
        onMore={() => openSheet(<SectionSheet stack={stack} date={date} section={section} entries={entries} />)}
      >
        {habits && <RepeatMealChip date={date} section={section} meal={habits.lastMeal} />}
      </SectionHeader>
      <PortionList portions={above} {...rows} />
      {offers.length > 0 && (
        <UsualTiles date={date} section={section} offers={offers} entries={entries} onTile={hold} />
      )}
      {below && <PortionList portions={below} {...rows} />}
    </Box>
  );
}, isUnchanged);

export function DaySections({ report, onAdd }: { report: DayReport } & Pick<SectionProps, 'onAdd'>) {
  const { date, portions } = report;
  const sections = withLostSections(useSections(), portions);
  const habits = useHabits(date);
  const watched = useShallowStable(watchedMeasures(report));
  const incomplete = useShallowStable(incompleteMeasures(report));
  return sections.map((section) => (
    <DaySection
      key={section.id}
      date={date}
      section={section}
      entries={inSection(portions, section.id)}
      habits={habits.get(section.id)}
      watched={watched}
      incomplete={incomplete}
      onAdd={onAdd}
    />
  ));
}
