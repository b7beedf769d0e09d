import { parseFeed } from 'feedsmith';

interface Attachment {
  url?: string;
  type?: string;
  medium?: string;
}

interface MediaList {
  thumbnails?: Attachment[];
  contents?: Attachment[];
}

/** What RSS 2.0, RSS 1.0 and Atom each say about a story, still unchecked. */
export interface FeedEntry {
  link?: string;
  title?: string;
  titleIsPlain?: boolean;
  summary?: string;
  date?: string;
  media?: MediaList & { groups?: MediaList[] };
  enclosures?: Attachment[];
}

// feedsmith reads what it can of a cut-off feed, which would then replace a whole one in the cache.
const ROOT_END = /<\/(?:\w+:)?(?:rss|feed|rdf)\s*>/i;
const LONGEST_TRAILER = 4000;

export function readFeedEntries(xml: string): FeedEntry[] {
  if (!ROOT_END.test(xml.trimEnd().slice(-LONGEST_TRAILER))) {
    throw new Error('The reply is not a whole news feed');
  }
  const { format, feed } = parseFeed(xml);
  switch (format) {
    case 'rss':
      return (feed.items ?? []).map(item => ({
        link:
          item.link ??
          (item.guid?.isPermaLink === false ? undefined : item.guid?.value),
        title: item.title,
        summary: item.description,
        date: item.pubDate ?? item.dc?.dates?.[0],
        media: item.media,
        enclosures: item.enclosures,
      }));
    case 'rdf':
      return (feed.items ?? []).map(item => ({
        link: item.link,
        title: item.title,
        summary: item.description,
        date: item.dc?.dates?.[0],
        media: item.media,
      }));
    case 'atom':
      return (feed.entries ?? []).map(({ links = [], title, ...entry }) => ({
        link: links.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
        title: title?.value,
        titleIsPlain: (title?.type ?? 'text') === 'text',
        summary: (entry.summary ?? entry.content)?.value,
        date: entry.published ?? entry.updated,
        media: entry.media,
        enclosures: links
          .filter(({ rel }) => rel === 'enclosure')
          .map(({ href, type }) => ({ url: href, type })),
      }));
    default:
      throw new Error('The reply is not an RSS or Atom feed');
  }
}

export function imagesOf({ media = {}, enclosures = [] }: FeedEntry): string[] {
  return [media, ...(media.groups ?? [])]
    .flatMap(({ thumbnails = [], contents = [] }) => [
      ...thumbnails,
      ...contents,
    ])
    .concat(enclosures)
    .filter(({ type, medium }) =>
      (type ?? medium ?? 'image').startsWith('image'),
    )
    .flatMap(({ url }) => url ?? []);
}
