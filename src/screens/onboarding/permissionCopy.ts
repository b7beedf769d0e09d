import type { GlyphName } from 'src/components/Glyph';
import type { Permission } from 'src/services/permissions';

interface PermissionCopy {
  icon: GlyphName;
  title: string;
  reason: string;
  /** An extra step in App info that some phones need. */
  tip?: string;
}

export const permissionCopy: Record<Permission, PermissionCopy> = {
  overlay: {
    icon: 'mobile-screen',
    title: 'Display over other apps',
    reason: 'Lets Veranda appear when you wake the phone.',
    tip: 'On a Xiaomi phone, also turn on “Show on lock screen” in App info.',
  },
  notifications: {
    icon: 'bell',
    title: 'Notification access',
    reason: 'Shows missed calls, messages and music. Nothing is saved or sent.',
    tip: 'If the notification switch is greyed out, choose “Allow restricted settings” in App info.',
  },
  contacts: {
    icon: 'address-book',
    title: 'Contacts',
    reason: 'Lets you pick and find your people. They stay on this phone.',
  },
  location: {
    icon: 'location-dot',
    title: 'Location',
    reason: 'Sends your rough position to the weather service.',
  },
  calls: {
    icon: 'phone',
    title: 'Calls and texts',
    reason: 'Starts a call with one tap, without unlocking.',
  },
  camera: {
    icon: 'camera',
    title: 'Camera',
    reason: 'Takes a photo from the lock screen.',
  },
  alerts: {
    icon: 'triangle-exclamation',
    title: 'Alerts',
    reason: 'Tells you if the lock screen can no longer appear.',
  },
};
