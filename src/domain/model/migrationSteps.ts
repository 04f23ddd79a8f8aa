import type { Collection } from './records';
import { referenceKeyFor } from './referenceNutrients';

type RawRecord = Record<string, unknown>;

export interface MigrationStep {
  /** Collections that older data does not have. They start with their defaults. */
  adds?: readonly Collection[];
  /** How a record of each collection changes. It has not been validated yet. */
  upgrades?: Partial<Record<Collection, (record: RawRecord) => RawRecord>>;
}

/** The first step turns version 1 into version 2, and so on. Adding a step raises the version. */
export const MIGRATION_STEPS: readonly MigrationStep[] = [
  {
    // A day's one stamp stood for its type and its marks alike. Where it has a type, that is the type's stamp.
    upgrades: { days: (day) => (day.dayType ? { typeChangedAt: day.updatedAt, ...day } : day) },
  },
  {
    // A custom nutrient that the reference knows by its name takes its values from now on.
    upgrades: {
      nutrients(nutrient) {
        const { name, unit, builtin } = nutrient;
        return builtin || typeof name !== 'string'
          ? nutrient
          : { referenceKey: referenceKeyFor(name, unit), ...nutrient };
      },
    },
  },
];
