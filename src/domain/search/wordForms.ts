import { stemmer } from '@orama/stemmers/russian';
import { distance } from 'fastest-levenshtein';

import { once } from '../lib/objects';

/** Everyday words for one thing that no stemmer joins. */
const SYNONYMS = [
  'картофель картошка картофельный',
  'курица куриный кура цыпленок',
  'яйцо яиц яичный',
  'гречка греча гречневый',
  'овсянка овсяный геркулес',
  'манка манный',
  'перловка перловый',
  'помидор томат',
  'морковь морковка',
  'сельдь селедка',
  'говядина говяжий',
  'свинина свиной',
  'индейка индюшиный',
  'макароны паста',
  'вареный отварной',
  'подсолнечный растительный',
];

/** Without the vowel that «огурец» loses in «огурцы», which the stemmer leaves in. */
const stemOf = (word: string): string => stemmer(word).replace(/(.{3})[ео]([цк])$/, '$1$2');

/** «Печёный» has the stem of «печень», but is no form of it. */
const isAdjective = (word: string) => /(ый|ий|ой|ая|яя|ое|ее|ые|ие|ого|его|ых|их|ую|ым)$/.test(word);

const isFormOf = (word: string, other: string) =>
  word[0] === other[0] && isAdjective(word) === isAdjective(other) && stemOf(word) === stemOf(other);

const synonymGroups = once(() => SYNONYMS.map((group) => group.split(' ')));

/** Shorter words are too like each other to guess at. */
const allowedEdits = ({ length }: string) => (length >= 9 ? 2 : length >= 5 ? 1 : 0);

export type Likeness = 'form' | 'synonym' | 'typo' | undefined;

export interface WordMatcher {
  /** The letters with which a like word can start. */
  initials: readonly string[];
  likeness(word: string): Likeness;
}

/** Tells other forms of a typed word, its synonyms, and the words that it may be a misspelling of. */
export function matcherFor(typed: string): WordMatcher {
  if (!/^[а-я]{3,}$/.test(typed)) return { initials: [], likeness: () => undefined };
  const stem = stemOf(typed);
  const synonyms = synonymGroups().find((group) => group.some((word) => isFormOf(word, typed)));
  const stems = synonyms?.map(stemOf) ?? [stem];
  const starts = stems.map((other) => other.slice(0, 3));
  const edits = allowedEdits(typed);

  function likenessOf(word: string): Likeness {
    if (starts.some((start) => word.startsWith(start)) && stems.includes(stemOf(word))) {
      if (isFormOf(word, typed)) return 'form';
      return synonyms ? 'synonym' : undefined;
    }
    if (edits === 0 || word[0] !== typed[0] || Math.abs(word.length - typed.length) > edits + 2) return undefined;
    const apart = distance(word, typed);
    if (apart <= edits) return 'typo';
    // Another ending adds up to two edits. Stemming is the slow step, so it comes last.
    return apart <= edits + 2 && distance(stemOf(word), stem) <= allowedEdits(stem) ? 'typo' : undefined;
  }

  const known = new Map<string, Likeness>();
  return {
    initials: [...new Set(stems.map((other) => other.charAt(0)))],
    likeness(word) {
      if (!known.has(word)) known.set(word, likenessOf(word));
      return known.get(word);
    },
  };
}
