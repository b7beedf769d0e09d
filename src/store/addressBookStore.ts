import type { Services } from 'src/services';
import type { PermissionStore } from './permissionStore';
import { createPhoneListStore } from './phoneListStore';
import type { PhoneStore } from './phoneStore';

export function createAddressBookStore(
  { addressBook }: Services,
  phone: PhoneStore,
  permissions: PermissionStore,
) {
  const store = createPhoneListStore(addressBook, {
    nameOf: contact => contact.name,
    isSearchable: contact => contact.numbers.length > 0,
  });
  phone.soonAfterWaking(store.refresh);
  permissions.subscribe(({ contacts }, before) => {
    if (before.contacts !== undefined && contacts !== before.contacts) {
      store.refresh();
    }
  });
  return store;
}
