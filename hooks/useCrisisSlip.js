import { commit } from "../state/outbox";
import { removeSlip } from "../state/slips";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useLeaveGuard } from "./useLeaveGuard";
import { useSlipNote } from "./useSlipNote";

/** The note and undo of slip `id`, logged by a crisis. Back navigation saves the note, like Done. */
export function useCrisisSlip(id) {
  const { field, helplines, note, validateNote } = useSlipNote();
  const slip = useSynced("slips").findLast((row) => row.id === id);
  const isDirty = Boolean(slip) && note !== slip.note;

  const save = useAction(async (onSaved) => {
    const { hasNewCrisisWording } = validateNote();
    if (isDirty) await commit("noteSlip", { id, note });
    // The page stays open once, so that the user sees the helplines.
    if (!hasNewCrisisWording) onSaved();
  });
  const leaveScreen = useLeaveGuard(isDirty, save.run);

  return {
    field,
    helplines,
    onDiscardNote: leaveScreen,
    save: { ...save, run: () => save.run(leaveScreen) },
    undo: useAction(() => removeSlip(id, "resisted")),
  };
}
