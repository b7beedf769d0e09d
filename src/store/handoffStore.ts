import { createStore } from 'zustand/vanilla';
import type { SettingsPage } from 'src/domain/lock/actions';
import { isWebAddress, overHttps } from 'src/domain/text/webAddress';
import type { Services } from 'src/services';

type Destination =
  { name: SettingsPage } | { name: 'Reader'; params: { url: string } };

/** Carries a destination to the main window, which takes none from its intent: any app can start it. */
export function createHandoffStore({ lockWindow }: Services) {
  const store = createStore<{ destination: Destination | null }>(() => ({
    destination: null,
  }));

  function open(destination: Destination) {
    store.setState({ destination });
    lockWindow.openMainWindow();
  }

  function read(address: string) {
    if (!isWebAddress(address)) {
      throw new Error('The reader opens only web pages');
    }
    open({ name: 'Reader', params: { url: overHttps(address) } });
  }

  return {
    ...store,
    open,
    read,
    arrive: () => store.setState({ destination: null }),
  };
}

export type HandoffStore = ReturnType<typeof createHandoffStore>;
