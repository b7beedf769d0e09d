import type { Uptime } from 'src/domain/lock/lockout';
import type { TempUnit } from 'src/domain/sources/weather';
import type { WallClock } from 'src/domain/time/wallClock';
import type { Watch } from './watch';

export interface Storage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
}

export interface Battery {
  pluggedIn: boolean;
  percent: number;
}

export interface System {
  appVersion(): string;
  wallClock(): WallClock;
  uptime(): Uptime;
  /** Upper-case country of the SIM, else of the locale. */
  country(): string;
  /** Reports the present state first, then each change. */
  onBattery: Watch<Battery>;
  /** Reports the present state first, then each change. */
  onOnline: Watch<boolean>;
  locate(): Promise<{ lat: number; lon: number }>;
  tempUnit(): TempUnit;
  vibrate(): void;
  openSystemLockSettings(): void;
  /** A short message that shows over any app. */
  showToast(text: string): void;
  setLostPermissionAlert(shown: boolean): void;
}
