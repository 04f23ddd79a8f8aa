import type { Collection } from './records';

type Migration = (collection: Collection, records: unknown[]) => unknown[];

/** The first step turns version 1 into version 2, and so on. Adding a step raises the version. */
const MIGRATIONS: readonly Migration[] = [];

export const SCHEMA_VERSION = MIGRATIONS.length + 1;

export const isVersion = (value: unknown): value is number => Number.isInteger(value) && (value as number) >= 1;

/** Brings raw records up to date. Stored pages and backup files both pass through here. */
export const migrate = (collection: Collection, records: unknown[], version: number): unknown[] =>
  MIGRATIONS.slice(version - 1).reduce((older, step) => step(collection, older), records);
