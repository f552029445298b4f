import { trackMilestones } from "@leeward/rules/milestones";
import { acknowledgeSetAside, useSetAside } from "../state/outbox";
import { useClock } from "../state/clock";
import { useMessages } from "../state/messages";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useProgress } from "./useProgress";
import { useRitualDay } from "./useRitualDay";

export function useHome() {
  const progress = useProgress();
  return {
    messageCount: useMessages().length,
    nextMilestone: trackMilestones(progress.minutes).find(({ unlocked }) => !unlocked),
    partOfDay: useClock(partOfDayAt),
    profile: useSynced("profile"),
    progress,
    ritualDay: useRitualDay(),
    setAside: { items: useSetAside(), onDismiss: useAction(acknowledgeSetAside).run },
  };
}

function partOfDayAt(now) {
  const hour = new Date(now).getHours();
  if (hour < 4 || hour >= 18) return "evening";
  return hour < 12 ? "morning" : "afternoon";
}
