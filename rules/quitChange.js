import { MINUTE_MS } from "./time.js";

/**
 * The attempt that ends when the quit date moves from `quitAt` to `nextQuitAt`. Null if it lasted
 * under a minute: it had not started, or `nextQuitAt` is earlier and so includes it.
 */
export function getEndedAttempt({ nextQuitAt, quitAt }, now) {
  const endedAt = Math.min(nextQuitAt, now);
  return endedAt - quitAt >= MINUTE_MS ? { endedAt, startedAt: quitAt } : null;
}
