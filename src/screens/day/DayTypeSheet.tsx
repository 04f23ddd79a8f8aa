import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { Note } from '../../components/Note';
import { ChoiceRow } from '../../components/Rows';
import { Sheet } from '../../components/sheet/Sheet';
import { closeSheet } from '../../components/sheet/SheetHost';
import { setDayType } from '../../domain/commands/days';
import { formatDate } from '../../domain/lib/dates';
import { DAY_TYPES, type DayType } from '../../domain/model/records';
import { usualDayType } from '../../domain/nutrition/limits';
import type { DayReport } from '../../domain/nutrition/report';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { limitsSummary } from '../../domain/text/readingText';
import { useMeasures } from '../../hooks/useDiary';
import { perform } from '../../state/perform';

export function DayTypeSheet({ report }: { report: DayReport }) {
  const { date, weekday, limitSet } = report;
  const measures = useMeasures();

  function choose(dayType: DayType | undefined) {
    closeSheet();
    void perform(setDayType(date, dayType));
  }

  return (
    <Sheet title="Тип дня" detail={`Только для ${formatDate(date)}`}>
      <Card role="radiogroup" aria-label="Тип дня">
        {DAY_TYPES.map((dayType) => (
          <ChoiceRow
            key={dayType}
            title={DAY_TYPE_NAMES[dayType]}
            detail={limitsSummary(measures, limitSet, weekday, dayType)}
            chosen={dayType === report.dayType}
            onPress={() => choose(dayType)}
          />
        ))}
      </Card>
      {report.readings.some(({ limit }) => limit?.from === 'weekday') && (
        <Note>Особые лимиты заданы для этого дня недели и действуют при любом типе дня.</Note>
      )}
      {report.typeChosen && (
        <Button
          icon="undo"
          label={`Вернуть по расписанию: ${DAY_TYPE_NAMES[usualDayType(limitSet, weekday)]}`}
          onPress={() => choose(undefined)}
        />
      )}
    </Sheet>
  );
}
