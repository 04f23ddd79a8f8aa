import { View } from 'react-native';

import { CopySheet } from './CopySheet';
import { EditCaloriesSheet } from './EditCaloriesSheet';
import { PlaceSheet } from './PlaceSheet';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Basics } from '../../components/diary/Macros';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { Fact, Row } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import { closingSheet, openSheet } from '../../components/sheet/SheetHost';
import { deleteEntry, logPortions, moveEntry, updateFromBase } from '../../domain/commands/entries';
import { uncapitalized } from '../../domain/lib/strings';
import { counterpart } from '../../domain/model/diary';
import { isBasic, titleOf, WEIGHT } from '../../domain/model/measures';
import { FOODS } from '../../domain/model/partitions';
import type { Entry } from '../../domain/model/records';
import { kindOf, mealOf } from '../../domain/model/source';
import {
  changedMeasures,
  freshPortion,
  freshSnapshot,
  ingredientPortions,
  isOutdated,
} from '../../domain/nutrition/snapshots';
import { amountIn, leftOut } from '../../domain/nutrition/totals';
import { NO_DATA } from '../../domain/text/labels';
import { figureOf, gramsText, quantityText, valueText } from '../../domain/text/portionText';
import { useDiary, useFoodBase, useLoaded, useMeasures } from '../../hooks/useDiary';
import { useOnce } from '../../hooks/useOnce';
import { useDayReport } from '../../hooks/useReports';
import { perform } from '../../state/perform';
import { openEditor, type Stack } from '../routes';

const NO_SOURCE = {
  food: 'Обновить из базы нельзя: продукт удалён.',
  meal: 'Обновить из базы нельзя: блюдо удалено.',
};

/** Before and after for "Update from base", or why there is nothing to update. */
function BaseUpdate({ entry }: { entry: Entry }) {
  const base = useFoodBase();
  const measures = useMeasures();
  const update = useOnce(() => closingSheet(perform(updateFromBase(entry))));
  const fresh = freshPortion(base, entry, entry);
  const kind = kindOf(entry);

  if (!useLoaded([FOODS])) return <Loading />;
  if (!fresh) return kind && <Note>{NO_SOURCE[kind]}</Note>;
  if (!isOutdated(base, measures, entry)) return <Note icon="check">Значения совпадают с базой.</Note>;
  return (
    <Card className="gap-2 p-4">
      <AppText kind="strong">Сейчас в записи → станет</AppText>
      {fresh.name !== entry.name && <Fact name="Название">{`${entry.name} → ${fresh.name}`}</Fact>}
      {changedMeasures(measures, entry, fresh).map((measure) => (
        <Fact key={measure.id} name={titleOf(measure)}>
          {`${figureOf([entry], measure.id)} → ${figureOf([fresh], measure.id)}`}
        </Fact>
      ))}
      <Button main icon="sync" label="Обновить из базы" onPress={update} />
    </Card>
  );
}

/** Every value that the entry holds, for its amount, and the displayed ones that it lacks. */
function SnapshotFacts({ entry }: { entry: Entry }) {
  const measures = useMeasures().filter(({ id }) => !isBasic(id) && id !== WEIGHT);
  const known = measures.filter(({ id }) => amountIn(entry, id) !== undefined);
  const unknown = measures.filter((measure) => measure.visible && !known.includes(measure));
  return (
    <Card className="gap-2 p-3">
      <Basics portion={entry} />
      <View className="gap-1 px-1">
        {known.map((measure) => (
          <Fact key={measure.id} name={measure.name}>
            {valueText([entry], measure)}
          </Fact>
        ))}
        {unknown.length > 0 && (
          <AppText
            kind="note"
            tone="hint"
          >{`Нет данных: ${unknown.map(({ name }) => uncapitalized(name)).join(', ')}`}</AppText>
        )}
      </View>
    </Card>
  );
}

/** A meal's ingredients that lack a limited nutrient, each a tap from its food. */
function IngredientGaps({ stack, entry }: { stack: Stack; entry: Entry }) {
  const base = useFoodBase();
  const report = useDayReport(entry.date);
  const meal = mealOf(base, entry);
  if (!meal || !report) return null;
  const ingredients = ingredientPortions(base, meal, entry.grams);
  return report.readings.map(({ measure, limit }) =>
    (limit ? leftOut(ingredients, measure.id) : []).map(({ foodId, name }, index) => (
      <Row
        key={`${measure.id} ${index}`}
        icon="help-outline"
        title={name}
        detail={`${measure.name}: ${NO_DATA}`}
        onPress={() => stack.navigate('Food', { id: foodId, gap: measure.id })}
      />
    )),
  );
}

export function EntrySheet({ stack, entry: opened }: { stack: Stack; entry: Entry }) {
  const entry = useDiary((diary) => counterpart(diary, 'entries', opened)) ?? opened;
  const remove = useOnce(() => closingSheet(perform(deleteEntry(entry))));
  const again = useOnce(() =>
    closingSheet(perform(logPortions({ date: entry.date, sectionId: entry.sectionId }, [entry]))),
  );
  const inBase = !!freshSnapshot(useFoodBase(), entry);
  const copy = () => openSheet(<CopySheet name={entry.name} from={entry} portions={[entry]} />);
  const move = () =>
    openSheet(
      <PlaceSheet
        title="Перенести"
        detail={entry.name}
        from={entry}
        onConfirm={(place) => perform(moveEntry(entry, place))}
      />,
    );
  return (
    <Sheet
      title={entry.name}
      detail={
        entry.weightUnknown
          ? 'Без веса'
          : [entry.unit && quantityText(entry), gramsText(entry.grams)].filter(Boolean).join(' · ')
      }
    >
      <SnapshotFacts entry={entry} />
      <BaseUpdate entry={entry} />
      <Card>
        <Row icon="replay" title="Ещё раз" end={false} onPress={again} />
        {entry.weightUnknown && (
          <Row
            icon="edit"
            title="Изменить"
            detail="Название, калории и Б/Ж/У"
            onPress={() => openSheet(<EditCaloriesSheet entry={entry} />)}
          />
        )}
        {inBase && (
          <Row
            icon="edit"
            title={kindOf(entry) === 'food' ? 'Открыть продукт' : 'Открыть блюдо'}
            onPress={() => openEditor(stack, entry)}
          />
        )}
        <IngredientGaps stack={stack} entry={entry} />
        <Row icon="content-copy" title="Скопировать" detail="В другой день или раздел" onPress={copy} />
        <Row icon="drive-file-move-outline" title="Перенести" detail="В другой день или раздел" onPress={move} />
        <Row icon="delete-outline" title="Удалить" end={false} onPress={remove} />
      </Card>
    </Sheet>
  );
}
