import { counted, NOUNS } from './labels';
import { formatExact, formatFigure } from '../lib/numbers';
import { NOISE } from '../model/bounds';
import type { DayType, Limit, LimitSet, Weekday } from '../model/records';
import { resolveLimit } from '../nutrition/limits';
import type { Measure } from '../nutrition/measures';
import type { Reading } from '../nutrition/report';
import { remainingOf, targetOf, VERDICT_WORDS } from '../nutrition/verdict';

/** «до 500», «от 120» or «1500–2000» */
export function limitText({ min, max }: Limit): string {
  if (min === undefined) return `до ${formatExact(max ?? 0)}`;
  return max === undefined ? `от ${formatExact(min)}` : `${formatExact(min)}–${formatExact(max)}`;
}

/** Every limit that a day of this type would have on this weekday, in one line. */
export function limitsSummary(measures: readonly Measure[], set: LimitSet, weekday: Weekday, dayType: DayType): string {
  const parts = measures.flatMap((measure) => {
    const limit = resolveLimit(set, weekday, dayType, measure.id);
    if (!limit) return [];
    return `${measure.name} ${limitText(limit)} ${measure.unit}${limit.from === 'weekday' ? ' (особый)' : ''}`;
  });
  return parts.join(' · ') || 'Без лимитов';
}

/** The remaining figure and the word that goes with it. */
export function remainder({ total, limit }: Reading): { figure: string; word: string } | undefined {
  const remaining = remainingOf(total, limit);
  if (remaining === undefined) return undefined;
  return { figure: formatFigure(remaining), word: limit?.max === undefined ? 'нужно ещё' : 'осталось' };
}

export function remainderText(reading: Reading): string | undefined {
  const left = remainder(reading);
  if (reading.limit?.max === undefined && reading.verdict === 'good') return 'минимум набран';
  return left && `${left.word} ${left.figure}`;
}

/** With both bounds set, the remainder speaks of the maximum; this speaks of the minimum while it is not met. */
export function shortfallText({ total, limit }: Reading): string | undefined {
  if (limit?.min === undefined || limit.max === undefined || total >= limit.min - NOISE) return undefined;
  return `до минимума ${formatFigure(limit.min - total)}`;
}

export const lackingText = ({ lacking }: Reading): string | undefined =>
  lacking > 0 ? `нет данных у ${counted(lacking, NOUNS.ofEntry)}` : undefined;

/** «514,5 из 500 ккал» */
function amountText({ measure, total, limit }: Reading): string {
  const target = targetOf(limit);
  return `${formatFigure(total)}${target === undefined ? '' : ` из ${formatExact(target)}`} ${measure.unit}`;
}

/** «Калории: 514,5 из 500 ккал» */
export const standingText = (reading: Reading): string => `${reading.measure.name}: ${amountText(reading)}`;

/** Everything about a total but its name. It ends with the verdict's word, if there is one. */
export const detailsText = (reading: Reading): string =>
  [
    amountText(reading),
    remainderText(reading),
    shortfallText(reading),
    lackingText(reading),
    VERDICT_WORDS[reading.verdict],
  ]
    .filter(Boolean)
    .join(', ');

/** What a screen reader says of a total. */
export const spokenReading = (reading: Reading): string => `${reading.measure.name}: ${detailsText(reading)}`;

export const verdictText = (reading: Reading): string => `${standingText(reading)}, ${VERDICT_WORDS[reading.verdict]}`;
