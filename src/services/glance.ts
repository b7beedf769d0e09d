import type { InstalledApp } from 'src/domain/apps/app';
import type { PostedNotification } from 'src/domain/notifications/groups';
import type { DefaultApps } from 'src/domain/notifications/rules';
import type {
  MediaCommand,
  RingerMode,
  ToolStates,
} from 'src/domain/tools/tools';
import type { ListSource, Watchable } from './watch';

export interface Shade {
  notifications: PostedNotification[];
  defaultApps: DefaultApps;
}

export interface Notifications extends Watchable<Shade> {
  open(key: string): Promise<void>;
  cancel(key: string): Promise<void>;
}

export interface NowPlaying {
  packageName: string;
  title: string;
  artist: string;
  playing: boolean;
}

export interface Media extends Watchable<{ session: NowPlaying | null }> {
  send(command: MediaCommand): Promise<void>;
}

export interface Apps extends ListSource<InstalledApp> {
  launch(packageName: string): Promise<void>;
}

/** Where Android forbids a change, its setter opens the system's panel instead. */
export interface Tools extends Watchable<ToolStates> {
  setFlashlight(on: boolean): Promise<void>;
  setWifi(on: boolean): Promise<void>;
  setBluetooth(on: boolean): Promise<void>;
  setRinger(mode: RingerMode): Promise<void>;
}
