import type { Command } from './command';
import { own, withValues } from '../lib/objects';
import type { Change, Diary, Patch } from '../model/diary';
import { COST } from '../model/measures';
import type { Food, Snapshot } from '../model/records';
import { foodSnapshot } from '../nutrition/snapshots';
import { counted, NOUNS } from '../text/labels';

/** Some measures of some foods, whose entries may lack them. */
export interface Gaps {
  foodIds?: readonly string[];
  measureIds: readonly string[];
}

const valueIn = (snapshot: Snapshot, id: string) => (id === COST ? snapshot.price : own(snapshot.nutrients, id));

/** The measures that a food has now and did not have before. */
export function gainedMeasures(before: Food | undefined, after: Food): string[] {
  const had = (id: string) => !before || valueIn(foodSnapshot(before), id) !== undefined;
  return [...Object.keys(after.per100), ...(after.pricePer100 === undefined ? [] : [COST])].filter((id) => !had(id));
}

/** Gives these foods' own entries the values that they lack. What an entry knows never changes, nor does its stamp. */
export function fillingPatch(diary: Diary, { foodIds, measureIds }: Gaps): Patch {
  const snapshots = new Map(
    (foodIds ?? [...diary.foods.keys()])
      .flatMap((id) => [diary.foods.get(id) ?? []].flat())
      .map((food) => [food.id, foodSnapshot(food)]),
  );
  const patch: Change<'entries'>[] = [];
  for (const day of diary.entries.values()) {
    for (const before of day) {
      const food = snapshots.get(before.foodId ?? '');
      if (!food) continue;
      let after = before;
      for (const id of measureIds) {
        const value = valueIn(food, id);
        if (value === undefined || valueIn(before, id) !== undefined) continue;
        after =
          id === COST
            ? { ...after, price: value }
            : { ...after, nutrients: withValues(after.nutrients, [[id, value]]) };
      }
      if (after !== before) patch.push({ collection: 'entries', before, after });
    }
  }
  return patch;
}

export const fillGaps = (gaps: Gaps): Command => ({
  needs: 'everything',
  run(edit) {
    edit.include(fillingPatch(edit.diary, gaps));
    return `Пропуски заполнены в ${counted(edit.patch.length, NOUNS.inEntry)}`;
  },
});
