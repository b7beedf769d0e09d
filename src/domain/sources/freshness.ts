import { calendarDay, type WallClock } from '../time/wallClock';

export type AgeRule = (fetchedAt: number, clock: WallClock) => boolean;

/** A date in the future means the clock was moved, so it counts as stale. */
export function youngerThan(ms: number): AgeRule {
  return (fetchedAt, { now }) => fetchedAt <= now && now - fetchedAt < ms;
}

export const fromToday: AgeRule = (fetchedAt, clock) =>
  calendarDay(clock, fetchedAt) === calendarDay(clock);
