import { joinLines, LOWER_BOUND_NOTE } from './dayText';
import { counted, DAY_TYPE_NAMES, NOUNS } from './labels';
import { totalText } from './portionText';
import { amountText } from './readingText';
import { formatDate, weekdayShortName, type IsoDate } from '../lib/dates';
import type { DayReport, Reading } from '../nutrition/report';
import { VERDICT_WORDS } from '../nutrition/verdict';
import { weekLines, type WeekLine } from '../nutrition/week';

export const weekTitle = (dates: readonly IsoDate[]): string =>
  `${formatDate(dates[0] ?? '')} – ${formatDate(dates.at(-1) ?? '')}`;

/** «В среднем 1957,3 ккал за 7 дней» */
export const averageText = ({ average, averagedDays, measure }: WeekLine): string =>
  average.unknown
    ? 'Среднего пока нет: нужен прошедший день с данными'
    : `В среднем ${totalText(average)} ${measure.unit} за ${counted(averagedDays, NOUNS.day)}`;

export const redDaysText = ({ redDays }: WeekLine): string => `Дней с нарушением: ${redDays}`;

/** «Пн 04.01.2027 (Тренировка): 1953 из 2000 ккал, в норме» */
export function weekDayText(day: DayReport, reading: Reading | undefined): string {
  const standing = reading
    ? [amountText(reading), VERDICT_WORDS[reading.verdict], !day.isPast && 'день не закончен']
    : ['нет записей'];
  return `${weekdayShortName(day.weekday)} ${formatDate(day.date)} (${DAY_TYPE_NAMES[day.dayType]}): ${standing.filter(Boolean).join(', ')}`;
}

/** A week as the text that goes to the clipboard. */
export function weekText(week: readonly DayReport[]): string {
  const lines = weekLines(week);
  const hasLowerBounds = lines.some(({ days }) =>
    days.some((reading) => reading && !reading.unknown && reading.lacking > 0),
  );
  return joinLines([
    `Неделя ${weekTitle(week.map(({ date }) => date))}`,
    ...(hasLowerBounds ? [LOWER_BOUND_NOTE] : []),
    ...lines.flatMap((line) => [
      '',
      line.measure.name,
      ...week.map((day, index) => weekDayText(day, line.days[index])),
      `${averageText(line)}. ${redDaysText(line)}`,
    ]),
  ]);
}
