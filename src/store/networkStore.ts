import { createStore } from 'zustand/vanilla';
import type { Services } from 'src/services';
import { isAwake, type PhoneStore } from './phoneStore';

export function createNetworkStore({ system }: Services, phone: PhoneStore) {
  const store = createStore(() => ({ online: false }));
  phone.whileAwake(() => system.onOnline(online => store.setState({ online })));

  /** Nothing is requested while the phone is offline or its screen is off. */
  function mayRequest(): boolean {
    return store.getState().online && isAwake(phone.getState());
  }

  /** For the second step of a load: the screen may have gone off during the first. */
  function requireMayRequest() {
    if (!mayRequest()) {
      throw new Error('The phone is asleep or offline');
    }
  }

  return { ...store, mayRequest, requireMayRequest };
}

export type NetworkStore = ReturnType<typeof createNetworkStore>;
