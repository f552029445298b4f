import { useEffect, useState } from "react";
import { AppState } from "react-native";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { useLocal } from "../state/local";
import { admitsOwner, allowedAbsenceMs, lockWanted } from "../state/lock";
import { useAction } from "./useAction";

/**
 * `veiled` hides the screens whenever the app is not in front, so that neither the app switcher
 * nor the first frame after a return shows them. `locked` asks for the owner.
 */
export function useAppLock() {
  const { lock } = useServices();
  const wanted = useLocal(lockWanted);
  const [locked, setLocked] = useState(wanted);
  const [away, setAway] = useState(false);

  useEffect(() => {
    if (!wanted) return undefined;
    let absence = null;
    const subscription = AppState.addEventListener("change", (state) => {
      const now = Date.now();
      if (state === "background") absence ??= { from: now, until: now + allowedAbsenceMs() };
      if (state === "active") {
        // Turning the phone's clock back must not keep the app open.
        if (absence && (now >= absence.until || now < absence.from)) setLocked(true);
        absence = null;
      }
      setAway(state !== "active");
    });
    return () => {
      subscription.remove();
      setAway(false);
    };
  }, [wanted]);

  const unlock = useAction(async () => {
    if (await admitsOwner(lock, t("lock.unlockReason"))) setLocked(false);
  });

  return { locked: wanted && locked, unlock, veiled: away };
}
