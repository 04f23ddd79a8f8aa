import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Buttons';
import { Card } from '../../components/Card';
import { DAY_TYPE_ICONS } from '../../components/diary/dayMarkLook';
import { Icon } from '../../components/Icon';
import { Loading } from '../../components/Loading';
import { Note } from '../../components/Note';
import { Sheet } from '../../components/sheet/Sheet';
import { spokenAs } from '../../components/spokenAs';
import { VerdictIcon } from '../../components/totals/ReadingParts';
import { meterTone, ownTone, toneOf } from '../../components/totals/verdictLook';
import { Wrap } from '../../components/Wrap';
import { monthOf, weekdayName, weekdayShortName, weekOf, type IsoDate } from '../../domain/lib/dates';
import { formatExact } from '../../domain/lib/numbers';
import { DAY_TYPES } from '../../domain/model/records';
import type { DayReport, Reading } from '../../domain/nutrition/report';
import { targetOf } from '../../domain/nutrition/verdict';
import { weekLines, type WeekLine } from '../../domain/nutrition/week';
import { DAY_TYPE_NAMES } from '../../domain/text/labels';
import { totalText } from '../../domain/text/portionText';
import { readingFigure } from '../../domain/text/readingText';
import { averageText, dayCountsText, weekDayText, weekText, weekTitle } from '../../domain/text/weekText';
import { useDamaged } from '../../hooks/useDiary';
import { useWeekReports } from '../../hooks/useReports';
import { useScreenSize } from '../../hooks/useScreenSize';
import { copyToClipboard } from '../../state/clipboardActions';
import { colors } from '../../theme';

const CHART_HEIGHT = 40;
/** Where a day's limit stands in its bar, which leaves room to show an excess. */
const LIMIT_AT = 0.75;

const FIGURE_LETTERS = { narrow: 0, small: 5, regular: 6, wide: 12 };

/** A column is too narrow for the decimals of a large figure. Its label and the copied text have them. */
const briefFigure = (reading: Reading) =>
  reading.total < 100 ? readingFigure(reading) : totalText(reading, formatExact(Math.round(reading.total)));

function DayColumn({ day, reading, largest }: { day: DayReport; reading?: Reading; largest: number }) {
  const room = FIGURE_LETTERS[useScreenSize()];
  const target = targetOf(reading?.limit);
  const share = !reading?.total
    ? 0
    : Math.min(1, target === undefined ? reading.total / largest : (reading.total / target) * LIMIT_AT);
  return (
    <View {...spokenAs(weekDayText(day, reading))} className="flex-1 items-center gap-0.5">
      <View className="w-6 justify-end" style={{ height: CHART_HEIGHT }}>
        <View
          className="mx-1 min-h-0.5"
          style={{ height: share * CHART_HEIGHT, backgroundColor: colors[reading ? meterTone(reading) : 'raised'] }}
        />
        {target !== undefined && (
          <View className="absolute inset-x-0 h-px bg-ink" style={{ bottom: LIMIT_AT * CHART_HEIGHT }} />
        )}
      </View>
      {reading && briefFigure(reading).length <= room && (
        <AppText kind="tiny" tone={toneOf(reading, 'soft')} numberOfLines={1}>
          {briefFigure(reading)}
        </AppText>
      )}
      {reading && <VerdictIcon verdict={reading.verdict} size={12} />}
    </View>
  );
}

function WeekChart({ week, line }: { week: readonly DayReport[]; line: WeekLine }) {
  const largest = Math.max(...line.days.map((reading) => reading?.total ?? 0));
  const summary = `${averageText(line)}\n${dayCountsText(line) ?? ''}`;
  return (
    <Card testID={`week-${line.measure.id}`} className="gap-1 py-2">
      <View {...spokenAs(`${line.measure.name}. ${summary}`)} className="px-4">
        <AppText kind="strong" tone={ownTone(line.measure)}>
          {line.measure.name}
        </AppText>
        <AppText kind="note" tone="soft">
          {summary}
        </AppText>
      </View>
      <View className="flex-row">
        {week.map((day, index) => (
          <DayColumn key={day.date} day={day} reading={line.days[index]} largest={largest} />
        ))}
      </View>
    </Card>
  );
}

/** Each limited measure over a week, against each day's own limit. */
export function WeekSheet({ date }: { date: IsoDate }) {
  const week = useWeekReports(date);
  const dates = weekOf(date);
  const damaged = useDamaged(dates.map(monthOf));
  const copy = week && (
    <Button
      main
      icon="content-copy"
      testID="copy-week"
      label="Скопировать текстом"
      onPress={() => void copyToClipboard(weekText(week), 'Неделя скопирована')}
    />
  );
  return (
    <Sheet title="Неделя" detail={weekTitle(dates)} footer={copy}>
      {!week && (damaged ? <Note>Часть записей за эту неделю не прочитана.</Note> : <Loading />)}
      <View className="flex-row">
        {week?.map(({ weekday, dayType }) => {
          const icon = DAY_TYPE_ICONS[dayType];
          return (
            <View
              key={weekday}
              {...spokenAs(`${weekdayName(weekday)}: ${DAY_TYPE_NAMES[dayType]}`)}
              className="flex-1 flex-row flex-wrap items-center justify-center gap-x-0.5"
            >
              <AppText kind="label" tone="soft">
                {weekdayShortName(weekday)}
              </AppText>
              {icon && <Icon name={icon} size={14} />}
            </View>
          );
        })}
      </View>
      {week && weekLines(week).map((line) => <WeekChart key={line.measure.id} week={week} line={line} />)}
      <Wrap className="px-1">
        {DAY_TYPES.filter((dayType) => week?.some((day) => day.dayType === dayType)).map((dayType) => {
          const icon = DAY_TYPE_ICONS[dayType];
          return (
            icon && (
              <View key={dayType} className="max-w-full flex-row items-center gap-1">
                <Icon name={icon} size={14} />
                <AppText kind="note" tone="soft" className="shrink">
                  {DAY_TYPE_NAMES[dayType]}
                </AppText>
              </View>
            )
          );
        })}
      </Wrap>
      <Note>Черта — лимит своего дня. В среднее входят только прошедшие дни с данными.</Note>
    </Sheet>
  );
}
