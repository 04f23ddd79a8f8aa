import { MIGRATION_STEPS } from './migrationSteps';
import type { Collection } from './records';
import { isObject } from '../lib/objects';

export const SCHEMA_VERSION = MIGRATION_STEPS.length + 1;

export const isVersion = (value: unknown): value is number => Number.isInteger(value) && (value as number) >= 1;

const stepsAfter = (version: number) => MIGRATION_STEPS.slice(version - 1);

export const existedIn = (version: number, collection: Collection): boolean =>
  !stepsAfter(version).some((step) => step.adds?.includes(collection));

/** Brings raw records up to date. Stored pages and backup files both pass through here. */
export function migrate(collection: Collection, records: unknown[], version: number): unknown[] {
  let migrated = records;
  for (const step of stepsAfter(version)) {
    const upgrade = step.upgrades?.[collection];
    if (upgrade) migrated = migrated.map((record) => (isObject(record) ? upgrade(record) : record));
  }
  return migrated;
}
