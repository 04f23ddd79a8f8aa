import { CopySheet } from './CopySheet';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { recipeFrom } from '../../domain/forms/mealForm';
import { type IsoDate } from '../../domain/lib/dates';
import { FOODS } from '../../domain/model/partitions';
import { type Entry, type Section } from '../../domain/model/records';
import { basicsText } from '../../domain/text/portionText';
import { useFoodBase, useLoaded } from '../../hooks/useDiary';
import type { Stack } from '../routes';

interface Props {
  stack: Stack;
  date: IsoDate;
  section: Section;
  entries: readonly Entry[];
}

/** What can be done with a section's entries together. */
export function SectionSheet({ stack, date, section, entries }: Props) {
  const loaded = useLoaded([FOODS]);
  const { draft, left } = recipeFrom(useFoodBase(), entries);
  const copy = () =>
    openSheet(<CopySheet name={section.name} from={{ date, sectionId: section.id }} portions={entries} />);
  return (
    <Sheet title={section.name} detail={basicsText(entries)}>
      <Card>
        <Row icon="content-copy" title="Скопировать на другой день" onPress={copy} />
        <Row
          icon="soup-kitchen"
          title="Сохранить как блюдо"
          disabled={draft.items.length === 0}
          onPress={() => stack.navigate('Meal', { draft })}
        />
      </Card>
      {loaded && left.length > 0 && <Note>{`В блюдо не войдёт то, чего нет в базе: ${left.join(', ')}.`}</Note>}
    </Sheet>
  );
}
