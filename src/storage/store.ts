/** A key-value store. One call is atomic; any call may reject, and a rejected write may still have landed. */
export interface Store {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}

export const put = (store: Store, key: string, value: string | null): Promise<void> =>
  value === null ? store.remove(key) : store.set(key, value);

/** A read's text, `null` if there is none, or `undefined` if the read failed. */
export const tryGet = (store: Store, key: string): Promise<string | null | undefined> =>
  store.get(key).catch(() => undefined);

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

/**
 * Removes `prefix/0`, `prefix/1` and so on, last first, so that a sweep which is cut short leaves a run that
 * the next one finds. Leftovers are harmless, so a failure is not reported.
 */
export async function sweep(store: Store, prefix: string): Promise<void> {
  try {
    let count = 0;
    while ((await store.get(`${prefix}/${count}`)) !== null) count++;
    while (count > 0) await store.remove(`${prefix}/${--count}`);
  } catch {
    // Left for the next sweep.
  }
}
