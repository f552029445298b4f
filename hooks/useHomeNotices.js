import {
  findNewMilestone,
  hasRepeatedSlips,
  isReturningAfterAbsence,
} from "@leeward/rules/homeNotices";
import { useEffect } from "react";
import { useClock } from "../state/clock";
import { defineLocal, saveLocal, useLocal } from "../state/local";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useReadyChecklist } from "./useReadyChecklist";
import { useToday } from "./useToday";

const dismissedSlipTime = defineLocal("dismissedSlipTime", 0);
const milestoneBaseline = defineLocal("milestoneBaseline", { minutes: 0, since: null });
const visitDays = defineLocal("visitDays", { latest: null, previous: null });

/** `progress` is Home's `useProgress()`. Returns at most one `notice`, and the `checklist`. */
export function useHomeNotices(progress) {
  const slipsNotice = useRepeatedSlipsNotice();
  const welcomeNotice = useWelcomeBackNotice(progress);
  const milestoneNotice = useMilestoneNotice(progress);
  // The milestone has the lowest priority, because a new slip or quit date can lock it again.
  const notice = slipsNotice ?? welcomeNotice ?? milestoneNotice;
  return {
    checklist: useReadyChecklist(),
    dismissAction: useAction(() => notice.dismiss()),
    notice,
  };
}

function useRepeatedSlipsNotice() {
  const slips = useSynced("slips");
  const { quitAt } = useSynced("profile");
  const afterTime = Math.max(useLocal(dismissedSlipTime), Date.parse(quitAt));
  const isDue = useClock((now) => hasRepeatedSlips(slips, afterTime, now));
  if (!isDue) return null;
  return {
    dismiss: () => saveLocal(dismissedSlipTime, Date.parse(slips.at(-1).at)),
    kind: "repeatedSlips",
  };
}

function useWelcomeBackNotice({ countdownMinutes }) {
  const { latest, previous } = useLocal(visitDays);
  const rituals = useSynced("rituals");
  const today = useToday();

  useEffect(() => {
    if (latest !== today) saveIgnoringErrors(visitDays, { latest: today, previous: latest });
  }, [latest, today]);

  const lastVisitDay = latest === today ? previous : latest;
  if (countdownMinutes > 0 || !isReturningAfterAbsence(lastVisitDay, rituals, today)) return null;
  return {
    dismiss: () => saveLocal(visitDays, { latest: today, previous: null }),
    kind: "welcomeBack",
  };
}

function useMilestoneNotice({ minutes, since }) {
  const { products } = useSynced("profile");
  const baseline = useLocal(milestoneBaseline);

  useEffect(() => {
    if (baseline.since !== since) saveIgnoringErrors(milestoneBaseline, { minutes, since });
  }, [baseline.since, minutes, since]);

  const milestone = findNewMilestone(baseline, { minutes, since });
  if (!milestone) return null;
  return {
    dismiss: () => saveLocal(milestoneBaseline, { minutes, since }),
    kind: "milestone",
    milestoneId: milestone.id,
    products,
  };
}

// `value` holds no user input, and a failed write is repeated at the next launch.
function saveIgnoringErrors(local, value) {
  saveLocal(local, value).catch(() => {});
}
