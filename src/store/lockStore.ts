import { createStore } from 'zustand/vanilla';
import { runsBeforeUnlock, type LockAction } from 'src/domain/lock/actions';
import {
  idleLock,
  reduceLock,
  type LockEvent,
} from 'src/domain/lock/lockMachine';
import type { Services } from 'src/services';
import type { AttemptStore } from './attemptStore';
import type { PhoneState, PhoneStore } from './phoneStore';
import type { SecretStore, Verdict } from './secretStore';
import type { SecurityStore } from './securityStore';

interface Peers {
  phone: PhoneStore;
  attempts: AttemptStore;
  secret: SecretStore;
  security: SecurityStore;
  perform(action: LockAction): Promise<void>;
}

function screenEvent({ screenOn, locked }: PhoneState) {
  if (!screenOn) {
    return 'screenOff';
  }
  return locked ? 'screenOn' : 'unlocked';
}

export function createLockStore(
  { lockWindow }: Services,
  { phone, attempts, secret, security, perform }: Peers,
) {
  const store = createStore(() => idleLock);

  function send(event: LockEvent) {
    store.setState(state => reduceLock(state, event));
  }

  function followWait() {
    // An entry is counted before its check, so a wait is not real until the verdict.
    const waiting = attempts.isWaiting() && !secret.getState().checking;
    send({ type: waiting ? 'waitStarted' : 'waitEnded' });
  }

  function awaitsSystem(request: number): boolean {
    const state = store.getState();
    return state.phase === 'systemPrompt' && state.request === request;
  }

  /** Takes a recognised owner through the system's lock. Resolves to whether the phone opened. */
  async function open(request: number): Promise<boolean> {
    send({ type: 'ownerRecognised', request });
    const dismissed =
      awaitsSystem(request) && (await lockWindow.dismissSystemLock());
    if (!awaitsSystem(request)) {
      return false;
    }
    send({ type: dismissed ? 'unlocked' : 'cancelled' });
    return dismissed && lockWindow.unlock();
  }

  async function openAndPerform(request: number) {
    const { pending } = store.getState();
    if ((await open(request)) && pending) {
      await perform(pending);
    }
  }

  async function askToUnlock(action: LockAction | null = null) {
    send({ type: 'unlockRequested', action });
    const { phase, request } = store.getState();
    if (phase !== 'unlocking') {
      return;
    }
    followWait();
    await secret.load();
    if (secret.getState().method === 'none') {
      await openAndPerform(request);
    }
  }

  /** The one way in for everything the lock side can do. */
  function run(action: LockAction): Promise<void> {
    return runsBeforeUnlock(action) ? perform(action) : askToUnlock(action);
  }

  async function submit(entry: string): Promise<Verdict> {
    const { phase, request } = store.getState();
    if (phase !== 'unlocking') {
      return 'ignored';
    }
    const verdict = await secret.check(entry);
    if (verdict === 'right') {
      await openAndPerform(request);
    }
    return verdict;
  }

  async function recover() {
    const { request } = store.getState();
    if ((await secret.checkSystemCredential()) && (await open(request))) {
      security.grant();
      await perform({ kind: 'settings', page: 'UnlockMethod' });
    }
  }

  phone.follow(screenEvent, type => send({ type }));
  phone.follow(
    ({ inCall }) => inCall,
    inCall => send({ type: inCall ? 'callStarted' : 'callEnded' }),
  );
  attempts.subscribe(followWait);
  secret.subscribe(followWait);

  return {
    ...store,
    run,
    askToUnlock,
    submit,
    recover,
    cancel: () => send({ type: 'cancelled' }),
  };
}
