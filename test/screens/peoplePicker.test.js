import { sampleContacts } from '../../dev/samples/people';
import { ana, ben, contact, namesOnPanel, withPeople } from '../support/people';
import {
  asked,
  change,
  choose,
  happen,
  heading,
  labels,
  pass,
  press,
  startInSettings,
  swipe,
  text,
  type,
} from '../support/phone';

const cleo = contact('3', 'Cleo', {
  Mobile: '(202) 555-0101',
  Other: '+1 202 555 0101',
  Work: '202 555 0102',
});

async function openPeople(changes) {
  const phone = await startInSettings(changes);
  await press('People');
  return phone;
}

async function openPicker(changes) {
  const phone = await openPeople(changes);
  await press('Add people');
  return phone;
}

async function restartToPanel(phone) {
  await happen(phone.restart);
  await pass(250);
  await swipe('right');
}

test('starred people are offered first, the rest by name', async () => {
  await openPicker({ contacts: [ben, { ...cleo, starred: true }, ana] });
  expect(labels('checkbox')).toEqual(['Cleo', 'Ana', 'Ben']);
});

test('someone with no number is not offered', async () => {
  await openPicker({ contacts: [ana, contact('7', 'Newsletter', {})] });
  expect(labels('checkbox')).toEqual(['Ana']);
});

test('the list is searchable', async () => {
  await openPicker({ contacts: sampleContacts });
  await type('Search contacts', 'luk');
  expect(labels('checkbox')).toEqual(['Łukasz Nowak']);
});

test('granting access fills the list', async () => {
  await openPicker({ contacts: [ana], permissions: { contacts: 'denied' } });
  await press('Allow Contacts', 'Grant');
  expect(labels('checkbox')).toEqual(['Ana']);
});

test('a number saved in two spellings is offered once', async () => {
  await openPicker({ contacts: [cleo] });
  await choose('checkbox', 'Cleo');
  expect(labels('radio')).toEqual(['Mobile', 'Work']);
});

test('the chosen number is the one called', async () => {
  const phone = await openPicker({ contacts: [cleo] });
  await choose('checkbox', 'Cleo');
  await choose('radio', 'Work');
  await restartToPanel(phone);
  await press('Call Cleo');
  expect(asked(phone)).toEqual(['Call +12025550102']);
});

test('the 13th is refused with a message', async () => {
  await openPicker(withPeople(sampleContacts.slice(0, 12), sampleContacts));
  await choose('checkbox', 'Amara Okafor');
  expect(text('You can keep 12 people. Remove one first.')).toBeOnTheScreen();
  expect(text('Done (12 of 12)')).toBeOnTheScreen();
});

test('a failed save says so and keeps the choice', async () => {
  const phone = await openPicker({ contacts: [ana] });
  await change(phone, { diskFull: true });
  await choose('checkbox', 'Ana');
  expect(text(/Couldn’t save/)).toBeOnTheScreen();
  expect(text('Done (1 of 12)')).toBeOnTheScreen();
});

test('people can be reordered by button', async () => {
  const phone = await openPeople(withPeople([ana, ben, cleo]));
  await press('Move Cleo up', 'Move Ana down');
  await restartToPanel(phone);
  expect(namesOnPanel()).toEqual(['Cleo', 'Ana', 'Ben']);
});

test('a person’s number can be changed', async () => {
  await openPeople(withPeople([cleo]));
  await press('Edit Cleo');
  await choose('radio', 'Work');
  await press('Back');
  expect(text('202 555 0102')).toBeOnTheScreen();
});

test('a person’s chat app can be changed', async () => {
  const phone = await openPeople({
    ...withPeople([ana]),
    chatApps: ['com.whatsapp', 'org.telegram.messenger'],
  });
  await press('Edit Ana');
  await choose('radio', 'Telegram');
  await restartToPanel(phone);
  await press('Chat with Ana');
  expect(heading('Unlock to message Ana on Telegram')).toBeOnTheScreen();
});

test('Undo puts a removed person back in place', async () => {
  await openPeople(withPeople([ana, ben, cleo]));
  await press('Edit Ben', 'Remove');
  expect(labels('button', /^Edit/)).toEqual(['Edit Ana', 'Edit Cleo']);
  await press('Undo');
  expect(labels('button', /^Edit/)).toEqual([
    'Edit Ana',
    'Edit Ben',
    'Edit Cleo',
  ]);
});
