import { NOISE } from '../model/bounds';

const MINUS = '−';
const NO_BREAK_SPACE = '\u00a0';

function russian(digits: string, negative: boolean): string {
  const [whole = '', fraction] = digits.split('.');
  const grouped = whole.length > 4 ? whole.replace(/\B(?=(\d{3})+$)/g, NO_BREAK_SPACE) : whole;
  return (negative ? MINUS : '') + grouped + (fraction ? `,${fraction}` : '');
}

/** The shortest decimal that reads back as the same number, never in exponent form. */
function plainDigits(size: number): string {
  const [mantissa = '', exponent] = String(size).split('e-');
  return exponent ? `0.${'0'.repeat(Number(exponent) - 1)}${mantissa.replace('.', '')}` : mantissa;
}

/** A computed figure: half up to one decimal, or to the first significant digit if that would hide it. */
export function formatFigure(value: number): string {
  const size = Math.abs(value);
  if (!Number.isFinite(size) || size < NOISE) return '0';
  const roundTo = (scale: number) => Math.floor(size * scale + 0.5 + NOISE * 10) / scale;
  return russian(plainDigits(roundTo(10) || roundTo(10 ** -Math.floor(Math.log10(size)))), value < 0);
}

/** A figure that the user set, such as a limit, with all of its digits. */
export const formatExact = (value: number): string => russian(plainDigits(Math.abs(value)), value < 0);

/** A stored number as the text of a field or a spreadsheet cell: all digits, no grouping. */
export const toFieldText = (value: number | undefined): string =>
  value === undefined ? '' : plainDigits(value).replace('.', ',');

const DECIMAL = /^(?:(?:\d{1,3}(?: \d{3})+|\d+)(?: ?[.,] ?\d*)?|[.,] ?\d+)$/;
const LONGEST_INPUT = 400;

/** Reads any number field. With `sums`, also `420-180` and `120+35`. `NaN` if it is not a number. */
export function parseNumber(text: string, { sums = false } = {}): number {
  if (text.length > LONGEST_INPUT) return NaN;
  const tidy = text
    .replace(/[\u200b-\u200f\u2060]/g, '')
    .replace(/\s+/g, ' ')
    .replace(/[−–—]/g, '-');
  const terms = tidy.trim().split(/(?=[+-])/);
  if (terms.length > 1 && !sums) return NaN;
  let total = 0;
  for (const term of terms) {
    const digits = term.replace(/^[+-]/, '').trim();
    if (!DECIMAL.test(digits)) return NaN;
    total += Number(digits.replace(/ /g, '').replace(',', '.')) * (term.startsWith('-') ? -1 : 1);
  }
  return terms.length > 1 ? dropNoise(total) : total;
}

/** 0,1 + 0,2 becomes 0,3, so that a computed amount can be stored and shown in a field. */
export const dropNoise = (value: number): number => Number(value.toFixed(9)) + 0;
