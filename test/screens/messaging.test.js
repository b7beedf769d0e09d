import { fireEvent } from '@testing-library/react-native';
import { openPeoplePanel } from '../support/people';
import {
  asked,
  button,
  change,
  enterPin,
  happen,
  heading,
  press,
  relock,
  swipe,
  text,
} from '../support/phone';

const WHATSAPP = 'com.whatsapp';
const SIGNAL = 'org.thoughtcrime.securesms';
const TELEGRAM = 'org.telegram.messenger';

async function backToPanel(phone) {
  await relock(phone);
  await swipe('right');
}

describe('a text', () => {
  test('is named on the Unlock screen', async () => {
    await openPeoplePanel();
    await press('Text Ana');
    expect(heading('Unlock to message Ana')).toBeOnTheScreen();
  });

  test('opens after both unlocks, with no further tap', async () => {
    const phone = await openPeoplePanel({
      hasSystemLock: true,
      systemLocked: true,
    });
    await press('Text Ana');
    await enterPin();
    await press('Use fingerprint');
    expect(asked(phone)).toEqual([
      'Show System lock',
      'Unlock',
      'Open smsto:+12025550143',
    ]);
  });

  test('opens once', async () => {
    const phone = await openPeoplePanel();
    await press('Text Ana');
    await enterPin();
    await relock(phone);
    await swipe('up');
    await enterPin();
    expect(asked(phone, /smsto/)).toHaveLength(1);
  });

  test.each([
    ['Back', () => press('Back', 'Back')],
    ['screen-off', relock],
    [
      'a cancelled system prompt',
      () => enterPin().then(() => press('Cancel', 'Back')),
    ],
    [
      'an incoming call',
      phone => happen(phone.ring).then(() => press('End', 'Back')),
    ],
  ])('is dropped by %s', async (_, interrupt) => {
    const phone = await openPeoplePanel({
      hasSystemLock: true,
      systemLocked: true,
    });
    await press('Text Ana');
    await interrupt(phone);
    await press('Unlock');
    await enterPin();
    await press('Use fingerprint');
    expect(asked(phone, /Unlock|smsto/)).toEqual(['Unlock']);
  });

  test('that was dropped is not noted', async () => {
    await openPeoplePanel();
    await press('Text Ana', 'Back');
    expect(text(/just now/i)).toBeNull();
  });
});

describe('a chat', () => {
  async function chooseSignalForAna() {
    const phone = await openPeoplePanel({
      chatApps: [WHATSAPP, SIGNAL, TELEGRAM],
    });
    await press('Chat with Ana', 'Signal');
    return phone;
  }

  test.each([
    [WHATSAPP, 'https://wa.me/12025550143'],
    ['com.whatsapp.w4b', 'https://wa.me/12025550143'],
    [SIGNAL, 'sgnl://signal.me/#p/+12025550143'],
    [TELEGRAM, 'tg://resolve?phone=12025550143'],
  ])('opens in %s when that is the only app', async (app, link) => {
    const phone = await openPeoplePanel({ chatApps: [app] });
    await press('Chat with Ana');
    await enterPin();
    expect(asked(phone)).toEqual(['Unlock', `Open ${link} in ${app}`]);
  });

  test('remembers the chosen app for that person alone', async () => {
    const phone = await chooseSignalForAna();
    await enterPin();
    await backToPanel(phone);

    await press('Chat with Ana');
    expect(heading('Unlock to message Ana on Signal')).toBeOnTheScreen();
    await press('Back', 'Chat with Ben');
    expect(heading('Chat with Ben on')).toBeOnTheScreen();
  });

  test('does not remember a stranger’s choice', async () => {
    await chooseSignalForAna();
    await press('Back', 'Chat with Ana');
    expect(heading('Chat with Ana on')).toBeOnTheScreen();
  });

  test('asks again when the remembered app is removed', async () => {
    const phone = await chooseSignalForAna();
    await enterPin();
    await change(phone, { chatApps: [WHATSAPP, TELEGRAM] });
    await backToPanel(phone);
    await press('Chat with Ana');
    expect(heading('Chat with Ana on')).toBeOnTheScreen();
  });

  test('that cannot open says so', async () => {
    const phone = await chooseSignalForAna();
    await change(phone, { chatApps: [] });
    await enterPin();
    expect(asked(phone)).toEqual([
      'Unlock',
      'Toast: Couldn’t message Ana on Signal.',
    ]);
  });

  test('is disabled with no chat app, and says why', async () => {
    await openPeoplePanel({ chatApps: [] });
    expect(button('Chat with Ana')).toBeDisabled();
    expect(text('Chat needs WhatsApp, Signal or Telegram.')).toBeOnTheScreen();
  });
});

test('only the last action asked for waits', async () => {
  const phone = await openPeoplePanel();
  const both = [button('Text Ana'), button('Text Ben')];
  await happen(() => both.forEach(each => fireEvent.press(each)));
  await enterPin();
  expect(asked(phone)).toEqual(['Unlock', 'Open smsto:+12025550177']);
});
