import { joinLines, LOWER_BOUND_NOTE } from './dayText';
import { counted, DAY_TYPE_NAMES, NOUNS } from './labels';
import { totalText } from './portionText';
import { amountText, MAYBE_UNDER, verdictWord } from './readingText';
import { formatDate, WEEKDAYS, weekdayShortName, type IsoDate } from '../lib/dates';
import { statusOf, type DayReport, type Reading } from '../nutrition/report';
import { weekLines, type WeekLine } from '../nutrition/week';

export const weekTitle = (dates: readonly IsoDate[]): string =>
  `${formatDate(dates[0] ?? '')} – ${formatDate(dates.at(-1) ?? '')}`;

/** «В среднем 1957,3 ккал за 7 дней» */
export const averageText = ({ average, averagedDays, measure }: WeekLine): string =>
  average.unknown
    ? 'Среднего пока нет'
    : `В среднем ${totalText(average)} ${measure.unit} за ${counted(averagedDays, NOUNS.day)}`;

const UNCHECKED = 'не проверено';

/** «Дней с нарушением: 2, без нарушений: 3, не проверено: 1». It says that none was red only where that is known. */
export function dayCountsText({ keptDays, redDays, uncheckedDays }: WeekLine): string | undefined {
  if (keptDays + redDays + uncheckedDays === 0) return undefined;
  const counts = [
    (redDays > 0 || uncheckedDays === 0) && `с нарушением: ${redDays}`,
    keptDays > 0 && `без нарушений: ${keptDays}`,
    uncheckedDays > 0 && `${UNCHECKED}: ${uncheckedDays}`,
  ];
  return `Дней ${counts.filter(Boolean).join(', ')}`;
}

/** «Пн, Ср: возможно, недобор» */
export function doubtfulDaysText({ days }: WeekLine): string | undefined {
  const words = days.map((reading) => reading && verdictWord(reading));
  const doubtful = WEEKDAYS.filter((_, index) => words[index] === MAYBE_UNDER);
  return doubtful.length > 0 ? `${doubtful.map(weekdayShortName).join(', ')}: ${MAYBE_UNDER}` : undefined;
}

/** «Пн 04.01.2027 (Тренировка): 1953 из 2000 ккал, в норме» */
export function weekDayText(day: DayReport, reading: Reading | undefined): string {
  const standing = reading
    ? [
        amountText(reading),
        statusOf(reading) === 'unchecked' ? UNCHECKED : verdictWord(reading),
        !day.isPast && 'день не закончен',
      ]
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
      [averageText(line), dayCountsText(line)].filter(Boolean).join('. '),
    ]),
  ]);
}
