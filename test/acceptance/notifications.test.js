import { notification } from '../../dev/samples/notifications';
import {
  choose,
  happen,
  labels,
  pass,
  press,
  relock,
  startInSettings,
  text,
} from '../support/phone';

async function lockWithChatterRule(priority) {
  const phone = await startInSettings();
  await press('Notifications', 'Chatter');
  await choose('radio', priority);
  await relock(phone);
  return phone;
}

test('6. Notification priority', async () => {
  const phone = await lockWithChatterRule('High');

  await happen(() => phone.post(notification('Chatter', 'Ana')));
  await pass(1000);
  await happen(() => phone.post(notification('Mail', 'Newer offer')));

  await press('Apps: Ana and 1 more');
  expect(labels('button', /^(Ana|Newer)/)).toEqual(['Ana', 'Newer offer']);
});

test('7. Hidden rule', async () => {
  const phone = await lockWithChatterRule('Hidden');

  await happen(() => phone.post(notification('Chatter', 'Ana')));

  expect(text('Swipe to unlock')).toBeOnTheScreen();
  expect(text(/Ana|Chatter/)).toBeNull();
});
