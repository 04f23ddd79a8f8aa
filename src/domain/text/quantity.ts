import { dropNoise, parseNumber, tidyNumberText, within } from '../lib/numbers';
import { BOUNDS } from '../model/bounds';
import type { Amount, CountUnit } from '../model/records';

/** `spoon` is whichever spoon the food has. `other` is a pack, a handful and the like, whose weight no food knows. */
export type QuantityUnit = CountUnit['kind'] | 'g' | 'ml' | 'spoon' | 'other';

/** An amount as it was said, before it is known of which food. */
export interface Quantity {
  value: number;
  /** Absent for a bare number. */
  unit?: QuantityUnit;
  /** The unit was not said, only inferred. */
  isBare?: boolean;
}

const whole = (pattern: string) => new RegExp(`^(?:${pattern})\\.?$`);

const CASE = '(?:а|у|ы|и|ов)?';
const GRAMS = whole(`гр?|g|грамм?${CASE}`);
const SPOON = 'лож(?:к[ауи]|ок|ек|ечк[ауи]|ечек)?';

const UNIT_WORDS: readonly (readonly [words: RegExp, unit: QuantityUnit, factor?: number])[] = [
  [GRAMS, 'g'],
  [whole(`кг|kg|кило|килограмм?${CASE}`), 'g', 1000],
  [whole(`мл|ml|милл?илитр${CASE}`), 'ml'],
  [whole(`л|l|литр${CASE}`), 'ml', 1000],
  [whole(`шт|штук${CASE}|штучк[ауи]|штучек`), 'piece'],
  [whole(`ломт|ломтик${CASE}|ломоть|ломт(?:я|ей)|кус|кусок|кусочек|кус(?:оч)?к${CASE}`), 'slice'],
  [whole(`(?:ст|стол|столов(?:ая|ую|ой|ые|ых))[. /]*(?:л|${SPOON})`), 'tablespoon'],
  [whole(`(?:ч|чайн|чайн(?:ая|ую|ой|ые|ых))[. /]*(?:л|${SPOON})`), 'teaspoon'],
  [whole(SPOON), 'spoon'],
  [whole(`стак|стакан${CASE}|(?:чаш|круж)(?:к[ауи]|ек)`), 'glass'],
  [whole('порц|порци[яюий]|тарел(?:к[ауи]|ок)'), 'serving'],
  [whole(`(?:пач|бан|бутыл|упаков|плит|доль|щепот|рюм)(?:к[ауи]|[ео]к)|горст[ьи]|(?:бокал|стаканчик)${CASE}`), 'other'],
];

const NUMBER_WORDS: readonly (readonly [words: RegExp, value: number])[] = [
  [whole('четверть|четвертинк[ау]'), 0.25],
  [whole('треть'), 1 / 3],
  [whole('пол|половинк?[ау]'), 0.5],
  [whole('полтор[аы]'), 1.5],
  ...[
    'один|одн[аоу]',
    'дв[ае]|пар(?:очк)?[ау]',
    'три',
    'четыре',
    'пять',
    'шесть',
    'семь',
    'восемь',
    'девять',
    'десять',
  ].map((words, index) => [whole(words), index + 1] as const),
  ...['сто', 'двести', 'триста', 'четыреста', 'пятьсот'].map(
    (word, index) => [whole(word), (index + 1) * 100] as const,
  ),
];

const unitNamed = (words: string) => UNIT_WORDS.find(([pattern]) => pattern.test(words));
const numberNamed = (word: string) => NUMBER_WORDS.find(([pattern]) => pattern.test(word))?.[1];

function withUnit(value: number, words: string): Quantity | undefined {
  const [, unit, factor = 1] = unitNamed(words) ?? [];
  return unit && { value: dropNoise(value * factor), unit };
}

/** Without a number, «л» or «кус» is the start of some other word. */
const ABBREVIATION = /^(?!литр|кило)[а-яa-z]{1,4}\.?$|^(?:грам|мил)/;

/** «две», «полстакана», «столовая ложка» */
function parseWords(text: string): Quantity | undefined {
  const [first = '', ...rest] = text.split(/[ -]+/).filter(Boolean);
  const value = text.startsWith(first) ? numberNamed(first) : undefined;
  if (value !== undefined) return rest.length === 0 ? { value } : withUnit(value, rest.join(' '));
  if (text.startsWith('пол')) return withUnit(0.5, text.slice('пол'.length));
  return ABBREVIATION.test(text) ? undefined : withUnit(1, text);
}

/** The words that follow a number, up to the next sign. An «х» between two numbers is a sign. */
const UNIT_AFTER_NUMBER = /(\d ?)([а-яa-z][а-яa-z. /]*?)(?= ?(?:$|[-+*×·]|[xх] ?\d))/g;

/** «150г», «2 ч. л.», «420 г - 180 г» */
function parseFigures(text: string): Quantity | undefined {
  const named: string[] = [];
  const figures = text.replace(UNIT_AFTER_NUMBER, (_, digit: string, words: string) => {
    named.push(words);
    return digit;
  });
  const value = parseNumber(figures, { sums: true });
  if (!Number.isFinite(value)) return undefined;
  const [words] = named;
  if (words === undefined) return figures.includes('-') ? { value, unit: 'g' } : { value };
  const isOneUnit = named.every((other) => unitNamed(other) === unitNamed(words));
  // In «1 кг - 200» or «2 шт + 30» the last number is in some other unit.
  const endsInOther = /[-+][^а-яa-z]*$/.test(text) && !GRAMS.test(words);
  return isOneUnit && !endsInOther ? withUnit(value, words) : undefined;
}

/** Reads a text that is an amount and nothing else. A subtraction is a weighing, so it is in grams unless it says otherwise. */
export function parseQuantity(typed: string): Quantity | undefined {
  const text = tidyNumberText(typed).toLowerCase();
  return /\d/.test(text) ? parseFigures(text) : parseWords(text);
}

const MILLILITRES: Partial<Record<QuantityUnit, number>> = { ml: 1, teaspoon: 5, tablespoon: 15, glass: 250 };

const isSpoon = (kind: QuantityUnit) => kind === 'teaspoon' || kind === 'tablespoon';

export const countedAmount = (count: number, unit: CountUnit): Amount => ({
  grams: dropNoise(count * unit.grams),
  unit,
});

/** Like `amountOf`, but of any size. */
export function convertQuantity({ value, unit: named = 'g' }: Quantity, unit?: CountUnit): Amount | undefined {
  if (named === 'g') return { grams: value };
  if (unit && (named === unit.kind || (named === 'spoon' && isSpoon(unit.kind)))) return countedAmount(value, unit);
  const [from, to] = [MILLILITRES[named], unit && MILLILITRES[unit.kind]];
  if (!unit || !from || !to) return named === 'ml' ? { grams: value } : undefined;
  const count = dropNoise((value * from) / to);
  const staysInSpoons = isSpoon(named) && isSpoon(unit.kind) && Number.isInteger(count * 2);
  return staysInSpoons ? countedAmount(count, unit) : { grams: dropNoise((value * from * unit.grams) / to) };
}

/**
 * A quantity of a food that has this unit. A bare number is grams, and volumes convert by the food's glass or spoon.
 * `undefined` where the food lacks the unit named, or no entry can weigh that much.
 */
export function amountOf(quantity: Quantity, unit?: CountUnit): Amount | undefined {
  const amount = convertQuantity(quantity, unit);
  return amount && within(amount.grams, BOUNDS.grams) ? amount : undefined;
}

/** From here a bare number is more likely grams than a count. */
export const LIKELY_GRAMS = 10;
