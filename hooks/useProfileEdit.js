import { useState } from "react";
import { commit } from "../state/outbox";
import { readSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useLeaveGuard } from "./useLeaveGuard";

/** The profile at mount, so that a sync never changes a field that is being edited. */
export function useInitialProfile() {
  return useState(() => readSynced("profile"))[0];
}

/**
 * Saves the `values` that differ from `profile` if `validate()` returns true, and asks for
 * confirmation before the screen closes with unsaved changes.
 */
export function useProfileEdit(profile, values, validate) {
  const [confirmingDiscard, setConfirmingDiscard] = useState(false);
  const changes = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(profile[field]),
  );
  const leaveScreen = useLeaveGuard(changes.length > 0, () => setConfirmingDiscard(true));

  const save = useAction(async () => {
    if (!validate()) return;
    if (changes.length > 0) await commit("saveProfile", Object.fromEntries(changes));
    leaveScreen();
  });

  const discard = useAction(() => {
    setConfirmingDiscard(false);
    leaveScreen();
  });

  return { cancelDiscard: () => setConfirmingDiscard(false), confirmingDiscard, discard, save };
}
