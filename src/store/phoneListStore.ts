import { createStore } from 'zustand/vanilla';
import { createNameSearch } from 'src/domain/search/nameSearch';
import { sortByName } from 'src/domain/search/sortByName';
import type { ListSource } from 'src/services/watch';

interface ListOptions<Item> {
  nameOf(item: Item): string;
  isSearchable?(item: Item): boolean;
}

interface ListState<Item> {
  status: 'loading' | 'ready' | 'failed';
  items: Item[];
  search(query: string): Item[];
}

/** A searchable copy of a long list that the phone owns, read again only when it has changed. */
export function createPhoneListStore<Item>(
  source: ListSource<Item>,
  { nameOf, isSearchable = () => true }: ListOptions<Item>,
) {
  function holding(items: Item[]) {
    const searchable = sortByName(items.filter(isSearchable), nameOf);
    return { items, search: createNameSearch(searchable, nameOf) };
  }
  const store = createStore<ListState<Item>>(() => ({
    status: 'loading',
    ...holding([]),
  }));
  let wantedRevision: number | null = null;

  async function refresh() {
    try {
      const revision = await source.revision();
      if (revision === wantedRevision) {
        return;
      }
      wantedRevision = revision;
      if (store.getState().status === 'failed') {
        store.setState({ status: 'loading' });
      }
      const items = await source.read();
      if (revision === wantedRevision) {
        store.setState({ status: 'ready', ...holding(items) });
      }
    } catch {
      wantedRevision = null;
      store.setState({ status: 'failed', ...holding([]) });
    }
  }

  return { ...store, refresh };
}

export type PhoneListStore<Item> = ReturnType<
  typeof createPhoneListStore<Item>
>;
