import { distance } from 'fastest-levenshtein';

import { isAdjective, isNumber, mayBeEither, stemOf, withoutFleetingVowel } from './words';
import { once } from '../lib/objects';

/** How a name's word answers a typed one. */
export type Likeness =
  /** The word, another form of it or a synonym. */
  | 'same'
  /** Starts with what was typed. */
  | 'start'
  /** Has its root: «грибной» and «грибами». */
  | 'kin'
  /** What was typed is its diminutive, directly («сметанка») or with a suffix replaced («курочка»). */
  | 'diminutive'
  | 'farDiminutive'
  /** Sounds the same: «малако». */
  | 'sound'
  | 'typo';

/** Everyday words for one thing that no rule joins. */
const SYNONYMS = [
  'картофель картошка картофельный',
  'курица куриный кура цыпленок',
  'яйцо яичный',
  'гречка греча гречневый',
  'овсянка овсяный геркулес геркулесовый',
  'манка манный',
  'перловка перловый',
  'пшенка пшено пшенный',
  'помидор томат',
  'морковь морковка',
  'сельдь селедка',
  'говядина говяжий',
  'свинина свиной',
  'баранина бараний',
  'индейка индюшка индюшиный',
  'вареный отварной',
  'запеченный печеный духовка',
  'консервы консервированный',
  'подсолнечный растительный',
];

/** Too loose for synonyms: «паста» is also made of tomatoes. */
const KIN = ['макароны паста'];

interface Word {
  text: string;
  stem: string;
  isAdjective: boolean;
}

const analyzed = new Map<string, Word>();

function analyze(text: string): Word {
  let word = analyzed.get(text);
  if (!word) analyzed.set(text, (word = { text, stem: stemOf(text), isAdjective: isAdjective(text) }));
  return word;
}

const groupsOf = (lines: readonly string[]) => once(() => lines.map((line) => line.split(' ').map(analyze)));
const [synonymGroups, kinGroups] = [groupsOf(SYNONYMS), groupsOf(KIN)];

/** «Печёный» has the stem of «печень», but is no form of it. Nor is «сырой» one of «сыр». */
function isSameKind(a: Word, b: Word): boolean {
  if (a.isAdjective === b.isAdjective) return true;
  const [adjective, noun] = a.isAdjective ? [a, b] : [b, a];
  return mayBeEither(noun.text) !== (mayBeEither(adjective.text) && /[аыиуе]$/.test(noun.text));
}

const isFormOf = (a: Word, b: Word) => a.stem === b.stem && isSameKind(a, b);

const HARD: Partial<Record<string, string>> = { ч: 'к', ц: 'к', ж: 'г', ш: 'х', ль: 'л' };

/** A stem as it is without a suffix after it: «молоч» is «молок», and «свекол» is «свекл». */
const rootOf = (stem: string) =>
  withoutFleetingVowel(stem.replace(/(?:[чцжш]|ль)$/, (last) => HARD[last] ?? '')).replace(/([кф])[ое]([лр])$/, '$1$2');

/** What is left without each suffix that fits, the longest first. */
const rootsOf = (stem: string, suffixes: readonly string[]) =>
  suffixes
    .filter((suffix) => stem.endsWith(suffix) && stem.length >= suffix.length + 2)
    .map((suffix) => rootOf(stem.slice(0, -suffix.length)));

/** These take the place of a word's last letters, as in «макарошки» and «картофан». */
const SLANG_SUFFIXES = 'ан ас ик ос ох ух ошк ешк ушк асик осик усик'.split(' ');
const DIMINUTIVE_SUFFIXES = [
  ...'к ц ек иц очк ечк ичк юшк ышк ишк инк онк енк оньк еньк ьк чик'.split(' '),
  ...SLANG_SUFFIXES,
];
const NOUN_SUFFIXES = 'к иц ечк'.split(' ');
const ADJECTIVE_SUFFIXES = 'н ов ев ин ян ен ск'.split(' ');

const isKin = (a: Word, b: Word): boolean =>
  a.isAdjective
    ? !b.isAdjective && rootsOf(a.stem, ADJECTIVE_SUFFIXES).includes(rootOf(b.stem))
    : b.isAdjective && isKin(b, a);

/** Letters that are written for each other by ear. */
const SOUND_ALIKE = ['ао', 'еиэяй', 'шщч', 'ыи', 'зс', 'дт', 'бп', 'вф', 'гк'];

/** Consonants sound alike only where no vowel follows. */
function lettersLike(letter: string, next = ''): string {
  const isClear = /[зсдтбпвфгк]/.test(letter) && /[аеиоуыэюялрмн]/.test(next);
  return (!isClear && SOUND_ALIKE.find((letters) => letters.includes(letter))) || letter;
}

const soundOf = (text: string) =>
  [...text.replace(/[ьъ]/g, '')]
    .map(
      (letter, at, letters) =>
        `(?:[${lettersLike(letter, letters[at + 1])}]${/[яе]/.test(letter) ? '|[ий]о' : ''})[ьъ]?`,
    )
    .join('');

/** Shorter words are too like each other to guess at. */
const allowedEdits = ({ length }: string) => (length >= 9 ? 2 : length >= 5 ? 1 : 0);

function isSwapOf(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  return a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
}

export interface WordMatcher {
  /** The letters with which a like word can start. */
  initials: readonly string[];
  likeness(word: string): Likeness | undefined;
}

const isRussian = (word: string) => /^[а-я]{2,}$/.test(word);

/** Adds the synonyms of whatever a test accepts. */
function withSynonyms(initials: string, test: WordMatcher['likeness'], kin: readonly Word[] = []): WordMatcher {
  const others: { word: Word; likeness: Likeness }[] = kin.map((word) => ({ word, likeness: 'kin' }));
  for (const group of synonymGroups()) {
    const likeness = group.map(({ text }) => test(text)).find((like) => like && like !== 'start' && like !== 'kin');
    if (likeness) others.push(...group.map((word) => ({ word, likeness })));
  }
  const starts = others.map(({ word }) => word.text.slice(0, 2));
  const likeOther = (text: string) =>
    starts.includes(text.slice(0, 2))
      ? others.find(({ word }) => isNear(word, text) && isFormOf(word, analyze(text)))?.likeness
      : undefined;
  return {
    initials: [...new Set([...initials.split(''), ...starts.map((start) => start.charAt(0))])],
    likeness: others.length === 0 ? test : (text) => likeOther(text) ?? test(text),
  };
}

/** A quick test before the slow stemming: a suffix can change any letter but the first, or the first three of many. */
const isNear = ({ text }: Word, other: string) =>
  other[0] === text[0] &&
  (text.length < 6 || text[0] === 'я' || other.startsWith(text.slice(0, text.length < 8 ? 2 : 3)));

/** The typed word itself: its forms, its synonyms, its kin, and what starts with it. */
export function plainMatcher(text: string): WordMatcher {
  const startsWith = isNumber(text) && !text.includes(',') ? `${text},` : text;
  const literal = (word: string) => (word === text ? 'same' : word.startsWith(startsWith) ? 'start' : undefined);
  if (!isRussian(text) || text.length < 3) return { initials: [text.charAt(0)], likeness: literal };

  const typed = analyze(text);
  const kin = kinGroups().flatMap(([word, ...rest]) => (word && isFormOf(word, typed) ? rest : []));
  function likeness(other: string): Likeness | undefined {
    if (!isNear(typed, other) || (typed.stem.length > 3 && other[1] !== text[1])) return undefined;
    const word = analyze(other);
    return isFormOf(word, typed) ? 'same' : (literal(other) ?? (isKin(word, typed) ? 'kin' : undefined));
  }
  return withSynonyms(text.charAt(0), likeness, kin);
}

const NOTHING: WordMatcher = { initials: [], likeness: () => undefined };

/** The words of which the typed one may be a diminutive or slang. */
export function diminutiveMatcher(text: string): WordMatcher {
  const typed = analyze(text);
  const roots = rootsOf(typed.stem, DIMINUTIVE_SUFFIXES);
  if (!isRussian(text) || roots.length === 0) return NOTHING;
  const clipped = rootsOf(typed.stem, SLANG_SUFFIXES).filter(({ length }) => length >= 3);
  return withSynonyms(text.charAt(0), (other) => {
    if (!isNear(typed, other)) return undefined;
    const word = analyze(other);
    const hasRoot = (suffixes: readonly string[]) => rootsOf(word.stem, suffixes).some((root) => roots.includes(root));
    if (word.isAdjective !== typed.isAdjective)
      return word.isAdjective && hasRoot(ADJECTIVE_SUFFIXES) ? 'kin' : undefined;
    const at = roots.indexOf(rootOf(word.stem));
    if (at === 0) return 'diminutive';
    const isClipped = clipped.some((root) => word.stem.startsWith(root) && word.stem.length <= root.length + 3);
    return at > 0 || isClipped || hasRoot(NOUN_SUFFIXES) ? 'farDiminutive' : undefined;
  });
}

/** The words of which the typed one may be a misspelling, whole or half typed. */
export function typoMatcher(text: string): WordMatcher {
  if (!isRussian(text) || text.length < 3) return NOTHING;
  const typed = analyze(text);
  const stems = [typed.stem, ...rootsOf(typed.stem, DIMINUTIVE_SUFFIXES).filter(({ length }) => length >= 5)];
  const sounds = new RegExp(`^(?:${stems.map(soundOf).join('|')})$`);
  const [opening, start] = [text.slice(0, 2), text].map((part) => new RegExp(`^${soundOf(part)}`)) as [RegExp, RegExp];
  return withSynonyms(lettersLike(text.charAt(0), text[1]) + text.charAt(1), (other) => {
    const extra = Math.abs(other.length - text.length);
    if (extra === 0 && isSwapOf(text, other)) return 'sound';
    if (opening.test(other)) {
      if (extra <= 4 && sounds.test(analyze(other).stem) && analyze(other).isAdjective === typed.isAdjective)
        return 'sound';
      if (text.length > 3 && start.test(other)) return 'typo';
    } else if (other[0] !== text[0]) return undefined;
    const edits = allowedEdits(other.length === text.length + 1 ? other : text);
    if (edits === 0 || extra > edits + 2) return undefined;
    const apart = distance(other, text);
    if (apart <= edits) return 'typo';
    // Another ending adds up to two edits. Stemming is the slow step, so it comes last.
    if (apart > edits + 2 || analyze(other).isAdjective !== typed.isAdjective) return undefined;
    return distance(analyze(other).stem, typed.stem) <= allowedEdits(typed.stem) ? 'typo' : undefined;
  });
}
