/** A place on the grid, in cells: the first dot's centre is (0.5, 0.5). */
export interface Point {
  x: number;
  y: number;
}

export const GRID_SIDE = 3;
export const DOTS = [0, 1, 2, 3, 4, 5, 6, 7, 8];

// Under 0.44, so that a knight's move passes between the dots beside it.
const CATCH_RADIUS = 0.32;

export function dotCentre(dot: number): Point {
  return { x: (dot % GRID_SIDE) + 0.5, y: Math.floor(dot / GRID_SIDE) + 0.5 };
}

function dotBetween(first: number, second: number): number | null {
  const from = dotCentre(first);
  const to = dotCentre(second);
  const skipsOne = (to.x - from.x) % 2 === 0 && (to.y - from.y) % 2 === 0;
  return skipsOne ? (first + second) / 2 : null;
}

/** Adds a dot, after any unused dot that the line to it skips over. */
export function joinDot(pattern: number[], dot: number): number[] {
  if (pattern.includes(dot)) {
    return pattern;
  }
  const last = pattern.at(-1);
  const skipped = last === undefined ? null : dotBetween(last, dot);
  return skipped === null || pattern.includes(skipped)
    ? [...pattern, dot]
    : [...pattern, skipped, dot];
}

function closestApproach(from: Point, to: Point, target: Point) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const projection = (target.x - from.x) * dx + (target.y - from.y) * dy;
  const along = Math.min(1, Math.max(0, projection / (dx * dx + dy * dy || 1)));
  const distance = Math.hypot(
    from.x + along * dx - target.x,
    from.y + along * dy - target.y,
  );
  return { along, distance };
}

/** The dots between two touch samples, in order. A fast finger is sampled far apart. */
export function dotsAlong(from: Point, to: Point): number[] {
  return DOTS.map(dot => ({
    dot,
    ...closestApproach(from, to, dotCentre(dot)),
  }))
    .filter(({ distance }) => distance <= CATCH_RADIUS)
    .sort((a, b) => a.along - b.along)
    .map(({ dot }) => dot);
}
