import { PlaceSheet } from './PlaceSheet';
import { logPortions, type Place } from '../../domain/commands/entries';
import { addDays } from '../../domain/lib/dates';
import type { Portion } from '../../domain/model/records';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { perform } from '../../state/perform';

/** Logs entries again elsewhere. It offers tomorrow for today's, and today for any other day's. */
export function CopySheet({ name, from, portions }: { name: string; from: Place; portions: readonly Portion[] }) {
  const today = useCurrentDate();
  return (
    <PlaceSheet
      title="Скопировать"
      detail={name}
      from={{ date: from.date === today ? addDays(today, 1) : today, sectionId: from.sectionId }}
      onConfirm={(place) => perform(logPortions(place, portions))}
    />
  );
}
