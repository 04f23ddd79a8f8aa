import { foldName, freeName } from './names';
import type { Placed, Section } from './records';
import { nextOrder } from '../lib/objects';

/** Stand-ins for sections that rows name but that were lost with a damaged page, so that no row is hidden. */
export function withLostSections(sections: readonly Section[], rows: readonly Placed[]): readonly Section[] {
  const known = new Set(sections.map((section) => section.id));
  const all = [...sections];
  for (const { sectionId } of rows) {
    if (known.has(sectionId)) continue;
    known.add(sectionId);
    const name = freeName('Без раздела', (taken) => isSectionNameTaken(all, taken));
    all.push({ id: sectionId, name, order: nextOrder(all) });
  }
  return all.length === sections.length ? sections : all;
}

export const isSectionNameTaken = (sections: readonly Section[], name: string, exceptId?: string): boolean =>
  sections.some((section) => section.id !== exceptId && foldName(section.name) === foldName(name));

export const inSection = <R extends Placed>(rows: readonly R[], sectionId: string): R[] =>
  rows.filter((row) => row.sectionId === sectionId);
