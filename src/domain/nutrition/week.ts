import { readingOf, statusOf, type DayReport, type LimitStatus, type Reading } from './report';
import type { Total } from './totals';
import { isBasic, type Measure } from '../model/measures';

export interface WeekLine {
  measure: Measure;
  /** Monday first. Absent for a day with no entries. */
  days: readonly (Reading | undefined)[];
  /** Over finished, logged days that have a value. It is a lower bound if any of theirs is. */
  average: Total;
  averagedDays: number;
  /** Logged days with a limit. One that can still reach its minimum is in none of the three. */
  keptDays: number;
  redDays: number;
  uncheckedDays: number;
}

/** A week's limited measures or, where there are none, calories and Б/Ж/У. */
export function weekLines(week: readonly DayReport[]): WeekLine[] {
  const measures = week[0]?.readings.map(({ measure }) => measure) ?? [];
  const limited = measures.filter(({ id }) => week.some((day) => readingOf(day, id)?.limit));
  return (limited.length > 0 ? limited : measures.filter(({ id }) => isBasic(id))).map((measure) => {
    const days = week.map((day) => (day.portions.length > 0 ? readingOf(day, measure.id) : undefined));
    const averaged = days.flatMap((reading, index) =>
      reading && !reading.unknown && week[index]?.isPast ? reading : [],
    );
    const sum = averaged.reduce((total, reading) => total + reading.total, 0);
    const count = (status: LimitStatus) => days.filter((reading) => reading && statusOf(reading) === status).length;
    return {
      measure,
      days,
      average: {
        total: sum / Math.max(1, averaged.length),
        lacking: averaged.filter(({ lacking }) => lacking > 0).length,
        unknown: averaged.length === 0,
      },
      averagedDays: averaged.length,
      keptDays: count('kept'),
      redDays: count('red'),
      uncheckedDays: count('unchecked'),
    };
  });
}
