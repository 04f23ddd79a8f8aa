import { View } from 'react-native';

import { EntrySheet } from './EntrySheet';
import { RepeatMealChip } from './RepeatMealChip';
import { SectionSheet } from './SectionSheet';
import { useHabits } from './useHabits';
import { UsualTiles } from './UsualTiles';
import { PortionRow, type RowActions } from '../../components/diary/PortionRow';
import { SectionHeader } from '../../components/diary/SectionHeader';
import { openSheet } from '../../components/sheet/SheetHost';
import { deleteEntry, setEntryAmount, setEntryValues } from '../../domain/commands/entries';
import type { Entry } from '../../domain/model/records';
import { inSection, withLostSections } from '../../domain/model/sections';
import { watchedMeasures, type DayReport } from '../../domain/nutrition/report';
import { isOutdated } from '../../domain/nutrition/snapshots';
import { useFoodBase, useMeasures, useSections } from '../../hooks/useDiary';
import { perform } from '../../state/perform';
import { useStack } from '../routes';

interface Props {
  report: DayReport;
  onAdd(sectionId: string): void;
  /** A tile is about to change what is above it. */
  onTile(): void;
}

export function DaySections({ report, onAdd, onTile }: Props) {
  const stack = useStack();
  const base = useFoodBase();
  const measures = useMeasures();
  const { date, portions } = report;
  const sections = withLostSections(useSections(), portions);
  const habits = useHabits(date);
  const watched = watchedMeasures(report);
  const actions: RowActions<Entry> = {
    onOpen: (entry) => openSheet(<EntrySheet stack={stack} entry={entry} />),
    onAmount: (entry, amount) => perform(setEntryAmount(entry, amount)),
    onValues: (entry, values) => perform(setEntryValues(entry, values)),
    onDelete: (entry) => void perform(deleteEntry(entry)),
  };

  return sections.map((section) => {
    const entries = inSection(portions, section.id);
    const { usual, lastMeal } = habits.get(section.id) ?? {};
    return (
      <View key={section.id} className="gap-1 pb-1">
        <SectionHeader
          section={section}
          portions={entries}
          testIDPrefix="add"
          onAdd={() => onAdd(section.id)}
          onMore={() => openSheet(<SectionSheet stack={stack} date={date} section={section} entries={entries} />)}
        >
          {lastMeal && <RepeatMealChip date={date} section={section} meal={lastMeal} />}
        </SectionHeader>
        {usual && <UsualTiles date={date} section={section} usual={usual} entries={entries} onTile={onTile} />}
        {/* Keyed by position, so that another day reuses these rows and their gesture handlers. */}
        {entries.map((entry, position) => (
          <PortionRow
            key={position}
            testID="entry"
            portion={entry}
            actions={actions}
            watched={watched}
            remark={isOutdated(base, measures, entry) ? 'В базе есть изменения' : undefined}
          />
        ))}
      </View>
    );
  });
}
