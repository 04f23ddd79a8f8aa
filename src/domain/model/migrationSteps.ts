import { BOUNDS } from './bounds';
import type { Collection } from './records';
import { referenceKeyFor } from './referenceNutrients';
import { within } from '../lib/numbers';
import { isObject } from '../lib/objects';

type RawRecord = Record<string, unknown>;

export interface MigrationStep {
  /** Collections that older data does not have. They start with their defaults. */
  adds?: readonly Collection[];
  /** How a record of each collection changes. It has not been validated yet. */
  upgrades?: Partial<Record<Collection, (record: RawRecord) => RawRecord>>;
}

/** A custom nutrient that the reference knows by its name takes its values from now on. */
function linkedToReference(nutrient: RawRecord): RawRecord {
  const { name, unit, builtin, referenceKey } = nutrient;
  if (builtin || typeof name !== 'string') return nutrient;
  return { ...nutrient, referenceKey: referenceKey ?? referenceKeyFor(name, unit) };
}

/**
 * Up to version 3, a food with no usual portion held 100 g, which was offered as one piece or slice, and a copy
 * from the reference held its unit's weight.
 */
function withAutoPortion(food: RawRecord): RawRecord {
  const unit = isObject(food.unit) ? food.unit : undefined;
  const held = food.defaultGrams ?? 100;
  const offered = held === 100 && (unit?.kind === 'piece' || unit?.kind === 'slice') ? unit.grams : held;
  const isAuto = offered === (unit ? unit.grams : 100) && typeof offered === 'number' && within(offered, BOUNDS.grams);
  return isAuto ? { ...food, defaultGrams: offered, autoPortion: true } : food;
}

/** The first step turns version 1 into version 2, and so on. Adding a step raises the version. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [
  {
    // A day's one stamp stood for its type and its marks alike. Where it has a type, that is the type's stamp.
    upgrades: { days: (day) => (day.dayType ? { typeChangedAt: day.updatedAt, ...day } : day) },
  },
  { upgrades: { nutrients: linkedToReference } },
  // The reference has gained salt.
  { upgrades: { nutrients: linkedToReference, foods: withAutoPortion } },
];
