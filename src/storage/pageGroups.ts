import { isDate, type IsoMonth } from '../domain/lib/dates';
import { subjectOf, type Change } from '../domain/model/diary';
import { isDated, monthOfRecord, partitionOf, type Partition } from '../domain/model/partitions';
import { COLLECTIONS, type Collection } from '../domain/model/records';

/** A run of pages: a whole collection (`foods`), or one month of a dated one (`entries/2027-01`). */
export type PageGroup = string;

export const MOST_PAGES = 10_000;

export const groupName = (collection: Collection, month?: IsoMonth): PageGroup =>
  month ? `${collection}/${month}` : collection;

export const collectionOf = (group: PageGroup) => group.split('/')[0] as Collection;
export const monthOfGroup = (group: PageGroup): IsoMonth | undefined => group.split('/')[1];
export const partitionOfGroup = (group: PageGroup): Partition => partitionOf(collectionOf(group), monthOfGroup(group));

export const groupOfChange = (change: Change): PageGroup =>
  groupName(change.collection, monthOfRecord(change.collection, subjectOf(change)));

export const UNDATED_GROUPS: readonly PageGroup[] = COLLECTIONS.filter((collection) => !isDated(collection));

/** The first page has the group's own name, so a small collection sits under the key that names it. */
export const pageKey = (group: PageGroup, index: number): string => (index === 0 ? group : `${group}/${index}`);

/** The group and index that a key stands for, if it is a page's key. */
export function parsePageKey(key: string): { group: PageGroup; index: number } | undefined {
  const [name, ...rest] = key.split('/');
  const collection = COLLECTIONS.find((known) => known === name);
  if (!collection) return undefined;
  const month = isDated(collection) ? rest.shift() : undefined;
  if (isDated(collection) && !isDate(`${month}-01`)) return undefined;
  const group = groupName(collection, month);
  const index = Number(rest[0] ?? 0);
  return Number.isInteger(index) && index >= 0 && index < MOST_PAGES && pageKey(group, index) === key
    ? { group, index }
    : undefined;
}
