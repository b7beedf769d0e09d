import type { PostedNotification } from 'src/domain/notifications/groups';
import type { RingerMode } from 'src/domain/tools/tools';
import type { Permission, PermissionState } from 'src/services/permissions';
import type { Sources } from 'src/services/sources';
import { sampleApps } from '../samples/apps';
import { sampleContacts } from '../samples/people';

export const SOURCE_MODES = [
  'working',
  'slow',
  'empty',
  'failing',
  'refusing',
] as const;
type SourceMode = (typeof SOURCE_MODES)[number];

/** Everything the simulated phone knows. It is plain JSON, so the preview can keep it. */
export function freshPhone() {
  return {
    screenOn: true,
    /** What lies under the lock: "Home", "Veranda" or another app's title. */
    openApp: 'Veranda',
    dialog: null as { title: string; choices: string[] } | null,
    inSystemSettings: false,
    call: null as string | null,
    log: [] as string[],
    process: 1,
    boot: 1,
    bootedAt: Date.now(),
    clockShiftMs: 0,
    utcOffsetMinutes: 0,
    uses24Hour: false,
    charging: false,
    country: 'US',
    permissions: {} as Partial<Record<Permission, PermissionState>>,

    lockEnabled: false,
    locked: false,
    hasSecret: false,
    hasSystemLock: false,
    systemLocked: false,
    screenshotsBlocked: false,
    alertShown: false,

    disk: {} as Record<string, string>,
    diskFull: false,
    keychain: null as string | null,
    keychainBroken: false,
    hashDelayMs: 0,

    contacts: sampleContacts,
    crowded: false,
    chatApps: ['com.whatsapp'],
    noSim: false,
    airplaneMode: false,

    notifications: [] as PostedNotification[],
    apps: sampleApps,
    musicPlaying: false,
    track: 0,
    flashlight: false,
    wifi: true,
    bluetooth: false,
    ringer: 'ring' as RingerMode,
    cameraInUse: null as string | null,

    files: [] as string[],
    locationOff: false,
    sourceModes: {} as Partial<Record<keyof Sources, SourceMode>>,
  };
}

export type PhoneState = ReturnType<typeof freshPhone>;

export function isLockWindowUp(state: PhoneState): boolean {
  const mayRise =
    state.permissions.overlay === 'granted' || state.openApp === 'Veranda';
  return state.locked && mayRise;
}

export function topLayer(state: PhoneState) {
  if (!state.screenOn) {
    return 'dark';
  }
  if (state.call) {
    return 'call';
  }
  if (state.dialog || state.inSystemSettings) {
    return 'dialog';
  }
  if (isLockWindowUp(state)) {
    return 'lock';
  }
  if (state.systemLocked) {
    return 'systemLock';
  }
  return state.openApp === 'Veranda' ? 'main' : 'otherApp';
}
