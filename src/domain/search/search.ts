import { foldName } from './names';
import { cached, compareText, own } from '../lib/objects';
import type { Diary } from '../model/diary';
import type { Food, MealTemplate, Portion, Snapshot, Source } from '../model/records';
import { foodOf, kindOf, mealOf, sourceKey, sourceOf, type FoodBase } from '../model/source';
import { KCAL } from '../nutrition/measures';
import { clampGrams, foodSnapshot, mealSnapshot, portionAgain, servingGrams } from '../nutrition/snapshots';

/** A food or a meal, ready to be listed, searched and logged. */
export interface Item {
  key: string;
  source: Source;
  snapshot: Snapshot;
  /** The last amount of a recent item; otherwise the default serving. */
  grams: number;
  recent?: boolean;
  folded: string;
}

const item = (source: Source, snapshot: Snapshot, grams: number): Item => ({
  key: sourceKey(source),
  source,
  snapshot,
  grams,
  folded: foldName(snapshot.name),
});

const foodItem = cached((food: Food) => item({ foodId: food.id }, foodSnapshot(food), food.defaultGrams));

const mealItem = (meal: MealTemplate, foods: Diary['foods']) =>
  item({ templateId: meal.id }, mealSnapshot(meal, foods), clampGrams(servingGrams(meal)));

const byName = (a: Item, b: Item) => compareText(a.folded, b.folded);

export const foodItems = cached((foods: Diary['foods']): readonly Item[] =>
  [...foods.values()].map(foodItem).sort(byName),
);

const itemsOf = cached((foods: Diary['foods']) =>
  cached((meals: Diary['templates']): readonly Item[] =>
    [...foodItems(foods), ...[...meals.values()].map((meal) => mealItem(meal, foods))].sort(byName),
  ),
);

/** Foods and meals by name. Built once for each version of the base. */
export const allItems = (base: FoodBase): readonly Item[] => itemsOf(base.foods)(base.templates);

export function itemOf(base: FoodBase, source: Source): Item | undefined {
  const food = foodOf(base, source);
  const meal = mealOf(base, source);
  return food ? foodItem(food) : meal && mealItem(meal, base.foods);
}

/** Entries as items at their last amounts. One whose food is gone can still be logged from its snapshot. */
export function recentItems(base: FoodBase, entries: readonly Portion[], { keepGone }: { keepGone: boolean }): Item[] {
  return entries.flatMap((entry) => {
    const known = itemOf(base, entry);
    if (known) return { ...known, grams: entry.grams, recent: true };
    // A food that was deleted and made anew is listed once, as the new one.
    if (!keepGone || isNameTaken(base, entry, entry.name)) return [];
    return { ...item(sourceOf(entry), portionAgain(base, entry), entry.grams), recent: true };
  });
}

/** Highest first, unknown last. */
export const byKcal = cached((items: readonly Item[]): readonly Item[] =>
  items
    .map((listed) => ({ listed, kcal: own(listed.snapshot.nutrients, KCAL) ?? -1 }))
    .sort((a, b) => b.kcal - a.kcal)
    .map(({ listed }) => listed),
);

const WORD_CHARACTER = /[0-9a-zа-я]/;

function startsWord(text: string, word: string): boolean {
  for (let at = text.indexOf(word); at >= 0; at = text.indexOf(word, at + 1)) {
    if (!WORD_CHARACTER.test(text.charAt(at - 1))) return true;
  }
  return false;
}

/** The items that hold every word of the query, in their given order. */
export function matching(items: readonly Item[], query: string): readonly Item[] {
  const words = foldName(query).split(' ').filter(Boolean);
  return words.reduce((left, word) => left.filter(({ folded }) => folded.includes(word)), items);
}

/** The first `most` matches: recent items, then names that start with the query, then word starts, then the rest. */
export function search(items: readonly Item[], recent: readonly Item[], query: string, most = Infinity): Item[] {
  const phrase = foldName(query);
  const words = phrase.split(' ');
  const listed = new Set(recent.map(({ key }) => key));
  const found = matching(recent, query).slice(0, most);
  const ranks = [
    (name: string) => name.startsWith(phrase),
    (name: string) => words.every((word) => startsWord(name, word)),
    (name: string) => words.every((word) => name.includes(word)),
  ];
  for (const fits of ranks) {
    for (const candidate of items) {
      if (found.length >= most) return found;
      if (!fits(candidate.folded) || listed.has(candidate.key)) continue;
      listed.add(candidate.key);
      found.push(candidate);
    }
  }
  return found;
}

/** Whether another food, or another meal, already has this name. */
export function isNameTaken(base: FoodBase, owner: Source, name: string): boolean {
  const folded = foldName(name);
  return kindOf(owner) === 'food'
    ? foodItems(base.foods).some((other) => other.folded === folded && other.source.foodId !== owner.foodId)
    : [...base.templates.values()].some((meal) => meal.id !== owner.templateId && foldName(meal.name) === folded);
}
