import type { Command } from './command';
import { holdsFood } from './foods';
import { isComplete, isSameRecipe, retake, sameValue, snapshotsOf, valueIn } from './retake';
import { NOISE } from '../lib/numbers';
import { own, withValues } from '../lib/objects';
import type { Change, Diary, Patch } from '../model/diary';
import { COST, orderedNutrients } from '../model/measures';
import type { Entry, Food, Nutrient, Portion, Snapshot } from '../model/records';
import { foodOf, kindOf, mealOf, type FoodBase } from '../model/source';
import { foodSnapshot, freshSnapshot } from '../nutrition/snapshots';
import { referenceOf, referenceValues, type ReferenceFood } from '../reference/reference';
import { counted, namesText, NOUNS } from '../text/labels';

/** Where to look for gaps. Without a food that is the whole diary, and without measures every nutrient. */
export interface Gaps {
  foodId?: string;
  measureIds?: readonly string[];
}

/** The measures that a food has now and did not have before. */
export function gainedMeasures(before: Food, after: Food): string[] {
  const gained = (id: string) => !isComplete(foodSnapshot(before), id) && isComplete(foodSnapshot(after), id);
  return [...Object.keys(after.per100), COST].filter(gained);
}

/** The reference record that a food was copied or filled from. */
export const recordOf = ({ id, referenceId = '' }: Pick<Food, 'id' | 'referenceId'>): ReferenceFood | undefined =>
  referenceOf(id) ?? referenceOf(referenceId);

/** The food with its blanks taken from its record, but for those that the user emptied. */
function filledFood(food: Food, nutrients: readonly Nutrient[]): Food {
  const blank = nutrients.filter(({ id }) => own(food.per100, id) === undefined && !food.typed?.includes(id));
  const record = blank.length > 0 && recordOf(food);
  const values = record ? referenceValues(record, blank) : [];
  return values.length > 0 ? { ...food, per100: withValues(food.per100, values) } : food;
}

/** Fills these nutrients in every food that has a record. Stamps stay as they are. */
export function foodFills(foods: Iterable<Food>, nutrients: readonly Nutrient[]): Required<Change<'foods'>>[] {
  return [...foods].flatMap((before) => {
    const after = filledFood(before, nutrients);
    return after === before ? [] : [{ collection: 'foods', before, after }];
  });
}

/** The portion with the values that it lacks, wholly or in part. What it knows never changes. */
function filledPortion<P extends Portion>(portion: P, fresh: Snapshot | undefined, measureIds: readonly string[]): P {
  if (!fresh) return portion;
  const knowsMore = (id: string) =>
    isComplete(fresh, id) || (valueIn(fresh, id) ?? -1) > (valueIn(portion, id) ?? -1) + NOISE;
  const gained = measureIds.filter((id) => !isComplete(portion, id) && knowsMore(id));
  if (gained.length === 0 || (kindOf(portion) === 'meal' && !isSameRecipe(portion, fresh))) return portion;
  return retake(portion, fresh, gained);
}

/** Whether a fill would give this portion something of this measure. */
export function canFill(base: FoodBase, nutrients: readonly Nutrient[], portion: Portion, measureId: string): boolean {
  const held = (mealOf(base, portion)?.items ?? [portion]).flatMap((source) => foodOf(base, source) ?? []);
  const foods = new Map(held.map((food) => [food.id, filledFood(food, nutrients)]));
  return filledPortion(portion, freshSnapshot({ ...base, foods }, portion), [measureId]) !== portion;
}

export interface Fill {
  foods: Patch;
  entries: Patch;
  /** The measures that some food or entry gains. */
  gained: readonly string[];
  /** The entries that would still lack one of those or, if nothing is gained, one that was asked for. */
  left: readonly Entry[];
}

/** Foods take their blanks from the reference, and then entries take theirs from foods and meals. No stamp moves. */
export function planFill(diary: Diary, { foodId, measureIds = [...diary.nutrients.keys()] }: Gaps): Fill {
  const isAsked = foodId === undefined ? () => true : holdsFood(diary, foodId);
  const foods = foodFills(
    [...diary.foods.values()].filter(({ id }) => isAsked({ foodId: id })),
    orderedNutrients(diary.nutrients).filter(({ id }) => measureIds.includes(id)),
  );
  const filledFoods = new Map(diary.foods);
  for (const { after } of foods) filledFoods.set(after.id, after);
  const snapshotOf = snapshotsOf({ ...diary, foods: filledFoods });

  const asked: Required<Change<'entries'>>[] = [...diary.entries.values()]
    .flatMap((day) => day.filter(isAsked))
    .map((before) => ({ collection: 'entries', before, after: filledPortion(before, snapshotOf(before), measureIds) }));
  const entries = asked.filter(({ before, after }) => after !== before);
  const gained = measureIds.filter(
    (id) =>
      foods.some(({ before, after }) => own(before.per100, id) !== own(after.per100, id)) ||
      entries.some(({ before, after }) => !sameValue(before, after, id)),
  );
  const wanted = gained.length > 0 ? gained : measureIds;
  const left = asked.map(({ after }) => after).filter((entry) => !wanted.every((id) => isComplete(entry, id)));
  return { foods, entries, gained, left };
}

/** «в 12 записях», or «у 3 продуктов» where only foods gain. */
export const reachText = ({ foods, entries }: Fill): string =>
  entries.length > 0 ? `в ${counted(entries.length, NOUNS.inEntry)}` : `у ${counted(foods.length, NOUNS.ofFood)}`;

export const leftText = ({ left }: Fill): string | undefined =>
  left.length > 0 ? `Не хватает данных для ${counted(left.length, NOUNS.ofEntry)}: ${namesText(left)}` : undefined;

export const fillGaps = (gaps: Gaps): Command => ({
  needs: 'everything',
  run(edit) {
    const fill = planFill(edit.diary, gaps);
    edit.include(fill.foods);
    edit.include(fill.entries);
    if (fill.gained.length === 0) return 'Заполнять нечего';
    const rest = fill.left.length > 0 ? `, остались в ${counted(fill.left.length, NOUNS.inEntry)}` : '';
    return `Пропуски заполнены ${reachText(fill)}${rest}`;
  },
});
