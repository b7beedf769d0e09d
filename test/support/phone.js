import { render } from '@testing-library/react-native';
import { createPhone } from '../../dev/phone/createPhone';
import { installApp } from '../../dev/phone/installApp';
import { PhoneDisplay } from '../../dev/phone/PhoneDisplay';
import { freshPhone } from '../../dev/phone/state';
import { onboardedPhone, SAMPLE_PIN } from '../../dev/samples/onboardedPhone';
import { createStandIns } from '../../dev/standIns';
import { happen, pass, press } from './actions';

export * from '../../dev/samples/onboardedPhone';
export * from './actions';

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

export const enterPin = (pin = SAMPLE_PIN) => press(...pin);

export async function enterWrongPins(count) {
  for (let entered = 0; entered < count; entered++) {
    await enterPin('0000');
  }
}
