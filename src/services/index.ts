import type { Apps, Media, Notifications, Tools } from './glance';
import type { Hasher, Keychain, LockWindow } from './lock';
import type { AddressBook, Dialler } from './people';
import type { Permissions } from './permissions';
import type { Pictures } from './pictures';
import type { Sources } from './sources';
import type { Storage, System } from './system';
import type { Views } from './views';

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
  notifications: Notifications;
  media: Media;
  apps: Apps;
  tools: Tools;
  views: Views;
  pictures: Pictures;
  sources: Sources;
}
