import {
  VERANDA_CRICKET_URL,
  VERANDA_NEWS_BUSINESS_URL,
  VERANDA_NEWS_NATIONAL_URL,
  VERANDA_NEWS_POLITICS_URL,
  VERANDA_NEWS_SPORTS_URL,
  VERANDA_NEWS_TOP_URL,
  VERANDA_RESULTS_URL,
  VERANDA_REWARDS_URL,
  VERANDA_SUGGEST_URL,
  VERANDA_WALLPAPER_URL,
  VERANDA_WEATHER_URL,
} from '@env';
import type { Sources } from 'src/services/sources';
import { createCricketSource } from './cricket';
import { createNewsSource } from './news';
import { createRewardsSource } from './rewards';
import { createSuggestSource } from './suggest';
import { createWallpaperSource } from './wallpaper';
import { createWeatherSource } from './weather';

export function createHttpSources(deviceId: () => Promise<string>): Sources {
  return {
    wallpaper: createWallpaperSource(VERANDA_WALLPAPER_URL ?? ''),
    weather: createWeatherSource(VERANDA_WEATHER_URL ?? ''),
    cricket: createCricketSource(VERANDA_CRICKET_URL ?? ''),
    suggest: createSuggestSource(
      VERANDA_SUGGEST_URL ?? '',
      VERANDA_RESULTS_URL ?? '',
    ),
    rewards: createRewardsSource(VERANDA_REWARDS_URL ?? '', deviceId),
    news: createNewsSource({
      top: VERANDA_NEWS_TOP_URL ?? '',
      national: VERANDA_NEWS_NATIONAL_URL ?? '',
      business: VERANDA_NEWS_BUSINESS_URL ?? '',
      sports: VERANDA_NEWS_SPORTS_URL ?? '',
      politics: VERANDA_NEWS_POLITICS_URL ?? '',
    }),
  };
}
