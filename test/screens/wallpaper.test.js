import { fireEvent } from '@testing-library/react-native';
import { DAY, HOUR } from 'src/domain/time/wallClock';
import {
  asked,
  change,
  happen,
  pass,
  press,
  relock,
  screen,
  startInSettings,
  startLocked,
  text,
  wallpaper,
} from '../support/phone';

const timesAsked = phone => asked(phone, /Fetch wallpaper 20/).length;

test('with no image ever cached, the gradient shows', async () => {
  await startLocked({ airplaneMode: true });
  expect(wallpaper()).toBeNull();
});

test.each(['working', 'failing', 'refusing', 'empty'])(
  'a source that is %s is asked once a day',
  async mode => {
    const phone = await startLocked({ sourceModes: { wallpaper: mode } });
    await happen(phone.killApp);
    await relock(phone, HOUR);
    expect(timesAsked(phone)).toBe(1);
  },
);

test('being offline does not use up the day’s fetch', async () => {
  const phone = await startLocked({ airplaneMode: true });
  await change(phone, { airplaneMode: false });
  expect(wallpaper()).toBe('2027-03-04');
});

test('the last 7 images stay on disk', async () => {
  const phone = await startLocked();
  for (let day = 0; day < 8; day++) {
    await relock(phone, DAY);
  }
  expect(phone.getState().files.map(name => Number(name.slice(-2)))).toEqual([
    6, 7, 8, 9, 10, 11, 12,
  ]);
});

describe('a broken download', () => {
  async function breakTomorrowsDownload() {
    const save = jest.fn();
    const phone = await startLocked({}, ({ pictures }) => ({
      pictures: { ...pictures, save: save.mockImplementation(pictures.save) },
    }));
    save.mockRejectedValueOnce(new Error('Not an image'));
    await relock(phone, DAY);
    return phone;
  }

  test('never replaces a good image', async () => {
    await breakTomorrowsDownload();
    expect(wallpaper()).toBe('2027-03-04');
  });

  test('is tried again later that day', async () => {
    await relock(await breakTomorrowsDownload(), HOUR);
    expect(wallpaper()).toBe('2027-03-05');
  });
});

test('an image that cannot be drawn gives way to the one before', async () => {
  await relock(await startLocked(), DAY);
  await happen(() => fireEvent(screen.getByTestId('wallpaper'), 'error'));
  expect(wallpaper()).toBe('2027-03-04');
});

test('a new own image removes the copy of the last', async () => {
  const phone = await startInSettings({ airplaneMode: true });
  await press(
    'Wallpaper',
    'Choose a photo',
    'White photo',
    'Choose a photo',
    'Black photo',
  );
  expect(phone.getState().files).toEqual([wallpaper()]);
});

test('Settings shows the caption and credit', async () => {
  await startInSettings();
  await press('Wallpaper');
  await pass(250);
  expect(text('Last light over the high pass © Veranda')).toBeOnTheScreen();
});
