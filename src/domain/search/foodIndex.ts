import { ALIAS, NameIndex } from './nameIndex';
import { cached, once } from '../lib/objects';
import type { Work } from '../lib/scheduler';
import type { Diary } from '../model/diary';
import type { Food } from '../model/records';
import { referenceFoods } from '../reference/reference';

const PART_SIZE = 1000;

let latest: readonly (readonly Food[])[] = [];

/** The foods in parts that are indexed apart, so that saving one food leaves the other parts' indexes standing. */
export const partsOf = cached((table: Diary['foods']): readonly (readonly Food[])[] => {
  const foods = Array.from(table.values());
  latest = Array.from({ length: Math.ceil(foods.length / PART_SIZE) }, (_, at) => {
    const [part, old] = [foods.slice(at * PART_SIZE, (at + 1) * PART_SIZE), latest[at]];
    return old?.length === part.length && old.every((food, line) => food === part[line]) ? old : part;
  });
  return latest;
});

export const namesOf = cached((records: readonly { name: string }[]) => new NameIndex(records.map(({ name }) => name)));

export const referenceNames = once(
  () =>
    new NameIndex(
      referenceFoods().map(({ name, synonyms }) => [name, ...synonyms.split(', ').filter(Boolean)].join(ALIAS)),
    ),
);

/** Indexes the foods a little at a time. No search waits for this: it only makes the first keystrokes quicker. */
export function* indexFoods(foods: Diary['foods']): Work<void> {
  for (const part of partsOf(foods)) yield* namesOf(part).prepare();
}
