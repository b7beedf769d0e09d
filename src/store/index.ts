import { unknownTools } from 'src/domain/tools/tools';
import type { Services } from 'src/services';
import { createAddressBookStore } from './addressBookStore';
import { createAppListStore } from './appListStore';
import { createAttemptStore } from './attemptStore';
import { createBatteryStore } from './batteryStore';
import { createClockStore } from './clockStore';
import { createCouponStore } from './couponStore';
import { createCricketStore } from './cricketStore';
import { createDailyWallpaperStore } from './dailyWallpaperStore';
import { createFavouriteStore } from './favouriteStore';
import { createHandoffStore } from './handoffStore';
import { createLiveStore } from './liveStore';
import { createLockStore } from './lockStore';
import { createMusicStore } from './musicStore';
import { createNetworkStore } from './networkStore';
import { createNewsStore } from './newsStore';
import { createNoticeStore, reportFailedSaves } from './noticeStore';
import { createNotificationStore } from './notificationStore';
import { createPeopleStore } from './peopleStore';
import { createPerformer } from './performer';
import { createPermissionStore } from './permissionStore';
import { createPhoneStore } from './phoneStore';
import { createPictureStore } from './pictureStore';
import { createPointStore } from './pointStore';
import { createReachStore } from './reachStore';
import { createRuleStore } from './ruleStore';
import { createSecretStore } from './secretStore';
import { createSecurityStore } from './securityStore';
import { createSettingsStore } from './settingsStore';
import { createWeatherStore } from './weatherStore';

export function createStores(given: Services) {
  const phone = createPhoneStore(given);
  const notices = createNoticeStore(given, phone);
  // The attempt count alone must see a failed save: it then refuses the entry.
  const attempts = createAttemptStore(given, phone);
  const services = {
    ...given,
    storage: reportFailedSaves(given.storage, notices),
  };

  const settings = createSettingsStore(services);
  const network = createNetworkStore(services, phone);
  const secret = createSecretStore(services, attempts);
  const permissions = createPermissionStore(services, phone);
  const handoff = createHandoffStore(services);
  const addressBook = createAddressBookStore(services, phone, permissions);
  const appList = createAppListStore(services, phone);
  const people = createPeopleStore(services, { addressBook, notices });

  const stores = {
    phone,
    notices,
    settings,
    network,
    attempts,
    secret,
    permissions,
    handoff,
    addressBook,
    people,
    appList,
    reach: createReachStore(services, { phone, people, notices }),
    security: createSecurityStore(services, { phone, secret, notices }),
    clock: createClockStore(services, phone),
    battery: createBatteryStore(services, phone),
    favourites: createFavouriteStore(services, { appList, notices }),
    shade: createNotificationStore(services, phone),
    rules: createRuleStore(services),
    music: createMusicStore(services, phone),
    tools: createLiveStore(services.tools, unknownTools),
    pictures: createPictureStore(services, { phone, settings, notices }),
    dailyWallpapers: createDailyWallpaperStore(services, network),
    weather: createWeatherStore(services, network),
    news: createNewsStore(services, network),
    cricket: createCricketStore(services, network),
    points: createPointStore(services, network),
    coupons: createCouponStore(services, { network, notices }),
  };
  const perform = createPerformer(services, stores);

  return { ...stores, lock: createLockStore(services, { ...stores, perform }) };
}

export type Stores = ReturnType<typeof createStores>;
