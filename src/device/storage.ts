import { createMMKV, type MMKV } from 'react-native-mmkv';
import type { Storage } from 'src/services/system';

const files = new Map<string, MMKV>();

/** MMKV drops a whole file that fails its checksum, so each store has its own. */
function fileFor(key: string): MMKV {
  const file =
    files.get(key) ?? createMMKV({ id: key, compareBeforeSet: true });
  files.set(key, file);
  return file;
}

export const storage: Storage = {
  get: key => fileFor(key).getString(key),
  set: (key, value) => fileFor(key).set(key, value),
};
