import { own } from '../lib/objects';
import { COST, WEIGHT } from '../model/measures';
import type { Portion } from '../model/records';

/** How much of a measure a portion holds. `undefined` is unknown, which is not zero. */
export function amountIn(portion: Portion, measureId: string): number | undefined {
  if (measureId === WEIGHT) return portion.weightUnknown ? undefined : portion.grams;
  const per100 = measureId === COST ? portion.price : own(portion.nutrients, measureId);
  return per100 === undefined ? undefined : (per100 * portion.grams) / 100;
}

export const isPartial = (portion: Portion, measureId: string): boolean =>
  portion.partial?.includes(measureId) ?? false;

export interface Total {
  total: number;
  /** How many portions have no value for the measure, or only part of one. */
  lacking: number;
  /** There are portions, and none of them has a value. */
  unknown: boolean;
}

export function totalOf(portions: readonly Portion[], measureId: string): Total {
  let total = 0;
  let lacking = 0;
  let unknown = portions.length > 0;
  for (const portion of portions) {
    const amount = amountIn(portion, measureId);
    total += amount ?? 0;
    unknown &&= amount === undefined;
    if (amount === undefined || isPartial(portion, measureId)) lacking++;
  }
  return { total, lacking, unknown };
}

/** The portions that have a value for a measure, largest first. */
export function contributions<P extends Portion>(portions: readonly P[], measureId: string): P[] {
  const amountOf = (portion: P) => amountIn(portion, measureId) ?? -1;
  return portions.filter((portion) => amountOf(portion) >= 0).sort((a, b) => amountOf(b) - amountOf(a));
}

/** Whether a total leaves this portion out, wholly or in part. */
export const isLeftOut = (portion: Portion, measureId: string): boolean =>
  amountIn(portion, measureId) === undefined || isPartial(portion, measureId);

/** The portions that any of these totals leaves out. */
export const leftOut = <P extends Portion>(portions: readonly P[], ...measureIds: string[]): P[] =>
  portions.filter((portion) => measureIds.some((id) => isLeftOut(portion, id)));
