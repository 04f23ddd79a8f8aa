/** The first `most` items of a sorted copy, without sorting them all. */
export function smallest<T>(items: readonly T[], most: number, compare: (a: T, b: T) => number): T[] {
  let kept: T[] = [];
  let last: T | undefined;
  items.forEach((item) => {
    if (last !== undefined && compare(item, last) >= 0) return;
    kept.push(item);
    if (kept.length < most * 2) return;
    kept = kept.sort(compare).slice(0, most);
    last = kept[most - 1];
  });
  return kept.sort(compare).slice(0, most);
}
