import { createStore } from 'zustand/vanilla';
import { MINUTE } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import type { PhoneStore } from './phoneStore';

/** The one tick that everything showing time shares. */
export function createClockStore({ system }: Services, phone: PhoneStore) {
  const store = createStore(() => system.wallClock());

  phone.whileAwake(() => {
    let timer: ReturnType<typeof setTimeout>;
    function tick() {
      const clock = system.wallClock();
      store.setState(clock);
      timer = setTimeout(tick, MINUTE - (clock.now % MINUTE));
    }
    tick();
    return () => clearTimeout(timer);
  });

  return store;
}
