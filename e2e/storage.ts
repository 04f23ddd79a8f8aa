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
