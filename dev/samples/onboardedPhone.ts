import type { SecretMethod } from 'src/domain/lock/secret';
import { writeSecretRecord } from 'src/domain/lock/secretRecord';
import { PERMISSIONS } from 'src/services/permissions';
import { defaultSettings, type Settings } from 'src/store/settingsStore';
import { freshPhone, type PhoneState } from '../phone/state';
import { hashSecret } from '../standIns/secrets';

export const SAMPLE_PIN = '2468';

export function saved(state: object): string {
  return JSON.stringify({ state, version: 1 });
}

export function savedSettings(changes: Partial<Settings> = {}): string {
  return saved({ ...defaultSettings('C'), onboarded: true, ...changes });
}

export function withSecret(method: SecretMethod, secret: string) {
  const pinLength = method === 'pin' ? secret.length : null;
  return {
    hasSecret: true,
    keychain: writeSecretRecord({ method, pinLength, ...hashSecret(secret) }),
  };
}

export const withNoSecret = { hasSecret: false, keychain: null };

/** A locked phone with the sample PIN and every permission, and nothing else on it. */
export function onboardedPhone(changes: Partial<PhoneState> = {}): PhoneState {
  return {
    ...freshPhone(),
    ...withSecret('pin', SAMPLE_PIN),
    openApp: 'Home',
    lockEnabled: true,
    locked: true,
    ...changes,
    permissions: {
      ...Object.fromEntries(PERMISSIONS.map(name => [name, 'granted'])),
      ...changes.permissions,
    },
    disk: { settings: savedSettings(), ...changes.disk },
  };
}
