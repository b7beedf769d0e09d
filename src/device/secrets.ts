import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Hasher, Keychain } from 'src/services/lock';
import NativeSecret from 'src/specs/NativeSecret';

const service = 'app.veranda.secret';

export const keychain: Keychain = {
  async read() {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async write(record) {
    // The other storage types ask for a fingerprint on every read.
    const storage = STORAGE_TYPE.AES_GCM_NO_AUTH;
    if (!(await setGenericPassword('owner', record, { service, storage }))) {
      throw new Error('The keychain refused the record');
    }
  },
  async erase() {
    await resetGenericPassword({ service });
  },
};

export const hasher: Hasher = {
  create: secret => NativeSecret.create(secret),
  matches: (secret, { rounds, salt, hash }) =>
    NativeSecret.matches(secret, rounds, salt, hash),
};
