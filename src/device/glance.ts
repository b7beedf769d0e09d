import Torch from 'react-native-torch';
import type { Apps, Media, Notifications, Tools } from 'src/services/glance';
import NativeApps from 'src/specs/NativeApps';
import NativeMedia from 'src/specs/NativeMedia';
import NativeNotifications from 'src/specs/NativeNotifications';
import NativeTools from 'src/specs/NativeTools';
import { watchable } from './watchable';

export const apps: Apps = NativeApps;

export const notifications: Notifications = {
  ...watchable(NativeNotifications),
  open: key => NativeNotifications.open(key),
  cancel: key => NativeNotifications.cancel(key),
};

export const media: Media = {
  ...watchable(NativeMedia),
  send: command => NativeMedia.send(command),
};

export const tools: Tools = {
  ...watchable(NativeTools),
  setFlashlight: on => Torch.switchState(on),
  setWifi: on => NativeTools.setWifi(on),
  setBluetooth: on => NativeTools.setBluetooth(on),
  setRinger: mode => NativeTools.setRinger(mode),
};
