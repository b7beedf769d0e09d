import { sampleApps } from '../../dev/samples/apps';
import {
  change,
  choose,
  labels,
  press,
  relock,
  saved,
  startInSettings,
  startLocked,
  text,
  type,
} from '../support/phone';

const docked = count => ({
  disk: { favourites: saved({ list: sampleApps.slice(0, count) }) },
});
const dock = () =>
  labels('button', /^Open /).map(label => label.replace('Open ', ''));

test('an app found in the picker joins the dock', async () => {
  const phone = await startInSettings();
  await press('Favourite apps', 'Choose apps');
  await type('Search apps', 'WAL');
  await choose('checkbox', /./);
  await relock(phone);
  expect(dock()).toEqual(['Wallet']);
});

test('the dock follows the owner’s order', async () => {
  const phone = await startInSettings(docked(3));
  await press('Favourite apps', 'Move Mail up');
  await relock(phone);
  expect(dock()).toEqual(['Atlas', 'Mail', 'Texts']);
});

test('the ninth is refused with a message', async () => {
  await startInSettings(docked(8));
  await press('Favourite apps', 'Choose apps');
  await choose('checkbox', 'Notes');
  expect(text('The dock holds 8 apps. Remove one first.')).toBeOnTheScreen();
});

test('an uninstalled app goes silently', async () => {
  const phone = await startLocked(docked(2));
  await change(phone, { apps: sampleApps.slice(1) });
  await relock(phone);
  expect(dock()).toEqual(['Texts']);
});

test('a failed read of the app list removes nothing', async () => {
  const read = () => Promise.reject(new Error('The package manager died'));
  await startLocked(docked(2), ({ apps }) => ({ apps: { ...apps, read } }));
  expect(dock()).toEqual(['Atlas', 'Texts']);
});

test('one damaged store falls back alone', async () => {
  await startLocked({
    disk: { ...docked(1).disk, people: '{"sta', settings: '[]' },
  });
  expect(dock()).toEqual(['Atlas']);
});
