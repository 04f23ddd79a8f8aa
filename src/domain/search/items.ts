import { habitKey } from './habits';
import { searchText, wordsOfFolded, type Searchable } from './matching';
import { searchReference } from './referenceSearch';
import { cached, own } from '../lib/objects';
import type { Diary } from '../model/diary';
import { KCAL, orderedNutrients } from '../model/measures';
import { foldedNameOf } from '../model/names';
import type { Amount, Complete, Food, MealTemplate, Portion, Snapshot, Source } from '../model/records';
import { foodOf, mealOf, sourceKey, sourceNamed, sourceOf, type FoodBase } from '../model/source';
import { servingOf, usualFoodAmount } from '../nutrition/amounts';
import { foodSnapshot, freshSnapshot, mealSnapshot, portionAgain } from '../nutrition/snapshots';
import { copyOfReference } from '../reference/reference';

/** A food, a meal or an earlier calories-only entry, ready to be listed, searched and logged. */
export interface Item extends Searchable {
  key: string;
  /** Its text with numbers padded, so that «Творог 5%» comes before «Творог 18%». */
  sortKey: string;
  source: Source;
  snapshot: Snapshot;
  /** The last amount of a recent item, or else the usual one. A pot has none. */
  amount?: Amount;
  recent?: boolean;
  /** For a food of the reference, the copy that logging it puts in the base. */
  copy?: Complete<Food>;
}

const padded = (number: string) => ' ' + number.slice(1).padStart(6, '0');
const textsOf = (text: string) => ({ text, sortKey: text.replace(/ \d+/g, padded) });

export const foodItem = cached((food: Food): Item => {
  const source = { foodId: food.id };
  return {
    key: sourceKey(source),
    source,
    snapshot: foodSnapshot(food),
    amount: usualFoodAmount(food),
    ...textsOf(wordsOfFolded(foldedNameOf(food))),
  };
});

export function mealItem(meal: MealTemplate, foods: Diary['foods']): Item {
  const source = { templateId: meal.id };
  const unit = servingOf(meal);
  return {
    key: sourceKey(source),
    source,
    snapshot: mealSnapshot(meal, foods),
    amount: unit && { grams: unit.grams, unit },
    ...textsOf(searchText(meal.name)),
  };
}

export function itemOf(base: FoodBase, source: Source): Item | undefined {
  const food = foodOf(base, source);
  const meal = mealOf(base, source);
  return food ? foodItem(food) : meal && mealItem(meal, base.foods);
}

export const portionOf = ({ source, snapshot }: Item, amount: Amount): Portion => ({
  ...snapshot,
  ...source,
  grams: amount.grams,
  unit: amount.unit,
});

/**
 * Entries as items at their last amounts, each food once. With `keepGone`, one whose food is gone, or not loaded
 * yet, can still be logged from its snapshot.
 */
export function recentItems(base: FoodBase, entries: readonly Portion[], { keepGone }: { keepGone: boolean }): Item[] {
  const items = new Map<string, Item>();
  for (const entry of entries) {
    const portion = portionAgain(base, entry);
    const key = habitKey(portion);
    if (items.has(key) || !(keepGone || freshSnapshot(base, portion))) continue;
    const amount = { grams: portion.grams, unit: portion.unit };
    items.set(key, {
      key,
      source: sourceOf(portion),
      snapshot: portion,
      amount,
      recent: true,
      ...textsOf(searchText(portion.name)),
    });
  }
  return [...items.values()];
}

/**
 * The reference's matches. `held` are the user's foods that stand for some of them, by record or by name, so that
 * «батон» still finds «Хлеб белый» once it is copied. `fresh` are the first of the others.
 */
export function referenceItems(diary: FoodBase & Pick<Diary, 'nutrients'>, query: string, most: number) {
  const held = new Set<Item>();
  const fresh: Item[] = [];
  for (const food of most > 0 ? searchReference(query) : []) {
    const holder = diary.foods.get(food.id) ?? foodOf(diary, sourceNamed(diary, 'food', food.name) ?? {});
    if (holder) {
      held.add(foodItem(holder));
    } else if (fresh.length < most) {
      const copy = copyOfReference(food, orderedNutrients(diary.nutrients));
      fresh.push({ ...foodItem(copy), copy });
    }
  }
  return { held: [...held], fresh };
}

/** Highest first, unknown last. */
export const byKcal = cached((items: readonly Item[]): readonly Item[] =>
  items
    .map((listed) => ({ listed, kcal: own(listed.snapshot.nutrients, KCAL) ?? -1 }))
    .sort((a, b) => b.kcal - a.kcal)
    .map(({ listed }) => listed),
);
