import { trackMilestones } from "@leeward/rules/milestones";
import { MINUTE_MS } from "@leeward/rules/time";
import { useSynced } from "../state/synced";
import { useProgress } from "./useProgress";

export function useMilestones() {
  const { countdownMinutes, minutes, since } = useProgress();
  const { products, quitAt } = useSynced("profile");
  return {
    milestones: trackMilestones(minutes).map((milestone) => ({
      ...milestone,
      minutesLeft: countdownMinutes + milestone.minutesLeft,
      reachedAt: since + milestone.offsetMinutes * MINUTE_MS,
    })),
    products,
    startsAt: countdownMinutes > 0 ? quitAt : null,
  };
}
