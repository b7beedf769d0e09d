import type { CricketMatch } from 'src/domain/sources/cricket';
import type { NewsCategory, NewsItem } from 'src/domain/sources/news';
import type { Coupon } from 'src/domain/sources/rewards';
import { DAY, MINUTE } from 'src/domain/time/wallClock';
import { svgUri } from './drawing';
import { drawLandscape, scenes } from './landscapes';

const headlines: Record<NewsCategory, string[]> = {
  top: [
    'Night trains return to the mountain line after twenty years',
    'Valley forest gains full protection',
    'A comet will be visible without a telescope this week',
    'Town library lends its millionth book',
  ],
  national: ['New bridge opens a month early', 'Schools try a later start'],
  business: [
    'Bicycle maker doubles its workshop',
    'Tea prices ease after a strong harvest',
  ],
  sports: [
    'Teenager breaks the harbour swim record',
    'Late goal settles the river derby',
  ],
  politics: [
    'Council backs a car-free market square',
    'Budget talks run into a second night',
  ],
};

const iso = (time: number) => new Date(time).toISOString();

export const sampleStories = (
  category: NewsCategory,
  now: number,
): NewsItem[] =>
  headlines[category].map((title, index) => {
    const link = `https://courier.example/${category}/${index + 1}`;
    return {
      id: link,
      link,
      category,
      title,
      summary: '',
      publishedAt: iso(now - (12 + index * 47) * MINUTE),
      imageUrl: index < scenes.length ? svgUri(drawLandscape(index)) : null,
      fetchedAt: iso(now),
    };
  });

export const sampleMatches = (now: number): CricketMatch[] => [
  {
    matchId: '1',
    teamA: 'Harbour Kings',
    teamB: 'Hill Rangers',
    scoreText: 'HRK 155/8 · HLR 141/5',
    overs: '18/20',
    status: 'live',
    updatedAt: iso(now),
  },
];

export const sampleCoupons = (now: number): Coupon[] => [
  {
    code: 'CHAI-100',
    value: '₹100 off',
    expiresAt: iso(now + 40 * DAY),
    status: 'available',
  },
  {
    code: 'FILM-250',
    value: '₹250 off',
    expiresAt: iso(now - 3 * DAY),
    status: 'available',
  },
];
