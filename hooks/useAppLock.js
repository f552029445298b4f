import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { useLocal } from "../state/local";
import { authenticateOwner, getLockTimeoutMs, LOCK_ENABLED } from "../state/lock";
import { useAction } from "./useAction";

/**
 * `locked` is true until the owner authenticates. `obscured` is true while the app is not active,
 * so that neither the app switcher nor the first frame after a return shows its screens.
 */
export function useAppLock() {
  const { lock } = useServices();
  const enabled = useLocal(LOCK_ENABLED);
  const [locked, setLocked] = useState(enabled);
  const [obscured, setObscured] = useState(false);
  // A pending deletion can end the session while the app is locked.
  if (locked && !enabled) setLocked(false);

  useEffect(() => {
    if (!enabled) return undefined;
    let gracePeriod = null;
    const subscription = AppState.addEventListener("change", (appState) => {
      const now = Date.now();
      if (appState === "background") gracePeriod ??= { end: now + getLockTimeoutMs(), start: now };
      if (appState === "active") {
        // `now < start` means that the device clock was set back.
        if (gracePeriod && (now >= gracePeriod.end || now < gracePeriod.start)) setLocked(true);
        gracePeriod = null;
      }
      setObscured(appState !== "active");
    });
    return () => {
      subscription.remove();
      setObscured(false);
    };
  }, [enabled]);

  const unlock = useAction(async () => {
    if (await authenticateOwner(lock, t("lock.unlockReason"))) setLocked(false);
  });

  return { locked, obscured, unlock };
}
