import { decodeHTMLStrict } from 'entities';
import { MOST_STORIES, type NewsItem } from '../domain/sources/news';
import { clip } from '../domain/text/clip';
import { isWebAddress } from '../domain/text/webAddress';
import { parseFeedDate } from './feedDate';
import { imagesOf, readFeedEntries, type FeedEntry } from './feedEntries';

const LONGEST_TEXT = 300;
const CODE = /<(script|style)\b[^]*?(?:<\/\1>|$)/gi;
const BREAKING_TAG = /<\/?(?:p|br|div|li|h\d)\b[^<>]*>/gi;
const TAG = /<\/?[a-z][^<>]*>/gi;

function htmlToText(html = ''): string {
  const bare = html
    .replace(CODE, '')
    .replace(BREAKING_TAG, ' ')
    .replace(TAG, '');
  return clip(decodeHTMLStrict(bare), LONGEST_TEXT);
}

function titleOf({ title = '', titleIsPlain }: FeedEntry): string {
  return titleIsPlain ? clip(title, LONGEST_TEXT) : htmlToText(title);
}

/** The newest 50 distinct stories. Throws when the text is not a whole RSS or Atom feed. */
export function parseNewsFeed(
  xml: string,
  category: string,
  fetchedAt: string,
): NewsItem[] {
  const fetchTime = Date.parse(fetchedAt);
  const newestFirst = readFeedEntries(xml)
    .map(entry => ({ entry, time: parseFeedDate(entry.date) ?? fetchTime }))
    .sort((a, b) => b.time - a.time);

  const stories = new Map<string, NewsItem>();
  for (const { entry, time } of newestFirst) {
    const { link = '' } = entry;
    if (stories.size === MOST_STORIES) {
      break;
    }
    if (stories.has(link) || !isWebAddress(link)) {
      continue;
    }
    const summary = htmlToText(entry.summary);
    const title = titleOf(entry) || summary;
    if (title) {
      stories.set(link, {
        id: link,
        category,
        title,
        link,
        publishedAt: new Date(time).toISOString(),
        summary,
        imageUrl: imagesOf(entry).find(isWebAddress) ?? null,
        fetchedAt,
      });
    }
  }
  return [...stories.values()];
}
