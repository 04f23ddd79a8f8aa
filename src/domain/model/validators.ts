import { formatExact, within, type Range } from '../lib/numbers';
import { isObject, type ById } from '../lib/objects';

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

/** A map by id. A `null` value is the same as an absent one. A map that is clean already is not copied. */
export function mapOf<T>(readId: Validator<string>, read: Validator<T>, most: number): Validator<ById<T>> {
  return (raw) => {
    const map = anObject(raw);
    const ids = Object.keys(map);
    let isClean = true;
    let count = 0;
    for (const id of ids) {
      const value = map[id];
      const isAbsent = value === null || value === undefined;
      if (!isAbsent && ++count > most) throw new SchemaError(`значений больше ${most}`);
      if (isAbsent || at(readId(id), read, value) !== value) isClean = false;
    }
    if (isClean) return map as ById<T>;
    return Object.fromEntries(
      ids.flatMap((id) => (map[id] === null || map[id] === undefined ? [] : [[id, read(map[id])]])),
    );
  };
}

/** An object with exactly these fields: unknown keys and empty optional ones are dropped. A clean one is not copied. */
export function objectOf<T>(fields: { [K in keyof T]-?: Validator<T[K]> }): Validator<T> {
  const keys = Object.keys(fields);
  const validators = Object.values<Validator<unknown>>(fields);

  function cleanCopy(source: Record<string, unknown>): T {
    const values = keys.map((key, index) => [key, at(key, validators[index] as Validator<unknown>, source[key])]);
    return Object.fromEntries(values.filter(([, value]) => value !== undefined)) as T;
  }

  return (raw) => {
    const source = anObject(raw);
    let present = 0;
    for (let index = 0; index < keys.length; index++) {
      const key = keys[index] as string;
      const value = source[key];
      if (at(key, validators[index] as Validator<unknown>, value) !== value) return cleanCopy(source);
      if (value !== undefined) present++;
    }
    return present === Object.keys(source).length ? (source as T) : cleanCopy(source);
  };
}

export function where<T>(read: Validator<T>, holds: (value: T) => boolean, message: string): Validator<T> {
  return (raw) => {
    const value = read(raw);
    if (!holds(value)) throw new SchemaError(message);
    return value;
  };
}
