import { keyOf, recordsOf, type Diary } from '../model/diary';
import type { Contents, ExportedCollection } from '../model/records';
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

export interface PreviewRow {
  name: string;
  inFile: number;
  here: number;
  /** Records that only this diary has, which Replace would remove. */
  removed: number;
}

export const importPreview = (diary: Diary, contents: Contents): PreviewRow[] =>
  COUNTED.map((collection) => {
    const incoming = new Set(contents[collection].map((record) => keyOf(collection, record)));
    const local = recordsOf(diary, collection);
    return {
      name: COLLECTION_NAMES[collection],
      inFile: incoming.size,
      here: local.length,
      removed: local.filter((record) => !incoming.has(keyOf(collection, record))).length,
    };
  });
