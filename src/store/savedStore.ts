import type { Schema } from 'yup';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Storage } from 'src/services/system';

const FORMAT_VERSION = 1;

interface SavedStoreOptions<State> {
  key: string;
  schema: Schema<NoInfer<State>>;
  initial: State;
  /** Replaces damaged data where `initial` would not be safe. */
  whenDamaged?: State;
}

/** A store that is read at once and saved on every change. A damaged one falls back alone. */
export function createSavedStore<State extends object>(
  storage: Storage,
  { key, schema, initial, whenDamaged = initial }: SavedStoreOptions<State>,
): StoreApi<State> {
  let unreadText: string | undefined;

  function read(): State {
    try {
      unreadText = storage.get(key);
      if (unreadText === undefined) {
        return initial;
      }
      const { version, state } = JSON.parse(unreadText);
      if (version !== FORMAT_VERSION) {
        return whenDamaged;
      }
      schema.required().validateSync(state, { strict: true });
      unreadText = undefined;
      return state;
    } catch {
      return whenDamaged;
    }
  }

  function write(saved: object) {
    if (unreadText !== undefined) {
      // What could not be read is set aside, not overwritten.
      storage.set(`${key}.damaged`, unreadText);
      unreadText = undefined;
    }
    storage.set(key, JSON.stringify(saved));
  }

  return createStore<State>()(
    persist(() => initial, {
      name: key,
      version: FORMAT_VERSION,
      storage: {
        getItem: () => ({ state: read(), version: FORMAT_VERSION }),
        setItem: (_, saved) => write(saved),
        removeItem: () => write({ state: initial, version: FORMAT_VERSION }),
      },
    }),
  );
}
