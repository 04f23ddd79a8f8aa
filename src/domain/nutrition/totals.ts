import { COST, KCAL, MACROS, WEIGHT, type MacroId } from './measures';
import { formatFigure } from '../lib/numbers';
import { own } from '../lib/objects';
import type { Portion } from '../model/records';

/** How much of a measure a portion holds. `undefined` is unknown, which is not zero. */
export function amountIn(portion: Portion, measureId: string): number | undefined {
  if (measureId === WEIGHT) return portion.weightUnknown ? undefined : portion.grams;
  const per100 = measureId === COST ? portion.price : own(portion.nutrients, measureId);
  return per100 === undefined ? undefined : (per100 * portion.grams) / 100;
}

export const isPartial = (portion: Portion, measureId: string): boolean =>
  portion.partial?.includes(measureId) ?? false;

export interface Total {
  total: number;
  /** How many portions have no value for the measure, or only part of one. */
  lacking: number;
  /** There are portions, and none of them has a value. */
  unknown: boolean;
}

export function totalOf(portions: readonly Portion[], measureId: string): Total {
  let total = 0;
  let lacking = 0;
  let unknown = portions.length > 0;
  for (const portion of portions) {
    const amount = amountIn(portion, measureId);
    total += amount ?? 0;
    unknown &&= amount === undefined;
    if (amount === undefined || isPartial(portion, measureId)) lacking++;
  }
  return { total, lacking, unknown };
}

/** The portions behind a total, largest first, and those with no value for it. */
export function breakdown<P extends Portion>(portions: readonly P[], measureId: string) {
  const known = portions.flatMap((portion) => {
    const amount = amountIn(portion, measureId);
    return amount === undefined ? [] : [{ portion, amount, partial: isPartial(portion, measureId) }];
  });
  return {
    known: known.sort((a, b) => b.amount - a.amount),
    unknown: portions.filter((portion) => amountIn(portion, measureId) === undefined),
  };
}

/** A dash where nothing is known, so that missing data never reads as zero. */
export const totalText = ({ total, unknown }: Total): string => (unknown ? '–' : formatFigure(total));

export const figureOf = (portions: readonly Portion[], measureId: string): string =>
  totalText(totalOf(portions, measureId));

/** One portion's figure, saying so where only some of its ingredients had a value. */
export const valueText = (portion: Portion, measureId: string): string =>
  figureOf([portion], measureId) + (isPartial(portion, measureId) ? ' (неполно)' : '');

export type MacroFigures = Record<MacroId, string>;

export const macroFigures = (portions: readonly Portion[]): MacroFigures => ({
  protein: figureOf(portions, 'protein'),
  fat: figureOf(portions, 'fat'),
  carbs: figureOf(portions, 'carbs'),
});

/** «Б 19,5 / Ж 5,1 / У 108» */
export const macrosText = (figures: MacroFigures): string =>
  MACROS.map(({ id, letter }) => `${letter} ${figures[id]}`).join(' / ');

/** «514,5 ккал, Б 19,5 / Ж 5,1 / У 108» */
export const basicsText = (portions: readonly Portion[]): string =>
  `${figureOf(portions, KCAL)} ккал, ${macrosText(macroFigures(portions))}`;

export const gramsText = (grams: number): string => `${formatFigure(grams)} г`;

/** «Гречка, 150 г», or the name alone where the weight is unknown. */
export const portionText = (portion: Portion): string =>
  portion.weightUnknown ? portion.name : `${portion.name}, ${gramsText(portion.grams)}`;
