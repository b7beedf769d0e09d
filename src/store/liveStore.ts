import { createStore } from 'zustand/vanilla';
import type { Watchable, Stop } from 'src/services/watch';

/** An unsaved copy of something the phone owns. It reads as `unavailable` until read, and on failure. */
export function createLiveStore<State extends object>(
  source: Watchable<State>,
  unavailable: NoInfer<State>,
) {
  const store = createStore<State>(() => unavailable);
  let reading = false;
  let outdated = false;

  /** A burst of changes costs two reads, not one each. */
  async function refresh() {
    outdated = true;
    if (reading) {
      return;
    }
    reading = true;
    while (outdated) {
      outdated = false;
      store.setState(await source.read().catch(() => unavailable));
    }
    reading = false;
  }

  function keepFresh(): Stop {
    const stop = source.onChange(refresh);
    refresh();
    return stop;
  }

  return { ...store, keepFresh };
}
