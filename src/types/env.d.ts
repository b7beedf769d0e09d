/** Build settings, described in `.env.example`. */
declare module '@env' {
  type Address = string | undefined;
  export const VERANDA_WALLPAPER_URL: Address;
  export const VERANDA_WEATHER_URL: Address;
  export const VERANDA_CRICKET_URL: Address;
  export const VERANDA_SUGGEST_URL: Address;
  export const VERANDA_RESULTS_URL: Address;
  export const VERANDA_REWARDS_URL: Address;
  export const VERANDA_NEWS_TOP_URL: Address;
  export const VERANDA_NEWS_NATIONAL_URL: Address;
  export const VERANDA_NEWS_BUSINESS_URL: Address;
  export const VERANDA_NEWS_SPORTS_URL: Address;
  export const VERANDA_NEWS_POLITICS_URL: Address;
}
