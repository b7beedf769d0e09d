import {
  change,
  happen,
  pass,
  screen,
  startLocked,
  swipe,
  text,
} from '../support/phone';

const clock = name => screen.getByRole('timer', { name });

test.each([
  ['12-hour form', {}, '9:41 AM, Thursday, 4 March'],
  [
    '24-hour form',
    { uses24Hour: true, utcOffsetMinutes: 330 },
    '15:11, Thursday, 4 March',
  ],
  ['own day', { utcOffsetMinutes: -600 }, '11:41 PM, Wednesday, 3 March'],
])('the clock shows the phone’s %s', async (_, changes, spoken) => {
  await startLocked(changes);
  expect(clock(spoken)).toBeOnTheScreen();
});

test('the clock turns on the minute', async () => {
  await startLocked();
  await pass(60000);
  expect(clock(/^9:42/)).toBeOnTheScreen();
});

test('the clock is right the moment the phone wakes', async () => {
  const phone = await startLocked({ screenOn: false });
  await pass(2 * 3600000);
  await happen(phone.wake);
  expect(clock(/^11:41/)).toBeOnTheScreen();
});

test('the charging line shows only while plugged in', async () => {
  const phone = await startLocked();
  expect(text(/Charging/)).toBeNull();
  await change(phone, { charging: true });
  expect(text('Charging, 64%')).toBeOnTheScreen();
});

test('a nudge is not a swipe', async () => {
  await startLocked();
  await swipe('up', 'Lock screen', 30);
  expect(text('Enter your PIN')).toBeNull();
});
