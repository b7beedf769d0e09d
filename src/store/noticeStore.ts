import { createStore } from 'zustand/vanilla';
import type { Services } from 'src/services';
import type { Storage } from 'src/services/system';
import type { PhoneStore } from './phoneStore';

export interface Notice {
  text: string;
  undo?: () => void;
}

export function createNoticeStore({ system }: Services, phone: PhoneStore) {
  const store = createStore<Notice>(() => ({ text: '' }));

  function show(text: string, undo?: () => void) {
    const { front, locked } = phone.getState();
    if (front === (locked ? 'lock' : 'main')) {
      store.setState({ text, undo });
    } else {
      // Just after unlock no window of ours is left to draw it.
      system.showToast(text);
    }
  }

  return { ...store, show };
}

export type NoticeStore = ReturnType<typeof createNoticeStore>;

/** A failed save is told to the user, and the change stays in memory for the next one. */
export function reportFailedSaves(
  storage: Storage,
  notices: NoticeStore,
): Storage {
  return {
    get: storage.get,
    set(key, value) {
      try {
        storage.set(key, value);
      } catch {
        notices.show('Couldn’t save. Check that the phone has free space.');
      }
    },
  };
}
