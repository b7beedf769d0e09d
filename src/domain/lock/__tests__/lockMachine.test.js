import { runsBeforeUnlock } from '../actions';
import { idleLock, reduceLock } from '../lockMachine';

const after = types =>
  types
    .split(' ')
    .reduce(
      (state, type) => reduceLock(state, { type, action: null, request: 1 }),
      idleLock,
    );

test.each([
  ['screenOn', 'shown'],
  ['screenOn unlockRequested', 'unlocking'],
  ['screenOn unlockRequested waitStarted', 'lockedOut'],
  ['screenOn unlockRequested waitStarted waitEnded', 'unlocking'],
  ['screenOn unlockRequested ownerRecognised', 'systemPrompt'],
  ['screenOn unlockRequested ownerRecognised unlocked', 'dismissed'],
  ['screenOn unlockRequested screenOff', 'idle'],
  ['screenOn callStarted', 'paused'],
  ['screenOn callStarted callEnded', 'shown'],
  ['screenOn ownerRecognised', 'shown'],
  [
    'screenOn unlockRequested cancelled unlockRequested ownerRecognised',
    'unlocking',
  ],
])('%s ends in %s', (events, phase) => {
  expect(after(events).phase).toBe(phase);
});

test('a new kind of action waits for unlock', () => {
  expect(runsBeforeUnlock({ kind: 'somethingNew' })).toBe(false);
});
