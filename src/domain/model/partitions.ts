import { type AnyRecord, type Collection } from './records';
import { addMonths, monthOf, type IsoDate, type IsoMonth } from '../lib/dates';

/**
 * The diary loads in partitions, so that today's screen waits for neither the food base nor old months.
 * A partition is the small collections, the foods, or one month of entries and days.
 */
export type Partition = typeof CORE | typeof FOODS | IsoMonth;
export const CORE = 'core';
export const FOODS = 'foods';

/** What something must have in memory before it may run. The core is always implied. */
export type Needs = readonly Partition[] | 'everything' | { monthsFrom: IsoMonth };

export function isNeeded(needs: Needs, partition: Partition): boolean {
  if (needs === 'everything') return true;
  if (!('monthsFrom' in needs)) return needs.includes(partition);
  return partition !== CORE && partition !== FOODS && partition >= needs.monthsFrom;
}

export const isDated = (collection: Collection): boolean => collection === 'entries' || collection === 'days';

export const monthOfRecord = (collection: Collection, record: AnyRecord): IsoMonth | undefined =>
  isDated(collection) ? monthOf((record as { date: IsoDate }).date) : undefined;

export const partitionOf = (collection: Collection, month?: IsoMonth): Partition =>
  month ?? (collection === 'foods' ? FOODS : CORE);

/** The months that a day's screen reads: its own, and the one before it for suggestions. */
export const monthsAround = (date: IsoDate): IsoMonth[] => [monthOf(date), addMonths(monthOf(date), -1)];
