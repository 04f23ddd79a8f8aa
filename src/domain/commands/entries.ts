import type { Command, Edit } from './command';
import { dayOf } from './days';
import { sectionNamed } from './sections';
import { formatDate, monthOf, type IsoDate } from '../lib/dates';
import { nextOrder } from '../lib/objects';
import { refuse } from '../lib/refusal';
import { counterpart, entriesOn } from '../model/diary';
import { KCAL } from '../model/measures';
import { FOODS } from '../model/partitions';
import { type Amount, type Complete, type Entry, type Portion } from '../model/records';
import { inSection } from '../model/sections';
import { isPlanned, withDismissed } from '../nutrition/plan';
import { freshPortion, portionAgain } from '../nutrition/snapshots';
import { figureOf, portionsText, portionText } from '../text/portionText';

export interface Place {
  date: IsoDate;
  sectionId: string;
}

const endOf = (edit: Edit, { date, sectionId }: Place): number =>
  nextOrder(inSection(entriesOn(edit.diary, date), sectionId));

type Planned = Pick<Entry, 'id' | 'plannedAt' | 'filledAt'>;

/** Puts new entries at the end of a section. Auto-filled ones stay unstamped until the user touches them. */
export function append(
  edit: Edit,
  place: Place,
  additions: readonly { portion: Complete<Portion>; planned?: Planned }[],
): void {
  const first = endOf(edit, place);
  additions.forEach(({ portion, planned }, index) => {
    const id = planned?.id ?? edit.context.newId();
    const entry: Complete<Entry> = {
      ...portion,
      ...place,
      id,
      order: first + index,
      plannedAt: planned?.plannedAt,
      filledAt: planned?.filledAt,
    };
    edit.put('entries', entry, { keepStamp: !!planned?.filledAt });
  });
}

function placeText(edit: Edit, { date, sectionId }: Place): string {
  const section = sectionNamed(edit, sectionId);
  return date === edit.context.today ? section : `${section}, ${formatDate(date)}`;
}

const current = (edit: Edit, entry: Entry): Entry =>
  counterpart(edit.diary, 'entries', entry) ?? refuse('Этой записи уже нет в дневнике');

function takeOut(edit: Edit, entry: Entry): void {
  edit.remove('entries', entry);
  const day = dayOf(edit, entry.date);
  const marked = withDismissed(day, isPlanned(entry) ? [entry.id] : []);
  const next = entriesOn(edit.diary, entry.date).length === 1 ? { ...marked, emptied: true } : marked;
  if (next !== day) edit.put('days', next);
}

/** Logs picked foods or earlier entries, each with a snapshot of the base as it is now. */
export const logPortions = (place: Place, portions: readonly Portion[]): Command => ({
  needs: [FOODS, monthOf(place.date)],
  run(edit) {
    const fresh = portions.map((portion) => portionAgain(edit.diary, portion));
    append(
      edit,
      place,
      fresh.map((portion) => ({ portion })),
    );
    return `${placeText(edit, place)}: ${portionsText(fresh)}`;
  },
});

export const setEntryAmount = (entry: Entry, { grams, unit }: Amount): Command => ({
  needs: [monthOf(entry.date)],
  run(edit) {
    const changed = { ...current(edit, entry), grams, unit };
    edit.put('entries', changed);
    return `Изменено: ${portionText(changed)}`;
  },
});

/** Changes what was typed into a calories-only entry. */
export const setEntryValues = (entry: Entry, values: Portion): Command => ({
  needs: [monthOf(entry.date)],
  run(edit) {
    edit.put('entries', { ...current(edit, entry), ...values });
    return `Изменено: ${values.name}, ${figureOf([values], KCAL)} ккал`;
  },
});

export const deleteEntry = (entry: Entry): Command => ({
  needs: [monthOf(entry.date)],
  run(edit) {
    takeOut(edit, current(edit, entry));
    return `Удалено: ${entry.name}`;
  },
});

export const moveEntry = (entry: Entry, place: Place): Command => ({
  needs: [monthOf(entry.date), monthOf(place.date)],
  run(edit) {
    const stored = current(edit, entry);
    if (stored.date !== place.date) takeOut(edit, stored);
    else if (stored.sectionId === place.sectionId) return;
    edit.put('entries', { ...stored, ...place, order: endOf(edit, place) });
    return `Перенесено: ${placeText(edit, place)}`;
  },
});

export const updateFromBase = (entry: Entry): Command => ({
  needs: [FOODS, monthOf(entry.date)],
  run(edit) {
    const stored = current(edit, entry);
    const fresh = freshPortion(edit.diary, stored, stored) ?? refuse('В базе этого больше нет');
    edit.put('entries', { ...stored, ...fresh });
    return `Обновлено из базы: ${fresh.name}`;
  },
});
