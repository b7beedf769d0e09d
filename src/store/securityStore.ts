import { createStore } from 'zustand/vanilla';
import type { SecretMethod } from 'src/domain/lock/secret';
import type { Services } from 'src/services';
import type { NoticeStore } from './noticeStore';
import type { PhoneStore } from './phoneStore';
import type { SecretStore, Verdict } from './secretStore';

interface Peers {
  phone: PhoneStore;
  secret: SecretStore;
  notices: NoticeStore;
}

/** The changes that need the current secret: a new unlock method, and turning the lock off. */
export function createSecurityStore(
  { lockWindow }: Services,
  { phone, secret, notices }: Peers,
) {
  const store = createStore(() => ({ ownerConfirmed: false }));
  let revocations = 0;

  function grant() {
    store.setState({ ownerConfirmed: true });
  }

  function revoke() {
    revocations += 1;
    store.setState({ ownerConfirmed: false });
  }

  /** A proof that arrives after the owner has left grants nothing. */
  async function grantOn(proof: Promise<boolean>) {
    const before = revocations;
    if ((await proof) && revocations === before) {
      grant();
    }
  }

  async function confirmBySecret(entry: string): Promise<Verdict> {
    const verdict = secret.check(entry);
    await grantOn(verdict.then(result => result === 'right'));
    return verdict;
  }

  /** Resolves to whether the change was made. */
  async function asOwner(change: () => Promise<void>): Promise<boolean> {
    if (
      !store.getState().ownerConfirmed &&
      secret.getState().method !== 'none'
    ) {
      return false;
    }
    try {
      await change();
      return true;
    } catch {
      notices.show('Couldn’t save, so nothing changed. Try again.');
      return false;
    }
  }

  phone.follow(({ sleeps }) => sleeps, revoke);

  return {
    ...store,
    grant,
    revoke,
    confirmBySecret,
    confirmBySystem: () => grantOn(secret.checkSystemCredential()),
    setSecret: (method: SecretMethod, entry: string) =>
      asOwner(() => secret.save(method, entry)),
    removeSecret: () => asOwner(secret.remove),
    turnLockOff: () => asOwner(() => lockWindow.setEnabled(false)),
    turnLockOn: () => lockWindow.setEnabled(true),
  };
}

export type SecurityStore = ReturnType<typeof createSecurityStore>;
