import { createCricketSource } from 'src/networking/cricket';
import { http, requestImage, requestText } from 'src/networking/http';
import { createNewsSource } from 'src/networking/news';
import { createRewardsSource } from 'src/networking/rewards';
import { createSuggestSource } from 'src/networking/suggest';
import { createWallpaperSource } from 'src/networking/wallpaper';
import { createWeatherSource } from 'src/networking/weather';
import { serveOnLoopback } from './server';

const site = serveOnLoopback();

function cutOff(response) {
  response.writeHead(200, {
    'content-type': 'image/jpeg',
    'content-length': 1000,
  });
  response.write('{"ima', () => response.destroy());
}

describe.each([
  ['the daily image', url => createWallpaperSource(url).today('2027-03-04')],
  ['its download', url => createWallpaperSource(url).download(url)],
  ['weather', url => createWeatherSource(url).at(1, 2)],
  ['cricket', url => createCricketSource(url).live()],
  ['news', url => createNewsSource({ top: url }).fetch('top')],
  [
    'suggestions',
    url => createSuggestSource(url && `${url}?q={query}`, '').suggest('a'),
  ],
  ['coupons', url => createRewardsSource(url, async () => 'id').coupons()],
  ['a redeem', url => createRewardsSource(url, async () => 'id').redeem('A')],
])('%s', (_source, ask) => {
  test.each([
    [
      'a sign-in page',
      () =>
        site.reply('<html><body>Sign in to Wi-Fi</body></html>', 'text/html'),
    ],
    ['a cut-off body', () => (site.respond = cutOff)],
    ['a 429', () => site.reply({}, 'application/json', 429)],
    [
      'a wrong shape',
      () => site.reply({ images: [], current: {}, redeemed: 'yes' }),
    ],
  ])('fails on %s, after one request', async (_reply, arrange) => {
    arrange();
    await expect(ask(site.url)).rejects.toThrow();
    expect(site.requests).toHaveLength(1);
  });

  test('fails when it has no address', async () => {
    await expect(ask('')).rejects.toThrow(/address/);
  });
});

describe.each([
  ['text', url => requestText({ url }), 5_000_000],
  ['an image', requestImage, 20_000_000],
])('%s', (_, request, limit) => {
  test('at its size limit arrives', async () => {
    site.reply(Buffer.alloc(limit, 'a'), 'image/jpeg');
    expect((await request(site.url)).length).toBe(limit);
  });

  test('that announces more is refused before the rest arrives', async () => {
    site.respond = response =>
      response
        .writeHead(200, { 'content-length': limit + 1 })
        .write(Buffer.alloc(100_000));
    await expect(request(site.url)).rejects.toThrow('canceled');
  });

  test('that runs past it unannounced is cut off', async () => {
    site.respond = response => response.write(Buffer.alloc(limit + 100_000));
    await expect(request(site.url)).rejects.toThrow('canceled');
  });
});

test('a server that never answers times out', async () => {
  const shortened = jest.replaceProperty(http.defaults, 'timeout', 50);
  site.respond = () => {};
  await expect(requestText({ url: site.url })).rejects.toThrow(/timeout/);
  shortened.restore();
});
