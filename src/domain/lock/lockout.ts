export const ATTEMPTS_BEFORE_WAIT = 5;
const FIRST_WAIT_SECONDS = 30;
const LONGEST_WAIT_SECONDS = 600;

/** A reading of the clock that nobody can set: time since a numbered boot. */
export interface Uptime {
  boot: number;
  ms: number;
}

export interface Attempts {
  failedAttempts: number;
  waitLeftMs: number;
  measuredAt: Uptime;
}

export function lockoutSeconds(failedAttempts: number): number {
  if (failedAttempts < ATTEMPTS_BEFORE_WAIT) {
    return 0;
  }
  const doublings = failedAttempts - ATTEMPTS_BEFORE_WAIT;
  return Math.min(FIRST_WAIT_SECONDS * 2 ** doublings, LONGEST_WAIT_SECONDS);
}

export function afterFailures(failedAttempts: number, now: Uptime): Attempts {
  return {
    failedAttempts,
    waitLeftMs: lockoutSeconds(failedAttempts) * 1000,
    measuredAt: now,
  };
}

/** Takes off only time that has provably passed. Across a restart, that is the time since boot. */
export function countDown(attempts: Attempts, now: Uptime): Attempts {
  const { failedAttempts, waitLeftMs, measuredAt } = attempts;
  const restarted = now.boot !== measuredAt.boot || now.ms < measuredAt.ms;
  const passedMs = restarted ? now.ms : now.ms - measuredAt.ms;
  const owedMs = Math.min(waitLeftMs, lockoutSeconds(failedAttempts) * 1000);
  return {
    failedAttempts,
    waitLeftMs: Math.max(0, owedMs - passedMs),
    measuredAt: now,
  };
}
