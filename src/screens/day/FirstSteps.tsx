import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Wrap } from '../../components/Wrap';
import { FOODS } from '../../domain/model/partitions';
import { useSession } from '../../hooks/useDiary';
import { useStack } from '../routes';

/** Whoever has logged this many days without limits does not want to be reminded of them. */
const SETTLED_IN_DAYS = 3;

export function FirstSteps() {
  const stack = useStack();
  const isNew = useSession((state) => state.damages.length === 0 && state.diary.entries.size < SETTLED_IN_DAYS);
  const noFoods = useSession((state) => !state.waiting.has(FOODS) && state.diary.foods.size === 0);
  const noLimits = useSession((state) => state.diary.limitHistory.size === 0);
  if (!isNew || !(noFoods || noLimits)) return null;
  return (
    <Card className="px-4 pb-1 pt-3">
      <AppText kind="strong">С чего начать</AppText>
      <Wrap>
        {noFoods && <Chip icon="restaurant" text="Создать продукт" onPress={() => stack.navigate('Food', {})} />}
        {noLimits && <Chip icon="tune" text="Задать лимиты" onPress={() => stack.navigate('Limits')} />}
      </Wrap>
    </Card>
  );
}
