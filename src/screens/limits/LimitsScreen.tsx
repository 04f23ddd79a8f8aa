import { useState } from 'react';

import { DayTypeSegments } from './DayTypeSegments';
import { LimitFields } from './LimitFields';
import { Week } from './Week';
import { Button, Chip } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { useLeaveGuard } from '../../components/form/useLeaveGuard';
import { Note } from '../../components/Note';
import { Body, Header, Screen } from '../../components/Screen';
import { Heading } from '../../components/Title';
import { Wrap } from '../../components/Wrap';
import { saveLimits } from '../../domain/commands/limits';
import { copiedTexts, limitTexts, readLimits, scopeOfKey } from '../../domain/forms/limitsForm';
import { DAY_TYPES, type DayType, type Weekday } from '../../domain/model/records';
import { saveReachesPast } from '../../domain/nutrition/limitHistory';
import { currentLimits, limitsOfType } from '../../domain/nutrition/limits';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useDiaryOnce, useMeasures } from '../../hooks/useDiary';
import { useForm } from '../../hooks/useForm';
import { useOnce } from '../../hooks/useOnce';
import { useDayReport } from '../../hooks/useReports';

export function LimitsScreen() {
  const today = useCurrentDate();
  const measures = useMeasures();
  const reachesPast = useDiary((diary) => saveReachesPast(diary.limitHistory, today));
  const saved = useDiaryOnce(currentLimits);
  const form = useForm(() => limitTexts(saved));
  const finishWith = useLeaveGuard(form.dirty);
  const [dayType, setDayType] = useState<DayType>(useDayReport(today)?.dayType ?? 'regular');
  const [openWeekday, setOpenWeekday] = useState<Weekday>();
  const result = readLimits(form.texts, measures);

  const save = useOnce(async () => {
    const limits = form.check(result);
    if (!limits) {
      const scope = scopeOfKey([...result.errors.keys()][0] ?? '');
      if (typeof scope === 'number') setOpenWeekday(scope);
      else if (scope) setDayType(scope);
      return false;
    }
    return finishWith(saveLimits(limits, today));
  });

  const sources = DAY_TYPES.filter(
    (other) => other !== dayType && Object.keys(limitsOfType(result.soFar, other)).length > 0,
  );
  return (
    <Screen
      header={
        <Header title="Лимиты">
          <Button main label="Сохранить" onPress={save} />
        </Header>
      }
    >
      <Body>
        <Note>
          {reachesPast
            ? 'Это ваши первые лимиты: они подействуют на все дни, включая прошлые. С завтрашнего дня правки уже не будут менять прошлое.'
            : 'Изменения подействуют на сегодня и будущие дни. Прошлые дни останутся с прежними лимитами.'}
        </Note>
        <DayTypeSegments tabs label="Тип дня" value={dayType} onChange={setDayType} />
        {sources.length > 0 && (
          <Wrap className="-my-1">
            {sources.map((source) => (
              <Chip
                key={source}
                icon="content-copy"
                text={`Как «${DAY_TYPE_NAMES[source]}»`}
                label={`Как «${DAY_TYPE_NAMES[source]}»: скопировать лимиты`}
                onPress={() => form.set(copiedTexts(form.texts, measures, source, dayType))}
              />
            ))}
          </Wrap>
        )}
        <Card className="gap-2 p-3">
          <LimitFields form={form} scope={dayType} measures={measures} />
        </Card>
        <Note>Пустое поле — лимита нет. Максимум 0 — нельзя совсем.</Note>
        <Heading>Неделя</Heading>
        <Week form={form} limits={result.soFar} open={openWeekday} onOpen={setOpenWeekday} />
      </Body>
    </Screen>
  );
}
