import { mergeLimits } from './mergeLimits';
import { resolveDay, resolveEntry, resolveFood, withoutDismissed } from './mergeRecords';
import { replacePatch } from './replace';
import { translated } from './translate';
import { byName, withUniqueNames } from './uniqueNames';
import { importable } from './write';
import type { CommandContext } from '../commands/command';
import { historyRow } from '../commands/limits';
import { nutrientIdentity } from '../commands/nutrients';
import { timeOf } from '../lib/dates';
import { nextOrder, sameData } from '../lib/objects';
import { refuse } from '../lib/refusal';
import { forEach, type Work } from '../lib/scheduler';
import { BOUNDS } from '../model/bounds';
import { DEFAULTS } from '../model/defaults';
import { applyPatch, contentsOf, keyOf, type Diary, type Patch } from '../model/diary';
import { orderedNutrients } from '../model/measures';
import type { Contents, ExportedCollection, Nutrient, Records, Section, Stamped } from '../model/records';
import { validateRecord } from '../model/schemas';
import { cellsOf, differingCells, existsAmong } from '../nutrition/limitCells';
import { historyInOrder } from '../nutrition/limitHistory';
import { currentLimits } from '../nutrition/limits';

/** Untouched defaults lose to everything, and a record with no stamp to any that has one. */
function age<C extends ExportedCollection>(collection: C, record: Records[C]): number {
  const { updatedAt } = record as Stamped;
  const isDefault = !updatedAt && DEFAULTS[collection].some((preset) => sameData(preset, record));
  return isDefault ? -Infinity : timeOf(updatedAt);
}

/** Both sides' records. Of a pair, the newer by default, and on a tie the local one. */
function* united<C extends ExportedCollection>(
  collection: C,
  local: readonly Records[C][],
  incoming: readonly Records[C][],
  resolve = (ours: Records[C], theirs: Records[C]) => (age(collection, theirs) > age(collection, ours) ? theirs : ours),
): Work<Records[C][]> {
  const merged = new Map<string, Records[C]>();
  yield* forEach(local.concat(incoming), (record) => {
    const key = keyOf(collection, record);
    const ours = merged.get(key);
    merged.set(key, ours ? resolve(ours, record) : record);
  });
  return [...merged.values()];
}

/** Two nutrients that take the same value from the reference are one, however they were renamed. */
const takeSameValue = (a: Nutrient | Section, b: Nutrient | Section) =>
  'unit' in a && 'unit' in b && a.referenceKey !== undefined && a.referenceKey === b.referenceKey && a.unit === b.unit;

/** Merges nutrients or sections. A new one that has a known one's identity becomes that one. */
function* mergeAlike<C extends 'nutrients' | 'sections'>(
  collection: C,
  local: readonly Records[C][],
  incoming: readonly Records[C][],
  identity: (record: Records[C]) => string,
) {
  const localIds = new Set(local.map(({ id }) => id));
  const shared = incoming.filter(({ id }) => localIds.has(id));
  const records = withUniqueNames(yield* united(collection, local, shared), local, identity);
  const aliases = new Map<string, string>();
  for (const record of incoming.filter(({ id }) => !localIds.has(id))) {
    const twin = records.find((known) => identity(known) === identity(record) || takeSameValue(known, record));
    const crowded = records.some(({ order }) => order === record.order);
    if (twin) aliases.set(record.id, twin.id);
    else records.push(crowded ? { ...record, order: nextOrder(records) } : record);
  }
  return { records, rename: (id: string) => aliases.get(id) ?? id };
}

/** Records the merged limits, unless the history already ends with them. */
function historyPatch(merged: Diary, context: CommandContext): Patch {
  const limits = currentLimits(merged);
  const latest = historyInOrder(merged.limitHistory).at(-1) ?? DEFAULTS;
  const row = historyRow(merged, limits, context);
  const unlisted = differingCells(cellsOf(latest), cellsOf(limits)).filter(
    existsAmong(orderedNutrients(merged.nutrients)),
  );
  if (unlisted.length === 0 && !row.changed?.length) return [];
  return [{ collection: 'limitHistory', after: validateRecord('limitHistory', row) }];
}

export function* mergePatch(diary: Diary, file: Contents, context: CommandContext): Work<Patch> {
  const local = importable(contentsOf(diary));
  const nutrients = yield* mergeAlike('nutrients', local.nutrients, file.nutrients, nutrientIdentity);
  const sections = yield* mergeAlike('sections', local.sections, file.sections, byName);
  if (nutrients.records.length > BOUNDS.nutrients) refuse(`Вместе получится больше ${BOUNDS.nutrients} нутриентов`);
  if (sections.records.length > BOUNDS.sections) refuse(`Вместе получится больше ${BOUNDS.sections} разделов`);

  const incoming = yield* translated(file, nutrients.rename, sections.rename);
  const known = { ours: idsOf(local.nutrients), theirs: idsOf(incoming.nutrients) };
  const foods = yield* united('foods', local.foods, incoming.foods, resolveFood(known));
  const days = yield* united('days', local.days, incoming.days, resolveDay);
  const entries = yield* united('entries', local.entries, incoming.entries, resolveEntry(known, foods));
  const patch = yield* replacePatch(diary, {
    nutrients: nutrients.records,
    sections: sections.records,
    foods: withUniqueNames(foods, local.foods, byName),
    templates: withUniqueNames(
      yield* united('templates', local.templates, incoming.templates),
      local.templates,
      byName,
    ),
    days,
    entries: withoutDismissed(entries, days),
    ...mergeLimits(local, incoming),
    planEntries: yield* united('planEntries', local.planEntries, incoming.planEntries),
    settings: yield* united('settings', local.settings, incoming.settings),
  });
  const aboutLimits = patch.filter(({ collection }) => collection !== 'entries' && collection !== 'foods');
  return patch.concat(historyPatch(applyPatch(diary, aboutLimits), context));
}

const idsOf = (records: readonly { id: string }[]) => new Set(records.map(({ id }) => id));
