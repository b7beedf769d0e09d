import { getUniqueId } from 'react-native-device-info';
import { createHttpSources } from 'src/networking';
import type { Services } from 'src/services';
import { apps, media, notifications, tools } from './glance';
import { lockWindow } from './lockWindow';
import { addressBook, dialler } from './people';
import { permissions } from './permissions';
import { pictures } from './pictures';
import { hasher, keychain } from './secrets';
import { storage } from './storage';
import { system } from './system';
import { views } from './views';

export const androidServices: Services = {
  lockWindow,
  keychain,
  hasher,
  storage,
  system,
  permissions,
  addressBook,
  dialler,
  notifications,
  media,
  apps,
  tools,
  views,
  pictures,
  sources: createHttpSources(getUniqueId),
};
