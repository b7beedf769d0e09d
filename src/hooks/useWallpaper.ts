import { useStore } from 'zustand';
import type { DailyWallpaper } from 'src/domain/sources/wallpaper';
import { useApp } from './useApp';
import { useSetting } from './useSetting';
import { useSoonAfterWaking } from './useVisible';

/** The own image, else the newest daily one, else nothing. Fetches today's unless the own one shows. */
export function useWallpaper(): { uri?: string; daily?: DailyWallpaper } {
  const { dailyWallpapers, pictures } = useApp();
  const [source] = useSetting('wallpaperSource');
  const [ownUri] = useSetting('ownImageUri');
  const { unreadable } = useStore(pictures);
  const kept = useStore(dailyWallpapers, state => state.value);

  const showsOwn =
    source === 'own' && ownUri !== null && !unreadable.includes(ownUri);
  useSoonAfterWaking(dailyWallpapers.keepFresh, !showsOwn);
  if (showsOwn) {
    return { uri: ownUri };
  }
  const daily = kept?.find(each => !unreadable.includes(each.localPath));
  return { uri: daily?.localPath, daily };
}
