import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { createPhone } from '../../dev/phone/createPhone';
import { installApp } from '../../dev/phone/installApp';
import { PhoneDisplay } from '../../dev/phone/PhoneDisplay';
import { freshPhone } from '../../dev/phone/state';
import { onboardedPhone, SAMPLE_PIN } from '../../dev/samples/onboardedPhone';
import { createStandIns } from '../../dev/standIns';

export * from '../../dev/samples/onboardedPhone';
export { screen };

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something to the phone and lets the app react. */
export async function happen(event) {
  await act(async () => {
    event();
  });
  await pass(0);
}

/** `replace` may swap some of the stand-ins for a test's own. */
export function mount(state, replace = () => ({})) {
  const phone = createPhone(state);
  const app = installApp(phone, () => {
    const standIns = createStandIns(phone);
    return { ...standIns, ...replace(standIns) };
  });
  render(<PhoneDisplay phone={phone} app={app} />);
  return phone;
}

// Long enough for the work that follows the first frame.
async function settle() {
  await pass(0);
  await pass(250);
}

export async function start(state, replace) {
  const phone = mount(state, replace);
  await settle();
  return phone;
}

export const startFresh = changes => start({ ...freshPhone(), ...changes });
export const startLocked = (changes, replace) =>
  start(onboardedPhone(changes), replace);
export const startInSettings = (changes, replace) =>
  startLocked({ locked: false, openApp: 'Veranda', ...changes }, replace);

export async function relock(phone, darkForMs = 0) {
  await happen(phone.sleep);
  await pass(darkForMs);
  await happen(phone.wake);
  await settle();
}

export const change = (phone, state) => happen(() => phone.setState(state));
export const isLocked = phone => phone.getState().locked;
/** What the phone was asked to do. Network requests are left out unless `pattern` wants them. */
export const asked = (phone, pattern = /^(?!Fetch)/) =>
  phone.getState().log.filter(line => pattern.test(line));

export const button = name => screen.getByRole('button', { name });
export const heading = name => screen.queryByRole('heading', { name });
export const text = words => screen.queryByText(words);
export const labels = (role, name) =>
  screen
    .queryAllByRole(role, { name })
    .map(
      ({ props }) =>
        props['aria-label'] ?? props.accessibilityLabel ?? props.children,
    );

/** Every string in the view tree, hidden views and spoken labels included. */
export const everythingDrawn = () =>
  screen.root
    .findAll(node => typeof node.type === 'string')
    .flatMap(node => [...Object.values(node.props), ...node.children])
    .filter(value => typeof value === 'string')
    .join('\n');

export const choose = (role, name) =>
  happen(() => fireEvent.press(screen.getByRole(role, { name })));

export async function press(...names) {
  for (const name of names) {
    await choose('button', name);
  }
}

export const type = (label, words) =>
  happen(() => fireEvent.changeText(screen.getByLabelText(label), words));

export async function searchTheWebFor(query) {
  await press('Search');
  await type('People, apps and the web', query);
  await happen(() =>
    fireEvent(
      screen.getByLabelText('People, apps and the web'),
      'submitEditing',
    ),
  );
}

/** The name of the file behind the lock screen, or null for the gradient. */
export const wallpaper = () =>
  screen.queryByTestId('wallpaper')?.props.source.uri.split('#')[1] ?? null;

export const enterPin = (pin = SAMPLE_PIN) => press(...pin);

export async function enterWrongPins(count) {
  for (let entered = 0; entered < count; entered++) {
    await enterPin('0000');
  }
}

const steps = { up: [0, -1], down: [0, 1], left: [-1, 0], right: [1, 0] };

export function drag(gestureName, samples) {
  return happen(() =>
    fireGestureHandler(getByGestureTestId(gestureName), [
      { ...samples[0], state: State.BEGAN },
      ...samples.map(sample => ({ ...sample, state: State.ACTIVE })),
      { ...samples.at(-1), state: State.END },
    ]),
  );
}

export function swipe(direction, gestureName = 'Lock screen', distance = 200) {
  const [x, y] = steps[direction];
  const at = travelled => ({
    translationX: x * travelled,
    translationY: y * travelled,
  });
  return drag(gestureName, [at(0), at(distance)]);
}

/** React reports an error that a boundary catches. Tests that cause one expect that. */
export async function withCaughtErrors(run) {
  const report = jest.spyOn(console, 'error').mockImplementation(() => {});
  try {
    return await run();
  } finally {
    report.mockRestore();
  }
}
