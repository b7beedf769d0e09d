import {
  asked,
  button,
  enterPin,
  happen,
  heading,
  press,
  relock,
  startFresh,
  text,
} from '../support/phone';

const skip = count => press(...Array(count).fill('Skip'));

async function reachStep(skipped, changes) {
  const phone = await startFresh(changes);
  await press('Get started');
  await skip(skipped);
  return phone;
}

const reachMethods = changes => reachStep(7, changes);

test('a step notices a grant made in the system’s settings', async () => {
  await reachStep(0);
  await press('Allow', 'Grant');
  expect(text('Allowed')).toBeOnTheScreen();
});

test('a permission denied for good leads to App info', async () => {
  const phone = await reachStep(2);
  await press('Allow', 'Deny for good', 'Open App info');
  expect(asked(phone)).toEqual(['Open App info']);
});

test('Back returns to the step before', async () => {
  const phone = await reachStep(1);
  await happen(phone.pressBack);
  expect(heading('Display over other apps')).toBeOnTheScreen();
});

test('a screen-off keeps the place', async () => {
  const phone = await reachStep(3);
  await relock(phone);
  expect(heading('Location')).toBeOnTheScreen();
});

test('choosing a PIN turns the lock on and ends in Settings', async () => {
  const phone = await reachMethods({ hasSystemLock: true });
  await press('PIN');
  await enterPin();
  await press('Continue');
  await enterPin();
  await press('Continue');

  expect(heading('Settings')).toBeOnTheScreen();
  expect(phone.getState()).toMatchObject({
    lockEnabled: true,
    hasSecret: true,
  });
});

test('with every permission skipped, Settings does not claim that the lock is on', async () => {
  await reachMethods();
  await press('None');

  expect(text('On')).toBeNull();
  expect(button('Allow Display over other apps')).toBeOnTheScreen();
});

test('a secret on a phone with no lock of its own first offers to set one', async () => {
  await reachMethods();
  await press('PIN', 'Set a phone lock', 'Set a lock');
  expect(heading('Choose a PIN')).toBeOnTheScreen();
});

test('Back from a new secret returns to the list of methods', async () => {
  const phone = await reachMethods({ hasSystemLock: true });
  await press('Pattern');
  await happen(phone.pressBack);
  expect(button('Password')).toBeOnTheScreen();
});

test('the method choice says that "none" gives one prompt', async () => {
  await reachMethods();
  expect(text(/one prompt, fingerprint included/)).toBeOnTheScreen();
});
