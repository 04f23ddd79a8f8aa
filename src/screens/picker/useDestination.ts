import type { Command } from '../../domain/commands/command';
import { logPortions } from '../../domain/commands/entries';
import { withReferenceFood } from '../../domain/commands/foods';
import { addToPlan } from '../../domain/commands/plan';
import { formatDate, nearName, weekdayName, type IsoDate } from '../../domain/lib/dates';
import { type Complete, type Food, type Portion } from '../../domain/model/records';
import type { Report } from '../../domain/nutrition/report';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDayReport, usePlanReport } from '../../hooks/useReports';
import { performOrOfferRetry } from '../../state/perform';
import { addToOpenDraft } from '../meal/openDraft';
import type { Stack, Target } from '../routes';

export interface Destination {
  /** The date of a day in the diary. */
  date?: IsoDate;
  /** The section that is chosen at first. Empty for an ingredient. */
  sectionId: string;
  /** What can be put there besides foods. What takes meals is a day, of the diary or the plan. */
  accepts: { meals: boolean; entriesWithoutFood: boolean };
  /** Recent foods are those eaten up to this date. */
  recentUpTo: IsoDate;
  /** Which day this is, in words. */
  name?: string;
  /** How the day stands. An ingredient goes to no day. */
  report?: Report;
  /** `copy` is a reference food that must go into the base with it. A meal stores nothing until it is saved. */
  add(portions: readonly Portion[], sectionId: string, copy?: Complete<Food>): void;
  /** Leaves the picker. */
  finish(): void;
}

const run = (command: Command, copy?: Complete<Food>) =>
  performOrOfferRetry(copy ? withReferenceFood(copy, command) : command);

/** The one place that knows how the picker differs for a day, a plan and a meal. */
export function useDestination(stack: Stack, target: Target): Destination {
  const today = useCurrentDate();
  const date = target.kind === 'diary' ? target.date : today;
  const day = useDayReport(date);
  const plan = usePlanReport(target.kind === 'plan' ? target.weekday : 1);
  const finish = () => stack.goBack();

  switch (target.kind) {
    case 'diary':
      return {
        date,
        sectionId: target.sectionId,
        accepts: { meals: true, entriesWithoutFood: true },
        recentUpTo: date > today ? date : today,
        name: date === today ? 'Сегодня' : [nearName(date, today), formatDate(date)].filter(Boolean).join(', '),
        report: day,
        add: (portions, sectionId, copy) => run(logPortions({ date, sectionId }, portions), copy),
        finish,
      };
    case 'plan':
      return {
        sectionId: target.sectionId,
        accepts: { meals: true, entriesWithoutFood: false },
        recentUpTo: today,
        name: `План, ${weekdayName(target.weekday).toLowerCase()}`,
        report: plan,
        add: (portions, sectionId, copy) => run(addToPlan(target.weekday, sectionId, portions), copy),
        finish,
      };
    case 'meal':
      return {
        sectionId: '',
        accepts: { meals: false, entriesWithoutFood: false },
        recentUpTo: today,
        add: addToOpenDraft,
        finish,
      };
  }
}
