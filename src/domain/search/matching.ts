import { matcherFor } from './wordForms';
import { groupBy, once } from '../lib/objects';
import { foldName } from '../model/names';

export interface Searchable {
  /** As `searchText` gives it. */
  text: string;
}

/** A point or comma before a digit may be part of a number. */
const MARK = /[;:!?%()[\]/"'«»„“”’–—-]|[.,](?!\d)/.source;
const SEPARATORS = new RegExp(` ?(?:${MARK})(?: |${MARK})*`, 'g');

/** A folded name's words, each between spaces. Punctuation is dropped, and «2.5» is «2,5». */
export function wordsOfFolded(folded: string): string {
  const words = ` ${folded} `.replace(SEPARATORS, ' ');
  return /[.,]/.test(words)
    ? words
        .replace(/(\D)[.,]/g, '$1 ')
        .replace(/\./g, ',')
        .replace(/ {2,}/g, ' ')
    : words;
}

export const searchText = (name: string): string => wordsOfFolded(foldName(name));

/** How a name matches a typed word, the best first. */
const WHOLE = 0;
const START = 1;
const INSIDE = 2;
const FORM = 3;
const SYNONYM = 4;
const TYPO = 5;
const NONE = 6;

const LIKENESS_GRADES = { form: FORM, synonym: SYNONYM, typo: TYPO };

/** A shorter word that stands alone is a preposition, not what is being typed. */
const WHOLE_FROM_LETTERS = 3;

function parseQuery(query: string) {
  const phrase = searchText(query).trim();
  const words = phrase
    .split(' ')
    .filter(Boolean)
    .map((word) => ({
      word,
      start: ` ${word}`,
      whole: ` ${word} `,
      matcher: once(() => matcherFor(word)),
    }));
  return { phrase, words };
}
type QueryWord = ReturnType<typeof parseQuery>['words'][number];

function exactGrade(text: string, { word, start, whole }: QueryWord): number {
  if (!text.includes(word)) return NONE;
  return text.includes(whole) ? WHOLE : text.includes(start) ? START : INSIDE;
}

function grade(text: string, typed: QueryWord): number {
  let best = exactGrade(text, typed);
  if (best !== NONE) return best;
  const { initials, likeness } = typed.matcher();
  for (const initial of initials) {
    for (let at = text.indexOf(` ${initial}`); at >= 0; at = text.indexOf(` ${initial}`, at + 1)) {
      const like = likeness(text.slice(at + 1, text.indexOf(' ', at + 1)));
      if (like) best = Math.min(best, LIKENESS_GRADES[like]);
    }
  }
  return best;
}

/** A name matches as well as its worst-matched word. */
function worst(text: string, words: readonly QueryWord[], gradeOf: typeof grade): number {
  let result = WHOLE;
  for (const word of words) {
    result = Math.max(result, gradeOf(text, word));
    if (result === NONE) break;
  }
  return result;
}

/**
 * The first `most` matches. Exact ones lead: whole words, then word starts, then the rest, and among each the names
 * that begin with the query. Recent items go before all that match no better. Other forms and synonyms follow, and
 * misspellings only where nothing else is found.
 */
export function bestMatches<T extends Searchable & { key: string }>(
  items: readonly T[],
  recent: readonly T[],
  query: string,
  most = Infinity,
): T[] {
  const { phrase, words } = parseQuery(query);
  const recentKeys = new Set(recent.map(({ key }) => key));
  const wantsWhole = phrase.length >= WHOLE_FROM_LETTERS;
  const [opening, wholeOpening] = [` ${phrase}`, ` ${phrase} `];
  const list = (): T[] => [];
  const [recentWhole, leadingWhole, whole, recentPart, leading, starts, inside] = [
    list(),
    list(),
    list(),
    list(),
    list(),
    list(),
    list(),
  ];

  for (const item of recent) {
    const match = worst(item.text, words, exactGrade);
    if (match !== NONE) (wantsWhole && match === WHOLE ? recentWhole : recentPart).push(item);
  }
  const first = wantsWhole ? leadingWhole : leading;
  for (const item of items) {
    if (first.length >= most) break;
    const match = worst(item.text, words, exactGrade);
    if (match === NONE || recentKeys.has(item.key)) continue;
    if (wantsWhole && match === WHOLE) (item.text.startsWith(wholeOpening) ? leadingWhole : whole).push(item);
    else if (item.text.startsWith(opening)) leading.push(item);
    else (match === INSIDE ? inside : starts).push(item);
  }
  const exact = recentWhole.concat(leadingWhole, whole, recentPart, leading, starts, inside);
  if (exact.length >= most || words.length === 0) return exact.slice(0, most);

  const [forms, synonyms, typos] = [list(), list(), list()];
  const guess = (item: T) => {
    const match = worst(item.text, words, grade);
    if (match === FORM) forms.push(item);
    if (match === SYNONYM) synonyms.push(item);
    if (match === TYPO) typos.push(item);
  };
  recent.forEach(guess);
  for (const item of items) if (!recentKeys.has(item.key)) guess(item);
  const found = exact.concat(forms, synonyms);
  return (found.length > 0 ? found : typos).slice(0, most);
}

/**
 * Matches in a list whose own order matters most. Another form of a name's first word counts as the word itself;
 * further on it tends to be an ingredient, as in «Колбаса из свинины».
 */
export function matchesInOrder<T extends Searchable>(items: readonly T[], query: string): T[] {
  const { words } = parseQuery(query);
  const formAsWhole = (text: string, word: QueryWord) => {
    const match = grade(text, word);
    if (match === INSIDE && word.word.length < WHOLE_FROM_LETTERS) return NONE;
    if (match !== FORM) return match;
    const firstWord = text.slice(0, text.indexOf(' ', 1) + 1);
    return grade(firstWord, word) === FORM ? WHOLE : START;
  };
  const byGrade = groupBy(items, ({ text }) => worst(text, words, formAsWhole));
  const found = [WHOLE, START, SYNONYM, INSIDE].flatMap((match) => byGrade.get(match) ?? []);
  return found.length > 0 ? found : (byGrade.get(TYPO) ?? []);
}

export const isExactMatch = ({ text }: Searchable, query: string): boolean =>
  worst(text, parseQuery(query).words, exactGrade) !== NONE;
