import { MINUTE_MS } from "@leeward/rules/time";
import { useClock } from "../state/clock";

/** Epoch milliseconds rounded down to the minute, so the caller renders once a minute. */
export function useCurrentMinute() {
  return useClock((now) => now - (now % MINUTE_MS));
}
