import { PlaceSheet } from './PlaceSheet';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/Sheet';
import { openSheet } from '../../components/SheetHost';
import { Card, Note } from '../../components/Surfaces';
import { logPortions } from '../../domain/commands/entries';
import { recipeFrom } from '../../domain/forms/mealForm';
import { addDays } from '../../domain/lib/dates';
import { FOODS } from '../../domain/model/partitions';
import type { Entry, IsoDate, Section } from '../../domain/model/records';
import { basicsText } from '../../domain/nutrition/totals';
import { useBase, useLoaded } from '../../hooks/useDiary';
import { useToday } from '../../hooks/useToday';
import type { Stack } from '../../navigation/routes';
import { perform } from '../../state/perform';

interface Props {
  stack: Stack;
  date: IsoDate;
  section: Section;
  entries: readonly Entry[];
}

/** What can be done with a section's entries together. */
export function SectionSheet({ stack, date, section, entries }: Props) {
  const today = useToday();
  const loaded = useLoaded([FOODS]);
  const { draft, left } = recipeFrom(useBase(), entries);
  const copy = () =>
    openSheet(
      <PlaceSheet
        title="Скопировать"
        detail={section.name}
        from={{ date: date === today ? addDays(today, 1) : today, sectionId: section.id }}
        onConfirm={(place) => perform(logPortions(place, entries))}
      />,
    );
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
