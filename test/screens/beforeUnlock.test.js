import { samplePhone } from '../../dev/samples/samplePhone';
import {
  asked,
  enterPin,
  choose,
  searchTheWebFor,
  start,
} from '../support/phone';

const taps =
  (...names) =>
  async () => {
    for (const name of names) {
      await choose(/button|switch|radio|link/, name);
    }
  };

// prettier-ignore
const actions = [
  ['a call',          'at once',      taps('People', 'Call Dad'),           'Call +12025550111'],
  ['pause',           'at once',      taps('Pause'),                        'Music: pause'],
  ['next track',      'at once',      taps('Next track'),                   'Music: next'],
  ['previous track',  'at once',      taps('Previous track'),               'Music: previous'],
  ['the flashlight',  'at once',      taps('Tools', 'Flashlight'),          'Flashlight on'],
  ['a photo',         'at once',      taps('Camera', 'Take photo'),         'Save a back photo'],
  ['Emergency',       'at once',      taps('Unlock', 'Emergency'),          'Open the emergency dialler'],
  ['the dialler',     'after unlock', taps('People', 'Call Dad'),           'Open tel:+12025550111', 'calls'],
  ['a text',          'after unlock', taps('People', 'Text Dad'),           'Open smsto:+12025550111'],
  ['a chat',          'after unlock', taps('People', 'Chat with Dad'),      'Open https://wa.me/12025550111 in com.whatsapp'],
  ['editing people',  'after unlock', taps('People', 'Edit people'),        'Open Veranda'],
  ['an app',          'after unlock', taps('Open Atlas'),                   'Open sample.atlas'],
  ['a notification',  'after unlock', taps(/^Calls/, 'Missed call'),        'Open notification Phone/Missed call'],
  ['Wi-Fi',           'after unlock', taps('Tools', 'Wi-Fi'),               'Open Wi-Fi panel'],
  ['Bluetooth',       'after unlock', taps('Tools', 'Bluetooth'),           'Open Bluetooth settings'],
  ['the ringer',      'after unlock', taps('Tools', 'Silent'),              'Ringer: silent'],
  ['a story',         'after unlock', taps('News', /Night trains/),         'Load https://courier.example/top/1'],
  ['a web search',    'after unlock', () => searchTheWebFor('tea'),         'Load https://search.example/?q=tea'],
  ['"Grant access"',  'after unlock', taps('Grant access'),                 'Open Veranda', 'notifications'],
  ['"Set location"',  'after unlock', taps('Set location'),                 'Open Veranda', 'location'],
  ['"Allow camera"',  'after unlock', taps('Camera', 'Allow camera'),       'Open Veranda', 'camera'],
].map(([name, when, act, request, denied]) => ({ name, when, act, request, denied }));

test.each(actions)(
  '$name runs $when',
  async ({ when, act, request, denied }) => {
    const state = samplePhone();
    const phone = await start({
      ...state,
      permissions: { ...state.permissions, [denied]: 'denied' },
    });

    await act();
    expect(asked(phone)).toEqual(when === 'at once' ? [request] : []);

    if (when === 'after unlock') {
      await enterPin();
      expect(asked(phone).at(-1)).toBe(request);
    }
  },
);
