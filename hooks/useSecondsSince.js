import { SECOND_MS } from "@leeward/rules/time";
import { useClock } from "../state/clock";

export function useSecondsSince(instant) {
  return useClock((now) => Math.max(0, Math.floor((now - instant) / SECOND_MS)));
}
