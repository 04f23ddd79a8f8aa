import type { Diary } from './diary';
import type { Complete, Food, MealTemplate, Source } from './records';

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
