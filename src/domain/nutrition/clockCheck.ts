import { addDays, isDate, localDateOf, type IsoDate } from '../lib/dates';
import { entriesOn, type Diary } from '../model/diary';
import { type Stamped } from '../model/records';

/** As many days as someone might log before noticing that the clock is ahead. */
const STRAY_DAYS = 3;

/** Something was written on a date once it had come, rather than in advance. */
function wasLived(diary: Diary, date: IsoDate): boolean {
  const records: readonly (Stamped | undefined)[] = [diary.days.get(date), ...entriesOn(diary, date)];
  return records.some((record) => record?.updatedAt && localDateOf(record.updatedAt) >= date);
}

/**
 * When the diary has seen later days than today, the clock is either behind now or was ahead then. A few days
 * beyond a longer past are taken for strays. Otherwise it is the clock that is wrong.
 */
export function isClockBehind(diary: Diary, today: IsoDate): boolean {
  const saves = [...diary.limitHistory.values()].map((row) => row.effectiveFrom);
  const logged = [...diary.entries.keys()];
  const livedAhead = logged.filter((date) => date > today && wasLived(diary, date)).length;
  if (livedAhead === 0 && saves.every((date) => date <= today)) return false;
  const past = [...saves, ...logged].filter((date) => date <= today).length;
  return livedAhead >= Math.min(past, STRAY_DAYS + 1);
}

/** The date from which limits saved now apply: today or, on a clock that is behind, after all that the diary holds. */
export function effectiveDate(diary: Diary, today: IsoDate): IsoDate {
  if (!isClockBehind(diary, today)) return today;
  const lastLogged = [...diary.entries.keys()].sort().at(-1);
  const saves = [...diary.limitHistory.values()].map((row) => row.effectiveFrom);
  const dates = [today, ...saves, lastLogged && addDays(lastLogged, 1)];
  return dates.filter(isDate).sort().at(-1) ?? today;
}
