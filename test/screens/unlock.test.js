import {
  asked,
  button,
  change,
  drag,
  enterPin,
  happen,
  heading,
  isLocked,
  pass,
  press,
  relock,
  screen,
  startLocked,
  swipe,
  text,
  type,
  withNoSecret,
  withSecret,
} from '../support/phone';

const behindSystemLock = { hasSystemLock: true, systemLocked: true };

async function reachUnlock(changes) {
  const phone = await startLocked(changes);
  await swipe('up');
  return phone;
}

describe('methods', () => {
  test('"none" dismisses on the swipe', async () => {
    expect(isLocked(await reachUnlock(withNoSecret))).toBe(false);
  });

  test('a screen reader can unlock with no gesture', async () => {
    const phone = await startLocked();
    await press('Unlock');
    await enterPin();
    expect(isLocked(phone)).toBe(false);
  });

  test('a wrong PIN says so and vibrates', async () => {
    const phone = await reachUnlock();
    await enterPin('1111');
    expect(text('Wrong PIN. Try again.')).toBeOnTheScreen();
    expect(asked(phone)).toEqual(['Vibrate']);
  });

  test('a mistyped digit can be deleted', async () => {
    const phone = await reachUnlock();
    await press('9', 'Delete');
    await enterPin();
    expect(isLocked(phone)).toBe(false);
  });

  test('a long PIN is checked on its last digit', async () => {
    const phone = await reachUnlock(withSecret('pin', '13572468'));
    await enterPin('13572468');
    expect(asked(phone)).toEqual(['Unlock']);
  });

  test('a password unlocks however the keyboard spells its accent', async () => {
    const phone = await reachUnlock(withSecret('password', 'caf\u00e9 noir'));
    await type('Password', 'cafe\u0301 noir');
    await press('Unlock');
    expect(isLocked(phone)).toBe(false);
  });

  test('a pattern drawn in three touch samples misses no dot', async () => {
    const phone = await reachUnlock(withSecret('pattern', '01258'));
    await drag('Pattern', [
      { x: 46, y: 46 },
      { x: 230, y: 46 },
      { x: 230, y: 230 },
    ]);
    expect(isLocked(phone)).toBe(false);
  });

  test('a pattern can be tapped in dot by dot', async () => {
    const phone = await reachUnlock(withSecret('pattern', '0124'));
    await press('Dot 1', 'Dot 2', 'Dot 3', 'Dot 5', 'Unlock');
    expect(isLocked(phone)).toBe(false);
  });

  test('screenshots are blocked only while the secret is asked for', async () => {
    const phone = await reachUnlock();
    expect(phone.getState().screenshotsBlocked).toBe(true);
    await press('Back');
    expect(phone.getState().screenshotsBlocked).toBe(false);
  });
});

describe('the system lock', () => {
  test('its prompt follows ours with no further swipe', async () => {
    const phone = await reachUnlock(behindSystemLock);
    await enterPin();
    await press('Use fingerprint');
    expect(asked(phone)).toEqual(['Show System lock', 'Unlock']);
  });

  test('cancelling its prompt returns to the lock screen', async () => {
    const phone = await reachUnlock(behindSystemLock);
    await enterPin();
    await press('Cancel');
    expect(isLocked(phone)).toBe(true);
    expect(text('Swipe to unlock')).toBeOnTheScreen();
  });
});

describe('"Forgot?"', () => {
  test('the phone’s own credential leads straight to a new secret', async () => {
    await reachUnlock(behindSystemLock);
    await press('Forgot?', 'Use fingerprint', 'Pattern');
    expect(heading('Choose a pattern')).toBeOnTheScreen();
  });

  test('it asks for the credential even when the system lock is already open', async () => {
    const phone = await reachUnlock({ hasSystemLock: true });
    await press('Forgot?', 'Cancel');
    expect(asked(phone)).toEqual(['Show System credential']);
  });

  test('it opens nothing on a phone with no lock of its own', async () => {
    const phone = await reachUnlock();
    await press('Forgot?');
    expect(text(/can’t confirm that it’s you/)).toBeOnTheScreen();
    expect(asked(phone)).toEqual([]);
  });
});

describe('faults', () => {
  test.each([
    ['a broken Keystore', { keychainBroken: true }],
    ['a lost record', { keychain: null }],
    ['a cut-off record', { keychain: '{"version":1,"meth' }],
  ])(
    '%s keeps it locked, with "Forgot?" and Emergency in reach',
    async (_, fault) => {
      const phone = await reachUnlock(fault);
      expect(isLocked(phone)).toBe(true);
      expect(button('Forgot?')).toBeEnabled();
      expect(button('Emergency')).toBeEnabled();
    },
  );

  test('the PIN works again once the Keystore is back', async () => {
    const phone = await reachUnlock({ keychainBroken: true });
    await change(phone, { keychainBroken: false });
    await press('Try again');
    await enterPin();
    expect(isLocked(phone)).toBe(false);
  });

  test('damaged settings still ask for the PIN', async () => {
    await reachUnlock({ disk: { settings: 'null' } });
    expect(text('Enter your PIN')).toBeOnTheScreen();
  });
});

describe('interruptions', () => {
  test('screen-off returns to the first page and clears typed digits', async () => {
    const phone = await reachUnlock();
    await enterPin('24');
    await relock(phone);
    await press('Unlock');
    expect(screen.getByLabelText('Digits entered: 0')).toBeOnTheScreen();
  });

  test('a check that finishes after a screen-off unlocks nothing', async () => {
    const phone = await reachUnlock({ hashDelayMs: 1000 });
    await enterPin();
    await relock(phone);
    await swipe('up');
    await pass(1000);
    expect(isLocked(phone)).toBe(true);
  });

  test('after a call the lock screen is back, still locked', async () => {
    const phone = await reachUnlock();
    await happen(phone.ring);
    await press('End');
    expect(text('Swipe to unlock')).toBeOnTheScreen();
  });

  test('Emergency opens the dialler without unlocking', async () => {
    const phone = await reachUnlock();
    await press('Emergency');
    expect(asked(phone)).toEqual(['Open the emergency dialler']);
  });

  test('Back never leaves the lock screen', async () => {
    const phone = await reachUnlock();
    await happen(phone.pressBack);
    await happen(phone.pressBack);
    expect(text('Swipe to unlock')).toBeOnTheScreen();
  });
});
