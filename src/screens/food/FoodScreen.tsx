import { useState } from 'react';

import { MealsInTheWaySheet } from './MealsInTheWaySheet';
import { offerToFill } from './offerToFill';
import { ReferenceSheet } from './ReferenceSheet';
import { Body } from '../../components/Body';
import { Button, Chip } from '../../components/Buttons';
import { Field, FieldGrid } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Note } from '../../components/Note';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/sheet/SheetHost';
import { Heading } from '../../components/Title';
import { WhenLoaded } from '../../components/WhenLoaded';
import { Wrap } from '../../components/Wrap';
import { deleteFood, mealsUsing, saveFood } from '../../domain/commands/foods';
import { gainedMeasures } from '../../domain/commands/gaps';
import { NAME, valueKey } from '../../domain/forms/fields';
import {
  blanksFromReference,
  foodTexts,
  PRICE,
  PRICE_PER,
  readFood,
  SERVING,
  UNIT_GRAMS,
  UNIT_KIND,
  VALUES_PER,
  weightIn,
} from '../../domain/forms/foodForm';
import { computedCalories, energyHint, impossibleValues } from '../../domain/forms/foodHints';
import { weekdayShortName } from '../../domain/lib/dates';
import { formatFigure, toFieldText } from '../../domain/lib/numbers';
import { COST, isBasic, isNutrient, KCAL, titleOf, type Measure } from '../../domain/model/measures';
import { FOODS } from '../../domain/model/partitions';
import { HOUSEHOLD_UNITS } from '../../domain/model/records';
import { weekdaysUsing } from '../../domain/nutrition/plan';
import type { ReferenceFood } from '../../domain/reference/reference';
import { COUNT_UNITS } from '../../domain/text/labels';
import { gramsText } from '../../domain/text/portionText';
import { useDiary, useFoodBase, useMeasures, useNutrients } from '../../hooks/useDiary';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { useScreenSize } from '../../hooks/useScreenSize';
import { newId } from '../../services/ids';
import { showToast } from '../../state/toasts';
import { useStack, type ScreenProps } from '../routes';

const FIELD_WIDTH = 136;

const UNIT_OPTIONS = [
  { value: '', text: 'Нет' },
  ...HOUSEHOLD_UNITS.map((value) => ({ value, text: COUNT_UNITS[value].plural })),
];

function Hints({ hints }: { hints: readonly string[] }) {
  if (hints.length === 0) return null;
  return (
    <Note icon="help-outline" tone="caution">{`${hints.join('. ')}. Проверьте значения; сохранить можно и так`}</Note>
  );
}

function FoodForm({ route, navigation }: ScreenProps<'Food'>) {
  const { forPicker, gap } = route.params;
  const isNew = route.params.id === undefined;
  const [id] = useState(() => route.params.id ?? newId());
  const stack = useStack();
  const isNarrow = useScreenSize() === 'narrow';
  const base = useFoodBase();
  const stored = base.foods.get(id);
  const measures = useMeasures();
  const nutrients = useNutrients();
  const planDays = useDiary((diary) => weekdaysUsing(diary, { foodId: id }).map(weekdayShortName).join(', '));
  const form = useForm({
    stored: (typed) => foodTexts(stored, route.params.name, typed),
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
    const toAmount = forPicker && (() => navigation.popTo('Picker', { target: forPicker, created: { foodId: id } }));
    if (!food || !(await finishWith(saveFood(food), toAmount))) return false;
    const gained = measures.filter(
      (measure) => measure.id === gap || gainedMeasures(stored, food).includes(measure.id),
    );
    void offerToFill(
      { foodIds: [id], measureIds: gained.map((measure) => measure.id) },
      gained.map(({ name }) => name),
    );
    return true;
  });
  const remove = useOnce(async () => {
    const meals = mealsUsing(base, id);
    if (meals.length === 0) return finishWith(deleteFood(id));
    openSheet(<MealsInTheWaySheet stack={stack} meals={meals} />);
    return false;
  });

  function fillFrom(food: ReferenceFood) {
    const blanks = blanksFromReference(form.texts, food, nutrients);
    if (blanks.length > 0) form.setWithUndo(blanks, `Заполнено полей: ${blanks.length}. Источник: ${food.name}`);
    else showToast({ text: 'Всё, что знает справочник, уже заполнено' });
  }

  const hasField = (nutrient: Measure) =>
    nutrient.visible || nutrient.id === gap || form.texts.has(valueKey(nutrient.id));
  const basic = measures.filter((measure) => isBasic(measure.id));
  const others = measures.filter((measure) => isNutrient(measure) && !isBasic(measure.id));
  const keysOf = (list: Measure[]) => list.map((nutrient) => valueKey(nutrient.id));
  const unitKind = HOUSEHOLD_UNITS.find((kind) => kind === form.texts.get(UNIT_KIND));
  const field = form.fields([NAME, ...keysOf(basic), SERVING, PRICE, ...keysOf(others.filter(hasField))], save);
  const looseField = (key: string) => form.fields([key])(key);
  const valueField = (nutrient: Measure) => (
    <Field
      key={nutrient.id}
      numeric
      autoFocus={nutrient.id === gap}
      label={titleOf(nutrient)}
      share={FIELD_WIDTH}
      {...field(valueKey(nutrient.id))}
    />
  );
  const valuesPer = gramsText(weightIn(form.texts, VALUES_PER));
  const computed = computedCalories(form.texts);

  return (
    <Screen
      header={
        <Header title={isNew ? 'Новый продукт' : 'Продукт'}>
          <Button main label="Сохранить" onPress={save} />
        </Header>
      }
    >
      <Body>
        <FieldGrid>
          <Field label="Название" autoFocus={isNew} share={200} {...field(NAME)} />
          <Field numeric label="Значения на, г" placeholder="100" share={96} {...looseField(VALUES_PER)} />
        </FieldGrid>
        <Heading>{`На ${valuesPer}`}</Heading>
        <FieldGrid>{basic.map(valueField)}</FieldGrid>
        {computed !== undefined && (
          <Chip
            icon="calculate"
            text={`Вписать ${formatFigure(computed)} ккал по Б/Ж/У`}
            keepsKeyboard
            className="self-start"
            onPress={() => form.set([[valueKey(KCAL), toFieldText(computed)]])}
          />
        )}
        <Hints hints={[...impossibleValues(form.texts, nutrients), energyHint(form.texts) ?? []].flat()} />
        <FieldGrid>
          <Field numeric label="Обычная порция, г" share={FIELD_WIDTH} {...field(SERVING)} />
        </FieldGrid>
        <FieldGrid>
          <Field
            numeric
            label={`Цена за ${gramsText(weightIn(form.texts, PRICE_PER))}, ₽`}
            autoFocus={gap === COST}
            share={FIELD_WIDTH}
            {...field(PRICE)}
          />
          <Field numeric label="Вес упаковки, г" placeholder="100" share={FIELD_WIDTH} {...looseField(PRICE_PER)} />
        </FieldGrid>
        <Heading>{`Другие нутриенты на ${valuesPer}`}</Heading>
        <Note>Пустое поле значит «неизвестно». Если нутриента в продукте нет, введите 0.</Note>
        <FieldGrid>{others.filter(hasField).map(valueField)}</FieldGrid>
        <Wrap>
          <Chip
            icon="menu-book"
            text="Заполнить из справочника"
            onPress={() => openSheet(<ReferenceSheet name={form.texts.get(NAME) ?? ''} onChoose={fillFrom} />)}
          />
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
        <Heading>Домашняя мера</Heading>
        <Segments
          label="Домашняя мера"
          options={UNIT_OPTIONS}
          columns={isNarrow ? 2 : 3}
          value={unitKind ?? ''}
          onChange={(kind) => form.set([[UNIT_KIND, kind]])}
        />
        {unitKind && <Field numeric label={`Вес 1 ${COUNT_UNITS[unitKind].short}, г`} {...looseField(UNIT_GRAMS)} />}
        {stored && (
          <>
            <Note>Изменение и удаление продукта не затрагивают того, что уже записано в дневник.</Note>
            {planDays !== '' && (
              <Note icon="date-range">{`Продукт есть в плане (${planDays}). Если удалить его, план будет его пропускать.`}</Note>
            )}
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
