import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { Row } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import type { MealTemplate } from '../../domain/model/records';
import { counted, NOUNS } from '../../domain/text/labels';
import type { Stack } from '../routes';

const SHOWN = 5;

/** Says why a food cannot be deleted, and leads to the meals that hold it. */
export function MealsInTheWaySheet({ stack, meals }: { stack: Stack; meals: readonly MealTemplate[] }) {
  return (
    <Sheet
      title="Нельзя удалить"
      detail={`Продукт входит в ${counted(meals.length, NOUNS.meal)}. Сначала уберите его оттуда`}
    >
      <Card>
        {meals.slice(0, SHOWN).map(({ id, name }) => (
          <Row key={id} title={name} onPress={() => stack.navigate('Meal', { id })} />
        ))}
      </Card>
      {meals.length > SHOWN && <Note>{`И ещё ${meals.length - SHOWN}.`}</Note>}
    </Sheet>
  );
}
