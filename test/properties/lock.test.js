import fc from 'fast-check';
import { createStores } from 'src/store';
import { createPhone } from '../../dev/phone/createPhone';
import { onboardedPhone, withSecret } from '../../dev/samples/onboardedPhone';
import { createStandIns } from '../../dev/standIns';

const SECRET = 'open sesame!';
const CHECK_MS = 100;

const shiftClock = (phone, ms) =>
  phone.setState(state => ({ clockShiftMs: state.clockShiftMs + ms }));
const flip = (phone, name) =>
  phone.setState(state => ({ [name]: !state[name] }));
const damage = (phone, key) =>
  phone.setState(({ disk }) => ({ disk: { ...disk, [key]: '{"sta' } }));

function sleep(world) {
  world.phone.sleep();
  world.proved = false;
}

const events = {
  swipeUp: ({ app }) => app.lock.askToUnlock(),
  askForAction: ({ app }) => app.lock.run({ kind: 'settings', page: 'People' }),
  wrongEntry: ({ app }) => app.lock.submit('open barley!'),
  emptyEntry: ({ app }) => app.lock.submit(''),
  rightEntry(world) {
    world.proved = true;
    world.app.lock.submit(SECRET);
  },
  forgot: ({ app }) => app.lock.recover(),
  back: ({ app }) => app.lock.cancel(),
  passPrompt(world) {
    world.proved ||=
      world.phone.getState().dialog?.title === 'System credential';
    world.phone.answer('Use fingerprint');
  },
  cancelPrompt: ({ phone }) => phone.answer(null),
  screenOff: sleep,
  screenOn: ({ phone }) => phone.wake(),
  blink(world) {
    sleep(world);
    world.phone.wake();
  },
  ring: ({ phone }) => phone.ring(),
  hangUp: ({ phone }) => phone.endCall(),
  kill: ({ phone }) => phone.killApp(),
  restart(world) {
    sleep(world);
    world.phone.restart();
  },
  clockForward: ({ phone }) => shiftClock(phone, 9e7),
  clockBack: ({ phone }) => shiftClock(phone, -9e7),
  flipDisk: ({ phone }) => flip(phone, 'diskFull'),
  flipKeystore: ({ phone }) => flip(phone, 'keychainBroken'),
  loseRecord: ({ phone }) => phone.setState({ keychain: null }),
  damageRecord: ({ phone }) =>
    phone.setState({ keychain: '{"version":1,"method":"none"}' }),
  damageSettings: ({ phone }) => damage(phone, 'settings'),
  damageAttempts: ({ phone }) => damage(phone, 'attempts'),
};

const step = fc.tuple(
  fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...Object.keys(events)) },
    {
      weight: 1,
      arbitrary: fc.constantFrom('askForAction', 'wrongEntry', 'screenOn'),
    },
  ),
  // No pause lets the next event land in the middle of a check.
  fc.constantFrom(0, CHECK_MS),
);

async function play(steps, hasSystemLock) {
  const phone = createPhone(
    onboardedPhone({
      ...withSecret('password', SECRET),
      hasSystemLock,
      systemLocked: hasSystemLock,
      hashDelayMs: CHECK_MS,
    }),
  );
  const world = { phone, proved: false };
  const openings = [];
  const boot = () => (world.app = createStores(createStandIns(phone)));
  boot();
  phone.watch(state => state.process)(boot);
  phone.watch(state => state.log)(log => {
    if (['Unlock', 'Open Veranda'].includes(log.at(-1))) {
      openings.push(
        world.proved && !phone.getState().systemLocked ? 'earned' : 'unearned',
      );
    }
  });

  for (const [name, pauseMs] of steps) {
    events[name](world);
    await jest.advanceTimersByTimeAsync(pauseMs);
  }
  jest.clearAllTimers();
  return { openings, kept: JSON.stringify(phone.getState()) };
}

beforeEach(() => jest.useFakeTimers());

test('nothing opens without the secret or the system credential, in 1,000 sequences', async () => {
  let earned = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 10, maxLength: 50, size: 'max' }),
      fc.boolean(),
      async (steps, hasSystemLock) => {
        const { openings, kept } = await play(steps, hasSystemLock);
        earned += openings.length;
        expect(openings).not.toContain('unearned');
        expect(kept).not.toContain(SECRET);
      },
    ),
    { seed: 20270107, numRuns: 1000 },
  );
  // A lock that never opened would pass the rest.
  expect(earned).toBeGreaterThan(100);
});
