import { sampleContacts } from '../../dev/samples/people';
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
  enterPin,
  happen,
  heading,
  press,
  relock,
  screen,
  swipe,
  text,
  type,
} from '../support/phone';

test('twelve people stand in the owner’s order', async () => {
  const chosen = sampleContacts.slice(0, 12).reverse();
  await openPeoplePanel(withPeople(chosen, sampleContacts));
  expect(namesOnPanel()).toEqual(chosen.map(({ name }) => name));
});

test('the empty panel leads to the picker, after unlock', async () => {
  await openPeoplePanel(withPeople([], [ana]));
  await press('Choose people');
  await enterPin();
  expect(heading('Add people')).toBeOnTheScreen();
});

test.each([
  ['the opposite swipe', () => swipe('left', 'People')],
  ['Back', phone => happen(phone.pressBack)],
  ['its button', () => press('Back')],
])('the panel closes with %s', async (_, close) => {
  await close(await openPeoplePanel());
  expect(text('Swipe to unlock')).toBeOnTheScreen();
});

describe('search', () => {
  const beatriz = contact('3', 'Béatriz', {
    Home: '202 555 0101',
    Mobile: '202 555 0102',
  });
  const book = withPeople([ben], [ana, beatriz, ben]);

  test('lists frequent contacts first, and once', async () => {
    await openPeoplePanel(book);
    await type('Search people', 'BE');
    expect(namesOnPanel()).toEqual(['Ben', 'Béatriz']);
  });

  test('calls someone from the address book on their mobile', async () => {
    const phone = await openPeoplePanel(book);
    await type('Search people', 'bea');
    await press('Call Béatriz');
    expect(asked(phone)).toEqual(['Call +12025550102']);
  });

  test('draws no number', async () => {
    await openPeoplePanel(
      withPeople(
        [],
        [contact('4', '202-555-0188', { Mobile: '202-555-0188' })],
      ),
    );
    await type('Search people', '2');
    expect(namesOnPanel()).toEqual(['Unnamed contact']);
    expect(text(/555/)).toBeNull();
  });

  test('is cleared by screen-off', async () => {
    const phone = await openPeoplePanel(book);
    await type('Search people', 'ana');
    await relock(phone);
    await swipe('right');
    expect(screen.getByLabelText('Search people')).toHaveDisplayValue('');
  });

  test('draws only a screenful of 5,000 people', async () => {
    await openPeoplePanel({ crowded: true });
    await type('Search people', 'a');
    expect(namesOnPanel()).toHaveLength(12);
  });
});
