import { useEffect, useState } from 'react';
import { View } from 'react-native';

import { UsualTile } from './UsualTile';
import { Chip } from '../../components/Buttons';
import { logPortions } from '../../domain/commands/entries';
import { formatDate, nearName } from '../../domain/lib/dates';
import type { Entry, IsoDate, Section } from '../../domain/model/records';
import { sourceKey } from '../../domain/model/source';
import { portionAgain } from '../../domain/nutrition/snapshots';
import { usualToOffer, type SectionHabits } from '../../domain/search/habits';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFoodBase } from '../../hooks/useDiary';
import { perform } from '../../state/perform';

/** After a tap the offers keep their places this long, so that nothing slides under the finger. */
const HOLD_MS = 1200;

interface Held {
  date: IsoDate;
  usual: Entry[];
  meal: Entry[];
  taken: ReadonlySet<string>;
}

interface Props {
  date: IsoDate;
  section: Section;
  habits: SectionHabits;
  entries: readonly Entry[];
}

/** One-tap logging: the section's usual foods and, while it is empty, its last meal. */
export function Suggestions({ date, section, habits, entries }: Props) {
  const today = useCurrentDate();
  const base = useFoodBase();
  const [held, hold] = useState<Held>();
  useEffect(() => {
    const timer = held && setTimeout(() => hold(undefined), HOLD_MS);
    return () => clearTimeout(timer);
  }, [held]);

  const offers: Held =
    held?.date === date
      ? held
      : {
          date,
          usual: usualToOffer(habits.usual, entries),
          meal: entries.length > 0 ? [] : habits.lastMeal,
          taken: new Set(),
        };
  const { usual, meal, taken } = offers;

  function log(portions: readonly Entry[]) {
    hold({ ...offers, taken: new Set([...taken, ...portions.map(sourceKey)]) });
    void perform(logPortions({ date, sectionId: section.id }, portions));
  }

  const eatenOn = meal[0] && (nearName(meal[0].date, today)?.toLowerCase() ?? formatDate(meal[0].date));
  const mealText = meal.map((entry) => portionAgain(base, entry).name).join(', ');
  return (
    <>
      {usual.length > 0 && (
        <View className="flex-row flex-wrap gap-1">
          {usual.map((entry, position) => (
            <UsualTile
              key={position}
              section={section}
              portion={portionAgain(base, entry)}
              taken={taken.has(sourceKey(entry))}
              onPress={() => log([entry])}
            />
          ))}
        </View>
      )}
      {meal.length > 0 && (
        <Chip
          testID={`repeat-${section.id}`}
          icon="history"
          text={`Как ${eatenOn}: ${mealText}`}
          label={`${section.name}: повторить, как ${eatenOn}: ${mealText}`}
          lines={1}
          className="-my-1 self-start"
          disabled={taken.size > 0}
          onPress={() => log(meal)}
        />
      )}
    </>
  );
}
