import {
  enterWrongPins,
  press,
  startInSettings,
  startLocked,
  text,
} from '../support/phone';
import version1 from './savedByVersion1.json';

// A released format: add a file for a new version, and never edit this one.
const disk = Object.fromEntries(
  Object.entries(version1).map(([key, saved]) => [key, JSON.stringify(saved)]),
);
const upgraded = { disk, airplaneMode: true, contacts: [] };

test.each([
  ['weather and its unit', startLocked, [], '50°F'],
  ['people', startLocked, ['People'], 'Ana'],
  ['news', startLocked, ['News'], 'Old derby'],
  ['scores', startLocked, ['News'], 'Kings v Rangers'],
  ['favourites', startInSettings, ['Favourite apps'], 'Atlas'],
  ['rules', startInSettings, ['Notifications'], 'Other · Hidden'],
  ['wallpapers', startInSettings, ['Wallpaper'], 'Dunes'],
  ['points', startInSettings, ['Rewards'], '41 points'],
  [
    'coupons',
    state => startInSettings({ ...state, country: 'IN' }),
    ['Rewards'],
    '₹75 off',
  ],
])('version 1 opens with its %s', async (_, start, taps, words) => {
  await start(upgraded);
  await press(...taps);
  expect(text(words)).toBeOnTheScreen();
});

test('version 1 opens with its count of wrong entries', async () => {
  await startLocked(upgraded);
  await press('Unlock');
  await enterWrongPins(1);
  expect(text(/Too many tries/)).toBeNull();
  await enterWrongPins(1);
  expect(text(/Too many tries/)).toBeOnTheScreen();
});
