import { useState } from "react";
import { useUnsentCount } from "../state/outbox";
import { savePreference, usePreference } from "../state/preferences";
import { useSynced } from "../state/synced";
import { useAccountActions } from "./useAccountActions";
import { useAction } from "./useAction";
import { useHelplines } from "./useHelplines";
import { useLockSwitch } from "./useLockSwitch";
import { useReminderSummary } from "./useReminderSummary";

export function useSettings() {
  const [dialog, setDialog] = useState(null);
  const accountActions = useAccountActions();
  const appearance = useEditablePreference("appearance");

  function closeDialog() {
    // A deletion request cannot be cancelled, and the dialog has to show its outcome.
    if (accountActions.deleteAccount.busy) return;
    [appearance.save, ...Object.values(accountActions)].forEach((action) => action.clearError());
    setDialog(null);
  }

  return {
    ...accountActions,
    account: useSynced("account"),
    appearance,
    closeDialog,
    country: useHelplines().country,
    dialog,
    entitlement: useSynced("entitlement"),
    haptics: useEditablePreference("haptics"),
    lock: useLockSwitch(),
    openDialog: setDialog,
    profile: useSynced("profile"),
    reminderSummary: useReminderSummary(),
    unsentCount: useUnsentCount(),
  };
}

function useEditablePreference(name) {
  return { save: useAction((value) => savePreference(name, value)), value: usePreference(name) };
}
