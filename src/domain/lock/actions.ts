export type SettingsPage = 'Settings' | 'UnlockMethod';

/** Everything that can be asked for from the lock side. */
export type LockAction = { kind: 'settings'; page: SettingsPage };

const ALLOWED_WHILE_LOCKED: LockAction['kind'][] = [];

/** An allow-list, so that a new kind of action waits for unlock. */
export function runsBeforeUnlock(action: LockAction): boolean {
  return ALLOWED_WHILE_LOCKED.includes(action.kind);
}

const settingsPurposes: Record<SettingsPage, string> = {
  Settings: 'open Settings',
  UnlockMethod: 'choose how to unlock',
};

/** Completes the sentence "Unlock to …". */
export function purposeOf(action: LockAction): string {
  switch (action.kind) {
    case 'settings':
      return settingsPurposes[action.page];
  }
}
