import { replacePatch } from './replace';
import { byName, withUniqueNames } from './uniqueNames';
import type { CommandContext } from '../commands/command';
import { historyRow } from '../commands/limits';
import { nutrientIdentity } from '../commands/nutrients';
import { timeOf } from '../lib/dates';
import { nextOrder, own, sameData } from '../lib/objects';
import { refuse } from '../lib/refusal';
import { forEach, type Work } from '../lib/scheduler';
import { BOUNDS } from '../model/bounds';
import { DEFAULTS } from '../model/defaults';
import { applyPatch, contentsOf, keyOf, type Diary, type Patch } from '../model/diary';
import { withNutrientIds } from '../model/nutrientIds';
import {
  DAY_TYPES,
  WEEKDAYS,
  type ById,
  type Contents,
  type DiaryDay,
  type Entry,
  type ExportedCollection,
  type Limit,
  type LimitSet,
  type Records,
  type Stamped,
} from '../model/records';
import { validateRecord } from '../model/schemas';
import { currentLimits, historyInOrder, isSet, limitsOfType, overridesOf, usualDayType } from '../nutrition/limits';
import { measuresOf } from '../nutrition/measures';

/** Untouched defaults lose to everything, and a record with no stamp to any that has one. */
function age<C extends ExportedCollection>(collection: C, record: Records[C]): number {
  const { updatedAt } = record as Stamped;
  if (updatedAt) return timeOf(updatedAt);
  return DEFAULTS[collection].some((preset) => sameData(preset, record)) ? -Infinity : -Number.MAX_VALUE;
}

/** Both sides' records, the newer of each pair. On a tie the local one stays. */
function* newest<C extends ExportedCollection>(
  collection: C,
  local: readonly Records[C][],
  incoming: readonly Records[C][],
): Work<Records[C][]> {
  const merged = new Map<string, Records[C]>();
  yield* forEach(local.concat(incoming), (record) => {
    const key = keyOf(collection, record);
    const rival = merged.get(key);
    if (!rival || age(collection, record) > age(collection, rival)) merged.set(key, record);
  });
  return [...merged.values()];
}

/** Merges nutrients or sections. A new one that has a known one's identity becomes that one. */
function* mergeAlike<C extends 'nutrients' | 'sections'>(
  collection: C,
  local: readonly Records[C][],
  incoming: readonly Records[C][],
  identity: (record: Records[C]) => string,
) {
  const localIds = new Set(local.map(({ id }) => id));
  const shared = incoming.filter(({ id }) => localIds.has(id));
  const records = withUniqueNames(yield* newest(collection, local, shared), local, identity);
  const aliases = new Map<string, string>();
  for (const record of incoming.filter(({ id }) => !localIds.has(id))) {
    const twin = records.find((known) => identity(known) === identity(record));
    const crowded = records.some(({ order }) => order === record.order);
    if (twin) aliases.set(record.id, twin.id);
    else records.push(crowded ? { ...record, order: nextOrder(records) } : record);
  }
  return { records, rename: (id: string) => aliases.get(id) ?? id };
}

/** The file's records, speaking of this diary's nutrients and sections. */
function* translated(
  incoming: Contents,
  nutrient: (id: string) => string,
  section: (id: string) => string,
): Work<Contents> {
  const placed = <R extends { sectionId: string }>(row: R): R =>
    section(row.sectionId) === row.sectionId ? row : { ...row, sectionId: section(row.sectionId) };
  const limits = (set: LimitSet): LimitSet => ({
    dayTypeLimits: set.dayTypeLimits.map((row) => withNutrientIds('dayTypeLimits', row, nutrient)),
    weekdayRules: set.weekdayRules.map((rule) => withNutrientIds('weekdayRules', rule, nutrient)),
  });
  const entries: Entry[] = [];
  yield* forEach(incoming.entries, (entry) => entries.push(placed(withNutrientIds('entries', entry, nutrient))));
  return {
    ...incoming,
    ...limits(incoming),
    foods: incoming.foods.map((food) => withNutrientIds('foods', food, nutrient)),
    entries,
    planEntries: incoming.planEntries.map(placed),
    limitHistory: incoming.limitHistory.map((row) => ({
      ...row,
      ...limits(row),
      ...(row.nutrients && { nutrients: row.nutrients.map((label) => ({ ...label, id: nutrient(label.id) })) }),
    })),
  };
}

/** A day that either phone filled or emptied is not auto-filled again, whichever record wins. */
function withFillMarks(days: readonly DiaryDay[], both: readonly DiaryDay[]): DiaryDay[] {
  const filled = new Set(both.filter((day) => day.filledFromPlan).map((day) => day.date));
  const emptied = new Set(both.filter((day) => day.emptied).map((day) => day.date));
  return days.map((day) => ({
    ...day,
    filledFromPlan: filled.has(day.date),
    ...(emptied.has(day.date) && { emptied: true }),
  }));
}

/** What a set of limits says of the measures that exist, in a form that can be compared. */
function meaning(diary: Diary, set: LimitSet) {
  const pairs = (limits: ById<Limit>) => measuresOf(diary.nutrients).map(({ id }) => [own(limits, id)].filter(isSet));
  return [
    DAY_TYPES.map((dayType) => pairs(limitsOfType(set, dayType))),
    WEEKDAYS.map((weekday) => [usualDayType(set, weekday), pairs(overridesOf(set, weekday))]),
  ];
}

function historyPatch(merged: Diary, context: CommandContext): Patch {
  const limits = currentLimits(merged);
  const latest = historyInOrder(merged.limitHistory).at(-1) ?? DEFAULTS;
  if (sameData(meaning(merged, limits), meaning(merged, latest))) return [];
  return [{ collection: 'limitHistory', after: validateRecord('limitHistory', historyRow(merged, limits, context)) }];
}

export function* mergePatch(diary: Diary, file: Contents, context: CommandContext): Work<Patch> {
  const local = contentsOf(diary);
  const nutrients = yield* mergeAlike('nutrients', local.nutrients, file.nutrients, nutrientIdentity);
  const sections = yield* mergeAlike('sections', local.sections, file.sections, byName);
  if (nutrients.records.length > BOUNDS.nutrients) refuse(`Вместе получится больше ${BOUNDS.nutrients} нутриентов`);
  if (sections.records.length > BOUNDS.sections) refuse(`Вместе получится больше ${BOUNDS.sections} разделов`);

  const incoming = yield* translated(file, nutrients.rename, sections.rename);
  const merge = <C extends ExportedCollection>(collection: C) =>
    newest(collection, local[collection], incoming[collection]);
  const patch = yield* replacePatch(diary, {
    nutrients: nutrients.records,
    sections: sections.records,
    foods: withUniqueNames(yield* merge('foods'), local.foods, byName),
    templates: withUniqueNames(yield* merge('templates'), local.templates, byName),
    days: withFillMarks(yield* merge('days'), [...local.days, ...incoming.days]),
    entries: yield* merge('entries'),
    dayTypeLimits: yield* merge('dayTypeLimits'),
    weekdayRules: yield* merge('weekdayRules'),
    limitHistory: yield* merge('limitHistory'),
    planEntries: yield* merge('planEntries'),
    settings: yield* merge('settings'),
  });
  const ofLimits = patch.filter(({ collection }) => collection !== 'entries' && collection !== 'foods');
  return patch.concat(historyPatch(applyPatch(diary, ofLimits), context));
}
