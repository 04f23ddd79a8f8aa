import type { Diary } from './diary';
import type { Nutrient, NutrientLabel, Unit } from './records';
import { byOrder, cached, own } from '../lib/objects';
import { shortened } from '../lib/strings';

export const KCAL = 'kcal';
export const WEIGHT = 'weight';
export const COST = 'cost';

export const UNIT_NAMES: Record<Unit, string> = { g: 'г', mg: 'мг', µg: 'мкг', kcal: 'ккал' };

export const MACROS = [
  { id: 'protein', letter: 'Б', name: 'Белки', kcalPerGram: 4 },
  { id: 'fat', letter: 'Ж', name: 'Жиры', kcalPerGram: 9 },
  { id: 'carbs', letter: 'У', name: 'Углеводы', kcalPerGram: 4 },
] as const;
export type MacroId = (typeof MACROS)[number]['id'];

export const isMacro = (id: string): id is MacroId => MACROS.some((macro) => macro.id === id);
/** Calories and the three macros, which every row and form shows. */
export const isBasic = (id: string): boolean => id === KCAL || isMacro(id);

/** Anything that has a daily total and can carry a limit: a nutrient, weight or cost. */
export interface Measure {
  id: string;
  name: string;
  /** As shown, in Russian. */
  unit: string;
  visible: boolean;
}

const WEIGHT_AND_COST: readonly Measure[] = [
  { id: WEIGHT, name: 'Вес еды', unit: 'г', visible: true },
  { id: COST, name: 'Стоимость', unit: '₽', visible: true },
];

export const measuresFrom = (nutrients: readonly (NutrientLabel & { visible?: boolean })[]): Measure[] => [
  ...nutrients.map(({ id, name, unit, visible = true }) => ({ id, name, unit: UNIT_NAMES[unit], visible })),
  ...WEIGHT_AND_COST,
];

export const orderedNutrients = cached((nutrients: Diary['nutrients']): readonly Nutrient[] =>
  [...nutrients.values()].sort(byOrder),
);

export const measuresOf = cached((nutrients: Diary['nutrients']): readonly Measure[] =>
  basicsFirst(measuresFrom(orderedNutrients(nutrients))),
);

export const isNutrient = (measure: Measure): boolean => !WEIGHT_AND_COST.includes(measure);
export const titleOf = (measure: Measure): string => `${measure.name}, ${measure.unit}`;

const SHORT_NAMES = { saturatedFat: 'Насыщ. жиры', addedSugar: 'Доб. сахар' };

/** For where several names share a line. */
export const shortNameOf = (measure: Measure): string => own(SHORT_NAMES, measure.id) ?? shortened(measure.name, 16);

/** Calories and Б/Ж/У, then the rest in their own order. */
const basicsFirst = (measures: readonly Measure[]): Measure[] => [
  ...[KCAL, ...MACROS.map(({ id }) => id)].flatMap((id) => measures.filter((measure) => measure.id === id)),
  ...measures.filter(({ id }) => !isBasic(id)),
];
