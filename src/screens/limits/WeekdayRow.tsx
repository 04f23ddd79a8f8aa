import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { LimitFields } from './LimitFields';
import { AppText } from '../../components/AppText';
import { useScroller } from '../../components/Body';
import { Chip, IconButton } from '../../components/Buttons';
import { DayTypeChoices } from '../../components/diary/DayTypeChoices';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { Wrap } from '../../components/Wrap';
import { hasFields, limitKey, typeKey } from '../../domain/forms/limitsForm';
import { weekdayName, type Weekday } from '../../domain/lib/dates';
import { own } from '../../domain/lib/objects';
import { shortNameOf, type Measure } from '../../domain/model/measures';
import { type LimitSet } from '../../domain/model/records';
import { isSet, overridesOf, usualDayType } from '../../domain/nutrition/limits';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { limitsSummary } from '../../domain/text/readingText';
import { useMeasures } from '../../hooks/useDiary';
import type { Form } from '../../hooks/useForm';

interface Props {
  form: Form;
  limits: LimitSet;
  weekday: Weekday;
  /** Its overrides are shown. */
  isOpen: boolean;
  /** The screen was opened to change them. */
  isAskedFor: boolean;
  onToggle(): void;
}

/** The overrides that are set, and a chip for each measure that could have one. */
function Overrides({ form, weekday }: Pick<Props, 'form' | 'weekday'>) {
  const measures = useMeasures();
  const present = measures.filter(({ id }) => hasFields(form.texts, weekday, id));
  const [isAdding, setAdding] = useState(present.length === 0);
  const name = weekdayName(weekday);
  function add(measure: Measure) {
    form.set([[limitKey(weekday, measure.id, 'max'), '']]);
    setAdding(false);
  }
  return (
    <View className="gap-2 px-3 pb-2">
      <Note>Особый лимит заменяет минимум и максимум любого типа дня.</Note>
      <LimitFields form={form} scope={weekday} measures={present} owner={name} />
      <Wrap>
        {isAdding ? (
          measures
            .filter((measure) => measure.visible && !present.includes(measure))
            .map((measure) => (
              <Chip
                key={measure.id}
                icon="add"
                text={shortNameOf(measure)}
                label={`${name}. Добавить: ${shortNameOf(measure)}`}
                onPress={() => add(measure)}
              />
            ))
        ) : (
          <Chip icon="add" text="Ещё особый лимит" onPress={() => setAdding(true)} />
        )}
      </Wrap>
    </View>
  );
}

/** A weekday with its type. Its overrides open beneath it, so the row itself never moves. */
export function WeekdayRow({ form, limits, weekday, isOpen, isAskedFor, onToggle }: Props) {
  const measures = useMeasures();
  const scroller = useScroller();
  const box = useRef<View>(null);
  useEffect(() => {
    if (isAskedFor) scroller?.reveal(box.current);
  }, [isAskedFor, scroller]);

  const name = weekdayName(weekday);
  const dayType = usualDayType(limits, weekday);
  const overridden = measures.filter(({ id }) => isSet(own(overridesOf(limits, weekday), id)));
  const chooseType = () =>
    openSheet(
      <Sheet title={name} detail="Тип дня по расписанию">
        <DayTypeChoices
          limits={limits}
          weekday={weekday}
          value={dayType}
          onChoose={(chosen) => form.set([[typeKey(weekday), chosen]])}
        />
      </Sheet>,
    );

  return (
    <View ref={box} collapsable={false} className={weekday > 1 ? 'border-t border-hair' : ''}>
      <View className="flex-row flex-wrap items-center justify-end pl-4">
        <View className="min-w-[6rem] flex-1 py-1">
          <AppText kind="strong">{name}</AppText>
          {overridden.length > 0 && !isOpen && (
            <AppText kind="tiny" tone="soft">
              {limitsSummary(overridden, limits, weekday, dayType)}
            </AppText>
          )}
        </View>
        <View className="max-w-full flex-row">
          <Chip
            icon="expand-more"
            text={DAY_TYPE_NAMES[dayType]}
            label={`${name} — ${DAY_TYPE_NAMES[dayType]}`}
            onPress={chooseType}
          />
          <IconButton
            icon={isOpen ? 'expand-less' : 'tune'}
            label={`Особые лимиты: ${name}`}
            aria-expanded={isOpen}
            onPress={onToggle}
          />
        </View>
      </View>
      {isOpen && <Overrides form={form} weekday={weekday} />}
    </View>
  );
}
