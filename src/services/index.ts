import type { Hasher, Keychain, LockWindow } from './lock';
import type { AddressBook, Dialler } from './people';
import type { Permissions } from './permissions';
import type { Storage, System } from './system';

/** Everything the app needs from the phone and the network. */
export interface Services {
  lockWindow: LockWindow;
  keychain: Keychain;
  hasher: Hasher;
  storage: Storage;
  system: System;
  permissions: Permissions;
  addressBook: AddressBook;
  dialler: Dialler;
}
