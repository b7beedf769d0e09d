import {
  ana,
  ben,
  contact,
  namesOnPanel,
  openPeoplePanel,
  withPeople,
} from '../support/people';
import {
  asked,
  change,
  press,
  relock,
  screen,
  startInSettings,
  swipe,
  text,
} from '../support/phone';

const ANA = '202 555 0143';
const NEW = '202 555 0999';
const mobile = (id, name, number) => contact(id, name, { Mobile: number });

// Ana is saved from the first address book. The phone then holds the second.
test.each([
  [
    'a new name follows',
    [ana],
    [mobile('1', 'Ana Silva', ANA)],
    'Ana Silva',
    '0143',
  ],
  ['a new number follows', [ana], [mobile('1', 'Ana', NEW)], 'Ana', '0999'],
  [
    'swapped ids change nothing',
    [ana, ben],
    [
      { ...ana, id: '2' },
      { ...ben, id: '1' },
    ],
    'Ana',
    '0143',
  ],
  [
    'a reused id attaches nobody else',
    [ana],
    [{ ...ben, id: '1' }],
    'Ana',
    '0143',
  ],
  [
    'a name alone attaches nobody else',
    [ana],
    [mobile('8', 'Ana', NEW)],
    'Ana',
    '0143',
  ],
  [
    'a namesake who takes over the id is not her',
    [ana, mobile('8', 'Ana', NEW)],
    [mobile('1', 'Ana', NEW)],
    'Ana',
    '0143',
  ],
  [
    'a housemate who takes over the id is not her',
    [ana, mobile('8', 'Rui', ANA)],
    [mobile('1', 'Rui', ANA)],
    'Ana',
    '0143',
  ],
  [
    'an edited number follows among several',
    [contact('1', 'Ana', { Mobile: ANA, Work: '202 555 0100' })],
    [contact('1', 'Ana', { Work: '202 555 0100', Main: NEW })],
    'Ana',
    '0999',
  ],
  [
    'an address book that comes back empty loses nobody',
    [ana],
    [],
    'Ana',
    '0143',
  ],
])('%s', async (_, before, after, name, ending) => {
  const phone = await openPeoplePanel(withPeople([before[0]], before));
  await change(phone, { contacts: after });
  await relock(phone);
  await swipe('right');
  await press(`Call ${name}`);
  expect(asked(phone)).toEqual([`Call +1202555${ending}`]);
});

test('a new photo follows', async () => {
  await openPeoplePanel({
    contacts: [{ ...ana, photoUri: 'content://photo/7' }, ben],
  });
  expect(
    screen.root.findAllByType('Image').map(image => image.props.source.uri),
  ).toContain('content://photo/7');
});

test('two people who share a landline stay two people', async () => {
  const parents = [mobile('1', 'Mum', ANA), mobile('2', 'Dad', ANA)];
  await openPeoplePanel({
    ...withPeople(parents),
    contacts: [mobile('1', 'Dad', ANA), mobile('5', 'Mum', ANA)],
  });
  expect(namesOnPanel()).toEqual(['Mum', 'Dad']);
});

test('a foreign SIM does not turn a saved number into another', async () => {
  const phone = await openPeoplePanel({ country: 'IN' });
  await press('Call Ana');
  expect(asked(phone)).toEqual(['Call +12025550143']);
});

test('with access withdrawn, saved people still call', async () => {
  const phone = await openPeoplePanel({ permissions: { contacts: 'denied' } });
  await press('Call Ben');
  expect(asked(phone)).toEqual(['Call +12025550177']);
});

test.each([
  ['No longer in your contacts', [ben]],
  [
    'This number is no longer in your contacts',
    [contact('1', 'Ana', { Home: NEW, Work: '202 555 0100' })],
  ],
])('Settings marks "%s"', async (mark, contacts) => {
  await startInSettings({ ...withPeople([ana]), contacts });
  await press('People');
  expect(text(mark)).toBeOnTheScreen();
});

test('an unchanged address book is read once', async () => {
  const read = jest.fn(async () => [ana, ben]);
  const phone = await openPeoplePanel({}, ({ addressBook }) => ({
    addressBook: { ...addressBook, read },
  }));
  await relock(phone);
  await swipe('right');
  expect(read).toHaveBeenCalledTimes(1);
});

test('with access withdrawn, a wake does not save the people again', async () => {
  const set = jest.fn();
  const phone = await openPeoplePanel(
    { permissions: { contacts: 'denied' } },
    ({ storage }) => ({ storage: { ...storage, set } }),
  );
  await relock(phone);
  expect(set).not.toHaveBeenCalledWith('people', expect.anything());
});
