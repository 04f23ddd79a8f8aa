import type { Command, CommandContext } from './command';
import { stampAfter } from '../lib/dates';
import type { Diary } from '../model/diary';
import type { Complete, DayTypeLimits, LimitHistoryRow, LimitSet, WeekdayRule } from '../model/records';
import { historyInOrder } from '../nutrition/limits';
import { orderedNutrients } from '../nutrition/measures';

/** The row that records a set of limits as the latest. */
export function historyRow(diary: Diary, set: LimitSet, context: CommandContext): Complete<LimitHistoryRow> {
  return {
    id: context.newId(),
    savedAt: stampAfter(context.now, historyInOrder(diary.limitHistory).at(-1)?.savedAt),
    effectiveFrom: context.today,
    dayTypeLimits: set.dayTypeLimits.map(({ dayType, limits }): Complete<DayTypeLimits> => ({ dayType, limits })),
    weekdayRules: set.weekdayRules.map(({ weekday, dayType, override }): Complete<WeekdayRule> => ({
      weekday,
      dayType,
      override,
    })),
    nutrients: orderedNutrients(diary.nutrients).map(({ id, name, unit }) => ({ id, name, unit })),
  };
}

export const saveLimits = (set: LimitSet): Command => ({
  needs: [],
  run(edit) {
    for (const row of set.dayTypeLimits) edit.put('dayTypeLimits', row);
    for (const rule of set.weekdayRules) edit.put('weekdayRules', rule);
    edit.put('limitHistory', historyRow(edit.diary, set, edit.context));
    return 'Лимиты сохранены';
  },
});
