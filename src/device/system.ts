import { ToastAndroid, Vibration } from 'react-native';
import { getVersion } from 'react-native-device-info';
import {
  getCountry,
  getTemperatureUnit,
  uses24HourClock,
} from 'react-native-localize';
import type { System } from 'src/services/system';
import NativeSystem from 'src/specs/NativeSystem';
import { onBattery } from './battery';
import { setLostPermissionAlert } from './lostPermissionAlert';
import { locate, onOnline } from './surroundings';

const TWO_BUZZES_MS = [0, 40, 60, 40];

export const system: System = {
  appVersion: () => getVersion(),
  wallClock: () => ({
    now: Date.now(),
    utcOffsetMinutes: NativeSystem.getUtcOffsetMinutes(),
    uses24Hour: uses24HourClock(),
  }),
  uptime: () => ({
    boot: NativeSystem.getBootCount(),
    ms: NativeSystem.getUptimeMs(),
  }),
  country: () => (NativeSystem.getSimCountry() || getCountry()).toUpperCase(),
  onBattery,
  onOnline,
  locate,
  tempUnit: () => (getTemperatureUnit() === 'fahrenheit' ? 'F' : 'C'),
  vibrate: () => Vibration.vibrate(TWO_BUZZES_MS),
  openSystemLockSettings: () => NativeSystem.openSystemLockSettings(),
  showToast: text => ToastAndroid.show(text, ToastAndroid.LONG),
  setLostPermissionAlert,
};
