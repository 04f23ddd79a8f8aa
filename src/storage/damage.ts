import { collectionOf, monthOfShelf, partOfShelf, type Shelf } from './pageGroups';
import { formatMonth } from '../domain/lib/dates';
import { CORE, type Part } from '../domain/model/partitions';
import { COLLECTION_NAMES } from '../domain/text/labels';

/** A stored key that could not be taken as it is. Its part is read-only until the user decides what to do. */
export interface Trouble {
  key: string;
  kind: 'malformed' | 'missing' | 'unreadable';
  /** Absent for the keys that describe the diary. */
  shelf?: Shelf;
  /** A malformed value's text. */
  text?: string;
  /** The second copy has this page. */
  inCopy?: boolean;
}

export function troubleWith(key: string, text: string | null | undefined, shelf?: Shelf): Trouble {
  if (typeof text === 'string') return { key, shelf, kind: 'malformed', text };
  return { key, shelf, kind: text === null ? 'missing' : 'unreadable' };
}

export const partOfTrouble = ({ shelf }: Trouble): Part => (shelf ? partOfShelf(shelf) : CORE);

const CAUSES = { malformed: 'данные повреждены', missing: 'данные пропали', unreadable: 'не удалось прочитать' };

export function troubleText({ shelf, kind }: Trouble): string {
  if (!shelf) return `Служебные сведения: ${CAUSES[kind]}`;
  const month = monthOfShelf(shelf);
  const period = month ? ` за ${formatMonth(month).toLowerCase()}` : '';
  return `${COLLECTION_NAMES[collectionOf(shelf)]}${period}: ${CAUSES[kind]}`;
}
