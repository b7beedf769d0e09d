import {
  button,
  change,
  choose,
  enterPin,
  enterWrongPins,
  happen,
  isLocked,
  pass,
  press,
  relock,
  startInSettings,
  startLocked,
  swipe,
  text,
  type,
  withSecret,
} from '../support/phone';

const savedCount = phone =>
  JSON.parse(phone.getState().disk.attempts).state.failedAttempts;
const waitOf = time => text(`Too many tries. Try again in ${time}`);

async function afterWrongPins(count, changes) {
  const phone = await startLocked(changes);
  await swipe('up');
  await enterWrongPins(count);
  return phone;
}

test('the sixth wrong entry doubles the wait', async () => {
  await afterWrongPins(5);
  await pass(30000);
  await enterWrongPins(1);
  expect(waitOf('1:00')).toBeOnTheScreen();
});

test('a right fifth entry unlocks and resets the count', async () => {
  const phone = await afterWrongPins(4);
  await enterPin();
  expect(isLocked(phone)).toBe(false);
  expect(savedCount(phone)).toBe(0);
});

test('an entry too short to be a secret is not counted', async () => {
  const phone = await afterWrongPins(0, withSecret('password', 'hammock'));
  await type('Password', 'ham');
  await press('Unlock');
  expect(text(/Too short/)).toBeOnTheScreen();
  expect(phone.getState().disk.attempts).toBeUndefined();
});

test('the count is saved before the secret is checked', async () => {
  const phone = await afterWrongPins(1, { hashDelayMs: 1000 });
  expect(text(/Wrong PIN/)).toBeNull();
  expect(savedCount(phone)).toBe(1);
});

test('one check runs at a time', async () => {
  const phone = await afterWrongPins(1, { hashDelayMs: 1000 });
  await enterPin();
  await pass(3000);
  expect(isLocked(phone)).toBe(true);
});

test('an entry that cannot be counted is not checked', async () => {
  const phone = await afterWrongPins(0, { diskFull: true });
  await enterPin();
  expect(isLocked(phone)).toBe(true);
  expect(text(/couldn’t be checked/)).toBeOnTheScreen();
});

test.each([
  ['killing the app', phone => phone.killApp()],
  ['restarting the phone', phone => phone.restart()],
  ['moving the clock forward', phone => phone.setState({ clockShiftMs: 9e7 })],
  ['moving the clock back', phone => phone.setState({ clockShiftMs: -9e7 })],
])('%s neither shortens nor stretches a wait', async (_, trick) => {
  const phone = await afterWrongPins(5);
  await pass(10000);
  await happen(() => trick(phone));
  await relock(phone);
  await swipe('up');
  expect(waitOf('0:20')).toBeOnTheScreen();
});

test('a wait runs on while the screen is off', async () => {
  const phone = await afterWrongPins(5);
  await happen(phone.sleep);
  await pass(30000);
  await happen(phone.wake);
  await swipe('up');
  expect(button('1')).toBeEnabled();
});

test('a damaged count starts a wait instead of five fresh guesses', async () => {
  const phone = await afterWrongPins(0);
  await change(phone, { disk: { attempts: '{"version":1,"state":{}}' } });
  await happen(phone.killApp);
  await swipe('up');
  expect(waitOf('0:30')).toBeOnTheScreen();
});

test('Settings and the lock screen share one count', async () => {
  const phone = await startInSettings();
  await choose('switch', 'Lock screen');
  await enterWrongPins(3);
  await relock(phone);
  await swipe('up');
  await enterWrongPins(2);
  expect(waitOf('0:30')).toBeOnTheScreen();
});
