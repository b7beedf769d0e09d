import { dotCentre, dotsAlong, joinDot } from '../pattern';

test.each([
  ['a skipped dot joins', [0], 2, [0, 1, 2]],
  ['a skipped centre joins', [6], 2, [6, 4, 2]],
  ['a used dot is passed over', [1, 0], 2, [1, 0, 2]],
  ['a knight’s move skips nothing', [0], 5, [0, 5]],
  ['a dot joins only once', [0, 1], 0, [0, 1]],
])('%s', (_, pattern, dot, joined) => {
  expect(joinDot(pattern, dot)).toEqual(joined);
});

test('a fast stroke catches the dots between its samples, in order', () => {
  expect(dotsAlong({ x: 2.9, y: 0.6 }, { x: 0.1, y: 0.4 })).toEqual([2, 1, 0]);
});

test('a knight’s move passes between its neighbours', () => {
  expect(dotsAlong(dotCentre(0), dotCentre(5))).toEqual([0, 5]);
});
