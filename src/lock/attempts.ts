const TRIES_BETWEEN_WAITS = 5;
const FIRST_WAIT_MS = 60_000;
const LONGEST_WAIT_MS = 15 * 60_000;

/** Times are on the elapsed clock alone, so winding the wall clock neither shortens nor lengthens a wait. */
export interface Attempts {
  failures: number;
  waitEndsAt: number;
}

export const NO_FAILURES: Attempts = { failures: 0, waitEndsAt: -Infinity };

export function afterFailure(attempts: Attempts, elapsed: number): Attempts {
  const failures = attempts.failures + 1;
  if (failures % TRIES_BETWEEN_WAITS !== 0) return { ...attempts, failures };
  const waitMs = Math.min(FIRST_WAIT_MS * 2 ** (failures / TRIES_BETWEEN_WAITS - 1), LONGEST_WAIT_MS);
  return { failures, waitEndsAt: Math.floor(elapsed) + waitMs };
}

export function waitLeftMs({ waitEndsAt }: Attempts, elapsed: number): number {
  return Math.max(0, waitEndsAt - elapsed);
}

export function triesLeft({ failures }: Attempts): number {
  return TRIES_BETWEEN_WAITS - (failures % TRIES_BETWEEN_WAITS);
}
