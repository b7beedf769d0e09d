import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes } from '@noble/hashes/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import type { SecretHash } from 'src/domain/lock/secret';
import type { Hasher, Keychain } from 'src/services/lock';
import type { Phone } from '../phone/createPhone';
import { pause } from './pause';

/** The phone's algorithm with one round, to keep tests quick. */
export function hashSecret(
  secret: string,
  salt = fromByteArray(randomBytes(16)),
): SecretHash {
  const hash = pbkdf2(sha256, secret, toByteArray(salt), { c: 1, dkLen: 32 });
  return { rounds: 1, salt, hash: fromByteArray(hash) };
}

export function createHasher(phone: Phone): Hasher {
  return {
    create: async secret => hashSecret(secret),
    async matches(secret, { salt, hash }) {
      await pause(phone.getState().hashDelayMs);
      return hashSecret(secret, salt).hash === hash;
    },
  };
}

export function createKeychain(phone: Phone): Keychain {
  function open() {
    if (phone.getState().keychainBroken) {
      throw new Error('The Keystore is unavailable');
    }
    return phone;
  }
  return {
    read: async () => open().getState().keychain,
    write: async keychain => open().setState({ keychain }),
    erase: async () => open().setState({ keychain: null }),
  };
}
