import type { Services } from 'src/services';
import { createPhoneListStore } from './phoneListStore';
import type { PhoneStore } from './phoneStore';

export function createAppListStore({ apps }: Services, phone: PhoneStore) {
  const store = createPhoneListStore(apps, { nameOf: app => app.label });
  phone.soonAfterWaking(store.refresh);
  return store;
}
