import { within, type Range } from './bounds';
import type { ById } from './records';
import { formatExact } from '../lib/numbers';
import { isObject } from '../lib/objects';

/**
 * Checks a raw value and returns its clean form, or throws `SchemaError`. These run on every record at launch
 * and on import, where yup is too slow on Hermes.
 */
export type Validator<T> = (raw: unknown) => T;

export class SchemaError extends Error {
  /** From the record down to the wrong field. */
  readonly path: string[] = [];
}

export function invalid(raw: unknown, expected: string): never {
  throw new SchemaError(raw === undefined || raw === null ? 'нет значения' : expected);
}

export const check =
  <T>(fits: (raw: unknown) => boolean, expected: string): Validator<T> =>
  (raw) =>
    fits(raw) ? (raw as T) : invalid(raw, expected);

function at<T>(step: string | number, read: Validator<T>, raw: unknown): T {
  try {
    return read(raw);
  } catch (error) {
    if (error instanceof SchemaError) error.path.unshift(String(step));
    throw error;
  }
}

export const rangeText = ({ min, max }: Range): string => `от ${formatExact(min)} до ${formatExact(max)}`;

export const boolean = check<boolean>((raw) => typeof raw === 'boolean', 'нужно «да» или «нет»');

export const numberIn = (range: Range) =>
  check<number>((raw) => typeof raw === 'number' && within(raw, range), `нужно число ${rangeText(range)}`);

export const oneOf = <T>(values: readonly T[]) => check<T>((raw) => values.includes(raw as T), 'недопустимое значение');

export const optional =
  <T>(read: Validator<T>): Validator<T | undefined> =>
  (raw) =>
    raw === undefined || raw === null ? undefined : read(raw);

export const orElse =
  <T>(read: Validator<T>, fallback: T): Validator<T> =>
  (raw) =>
    read(raw ?? fallback);

const anObject = check<Record<string, unknown>>(isObject, 'нужен набор полей');

export function listOf<T>(read: Validator<T>, most: number): Validator<T[]> {
  const aList = check<unknown[]>((raw) => Array.isArray(raw) && raw.length <= most, `нужен список не длиннее ${most}`);
  return (raw) => aList(raw).map((item, index) => at(index + 1, read, item));
}

/** A map by id. A `null` value is the same as an absent one. */
export function mapOf<T>(readId: Validator<string>, read: Validator<T>, most: number): Validator<ById<T>> {
  return (raw) => {
    const map = anObject(raw);
    const ids = Object.keys(map).filter((id) => map[id] !== null && map[id] !== undefined);
    if (ids.length > most) throw new SchemaError(`значений больше ${most}`);
    return Object.fromEntries(ids.map((id) => [readId(id), at(id, read, map[id])]));
  };
}

/** An object with exactly these fields: unknown keys and empty optional ones are dropped. */
export function objectOf<T>(fields: { [K in keyof T]-?: Validator<T[K]> }): Validator<T> {
  const readers = Object.entries<Validator<unknown>>(fields);
  return (raw) => {
    const source = anObject(raw);
    const clean: Record<string, unknown> = {};
    for (const [key, read] of readers) {
      const value = at(key, read, source[key]);
      if (value !== undefined) clean[key] = value;
    }
    return clean as T;
  };
}

export function where<T>(read: Validator<T>, holds: (value: T) => boolean, message: string): Validator<T> {
  return (raw) => {
    const value = read(raw);
    if (!holds(value)) throw new SchemaError(message);
    return value;
  };
}
