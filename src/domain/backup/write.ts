import { type Timestamp } from '../lib/dates';
import { BATCH, type Work } from '../lib/scheduler';
import { contentsOf, settingsOf, type Diary } from '../model/diary';
import { SCHEMA_VERSION } from '../model/migrations';
import { EXPORTED_COLLECTIONS, type Contents, type Entry } from '../model/records';
import { withLostSections } from '../model/sections';

/** A page restored from an older copy can hold an entry that has since moved to another month. */
function withDistinctIds(entries: readonly Entry[]): Entry[] {
  const seen = new Set<string>();
  return entries.map((entry) => {
    const id = seen.has(entry.id) ? `${entry.date}:${entry.id}` : entry.id;
    seen.add(id);
    return id === entry.id ? entry : { ...entry, id };
  });
}

/** Even a diary that has lost a page gives a file that can be imported. */
export function importable(contents: Contents): Contents {
  const sections = withLostSections(contents.sections, [...contents.entries, ...contents.planEntries]);
  return { ...contents, sections, entries: withDistinctIds(contents.entries) };
}

/** The backup file's text, one record a line. */
export function* writeBackup(diary: Diary, exportedAt: Timestamp): Work<string> {
  const contents = importable(contentsOf(diary));
  const lists = EXPORTED_COLLECTIONS.filter((collection) => collection !== 'settings');
  const total = lists.reduce((sum, collection) => sum + contents[collection].length, 0);
  const pieces = [`{\n"schemaVersion": ${SCHEMA_VERSION},\n"exportedAt": ${JSON.stringify(exportedAt)}`];
  let done = 0;
  for (const collection of lists) {
    const records = contents[collection];
    pieces.push(`,\n"${collection}": [`);
    for (let start = 0; start < records.length; start += BATCH) {
      const lines = records.slice(start, start + BATCH).map((record) => JSON.stringify(record));
      pieces.push(start > 0 ? ',\n' : '\n', lines.join(',\n'));
      done += lines.length;
      yield done / total;
    }
    pieces.push('\n]');
  }
  pieces.push(`,\n"settings": ${JSON.stringify(settingsOf(diary))}\n}\n`);
  return pieces.join('');
}
