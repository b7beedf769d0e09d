import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The offset comes from Android because Hermes caches the time zone, and Veranda runs for weeks. */
export interface WallClock {
  now: number;
  utcOffsetMinutes: number;
  uses24Hour: boolean;
}

function local(clock: WallClock, at: number) {
  return dayjs.utc(at + clock.utcOffsetMinutes * MINUTE);
}

export function timeOfDay(clock: WallClock, at = clock.now): string {
  return local(clock, at).format(clock.uses24Hour ? 'HH:mm' : 'h:mm A');
}

export function longDate(clock: WallClock): string {
  return local(clock, clock.now).format('dddd, D MMMM');
}

export function shortDate(clock: WallClock, at: number): string {
  return local(clock, at).format('D MMM YYYY');
}

export function calendarDay(clock: WallClock, at = clock.now): string {
  return local(clock, at).format('YYYY-MM-DD');
}

export function timeAgo(clock: WallClock, at: number): string {
  const age = clock.now - at;
  if (age < MINUTE) {
    return 'just now';
  }
  if (age < HOUR) {
    return `${Math.floor(age / MINUTE)} min ago`;
  }
  if (age < DAY) {
    return `${Math.floor(age / HOUR)} h ago`;
  }
  return age < 30 * DAY
    ? `${Math.floor(age / DAY)} d ago`
    : shortDate(clock, at);
}

export function countdown(ms: number): string {
  return dayjs.utc(Math.ceil(ms / SECOND) * SECOND).format('m:ss');
}
