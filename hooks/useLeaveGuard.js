import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useState } from "react";
import { goBack } from "../utils/navigation";

/**
 * While `isEnabled` is true, back navigation (button, swipe or Android's back button) calls
 * `onAttempt(leaveScreen)` instead of closing the screen. Returns `leaveScreen`, which bypasses
 * the guard.
 */
export function useLeaveGuard(isEnabled, onAttempt) {
  const [isLeaving, setIsLeaving] = useState(false);

  function leaveScreen() {
    setIsLeaving(true);
  }

  usePreventRemove(isEnabled && !isLeaving, () => onAttempt(leaveScreen));
  useEffect(() => {
    if (isLeaving) goBack();
  }, [isLeaving]);
  return leaveScreen;
}
