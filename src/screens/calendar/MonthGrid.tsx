import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Touchable } from '../../components/Touchable';
import { cellName, monthGrid, weekdayShortName } from '../../domain/lib/dates';
import { WEEKDAYS, type IsoDate, type IsoMonth } from '../../domain/model/records';
import { markOf, type DayMark } from '../../domain/nutrition/report';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary } from '../../hooks/useDiary';
import { useDayReport } from '../../hooks/useReports';

const MARK_NAMES = { red: 'лимиты нарушены', green: 'лимиты соблюдены' };
const DOTS = { red: 'rotate-45 bg-red', green: 'rounded-full bg-green' };

/** A red diamond or a green circle, so that the two differ without colour. */
const Dot = ({ mark }: { mark: DayMark }) => <View key={mark} className={`h-2 w-2 ${mark ? DOTS[mark] : ''}`} />;

interface CellProps {
  date: IsoDate;
  onOpen(date: IsoDate): void;
}

function Cell({ date, onOpen }: CellProps) {
  const today = useCurrentDate();
  const report = useDayReport(date);
  const mark = report && markOf(report);
  return (
    <Touchable
      testID={`calendar-${date}`}
      label={[cellName(date), date === today && 'сегодня', mark && MARK_NAMES[mark]].filter(Boolean).join(', ')}
      onPress={() => onOpen(date)}
      className={`min-h-14 flex-1 items-center justify-center gap-1 rounded-entry ${date === today ? 'bg-field' : 'bg-transparent'}`}
    >
      <AppText kind="strong" tone={date === today ? 'kcal' : 'ink'}>
        {Number(date.slice(8))}
      </AppText>
      <Dot mark={mark} />
    </Touchable>
  );
}

export function MonthGrid({ month, onOpen }: { month: IsoMonth } & Pick<CellProps, 'onOpen'>) {
  const grid = monthGrid(month);
  const logged = useDiary((diary) => grid.flat().some((date) => date !== null && diary.entries.has(date)));
  return (
    <>
      <View aria-hidden className="flex-row py-2">
        {WEEKDAYS.map((weekday) => (
          <AppText key={weekday} kind="label" tone="soft" className="flex-1 text-center">
            {weekdayShortName(weekday)}
          </AppText>
        ))}
      </View>
      {grid.map((week, row) => (
        <View key={row} className="flex-row">
          {week.map((date, column) =>
            date ? <Cell key={column} date={date} onOpen={onOpen} /> : <View key={column} className="flex-1" />,
          )}
        </View>
      ))}
      <View className="flex-row flex-wrap justify-center gap-x-4 gap-y-1 p-3">
        {logged ? (
          (['green', 'red'] as const).map((mark) => (
            <View key={mark} className="max-w-full flex-row items-center gap-2">
              <Dot mark={mark} />
              <AppText kind="note" tone="soft" className="shrink">
                {MARK_NAMES[mark]}
              </AppText>
            </View>
          ))
        ) : (
          <AppText kind="note" tone="soft">
            В этом месяце нет записей
          </AppText>
        )}
      </View>
    </>
  );
}
