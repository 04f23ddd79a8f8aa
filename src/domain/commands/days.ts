import type { Command, Edit } from './command';
import { monthOf, stampAfter } from '../lib/dates';
import type { DayType, DiaryDay, IsoDate } from '../model/records';
import { DAY_TYPE_NAMES } from '../text/labels';

export const dayOf = (edit: Edit, date: IsoDate): DiaryDay =>
  edit.diary.days.get(date) ?? { date, filledFromPlan: false };

/** With no type, the date follows the weekday mapping again. */
export const setDayType = (date: IsoDate, dayType: DayType | undefined): Command => ({
  needs: [monthOf(date)],
  run(edit) {
    const day = dayOf(edit, date);
    if (dayType === day.dayType) return;
    edit.put('days', { ...day, dayType, typeChangedAt: stampAfter(edit.context.now, day.typeChangedAt) });
    return dayType ? `Тип дня: ${DAY_TYPE_NAMES[dayType]}` : 'Тип дня — по расписанию недели';
  },
});
