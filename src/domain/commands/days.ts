import type { Command, Edit } from './command';
import { monthOf, stampAfter, weekdayOf, type IsoDate } from '../lib/dates';
import { type DayType, type DiaryDay } from '../model/records';
import { limitSetOn } from '../nutrition/limitHistory';
import { usualDayType } from '../nutrition/limits';
import { DAY_TYPE_NAMES } from '../text/labels';

export const dayOf = (edit: Edit, date: IsoDate): DiaryDay =>
  edit.diary.days.get(date) ?? { date, filledFromPlan: false };

/** Choosing the date's scheduled type, or none, makes it follow the weekday mapping again. */
export const setDayType = (date: IsoDate, chosen: DayType | undefined): Command => ({
  needs: [monthOf(date)],
  run(edit) {
    const scheduled = usualDayType(limitSetOn(edit.diary, date, edit.context.today), weekdayOf(date));
    const dayType = chosen === scheduled ? undefined : chosen;
    const day = dayOf(edit, date);
    if (dayType === day.dayType) return;
    edit.put('days', { ...day, dayType, typeChangedAt: stampAfter(edit.context.now, day.typeChangedAt) });
    return `Тип дня: ${DAY_TYPE_NAMES[dayType ?? scheduled]}${dayType ? '' : ', по расписанию'}`;
  },
});
