import type { NewsCategory } from 'src/domain/sources/news';
import type { NewsSource } from 'src/services/sources';
import { requestText } from './http';

export function createNewsSource(
  urls: Record<NewsCategory, string>,
): NewsSource {
  return {
    async fetch(category) {
      const xml = await requestText({ url: urls[category] });
      const { parseNewsFeed } = await import('./newsFeed');
      return parseNewsFeed(xml, category, new Date().toISOString());
    },
  };
}
