import { DAY } from 'src/domain/time/wallClock';
import { ana, withPeople } from '../support/people';
import {
  button,
  change,
  heading,
  labels,
  pass,
  press,
  relock,
  startInSettings,
  startLocked,
  swipe,
  text,
  type,
  wallpaper,
} from '../support/phone';

test('4. Daily wallpaper offline', async () => {
  const phone = await startLocked();

  await change(phone, { airplaneMode: true });
  await relock(phone, DAY);

  expect(text('Friday, 5 March')).toBeOnTheScreen();
  expect(wallpaper()).toBe('2027-03-04');
  expect(text(/offline|error|couldn’t/i)).toBeNull();
});

test('5. Own image', async () => {
  const phone = await startInSettings();

  await press('Wallpaper', 'Choose a photo', 'Moonrise photo');
  await relock(phone);
  expect(wallpaper()).toMatch(/^own/);

  await change(phone, {
    files: phone.getState().files.filter(name => name !== wallpaper()),
  });
  await relock(phone);
  await pass(250);
  expect(wallpaper()).toBe('2027-03-04');
});

test('9. News offline', async () => {
  await startLocked({ airplaneMode: true });

  await swipe('left');

  expect(text('No stories yet. Connect to load news.')).toBeOnTheScreen();
});

test('10. Search sections', async () => {
  await startLocked(withPeople([ana]));

  await press('Search');
  await type('People, apps and the web', 'a');
  await pass(250);

  expect(
    labels(/heading|button/, /^(Contacts|Call |Apps|Open |Web|.* near me)/),
  ).toEqual([
    'Contacts',
    'Call Ana',
    'Apps',
    'Open Atlas',
    'Web',
    'Search the web for a near me',
  ]);
});

test('11. Weather denied', async () => {
  await startLocked({ permissions: { location: 'denied' } });

  expect(button('Set location')).toBeOnTheScreen();
});

test('12. Rewards hidden', async () => {
  await startInSettings({ country: 'DE' });

  expect(heading('Settings')).toBeOnTheScreen();
  expect(text('Rewards')).toBeNull();
});
