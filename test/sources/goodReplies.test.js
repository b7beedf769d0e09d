import { createCricketSource } from 'src/networking/cricket';
import { createNewsSource } from 'src/networking/news';
import { createRewardsSource } from 'src/networking/rewards';
import { createSuggestSource } from 'src/networking/suggest';
import { createWallpaperSource } from 'src/networking/wallpaper';
import { createWeatherSource } from 'src/networking/weather';
import { serveOnLoopback } from './server';

const site = serveOnLoopback();

describe('wallpaper', () => {
  const today = () =>
    createWallpaperSource(`${site.url}/api/archive?n=1`).today('2027-03-04');

  test('the image’s address is relative to the host', async () => {
    site.reply({ images: [{ url: '/th?id=Dunes.jpg' }] });
    expect((await today()).imageUrl).toBe(`${site.url}/th?id=Dunes.jpg`);
  });

  test.each([
    [
      '',
      'Dunes (Namibia) (© A. Lens/Agency)',
      'Dunes (Namibia)',
      '© A. Lens/Agency',
    ],
    ['', 'Dunes © A. Lens', 'Dunes', '© A. Lens'],
    ['', 'Dunes', 'Dunes', ''],
    ['Sea of sand', '(© A. Lens)', 'Sea of sand', '© A. Lens'],
  ])(
    'title "%s" and copyright "%s"',
    async (title, copyright, caption, credit) => {
      site.reply({ images: [{ url: '/a.jpg', title, copyright }] });
      expect(await today()).toMatchObject({ caption, credit });
    },
  );

  test('an image arrives byte for byte', async () => {
    site.reply(Buffer.from([255, 216, 0, 128]), 'image/jpeg');
    expect([...(await createWallpaperSource('').download(site.url))]).toEqual([
      255, 216, 0, 128,
    ]);
  });
});

describe('weather', () => {
  beforeEach(() =>
    site.reply({
      current: { temperature_2m: -3.5, weather_code: 2, is_day: 0 },
    }),
  );

  test('a forecast becomes a snapshot', async () => {
    expect(await createWeatherSource(site.url).at(1, 2)).toMatchObject({
      tempC: -3.5,
      condition: 'Partly cloudy',
      icon: 'cloud-moon',
    });
  });

  test('the position is sent to two decimals', async () => {
    await createWeatherSource(site.url).at(38.722252, -9.139337);
    expect(site.requests[0].url).toContain('?latitude=38.72&longitude=-9.14&');
  });
});

describe('cricket', () => {
  const event = (first, second, status = 'in') => ({
    id: '7',
    status,
    competitors: [
      { displayName: 'Kings', abbreviation: 'K', score: first },
      { displayName: 'Rangers', abbreviation: 'R', score: second },
    ],
  });

  function live(...events) {
    site.reply({ sports: [{ leagues: [{ events }, {}] }] });
    return createCricketSource(site.url).live();
  }

  test.each([
    [
      '155/8 (20 ov)',
      '161/5 (18/20 ov, target 156)',
      'K 155/8 · R 161/5',
      '18/20',
    ],
    ['245 & 120/3 (35.2 ov)', '301', 'K 245 & 120/3 · R 301', '35.2'],
    ['155/8', '', 'K 155/8', ''],
    ['', undefined, '', ''],
  ])('scores "%s" and "%s"', async (first, second, scoreText, overs) => {
    expect(await live(event(first, second))).toMatchObject([
      { teamA: 'Kings', teamB: 'Rangers', status: 'live', scoreText, overs },
    ]);
  });

  test('one odd match does not drop the rest', async () => {
    const matches = await live(
      event('', '', 'pre'),
      { id: '8', competitors: [] },
      null,
      event('1', '2', 'post'),
    );
    expect(matches.map(match => match.status)).toEqual([
      'upcoming',
      'finished',
    ]);
  });
});

test.each([
  ['in UTF-8', 'utf8', 'text/xml', 'Café'],
  [
    'in the charset of its header',
    'latin1',
    'text/xml; charset=ISO-8859-1',
    'Café',
  ],
  ['with a bad byte', 'latin1', 'text/xml', 'Caf\ufffd'],
])('news arrives %s', async (_, encoding, type, title) => {
  const feed =
    '<rss version="2.0"><channel><item><title>Café</title><link>https://a.example/1</link></item></channel></rss>';
  site.reply(Buffer.from(feed, encoding), type);
  const stories = await createNewsSource({ sports: site.url }).fetch('sports');
  expect(stories).toMatchObject([{ title, category: 'sports' }]);
});

describe('search', () => {
  const source = () =>
    createSuggestSource(
      `${site.url}/s?q={query}`,
      'https://find.example/?q={query}',
    );

  test('suggestions come once each', async () => {
    site.reply(['te', ['tea', 'tent', 'tea'], [], {}]);
    expect(await source().suggest('te')).toEqual(['tea', 'tent']);
  });

  test('a query stays text in both addresses', async () => {
    site.reply(['', []]);
    await source().suggest('a&b=#$& é');
    expect(site.requests[0].url).toBe('/s?q=a%26b%3D%23%24%26%20%C3%A9');
    expect(source().resultsPage('a&b')).toBe('https://find.example/?q=a%26b');
  });
});

describe('rewards', () => {
  const source = () => createRewardsSource(site.url, async () => 'phone-1');

  test('coupons are listed', async () => {
    const coupons = [
      {
        code: 'A',
        value: '₹50',
        expiresAt: '2027-04-01T00:00:00+05:30',
        status: 'available',
      },
    ];
    site.reply({ coupons });
    expect(await source().coupons()).toEqual(coupons);
  });

  test.each([true, false])(
    'a redeem is posted, and answered %s',
    async redeemed => {
      site.reply({ redeemed });
      expect(await source().redeem('A')).toBe(redeemed);
      expect(site.requests).toMatchObject([
        {
          method: 'POST',
          body: '{"code":"A"}',
          headers: { 'x-device-id': 'phone-1' },
        },
      ]);
    },
  );
});
