import { useState } from "react";
import { useAction } from "./useAction";

/**
 * `openDialog(target)` asks for confirmation before `onConfirm(target)` runs. `dialog` holds the
 * props of a Confirm until `onConfirm` succeeds or the user cancels, and is otherwise null.
 */
export function useConfirmation(onConfirm) {
  const [request, setRequest] = useState(null);

  function closeDialog() {
    setRequest(null);
  }

  const action = useAction(async () => {
    await onConfirm(request.target);
    closeDialog();
  });

  function openDialog(target) {
    action.clearError();
    setRequest({ target });
  }

  return {
    dialog: request && { action, onCancel: closeDialog, target: request.target },
    openDialog,
  };
}
