import { createStore } from 'zustand/vanilla';
import type { Services } from 'src/services';
import type { LockStatus } from 'src/services/lock';
import type { Stop } from 'src/services/watch';

export const FIRST_FRAME_MS = 200;

export interface PhoneState extends LockStatus {
  /** Counts screen-offs. Whatever is keyed by it starts afresh after each. */
  sleeps: number;
}

export function isAwake({ screenOn, front }: LockStatus): boolean {
  return screenOn && front !== 'none';
}

export function createPhoneStore({ lockWindow, system }: Services) {
  const store = createStore<PhoneState>(() => ({
    ...lockWindow.status(),
    sleeps: 0,
  }));

  lockWindow.onStatus(status =>
    store.setState(({ screenOn, sleeps }) => ({
      ...status,
      sleeps: screenOn && !status.screenOn ? sleeps + 1 : sleeps,
    })),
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
    whileAwake(() => {
      const timer = setTimeout(work, FIRST_FRAME_MS);
      return () => clearTimeout(timer);
    });
  }

  follow(
    ({ enabled, canShow }) => enabled && !canShow,
    system.setLostPermissionAlert,
  );

  return { ...store, follow, whileAwake, soonAfterWaking };
}

export type PhoneStore = ReturnType<typeof createPhoneStore>;
