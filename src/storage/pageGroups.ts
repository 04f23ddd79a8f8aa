import { subjectOf, type Change } from '../domain/model/diary';
import { isDated, monthOfRecord, partOf, type Part } from '../domain/model/partitions';
import { COLLECTIONS, type Collection, type IsoMonth } from '../domain/model/records';

/** A run of pages: a whole collection (`foods`), or one month of a dated one (`entries/2027-01`). */
export type Shelf = string;

export const shelfName = (collection: Collection, month?: IsoMonth): Shelf =>
  month ? `${collection}/${month}` : collection;

export const collectionOf = (shelf: Shelf) => shelf.split('/')[0] as Collection;
export const monthOfShelf = (shelf: Shelf): IsoMonth | undefined => shelf.split('/')[1];
export const partOfShelf = (shelf: Shelf): Part => partOf(collectionOf(shelf), monthOfShelf(shelf));

export const shelfOfChange = (change: Change): Shelf =>
  shelfName(change.collection, monthOfRecord(change.collection, subjectOf(change)));

export const UNDATED_SHELVES: readonly Shelf[] = COLLECTIONS.filter((collection) => !isDated(collection));

/** The first page has the shelf's own name, so a small collection sits under the key that names it. */
export const pageKey = (shelf: Shelf, index: number): string => (index === 0 ? shelf : `${shelf}/${index}`);
