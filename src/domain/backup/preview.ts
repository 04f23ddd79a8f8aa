import { formatFigure } from '../lib/numbers';
import { sameData } from '../lib/objects';
import { forEach, type Work } from '../lib/scheduler';
import { DEFAULTS } from '../model/defaults';
import { keyOf, recordsOf, type Diary } from '../model/diary';
import {
  EXPORTED_COLLECTIONS,
  type AnyRecord,
  type Collection,
  type Contents,
  type DiaryDay,
  type ExportedCollection,
  type Records,
} from '../model/records';
import { COLLECTION_NAMES } from '../text/labels';

const COUNTED: readonly ExportedCollection[] = [
  'entries',
  'foods',
  'templates',
  'planEntries',
  'limitHistory',
  'nutrients',
  'sections',
];

export const importCounts = (diary: Diary, contents: Contents) =>
  COUNTED.map((collection) => ({
    name: COLLECTION_NAMES[collection],
    inFile: contents[collection].length,
    here: recordsOf(diary, collection).length,
  }));

/** What becoming other contents would cost a diary, in one collection. */
export interface Loss {
  collection: ExportedCollection;
  removed: number;
  /** Records that would stay, but not as they are now. */
  changed: number;
}

/** What a user would notice of a record. Of a day that is its type, and stamps do not count. */
function substance(collection: ExportedCollection, record: AnyRecord | undefined): unknown {
  if (collection === 'days') return (record as DiaryDay | undefined)?.dayType;
  return record && { ...record, updatedAt: undefined, changed: undefined };
}

export function* lossesFromReplacing(diary: Diary, contents: Contents): Work<Loss[]> {
  const losses: Loss[] = [];
  for (const collection of EXPORTED_COLLECTIONS) {
    const incoming = new Map<string, AnyRecord>();
    const loss = { collection, removed: 0, changed: 0 };
    yield* forEach<Records[ExportedCollection]>(contents[collection], (record) =>
      incoming.set(keyOf(collection, record), record),
    );
    yield* forEach(recordsOf(diary, collection), (record) => {
      const other = incoming.get(keyOf(collection, record));
      if (sameData(substance(collection, record), substance(collection, other))) return;
      const isDefault = DEFAULTS[collection].some((preset) => sameData(preset, record));
      if (!other && collection !== 'days') loss.removed++;
      else if (!isDefault) loss.changed++;
    });
    if (loss.removed + loss.changed > 0) losses.push(loss);
  }
  return losses;
}

const LOSS_NAMES: Record<Collection, string> = { ...COLLECTION_NAMES, days: 'Типы дней' };

/** «Будет удалено: записи — 2.» and the like, one sentence for each kind of loss. */
export function lossSentences(losses: readonly Loss[]): string[] {
  const sentence = (lead: string, kind: 'removed' | 'changed') => {
    const parts = losses
      .filter((loss) => loss[kind] > 0)
      .map((loss) => `${LOSS_NAMES[loss.collection].toLowerCase()} — ${formatFigure(loss[kind])}`);
    return parts.length > 0 ? [`${lead}: ${parts.join(', ')}.`] : [];
  };
  return [...sentence('Будет удалено', 'removed'), ...sentence('Пропадут нынешние версии', 'changed')];
}
