import { createStore } from 'zustand/vanilla';
import type { Services } from 'src/services';
import type { LockStatus } from 'src/services/lock';
import type { Stop } from 'src/services/watch';
import { afterFirstFrame } from './afterFirstFrame';

export interface PhoneState extends LockStatus {
  /** Counts screen-offs. Whatever is keyed by it starts afresh after each. */
  sleeps: number;
  /** The main window has come to the front since the phone last locked or slept. */
  mainInUse: boolean;
}

export function isAwake({ screenOn, front }: LockStatus): boolean {
  return screenOn && front !== 'none';
}

function withStatus(status: LockStatus, before?: PhoneState): PhoneState {
  const { screenOn, locked, front } = status;
  const fellAsleep = before?.screenOn && !screenOn;
  return {
    ...status,
    sleeps: (before?.sleeps ?? 0) + (fellAsleep ? 1 : 0),
    mainInUse:
      screenOn && !locked && (front === 'main' || before?.mainInUse === true),
  };
}

export function createPhoneStore({ lockWindow, system }: Services) {
  const store = createStore(() => withStatus(lockWindow.status()));

  lockWindow.onStatus(status =>
    store.setState(before => withStatus(status, before)),
  );

  /** Calls `react` with the present value, then whenever it changes. */
  function follow<Value>(
    select: (state: PhoneState) => Value,
    react: (value: Value) => void,
  ) {
    let value = select(store.getState());
    store.subscribe(state => {
      if (select(state) !== value) {
        value = select(state);
        react(value);
      }
    });
    react(value);
  }

  /** Runs `start` each time a window of ours shows on a lit screen, and stops it after. */
  function whileAwake(start: () => Stop) {
    let stop: Stop | undefined;
    follow(isAwake, awake => {
      stop?.();
      stop = awake ? start() : undefined;
    });
  }

  /** Runs slow work once per wake, after the first frame has had its turn. */
  function soonAfterWaking(work: () => void) {
    whileAwake(() => afterFirstFrame(work));
  }

  follow(
    ({ enabled, canShow }) => enabled && !canShow,
    system.setLostPermissionAlert,
  );

  return { ...store, follow, whileAwake, soonAfterWaking };
}

export type PhoneStore = ReturnType<typeof createPhoneStore>;
