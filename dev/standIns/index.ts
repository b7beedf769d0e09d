import type { Services } from 'src/services';
import type { Phone } from '../phone/createPhone';
import {
  createApps,
  createMedia,
  createNotifications,
  createTools,
} from './glance';
import { createLockWindow } from './lockWindow';
import { createAddressBook, createDialler } from './people';
import { createPermissions } from './permissions';
import { createPictures } from './pictures';
import { createHasher, createKeychain } from './secrets';
import { createSources } from './sources';
import { createStorage, createSystem } from './system';
import { createViewfinder } from './viewfinder';
import { createWebPage } from './webPage';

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
    notifications: createNotifications(phone),
    media: createMedia(phone),
    apps: createApps(phone),
    tools: createTools(phone),
    views: {
      Viewfinder: createViewfinder(phone),
      WebPage: createWebPage(phone),
    },
    pictures: createPictures(phone),
    sources: createSources(phone),
  };
}
