import { countResisted } from "@leeward/rules/history";
import { getFreeMinutesBefore } from "@leeward/rules/slips";
import { t } from "../locales";
import { useMessages } from "../state/messages";
import { useSynced } from "../state/synced";
import { useCue } from "./useCue";
import { useProgress } from "./useProgress";
import { useRitualDay } from "./useRitualDay";

/** Announces the `outcome` of a crisis that ended at `endedAt`, and returns its page's figures. */
export function useCrisisSummary({ endedAt, outcome }) {
  const { currency, quitAt } = useSynced("profile");
  const sessions = useSynced("crisisSessions");
  const slipTimes = useSynced("slips").map(({ at }) => Date.parse(at));
  const { countdownMinutes, money } = useProgress();
  useCue(t(`crisis.${outcome}.title`), true, "soft");

  return {
    currency,
    freeMinutes: getFreeMinutesBefore(Date.parse(endedAt), {
      quitAt: Date.parse(quitAt),
      slipTimes,
    }),
    hasMessage: useMessages().length > 0,
    isBeforeQuit: countdownMinutes > 0,
    money,
    resistedCount: countResisted(sessions),
    streak: useRitualDay().streak,
  };
}
