import { useMemo } from 'react';

import { FillSheet } from './FillSheet';
import { Card } from '../../components/Card';
import { Row } from '../../components/Rows';
import { openSheet } from '../../components/sheet/SheetHost';
import { foodFills } from '../../domain/commands/gaps';
import { FOODS } from '../../domain/model/partitions';
import { counted, NOUNS } from '../../domain/text/labels';
import { useDiary, useLoaded, useNutrients } from '../../hooks/useDiary';

/** Shown while the reference has values that its foods in the base lack, as it does after an upgrade. */
export function ReferenceNews({ className }: { className?: string }) {
  useLoaded([FOODS]);
  const foods = useDiary((diary) => diary.foods);
  const nutrients = useNutrients();
  const count = useMemo(() => foodFills(foods.values(), nutrients).length, [foods, nutrients]);
  if (count === 0) return null;
  return (
    <Card className={className}>
      <Row
        icon="menu-book"
        title="Заполнить пропуски"
        detail={`В справочнике есть новые данные для ${counted(count, NOUNS.ofFood)}`}
        onPress={() => openSheet(<FillSheet gaps={{}} />)}
      />
    </Card>
  );
}
