import { Platform } from 'react-native';
import {
  checkMultiple,
  checkNotifications,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  requestNotifications,
  type AndroidPermission,
  type PermissionStatus,
} from 'react-native-permissions';
import type {
  Permission,
  Permissions,
  PermissionState,
} from 'src/services/permissions';
import NativeLock from 'src/specs/NativeLock';
import NativeSystem from 'src/specs/NativeSystem';

const { ANDROID } = PERMISSIONS;
const ANDROID_10 = 29;

interface Gate {
  isGranted(): Promise<boolean>;
  request(): Promise<PermissionState>;
}

function stateOf(statuses: PermissionStatus[]): PermissionState {
  if (statuses.every(status => status === 'granted')) {
    return 'granted';
  }
  return statuses.includes('blocked') ? 'blocked' : 'denied';
}

function prompted(...names: AndroidPermission[]): Gate {
  return {
    isGranted: async () =>
      stateOf(Object.values(await checkMultiple(names))) === 'granted',
    request: async () => stateOf(Object.values(await requestMultiple(names))),
  };
}

/** A switch in the system's settings. Its new state is read when the user returns. */
function switched(isGranted: Gate['isGranted'], openPage: () => void): Gate {
  return {
    isGranted,
    async request() {
      openPage();
      return 'denied';
    },
  };
}

const gates: Record<Permission, Gate> = {
  overlay: switched(
    async () => NativeLock.getStatus().canShow,
    () => NativeSystem.openOverlaySettings(),
  ),
  notifications: switched(
    () => NativeSystem.hasNotificationAccess(),
    () => NativeSystem.openNotificationAccessSettings(),
  ),
  contacts: prompted(ANDROID.READ_CONTACTS),
  location: prompted(ANDROID.ACCESS_COARSE_LOCATION),
  calls: prompted(ANDROID.CALL_PHONE),
  camera:
    Number(Platform.Version) >= ANDROID_10
      ? prompted(ANDROID.CAMERA)
      : prompted(ANDROID.CAMERA, ANDROID.WRITE_EXTERNAL_STORAGE),
  alerts: {
    isGranted: async () => (await checkNotifications()).status === 'granted',
    request: async () => stateOf([(await requestNotifications()).status]),
  },
};

export const permissions: Permissions = {
  isGranted: permission => gates[permission].isGranted(),
  request: permission => gates[permission].request(),
  openAppInfo: () => openSettings('application'),
};
