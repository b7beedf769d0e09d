import type { Sources } from 'src/services/sources';
import type { Phone } from '../phone/createPhone';
import { sampleCoupons, sampleMatches, sampleStories } from '../samples/feeds';
import { drawLandscape, scenes } from '../samples/landscapes';
import { pause } from './pause';

const SLOW_MS = 4000;

export function createSources(phone: Phone): Sources {
  const now = () => Date.now() + phone.getState().clockShiftMs;

  /** A source with no `empty` value fails when it has nothing to give. */
  async function reply<Value>(
    source: keyof Sources,
    request: string,
    value: Value,
    empty?: Value,
  ): Promise<Value> {
    phone.record(`Fetch ${source} ${request}`);
    const { airplaneMode, sourceModes } = phone.getState();
    const mode = airplaneMode ? 'failing' : (sourceModes[source] ?? 'working');
    await pause(mode === 'slow' ? SLOW_MS : 0);
    const answer = mode === 'empty' ? empty : value;
    if (mode === 'failing' || mode === 'refusing' || answer === undefined) {
      throw new Error(mode === 'refusing' ? 'Too many requests' : 'No answer');
    }
    return answer;
  }

  return {
    wallpaper: {
      today(date) {
        const scene = (Number(date.slice(-2)) - 1) % scenes.length;
        const { caption } = scenes[scene];
        return reply('wallpaper', date, {
          imageUrl: `scene/${scene}`,
          caption,
          credit: '© Veranda',
        });
      },
      download: url =>
        reply('wallpaper', url, drawLandscape(Number(url.slice(-1)))),
    },
    news: {
      fetch: category =>
        reply('news', category, sampleStories(category, now()), []),
    },
    cricket: {
      live: () => reply('cricket', 'scores', sampleMatches(now()), []),
    },
    weather: {
      at: (lat, lon) =>
        reply('weather', `${lat},${lon}`, {
          lat,
          lon,
          tempC: 21.4,
          condition: 'Partly cloudy',
          icon: 'cloud-sun',
          fetchedAt: new Date(now()).toISOString(),
        }),
    },
    suggest: {
      suggest: query =>
        reply('suggest', query, [`${query} near me`, `${query} meaning`], []),
      resultsPage: query =>
        `https://search.example/?q=${encodeURIComponent(query)}`,
    },
    rewards: {
      coupons: () => reply('rewards', 'coupons', sampleCoupons(Date.now()), []),
      redeem: async code =>
        phone.getState().sourceModes.rewards !== 'refusing' &&
        reply('rewards', `redeem ${code}`, true),
    },
  };
}
