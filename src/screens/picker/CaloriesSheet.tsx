import { useState } from 'react';

import { ForecastView } from './ForecastView';
import { useConfirm } from './useConfirm';
import { useDestination } from './useDestination';
import { Button } from '../../components/Buttons';
import { CaloriesFields } from '../../components/diary/CaloriesFields';
import { SectionSwitch } from '../../components/diary/SectionSwitch';
import { Sheet } from '../../components/sheet/Sheet';
import { caloriesTexts, readCalories } from '../../domain/forms/caloriesForm';
import type { Portion } from '../../domain/model/records';
import { useForm } from '../../hooks/useForm';
import type { Stack, Target } from '../routes';

interface Props {
  stack: Stack;
  target: Target;
  name?: string;
  /** An entry to start from. */
  earlier?: Portion;
}

/** For eating out: calories with no food and no weight. */
export function CaloriesSheet({ stack, target, name, earlier }: Props) {
  const destination = useDestination(stack, target);
  const form = useForm({ stored: () => caloriesTexts(earlier, name), read: (texts) => readCalories(texts, earlier) });
  const [sectionId, setSectionId] = useState(destination.sectionId);
  const soFar = readCalories(form.texts, earlier).value;
  const add = useConfirm(destination, sectionId);
  const confirm = () => add([form.check().value ?? []].flat());
  return (
    <Sheet
      title="Только калории"
      detail="Остальное можно не заполнять"
      holdOpen={form.dirty}
      footer={<Button main icon="check" testID="confirm" label="Добавить" keepsKeyboard onPress={confirm} />}
    >
      <CaloriesFields form={form} onDone={confirm} />
      {destination.report && soFar && <ForecastView report={destination.report} portions={[soFar]} />}
      <SectionSwitch value={sectionId} onChange={setSectionId} />
    </Sheet>
  );
}
