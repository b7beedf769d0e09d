import {
  button,
  change,
  choose,
  enterPin,
  happen,
  heading,
  isLocked,
  press,
  relock,
  screen,
  startInSettings,
  swipe,
  text,
  type,
} from '../support/phone';

async function reachNewSecret(method) {
  const phone = await startInSettings();
  await press('Unlock method');
  await enterPin();
  await press(method, 'Continue without one');
  return phone;
}

async function submitPasswords(...entries) {
  for (const entry of entries) {
    await type('Password', entry);
    await press('Continue');
  }
}

test('turning the lock off needs the current secret', async () => {
  const phone = await startInSettings();
  await choose('switch', 'Lock screen');
  await enterPin('1111');
  expect(phone.getState().lockEnabled).toBe(true);

  await enterPin();
  expect(screen.getByRole('switch', { name: 'Lock screen' })).not.toBeChecked();
});

test('turning the lock on locks at the next screen-off', async () => {
  const phone = await startInSettings({ lockEnabled: false });
  await choose('switch', 'Lock screen');
  await relock(phone);
  expect(text('Swipe to unlock')).toBeOnTheScreen();
});

test('a new password replaces the PIN, also after a restart', async () => {
  const phone = await reachNewSecret('Password');
  await submitPasswords('porch swing', 'porch swing');

  await happen(phone.restart);
  await swipe('up');
  await type('Password', 'porch swing');
  await press('Unlock');
  expect(isLocked(phone)).toBe(false);
});

test('a secret is in nothing that is stored or logged', async () => {
  const logs = ['log', 'info', 'warn', 'error'].map(level =>
    jest.spyOn(console, level),
  );
  const phone = await reachNewSecret('Password');
  await submitPasswords('porch swing', 'porch swing');
  expect(JSON.parse(phone.getState().keychain).method).toBe('password');
  expect(JSON.stringify(phone.getState())).not.toContain('porch');
  expect(JSON.stringify(logs.map(log => log.mock.calls))).not.toContain(
    'porch',
  );
});

test('"None" removes the secret', async () => {
  const phone = await startInSettings();
  await press('Unlock method');
  await enterPin();
  await press('None');
  await relock(phone);
  await swipe('up');
  expect(isLocked(phone)).toBe(false);
});

test.each([
  ['123', 'Too short. A PIN needs at least 4 digits.'],
  ['123456789', 'Too long. A PIN has at most 8 digits.'],
])('the new PIN %s is refused', async (pin, message) => {
  await reachNewSecret('PIN');
  await press(...pin, 'Continue');
  expect(text(message)).toBeOnTheScreen();
  expect(heading('Choose a PIN')).toBeOnTheScreen();
});

test.each([
  ['too long', ['x'.repeat(33), 'x'.repeat(33)], /at most 32 characters/],
  ['not confirmed', ['porch swing', 'porch swung'], /didn’t match/],
])('a password that is %s changes nothing', async (_, entries, message) => {
  const phone = await reachNewSecret('Password');
  const before = phone.getState().keychain;
  await submitPasswords(...entries);
  expect(text(message)).toBeOnTheScreen();
  expect(phone.getState().keychain).toBe(before);
});

test('a secret that cannot be saved leaves the old one', async () => {
  const phone = await reachNewSecret('Password');
  await change(phone, { keychainBroken: true });
  await submitPasswords('porch swing', 'porch swing');
  expect(text(/nothing changed/)).toBeOnTheScreen();

  await relock(phone);
  await swipe('up');
  await enterPin();
  expect(isLocked(phone)).toBe(false);
});

test('leaving the change flow asks for the secret again', async () => {
  await startInSettings();
  await press('Unlock method');
  await enterPin();
  await press('Back', 'Unlock method');
  expect(heading('Confirm it’s you')).toBeOnTheScreen();
});

test('a screen-off in the change flow asks for the secret again', async () => {
  const phone = await startInSettings({ lockEnabled: false });
  await press('Unlock method');
  await enterPin();
  await relock(phone);
  await press('Unlock method');
  expect(heading('Confirm it’s you')).toBeOnTheScreen();
});

test('onboarding brought back by damaged settings does not get round the secret', async () => {
  await startInSettings({ disk: { settings: '{' } });
  await press('Get started', ...Array(7).fill('Continue'));
  expect(heading('Confirm it’s you')).toBeOnTheScreen();
});

test('the main window draws nothing while locked', async () => {
  const phone = await startInSettings();
  await relock(phone);
  expect(
    screen.queryByText('Settings', { includeHiddenElements: true }),
  ).toBeNull();
});

test('a missing permission can be granted from Settings', async () => {
  await startInSettings({ permissions: { camera: 'denied' } });
  await press('Permissions', 'Allow Camera', 'Grant');
  expect(screen.getByLabelText('Camera allowed')).toBeOnTheScreen();
});

test('losing the display permission raises an alert', async () => {
  const phone = await startInSettings();
  await happen(phone.pressHome);
  await happen(() => phone.setPermission('overlay', 'denied'));
  expect(phone.getState().alertShown).toBe(true);

  await happen(phone.openVeranda);
  expect(button('Allow Display over other apps')).toBeOnTheScreen();
});

test('"Forgot?" does not finish a turn-off that was left halfway', async () => {
  const phone = await startInSettings({ hasSystemLock: true });
  await choose('switch', 'Lock screen');
  await relock(phone);
  await press('Unlock', 'Forgot?', 'Use fingerprint');
  expect(phone.getState().lockEnabled).toBe(true);
  expect(button('Pattern')).toBeOnTheScreen();
});
