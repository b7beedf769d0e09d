import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

export { screen };

export const pass = ms => act(() => jest.advanceTimersByTimeAsync(ms));

/** Does something to the phone and lets the app react. */
export async function happen(event) {
  await act(async () => {
    event();
  });
  await pass(0);
}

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
