import { createStore } from 'zustand/vanilla';
import type { SettingsPage } from 'src/domain/lock/actions';
import type { Services } from 'src/services';

export type Destination = { name: SettingsPage };

/** Carries a destination to the main window, which takes none from its intent: any app can start it. */
export function createHandoffStore({ lockWindow }: Services) {
  const store = createStore<{ destination: Destination | null }>(() => ({
    destination: null,
  }));

  function open(destination: Destination) {
    store.setState({ destination });
    lockWindow.openMainWindow();
  }

  return {
    ...store,
    open,
    arrive: () => store.setState({ destination: null }),
  };
}

export type HandoffStore = ReturnType<typeof createHandoffStore>;
