import {
  darkPalette,
  duskGradient,
  glassPalette,
  lightPalette,
  scrim,
} from '../palettes';

const WHITE = [1, 1, 1];
const BLACK = [0, 0, 0];

function paint(hex, beneath, opacity) {
  const [r, g, b, alpha = opacity ?? 1] = hex
    .match(/\w\w/g)
    .map(pair => parseInt(pair, 16) / 255);
  return [r, g, b].map(
    (value, index) => value * alpha + beneath[index] * (1 - alpha),
  );
}

function luminance(rgb) {
  const [r, g, b] = rgb.map(value =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function contrast(ink, ground) {
  const levels = [luminance(paint(ink, ground)), luminance(ground)];
  return (Math.max(...levels) + 0.05) / (Math.min(...levels) + 0.05);
}

const pairs = [
  ...['text', 'mutedText', 'accentText', 'dangerText', 'warningText'].flatMap(
    ink =>
      ['page', 'surface', 'raised', 'floating'].map(ground => [ink, ground]),
  ),
  ['onAccent', 'accent'],
  ['accentText', 'accentWash'],
  ['warningText', 'warningWash'],
];

test.each([
  ['light', lightPalette, WHITE],
  ['dark', darkPalette, BLACK],
  ['glass over a white photo', glassPalette, WHITE],
  ['glass over a black photo', glassPalette, BLACK],
])('every ink has a contrast of 4.5 in %s', (_, palette, beneath) => {
  const tooFaint = pairs.filter(
    ([ink, ground]) =>
      contrast(palette[ink], paint(palette[ground], beneath)) < 4.5,
  );
  expect(tooFaint).toEqual([]);
});

test('the scrim keeps white text readable on a pure white photo', () => {
  expect(
    contrast(glassPalette.text, paint(scrim.colour, WHITE, scrim.opacity)),
  ).toBeGreaterThan(4.5);
});

test.each(duskGradient)(
  'white text is readable on the gradient’s %s',
  colour => {
    expect(contrast(glassPalette.text, paint(colour, BLACK))).toBeGreaterThan(
      4.5,
    );
  },
);
