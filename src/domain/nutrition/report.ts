import { limitSetOn } from './limitHistory';
import { currentLimits, resolveLimit, usualDayType, type AppliedLimit, type LimitTables } from './limits';
import { measuresOf, type Measure } from './measures';
import { totalOf, type Total } from './totals';
import { isRed, judge, type Verdict } from './verdict';
import { weekdayOf } from '../lib/dates';
import { entriesOn, type Diary } from '../model/diary';
import type { DayType, Entry, IsoDate, LimitSet, Portion, Weekday } from '../model/records';

/** One measure's standing against its limit. */
export interface Reading extends Total {
  measure: Measure;
  limit?: AppliedLimit;
  verdict: Verdict;
}

interface Frame {
  limitSet: LimitSet;
  weekday: Weekday;
  dayType: DayType;
  isPast: boolean;
}

export interface Report<P extends Portion = Portion> extends Frame {
  portions: readonly P[];
  /** Every measure, the hidden ones too. */
  readings: readonly Reading[];
}

export interface DayReport extends Report<Entry> {
  date: IsoDate;
  /** The user picked this date's type, rather than the weekday mapping. */
  typeChosen: boolean;
}

function report<P extends Portion>(measures: readonly Measure[], frame: Frame, portions: readonly P[]): Report<P> {
  const readings = measures.map((measure) => {
    const sum = totalOf(portions, measure.id);
    const limit = resolveLimit(frame.limitSet, frame.weekday, frame.dayType, measure.id);
    return { measure, ...sum, limit, verdict: judge(sum.total, limit, frame.isPast) };
  });
  return { ...frame, portions, readings };
}

export type ReportTables = LimitTables & Pick<Diary, 'nutrients' | 'days' | 'entries'>;

/** The one answer to "how does this date stand", for the Day view, the week strip and the calendar. */
export function dayReport(diary: ReportTables, date: IsoDate, today: IsoDate): DayReport {
  const limitSet = limitSetOn(diary, date, today);
  const weekday = weekdayOf(date);
  const chosen = diary.days.get(date)?.dayType;
  const frame = { limitSet, weekday, dayType: chosen ?? usualDayType(limitSet, weekday), isPast: date < today };
  return { ...report(measuresOf(diary.nutrients), frame, entriesOn(diary, date)), date, typeChosen: !!chosen };
}

/** Planned portions against a weekday's current limits. */
export function weekdayReport<P extends Portion>(
  diary: Pick<Diary, 'nutrients' | 'dayTypeLimits' | 'weekdayRules'>,
  weekday: Weekday,
  portions: readonly P[],
): Report<P> {
  const limitSet = currentLimits(diary);
  const frame = { limitSet, weekday, dayType: usualDayType(limitSet, weekday), isPast: false };
  return report(measuresOf(diary.nutrients), frame, portions);
}

/** The same day with one more portion in it. */
export function withPortion(day: Report, portion: Portion): Report {
  const measures = day.readings.map((reading) => reading.measure);
  return report(measures, day, [...day.portions, portion]);
}

export const readingOf = (day: Report, measureId: string): Reading | undefined =>
  day.readings.find((reading) => reading.measure.id === measureId);

export const redReadings = (day: Report): Reading[] => day.readings.filter((reading) => isRed(reading.verdict));

export type DayMark = 'red' | 'green' | undefined;

export const markOf = (day: Report): DayMark =>
  day.portions.length === 0 ? undefined : redReadings(day).length > 0 ? 'red' : 'green';
