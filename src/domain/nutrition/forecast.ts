import { withPortion, type Reading, type Report } from './report';
import { amountIn, totalOf } from './totals';
import { judge } from './verdict';
import { BOUNDS, NOISE } from '../model/bounds';
import type { Portion, Snapshot } from '../model/records';

/**
 * The most grams that stay under every maximum which this food adds to: whole grams, or tenths below 10 g.
 * 0 if nothing fits, `undefined` if no maximum is in the way.
 */
export function gramsThatFit(day: Report, snapshot: Snapshot): number | undefined {
  const limiting = day.readings.flatMap(({ measure, total, limit }) => {
    const perGram = amountIn({ ...snapshot, grams: 1 }, measure.id);
    return limit?.max !== undefined && perGram ? [{ measure, total, limit, room: (limit.max - total) / perGram }] : [];
  });
  const room = Math.min(...limiting.map((line) => line.room));
  if (room > BOUNDS.grams.max) return undefined;

  const breaks = (grams: number) =>
    limiting.some(
      ({ measure, total, limit }) =>
        judge(total + (amountIn({ ...snapshot, grams }, measure.id) ?? 0), limit, false) === 'over',
    );
  const scale = room < 10 ? 10 : 1;
  const steps = Math.floor(room * scale + NOISE);
  return Math.max(0, (breaks(steps / scale) ? steps - 1 : steps) / scale);
}

export interface Forecast {
  after: Report;
  /** Maximums that the day would be over, and that this portion adds to. */
  broken: Reading[];
  /** Limited measures for which this food has no value, or only part of one. */
  unknown: Reading[];
}

export function forecast(day: Report, portion: Portion): Forecast {
  const after = withPortion(day, portion);
  return {
    after,
    broken: after.readings.filter(({ measure, verdict }) => verdict === 'over' && amountIn(portion, measure.id)),
    unknown: after.readings.filter(({ measure, limit }) => limit && totalOf([portion], measure.id).lacking > 0),
  };
}
