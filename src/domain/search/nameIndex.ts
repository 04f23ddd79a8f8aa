import { Role, rolesOf, spacedWords, withoutYo } from './words';
import { once } from '../lib/objects';
import type { Work } from '../lib/scheduler';

/** Stands between a name and each of its other names. */
export const ALIAS = ' \t ';

/** Where a word stands. */
export interface Place {
  /** Which of the names holds it. */
  line: number;
  role: number;
  inAlias: boolean;
}

const padded = (number: string) => ' ' + number.slice(1).padStart(6, '0');

/**
 * Finds words in a list of names. The names are folded as one text, and a letter's words are collected when they
 * are first asked for, so the first search does no work for each name.
 */
export class NameIndex {
  private readonly text: string;
  private readonly lineEnds: number[] = [];
  private readonly offsetsByInitial = new Map<string, Map<string, number[]>>();
  private readonly places = new Map<string, Place[]>();

  constructor(names: readonly string[]) {
    const text = withoutYo(spacedWords([...names, ''].join(' \n ')));
    for (let at = text.indexOf('\n'); at >= 0; at = text.indexOf('\n', at + 1)) this.lineEnds.push(at);
    this.text = text;
  }

  get size(): number {
    return this.lineEnds.length;
  }

  /** The folded names with their numbers padded, so that «Творог 5%» sorts before «Творог 18%». */
  readonly sortKeys = once(() => this.text.replace(/\t.*/g, '').replace(/ \d+/g, padded).split('\n', this.size));

  private readonly lines = once(() => {
    const lines = new Map<string, number>();
    this.sortKeys().forEach((key, line) => lines.set(key, line));
    return lines;
  });

  lineOf(sortKey: string): number | undefined {
    return this.lines().get(sortKey);
  }

  /** A name's folded words, without its other names. */
  wordsAt(line: number): string[] {
    const [name = ''] = this.text.slice(this.startOf(line), this.lineEnds[line]).split('\t', 1);
    return name.trim().split(' ');
  }

  forEachWord(initial: string, visit: (word: string) => void): void {
    this.offsets(initial).forEach((_, word) => visit(word));
  }

  placesOf(word: string): readonly Place[] {
    let places = this.places.get(word);
    if (!places) {
      places = (this.offsets(word.charAt(0)).get(word) ?? []).map((at) => this.placeAt(at));
      this.places.set(word, places);
    }
    return places;
  }

  /** The names that begin with these letters. */
  placesOpening(letters: string): Place[] {
    const places: Place[] = [];
    for (let line = 0, start = 1; line < this.size; start = (this.lineEnds[line++] as number) + 2) {
      if (this.text.startsWith(letters, start)) places.push({ line, role: Role.head, inAlias: false });
    }
    return places;
  }

  /** The words that hold these letters anywhere but at their start. */
  placesAround(letters: string): Place[] {
    const { text } = this;
    const places: Place[] = [];
    for (let at = text.indexOf(letters); at >= 0; at = text.indexOf(letters, at + 1)) {
      if (text[at - 1] !== ' ') places.push(this.placeAt(text.lastIndexOf(' ', at) + 1));
    }
    return places;
  }

  /** Does ahead of time, a letter at a step, what searches would otherwise do as they go. */
  *prepare(): Work<void> {
    this.lines();
    for (const initial of 'скмпбгвтрочяхфлшдзижнаецщйэую') {
      if (this.offsetsByInitial.has(initial)) continue;
      yield 0;
      this.forEachWord(initial, (word) => this.placesOf(word));
    }
  }

  private offsets(initial: string): Map<string, number[]> {
    const known = this.offsetsByInitial.get(initial);
    if (known) return known;
    const { text } = this;
    const [offsets, opening] = [new Map<string, number[]>(), ` ${initial}`];
    for (let at = text.indexOf(opening) + 1; at > 0; at = text.indexOf(opening, at) + 1) {
      const word = text.slice(at, text.indexOf(' ', at));
      const earlier = offsets.get(word);
      if (earlier) earlier.push(at);
      else offsets.set(word, [at]);
    }
    this.offsetsByInitial.set(initial, offsets);
    return offsets;
  }

  private startOf(line: number): number {
    return (this.lineEnds[line - 1] ?? -1) + 1;
  }

  private placeAt(offset: number): Place {
    const { text, lineEnds } = this;
    let line = 0;
    for (let high = lineEnds.length; line < high;) {
      const middle = (line + high) >> 1;
      if ((lineEnds[middle] as number) < offset) line = middle + 1;
      else high = middle;
    }
    const start = this.startOf(line);
    const aliasAt = text.slice(start, offset).lastIndexOf('\t') + 1;
    // A role depends on the words before, and on the one after.
    const end = text.indexOf(' ', text.indexOf(' ', offset) + 1);
    const words = text.slice(start + aliasAt + 1, end).split(' ');
    return { line, role: rolesOf(words)[words.length - 2] as number, inAlias: aliasAt > 0 };
  }
}
