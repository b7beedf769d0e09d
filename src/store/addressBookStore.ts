import type { Services } from 'src/services';
import { createPhoneListStore } from './phoneListStore';
import type { PhoneStore } from './phoneStore';

export function createAddressBookStore(
  { addressBook }: Services,
  phone: PhoneStore,
) {
  const store = createPhoneListStore(addressBook, {
    nameOf: contact => contact.name,
    isSearchable: contact => contact.numbers.length > 0,
  });
  phone.soonAfterWaking(store.refresh);
  return store;
}
