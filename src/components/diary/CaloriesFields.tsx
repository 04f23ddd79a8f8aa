import { NAME, valueKey } from '../../domain/forms/fields';
import { KCAL, MACROS } from '../../domain/model/measures';
import type { Form } from '../../hooks/useForm';
import { Field, FieldGrid } from '../form/Field';

const ORDER = [valueKey(KCAL), NAME, ...MACROS.map(({ id }) => valueKey(id))];

/** The fields of an entry with no food and no weight. */
export function CaloriesFields({ form, onDone }: { form: Form; onDone(): void }) {
  const field = form.fields(ORDER, onDone);
  return (
    <>
      <FieldGrid>
        <Field numeric autoFocus testID="amount" label="Калории, ккал" share={100} {...field(valueKey(KCAL))} />
        <Field label="Название" share={160} {...field(NAME)} />
      </FieldGrid>
      <FieldGrid>
        {MACROS.map(({ id, name }) => (
          <Field key={id} numeric label={`${name}, г`} share={84} {...field(valueKey(id))} />
        ))}
      </FieldGrid>
    </>
  );
}
