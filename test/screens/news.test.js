import { fireEvent } from '@testing-library/react-native';
import { MINUTE } from 'src/domain/time/wallClock';
import {
  asked,
  change,
  choose,
  enterPin,
  happen,
  heading,
  labels,
  pass,
  press,
  relock,
  savedSettings,
  startInSettings,
  startLocked,
  swipe,
  text,
} from '../support/phone';

const TOP_STORY = /Night trains/;
const timesAsked = (phone, source) =>
  asked(phone, new RegExp(`Fetch ${source}`)).length;

async function openNews(changes) {
  const phone = await startLocked(changes);
  await swipe('left');
  return phone;
}

describe('stories', () => {
  test('show their source and age', async () => {
    await openNews();
    expect(text(/courier.example · 1\d min ago/)).toBeOnTheScreen();
  });

  test('follow the tab', async () => {
    await openNews();
    await choose('tab', 'National');
    expect(labels('link')).toEqual([
      'New bridge opens a month early',
      'Schools try a later start',
    ]);
  });

  test.each([
    [14, 1],
    [15, 2],
  ])('after %i minutes have been fetched %i times', async (minutes, times) => {
    const phone = await openNews();
    await happen(phone.killApp);
    await relock(phone, minutes * MINUTE);
    await swipe('left');
    expect(timesAsked(phone, 'news')).toBe(times);
  });

  test('are fetched again on a pull', async () => {
    const phone = await openNews();
    await happen(() => fireEvent(text(TOP_STORY), 'refresh'));
    expect(timesAsked(phone, 'news')).toBe(2);
  });

  test.each([
    ['offline', { airplaneMode: true }],
    ['the source fails', { sourceModes: { news: 'failing' } }],
  ])('stay under a banner when %s', async (_, trouble) => {
    await change(await openNews(), trouble);
    await press('Refresh');
    expect(text('Offline')).toBeOnTheScreen();
    expect(text(TOP_STORY)).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('are chosen in Settings', async () => {
    const phone = await startInSettings();
    await press('News');
    await choose('checkbox', 'Top stories');
    await choose('checkbox', 'Politics');
    await relock(phone);
    await swipe('left');
    expect(labels('tab')).toEqual(['National', 'Business', 'Sports']);
  });

  test('cannot all be turned off', async () => {
    await startInSettings({
      disk: { settings: savedSettings({ newsCategories: ['sports'] }) },
    });
    await press('News');
    await choose('checkbox', 'Sports');
    expect(text('Keep at least one category.')).toBeOnTheScreen();
  });
});

describe('cricket', () => {
  test('shows teams, score and overs', async () => {
    await openNews();
    for (const words of [
      'Harbour Kings v Hill Rangers',
      'HRK 155/8 · HLR 141/5',
      'Live · 18/20 overs',
    ]) {
      expect(text(words)).toBeOnTheScreen();
    }
  });

  test('is polled every 60 seconds, only while visible', async () => {
    const phone = await openNews();
    await pass(2 * MINUTE);
    await swipe('right', 'News');
    await pass(5 * MINUTE);
    expect(timesAsked(phone, 'cricket')).toBe(3);
  });

  test('says when nothing is live', async () => {
    await openNews({ sourceModes: { cricket: 'empty' } });
    expect(text('No live matches')).toBeOnTheScreen();
  });

  test('stamps scores once they are 5 minutes old', async () => {
    await change(await openNews({ uses24Hour: true }), {
      sourceModes: { cricket: 'failing' },
    });
    await pass(4 * MINUTE);
    expect(text(/Updated/)).toBeNull();
    await pass(2 * MINUTE);
    expect(text('Updated 09:41')).toBeOnTheScreen();
  });

  test('does not stamp scores that have just arrived', async () => {
    await openNews();
    expect(text(/Updated/)).toBeNull();
  });
});

describe('the reader', () => {
  async function openStory() {
    const phone = await openNews();
    await choose('link', TOP_STORY);
    await enterPin();
    return phone;
  }

  test('shows progress until the page has loaded', async () => {
    await openStory();
    expect(labels('progressbar')).toEqual(['Loading the page']);
    await pass(1000);
    expect(labels('progressbar')).toEqual([]);
  });

  test('offers a retry after an error', async () => {
    const phone = await openStory();
    await change(phone, { airplaneMode: true });
    await pass(1000);
    await press('Try again');
    expect(asked(phone, /^Load/)).toHaveLength(2);
  });

  test('Back leaves Veranda instead of opening Settings', async () => {
    const phone = await openStory();
    await happen(phone.pressBack);
    expect(heading('Home')).toBeOnTheScreen();
  });
});
