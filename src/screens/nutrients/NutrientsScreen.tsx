import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { Body } from '../../components/Body';
import { Button, IconButton } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { SwitchRow } from '../../components/Rows';
import { Header, Screen } from '../../components/Screen';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { Sheet } from '../../components/sheet/Sheet';
import { closingSheet, openSheet } from '../../components/sheet/SheetHost';
import { Heading } from '../../components/Title';
import {
  addNutrient,
  deleteNutrient,
  isNutrientTaken,
  NUTRIENT_TAKEN,
  nutrientUse,
  showNutrient,
} from '../../domain/commands/nutrients';
import { NAME, readName } from '../../domain/forms/fields';
import { UNITS, type Nutrient, type Unit } from '../../domain/model/records';
import { orderedNutrients } from '../../domain/nutrition/measures';
import { counted, NOUNS, UNIT_NAMES } from '../../domain/text/labels';
import { useDiary, useLoaded } from '../../hooks/useDiary';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { perform } from '../../state/perform';

const UNIT_OPTIONS = UNITS.map((value) => ({ value, text: UNIT_NAMES[value] }));

const useNutrients = () => useDiary((diary) => orderedNutrients(diary.nutrients));

function NewNutrientSheet() {
  const nutrients = useNutrients();
  const [unit, setUnit] = useState<Unit>('mg');
  const form = useForm({
    read: (texts) => readName(texts, (typed) => isNutrientTaken(nutrients, typed, unit), NUTRIENT_TAKEN),
  });
  const save = useOnce(async () => {
    const name = form.check().value;
    return name !== undefined && closingSheet(perform(addNutrient(name, unit)));
  });
  return (
    <Sheet title="Новый нутриент" holdOpen={form.dirty}>
      <Field autoFocus label="Название" placeholder="Например, магний" {...form.fields([NAME], save)(NAME)} />
      <Segments label="Единица" options={UNIT_OPTIONS} columns={4} value={unit} onChange={setUnit} keepsKeyboard />
      <Button main label="Сохранить" onPress={save} />
    </Sheet>
  );
}

function DeleteNutrientSheet({ nutrient: { id, name } }: { nutrient: Nutrient }) {
  const loaded = useLoaded('everything');
  const diary = useDiary((whole) => whole);
  const use = useMemo(() => (loaded ? nutrientUse(diary, id) : undefined), [diary, id, loaded]);
  const title = `Удалить «${name}»?`;
  if (!use) {
    return (
      <Sheet title={title}>
        <Loading />
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      title={title}
      text={`Его значения пропадут у ${counted(use.foods, NOUNS.ofFood)} и ${counted(use.entries, NOUNS.ofEntry)}, а также из лимитов. Чтобы просто не видеть нутриент, выключите его.`}
      yes="Удалить"
      onYes={() => perform(deleteNutrient(id))}
    />
  );
}

function NutrientRow({ nutrient }: { nutrient: Nutrient }) {
  const { id, name, unit, visible, builtin } = nutrient;
  return (
    <View className="flex-row items-center">
      <SwitchRow
        className="flex-1"
        title={`${name}, ${UNIT_NAMES[unit]}`}
        on={visible}
        onChange={(on) => void perform(showNutrient(id, on))}
      />
      {!builtin && (
        <IconButton
          icon="delete-outline"
          label={`Удалить: ${name}`}
          onPress={() => openSheet(<DeleteNutrientSheet nutrient={nutrient} />)}
        />
      )}
    </View>
  );
}

export function NutrientsScreen() {
  const nutrients = useNutrients();
  const rows = (builtin: boolean) =>
    nutrients
      .filter((nutrient) => nutrient.builtin === builtin)
      .map((nutrient) => <NutrientRow key={nutrient.id} nutrient={nutrient} />);
  const custom = rows(false);
  return (
    <Screen header={<Header title="Нутриенты" />}>
      <Body>
        <Note>Выключенный нутриент не виден в итогах дня, но по-прежнему считается, и его лимиты действуют.</Note>
        <Heading>Свои</Heading>
        {custom.length > 0 ? <Card>{custom}</Card> : <Note icon="science">Своих нутриентов пока нет.</Note>}
        <Button icon="add" label="Добавить нутриент" onPress={() => openSheet(<NewNutrientSheet />)} />
        <Heading>Встроенные</Heading>
        <Card>{rows(true)}</Card>
      </Body>
    </Screen>
  );
}
