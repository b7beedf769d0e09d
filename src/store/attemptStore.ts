import { number, object } from 'yup';
import {
  afterFailures,
  ATTEMPTS_BEFORE_WAIT,
  countDown,
  type Attempts,
} from 'src/domain/lock/lockout';
import { SECOND } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import type { PhoneStore } from './phoneStore';
import { createSavedStore } from './savedStore';

/** The count of wrong entries and its wait, shared by every place that asks for the secret. */
export function createAttemptStore(
  { storage, system }: Services,
  phone: PhoneStore,
) {
  const store = createSavedStore<Attempts>(storage, {
    key: 'attempts',
    schema: object({
      failedAttempts: number().integer().min(0).required(),
      waitLeftMs: number().min(0).required(),
      measuredAt: object({
        boot: number().required(),
        ms: number().required(),
      }).required(),
    }),
    initial: afterFailures(0, system.uptime()),
    // Losing the count must not hand out five fresh guesses.
    whenDamaged: afterFailures(ATTEMPTS_BEFORE_WAIT, system.uptime()),
  });

  /** The change holds in memory either way. An unsaved countdown or reset only lengthens a wait. */
  function trySave(attempts: Attempts): boolean {
    try {
      store.setState(attempts);
      return true;
    } catch {
      return false;
    }
  }

  function isWaiting(): boolean {
    return store.getState().waitLeftMs > 0;
  }

  function measureWait() {
    if (isWaiting()) {
      trySave(countDown(store.getState(), system.uptime()));
    }
  }

  /** Counts an entry as wrong before it is checked. False when the count could not be saved. */
  function count(): boolean {
    const before = store.getState();
    const saved = trySave(
      afterFailures(before.failedAttempts + 1, system.uptime()),
    );
    if (!saved) {
      trySave(before);
    }
    return saved;
  }

  function reset() {
    trySave(afterFailures(0, system.uptime()));
  }

  phone.whileAwake(() => {
    let timer: ReturnType<typeof setTimeout>;
    const unsubscribe = store.subscribe(({ waitLeftMs }) => {
      clearTimeout(timer);
      if (waitLeftMs > 0) {
        timer = setTimeout(measureWait, waitLeftMs % SECOND || SECOND);
      }
    });
    measureWait();
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  });

  return { ...store, isWaiting, measureWait, count, reset };
}

export type AttemptStore = ReturnType<typeof createAttemptStore>;
