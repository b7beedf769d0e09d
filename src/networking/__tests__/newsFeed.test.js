import { parseNewsFeed } from '../newsFeed';

const FETCHED = '2027-03-04T12:00:00.000Z';
const LINK = 'https://courier.example/1';

const rss = items =>
  `<?xml version="1.0"?><rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"><channel><title>Courier</title>${items}</channel></rss>`;
const item = (more = '', title = 'Ferry', link = LINK) =>
  `<item><title>${title}</title><link>${link}</link>${more}</item>`;
const parse = xml => parseNewsFeed(xml, 'top', FETCHED);
const story = (...parts) => parse(rss(item(...parts)))[0];

test('RSS 2.0', () => {
  expect(
    story(
      '<description>&lt;p&gt;Back&lt;/p&gt;&lt;p&gt;today&lt;/p&gt;</description>',
    ),
  ).toEqual({
    id: LINK,
    link: LINK,
    category: 'top',
    title: 'Ferry',
    summary: 'Back today',
    imageUrl: null,
    publishedAt: FETCHED,
    fetchedAt: FETCHED,
  });
});

test('RSS 1.0', () => {
  const xml = `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" xmlns="http://purl.org/rss/1.0/"
    xmlns:dc="http://purl.org/dc/elements/1.1/"><channel><title>Courier</title></channel>${item('<dc:date>2027-03-01</dc:date>')}</rdf:RDF>`;
  expect(parse(xml)).toMatchObject([
    { link: LINK, publishedAt: '2027-03-01T00:00:00.000Z' },
  ]);
});

test('Atom, whose plain title keeps its brackets', () => {
  const xml = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Courier</title><entry><title>The &lt;b&gt; tag</title>
    <link rel="replies" href="${LINK}/talk"/><link href="${LINK}"/></entry></feed>`;
  expect(parse(xml)).toMatchObject([{ link: LINK, title: 'The <b> tag' }]);
});

test.each([
  ['<![CDATA[Fish &amp; <b>chips</b>]]>', 'Fish & chips'],
  ['It&amp;#8217;s here', 'It’s here'],
  ['3 &lt; 5 and 7 &gt; 2', '3 < 5 and 7 > 2'],
  ['<![CDATA[Safe<script>alert(1)</script>]]>', 'Safe'],
])('the title %s becomes text', (title, shown) => {
  expect(story('', title).title).toBe(shown);
});

test.each([
  ['Wed, 03 Mar 2027 10:30:00 GMT', '2027-03-03T10:30:00.000Z'],
  ['3 March 2027 16:00 +0530', '2027-03-03T10:30:00.000Z'],
  ['Wed,  3 Mar 2027 05:30:00 EST', '2027-03-03T10:30:00.000Z'],
  ['2027-03-03T07:30:00.25-03:00', '2027-03-03T10:30:00.000Z'],
  ['Qua, 03 Fev 2027 10:30:00 -0300', FETCHED],
])('the date %s', (date, publishedAt) => {
  expect(story(`<pubDate>${date}</pubDate>`).publishedAt).toBe(publishedAt);
});

test.each([
  [`<media:thumbnail url="${LINK}.jpg"/>`, `${LINK}.jpg`],
  [
    `<media:group><media:content url="${LINK}.jpg" medium="image"/></media:group>`,
    `${LINK}.jpg`,
  ],
  [`<enclosure url="${LINK}.jpg" type="image/jpeg"/>`, `${LINK}.jpg`],
  [`<enclosure url="${LINK}.mp3" type="audio/mpeg"/>`, null],
  ['<media:thumbnail url="file:///sdcard/private.jpg"/>', null],
])('the image in %s', (markup, imageUrl) => {
  expect(story(markup).imageUrl).toBe(imageUrl);
});

test('a repeated link is one story', () => {
  expect(parse(rss(item() + item()))).toHaveLength(1);
});

test('a story that does not link to the web is left out', () => {
  expect(parse(rss(item('', 'Trick', 'intent://pay')))).toEqual([]);
});

test('the newest 50 are kept, wherever they stand', () => {
  const items = Array.from({ length: 60 }, (_, n) =>
    item(`<pubDate>${1960 + n}-01-01</pubDate>`, `Year ${1960 + n}`, LINK + n),
  );
  const titles = parse(rss(items.join(''))).map(({ title }) => title);
  expect([titles.length, titles[0], titles[49]]).toEqual([
    50,
    'Year 2019',
    'Year 1970',
  ]);
});

test('a feed cut off between stories is refused', () => {
  expect(() => parse(rss(item()).replace('</channel></rss>', ''))).toThrow(
    'not a whole news feed',
  );
});
