import { useState } from 'react';

import { AddMeasureSheet } from './AddMeasureSheet';
import { DayTypeSegments } from './DayTypeSegments';
import { LimitFields } from './LimitFields';
import { saveOrAsk } from './saveOrAsk';
import { WeekdayRow } from './WeekdayRow';
import { Body } from '../../components/Body';
import { Button, Chip } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Note } from '../../components/Note';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/sheet/SheetHost';
import { Heading } from '../../components/Title';
import { Wrap } from '../../components/Wrap';
import { saveLimits } from '../../domain/commands/limits';
import { copiedTexts, hasFields, limitKey, limitTexts, readLimits, scopeOfKey } from '../../domain/forms/limitsForm';
import { WEEKDAYS, type IsoDate, type Weekday } from '../../domain/lib/dates';
import { isBasic } from '../../domain/model/measures';
import { DAY_TYPES, type DayType } from '../../domain/model/records';
import { saveReachesPast } from '../../domain/nutrition/limitHistory';
import { currentLimits, limitsOfType } from '../../domain/nutrition/limits';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useDiarySlices, useMeasures } from '../../hooks/useDiary';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { useDayReport } from '../../hooks/useReports';
import { showError } from '../../state/toasts';
import type { ScreenProps } from '../routes';

export function LimitsScreen({ route }: ScreenProps<'Limits'>) {
  const today = useCurrentDate();
  const measures = useMeasures();
  // Until the user picks a date it follows the clock, past midnight too.
  const [picked, pick] = useState<{ date?: IsoDate }>();
  const from = picked ? picked.date : today;
  const reachesPast = useDiary((diary) => saveReachesPast(diary.limitHistory, from ?? today, today));
  const saved = currentLimits(useDiarySlices(({ dayTypeLimits, weekdayRules }) => ({ dayTypeLimits, weekdayRules })));
  const form = useForm({ stored: () => limitTexts(saved), read: (texts) => readLimits(texts, measures) });
  const finishWith = useLeaveGuard(form.dirty || from !== today);
  const { soFar } = readLimits(form.texts, measures);

  const asked = route.params?.scope;
  const todaysType = useDayReport(today)?.dayType ?? 'regular';
  const [dayType, setDayType] = useState(typeof asked === 'string' ? asked : todaysType);
  const [openWeekdays, setOpenWeekdays] = useState<readonly Weekday[]>(typeof asked === 'number' ? [asked] : []);
  const toggle = (weekday: Weekday) =>
    setOpenWeekdays((open) =>
      open.includes(weekday) ? open.filter((other) => other !== weekday) : [...open, weekday],
    );

  const save = useOnce(async () => {
    const { value, errors } = form.check();
    if (value && from) return saveOrAsk(saveLimits(value, from), from, finishWith);
    if (!from) showError('Исправьте дату в поле «Действуют с»');
    const scope = scopeOfKey([...errors.keys()][0] ?? '');
    if (typeof scope === 'string') setDayType(scope);
    else if (scope && !openWeekdays.includes(scope)) toggle(scope);
    return false;
  });

  const listed = measures.filter(
    ({ id }) =>
      isBasic(id) || id === route.params?.measureId || DAY_TYPES.some((type) => hasFields(form.texts, type, id)),
  );
  const [addedId, setAddedId] = useState<string>();
  function addMeasure(id: string) {
    form.set([[limitKey(dayType, id, 'max'), '']]);
    setAddedId(id);
  }
  const unlisted = measures.filter((measure) => !listed.includes(measure));
  const copyFrom = (source: DayType) =>
    form.setWithUndo(
      copiedTexts(form.texts, measures, source, dayType),
      `Скопировано из типа «${DAY_TYPE_NAMES[source]}»`,
    );
  const sources = DAY_TYPES.filter((other) => other !== dayType && Object.keys(limitsOfType(soFar, other)).length > 0);
  return (
    <Screen
      header={
        <Header title="Лимиты">
          <Button main label="Сохранить" onPress={save} />
        </Header>
      }
    >
      <Body>
        <DateField label="Действуют с" value={from} latest={today} onChange={(date) => pick({ date })} />
        {reachesPast && <Note>Первые лимиты действуют и на прошлые дни.</Note>}
        <DayTypeSegments tabs label="Тип дня" value={dayType} onChange={setDayType} />
        {sources.length > 0 && (
          <Wrap className="-my-1">
            {sources.map((source) => (
              <Chip
                key={source}
                icon="content-copy"
                text={`Как «${DAY_TYPE_NAMES[source]}»`}
                label={`Как «${DAY_TYPE_NAMES[source]}»: скопировать лимиты`}
                onPress={() => copyFrom(source)}
              />
            ))}
          </Wrap>
        )}
        <Card className="gap-2 p-3">
          <LimitFields form={form} scope={dayType} measures={listed} addedId={addedId} />
          <Chip
            icon="add"
            text="Добавить показатель"
            className="-mb-1 self-start"
            onPress={() => openSheet(<AddMeasureSheet measures={unlisted} onAdd={addMeasure} />)}
          />
        </Card>
        <Heading>Неделя</Heading>
        <Card>
          {WEEKDAYS.map((weekday) => (
            <WeekdayRow
              key={weekday}
              form={form}
              limits={soFar}
              weekday={weekday}
              isOpen={openWeekdays.includes(weekday)}
              isAskedFor={weekday === asked}
              onToggle={() => toggle(weekday)}
            />
          ))}
        </Card>
      </Body>
    </Screen>
  );
}
