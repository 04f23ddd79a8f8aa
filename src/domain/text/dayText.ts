import { DAY_TYPE_NAMES, namesText } from './labels';
import { basicsText, portionText, totalText, valueText } from './portionText';
import { formatDate } from '../lib/dates';
import { isBasic, WEIGHT } from '../model/measures';
import type { Section } from '../model/records';
import { inSection, withLostSections } from '../model/sections';
import type { DayReport } from '../nutrition/report';
import { leftOut, totalOf } from '../nutrition/totals';

/** Lines as one text. A name with a line break in it stays on its line. */
export const joinLines = (lines: readonly string[]): string =>
  lines.map((line) => line.replace(/[\r\n\u2028\u2029]+/g, ' ')).join('\n');

export const LOWER_BOUND_NOTE = 'Знак ≥ значит «не меньше»: данные есть не у всех записей';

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
    ({ measure, total, limit, unknown }) =>
      measure.visible && (total > 0 || (limit && unknown)) && !isBasic(measure.id) && measure.id !== WEIGHT,
  );
  const listed = day.readings.filter(
    (reading) => extras.includes(reading) || isBasic(reading.measure.id) || reading.measure.id === WEIGHT,
  );
  const missing = listed.flatMap(({ measure, unknown }) => (unknown ? [] : leftOut(day.portions, measure.id)));
  const weight = totalOf(day.portions, WEIGHT);
  return joinLines([
    `${formatDate(day.date)} (${DAY_TYPE_NAMES[day.dayType]})`,
    ...meals,
    ...(missing.length > 0 ? [`${LOWER_BOUND_NOTE} (${namesText(missing, Infinity)})`] : []),
    `Итого — ${basicsText(day.portions)}, вес ${weight.unknown ? 'неизвестен' : `${totalText(weight)} г`}`,
    ...extras.map(({ measure }) => `${measure.name} — ${valueText(day.portions, measure)}`),
  ]);
}
