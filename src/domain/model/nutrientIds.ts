import { type Collection, type Records } from './records';
import { type ById } from '../lib/objects';

/** Gives a nutrient id's new id, or `undefined` to drop its values. */
type Rename = (id: string) => string | undefined;

const touches = (ids: readonly string[], rename: Rename) => ids.some((id) => rename(id) !== id);

function rekeyed<T>(map: ById<T>, rename: Rename): ById<T> {
  if (!touches(Object.keys(map), rename)) return map;
  return Object.fromEntries(
    Object.entries(map).flatMap(([id, value]) => {
      const renamed = rename(id);
      return renamed === undefined ? [] : [[renamed, value]];
    }),
  );
}

function relisted(ids: readonly string[] | undefined, rename: Rename) {
  if (!ids || !touches(ids, rename)) return ids;
  const renamed = [...new Set(ids.flatMap((id) => rename(id) ?? []))];
  return renamed.length > 0 ? renamed : undefined;
}

/** The same record where no field differs, so that callers can tell by identity what was touched. */
function updated<T extends object>(record: T, fields: Partial<T>): T {
  const keys = (Object.keys(fields) as (keyof T)[]).filter((key) => fields[key] !== record[key]);
  if (keys.length === 0) return record;
  const next = { ...record };
  for (const key of keys) {
    if (fields[key] === undefined) delete next[key];
    else next[key] = fields[key];
  }
  return next;
}

export const NUTRIENT_HOLDERS = ['foods', 'entries', 'dayTypeLimits', 'weekdayRules'] as const satisfies Collection[];
type Holder = (typeof NUTRIENT_HOLDERS)[number];

const RENAMERS: { [C in Holder]: (record: Records[C], rename: Rename) => Records[C] } = {
  foods: (food, rename) => updated(food, { per100: rekeyed(food.per100, rename), typed: relisted(food.typed, rename) }),
  entries: (entry, rename) =>
    updated(entry, { nutrients: rekeyed(entry.nutrients, rename), partial: relisted(entry.partial, rename) }),
  dayTypeLimits: (row, rename) => updated(row, { limits: rekeyed(row.limits, rename) }),
  weekdayRules: (rule, rename) => updated(rule, { override: rule.override && rekeyed(rule.override, rename) }),
};

/** Renames or drops nutrient ids wherever a record holds them: for merging and for deleting a nutrient. */
export const withNutrientIds = <C extends Holder>(collection: C, record: Records[C], rename: Rename): Records[C] =>
  RENAMERS[collection](record, rename);
