import type { Services } from 'src/services';
import type { Phone } from '../phone/createPhone';
import { createLockWindow } from './lockWindow';
import { createAddressBook, createDialler } from './people';
import { createPermissions } from './permissions';
import { createHasher, createKeychain } from './secrets';
import { createStorage, createSystem } from './system';

export function createStandIns(phone: Phone): Services {
  return {
    lockWindow: createLockWindow(phone),
    keychain: createKeychain(phone),
    hasher: createHasher(phone),
    storage: createStorage(phone),
    system: createSystem(phone),
    permissions: createPermissions(phone),
    addressBook: createAddressBook(phone),
    dialler: createDialler(phone),
  };
}
