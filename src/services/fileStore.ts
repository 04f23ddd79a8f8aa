import { File, type Directory } from 'expo-file-system';

import type { Store } from '../storage/store';

/**
 * A store of one file a key. Neither writing a file nor moving it over another is atomic, so a value is written
 * as `.part`, renamed to `.next` once it is whole, and only then replaces the old one.
 */
export function fileStore(directory: () => Directory): Store {
  const fileOf = (key: string, stage = '') => new File(directory(), `${key.replace(/\//g, '_')}.json${stage}`);
  const drop = (file: File) => file.exists && file.delete();
  const promote = (key: string) => {
    if (fileOf(key, '.next').exists) fileOf(key, '.next').moveSync(fileOf(key), { overwrite: true });
  };

  return {
    async get(key) {
      const file = [fileOf(key, '.next'), fileOf(key)].find((candidate) => candidate.exists);
      return file ? file.text() : null;
    },
    async set(key, value) {
      directory().create({ idempotent: true, intermediates: true });
      promote(key);
      fileOf(key, '.part').write(value);
      fileOf(key, '.part').moveSync(fileOf(key, '.next'));
      promote(key);
    },
    async keys() {
      const names = directory().exists
        ? directory()
            .list()
            .map(({ name }) => name)
        : [];
      const keys = names.flatMap((name) => /^(.+)\.json(?:\.next)?$/.exec(name)?.[1]?.replace(/_/g, '/') ?? []);
      return [...new Set(keys)];
    },
    async remove(key) {
      drop(fileOf(key));
      drop(fileOf(key, '.next'));
    },
  };
}
