import { leadingReading, watchedMeasures, withPortion, type Reading, type Report } from './report';
import { amountIn, totalOf } from './totals';
import { isOver } from './verdict';
import { NOISE } from '../lib/numbers';
import { BOUNDS } from '../model/bounds';
import type { Measure } from '../model/measures';
import type { Portion, Snapshot } from '../model/records';

export interface Allowance {
  /** Whole grams, or tenths below 10 g. 0 if nothing fits. */
  grams: number;
  /** The maximum that allows no more. */
  binding: Measure;
  /** Capped measures that the food adds to and the day knows only in part. With any, less may fit. */
  incomplete: Measure[];
}

/**
 * The most of a food that stays under every maximum which it adds to. `undefined` if no maximum is in the way,
 * or if the food lacks a capped measure, since no amount of it is then known to fit.
 */
export function allowanceFor(day: Report, snapshot: Snapshot): Allowance | undefined {
  const totalIn = (grams: number, measure: Measure) => totalOf([{ ...snapshot, grams }], measure.id);
  const capped = day.readings.filter(({ limit }) => limit?.max !== undefined);
  if (capped.some(({ measure }) => totalIn(1, measure).lacking > 0)) return undefined;

  const limiting = capped
    .filter(({ measure }) => totalIn(1, measure).total > 0)
    .map((reading) => ({
      ...reading,
      room: ((reading.limit?.max ?? 0) - reading.total) / totalIn(1, reading.measure).total,
    }))
    .sort((a, b) => a.room - b.room);
  const [tightest] = limiting;
  if (!tightest || tightest.room > BOUNDS.grams.max) return undefined;

  const breaks = (grams: number) =>
    limiting.some(({ measure, total, limit }) => isOver(total + totalIn(grams, measure).total, limit));
  const scale = tightest.room < 10 ? 10 : 1;
  const steps = Math.floor(tightest.room * scale + NOISE);
  return {
    grams: Math.max(0, (breaks(steps / scale) ? steps - 1 : steps) / scale),
    binding: tightest.measure,
    incomplete: limiting.filter(({ lacking }) => lacking > 0).map(({ measure }) => measure),
  };
}

/**
 * The readings that matter before a portion is logged, as they would then be: the leading one, the limited
 * nutrients, and any maximum that the portion adds to and the day would be over.
 */
export function forecast(day: Report, portion: Portion): Reading[] {
  const after = withPortion(day, portion);
  const leading = leadingReading(after);
  const watched = watchedMeasures(after);
  return after.readings.filter(
    (reading) =>
      reading === leading ||
      watched.includes(reading.measure) ||
      (reading.verdict === 'over' && !!amountIn(portion, reading.measure.id)) ||
      (reading.limit?.max !== undefined && totalOf([portion], reading.measure.id).lacking > 0),
  );
}
