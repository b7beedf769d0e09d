export const DAYS_KEPT = 7;
export const WALLPAPER_SOURCES = ['daily', 'own'] as const;

export interface DailyImage {
  imageUrl: string;
  caption: string;
  credit: string;
}

export interface DailyWallpaper extends DailyImage {
  date: string;
  localPath: string;
}
