import { createStore } from 'zustand/vanilla';
import {
  canonicalSecret,
  secretLength,
  SHORTEST_SECRET,
  type SecretMethod,
  type UnlockMethod,
} from 'src/domain/lock/secret';
import {
  readSecretRecord,
  writeSecretRecord,
  type SecretRecord,
} from 'src/domain/lock/secretRecord';
import type { Services } from 'src/services';
import type { Stop } from 'src/services/watch';
import type { AttemptStore } from './attemptStore';

export type Verdict = 'right' | 'wrong' | 'tooShort' | 'fault' | 'ignored';

interface SecretState {
  method: UnlockMethod | 'loading' | 'unreadable';
  pinLength: number | null;
  checking: boolean;
}

export function createSecretStore(
  { keychain, hasher, lockWindow }: Services,
  attempts: AttemptStore,
) {
  const store = createStore<SecretState>(() => ({
    method: 'loading',
    pinLength: null,
    checking: false,
  }));
  let record: SecretRecord | null = null;
  let reading = read();
  let formsOnScreen = 0;

  function adopt(next: SecretRecord | null) {
    record = next;
    store.setState({
      method: next?.method ?? 'none',
      pinLength: next?.pinLength ?? null,
    });
  }

  async function read() {
    try {
      const text = await keychain.read();
      if (text !== null) {
        adopt(readSecretRecord(text));
        // Completes a change that was cut off after the keychain write.
        await lockWindow.setHasSecret(true);
      } else if (lockWindow.status().hasSecret) {
        store.setState({ method: 'unreadable' });
      } else {
        adopt(null);
      }
    } catch {
      store.setState({ method: 'unreadable' });
    }
  }

  /** Waits for the record, and reads it again if the last read failed. */
  function load(): Promise<void> {
    if (store.getState().method === 'unreadable') {
      store.setState({ method: 'loading' });
      reading = read();
    }
    return reading;
  }

  async function check(entry: string): Promise<Verdict> {
    attempts.measureWait();
    if (!record || store.getState().checking || attempts.isWaiting()) {
      return 'ignored';
    }
    if (secretLength(entry) < SHORTEST_SECRET) {
      return 'tooShort';
    }
    store.setState({ checking: true });
    try {
      if (!attempts.count()) {
        return 'fault';
      }
      if (!(await hasher.matches(canonicalSecret(entry), record))) {
        return 'wrong';
      }
      attempts.reset();
      return 'right';
    } catch {
      return 'fault';
    } finally {
      store.setState({ checking: false });
    }
  }

  /** The phone's own credential stands in for a forgotten secret. */
  async function checkSystemCredential(): Promise<boolean> {
    const confirmed = await lockWindow.confirmSystemCredential();
    if (confirmed) {
      attempts.reset();
    }
    return confirmed;
  }

  async function save(method: SecretMethod, secret: string) {
    const next: SecretRecord = {
      method,
      pinLength: method === 'pin' ? secret.length : null,
      ...(await hasher.create(canonicalSecret(secret))),
    };
    await keychain.write(writeSecretRecord(next));
    adopt(next);
    attempts.reset();
    await lockWindow.setHasSecret(true);
  }

  async function remove() {
    // In this order, a change cut off halfway leaves the old secret.
    await lockWindow.setHasSecret(false);
    try {
      await keychain.erase();
    } finally {
      await read();
    }
  }

  /** Blocks screenshots until the last form that shows a secret has gone. */
  function shieldScreen(): Stop {
    formsOnScreen += 1;
    lockWindow.setSecretOnScreen(true);
    return () => {
      formsOnScreen -= 1;
      lockWindow.setSecretOnScreen(formsOnScreen > 0);
    };
  }

  return {
    ...store,
    load,
    check,
    checkSystemCredential,
    save,
    remove,
    shieldScreen,
  };
}

export type SecretStore = ReturnType<typeof createSecretStore>;
