import { foodItem, mealItem, type Item } from './items';
import { cached, compareText } from '../lib/objects';
import { forEach, runToEnd, type Work } from '../lib/scheduler';
import type { Diary } from '../model/diary';
import type { Food } from '../model/records';
import type { FoodBase } from '../model/source';

const byName = (a: Item, b: Item) => compareText(a.sortKey, b.sortKey);

/** Two sorted lists as one. It is quickest when the second is short. */
function mergeSorted(long: readonly Item[], short: readonly Item[]): Item[] {
  const merged: Item[] = [];
  let taken = 0;
  for (const item of short) {
    let low = taken;
    for (let high = long.length; low < high;) {
      const middle = (low + high) >> 1;
      if (byName(long[middle] as Item, item) <= 0) low = middle + 1;
      else high = middle;
    }
    while (taken < low) merged.push(long[taken++] as Item);
    merged.push(item);
  }
  return merged.concat(long.slice(taken));
}

/** The foods that were sorted last. The next version of the base is nearly the same, and starts from them. */
let latest: { foods: Diary['foods']; items: readonly Item[] } = { foods: new Map(), items: [] };

/** More new foods than this are not worked in while the user waits. */
const FEW = 300;

function changesSince(old: Diary['foods'], foods: Diary['foods']) {
  const added: Food[] = [];
  const dropped = new Set<Item>();
  foods.forEach((food, id) => old.get(id) === food || added.push(food));
  old.forEach((food, id) => foods.get(id) === food || dropped.add(foodItem(food)));
  return { added, dropped };
}

/** Sorts the foods by name, a little at a time. */
export function* indexFoods(foods: Diary['foods']): Work<readonly Item[]> {
  const from = latest;
  if (from.foods === foods) return from.items;
  const { added, dropped } = changesSince(from.foods, foods);
  const items: Item[] = [];
  yield* forEach(added, (food) => items.push(foodItem(food)));
  // Launch and the picker may both be at it, and the other may have finished meanwhile.
  if (latest.foods === foods) return latest.items;
  const sorted = items.sort(byName);
  const kept = dropped.size === 0 ? from.items : from.items.filter((item) => !dropped.has(item));
  latest = { foods, items: kept.length === 0 ? sorted : mergeSorted(kept, sorted) };
  return latest.items;
}

/** Whether `foodItems` would answer at once. */
export const isIndexed = (foods: Diary['foods']): boolean =>
  latest.foods === foods || foods.size <= FEW || changesSince(latest.foods, foods).added.length <= FEW;

export const foodItems = (foods: Diary['foods']): readonly Item[] => runToEnd(indexFoods(foods));

const itemsOf = cached((foods: Diary['foods']) =>
  cached((meals: Diary['templates']): readonly Item[] =>
    mergeSorted(foodItems(foods), [...meals.values()].map((meal) => mealItem(meal, foods)).sort(byName)),
  ),
);

/** Foods and meals by name. */
export const allItems = (base: FoodBase): readonly Item[] => itemsOf(base.foods)(base.templates);
