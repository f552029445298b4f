const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 60_000;

/** The wait before another try. Jitter keeps phones from all returning at once after an outage. */
export function backoffMs(triesSoFar) {
  return Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** triesSoFar) * (0.5 + Math.random() / 2);
}
