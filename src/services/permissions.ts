export const PERMISSIONS = [
  'overlay',
  'notifications',
  'contacts',
  'location',
  'calls',
  'camera',
  'alerts',
] as const;
export type Permission = (typeof PERMISSIONS)[number];

/** `blocked` is denied for good: Android shows no further prompt. */
export type PermissionState = 'granted' | 'denied' | 'blocked';

export interface Permissions {
  isGranted(permission: Permission): Promise<boolean>;
  /** Prompts, or opens the system page where the permission is a switch. */
  request(permission: Permission): Promise<PermissionState>;
  openAppInfo(): void;
}
