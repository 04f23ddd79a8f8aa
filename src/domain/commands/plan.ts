import type { Command, Edit } from './command';
import { dayOf } from './days';
import { append } from './entries';
import { sectionNamed } from './sections';
import { datesFrom, daysBetween, monthOf, weekdayName, weekdayOf } from '../lib/dates';
import { groupBy, nextOrder } from '../lib/objects';
import { refuse } from '../lib/refusal';
import { BOUNDS } from '../model/bounds';
import { entriesOn, settingsOf } from '../model/diary';
import { FOODS } from '../model/partitions';
import type { IsoDate, PlanEntry, Portion, Weekday } from '../model/records';
import { inSection } from '../model/sections';
import { sourceOf } from '../model/source';
import { isDueForAutoFill, plannedPortions, planOf, type PlannedPortion } from '../nutrition/plan';
import { portionAgain } from '../nutrition/snapshots';
import { portionText } from '../nutrition/totals';
import { counted, NOUNS } from '../text/labels';

const stored = (edit: Edit, id: string): PlanEntry =>
  edit.diary.planEntries.get(id) ?? refuse('Этой записи уже нет в плане');

export const addToPlan = (weekday: Weekday, sectionId: string, portion: Portion): Command => ({
  needs: [],
  run(edit) {
    const order = nextOrder(inSection(planOf(edit.diary, weekday), sectionId));
    const id = edit.context.newId();
    edit.put('planEntries', { ...sourceOf(portion), id, weekday, sectionId, grams: portion.grams, order });
    return `${weekdayName(weekday)}, ${sectionNamed(edit, sectionId)}: ${portionText(portion)}`;
  },
});

export const setPlanGrams = (id: string, grams: number): Command => ({
  needs: [],
  run(edit) {
    edit.put('planEntries', { ...stored(edit, id), grams });
    return 'План изменён';
  },
});

export const removeFromPlan = (id: string): Command => ({
  needs: [],
  run(edit) {
    edit.remove('planEntries', stored(edit, id));
    return 'Удалено из плана';
  },
});

export const setAutoFill = (autoFill: boolean): Command => ({
  needs: [],
  run: (edit) => edit.put('settings', { ...settingsOf(edit.diary), autoFill }),
});

/** Adds a date's planned portions to it, and returns how many were added and which were skipped. */
function fill(edit: Edit, date: IsoDate, idOf?: (planned: PlannedPortion) => string) {
  const planned = plannedPortions(edit.diary, weekdayOf(date));
  const usable = planned.filter((portion) => !portion.gone);
  for (const [sectionId, portions] of groupBy(usable, (portion) => portion.sectionId)) {
    const fresh = portions.map((portion) => ({ ...portionAgain(edit.diary, portion), id: idOf?.(portion) }));
    append(edit, { date, sectionId }, fresh);
  }
  return { added: usable.length, skipped: planned.filter((portion) => portion.gone).map(({ id }) => id) };
}

const markFilled = (edit: Edit, date: IsoDate, lasting = false) =>
  edit.put('days', { ...dayOf(edit, date), filledFromPlan: true }, { lasting });

const skippedText = (count: number) =>
  count > 0 ? `. Пропущено, потому что удалено из базы: ${counted(count, NOUNS.entry)}` : '';

/** Does nothing unless the day is due. The ids derive from the plan, so two phones fill a day alike. */
export const autoFill = (date: IsoDate): Command => ({
  needs: [FOODS, monthOf(date)],
  automatic: true,
  run(edit) {
    if (!isDueForAutoFill(edit.diary, date, edit.context.today)) return;
    const { added, skipped } = fill(edit, date, (planned) => `plan:${date}:${planned.id}`);
    markFilled(edit, date, true);
    return (added > 0 ? 'День заполнен по плану' : 'День не заполнен по плану') + skippedText(skipped.length);
  },
});

export const applyPlan = (date: IsoDate): Command => ({
  needs: [FOODS, monthOf(date)],
  run(edit) {
    const { added, skipped } = fill(edit, date);
    if (added === 0) refuse(`В плане на этот день недели нечего добавить${skippedText(skipped.length)}`);
    markFilled(edit, date);
    return `Из плана: ${counted(added, NOUNS.entry)}${skippedText(skipped.length)}`;
  },
});

export function rangeProblem(from: IsoDate, to: IsoDate): string | undefined {
  if (to < from) return 'Конец периода раньше его начала';
  if (daysBetween(from, to) >= BOUNDS.planRangeDays) {
    return `За один раз можно заполнить не больше ${BOUNDS.planRangeDays} дней`;
  }
}

export function applyPlanToRange(from: IsoDate, to: IsoDate): Command {
  const problem = rangeProblem(from, to);
  const dates = problem ? [] : datesFrom(from, daysBetween(from, to) + 1);
  return {
    needs: [FOODS, ...new Set(dates.map(monthOf))],
    run(edit) {
      if (problem) refuse(problem);
      const gone = new Set<string>();
      let filled = 0;
      for (const date of dates.filter((day) => entriesOn(edit.diary, day).length === 0)) {
        const { added, skipped } = fill(edit, date);
        skipped.forEach((id) => gone.add(id));
        if (added === 0) continue;
        markFilled(edit, date);
        filled++;
      }
      return `Заполнено дней: ${filled}, пропущено: ${dates.length - filled}${skippedText(gone.size)}`;
    },
  };
}
