import { afterFailures, countDown, lockoutSeconds } from '../lockout';

test.each([
  [0, 0],
  [4, 0],
  [5, 30],
  [6, 60],
  [7, 120],
  [8, 240],
  [9, 480],
  [10, 600],
  [5000, 600],
])('%i wrong entries wait %i seconds', (failures, seconds) => {
  expect(lockoutSeconds(failures)).toBe(seconds);
});

describe('a 30-second wait that began 100 s after boot 1', () => {
  const wait = afterFailures(5, { boot: 1, ms: 100000 });

  test.each([
    ['10 s later', { boot: 1, ms: 110000 }, 20000],
    ['an hour later', { boot: 1, ms: 3700000 }, 0],
    ['8 s after a restart', { boot: 2, ms: 8000 }, 22000],
    [
      '8 s after a restart that Android did not count',
      { boot: 1, ms: 8000 },
      22000,
    ],
  ])('has the right time left %s', (_, now, left) => {
    expect(countDown(wait, now).waitLeftMs).toBe(left);
  });
});
