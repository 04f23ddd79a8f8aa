import { useRef, useState } from 'react';
import { TextInput, View } from 'react-native';

import { ForecastView } from './ForecastView';
import { useAmountInput } from './useAmountInput';
import { useConfirm } from './useConfirm';
import { useDestination } from './useDestination';
import { Button, Chip, IconButton } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Basics } from '../../components/diary/Macros';
import { SectionSwitch } from '../../components/diary/SectionSwitch';
import { Field } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { ErrorText, Note } from '../../components/Note';
import { SwitchRow } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import { Wrap } from '../../components/Wrap';
import { sameData } from '../../domain/lib/objects';
import { uncapitalized } from '../../domain/lib/strings';
import { KCAL } from '../../domain/model/measures';
import type { Amount } from '../../domain/model/records';
import { foodOf, mealOf } from '../../domain/model/source';
import { countUnitOf, opensInUnit, unitOf } from '../../domain/nutrition/amounts';
import { allowanceFor, type Allowance } from '../../domain/nutrition/forecast';
import { ingredientPortions } from '../../domain/nutrition/snapshots';
import { itemOf, portionOf, type Item } from '../../domain/search/items';
import { COUNT_UNITS, REFERENCE_CREDIT } from '../../domain/text/labels';
import { figureOf, gramsText, quantityText, unitText } from '../../domain/text/portionText';
import { amountOf, type Quantity } from '../../domain/text/quantity';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useFoodBase } from '../../hooks/useDiary';
import type { Stack, Target } from '../routes';

const openingAmount = (amount: Amount | undefined): Amount | undefined =>
  amount?.unit && !opensInUnit(amount.unit) ? { grams: amount.grams } : amount;

function allowanceText({ grams, binding, incomplete }: Allowance): string {
  return `Ещё можно ${incomplete.length > 0 ? 'не больше ' : ''}${gramsText(grams)}: ${uncapitalized(binding.name)}`;
}

function AllowanceNote({ grams, binding, incomplete }: Allowance) {
  if (grams === 0) return <Note>{`В лимит «${binding.name}» не уложится даже самая маленькая порция`}</Note>;
  if (incomplete.length === 0) return null;
  const names = incomplete.map(({ name }) => uncapitalized(name)).join(', ');
  return (
    <Note
      icon="help-outline"
      tone="caution"
    >{`Может уложиться и меньше: не у всех записей дня есть данные (${names})`}</Note>
  );
}

export function AmountSheet({
  stack,
  target,
  item: picked,
  quantity,
}: {
  stack: Stack;
  target: Target;
  item: Item;
  quantity?: Quantity;
}) {
  const base = useFoodBase();
  const today = useCurrentDate();
  const destination = useDestination(stack, target);
  const inBase = itemOf(base, picked.source);
  const item = { ...picked, snapshot: inBase?.snapshot ?? picked.snapshot };
  const food = picked.copy ?? foodOf(base, item.source);
  const meal = mealOf(base, item.source);
  const unit = (picked.copy ? countUnitOf(picked.copy) : unitOf(base, item.source)) ?? item.amount?.unit;

  const input = useRef<TextInput>(null);
  const amount = useAmountInput(quantity ? amountOf(quantity, unit) : openingAmount(item.amount));
  const [sectionId, setSectionId] = useState(destination.sectionId);
  const [asIngredients, setAsIngredients] = useState(false);
  const [refused, setRefused] = useState(false);
  const confirm = useConfirm(
    destination,
    sectionId,
    () => {
      const { value } = amount.checked;
      setRefused(!value);
      if (!value) return [];
      return meal && asIngredients ? ingredientPortions(base, meal, value.grams) : [portionOf(item, value)];
    },
    picked.copy,
  );

  const { report } = destination;
  const { counted, soFar } = amount;
  const readAs = soFar ? soFar.unit : counted;
  const portion = portionOf(item, soFar ?? { grams: 0 });
  const allowance = report && allowanceFor(report, item.snapshot);
  const usual = inBase?.amount;
  const last = item.recent && !sameData(item.amount, usual) ? item.amount : undefined;
  const details = [
    `${figureOf([portionOf(item, { grams: 100 })], KCAL)} ккал на 100 г`,
    unit && unitText(food?.unit ?? unit),
    destination.date && destination.date !== today && destination.name,
  ];
  const chip = (text: string, offered: Amount) => (
    <Chip text={text} keepsKeyboard onPress={() => amount.suggest(offered)} />
  );

  return (
    <Sheet
      title={item.snapshot.name}
      titleLines={2}
      detail={details.filter(Boolean).join(' · ')}
      footer={<Button main icon="check" testID="confirm" label="Добавить" keepsKeyboard onPress={confirm} />}
    >
      {unit && (
        <Segments
          label="Единица"
          options={[
            { value: 'count', text: COUNT_UNITS[unit.kind].plural },
            { value: 'grams', text: 'Граммы' },
          ]}
          columns={2}
          value={counted ? 'count' : 'grams'}
          onChange={(chosen) => amount.switchTo(chosen === 'count' ? unit : undefined)}
          keepsKeyboard
        />
      )}
      <View className="flex-row items-center gap-2">
        <IconButton disc repeats icon="remove" label="Меньше" keepsKeyboard onPress={() => amount.step(-1)} />
        <View className="flex-1">
          <Field
            numeric
            autoFocus
            ref={input}
            testID="amount"
            label={counted ? COUNT_UNITS[counted.kind].plural : 'Вес, г'}
            caption=""
            unit={readAs ? COUNT_UNITS[readAs.kind].short : 'г'}
            {...amount.field}
            returnKeyType="done"
            onSubmitEditing={confirm}
            className="text-center font-heavy text-24"
          />
        </View>
        <IconButton disc repeats icon="add" label="Больше" keepsKeyboard onPress={() => amount.step(1)} />
      </View>
      <ErrorText>{refused ? amount.checked.error : undefined}</ErrorText>
      <Basics portion={portion} weight={gramsText(portion.grams)} />
      <Wrap className="-my-1">
        <Chip
          text="Минус тарелка"
          keepsKeyboard
          onPress={() => {
            input.current?.focus();
            amount.startSubtracting();
          }}
        />
        {last && chip(`В прошлый раз ${quantityText(last)}`, last)}
        {usual && !usual.unit && chip(`Порция ${quantityText(usual)}`, usual)}
        {!!allowance?.grams && chip(allowanceText(allowance), { grams: allowance.grams })}
      </Wrap>
      {allowance && <AllowanceNote {...allowance} />}
      {report && <ForecastView report={report} portion={portion} />}
      {meal && (
        <Card>
          <SwitchRow
            title="По ингредиентам"
            detail="Отдельными записями, чтобы изменить состав на этот раз"
            keepsKeyboard
            on={asIngredients}
            onChange={setAsIngredients}
          />
        </Card>
      )}
      {destination.accepts.meals && <SectionSwitch value={sectionId} onChange={setSectionId} />}
      {picked.copy && <Note>{`${REFERENCE_CREDIT}. Продукт попадёт в вашу базу, и его можно будет изменить.`}</Note>}
    </Sheet>
  );
}
