import { countStreak, isCheckIn } from "@leeward/rules/streak";
import { useMemo } from "react";
import { useSynced } from "../state/synced";
import { useToday } from "./useToday";

/** Today, its ritual so far (empty if it is not begun), and the streak. */
export function useRitualDay() {
  const rituals = useSynced("rituals");
  const today = useToday();
  return useMemo(() => {
    const checkInDays = rituals.filter(isCheckIn).map(({ date }) => date);
    return {
      checkInDays,
      ritual: rituals.findLast(({ date }) => date === today) ?? {},
      streak: countStreak(checkInDays, today),
      today,
    };
  }, [rituals, today]);
}
