import type { NameIndex, Place } from './nameIndex';
import { diminutiveMatcher, plainMatcher, typoMatcher, type Likeness, type WordMatcher } from './wordForms';
import { isAdjective, isLink, isNumber, Role, rolesOf, withoutYo, wordsOf } from './words';

/** A score is a sum of costs, so the lowest wins, and 0 is a name that is just what was typed. */
const LIKENESS_COSTS = { same: 0, diminutive: 1, farDiminutive: 2, sound: 3, typo: 4, start: 5, kin: 5, inside: 12 };
/** By `Role`, for the most telling of the matched words. */
const ROLE_COSTS = [0, 3, 4, 6, 8, 6];
const ALIAS_COST = 2;
/** One of the two words follows a preposition, and the other does not. */
const LINK_COST = 1;
const MISSING_WORD = 1000;
/** «Мамин» is a letter or two from «малина», but «мамин борщ» is borscht. */
const MISSING_GUESS = MISSING_WORD / 2;
const MISSING_HEAD = 3 * MISSING_WORD;
/** For «яблоко зелёное», an apple of no colour is nearer than «Мармелад зелёное яблоко». */
const ONLY_MENTIONED = 1.5 * MISSING_WORD;

const WHOLE_FROM_LETTERS = 3;
const MOST_WORDS = 20;

interface Hit {
  list: number;
  word: string;
  likeness: Likeness | 'inside';
  places: readonly Place[];
}

interface Term {
  /** As it was typed, with «без» if that governs it. */
  shown: string;
  role: number;
  missingCost: number;
  /** No name has it whole, so whatever starts with it counts as the word itself. */
  isHalfTyped: boolean;
  hits: Hit[];
}

function hitsOf(lists: readonly NameIndex[], { initials, likeness: likenessOf }: WordMatcher): Hit[] {
  const hits: Hit[] = [];
  const known = new Map<string, Likeness | null>();
  lists.forEach((names, list) => {
    for (const initial of initials) {
      names.forEachWord(initial, (word) => {
        let likeness = known.get(word);
        if (likeness === undefined) known.set(word, (likeness = likenessOf(word) ?? null));
        if (likeness) hits.push({ list, word, likeness, places: names.placesOf(word) });
      });
    }
  });
  return hits;
}

/** Guesses are made only as far as needed: «водка» is a food, and so no diminutive of «вода». */
function lookUp(lists: readonly NameIndex[], word: string, isFinished: boolean) {
  const plain = hitsOf(lists, plainMatcher(word));
  const same = plain.filter(({ likeness }) => likeness === 'same');
  if (isNumber(word)) return { hits: plain, isHalfTyped: false };
  if (word.length < WHOLE_FROM_LETTERS) return { hits: plain, isHalfTyped: true };

  const isWhole = same.some((hit) => hit.word === word || (isFinished && /[аяыиу]$/.test(word)));
  const isFood = same.some(({ places }) => places.some(({ role, inAlias }) => role === Role.head && !inAlias));
  const hits = plain.concat(
    isFood ? [] : hitsOf(lists, diminutiveMatcher(word)),
    plain.some(({ likeness }) => likeness !== 'kin') ? [] : hitsOf(lists, typoMatcher(word)),
    lists.map((names, list) => ({ list, word, likeness: 'inside', places: names.placesAround(word) })),
  );
  return { hits, isHalfTyped: !isWhole && plain.some((hit) => hit.word.startsWith(word)) };
}

/** A first letter or two that begin this many names need not be looked for further in. */
const PLENTY = 100;

function lookUpOpening(lists: readonly NameIndex[], word: string) {
  if (word.length >= WHOLE_FROM_LETTERS) return undefined;
  const hits = lists.map((names, list): Hit => ({ list, word, likeness: 'start', places: names.placesOpening(word) }));
  return hits.reduce((sum, { places }) => sum + places.length, 0) >= PLENTY ? { hits, isHalfTyped: true } : undefined;
}

/** Two words that were typed as one: «кокакола», «куринаягрудка». */
function unjoined(lists: readonly NameIndex[], word: string): string[] {
  const isWord = (part: string) => lists.some((names) => names.placesOf(withoutYo(part)).length > 0);
  const isStart = () => hitsOf(lists, plainMatcher(withoutYo(word))).length > 0;
  for (let cut = WHOLE_FROM_LETTERS; cut <= word.length - WHOLE_FROM_LETTERS; cut++) {
    const parts = [word.slice(0, cut), word.slice(cut)];
    if (parts.every(isWord) && !isStart()) return parts;
  }
  return [word];
}

function termsOf(lists: readonly NameIndex[], query: string, isFinished: boolean): Term[] {
  const typed = wordsOf(query.replace(/(^| )не /i, '$1не'))
    .slice(0, MOST_WORDS)
    .flatMap((word) => unjoined(lists, word));
  const words = typed.map(withoutYo);
  const roles = rolesOf(words);
  return words.flatMap((word, at) => {
    // A preposition only gives the next word its role. At the end, two letters of it may start a word.
    if (isLink(word) && (at < words.length - 1 || (at > 0 && (isFinished || word.length === 1)))) return [];
    const role = isLink(word) ? Role.trait : (roles[at] as number);
    const found = (words.length === 1 && lookUpOpening(lists, word)) || lookUp(lists, word, isFinished);
    const isKnown = found.hits.some(({ likeness }) => likeness !== 'typo' && likeness !== 'inside');
    const isHead = role === Role.head && !isAdjective(word);
    return {
      ...found,
      role,
      shown: `${role === Role.without ? 'без ' : ''}${typed[at]}`,
      missingCost: !isKnown ? MISSING_GUESS : isHead ? MISSING_HEAD : MISSING_WORD,
    };
  });
}

const isLinked = (role: number) => role >= Role.with;
const contradict = (a: number, b: number) => Math.min(a, b) === Role.with && Math.max(a, b) === Role.without;
const answers = (term: Term, place: Place) => term.role !== Role.without || place.role === Role.without;

/** A name that answers a query. */
export interface Match {
  list: number;
  line: number;
  score: number;
  /** The part of the score that is for typed words that it lacks. */
  missing: number;
}

function matchesIn(list: number, size: number, terms: readonly Term[]): Match[] {
  const lines: number[] = [];
  const roleCosts = new Int32Array(size).fill(-1);
  const refused = new Set<number>();
  const wordCosts = terms.map((term) => {
    const costs = new Int32Array(size).fill(term.missingCost);
    for (const hit of term.hits) {
      if (hit.list !== list) continue;
      const completes = term.isHalfTyped && hit.likeness === 'start';
      const likenessCost = completes ? 0 : LIKENESS_COSTS[hit.likeness];
      const mayName = likenessCost < LIKENESS_COSTS.start && !isLinked(term.role);
      hit.places.forEach((place) => {
        const { line, inAlias } = place;
        const role = term.isHalfTyped && place.role === Role.lead ? Role.head : place.role;
        if (contradict(role, term.role) && !inAlias) refused.add(line);
        if (!answers(term, place)) return;
        const aliasCost = inAlias ? ALIAS_COST : 0;
        const linkCost = isLinked(role) === isLinked(term.role) ? 0 : LINK_COST;
        const cost = likenessCost + linkCost + (term.role === Role.head ? aliasCost : 0);
        const roleCost =
          aliasCost + (mayName && role === Role.head ? 0 : ONLY_MENTIONED + (ROLE_COSTS[role] as number));
        const known = roleCosts[line] as number;
        if (known < 0) lines.push(line);
        if (known < 0 || roleCost < known) roleCosts[line] = roleCost;
        if (cost < (costs[line] as number)) costs[line] = cost;
      });
    }
    return costs;
  });
  return (refused.size > 0 ? lines.filter((line) => !refused.has(line)) : lines).map((line) => {
    const match = { list, line, score: roleCosts[line] as number, missing: 0 };
    for (let at = 0; at < wordCosts.length; at++) {
      const cost = wordCosts[at]?.[line] as number;
      match.score += cost;
      if (cost >= MISSING_GUESS) match.missing += cost;
    }
    return match;
  });
}

export interface Scores {
  /** In no order. None lacks more of the query than the best do. */
  matches(): Match[];
  /** Those with the lowest score. */
  best: Match[];
  isHalfTyped: boolean;
  /** The typed words that a name lacks. */
  missingIn(match: Match): string[];
}

interface Options {
  /** No word is still being typed. */
  isFinished: boolean;
  /** Leaves out the names that only help to tell what a word means. */
  isOffered?(match: Match): boolean;
}

/** Scores the names of all the lists alike. */
export function scoreNames(lists: readonly NameIndex[], query: string, { isFinished, isOffered }: Options): Scores {
  const terms = termsOf(lists, query, isFinished);
  const found = ([] as Match[]).concat(...lists.map((names, list) => matchesIn(list, names.size, terms)));
  const all = isOffered ? found.filter(isOffered) : found;
  const lowest = all.reduce((low, { score }) => (score < low ? score : low), Infinity);
  const best = all.filter(({ score }) => score === lowest);
  const mostMissing = best[0]?.missing ?? 0;
  const isIn = (term: Term, { list, line }: Match) =>
    term.hits.some(
      (hit) => hit.list === list && hit.places.some((place) => place.line === line && answers(term, place)),
    );
  return {
    matches: () => all.filter(({ missing }) => missing <= mostMissing),
    best,
    isHalfTyped: terms.some(({ isHalfTyped }) => isHalfTyped),
    missingIn: (match) => terms.filter((term) => !isLink(term.shown) && !isIn(term, match)).map(({ shown }) => shown),
  };
}
