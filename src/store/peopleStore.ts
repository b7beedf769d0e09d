import { array, mixed, object, string } from 'yup';
import { CHAT_APPS } from 'src/domain/contacts/chatApps';
import {
  isSavedAs,
  LINK_STATES,
  MOST_PEOPLE,
  type Contact,
  type FrequentContact,
} from 'src/domain/contacts/contact';
import { personFrom, type NumberChoice } from 'src/domain/contacts/phoneNumber';
import { reconcile } from 'src/domain/contacts/reconcile';
import { move } from 'src/domain/lists/move';
import type { Services } from 'src/services';
import type { NoticeStore } from './noticeStore';
import type { PhoneListStore } from './phoneListStore';
import { createSavedStore } from './savedStore';

const personSchema = object({
  id: string().required(),
  contactId: string().required(),
  displayName: string().defined(),
  photoUri: string().nullable().defined(),
  number: object({
    label: string().defined(),
    text: string().defined(),
  }).required(),
  phoneE164: string()
    .matches(/^\+\d+$/)
    .nullable()
    .defined(),
  chatApp: string().oneOf(CHAT_APPS).nullable().defined(),
  lastUsed: string().nullable().defined(),
  link: string().oneOf(LINK_STATES).required(),
  knownNumbers: mixed<string[]>(Array.isArray).required(),
  lookalikes: mixed<string[]>(Array.isArray).required(),
});

interface Peers {
  addressBook: PhoneListStore<Contact>;
  notices: NoticeStore;
}

/** The frequent contacts, in the owner's order. */
export function createPeopleStore(
  { storage, system }: Services,
  { addressBook, notices }: Peers,
) {
  const store = createSavedStore<{ list: FrequentContact[] }>(storage, {
    key: 'people',
    schema: object({ list: array(personSchema).required() }),
    initial: { list: [] },
  });
  const saved = () => store.getState().list;

  function saveReconciled(list: FrequentContact[]) {
    store.setState({
      list: reconcile(list, addressBook.getState().items, system.country()),
    });
  }

  function update(id: string, changes: Partial<FrequentContact>) {
    store.setState({
      list: saved().map(person =>
        person.id === id ? { ...person, ...changes } : person,
      ),
    });
  }

  /** Says so when there is none. */
  function hasRoom(): boolean {
    if (saved().length >= MOST_PEOPLE) {
      notices.show(`You can keep ${MOST_PEOPLE} people. Remove one first.`);
    }
    return saved().length < MOST_PEOPLE;
  }

  function add(contact: Contact, choice: NumberChoice) {
    if (saved().some(person => isSavedAs(person, contact)) || !hasRoom()) {
      return;
    }
    const person: FrequentContact = {
      ...personFrom(contact, system.country()),
      ...choice,
      id: `${contact.id}-${system.wallClock().now}`,
      contactId: contact.id,
      link: 'linked',
      knownNumbers: [],
      lookalikes: [],
    };
    saveReconciled([...saved(), person]);
  }

  function restore(person: FrequentContact, index: number) {
    const isBack = saved().some(
      ({ contactId, displayName }) =>
        contactId === person.contactId && displayName === person.displayName,
    );
    if (!isBack && hasRoom()) {
      saveReconciled([
        ...saved().slice(0, index),
        person,
        ...saved().slice(index),
      ]);
    }
  }

  function remove(person: FrequentContact) {
    const index = saved().findIndex(({ id }) => id === person.id);
    notices.show(`${person.displayName} removed.`, () =>
      restore(person, index),
    );
    store.setState({ list: saved().filter(({ id }) => id !== person.id) });
  }

  addressBook.subscribe(({ items }) => {
    if (items.length > 0 && saved().length > 0) {
      saveReconciled(saved());
    }
  });

  return {
    ...store,
    hasRoom,
    add,
    remove,
    update,
    move: (index: number, by: -1 | 1) =>
      store.setState({ list: move(saved(), index, by) }),
  };
}

export type PeopleStore = ReturnType<typeof createPeopleStore>;
