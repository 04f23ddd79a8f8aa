import { BOUNDS } from './bounds';
import { cached } from '../lib/objects';

/** Ordinary letters and signs, with single spaces between words: nearly every name, and nothing to clean. */
const PLAIN = /^[!-~А-яЁё«»№]+(?: [!-~А-яЁё«»№]+)*$/;

/** A name as it is stored. */
export const cleanName = (text: string): string =>
  PLAIN.test(text)
    ? text
    : text
        .replace(/[\u200b\u2060\u00ad]/g, '')
        .replace(/\s+/g, ' ')
        .trim()
        .normalize('NFC');

/** A name as it is compared and searched. */
export const foldName = (text: string): string => cleanName(text).toLowerCase().replaceAll('ё', 'е');

/** In characters as people count them: an emoji is one, not two. */
export const fitsName = (name: string): boolean =>
  name.length <= BOUNDS.nameLength || (name.length <= BOUNDS.nameLength * 2 && [...name].length <= BOUNDS.nameLength);

/** «Гречка», or «Гречка (2)» and so on while that is taken. */
export function freeName(name: string, isTaken: (name: string) => boolean, firstCopy = 2): string {
  let candidate = name;
  for (let copy = firstCopy; isTaken(candidate); copy++) {
    const suffix = ` (${copy})`;
    const stem = [...name].slice(0, BOUNDS.nameLength - suffix.length).join('');
    candidate = stem.trimEnd() + suffix;
  }
  return candidate;
}

export const foldedNameOf = cached((record: { name: string }) => foldName(record.name));
