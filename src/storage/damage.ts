import { collectionOf, monthOfGroup, partitionOfGroup, type PageGroup } from './pageGroups';
import { formatMonth } from '../domain/lib/dates';
import { CORE, type Partition } from '../domain/model/partitions';
import { COLLECTION_NAMES } from '../domain/text/labels';

/** A stored key that could not be taken as it is. Its partition is read-only until the user decides what to do. */
export interface Damage {
  key: string;
  kind: 'malformed' | 'missing' | 'unreadable';
  /** Absent for the keys that describe the diary. */
  group?: PageGroup;
  /** A malformed value's text. */
  text?: string;
  /** The second copy has this page. */
  inCopy?: boolean;
}

export function damageOf(key: string, text: string | null | undefined, group?: PageGroup): Damage {
  if (typeof text === 'string') return { key, group, kind: 'malformed', text };
  return { key, group, kind: text === null ? 'missing' : 'unreadable' };
}

export const partitionOfDamage = ({ group }: Damage): Partition => (group ? partitionOfGroup(group) : CORE);

const CAUSES = { malformed: 'данные повреждены', missing: 'данные пропали', unreadable: 'не удалось прочитать' };

export function damageText({ group, kind }: Damage): string {
  if (!group) return `Служебные сведения: ${CAUSES[kind]}`;
  const month = monthOfGroup(group);
  const period = month ? ` за ${formatMonth(month).toLowerCase()}` : '';
  return `${COLLECTION_NAMES[collectionOf(group)]}${period}: ${CAUSES[kind]}`;
}
