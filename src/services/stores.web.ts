import { openDB } from 'idb';

import type { Stores } from '../storage/diaryStorage';
import type { Store } from '../storage/store';

const OWNER = 'owner';
const connect = () =>
  openDB('diary', 1, {
    upgrade: (created) => ['main', 'copy', OWNER].forEach((name) => created.createObjectStore(name)),
  });

let database: ReturnType<typeof connect> | undefined;
const connected = () => (database ??= connect());

/** Only the tab that claimed the diary last may write. Each write checks that in its own transaction. */
let claim: number | undefined;
const tabs = new BroadcastChannel('diary');

function objectStore(name: string, durability: IDBTransactionDurability): Store {
  async function write(key: string, value?: string) {
    const transaction = (await connected()).transaction([name, OWNER], 'readwrite', { durability });
    const change = async () => {
      if ((await transaction.objectStore(OWNER).get(OWNER)) !== claim) throw new Error('Another tab has the diary');
      const values = transaction.objectStore(name);
      await (value === undefined ? values.delete(key) : values.put(value, key));
    };
    await Promise.all([change(), transaction.done]);
  }
  return {
    async get(key) {
      const value: unknown = await (await connected()).get(name, key);
      return value === undefined ? null : typeof value === 'string' ? value : JSON.stringify(value);
    },
    set: write,
    remove: write,
  };
}

export const stores: Stores = { main: objectStore('main', 'strict'), copy: objectStore('copy', 'relaxed') };

/** Takes the diary for this tab. `onLost` is called when another tab takes it in turn. */
export async function claimStores(onLost: () => void): Promise<void> {
  database = undefined;
  const transaction = (await connected()).transaction(OWNER, 'readwrite');
  const mine = Number((await transaction.store.get(OWNER)) ?? 0) + 1;
  await Promise.all([transaction.store.put(mine, OWNER), transaction.done]);
  claim = mine;
  tabs.onmessage = ({ data }: MessageEvent<number>) => data > mine && onLost();
  tabs.postMessage(mine);
  void navigator.storage?.persist?.();
}
