import { impactAsync } from "expo-haptics";
import { useCallback } from "react";
import { usePreference } from "../state/preferences";

/** Gives `tap("light" | "medium" | "soft")`, which heeds the user's switch and never blocks. */
export function useHaptics() {
  const enabled = usePreference("haptics");
  return useCallback(
    (strength = "light") => {
      if (enabled) impactAsync(strength).catch(() => {});
    },
    [enabled],
  );
}
