import { SCHEMA_VERSION } from './migrations';
import { DAY_TYPES, type Collection, type Records, type Unit } from './records';
import { WEEKDAYS } from '../lib/dates';

const BUILT_IN_NUTRIENTS: readonly (readonly [string, string, Unit])[] = [
  ['kcal', 'Калории', 'kcal'],
  ['protein', 'Белки', 'g'],
  ['fat', 'Жиры', 'g'],
  ['carbs', 'Углеводы', 'g'],
  ['saturatedFat', 'Насыщенные жиры', 'g'],
  ['addedSugar', 'Добавленный сахар', 'g'],
  ['fiber', 'Клетчатка', 'g'],
  ['potassium', 'Калий', 'mg'],
  ['leucine', 'Лейцин', 'g'],
];

const SECTIONS = [
  ['breakfast', 'Завтрак'],
  ['lunch', 'Обед'],
  ['dinner', 'Ужин'],
  ['snack', 'Перекус'],
] as const;

/** What a fresh install holds. */
export const DEFAULTS: { [C in Collection]: readonly Records[C][] } = {
  nutrients: BUILT_IN_NUTRIENTS.map(([id, name, unit], order) => ({
    id,
    name,
    unit,
    builtin: true,
    visible: true,
    order,
  })),
  foods: [],
  templates: [],
  sections: SECTIONS.map(([id, name], order) => ({ id, name, order })),
  days: [],
  entries: [],
  dayTypeLimits: DAY_TYPES.map((dayType) => ({ dayType, limits: {} })),
  weekdayRules: WEEKDAYS.map((weekday) => ({ weekday, dayType: 'regular' })),
  limitHistory: [],
  planEntries: [],
  settings: [{ autoFill: false, schemaVersion: SCHEMA_VERSION }],
  device: [{}],
};

export const DEFAULT_GRAMS = 100;
