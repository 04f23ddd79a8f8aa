import { Edit, type Command, type CommandContext } from './command';
import { formatDate, weekdayOf, type IsoDate } from '../lib/dates';
import { sameData } from '../lib/objects';
import { forEach, type Work } from '../lib/scheduler';
import { applyPatch, type Diary } from '../model/diary';
import { measuresOf } from '../model/measures';
import { savedLimitsOn } from '../nutrition/limitHistory';
import { currentLimits, resolveLimit, usualDayType } from '../nutrition/limits';
import { counted, NOUNS } from '../text/labels';

/** The type and the limits that a date has once it is past. The clock has no say, since it may be wrong. */
function lastingLimits(diary: Diary, date: IsoDate) {
  const set = savedLimitsOn(diary.limitHistory, date) ?? currentLimits(diary);
  const weekday = weekdayOf(date);
  const dayType = diary.days.get(date)?.dayType ?? usualDayType(set, weekday);
  return [dayType, measuresOf(diary.nutrients).map(({ id }) => resolveLimit(set, weekday, dayType, id))];
}

/** The logged days whose limits or type a command would change, in order. */
export function* daysAffectedBy(command: Command, diary: Diary, context: CommandContext): Work<IsoDate[]> {
  const edit = new Edit(diary, context);
  command.run(edit);
  const after = applyPatch(diary, edit.patch);
  const dates: IsoDate[] = [];
  yield* forEach([...diary.entries.keys()], (date) => {
    if (!sameData(lastingLimits(diary, date), lastingLimits(after, date))) dates.push(date);
  });
  return dates.sort();
}

export function affectedDaysText(dates: readonly IsoDate[]): string {
  const [first, last] = [dates[0], dates.at(-1)];
  if (!first || !last) return 'Дни с записями это не затронет.';
  const span = first === last ? formatDate(first) : `с ${formatDate(first)} по ${formatDate(last)}`;
  return `Это затронет ${counted(dates.length, NOUNS.day)} с записями: ${span}.`;
}
