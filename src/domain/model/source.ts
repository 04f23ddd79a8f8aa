import type { Diary } from './diary';
import { foldedNameOf, foldName } from './names';
import type { Complete, Food, MealTemplate, Source } from './records';
import { cached } from '../lib/objects';

export type SourceRef = { kind: 'food' | 'meal'; id: string };

/** The one place that tells a food from a meal. A calories-only entry comes from neither. */
export function refOf({ foodId, templateId }: Source): SourceRef | undefined {
  if (foodId !== undefined) return { kind: 'food', id: foodId };
  return templateId === undefined ? undefined : { kind: 'meal', id: templateId };
}

export const kindOf = (source: Source): SourceRef['kind'] | undefined => refOf(source)?.kind;

/** Tells a food from a meal with the same id. Empty for a calories-only entry. */
export function sourceKey(source: Source): string {
  const ref = refOf(source);
  return ref ? `${ref.kind}:${ref.id}` : '';
}

export const sourceOf = ({ foodId, templateId }: Source): Complete<Source> => ({ foodId, templateId });

export type FoodBase = Pick<Diary, 'foods' | 'templates'>;

export const foodOf = (base: FoodBase, { foodId }: Source): Food | undefined =>
  foodId === undefined ? undefined : base.foods.get(foodId);

export const mealOf = (base: FoodBase, { templateId }: Source): MealTemplate | undefined =>
  templateId === undefined ? undefined : base.templates.get(templateId);

const idsByName = cached((table: ReadonlyMap<string, { id: string; name: string }>) => {
  const ids = new Map<string, string>();
  table.forEach((record) => ids.set(foldedNameOf(record), record.id));
  return ids;
});

/** The food, or the meal, that has this name. */
export function sourceNamed(base: FoodBase, kind: SourceRef['kind'], name: string): Source | undefined {
  const id = idsByName(kind === 'food' ? base.foods : base.templates).get(foldName(name));
  if (id === undefined) return undefined;
  return kind === 'food' ? { foodId: id } : { templateId: id };
}

/** Whether another food, or another meal, already has this name. */
export function isNameTaken(base: FoodBase, owner: Source, name: string): boolean {
  const holder = sourceNamed(base, kindOf(owner) ?? 'food', name);
  return !!holder && sourceKey(holder) !== sourceKey(owner);
}

/** What an entry's food or meal is now: itself or, if it was deleted and made anew, its namesake. */
export function currentSource(base: FoodBase, entry: Source & { name: string }): Source {
  const kind = kindOf(entry);
  if (!kind || foodOf(base, entry) || mealOf(base, entry)) return entry;
  return sourceNamed(base, kind, entry.name) ?? entry;
}
