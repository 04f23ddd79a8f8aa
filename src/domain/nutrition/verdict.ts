import { NOISE } from '../model/bounds';
import type { Limit } from '../model/records';

export type Verdict = 'over' | 'under' | 'good' | 'neutral';

export const VERDICT_WORDS: Record<Verdict, string | undefined> = {
  over: 'превышено',
  under: 'недобор',
  good: 'в норме',
  neutral: undefined,
};

const GREEN_FROM = 0.9;

export function judge(total: number, limit: Limit | undefined, isPast: boolean): Verdict {
  const { min, max } = limit ?? {};
  if (max !== undefined && total > max + NOISE) return 'over';
  if (min !== undefined && total < min - NOISE) return isPast ? 'under' : 'neutral';
  if (max !== undefined) return max > 0 && total >= max * GREEN_FROM - NOISE ? 'good' : 'neutral';
  return min === undefined ? 'neutral' : 'good';
}

export const isRed = (verdict: Verdict): boolean => verdict === 'over' || verdict === 'under';

/** The figure that a total is shown against. */
export const targetOf = (limit: Limit | undefined): number | undefined => limit?.max ?? limit?.min;

/** What is left under the maximum or, with only a minimum, what is still needed. */
export function remainingOf(total: number, limit: Limit | undefined): number | undefined {
  if (limit?.max !== undefined) return limit.max - total;
  return limit?.min === undefined ? undefined : Math.max(0, limit.min - total);
}
