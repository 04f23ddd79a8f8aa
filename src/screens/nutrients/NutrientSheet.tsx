import { useState } from 'react';

import { trackNutrient } from './trackNutrient';
import { Button, Chip } from '../../components/Buttons';
import { Field } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { closingSheet } from '../../components/sheet/SheetHost';
import { Heading } from '../../components/Title';
import { Wrap } from '../../components/Wrap';
import { isNutrientTaken, newLinkOf, NUTRIENT_TAKEN, renameNutrient } from '../../domain/commands/nutrients';
import { NAME, readName } from '../../domain/forms/fields';
import { UNIT_NAMES } from '../../domain/model/measures';
import { UNITS, type Nutrient, type Unit } from '../../domain/model/records';
import { REFERENCE_NUTRIENTS, type ReferenceNutrient } from '../../domain/model/referenceNutrients';
import { untrackedNutrients } from '../../domain/model/untrackedNutrients';
import { useNutrients } from '../../hooks/useDiary';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { perform } from '../../state/perform';
import { offerToFill } from '../food/offerToFill';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, text: UNIT_NAMES[value] }));

/** Adds a custom nutrient, or renames one. */
export function NutrientSheet({ nutrient }: { nutrient?: Nutrient }) {
  const nutrients = useNutrients();
  const [unit, setUnit] = useState<Unit>(nutrient?.unit ?? 'mg');
  const form = useForm({
    stored: () => new Map([[NAME, nutrient?.name ?? '']]),
    read: (texts) => readName(texts, (typed) => isNutrientTaken(nutrients, typed, unit, nutrient?.id), NUTRIENT_TAKEN),
  });

  const save = useOnce(async () => {
    const name = form.check().value;
    if (name === undefined) return false;
    if (!nutrient) return closingSheet(trackNutrient({ name, unit }).then(Boolean));
    if (!(await closingSheet(perform(renameNutrient(nutrient.id, name))))) return false;
    if (newLinkOf(nutrient, name)) void offerToFill({ measureIds: [nutrient.id] });
    return true;
  });

  const linked = REFERENCE_NUTRIENTS.find(({ key }) => key === nutrient?.referenceKey);
  const offered = untrackedNutrients(nutrients);
  function choose(known: ReferenceNutrient) {
    form.set([[NAME, known.name]]);
    setUnit(known.unit);
  }

  return (
    <Sheet
      title={nutrient ? 'Название нутриента' : 'Новый нутриент'}
      holdOpen={form.dirty}
      footer={<Button main label="Сохранить" keepsKeyboard onPress={save} />}
    >
      <Field
        autoFocus={!!nutrient}
        label="Название"
        placeholder="Например, магний"
        {...form.fields([NAME], save)(NAME)}
      />
      {linked && <Note icon="menu-book">{`В справочнике это «${linked.name}»`}</Note>}
      {!nutrient && (
        <Segments label="Единица" options={UNIT_OPTIONS} columns={4} value={unit} onChange={setUnit} keepsKeyboard />
      )}
      {!nutrient && offered.length > 0 && (
        <>
          <Heading>Есть в справочнике</Heading>
          <Wrap>
            {offered.map((known) => (
              <Chip key={known.key} text={known.name} onPress={() => choose(known)} />
            ))}
          </Wrap>
        </>
      )}
    </Sheet>
  );
}
