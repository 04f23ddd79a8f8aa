import { expect } from '@playwright/test';

/** Makes the next write to IndexedDB fail, as a full disk would. */
export const failNextWrite = (page) =>
  page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (...args) {
      if (this.name !== 'main') return put.apply(this, args);
      IDBObjectStore.prototype.put = put;
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });

/** Sets a stored key behind the app's back or, with no key, wipes the main store. The second copy stays. */
export const tamper = (page, key, value) =>
  page.evaluate(
    ([name, text]) =>
      new Promise((resolve) => {
        indexedDB.open('diary').onsuccess = ({ target: { result } }) => {
          const transaction = result.transaction(['main', 'copy'], 'readwrite');
          if (name) transaction.objectStore('main').put(text, name);
          else transaction.objectStore('main').clear();
          transaction.oncomplete = () => resolve(result.close());
        };
      }),
    [key, value],
  );

/** Whether the second copy holds the same pages as the main store. */
export const copyIsCurrent = (page) =>
  page.evaluate(
    () =>
      new Promise((resolve) => {
        indexedDB.open('diary').onsuccess = ({ target: { result } }) => {
          const transaction = result.transaction(['main', 'copy']);
          const read = (store, key) => transaction.objectStore(store).get(key);
          const reads = [read('main', 'catalog'), read('copy', 'catalog'), read('copy', 'journal')];
          transaction.oncomplete = () => {
            result.close();
            resolve(reads[0].result === reads[1].result && !reads[2].result);
          };
        };
      }),
  );

/** Reads both stores whole or, given what it read, puts that back and takes the diary from the open page. */
const swapStorage = (page, saved) =>
  page.evaluate(
    (stores) =>
      new Promise((resolve) => {
        indexedDB.open('diary').onsuccess = ({ target: { result } }) => {
          const transaction = result.transaction(['main', 'copy', 'owner'], 'readwrite');
          if (stores) transaction.objectStore('owner').put(0, 'owner');
          const reads = ['main', 'copy'].map((name, index) => {
            const store = transaction.objectStore(name);
            if (stores) store.clear();
            for (const [key, value] of stores?.[index] ?? []) store.put(value, key);
            return [store.getAllKeys(), store.getAll()];
          });
          transaction.oncomplete = () => {
            result.close();
            resolve(reads.map(([keys, values]) => keys.result.map((key, index) => [key, values.result[index]])));
          };
        };
      }),
    saved,
  );

export const readStorage = (page) => swapStorage(page);

/** Returns what puts storage back as it is now. The page must be opened anew after that. */
export async function keepStorage(page) {
  await expect.poll(() => copyIsCurrent(page)).toBe(true);
  const saved = await swapStorage(page);
  return () => swapStorage(page, saved);
}
