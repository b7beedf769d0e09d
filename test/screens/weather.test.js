import { HOUR, MINUTE } from 'src/domain/time/wallClock';
import {
  asked,
  button,
  change,
  choose,
  enterPin,
  pass,
  press,
  relock,
  screen,
  startInSettings,
  startLocked,
} from '../support/phone';

const timesAsked = phone => asked(phone, /Fetch weather/).length;
const chip = temperature =>
  screen.getByLabelText(`Partly cloudy, ${temperature}`);

test('the unit follows Settings', async () => {
  const phone = await startInSettings();
  await press('Weather');
  await choose('radio', 'Fahrenheit (°F)');
  await relock(phone);
  expect(chip('71°F')).toBeOnTheScreen();
});

test('weather is refreshed only after 30 minutes', async () => {
  const phone = await startLocked();
  await relock(phone, 29 * MINUTE);
  expect(timesAsked(phone)).toBe(1);
  await pass(MINUTE);
  expect(timesAsked(phone)).toBe(2);
});

test('a cache dated in the future is stale', async () => {
  const phone = await startLocked();
  await change(phone, { clockShiftMs: -HOUR });
  await relock(phone);
  expect(timesAsked(phone)).toBe(2);
});

test('the last snapshot stays when the source fails', async () => {
  const phone = await startLocked();
  await change(phone, { sourceModes: { weather: 'failing' } });
  await relock(phone, HOUR);
  expect(chip('21°C')).toBeOnTheScreen();
});

test('a refusal is not retried at every wake', async () => {
  const phone = await startLocked({ sourceModes: { weather: 'refusing' } });
  await relock(phone, MINUTE);
  await pass(3 * MINUTE);
  expect(timesAsked(phone)).toBe(1);
});

test('a slow source gets one request at a time', async () => {
  const phone = await startLocked({ sourceModes: { weather: 'slow' } });
  await relock(phone);
  expect(timesAsked(phone)).toBe(1);
});

test('"Set location" leads to the grant', async () => {
  const phone = await startLocked({ permissions: { location: 'denied' } });
  await press('Set location');
  await enterPin();
  await press('Allow Location', 'Grant');
  await relock(phone);
  expect(chip('21°C')).toBeOnTheScreen();
});

test('with no position to be had, the chip says so', async () => {
  await startLocked({ locationOff: true });
  expect(button('No weather')).toBeOnTheScreen();
});
