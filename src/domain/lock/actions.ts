import type { InstalledApp } from '../apps/app';
import { chatAppName, type ChatApp } from '../contacts/chatApps';
import type { MediaCommand, RingerMode, Toggle } from '../tools/tools';

export type SettingsPage =
  | 'Permissions'
  | 'UnlockMethod'
  | 'People'
  | 'AddPeople'
  | 'Weather'
  | 'NotificationRules';

export interface Recipient {
  id: string;
  name: string;
  phoneE164: string;
}

/** Everything that can be asked for from the lock side. */
export type LockAction =
  | { kind: 'call' | 'dial' | 'sms'; to: Recipient }
  | { kind: 'chat'; to: Recipient; app: ChatApp }
  | { kind: 'app'; app: InstalledApp }
  | { kind: 'notification'; key: string; appName: string }
  | { kind: 'media'; command: MediaCommand }
  | { kind: Toggle; on: boolean }
  | { kind: 'ringer'; mode: RingerMode }
  | { kind: 'story'; link: string }
  | { kind: 'webSearch'; query: string }
  | { kind: 'settings'; page: SettingsPage };

const ALLOWED_WHILE_LOCKED: LockAction['kind'][] = [
  'call',
  'media',
  'flashlight',
];

/** An allow-list, so that a new kind of action waits for unlock. */
export function runsBeforeUnlock(action: LockAction): boolean {
  return ALLOWED_WHILE_LOCKED.includes(action.kind);
}

const settingsPurposes: Record<SettingsPage, string> = {
  Permissions: 'change permissions',
  People: 'edit your people',
  AddPeople: 'choose your people',
  UnlockMethod: 'choose how to unlock',
  NotificationRules: 'set up notifications',
  Weather: 'set up weather',
};

const toggleNames: Record<Toggle, string> = {
  flashlight: 'the flashlight',
  wifi: 'Wi-Fi',
  bluetooth: 'Bluetooth',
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
    case 'app':
      return `open ${action.app.label}`;
    case 'notification':
      return `open ${action.appName}`;
    case 'media':
      return 'control the music';
    case 'flashlight':
    case 'wifi':
    case 'bluetooth':
      return `turn ${toggleNames[action.kind]} ${action.on ? 'on' : 'off'}`;
    case 'ringer':
      return `set the ringer to ${action.mode}`;
    case 'story':
      return 'read the story';
    case 'webSearch':
      return `search for “${action.query}”`;
    case 'settings':
      return settingsPurposes[action.page];
  }
}
