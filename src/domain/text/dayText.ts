import { DAY_TYPE_NAMES } from './labels';
import { lackingText } from './readingText';
import { formatDate } from '../lib/dates';
import type { Section } from '../model/records';
import { inSection, withLostSections } from '../model/sections';
import { isBasic, WEIGHT, withUnit } from '../nutrition/measures';
import type { DayReport, Reading } from '../nutrition/report';
import { basicsText, gramsText, portionText, totalOf } from '../nutrition/totals';

const oneLine = (text: string) => text.replace(/[\r\n\u2028\u2029]+/g, ' ');

function extraLine(reading: Reading): string {
  const lacking = lackingText(reading);
  return `${reading.measure.name} — ${withUnit(reading.total, reading.measure)}${lacking ? ` (${lacking})` : ''}`;
}

/** A day as the text that goes to the clipboard. */
export function dayText(day: DayReport, sections: readonly Section[]): string {
  const meals = withLostSections(sections, day.portions).flatMap((section) => {
    const entries = inSection(day.portions, section.id);
    if (entries.length === 0) return [];
    return [
      `${section.name} — ${basicsText(entries)}`,
      ...entries.map((entry) => `${portionText(entry)} — ${basicsText([entry])}`),
    ];
  });
  const extras = day.readings.filter(
    ({ measure, total }) => measure.visible && total > 0 && !isBasic(measure.id) && measure.id !== WEIGHT,
  );
  return [
    `${formatDate(day.date)} (${DAY_TYPE_NAMES[day.dayType]})`,
    ...meals,
    `Итого — ${basicsText(day.portions)}, вес ${gramsText(totalOf(day.portions, WEIGHT).total)}`,
    ...extras.map(extraLine),
  ]
    .map(oneLine)
    .join('\n');
}
