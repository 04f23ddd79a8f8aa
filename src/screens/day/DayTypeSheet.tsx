import { Button } from '../../components/Buttons';
import { DayTypeChoices } from '../../components/diary/DayTypeChoices';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { closeSheet } from '../../components/sheet/SheetHost';
import { setDayType } from '../../domain/commands/days';
import { formatDate } from '../../domain/lib/dates';
import type { DayType } from '../../domain/model/records';
import { usualDayType } from '../../domain/nutrition/limits';
import type { DayReport } from '../../domain/nutrition/report';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { perform } from '../../state/perform';

export function DayTypeSheet({ report }: { report: DayReport }) {
  const { date, weekday, limitSet } = report;

  function choose(dayType: DayType | undefined) {
    closeSheet();
    void perform(setDayType(date, dayType));
  }

  return (
    <Sheet title="Тип дня" detail={`Только для ${formatDate(date)}`}>
      <DayTypeChoices limits={limitSet} weekday={weekday} value={report.dayType} onChoose={choose} />
      {report.readings.some(({ limit }) => limit?.from === 'weekday') && (
        <Note>Особые лимиты дня недели действуют при любом типе.</Note>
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
