import { useState } from 'react';

import { ForecastView } from './ForecastView';
import { useConfirm } from './useConfirm';
import { useDestination } from './useDestination';
import { Button } from '../../components/Buttons';
import { SectionSwitch } from '../../components/diary/SectionSwitch';
import { Field, FieldGrid } from '../../components/form/Field';
import { Sheet } from '../../components/sheet/Sheet';
import { readCalories } from '../../domain/forms/caloriesForm';
import { NAME, valueKey } from '../../domain/forms/fields';
import { KCAL, MACROS } from '../../domain/nutrition/measures';
import { useForm } from '../../hooks/useForm';
import type { Stack, Target } from '../routes';

const ORDER = [valueKey(KCAL), NAME, ...MACROS.map(({ id }) => valueKey(id))];

/** For eating out: calories with no food and no weight. */
export function CaloriesSheet({ stack, target, name }: { stack: Stack; target: Target; name: string }) {
  const destination = useDestination(stack, target);
  const form = useForm({ stored: () => new Map([[NAME, name]]), read: readCalories });
  const [sectionId, setSectionId] = useState(destination.sectionId);
  const result = readCalories(form.texts);
  const confirm = useConfirm(destination, sectionId, () => form.check().value);
  const field = form.fields(ORDER, confirm);
  return (
    <Sheet title="Только калории" detail="Без продукта и веса. Обязательны только калории" holdOpen={form.dirty}>
      <FieldGrid>
        <Field numeric autoFocus testID="amount" label="Калории, ккал" share={100} {...field(valueKey(KCAL))} />
        <Field label="Название" share={160} {...field(NAME)} />
      </FieldGrid>
      <FieldGrid>
        {MACROS.map(({ id, name: macro }) => (
          <Field key={id} numeric label={`${macro}, г`} share={84} {...field(valueKey(id))} />
        ))}
      </FieldGrid>
      {destination.report && result.value && <ForecastView report={destination.report} portion={result.value} />}
      <SectionSwitch value={sectionId} onChange={setSectionId} />
      <Button main icon="check" testID="confirm" label="Добавить" keepsKeyboard onPress={confirm} />
    </Sheet>
  );
}
