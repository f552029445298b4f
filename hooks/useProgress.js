import { measureProgress } from "@leeward/rules/progress";
import { useMemo } from "react";
import { useClock } from "../state/clock";
import { useSynced } from "../state/synced";

/** A member's `measureProgress`, which changes once a minute. */
export function useProgress() {
  const profile = useSynced("profile");
  const slips = useSynced("slips");
  const quit = useMemo(
    () => ({
      costPerDay: profile?.costPerDay ?? 0,
      dailyUnits: profile?.dailyUnits ?? 0,
      quitAt: Date.parse(profile?.quitAt),
      slipTimes: slips.map(({ at }) => Date.parse(at)),
    }),
    [profile, slips],
  );
  return useClock((now) => measureProgress(quit, now));
}
