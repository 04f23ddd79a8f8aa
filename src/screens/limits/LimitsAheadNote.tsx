import { useState } from 'react';
import { View } from 'react-native';

import { saveOrAsk } from './saveOrAsk';
import { Button, Chip } from '../../components/Buttons';
import { DateField } from '../../components/form/DateField';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { openSheet } from '../../components/sheet/SheetHost';
import { correctLimitsDate } from '../../domain/commands/limits';
import { formatDate, type IsoDate } from '../../domain/lib/dates';
import { cellsDatedAhead } from '../../domain/nutrition/limitHistory';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiarySlices } from '../../hooks/useDiary';

function LimitsDateSheet() {
  const today = useCurrentDate();
  const [from, setFrom] = useState<IsoDate | undefined>(today);
  return (
    <Sheet title="Дата лимитов" detail={`Если сегодня не ${formatDate(today)}, исправьте часы устройства, а не лимиты`}>
      <DateField label="Действуют с" value={from} latest={today} onChange={setFrom} />
      <Button main label="Сохранить" onPress={() => from && saveOrAsk(correctLimitsDate(from), from)} />
    </Sheet>
  );
}

/** Says that a current limit is dated after today, if one is, and lets the user give it its real date. */
export function LimitsAheadNote() {
  const today = useCurrentDate();
  const tables = useDiarySlices(({ limitHistory, nutrients }) => ({ limitHistory, nutrients }));
  const date = [...cellsDatedAhead(tables, today).values()].sort().at(-1);
  if (!date) return null;
  return (
    <View testID="limits-ahead">
      <Note icon="schedule" tone="caution">{`Лимиты сохранены с будущей датой: ${formatDate(date)}`}</Note>
      <Chip icon="event" text="Исправить дату" className="self-start" onPress={() => openSheet(<LimitsDateSheet />)} />
    </View>
  );
}
