import { array, object, string } from 'yup';
import { MOST_FAVOURITES, type InstalledApp } from 'src/domain/apps/app';
import { move } from 'src/domain/lists/move';
import type { Services } from 'src/services';
import type { NoticeStore } from './noticeStore';
import type { PhoneListStore } from './phoneListStore';
import { createSavedStore } from './savedStore';

const appSchema = object({
  packageName: string().required(),
  label: string().defined(),
  iconUri: string().nullable().defined(),
});

interface Peers {
  appList: PhoneListStore<InstalledApp>;
  notices: NoticeStore;
}

export function createFavouriteStore(
  { storage }: Services,
  { appList, notices }: Peers,
) {
  const store = createSavedStore<{ list: InstalledApp[] }>(storage, {
    key: 'favourites',
    schema: object({ list: array(appSchema).required() }),
    initial: { list: [] },
  });
  const saved = () => store.getState().list;

  function setFavourite(app: InstalledApp, wanted: boolean) {
    const others = saved().filter(each => each.packageName !== app.packageName);
    if (wanted && others.length >= MOST_FAVOURITES) {
      notices.show(`The dock holds ${MOST_FAVOURITES} apps. Remove one first.`);
    } else {
      store.setState({ list: wanted ? [...others, app] : others });
    }
  }

  appList.subscribe(({ items }) => {
    // Every phone has apps, so an empty list is a failed read.
    if (items.length > 0 && saved().length > 0) {
      const stillInstalled = saved().flatMap(
        ({ packageName }) =>
          items.find(app => app.packageName === packageName) ?? [],
      );
      store.setState({ list: stillInstalled });
    }
  });

  return {
    ...store,
    setFavourite,
    move: (index: number, by: -1 | 1) =>
      store.setState({ list: move(saved(), index, by) }),
  };
}
