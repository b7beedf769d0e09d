import type { SecretHash } from 'src/domain/lock/secret';
import type { Watch } from './watch';

export type AppWindow = 'lock' | 'main';

/** What Android owns, so that it holds while JavaScript is not running. */
export interface LockStatus {
  enabled: boolean;
  locked: boolean;
  /** Kept apart from the keychain, so that a lost record never reads as "no secret". */
  hasSecret: boolean;
  hasSystemLock: boolean;
  /** "Display over other apps" is allowed. Without it the lock window cannot rise. */
  canShow: boolean;
  screenOn: boolean;
  inCall: boolean;
  front: AppWindow | 'none';
}

export interface LockWindow {
  status(): LockStatus;
  onStatus: Watch<LockStatus>;
  onBack: Watch<AppWindow>;
  setEnabled(enabled: boolean): Promise<void>;
  setHasSecret(hasSecret: boolean): Promise<void>;
  /** Blocks screenshots and recordings of both windows. */
  setSecretOnScreen(onScreen: boolean): void;
  /** Shows the system's unlock prompt if one is due. False when it is cancelled. */
  dismissSystemLock(): Promise<boolean>;
  /** Asks for the phone's own credential. False on a phone that has none. */
  confirmSystemCredential(): Promise<boolean>;
  /** Closes the lock window. False when the screen went off first. */
  unlock(): Promise<boolean>;
  openEmergencyDialler(): void;
  openMainWindow(): void;
  leaveMainWindow(): void;
}

export interface Keychain {
  /** Null when nothing is stored. Rejects when something is but cannot be read. */
  read(): Promise<string | null>;
  write(record: string): Promise<void>;
  erase(): Promise<void>;
}

export interface Hasher {
  create(secret: string): Promise<SecretHash>;
  matches(secret: string, stored: SecretHash): Promise<boolean>;
}
