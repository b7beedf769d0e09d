import type { LockStatus, LockWindow } from 'src/services/lock';
import type { Phone } from '../phone/createPhone';
import { topLayer, type PhoneState } from '../phone/state';

export function createLockWindow(phone: Phone): LockWindow {
  const { process } = phone.getState();

  function statusOf(state: PhoneState): LockStatus {
    const layer = topLayer(state);
    return {
      enabled: state.lockEnabled,
      locked: state.locked,
      hasSecret: state.hasSecret,
      hasSystemLock: state.hasSystemLock,
      canShow: state.permissions.overlay === 'granted',
      // A killed process never wakes again.
      screenOn: state.screenOn && state.process === process,
      inCall: state.call !== null,
      front: layer === 'lock' || layer === 'main' ? layer : 'none',
    };
  }

  async function prompt(title: string): Promise<boolean> {
    phone.record(`Show ${title}`);
    const passed =
      (await phone.ask(title, 'Use fingerprint', 'Cancel')) ===
      'Use fingerprint';
    if (passed) {
      phone.setState({ systemLocked: false });
    }
    return passed;
  }

  return {
    status: () => statusOf(phone.getState()),
    onStatus: phone.watch(statusOf),
    onBack: phone.onBack,
    setEnabled: async lockEnabled => phone.setState({ lockEnabled }),
    setHasSecret: async hasSecret => phone.setState({ hasSecret }),
    setSecretOnScreen: screenshotsBlocked =>
      phone.setState({ screenshotsBlocked }),
    dismissSystemLock: async () =>
      !phone.getState().systemLocked || prompt('System lock'),
    confirmSystemCredential: async () =>
      phone.getState().hasSystemLock && prompt('System credential'),
    async unlock() {
      const { screenOn } = phone.getState();
      if (screenOn) {
        phone.record('Unlock');
        phone.setState({ locked: false });
      }
      return screenOn;
    },
    openEmergencyDialler() {
      phone.record('Open the emergency dialler');
      phone.ask('Emergency dialler', 'Close');
    },
    openMainWindow: () => phone.launch('Veranda'),
    leaveMainWindow: phone.pressHome,
  };
}
