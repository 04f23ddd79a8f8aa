import { openDB } from 'idb';

import type { Stores } from '../storage/diaryStorage';
import type { Put, Store } from '../storage/store';

const OWNER = 'owner';
const connect = () =>
  openDB('diary', 1, {
    upgrade: (created) => ['main', 'copy', OWNER].forEach((name) => created.createObjectStore(name)),
  });

let database: ReturnType<typeof connect> | undefined;
const connected = () => (database ??= connect());

/** Only the tab that claimed the diary last may write. Each write checks that in its own transaction. */
let claim: { number: number; onLost(): void } | undefined;
let latestHeard = 0;

/** Another tab's claim can be heard before this tab's own has been answered, so each is checked against both. */
function hear(number: number): void {
  latestHeard = Math.max(latestHeard, number);
  if (claim && latestHeard > claim.number) claim.onLost();
}

const tabs = new BroadcastChannel('diary');
tabs.onmessage = ({ data }: MessageEvent<number>) => hear(data);

function objectStore(name: string, durability: IDBTransactionDurability): Store {
  let reading: { get(key: string): Promise<unknown> } | undefined;

  async function putMany(puts: readonly Put[]) {
    const transaction = (await connected()).transaction([name, OWNER], 'readwrite', { durability });
    const change = async () => {
      const owner = Number(await transaction.objectStore(OWNER).get(OWNER));
      if (owner !== claim?.number) {
        hear(owner || 0);
        throw new Error('Another tab has the diary');
      }
      const values = transaction.objectStore(name);
      await Promise.all(
        puts.map(async ([key, value]) => (value === null ? values.delete(key) : values.put(value, key))),
      );
    };
    await Promise.all([change(), transaction.done]);
  }
  return {
    async get(key) {
      const open = await connected();
      // Reads that start together share a transaction, which costs more than a read.
      if (!reading) void Promise.resolve().then(() => (reading = undefined));
      reading ??= open.transaction(name).store;
      const value: unknown = await reading.get(key);
      return value === undefined ? null : typeof value === 'string' ? value : JSON.stringify(value);
    },
    set: (key, value) => putMany([[key, value]]),
    remove: (key) => putMany([[key, null]]),
    keys: async () => (await (await connected()).getAllKeys(name)).map(String),
    putMany,
  };
}

export const stores: Stores = { main: objectStore('main', 'strict'), copy: objectStore('copy', 'relaxed') };

/** Takes the diary for this tab. `onLost` is called when another tab takes it in turn. */
export async function claimStores(onLost: () => void): Promise<void> {
  database = undefined;
  claim = undefined;
  latestHeard = 0;
  const transaction = (await connected()).transaction(OWNER, 'readwrite');
  const mine = Number((await transaction.store.get(OWNER)) ?? 0) + 1;
  await Promise.all([transaction.store.put(mine, OWNER), transaction.done]);
  claim = { number: mine, onLost };
  hear(mine);
  tabs.postMessage(mine);
  void navigator.storage?.persist?.();
}
