import { useEffect, useState } from "react";
import { holdMemberStage, useStage } from "../state/stage";
import { useLeaveGuard } from "./useLeaveGuard";

/**
 * Protects a form while `isDirty` is true: back navigation sets `discardDialog`, the props of a
 * ConfirmSheet, instead of closing the screen. `leaveScreen` closes it without asking.
 */
export function useDiscardGuard(isDirty) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const leaveScreen = useLeaveGuard(isDirty, () => setIsDialogOpen(true));
  const isMember = useStage() === "member";

  // A 401 or an expiry would otherwise close the screen and lose the input. A hold at any other
  // stage would open the member routes to an unpaid user.
  useEffect(() => (isDirty && isMember ? holdMemberStage() : undefined), [isDirty, isMember]);

  function closeDialog() {
    setIsDialogOpen(false);
  }

  function discardInput() {
    closeDialog();
    leaveScreen();
  }

  return {
    discardDialog: isDialogOpen ? { action: { run: discardInput }, onCancel: closeDialog } : null,
    leaveScreen,
  };
}
