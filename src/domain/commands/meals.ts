import type { Command } from './command';
import { saveMeal } from './foods';
import { FOODS } from '../model/partitions';
import type { Complete, MealTemplate } from '../model/records';
import { resolveIngredients } from '../reference/ingredients';

/** Saves a meal and copies its reference foods into the base, so that one undo takes back both. */
export const saveMealWithFoods = (meal: Complete<MealTemplate>): Command => ({
  needs: [FOODS],
  run(edit) {
    const { items, foods } = resolveIngredients(edit.diary, meal.items);
    for (const food of foods.values()) {
      if (!edit.diary.foods.has(food.id)) edit.put('foods', food, { keepStamp: true });
    }
    return saveMeal({ ...meal, items }).run(edit);
  },
});
