import { countResisted, findLongestStreak } from "@leeward/rules/history";
import { listQuitPeriods, listRuns, summarizeRuns } from "@leeward/rules/runs";
import { useMemo } from "react";
import { useClock } from "../state/clock";
import { useSynced } from "../state/synced";
import { useDaySheet } from "./useDaySheet";
import { useProgress } from "./useProgress";
import { useToday } from "./useToday";

export function useProgressView() {
  const profile = useSynced("profile");
  const history = useHistory(profile.quitAt);
  const today = useToday();
  const { daySheet, selectDay } = useDaySheet(history, today);
  return {
    daySheet,
    goal: useSynced("plan").goal,
    history,
    onSelectDay: selectDay,
    profile,
    progress: useProgress(),
    today,
    totals: useTotals(history),
  };
}

function useHistory(quitAt) {
  const attempts = useSynced("attempts");
  const crisisSessions = useSynced("crisisSessions");
  const rituals = useSynced("rituals");
  const slips = useSynced("slips");
  return useMemo(
    () => ({ crisisSessions, quitPeriods: listQuitPeriods(attempts, quitAt), rituals, slips }),
    [attempts, crisisSessions, quitAt, rituals, slips],
  );
}

function useTotals({ crisisSessions, quitPeriods, rituals, slips }) {
  const runs = useMemo(() => {
    const slipTimes = slips.map(({ at }) => Date.parse(at));
    return listRuns(quitPeriods, slipTimes);
  }, [quitPeriods, slips]);
  return {
    ...useClock((now) => summarizeRuns(runs, now)),
    longestStreak: useMemo(() => findLongestStreak(rituals), [rituals]),
    resistedCount: useMemo(() => countResisted(crisisSessions), [crisisSessions]),
  };
}
