import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/Buttons';
import { Segments } from '../../components/form/Segments';
import { Sheet } from '../../components/sheet/Sheet';
import { closeSheet } from '../../components/sheet/SheetHost';
import { addMonths, monthName, YEARS, type IsoMonth } from '../../domain/lib/dates';
import { within } from '../../domain/lib/numbers';
import { useScreenSize } from '../../hooks/useScreenSize';

const YEARS_SHOWN = 12;

/** A year, then a month: any month of twelve years in two taps. */
export function MonthSheet({ month, onChoose }: { month: IsoMonth; onChoose(month: IsoMonth): void }) {
  const [year, setYear] = useState(Number(month.slice(0, 4)));
  const [first, setFirst] = useState(year - YEARS_SHOWN + 2);
  const columns = useScreenSize() === 'narrow' ? 2 : 3;
  const last = first + YEARS_SHOWN - 1;
  const years = Array.from({ length: YEARS_SHOWN }, (_, index) => first + index).filter((value) =>
    within(value, YEARS),
  );
  const months = Array.from({ length: 12 }, (_, index) => addMonths(`${year}-01`, index));
  return (
    <Sheet title="Месяц и год">
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-left"
          repeats
          label="Более ранние годы"
          disabled={first <= YEARS.min}
          onPress={() => setFirst(first - YEARS_SHOWN)}
        />
        <AppText kind="strong">{`${first}–${last}`}</AppText>
        <IconButton
          icon="chevron-right"
          repeats
          label="Более поздние годы"
          disabled={last >= YEARS.max}
          onPress={() => setFirst(first + YEARS_SHOWN)}
        />
      </View>
      <Segments
        label="Год"
        columns={columns + 1}
        options={years.map((value) => ({ value, text: String(value) }))}
        value={year}
        onChange={setYear}
      />
      <Segments
        label="Месяц"
        columns={columns}
        options={months.map((value) => ({ value, text: monthName(value) }))}
        value={month}
        onChange={(chosen) => {
          closeSheet();
          onChoose(chosen);
        }}
      />
    </Sheet>
  );
}
