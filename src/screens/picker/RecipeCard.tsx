import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Fact } from '../../components/Rows';
import { mealGrams, type Recipe } from '../../domain/nutrition/amounts';
import { referenceOf } from '../../domain/reference/reference';
import { gramsText } from '../../domain/text/portionText';

/** What an estimated dish was computed from. */
export function RecipeCard({ recipe, onAdopt }: { recipe: Recipe; onAdopt?(): void }) {
  return (
    <Card testID="recipe" className="gap-1 p-4">
      {recipe.items.map(({ foodId, grams }, index) => (
        <Fact key={index} name={referenceOf(foodId)?.name ?? ''}>
          {gramsText(grams)}
        </Fact>
      ))}
      <Fact name="Вес готового">{gramsText(mealGrams(recipe))}</Fact>
      {onAdopt && <Button icon="soup-kitchen" label="Сделать своим блюдом" className="mt-2" onPress={onAdopt} />}
    </Card>
  );
}
