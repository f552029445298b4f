import { isCheckIn } from "@leeward/rules/streak";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { t } from "../locales";
import { saveRitualPart } from "../state/ritual";
import { useAction } from "./useAction";
import { useHaptics } from "./useHaptics";

/** The check-in form: what is saved for `today`, under whatever has been chosen since. */
export function useCheckIn(ritual, today) {
  const tap = useHaptics();
  const [drafts, setDrafts] = useState({});
  const { tried, ...chosen } = drafts[today] ?? {};
  const scores = { craving: ritual.craving, mood: ritual.mood, ...chosen };

  function amend(change) {
    setDrafts((all) => ({ [today]: { ...all[today], ...change } }));
  }

  const save = useAction(async () => {
    if (!scores.mood || !scores.craving) {
      amend({ tried: true });
      return;
    }
    await saveRitualPart(scores);
    setDrafts({});
    tap();
    AccessibilityInfo.announceForAccessibility(t("ritual.checkIn.done"));
  });

  return {
    changed: scores.mood !== ritual.mood || scores.craving !== ritual.craving,
    onChoose: (scale, score) => amend({ [scale]: score }),
    save,
    saved: isCheckIn(ritual),
    scores,
    tried,
  };
}
