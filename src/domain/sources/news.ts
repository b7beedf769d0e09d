export const NEWS_CATEGORIES = [
  'top',
  'national',
  'business',
  'sports',
  'politics',
] as const;
export type NewsCategory = (typeof NEWS_CATEGORIES)[number];

export const MOST_STORIES = 50;

export const newsCategoryNames: Record<NewsCategory, string> = {
  top: 'Top stories',
  national: 'National',
  business: 'Business',
  sports: 'Sports',
  politics: 'Politics',
};

export interface NewsItem {
  id: string;
  category: string;
  title: string;
  link: string;
  publishedAt: string;
  summary: string;
  imageUrl: string | null;
  fetchedAt: string;
}
