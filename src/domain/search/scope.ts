import { namesOf, partsOf, referenceNames } from './foodIndex';
import { foodItem, mealItem, referenceItem, type Item } from './items';
import { NameIndex } from './nameIndex';
import { cached } from '../lib/objects';
import type { Diary } from '../model/diary';
import { orderedNutrients } from '../model/measures';
import type { Food } from '../model/records';
import { sourceKey, type FoodBase } from '../model/source';
import { referenceFoods, type ReferenceFood } from '../reference/reference';

/** What a search looks through. */
export interface Scope {
  diary: FoodBase & Pick<Diary, 'nutrients'>;
  /** Latest first. */
  recent: readonly Item[];
  withMeals: boolean;
  /** Without the reference's own rows, its other names for a food still find that food's copy. */
  withReference: boolean;
}

/** Among equally good matches, recent items lead, then the user's own by name, then the reference in its order. */
export const OWN = 1e6;
export const REFERENCE = 2e6;

/** Names that are indexed together, and what each of them stands for. */
export interface List {
  names: NameIndex;
  /** Its place among equally good matches. */
  rankAt(line: number): number;
  itemAt(line: number): Item;
  /** Where they are at hand without making the item. */
  valuesAt?(line: number): Food['per100'];
}

const recentNames = cached((recent: readonly Item[]) => new NameIndex(recent.map(({ snapshot }) => snapshot.name)));
export const recentRanks = cached((recent: readonly Item[]) => new Map(recent.map(({ key }, rank) => [key, rank])));
const mealsOf = cached((meals: Diary['templates']) => [...meals.values()]);

export function ownLists({ diary, recent, withMeals }: Scope): List[] {
  const meals = withMeals ? mealsOf(diary.templates) : [];
  return [
    { names: recentNames(recent), rankAt: (line) => line, itemAt: (line) => recent[line] as Item },
    { names: namesOf(meals), rankAt: () => OWN, itemAt: (line) => mealItem(meals[line]!, diary.foods) },
    ...partsOf(diary.foods).map((foods): List => ({
      names: namesOf(foods),
      rankAt: () => OWN,
      itemAt: (line) => foodItem(foods[line] as Food),
      valuesAt: (line) => (foods[line] as Food).per100,
    })),
  ];
}

/** A food that the user has, by record or by name, stands for the reference's, so that «королёк» still finds a copied хурма. */
export function referenceList({ diary, recent }: Scope): List {
  const names = referenceNames();
  const parts = partsOf(diary.foods).map((foods) => ({ foods, names: namesOf(foods) }));
  const foodAt = (line: number) => referenceFoods()[line] as ReferenceFood;
  function holderAt(line: number): Food | undefined {
    const key = names.sortKeys()[line] as string;
    const part = parts.find((other) => other.names.lineOf(key) !== undefined);
    return diary.foods.get(foodAt(line).id) ?? part?.foods[part.names.lineOf(key) as number];
  }
  return {
    names,
    rankAt(line) {
      const holder = holderAt(line);
      const rank = recentRanks(recent).get(sourceKey({ foodId: (holder ?? foodAt(line)).id }));
      return rank ?? (holder ? OWN : REFERENCE + line);
    },
    itemAt(line) {
      const holder = holderAt(line);
      return holder ? foodItem(holder) : referenceItem(foodAt(line), orderedNutrients(diary.nutrients));
    },
  };
}
