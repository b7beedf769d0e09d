import { fireEvent } from '@testing-library/react-native';
import {
  contact,
  namesOnPanel,
  openPeoplePanel,
  withPeople,
} from '../support/people';
import {
  asked,
  button,
  enterPin,
  enterWrongPins,
  happen,
  heading,
  isLocked,
  pass,
  press,
  text,
} from '../support/phone';

test('a call starts during a lockout', async () => {
  const phone = await openPeoplePanel();
  await press('Text Ana');
  await enterWrongPins(5);
  await press('Back', 'Call Ben');
  expect(asked(phone, /Call/)).toEqual(['Call +12025550177']);
});

test('a double tap places one call', async () => {
  const call = jest.fn(async () => 'started');
  await openPeoplePanel({}, ({ dialler }) => ({
    dialler: { ...dialler, call },
  }));
  await press('Call Ana');
  await pass(300);
  await press('Call Ana');
  expect(call).toHaveBeenCalledTimes(1);
});

test('a swipe that crosses the button places no call', async () => {
  const phone = await openPeoplePanel();
  await happen(() => {
    fireEvent(button('Call Ana'), 'pressIn', {
      nativeEvent: { pageX: 320, pageY: 200 },
    });
    fireEvent.press(button('Call Ana'), {
      nativeEvent: { pageX: 280, pageY: 200 },
    });
  });
  expect(asked(phone)).toEqual([]);
});

test('after the call Veranda is back, still locked', async () => {
  const phone = await openPeoplePanel();
  await press('Call Ana', 'End');
  expect(heading('People')).toBeOnTheScreen();
  expect(isLocked(phone)).toBe(true);
});

test('a call is noted and moves nobody', async () => {
  await openPeoplePanel();
  await press('Call Ben', 'End');
  expect(text(/just now/i)).toBeOnTheScreen();
  expect(namesOnPanel()).toEqual(['Ana', 'Ben']);
});

test('without the call permission the dialler opens, after unlock', async () => {
  const phone = await openPeoplePanel({ permissions: { calls: 'denied' } });
  await press('Call Ana');
  await enterPin();
  expect(asked(phone)).toEqual(['Unlock', 'Open tel:+12025550143']);
});

test.each([
  ['Airplane mode is on.', { airplaneMode: true }],
  ['There is no SIM card.', { noSim: true }],
])(
  'a call that cannot start says "%s" and is not noted',
  async (reason, changes) => {
    await openPeoplePanel(changes);
    await press('Call Ana');
    expect(text(`Couldn’t call Ana. ${reason}`)).toBeOnTheScreen();
    expect(text(/just now/i)).toBeNull();
  },
);

test('an invalid number disables the buttons and says why', async () => {
  await openPeoplePanel(
    withPeople([contact('9', 'Pizza', { Work: '555-0143' })]),
  );
  expect(text('Number isn’t valid')).toBeOnTheScreen();
  for (const name of ['Call Pizza', 'Text Pizza', 'Chat with Pizza']) {
    expect(button(name)).toBeDisabled();
  }
});
