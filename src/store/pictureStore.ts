import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from 'src/services';
import type { NoticeStore } from './noticeStore';
import type { PhoneStore } from './phoneStore';
import type { Settings } from './settingsStore';

interface Peers {
  phone: PhoneStore;
  settings: StoreApi<Settings>;
  notices: NoticeStore;
}

/** The owner's own picture, and which wallpaper files have turned out unreadable. */
export function createPictureStore(
  { pictures }: Services,
  { phone, settings, notices }: Peers,
) {
  const store = createStore<{ unreadable: string[] }>(() => ({
    unreadable: [],
  }));

  function markUnreadable(uri: string) {
    store.setState(({ unreadable }) => ({
      unreadable: [...new Set(unreadable).add(uri)],
    }));
  }

  async function pickOwn() {
    const previous = settings.getState().ownImageUri;
    const picked = await pictures
      .pick()
      .catch(() => notices.show('That photo couldn’t be read. Try another.'));
    if (picked) {
      settings.setState({ wallpaperSource: 'own', ownImageUri: picked });
    }
    if (picked && previous) {
      await pictures.remove(previous);
    }
  }

  // An image that is already decoded reports no error when its file goes.
  phone.soonAfterWaking(async () => {
    const { ownImageUri } = settings.getState();
    if (ownImageUri && !(await pictures.exists(ownImageUri))) {
      markUnreadable(ownImageUri);
    }
  });

  return { ...store, markUnreadable, pickOwn };
}
