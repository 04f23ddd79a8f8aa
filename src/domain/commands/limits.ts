import type { Command, CommandContext } from './command';
import { addMonths, monthOf, stampAfter, type IsoDate } from '../lib/dates';
import { DEFAULTS } from '../model/defaults';
import type { Diary } from '../model/diary';
import { orderedNutrients } from '../model/measures';
import type { Needs } from '../model/partitions';
import { type Complete, type DayType, type LimitHistoryRow, type LimitSet } from '../model/records';
import { effectiveDate, isClockBehind } from '../nutrition/clockCheck';
import { cellsOf, differingCells, existsAmong, setFromCells } from '../nutrition/limitCells';
import { historyInOrder, replaySaves, savedLimitsOn } from '../nutrition/limitHistory';
import { currentLimits, limitsOfType } from '../nutrition/limits';
import { DAY_TYPE_NAMES } from '../text/labels';

/** The row that records a set of limits as the latest. */
export function historyRow(diary: Diary, set: LimitSet, context: CommandContext): Complete<LimitHistoryRow> {
  const rows = historyInOrder(diary.limitHistory);
  const nutrients = orderedNutrients(diary.nutrients);
  const effectiveFrom = effectiveDate(diary, context.today);
  // The two differ only while some save is dated ahead.
  const earlier = [replaySaves(rows), savedLimitsOn(diary.limitHistory, effectiveFrom) ?? DEFAULTS];
  const changed = new Set(earlier.flatMap((old) => differingCells(cellsOf(old), cellsOf(set))));
  return {
    id: context.newId(),
    keepsPast: undefined,
    savedAt: stampAfter(context.now, rows.at(-1)?.savedAt),
    effectiveFrom,
    ...setFromCells(cellsOf(set)),
    nutrients: nutrients.map(({ id, name, unit }) => ({ id, name, unit })),
    changed: [...changed].filter(existsAmong(nutrients)),
  };
}

/** What judging the clock reads. */
const recentAndFuture = (today: IsoDate): Needs => ({ monthsFrom: addMonths(monthOf(today), -1) });

export const saveLimits = (set: LimitSet, today: IsoDate): Command => ({
  needs: recentAndFuture(today),
  run(edit) {
    for (const row of set.dayTypeLimits) edit.put('dayTypeLimits', row);
    for (const rule of set.weekdayRules) edit.put('weekdayRules', rule);
    edit.put('limitHistory', historyRow(edit.diary, set, edit.context));
    return 'Лимиты сохранены';
  },
});

/** Gives a type the regular day's limits, as a save like any other. */
export const takeRegularLimits = (dayType: DayType, today: IsoDate): Command => ({
  needs: recentAndFuture(today),
  run(edit) {
    const set = currentLimits(edit.diary);
    const limits = limitsOfType(set, 'regular');
    const dayTypeLimits = set.dayTypeLimits.map((row) => (row.dayType === dayType ? { ...row, limits } : row));
    saveLimits({ ...set, dayTypeLimits }, today).run(edit);
    return `${DAY_TYPE_NAMES[dayType]}: лимиты как в обычный день`;
  },
});

export const hasSaveDatedAhead = (diary: Pick<Diary, 'limitHistory'>, today: IsoDate): boolean =>
  historyInOrder(diary.limitHistory).some((row) => row.effectiveFrom > today);

/**
 * After a save on a wrong clock, today shows limits that the history dates later. This adds a row that dates them
 * today, so that the day still has them tomorrow. It counts as made with that save, and so outranks nothing newer.
 */
export const redateLimits = (today: IsoDate): Command => ({
  needs: recentAndFuture(today),
  automatic: true,
  run(edit) {
    const { diary, context } = edit;
    const latest = historyInOrder(diary.limitHistory).at(-1);
    if (!latest || !hasSaveDatedAhead(diary, context.today) || isClockBehind(diary, context.today)) return;
    const row = historyRow(diary, currentLimits(diary), { ...context, now: latest.savedAt });
    if (row.changed?.length) edit.put('limitHistory', row);
  },
});
