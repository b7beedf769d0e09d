import { render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import disk from '../screens/savedByVersion1.json';
import { pass, press, screen } from '../support/actions';

// The phone's entry point and real adapters, with only the native side replaced.

const mockEvaluated = [];
const mockRecord = {
  version: 1,
  method: 'pin',
  pinLength: 4,
  rounds: 10000,
  salt: 'c2FsdA==',
  hash: 'aGFzaA==',
};
const mockRead = key => JSON.stringify(disk[key]);

function mockHeavy(name) {
  mockEvaluated.push(name);
  return {};
}

jest.mock('axios', () => ({ ...mockHeavy('HTTP client'), create() {} }));
jest.mock('feedsmith', () => mockHeavy('feed parser'));
jest.mock('libphonenumber-js/max', () => mockHeavy('phone-number data'));
jest.mock('react-native-vision-camera', () => mockHeavy('camera'));
jest.mock('react-native-webview', () => mockHeavy('web view'));

jest.mock('@notifee/react-native', () => ({
  onBackgroundEvent() {},
  cancelDisplayedNotification() {},
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-contacts', () => ({}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-geolocation-service', () => ({}));
jest.mock('react-native-keychain', () => ({
  getGenericPassword: async () => ({ password: JSON.stringify(mockRecord) }),
}));
jest.mock('react-native-localize', () => require('react-native-localize/mock'));
jest.mock('react-native-mmkv', () => ({
  createMMKV: () => ({ getString: mockRead, set() {} }),
}));
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const listen = () => ({ remove() {} });
const watchable = state => ({
  read: async () => state,
  onChange: listen,
  setWatching() {},
});

Object.assign(NativeModules, {
  VerandaLock: {
    getStatus: () => ({
      enabled: true,
      locked: true,
      hasSecret: true,
      canShow: true,
      screenOn: true,
      front: 'lock',
    }),
    onStatus: listen,
    onBack: listen,
    startWatching() {},
    setHasSecret() {},
    setSecretOnScreen() {},
    dismissSystemLock: async () => true,
    unlock: jest.fn(async () => true),
  },
  VerandaSecret: { matches: jest.fn(async () => true) },
  VerandaSystem: {
    getBootCount: () => 1,
    getUptimeMs: () => 0,
    getUtcOffsetMinutes: () => 0,
    hasNotificationAccess: async () => true,
  },
  VerandaPeople: { call: jest.fn(async () => 'started') },
  VerandaApps: {},
  VerandaNotifications: watchable({ notifications: [] }),
  VerandaMedia: watchable({ session: null }),
  VerandaTools: watchable({}),
});

async function openLockWindow() {
  const LockRoot = roots.get('VerandaLock')();
  render(<LockRoot />);
  await pass(0);
}

let roots;

beforeEach(() => {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  roots = new Map(register.mock.calls);
});

test('the first frame evaluates no heavy library', async () => {
  await openLockWindow();
  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(mockEvaluated).toEqual([]);
});

test('a call reaches Kotlin without loading the phone-number data', async () => {
  await openLockWindow();
  await press('People', 'Call Ana');
  expect(NativeModules.VerandaPeople.call).toHaveBeenCalledWith('+12025550143');
  expect(mockEvaluated).toEqual([]);
});

test('an entry is checked in Kotlin against the keychain’s record', async () => {
  await openLockWindow();
  await press('Unlock', ...'9753');
  expect(NativeModules.VerandaSecret.matches).toHaveBeenCalledWith(
    '9753',
    10000,
    'c2FsdA==',
    'aGFzaA==',
  );
  expect(NativeModules.VerandaLock.unlock).toHaveBeenCalledTimes(1);
});
