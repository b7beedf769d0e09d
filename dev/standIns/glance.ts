import type { Apps, Media, Notifications, Tools } from 'src/services/glance';
import type { Phone } from '../phone/createPhone';
import type { PhoneState } from '../phone/state';
import { revisionOf } from './revision';

const TRACKS = [
  { title: 'Long Shadows', artist: 'The Porch Lights' },
  { title: 'Monsoon Post', artist: 'Kavya Rao' },
  { title: 'Slow Ferry', artist: 'Harbour Nine' },
];

const changesOf =
  (phone: Phone, select: (state: PhoneState) => unknown) =>
  (listener: () => void) =>
    phone.watch(select)(listener);

export function createNotifications(phone: Phone): Notifications {
  async function cancel(key: string) {
    phone.setState(({ notifications }) => ({
      notifications: notifications.filter(each => each.key !== key),
    }));
  }
  return {
    onChange: changesOf(phone, state => state.notifications),
    read: async () => ({
      notifications: phone.allows('notifications')
        ? phone.getState().notifications
        : [],
      defaultApps: { dialler: 'sample.phone', sms: 'sample.texts' },
    }),
    async open(key) {
      phone.launch(`notification ${key}`);
      await cancel(key);
    },
    cancel,
  };
}

export function createMedia(phone: Phone): Media {
  return {
    onChange: changesOf(phone, state => [state.musicPlaying, state.track]),
    async read() {
      phone.demand('notifications');
      const { musicPlaying, track } = phone.getState();
      return {
        session: {
          ...TRACKS[track],
          packageName: 'sample.tunes',
          playing: musicPlaying,
        },
      };
    },
    async send(command) {
      phone.record(`Music: ${command}`);
      if (command === 'play' || command === 'pause') {
        phone.setState({ musicPlaying: command === 'play' });
      } else {
        const step = command === 'next' ? 1 : TRACKS.length - 1;
        phone.setState(({ track }) => ({
          track: (track + step) % TRACKS.length,
        }));
      }
    },
  };
}

export function createApps(phone: Phone): Apps {
  return {
    revision: revisionOf(() => [phone.getState().apps]),
    read: async () => phone.getState().apps,
    launch: async packageName => phone.launch(packageName),
  };
}

/** Behaves as Android 13 does: apps may not switch the radios. */
export function createTools(phone: Phone): Tools {
  const statesOf = ({ flashlight, wifi, bluetooth, ringer }: PhoneState) => ({
    flashlight,
    wifi,
    bluetooth,
    ringer,
  });
  return {
    onChange: changesOf(phone, statesOf),
    read: async () => statesOf(phone.getState()),
    async setFlashlight(flashlight) {
      phone.record(`Flashlight ${flashlight ? 'on' : 'off'}`);
      phone.setState({ flashlight });
    },
    setWifi: async () => phone.launch('Wi-Fi panel'),
    setBluetooth: async () => phone.launch('Bluetooth settings'),
    async setRinger(ringer) {
      phone.record(`Ringer: ${ringer}`);
      phone.setState({ ringer });
    },
  };
}
