import type { CricketMatch } from 'src/domain/sources/cricket';
import type { NewsCategory, NewsItem } from 'src/domain/sources/news';
import type { Coupon } from 'src/domain/sources/rewards';
import type { DailyImage } from 'src/domain/sources/wallpaper';
import type { WeatherSnapshot } from 'src/domain/sources/weather';

export interface WallpaperSource {
  today(date: string): Promise<DailyImage>;
  download(imageUrl: string): Promise<Uint8Array>;
}

export interface NewsSource {
  fetch(category: NewsCategory): Promise<NewsItem[]>;
}

export interface CricketSource {
  live(): Promise<CricketMatch[]>;
}

export interface WeatherSource {
  at(lat: number, lon: number): Promise<WeatherSnapshot>;
}

export interface SuggestSource {
  suggest(query: string): Promise<string[]>;
  resultsPage(query: string): string;
}

export interface RewardsSource {
  coupons(): Promise<Coupon[]>;
  /** False when the source refuses the coupon. */
  redeem(code: string): Promise<boolean>;
}

/** Every method rejects on a slow, failed or misshapen reply. */
export interface Sources {
  wallpaper: WallpaperSource;
  news: NewsSource;
  cricket: CricketSource;
  weather: WeatherSource;
  suggest: SuggestSource;
  rewards: RewardsSource;
}
