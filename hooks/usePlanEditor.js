import { useEffect, useState } from "react";
import { commit } from "../state/outbox";
import { holdMemberStage } from "../state/stage";
import { useAction } from "./useAction";
import { useLeaveGuard } from "./useLeaveGuard";

/**
 * Saving, removal and the unsaved-changes guard of a PlanEditor. `getChanges()` returns a partial
 * plan, or null if the form is invalid. `removalChanges` is the partial plan that deletes the item.
 */
export function usePlanEditor({ getChanges, isDirty, removalChanges }) {
  const [dialog, setDialog] = useState(null);
  const leaveScreen = useLeaveGuard(isDirty, () => setDialog("discard"));

  // A 401 or an expired subscription would otherwise close the screen and lose the input.
  useEffect(() => (isDirty ? holdMemberStage() : undefined), [isDirty]);

  function closeEditor() {
    setDialog(null);
    leaveScreen();
  }

  async function saveChanges(changes) {
    if (!changes) return;
    await commit("savePlan", changes);
    closeEditor();
  }

  return {
    dialog,
    discardAction: useAction(closeEditor),
    onCloseDialog: () => setDialog(null),
    onRequestRemoval: () => setDialog("remove"),
    removeAction: useAction(() => saveChanges(removalChanges)),
    saveAction: useAction(() => saveChanges(getChanges())),
  };
}
