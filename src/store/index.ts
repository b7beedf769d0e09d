import type { Services } from 'src/services';
import { createAddressBookStore } from './addressBookStore';
import { createAttemptStore } from './attemptStore';
import { createBatteryStore } from './batteryStore';
import { createClockStore } from './clockStore';
import { createHandoffStore } from './handoffStore';
import { createLockStore } from './lockStore';
import { createNoticeStore, reportFailedSaves } from './noticeStore';
import { createPeopleStore } from './peopleStore';
import { createPerformer } from './performer';
import { createPermissionStore } from './permissionStore';
import { createPhoneStore } from './phoneStore';
import { createReachStore } from './reachStore';
import { createSecretStore } from './secretStore';
import { createSecurityStore } from './securityStore';
import { createSettingsStore } from './settingsStore';

export function createStores(given: Services) {
  const phone = createPhoneStore(given);
  const notices = createNoticeStore(given, phone);
  // The attempt count alone must see a failed save: it then refuses the entry.
  const attempts = createAttemptStore(given, phone);
  const services = {
    ...given,
    storage: reportFailedSaves(given.storage, notices),
  };

  const secret = createSecretStore(services, attempts);
  const permissions = createPermissionStore(services, phone);
  const handoff = createHandoffStore(services);
  const addressBook = createAddressBookStore(services, phone);
  const people = createPeopleStore(services, { addressBook, notices });

  const stores = {
    phone,
    notices,
    attempts,
    secret,
    permissions,
    handoff,
    addressBook,
    people,
    reach: createReachStore(services, { phone, people, notices }),
    security: createSecurityStore(services, { phone, secret, notices }),
    settings: createSettingsStore(services),
    clock: createClockStore(services, phone),
    battery: createBatteryStore(services, phone),
  };
  const perform = createPerformer(stores);

  return { ...stores, lock: createLockStore(services, { ...stores, perform }) };
}

export type Stores = ReturnType<typeof createStores>;
