import { DEFAULTS } from './defaults';
import {
  COLLECTIONS,
  EXPORTED_COLLECTIONS,
  type Collection,
  type Contents,
  type Device,
  type Entry,
  type ExportedCollection,
  type Records,
  type Section,
  type Settings,
} from './records';
import { type IsoDate } from '../lib/dates';
import { byOrder, cached, groupBy } from '../lib/objects';

type Table<C extends Collection> = ReadonlyMap<string, Records[C]>;
type Tabled = Exclude<Collection, 'entries'>;

/** Immutable, so that an unchanged table or day keeps its identity and whatever is cached for it. */
export type Diary = { readonly [C in Tabled]: Table<C> } & {
  readonly entries: ReadonlyMap<IsoDate, readonly Entry[]>;
};

/** One record added, replaced or removed. A replaced entry keeps its date; a move is two changes. */
export interface Change<C extends Collection = Collection> {
  collection: C;
  before?: Records[C];
  after?: Records[C];
}
export type Patch = readonly Change[];

const ONLY = 'only';
const byId = (record: { id: string }) => record.id;

const KEYS: { [C in Collection]: (record: Records[C]) => string } = {
  nutrients: byId,
  foods: byId,
  templates: byId,
  sections: byId,
  days: (day) => day.date,
  entries: byId,
  dayTypeLimits: (row) => row.dayType,
  weekdayRules: (rule) => String(rule.weekday),
  limitHistory: byId,
  planEntries: byId,
  settings: () => ONLY,
  device: () => ONLY,
};

export const keyOf = <C extends Collection>(collection: C, record: Records[C]): string => KEYS[collection](record);
export const subjectOf = <C extends Collection>(change: Change<C>) => (change.after ?? change.before) as Records[C];
export const keyOfChange = (change: Change): string => keyOf(change.collection, subjectOf(change));

export const additions = <C extends Collection>(collection: C, records: readonly Records[C][]): Change<C>[] =>
  records.map((after) => ({ collection, after }));

export const joinPatches = (patches: readonly Patch[]): Patch => ([] as Change[]).concat(...patches);

export const inverse = (patch: Patch): Patch =>
  patch.map(({ collection, before, after }) => ({ collection, before: after, after: before })).reverse();

function changed<T>(table: Map<string, T>, changes: Patch): Map<string, T> {
  changes.forEach(({ collection, before, after }) => {
    if (after) table.set(keyOf(collection, after), after as T);
    else if (before) table.delete(keyOf(collection, before));
  });
  return table;
}

function changedEntries(entries: Diary['entries'], changes: Patch): Diary['entries'] {
  const days = new Map(entries);
  for (const [date, ofDay] of groupBy(changes, (change) => (subjectOf(change) as Entry).date)) {
    const day = changed(new Map(days.get(date)?.map((entry) => [entry.id, entry])), ofDay);
    if (day.size > 0) days.set(date, [...day.values()].sort(byOrder));
    else days.delete(date);
  }
  return days;
}

export function applyPatch(diary: Diary, patch: Patch): Diary {
  const next: Record<Collection, unknown> = { ...diary };
  for (const [collection, changes] of groupBy(patch, (change) => change.collection)) {
    next[collection] =
      collection === 'entries'
        ? changedEntries(diary.entries, changes)
        : changed(new Map<string, unknown>(diary[collection]), changes);
  }
  return next as Diary;
}

const NO_ENTRIES: readonly Entry[] = [];
export const entriesOn = (diary: Pick<Diary, 'entries'>, date: IsoDate): readonly Entry[] =>
  diary.entries.get(date) ?? NO_ENTRIES;

export function recordsOf<C extends Collection>(diary: Diary, collection: C): Records[C][] {
  if (collection !== 'entries') return [...diary[collection].values()] as Records[C][];
  return [...diary.entries.keys()].sort().flatMap((date) => entriesOn(diary, date)) as Records[C][];
}

/** The stored record with the same key. An entry is looked for on its own date. */
export function counterpart<C extends Collection>(diary: Diary, collection: C, record: Records[C]) {
  const key = keyOf(collection, record);
  const found =
    collection === 'entries'
      ? entriesOn(diary, (record as Entry).date).find((entry) => entry.id === key)
      : diary[collection].get(key);
  return found as Records[C] | undefined;
}

export const buildContents = (list: <C extends ExportedCollection>(collection: C) => readonly Records[C][]) =>
  Object.fromEntries(EXPORTED_COLLECTIONS.map((collection) => [collection, list(collection)])) as Contents;

export const contentsOf = (diary: Diary): Contents => buildContents((collection) => recordsOf(diary, collection));

export const BLANK_DIARY = Object.fromEntries(
  COLLECTIONS.map((collection) => [collection, new Map()]),
) as unknown as Diary;

/** The built-in records that a list lacks. Sections can be deleted, so they return only when none is left. */
export function absentDefaults<C extends Collection>(collection: C, records: readonly Records[C][]) {
  const defaults: readonly Records[C][] = DEFAULTS[collection];
  if (collection === 'sections' && records.length > 0) return [];
  return defaults.filter(
    (preset) => !records.some((record) => keyOf(collection, record) === keyOf(collection, preset)),
  );
}

export const FRESH_DIARY = applyPatch(
  BLANK_DIARY,
  COLLECTIONS.flatMap((collection) => additions(collection, DEFAULTS[collection])),
);

export const settingsOf = (diary: Pick<Diary, 'settings'>) => diary.settings.get(ONLY) as Settings;
export const deviceOf = (diary: Pick<Diary, 'device'>) => diary.device.get(ONLY) as Device;

export const orderedSections = cached((sections: Diary['sections']): readonly Section[] =>
  [...sections.values()].sort(byOrder),
);
