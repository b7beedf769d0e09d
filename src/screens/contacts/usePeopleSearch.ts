import { useMemo } from 'react';
import { useStore } from 'zustand';
import {
  savedContactIds,
  type Contact,
  type Person,
} from 'src/domain/contacts/contact';
import { createNameSearch } from 'src/domain/search/nameSearch';
import { useApp } from 'src/hooks/useApp';

/** Frequent contacts first, then the rest of the address book. A blank query gives the frequent ones. */
export function usePeopleSearch(query: string): (Person | Contact)[] {
  const { people, addressBook } = useApp();
  const saved = useStore(people, state => state.list);
  const searchBook = useStore(addressBook, state => state.search);

  return useMemo(() => {
    if (!query.trim()) {
      return saved;
    }
    const savedIds = savedContactIds(saved);
    const others = searchBook(query).filter(({ id }) => !savedIds.has(id));
    return [
      ...createNameSearch(saved, person => person.displayName)(query),
      ...others,
    ];
  }, [query, saved, searchBook]);
}
