import { useCallback, useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { saveLocal, useLocal } from "../state/local";
import { authenticateOwner, LOCK_ENABLED } from "../state/lock";
import { ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";
import { useForeground } from "./useForeground";

/** `paused` is true when the lock is enabled but the device no longer has a passcode. */
export function useLockSwitch() {
  const { lock } = useServices();
  const enabled = useLocal(LOCK_ENABLED);
  const [available, setAvailable] = useState(true);

  const refreshAvailability = useCallback(() => {
    lock.isAvailable().then(setAvailable);
  }, [lock]);
  useEffect(refreshAvailability, [refreshAvailability]);
  useForeground(refreshAvailability);

  const save = useAction(async (nextEnabled) => {
    if (nextEnabled && !available) throw new ExplainedError(t("lock.needsPasscode"));
    if (await authenticateOwner(lock, t("lock.switchReason"))) {
      await saveLocal(LOCK_ENABLED, nextEnabled);
    }
  });

  return { enabled, paused: enabled && !available, save };
}
