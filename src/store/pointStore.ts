import { number, object } from 'yup';
import { programmeIn } from 'src/domain/sources/rewards';
import type { Services } from 'src/services';
import type { NetworkStore } from './networkStore';
import { createSavedStore } from './savedStore';

export function createPointStore(
  { storage, system }: Services,
  network: NetworkStore,
) {
  const store = createSavedStore(storage, {
    key: 'points',
    schema: object({ searchPoints: number().integer().min(0).required() }),
    initial: { searchPoints: 0 },
  });

  function countOpenedSearch() {
    if (
      programmeIn(system.country()) === 'points' &&
      network.getState().online
    ) {
      store.setState(({ searchPoints }) => ({
        searchPoints: searchPoints + 1,
      }));
    }
  }

  return { ...store, countOpenedSearch };
}

export type PointStore = ReturnType<typeof createPointStore>;
