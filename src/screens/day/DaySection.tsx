import { View } from 'react-native';

import { EntrySheet } from './EntrySheet';
import { SectionSheet } from './SectionSheet';
import { Suggestions } from './Suggestions';
import { PortionRow, type RowActions } from '../../components/diary/PortionRow';
import { SectionHeader } from '../../components/diary/SectionHeader';
import { openSheet } from '../../components/sheet/SheetHost';
import { deleteEntry, setEntryAmount } from '../../domain/commands/entries';
import type { Entry, IsoDate, Section } from '../../domain/model/records';
import { isOutdated } from '../../domain/nutrition/snapshots';
import type { SectionHabits } from '../../domain/search/habits';
import { useFoodBase, useMeasures } from '../../hooks/useDiary';
import { perform } from '../../state/perform';
import { useStack } from '../routes';

const ACTIONS: RowActions<Entry> = {
  onOpen: (entry) => openSheet(<EntrySheet entry={entry} />),
  onAmount: (entry, amount) => perform(setEntryAmount(entry, amount)),
  onDelete: (entry) => void perform(deleteEntry(entry)),
};

interface Props {
  date: IsoDate;
  section: Section;
  entries: readonly Entry[];
  habits?: SectionHabits;
  onAdd(): void;
}

export function DaySection({ date, section, entries, habits, onAdd }: Props) {
  const stack = useStack();
  const base = useFoodBase();
  const measures = useMeasures();
  return (
    <View className="gap-1 pb-2">
      <SectionHeader
        section={section}
        portions={entries}
        testIDPrefix="add"
        onAdd={onAdd}
        onMore={() => openSheet(<SectionSheet stack={stack} date={date} section={section} entries={entries} />)}
      />
      {habits && <Suggestions date={date} section={section} habits={habits} entries={entries} />}
      {/* Keyed by position, so that another day reuses these rows and their gesture handlers. */}
      {entries.map((entry, position) => (
        <PortionRow
          key={position}
          testID="entry"
          portion={entry}
          actions={ACTIONS}
          remark={isOutdated(base, measures, entry) ? 'В базе есть изменения' : undefined}
        />
      ))}
    </View>
  );
}
