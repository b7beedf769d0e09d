import { svgBytes } from './drawing';
import { createRandom } from './random';

const WIDTH = 900;
const HEIGHT = 1900;
const HORIZON = 1060;

interface Scene {
  caption: string;
  sky: string[];
  sun: string;
  /** From the farthest ridge to the nearest. */
  ridges: string[];
}

export const scenes: Scene[] = [
  {
    caption: 'Last light over the high pass',
    sky: ['#1B1F5E', '#6B3F8F', '#E8677A', '#FFC27A'],
    sun: '#FFF1CF',
    ridges: ['#C9698A', '#97508A', '#633A7A', '#37275C', '#171433'],
  },
  {
    caption: 'Morning mist in the pine valley',
    sky: ['#0B3350', '#1F7A8C', '#8FD0C0', '#FCEBC0'],
    sun: '#FFFBE8',
    ridges: ['#7DB8AE', '#4E9796', '#2C7378', '#164E57', '#082A33'],
  },
  {
    caption: 'Moonrise above the blue ridges',
    sky: ['#050A24', '#12235C', '#33559E', '#9DB4E3'],
    sun: '#F4F7FF',
    ridges: ['#5F7CBE', '#415DA0', '#2A417D', '#182957', '#09122E'],
  },
];

type Random = ReturnType<typeof createRandom>;

const stops = (colours: string[]) =>
  colours
    .map(
      (colour, index) =>
        `<stop offset="${index / (colours.length - 1)}" stop-color="${colour}"/>`,
    )
    .join('');

/** Halves each stretch again and again, nudging its midpoint less each time. */
function skyline({ below }: Random, base: number, roughness: number): number[] {
  let heights = [
    base - below(roughness),
    base + below(roughness / 2),
    base - below(roughness),
  ];
  for (let nudge = roughness; heights.length < 100; nudge *= 0.52) {
    heights = heights.flatMap((height, index, all) =>
      index === 0
        ? [height]
        : [
            (all[index - 1] + height) / 2 + (below(100) / 100 - 0.5) * nudge,
            height,
          ],
    );
  }
  return heights.map(Math.round);
}

function pine(x: number, y: number, height: number): string {
  const tier = (level: number) => {
    const half = (height * (level + 1)) / 22;
    return `M${x} ${y - height + (level * height) / 6}l${half} ${height / 2.6}h${-2 * half}z`;
  };
  return [0, 1, 2, 3, 4].map(tier).join('');
}

function ridge(random: Random, { ridges, sky }: Scene, depth: number): string {
  const heights = skyline(random, HORIZON + depth * 125, 190 - depth * 28);
  const xOf = (index: number) =>
    Math.round((index * WIDTH) / (heights.length - 1));
  const isNear = depth >= ridges.length - 2;
  const trees = heights.map((y, index) =>
    isNear && random.below(3) === 0
      ? pine(xOf(index), y + 8, (depth - 2) * (45 + random.below(45)))
      : '',
  );
  const mist =
    depth === ridges.length - 1 ? ridges[depth] : (ridges[depth - 1] ?? sky[3]);
  return `<linearGradient id="r${depth}" x2="0" y2=".45">${stops([ridges[depth], mist])}</linearGradient>
    <path fill="${ridges[depth]}" d="${trees.join('')}"/>
    <path fill="url(#r${depth})" d="M0 ${HEIGHT}L${heights.map((y, index) => `${xOf(index)} ${y}`).join(' ')}V${HEIGHT}z"/>`;
}

export function drawLandscape(index: number): Uint8Array {
  const scene = scenes[index];
  const random = createRandom(index + 11);
  const { below } = random;
  const stars = Array.from(
    { length: 70 },
    () =>
      `<circle cx="${below(WIDTH)}" cy="${below(700)}" r="${1 + below(3) / 2}" fill="#fff" opacity=".${2 + below(6)}"/>`,
  );
  return svgBytes(
    WIDTH,
    HEIGHT,
    `<linearGradient id="sky" x2="0" y2=".6">${stops(scene.sky)}</linearGradient>
    <radialGradient id="glow">${stops([`${scene.sun}B0`, `${scene.sun}30`, `${scene.sun}00`])}</radialGradient>
    <rect width="100%" height="100%" fill="url(#sky)"/>${stars.join('')}
    <circle cx="520" cy="980" r="380" fill="url(#glow)"/><circle cx="520" cy="980" r="78" fill="${scene.sun}"/>
    ${scene.ridges.map((_, depth) => ridge(random, scene, depth)).join('')}`,
  );
}
