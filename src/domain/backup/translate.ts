import { forEach, type Work } from '../lib/scheduler';
import { withNutrientIds } from '../model/nutrientIds';
import type { Contents, Entry, LimitSet } from '../model/records';
import { splitCellKey } from '../nutrition/limitCells';

/** The file's records, speaking of this diary's nutrients and sections. */
export function* translated(
  incoming: Contents,
  nutrient: (id: string) => string,
  section: (id: string) => string,
): Work<Contents> {
  const placed = <R extends { sectionId: string }>(row: R): R =>
    section(row.sectionId) === row.sectionId ? row : { ...row, sectionId: section(row.sectionId) };
  const limits = (set: LimitSet): LimitSet => ({
    dayTypeLimits: set.dayTypeLimits.map((row) => withNutrientIds('dayTypeLimits', row, nutrient)),
    weekdayRules: set.weekdayRules.map((rule) => withNutrientIds('weekdayRules', rule, nutrient)),
  });
  const cell = (key: string) => {
    const { scope, measureId } = splitCellKey(key);
    return measureId === undefined ? key : `${scope}/${nutrient(measureId)}`;
  };
  const entries: Entry[] = [];
  yield* forEach(incoming.entries, (entry) => entries.push(placed(withNutrientIds('entries', entry, nutrient))));
  return {
    ...incoming,
    ...limits(incoming),
    nutrients: incoming.nutrients.map((known) => ({ ...known, id: nutrient(known.id) })),
    foods: incoming.foods.map((food) => withNutrientIds('foods', food, nutrient)),
    entries,
    planEntries: incoming.planEntries.map(placed),
    limitHistory: incoming.limitHistory.map((row) => ({
      ...row,
      ...limits(row),
      ...(row.changed && { changed: row.changed.map(cell) }),
      ...(row.nutrients && { nutrients: row.nutrients.map((label) => ({ ...label, id: nutrient(label.id) })) }),
    })),
  };
}
