import type { LockWindow } from 'src/services/lock';
import NativeLock from 'src/specs/NativeLock';

export const lockWindow: LockWindow = {
  status: () => NativeLock.getStatus(),
  onStatus(listener) {
    const subscription = NativeLock.onStatus(listener);
    NativeLock.startWatching();
    return () => subscription.remove();
  },
  onBack(listener) {
    const subscription = NativeLock.onBack(name =>
      listener(name === 'main' ? 'main' : 'lock'),
    );
    return () => subscription.remove();
  },
  setEnabled: enabled => NativeLock.setEnabled(enabled),
  setHasSecret: hasSecret => NativeLock.setHasSecret(hasSecret),
  setSecretOnScreen: onScreen => NativeLock.setSecretOnScreen(onScreen),
  dismissSystemLock: () => NativeLock.dismissSystemLock(),
  confirmSystemCredential: () => NativeLock.confirmSystemCredential(),
  unlock: () => NativeLock.unlock(),
  openEmergencyDialler: () => NativeLock.openEmergencyDialler(),
  openMainWindow: () => NativeLock.openMainWindow(),
  leaveMainWindow: () => NativeLock.leaveMainWindow(),
};
