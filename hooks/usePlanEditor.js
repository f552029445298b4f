import { commit } from "../state/outbox";
import { useAction } from "./useAction";
import { useConfirmation } from "./useConfirmation";
import { useDiscardGuard } from "./useDiscardGuard";

/**
 * Saving, removal and the unsaved-changes guard of a PlanEditor. `getChanges()` returns a partial
 * plan, or null if the form is invalid. `removalChanges` is the partial plan that deletes the item.
 */
export function usePlanEditor({ getChanges, isDirty, removalChanges }) {
  const { discardDialog, leaveScreen } = useDiscardGuard(isDirty);

  async function saveChanges(changes) {
    if (!changes) return;
    await commit("savePlan", changes);
    leaveScreen();
  }

  return {
    discardDialog,
    removal: useConfirmation(() => saveChanges(removalChanges)),
    saveAction: useAction(() => saveChanges(getChanges())),
  };
}
