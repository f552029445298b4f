import { isHardDay } from "@leeward/rules/checkIn";
import { localDayOf } from "@leeward/rules/days";
import { AccessibilityInfo } from "react-native";
import { t } from "../locales";
import { saveRitualPart } from "../state/ritual";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useCheckIn } from "./useCheckIn";
import { useHaptics } from "./useHaptics";
import { useLessons } from "./useLessons";
import { useReminderOffer } from "./useReminderOffer";
import { useRitualDay } from "./useRitualDay";

export function useRitual() {
  const { checkInDays, ritual, streak, today } = useRitualDay();
  const quitAt = useSynced("profile")?.quitAt;
  const checkIn = useCheckIn(ritual, today);
  const lessons = useLessons();
  const reminderOffer = useReminderOffer();
  const tap = useHaptics();

  const pledge = useAction(async () => {
    await saveRitualPart({ committed: true });
    tap();
    AccessibilityInfo.announceForAccessibility(t("ritual.commitment.done"));
  });

  const hardDay = isHardDay(ritual);
  const begun = ritual.committed || checkIn.saved;
  return {
    checkIn,
    commitment: {
      made: ritual.committed,
      pledge,
      quitDayAhead: Boolean(quitAt) && today < localDayOf(quitAt),
    },
    hardDay,
    lessons,
    reminderOffer: begun && !hardDay ? reminderOffer : null,
    streak,
    week: { checkInDays, today },
  };
}
