import { Button } from '../../components/Buttons';
import { CaloriesFields } from '../../components/diary/CaloriesFields';
import { Sheet } from '../../components/sheet/Sheet';
import { closingSheet } from '../../components/sheet/SheetHost';
import { setEntryValues } from '../../domain/commands/entries';
import { caloriesTexts, readCalories } from '../../domain/forms/caloriesForm';
import type { Entry } from '../../domain/model/records';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { perform } from '../../state/perform';

export function EditCaloriesSheet({ entry }: { entry: Entry }) {
  const form = useForm({ stored: () => caloriesTexts(entry), read: (texts) => readCalories(texts, entry) });
  const save = useOnce(async () => {
    const { value } = form.check();
    return !!value && closingSheet(perform(setEntryValues(entry, value)));
  });
  return (
    <Sheet
      title="Изменить запись"
      holdOpen={form.dirty}
      footer={<Button main label="Сохранить" keepsKeyboard onPress={save} />}
    >
      <CaloriesFields form={form} onDone={save} />
    </Sheet>
  );
}
