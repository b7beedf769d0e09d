import { chatAppName, type ChatApp } from '../contacts/chatApps';

export type SettingsPage =
  'Permissions' | 'UnlockMethod' | 'People' | 'AddPeople';

export interface Recipient {
  id: string;
  name: string;
  phoneE164: string;
}

/** Everything that can be asked for from the lock side. */
export type LockAction =
  | { kind: 'call' | 'dial' | 'sms'; to: Recipient }
  | { kind: 'chat'; to: Recipient; app: ChatApp }
  | { kind: 'settings'; page: SettingsPage };

const ALLOWED_WHILE_LOCKED: LockAction['kind'][] = ['call'];

/** An allow-list, so that a new kind of action waits for unlock. */
export function runsBeforeUnlock(action: LockAction): boolean {
  return ALLOWED_WHILE_LOCKED.includes(action.kind);
}

const settingsPurposes: Record<SettingsPage, string> = {
  Permissions: 'change permissions',
  People: 'edit your people',
  AddPeople: 'choose your people',
  UnlockMethod: 'choose how to unlock',
};

/** Completes the sentence "Unlock to …". */
export function purposeOf(action: LockAction): string {
  switch (action.kind) {
    case 'call':
    case 'dial':
      return `call ${action.to.name}`;
    case 'sms':
      return `message ${action.to.name}`;
    case 'chat':
      return `message ${action.to.name} on ${chatAppName(action.app)}`;
    case 'settings':
      return settingsPurposes[action.page];
  }
}
