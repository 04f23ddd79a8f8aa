import { useState } from 'react';

import { Body } from '../../components/Body';
import { Button, Chip } from '../../components/Buttons';
import { Field, FieldGrid } from '../../components/form/Field';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Note } from '../../components/Note';
import { Header, Screen } from '../../components/Screen';
import { Heading } from '../../components/Title';
import { WhenLoaded } from '../../components/WhenLoaded';
import { Wrap } from '../../components/Wrap';
import { deleteFood, saveFood } from '../../domain/commands/foods';
import { NAME, valueKey } from '../../domain/forms/fields';
import { energyHint, foodTexts, PRICE, readFood, SERVING } from '../../domain/forms/foodForm';
import { FOODS } from '../../domain/model/partitions';
import { isBasic, isNutrient, titleOf, type Measure } from '../../domain/nutrition/measures';
import { useFoodBase, useMeasures } from '../../hooks/useDiary';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { newId } from '../../services/ids';
import type { ScreenProps } from '../routes';

const FIELD_WIDTH = 136;

function FoodForm({ route, navigation }: ScreenProps<'Food'>) {
  const { forPicker } = route.params;
  const isNew = route.params.id === undefined;
  const [id] = useState(() => route.params.id ?? newId());
  const base = useFoodBase();
  const nutrients = useMeasures().filter(isNutrient);
  const form = useForm({
    stored: () => foodTexts(base.foods.get(id), route.params.name),
    read: (texts) =>
      readFood(
        texts,
        id,
        base,
        nutrients.map((nutrient) => nutrient.id),
      ),
  });
  const finishWith = useLeaveGuard(form.dirty);

  const save = useOnce(async () => {
    const food = form.check().value;
    const toAmount = forPicker && (() => navigation.popTo('Picker', { target: forPicker, createdFoodId: id }));
    return !!food && finishWith(saveFood(food), toAmount);
  });
  const remove = useOnce(() => finishWith(deleteFood(id)));

  const hasField = (nutrient: Measure) => nutrient.visible || form.texts.has(valueKey(nutrient.id));
  const basic = nutrients.filter((nutrient) => isBasic(nutrient.id));
  const others = nutrients.filter((nutrient) => !isBasic(nutrient.id));
  const keysOf = (list: Measure[]) => list.map((nutrient) => valueKey(nutrient.id));
  const field = form.fields([NAME, ...keysOf(basic), SERVING, PRICE, ...keysOf(others.filter(hasField))], save);
  const valueField = (nutrient: Measure) => (
    <Field key={nutrient.id} numeric label={titleOf(nutrient)} share={FIELD_WIDTH} {...field(valueKey(nutrient.id))} />
  );
  const hint = energyHint(form.texts);

  return (
    <Screen
      header={
        <Header title={isNew ? 'Новый продукт' : 'Продукт'}>
          <Button main label="Сохранить" onPress={save} />
        </Header>
      }
    >
      <Body>
        <Field label="Название" autoFocus={isNew} {...field(NAME)} />
        <Heading>На 100 г</Heading>
        <FieldGrid>{basic.map(valueField)}</FieldGrid>
        {hint && <Note tone="caution">{hint}</Note>}
        <FieldGrid>
          <Field numeric label="Обычная порция, г" share={FIELD_WIDTH} {...field(SERVING)} />
          <Field numeric label="Цена за 100 г, ₽" share={FIELD_WIDTH} {...field(PRICE)} />
        </FieldGrid>
        <Heading>Другие нутриенты на 100 г</Heading>
        <Note>Пустое поле значит «неизвестно». Если нутриента в продукте нет, введите 0.</Note>
        <FieldGrid>{others.filter(hasField).map(valueField)}</FieldGrid>
        <Wrap>
          {others.map(
            (nutrient) =>
              !hasField(nutrient) && (
                <Chip
                  key={nutrient.id}
                  icon="add"
                  text={nutrient.name}
                  label={`Указать: ${nutrient.name}`}
                  onPress={() => form.set([[valueKey(nutrient.id), '']])}
                />
              ),
          )}
        </Wrap>
        {!isNew && (
          <>
            <Note>Изменение и удаление продукта не затрагивают того, что уже записано в дневник.</Note>
            <Button icon="delete-outline" label="Удалить продукт" onPress={remove} />
          </>
        )}
      </Body>
    </Screen>
  );
}

export function FoodScreen(props: ScreenProps<'Food'>) {
  return (
    <WhenLoaded needs={[FOODS]} title="Продукт">
      <FoodForm {...props} />
    </WhenLoaded>
  );
}
