import { array, object, string } from 'yup';
import { youngerThan } from 'src/domain/sources/freshness';
import type { NewsCategory, NewsItem } from 'src/domain/sources/news';
import { MINUTE } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import { createCachedSource, type CachedSource } from './cachedSource';
import type { NetworkStore } from './networkStore';

const storySchema = object({
  id: string().required(),
  category: string().required(),
  title: string().required(),
  link: string().required(),
  publishedAt: string().required(),
  summary: string().defined(),
  imageUrl: string().nullable().defined(),
  fetchedAt: string().required(),
});

export function createNewsStore(services: Services, network: NetworkStore) {
  const feeds: Partial<Record<NewsCategory, CachedSource<NewsItem[]>>> = {};

  /** A category's cache is read from disk only when its tab first opens. */
  function feed(category: NewsCategory) {
    feeds[category] ??= createCachedSource<NewsItem[]>(services, network, {
      key: `news.${category}`,
      schema: array(storySchema).required(),
      isFresh: youngerThan(15 * MINUTE),
      load: () => services.sources.news.fetch(category),
    });
    return feeds[category];
  }

  return { feed };
}
