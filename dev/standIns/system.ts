import type { Storage, System } from 'src/services/system';
import { version } from '../../package.json';
import type { Phone } from '../phone/createPhone';
import type { PhoneState } from '../phone/state';

const isOnline = (state: PhoneState) => !state.airplaneMode;

const batteryOf = (state: PhoneState) => ({
  pluggedIn: state.charging,
  percent: 64,
});

export function createStorage(phone: Phone): Storage {
  const { process } = phone.getState();
  return {
    get: key => phone.getState().disk[key],
    set(key, value) {
      const state = phone.getState();
      if (state.diskFull) {
        throw new Error('No space left on the device');
      }
      if (state.process === process) {
        phone.setState({ disk: { ...state.disk, [key]: value } });
      }
    },
  };
}

export function createSystem(phone: Phone): System {
  return {
    appVersion: () => version,
    wallClock() {
      const { clockShiftMs, utcOffsetMinutes, uses24Hour } = phone.getState();
      return { now: Date.now() + clockShiftMs, utcOffsetMinutes, uses24Hour };
    },
    uptime() {
      const { boot, bootedAt } = phone.getState();
      return { boot, ms: Date.now() - bootedAt };
    },
    country: () => phone.getState().country,
    onBattery(listener) {
      listener(batteryOf(phone.getState()));
      return phone.watch(batteryOf)(listener);
    },
    onOnline(listener) {
      listener(isOnline(phone.getState()));
      return phone.watch(isOnline)(listener);
    },
    async locate() {
      phone.demand('location');
      if (phone.getState().locationOff) {
        throw new Error('Location is switched off');
      }
      return { lat: 38.72, lon: -9.14 };
    },
    tempUnit: () => 'C',
    vibrate: () => phone.record('Vibrate'),
    async openSystemLockSettings() {
      if (
        (await phone.ask('Screen lock', 'Set a lock', 'Cancel')) ===
        'Set a lock'
      ) {
        phone.setState({ hasSystemLock: true });
      }
    },
    showToast: text => phone.record(`Toast: ${text}`),
    setLostPermissionAlert: alertShown => phone.setState({ alertShown }),
  };
}
