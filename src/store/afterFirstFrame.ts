import type { Stop } from 'src/services/watch';

const FIRST_FRAME_MS = 200;

/** Runs slow work once the first frame has had its turn, unless stopped before then. */
export function afterFirstFrame(work: () => void): Stop {
  const timer = setTimeout(work, FIRST_FRAME_MS);
  return () => clearTimeout(timer);
}
