import {
  button,
  enterPin,
  enterWrongPins,
  happen,
  heading,
  isLocked,
  pass,
  startFresh,
  startLocked,
  swipe,
  text,
} from '../support/phone';

test('1. First run', async () => {
  const phone = await startFresh();

  expect(heading('Veranda')).toBeOnTheScreen();
  expect(button('Get started')).toBeOnTheScreen();
  expect(phone.getState().disk).toEqual({});
});

test('2. PIN unlock', async () => {
  const phone = await startLocked({ screenOn: false });

  await happen(phone.wake);
  await swipe('up');
  await enterPin();

  expect(isLocked(phone)).toBe(false);
  expect(heading('Home')).toBeOnTheScreen();
});

test('3. Lockout', async () => {
  await startLocked();
  await swipe('up');

  await enterWrongPins(5);
  expect(text('Too many tries. Try again in 0:30')).toBeOnTheScreen();
  expect(button('1')).toBeDisabled();

  await pass(29000);
  expect(text('Too many tries. Try again in 0:01')).toBeOnTheScreen();
  expect(button('1')).toBeDisabled();

  await pass(1000);
  expect(button('1')).toBeEnabled();
});
