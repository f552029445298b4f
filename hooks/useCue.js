import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useHaptics } from "./useHaptics";

/** Marks each new instruction with a haptic and speaks it, so it can be followed with eyes shut. */
export function useCue(words, active, strength) {
  const tap = useHaptics();
  useEffect(() => {
    if (!active) return;
    tap(strength);
    AccessibilityInfo.announceForAccessibility(words);
  }, [active, strength, tap, words]);
}
