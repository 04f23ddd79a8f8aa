import { View } from 'react-native';

import { Card } from '../../components/Card';
import { Basics } from '../../components/diary/Macros';
import { Fact } from '../../components/Rows';
import { Heading } from '../../components/Title';
import type { Diary } from '../../domain/model/diary';
import { isBasic, WEIGHT } from '../../domain/model/measures';
import { mealGrams, servingGrams, type Recipe } from '../../domain/nutrition/amounts';
import { mealSnapshot } from '../../domain/nutrition/snapshots';
import { amountIn } from '../../domain/nutrition/totals';
import { gramsText, valueText } from '../../domain/text/portionText';
import { useMeasures } from '../../hooks/useDiary';

/** The whole meal, 100 g of it and, where there are several, one serving. */
export function MealTotals({ meal, foods }: { meal: Recipe; foods: Diary['foods'] }) {
  const snapshot = mealSnapshot(meal, foods);
  const whole = { ...snapshot, grams: mealGrams(meal) };
  const others = useMeasures().filter(
    ({ id, visible }) => visible && !isBasic(id) && id !== WEIGHT && amountIn(whole, id) !== undefined,
  );
  const amounts = [
    { testID: 'meal-whole', title: `Всё блюдо, ${gramsText(whole.grams)}`, grams: whole.grams },
    { testID: 'meal-per100', title: 'На 100 г', grams: 100 },
    ...((meal.servings ?? 1) === 1
      ? []
      : [{ testID: 'meal-serving', title: `Порция, ${gramsText(servingGrams(meal))}`, grams: servingGrams(meal) }]),
  ];
  return amounts.map(({ testID, title, grams }) => {
    return (
      <View key={testID} testID={testID} className="gap-2">
        <Heading>{title}</Heading>
        <Card className="gap-2 p-3">
          <Basics portion={{ ...snapshot, grams }} />
          {others.map((measure) => (
            <Fact key={measure.id} name={measure.name}>
              {valueText([{ ...snapshot, grams }], measure)}
            </Fact>
          ))}
        </Card>
      </View>
    );
  });
}
