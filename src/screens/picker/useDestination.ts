import { logPortions } from '../../domain/commands/entries';
import { addToPlan } from '../../domain/commands/plan';
import { formatDate, monthOf, nearName, weekdayName } from '../../domain/lib/dates';
import { FOODS } from '../../domain/model/partitions';
import type { IsoDate, Portion } from '../../domain/model/records';
import type { Report } from '../../domain/nutrition/report';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useLoaded } from '../../hooks/useDiary';
import { useDayReport, usePlanReport } from '../../hooks/useReports';
import { performOrOfferRetry } from '../../state/perform';
import type { Stack, Target } from '../routes';

export interface Destination {
  loaded: boolean;
  /** The section that is chosen at first. Empty for an ingredient. */
  sectionId: string;
  /** What can be put there besides foods. */
  accepts: { meals: boolean; entriesWithoutFood: boolean };
  /** Recent foods are those eaten up to this date. */
  recentUpTo: IsoDate;
  /** Which day this is, in words. */
  name?: string;
  /** How the day stands. An ingredient goes to no day. */
  report?: Report;
  add(portion: Portion, sectionId: string): void;
  /** Leaves the picker. */
  finish(portion: Portion): void;
}

/** The one place that knows how the picker differs for a day, a plan and a meal. */
export function useDestination(stack: Stack, target: Target): Destination {
  const today = useCurrentDate();
  const date = (target.kind === 'diary' && target.date) || today;
  const day = useDayReport(date);
  const plan = usePlanReport(target.kind === 'plan' ? target.weekday : 1);
  const loaded = useLoaded([FOODS, monthOf(date)]);
  const finish = () => stack.goBack();

  switch (target.kind) {
    case 'diary':
      return {
        loaded,
        sectionId: target.sectionId,
        accepts: { meals: true, entriesWithoutFood: true },
        recentUpTo: date > today ? date : today,
        name: nearName(date, today) ?? formatDate(date),
        report: day,
        add: (portion, sectionId) => performOrOfferRetry(logPortions({ date, sectionId }, [portion])),
        finish,
      };
    case 'plan':
      return {
        loaded,
        sectionId: target.sectionId,
        accepts: { meals: true, entriesWithoutFood: false },
        recentUpTo: today,
        name: `План, ${weekdayName(target.weekday).toLowerCase()}`,
        report: plan,
        add: (portion, sectionId) => performOrOfferRetry(addToPlan(target.weekday, sectionId, portion)),
        finish,
      };
    case 'meal':
      return {
        loaded,
        sectionId: '',
        accepts: { meals: false, entriesWithoutFood: false },
        recentUpTo: today,
        add: () => undefined,
        finish: ({ foodId = '', grams }) => stack.popTo('Meal', { picked: { foodId, grams } }, { merge: true }),
      };
  }
}
