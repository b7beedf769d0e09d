import { burst, notification } from '../../dev/samples/notifications';
import {
  asked,
  choose,
  enterPin,
  everythingDrawn,
  happen,
  heading,
  labels,
  pass,
  press,
  relock,
  saved,
  startInSettings,
  startLocked,
  swipe,
  text,
  withNoSecret,
} from '../support/phone';

const PRIVATE = 'The key is under the mat';
const sms = () => notification('Texts', 'Ana', { text: PRIVATE });
const groups = () => labels('button', /^(Calls|Messages|Apps|Other):/);

async function openList(notifications = [sms()]) {
  const phone = await startLocked({ notifications });
  await press(groups()[0]);
  return phone;
}

async function unlockFromList() {
  await press('Back', 'Unlock');
  await enterPin();
}

test('the first page shows three groups, with missed calls and texts ahead of newer ones', async () => {
  const rule = {
    sourcePackage: 'sample.mail',
    appName: 'Mail',
    category: 'other',
    priority: 'normal',
  };
  await startLocked({
    disk: { rules: saved({ list: [rule] }) },
    notifications: [
      notification('Planner', 'Dentist', { postedAt: 4 }),
      notification('Mail', 'Offer', { postedAt: 3 }),
      notification('Chatter', 'Missed call', {
        postedAt: 2,
        androidCategory: 'missed_call',
      }),
      notification('Texts', 'Ana', { postedAt: 1 }),
    ],
  });
  expect(groups()).toEqual([
    'Calls: Missed call',
    'Messages: Ana',
    'Apps: Dentist',
  ]);
});

test('a rule moves an app to another group', async () => {
  const phone = await startInSettings({
    notifications: [notification('Chatter', 'Ana')],
  });
  await press('Notifications', 'Chatter');
  await choose('radio', 'Messages');
  await relock(phone);
  expect(groups()).toEqual(['Messages: Ana']);
});

test('a sender with no launcher icon can have a rule', async () => {
  await startInSettings({
    notifications: [notification('Android', 'USB debugging')],
  });
  await press('Notifications', 'Android');
  expect(heading('Priority')).toBeOnTheScreen();
});

test('without access there is only a card, which leads to the grant', async () => {
  const phone = await startLocked({
    notifications: [sms()],
    permissions: { notifications: 'denied' },
  });
  expect(groups()).toEqual([]);

  await press('Grant access');
  await enterPin();
  await press('Allow Notification access', 'Grant');
  await relock(phone);
  expect(groups()).toEqual(['Messages: Ana']);
});

describe('message text', () => {
  test.each([
    ['a secret', {}],
    ['only a system lock', { ...withNoSecret, hasSystemLock: true }],
  ])('is in no view or spoken label with %s', async (_, changes) => {
    await startLocked({ ...changes, notifications: [sms()] });
    await press('Messages: Ana');
    expect(everythingDrawn()).not.toContain(PRIVATE);
  });

  test('shows on a phone with no lock at all', async () => {
    await startLocked({ ...withNoSecret, notifications: [sms()] });
    expect(everythingDrawn()).toContain(PRIVATE);
  });

  test('shows once the owner allows it', async () => {
    const phone = await startInSettings({ notifications: [sms()] });
    await press('Notifications');
    await choose('switch', 'Show message text');
    await relock(phone);
    expect(text(PRIVATE)).toBeOnTheScreen();
  });

  test('is never stored', async () => {
    const phone = await openList();
    await press('Dismiss Ana');
    expect(JSON.stringify(phone.getState().disk)).not.toMatch(
      /under the mat|Texts/,
    );
  });
});

test('an update replaces its entry', async () => {
  const phone = await startLocked({
    notifications: [notification('Mail', '1 new', { key: 'inbox' })],
  });
  await happen(() =>
    phone.post(notification('Mail', '2 new', { key: 'inbox' })),
  );
  expect(groups()).toEqual(['Apps: 2 new']);
});

test('a swipe hides an entry at once, and cancels it only after unlock', async () => {
  const phone = await openList();
  await swipe('right', 'Texts/Ana');
  expect(heading('All caught up')).toBeOnTheScreen();
  expect(phone.getState().notifications).toHaveLength(1);

  await unlockFromList();
  expect(phone.getState().notifications).toEqual([]);
});

test('a newer message under a swiped key survives the unlock', async () => {
  const phone = await openList();
  await press('Dismiss Ana');
  await pass(1000);
  await happen(() => phone.post(sms()));
  await unlockFromList();
  expect(asked(phone)).toEqual(['Unlock']);
  expect(phone.getState().notifications).toHaveLength(1);
});

test('an ongoing notification cannot be swiped away', async () => {
  await openList([notification('Atlas', 'Navigating', { clearable: false })]);
  await swipe('right', 'Atlas/Navigating');
  expect(labels('button', /Navigating/)).toEqual(['Navigating']);
});

test.each([
  ['missing', '', 'Mail'],
  ['5,000 characters long', 'x'.repeat(5000), `${'x'.repeat(100)}…`],
])('a title that is %s makes a normal row', async (_, title, shown) => {
  await openList([notification('Mail', title)]);
  expect(text(shown)).toBeOnTheScreen();
});

test('a long list draws only its first screenful', async () => {
  await openList(burst(200));
  expect(labels('button', /^Message/)).toHaveLength(15);
});
