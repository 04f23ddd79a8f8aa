import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { fileStore } from './fileStore';
import type { Stores } from '../storage/diaryStorage';
import type { Store } from '../storage/store';

// iOS keeps values up to this length inside one shared manifest, and deletes a value's own file before the
// manifest is saved when the value shrinks. Padding gives every value a file that is replaced atomically.
const IOS_INLINE_LENGTH = 1024;

const padded = (value: string) => (Platform.OS === 'ios' ? value.padEnd(IOS_INLINE_LENGTH + 1) : value);

const main: Store = {
  get: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  set: (key, value) => AsyncStorage.setItem(key, padded(value)),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
  async putMany(puts) {
    const removed = puts.filter(([, value]) => value === null).map(([key]) => key);
    const set = puts.flatMap(([key, value]): [string, string][] => (value === null ? [] : [[key, padded(value)]]));
    if (removed.length > 0) await AsyncStorage.multiRemove(removed);
    if (set.length > 0) await AsyncStorage.multiSet(set);
  },
};

// iCloud backs up Documents but not Caches. On Android the manifest keeps every folder out of backups.
const copy = fileStore(() => new Directory(Platform.OS === 'ios' ? Paths.cache : Paths.document, 'second-copy'));

export const stores: Stores = { main, copy };

/** A phone runs one instance of the app, so there is nobody to take the diary from. */
export async function claimStores(_onLost: () => void): Promise<void> {}
