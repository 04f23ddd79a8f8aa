import { useState } from 'react';
import { View } from 'react-native';

import { PlanColumn } from './PlanColumn';
import { RangeSheet } from './RangeSheet';
import { Body } from '../../components/Body';
import { Card } from '../../components/Card';
import { Segments } from '../../components/form/Segments';
import { Loading } from '../../components/Loading';
import { Row, SwitchRow } from '../../components/Rows';
import { Header, Screen } from '../../components/Screen';
import { openSheet } from '../../components/sheet/SheetHost';
import { setAutoFill } from '../../domain/commands/plan';
import { weekdayName, weekdayOf, WEEKDAYS, weekdayShortName } from '../../domain/lib/dates';
import { settingsOf } from '../../domain/model/diary';
import { FOODS } from '../../domain/model/partitions';
import { useCurrentDate } from '../../hooks/useCurrentDate';
import { useDiary, useLoaded } from '../../hooks/useDiary';
import { useColumnCount, useScreenSize } from '../../hooks/useScreenSize';
import { perform } from '../../state/perform';

const TABS = WEEKDAYS.map((value) => ({
  value,
  text: weekdayShortName(value),
  label: `${weekdayShortName(value)}, ${weekdayName(value)}`,
}));

export function PlanScreen() {
  const [weekday, setWeekday] = useState(weekdayOf(useCurrentDate()));
  const autoFill = useDiary((diary) => settingsOf(diary).autoFill);
  const loaded = useLoaded([FOODS]);
  const narrow = useScreenSize() === 'narrow';
  const count = Math.min(WEEKDAYS.length, useColumnCount());
  const first = Math.min(weekday - 1, WEEKDAYS.length - count);

  return (
    <Screen header={<Header title="План на неделю" />}>
      <Body width="full">
        <Card>
          <SwitchRow
            icon="auto-mode"
            title="Автозаполнение"
            detail="Пустые дни не старше недели"
            on={autoFill}
            onChange={(on) => void perform(setAutoFill(on))}
          />
          <Row icon="date-range" title="Применить к периоду" onPress={() => openSheet(<RangeSheet />)} />
        </Card>
        <Segments
          tabs
          label="День недели"
          options={TABS}
          columns={narrow ? 4 : 7}
          value={weekday}
          onChange={setWeekday}
        />
        {loaded ? (
          <View className="flex-row gap-4">
            {WEEKDAYS.slice(first, first + count).map((day, column) => (
              <PlanColumn key={column} weekday={day} among={count} />
            ))}
          </View>
        ) : (
          <Loading />
        )}
      </Body>
    </Screen>
  );
}
