import { localDayOf } from "@leeward/rules/days";
import { useClock } from "../state/clock";

/** The phone's calendar day, which turns over at midnight while the app is open. */
export function useToday() {
  return useClock(localDayOf);
}
