import { View } from 'react-native';

import { EntrySheet } from './EntrySheet';
import { RepeatMealChip } from './RepeatMealChip';
import { SectionSheet } from './SectionSheet';
import { useHabits } from './useHabits';
import { UsualTiles } from './UsualTiles';
import { BelowFold } from '../../components/BelowFold';
import { PortionRow, type RowActions } from '../../components/diary/PortionRow';
import { SectionHeader } from '../../components/diary/SectionHeader';
import { openSheet } from '../../components/sheet/SheetHost';
import { deleteEntry, setEntryAmount, setEntryValues } from '../../domain/commands/entries';
import type { Entry } from '../../domain/model/records';
import { inSection, withLostSections } from '../../domain/model/sections';
import { watchedMeasures, type DayReport } from '../../domain/nutrition/report';
import { isOutdated } from '../../domain/nutrition/snapshots';
import { useFoodBase, useMeasures, useSections } from '../../hooks/useDiary';
import { useIsPainted } from '../../hooks/useIsPainted';
import { perform } from '../../state/perform';
import { useStack } from '../routes';

/** The least that they take. */
const HEADER_HEIGHT = 48;
const ROW_HEIGHT = 60;

interface Props {
  report: DayReport;
  onAdd(sectionId: string): void;
  /** How much of the sections can be in sight. What lies lower is drawn just after a new day's first frame. */
  visibleHeight: number;
  /** The screen is not shown yet, so it has had no first frame. */
  isBuiltAhead: boolean;
  /** A tile is about to change what is above it. */
  onTile(): void;
}

export function DaySections({ report, visibleHeight, isBuiltAhead, onAdd, onTile }: Props) {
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

  const isPainted = useIsPainted(isBuiltAhead ? undefined : date);
  const isNewDay = isBuiltAhead || !isPainted;
  const waitsAt = (top: number) => isNewDay && top > visibleHeight;
  const grouped = sections.map((section) => inSection(portions, section.id));

  return sections.map((section, index) => {
    const entries = grouped[index] ?? [];
    const top = index * HEADER_HEIGHT + grouped.slice(0, index).flat().length * ROW_HEIGHT;
    const { usual, lastMeal } = habits.get(section.id) ?? {};
    return (
      <View key={section.id} className="gap-1 pb-1">
        <BelowFold waits={waitsAt(top)}>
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
        </BelowFold>
        {/* Keyed by position, so that another day reuses these rows and their gesture handlers. */}
        {entries.map((entry, position) => (
          <BelowFold key={position} waits={waitsAt(top + HEADER_HEIGHT + position * ROW_HEIGHT)}>
            <PortionRow
              testID="entry"
              portion={entry}
              actions={actions}
              watched={watched}
              remark={isOutdated(base, measures, entry) ? 'В базе есть изменения' : undefined}
            />
          </BelowFold>
        ))}
      </View>
    );
  });
}
