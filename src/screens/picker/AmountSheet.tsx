import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';

import { ForecastView } from './ForecastView';
import { useConfirm } from './useConfirm';
import { useDestination } from './useDestination';
import { Button, Chip, IconButton } from '../../components/Buttons';
import { Basics } from '../../components/diary/Macros';
import { SectionSwitch } from '../../components/diary/SectionSwitch';
import { Field } from '../../components/form/Field';
import { Segments } from '../../components/form/Segments';
import { ErrorText } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { Wrap } from '../../components/Wrap';
import { asServings, readAmount, withSign } from '../../domain/forms/amountForm';
import { toFieldText } from '../../domain/lib/numbers';
import { mealOf } from '../../domain/model/source';
import { allowanceFor } from '../../domain/nutrition/forecast';
import { KCAL } from '../../domain/nutrition/measures';
import { servingGrams } from '../../domain/nutrition/snapshots';
import { itemOf, type Item } from '../../domain/search/search';
import { figureOf, gramsText } from '../../domain/text/portionText';
import { useFoodBase } from '../../hooks/useDiary';
import type { Stack, Target } from '../routes';

const UNITS = [
  { value: 'servings', text: 'Порции' },
  { value: 'grams', text: 'Граммы' },
] as const;

interface Amount {
  text: string;
  unit: (typeof UNITS)[number]['value'];
  /** Set along with a text that the user did not type, until they move the caret. */
  selection?: { start: number; end: number };
}

const inGrams = (grams: number): Amount => ({ text: toFieldText(grams), unit: 'grams' });

export function AmountSheet({ stack, target, item }: { stack: Stack; target: Target; item: Item }) {
  const base = useFoodBase();
  const destination = useDestination(stack, target);
  const meal = mealOf(base, item.source);
  const serving = meal && servingGrams(meal);
  const input = useRef<TextInput>(null);
  const [sectionId, setSectionId] = useState(destination.sectionId);
  const [refused, setRefused] = useState(false);
  const [{ text, unit, selection }, setAmount] = useState<Amount>(() => {
    const servings = asServings(item.grams, serving);
    return servings === undefined ? inGrams(item.grams) : { text: toFieldText(servings), unit: 'servings' };
  });

  const { value: grams, error } = readAmount(text, unit === 'servings' ? serving : undefined);
  const portionOf = (amount: number) => ({ ...item.snapshot, ...item.source, grams: amount });
  const confirm = useConfirm(destination, sectionId, () => {
    setRefused(grams === undefined);
    return grams === undefined ? undefined : portionOf(grams);
  });

  /** The next digit goes after the sign. */
  function addSign(sign: '+' | '-') {
    const signed = withSign(text, sign);
    input.current?.focus();
    setAmount({ text: signed, unit, selection: { start: signed.length, end: signed.length } });
  }

  /** The next digit replaces the suggested amount. */
  const suggest = (amount: Amount) => setAmount({ ...amount, selection: { start: 0, end: amount.text.length } });

  function switchUnit(next: Amount['unit']) {
    const servings = toFieldText(asServings(grams, serving) ?? 1);
    if (next !== unit) suggest(next === 'grams' ? inGrams(grams ?? item.grams) : { text: servings, unit: next });
  }

  const { report } = destination;
  const fits = report && allowanceFor(report, item.snapshot)?.grams;
  const usual = itemOf(base, item.source)?.grams;
  const per100 = `${figureOf([portionOf(100)], KCAL)} ккал на 100 г`;
  const chip = (amount: number, name?: string) => (
    <Chip
      text={[name, gramsText(amount)].filter(Boolean).join(' ')}
      keepsKeyboard
      onPress={() => suggest(inGrams(amount))}
    />
  );

  return (
    <Sheet title={item.snapshot.name} detail={serving ? `${per100} · порция ${gramsText(serving)}` : per100}>
      <Wrap className="-my-1">
        {item.recent && item.grams !== usual && chip(item.grams, 'В прошлый раз')}
        {usual !== undefined && chip(usual, 'Порция')}
        {!!fits && chip(fits, 'Ещё можно')}
      </Wrap>
      {meal && <Segments label="Единица" options={UNITS} value={unit} onChange={switchUnit} keepsKeyboard />}
      <View className="flex-row items-center gap-2">
        <IconButton disc icon="remove" label="Вычесть" keepsKeyboard onPress={() => addSign('-')} />
        <View className="flex-1">
          <Field
            numeric
            autoFocus
            ref={input}
            testID="amount"
            label={unit === 'grams' ? 'Вес, г' : 'Число порций'}
            caption=""
            unit={unit === 'grams' ? 'г' : 'порц.'}
            value={text}
            selection={selection}
            onSelectionChange={selection && (() => setAmount((now) => ({ ...now, selection: undefined })))}
            onChangeText={(typed) => setAmount({ text: typed, unit })}
            returnKeyType="done"
            onSubmitEditing={confirm}
            className="text-center font-heavy text-24"
          />
        </View>
        <IconButton disc icon="add" label="Прибавить" keepsKeyboard onPress={() => addSign('+')} />
      </View>
      <ErrorText>{refused ? error : undefined}</ErrorText>
      <Basics portion={portionOf(grams ?? 0)} />
      {report && <ForecastView report={report} portion={portionOf(grams ?? 0)} />}
      {report && <SectionSwitch value={sectionId} onChange={setSectionId} />}
      <Button main icon="check" testID="confirm" label="Добавить" keepsKeyboard onPress={confirm} />
    </Sheet>
  );
}
