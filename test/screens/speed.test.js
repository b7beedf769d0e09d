import { HOUR, MINUTE } from 'src/domain/time/wallClock';
import { burst } from '../../dev/samples/notifications';
import { samplePhone } from '../../dev/samples/samplePhone';
import {
  asked,
  button,
  enterWrongPins,
  happen,
  mount,
  pass,
  press,
  screen,
  start,
  swipe,
  type,
  withNoSecret,
} from '../support/phone';

const views = () => screen.root.findAll(node => typeof node.type === 'string');

/** The texts and labels of the views that were rendered again: a render gives a view new props. */
async function renderedDuring(event) {
  const before = new Set(views().map(view => view.props));
  await event();
  return views()
    .filter(view => !before.has(view.props))
    .map(({ props }) => props.accessibilityLabel ?? props.children)
    .filter(words => typeof words === 'string');
}

test('the first render waits for nothing', async () => {
  mount(samplePhone());

  expect(screen.getByRole('timer')).toBeOnTheScreen();
  expect(button('Open Atlas')).toBeOnTheScreen();
  await pass(0);
});

test('the saved people show while the address book is still being read', async () => {
  const read = () => new Promise(() => {});
  await start(samplePhone(), ({ addressBook }) => ({
    addressBook: { ...addressBook, read },
  }));
  await swipe('right');
  expect(button('Call Dad')).toBeEnabled();
});

test('a minute tick renders only the clock', async () => {
  await start(samplePhone());
  expect(await renderedDuring(() => pass(MINUTE))).toEqual([
    '9:42',
    'AM',
    'Thursday, 4 March',
  ]);
});

test('200 notifications render neither the clock nor the dock', async () => {
  const phone = await start(samplePhone());
  const rendered = (
    await renderedDuring(() => happen(() => burst(200).forEach(phone.post)))
  ).join();
  expect(rendered).toContain('and 201 more');
  expect(rendered).not.toMatch(/9:41|Open Atlas/);
});

test.each([
  ['the first page', async () => {}],
  ['a lockout', () => press('Unlock').then(() => enterWrongPins(5))],
  ['the news', () => press('News')],
  [
    'a search',
    () => press('Search').then(() => type('People, apps and the web', 'tea')),
  ],
  ['a message', () => press('Camera', 'Take photo')],
])('nothing runs once the screen goes off on %s', async (_, arrive) => {
  const phone = await start(samplePhone());
  await arrive();
  await happen(phone.sleep);
  const requests = asked(phone, /Fetch/);

  // Lets a one-off check in React Navigation's development build pass.
  await pass(1000);
  expect(jest.getTimerCount()).toBe(0);
  await pass(HOUR);
  expect(asked(phone, /Fetch/)).toEqual(requests);
});

test('1,000 lock and unlock cycles leave the listeners and timers of one', async () => {
  const phone = await start({ ...samplePhone(), ...withNoSecret });
  async function cycle() {
    await swipe('up');
    await happen(phone.sleep);
    await happen(phone.wake);
    await pass(500);
    return { listeners: phone.listenerCount(), timers: jest.getTimerCount() };
  }

  const afterOne = await cycle();
  for (let done = 1; done < 999; done++) {
    await cycle();
    // Jest's mocks of native views remember every render.
    jest.clearAllMocks();
  }
  expect(await cycle()).toEqual(afterOne);
}, 900000);
