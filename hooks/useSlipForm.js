import { randomUUID } from "expo-crypto";
import { useEffect, useState } from "react";
import { t } from "../locales";
import { commit } from "../state/outbox";
import { holdMemberStage } from "../state/stage";
import { useSynced } from "../state/synced";
import { ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";
import { useLeaveGuard } from "./useLeaveGuard";
import { useProgress } from "./useProgress";
import { useSlipNote } from "./useSlipNote";
import { useSlipTime } from "./useSlipTime";

export function useSlipForm() {
  const [savedId, setSavedId] = useState(null);
  const [isDiscardOpen, setIsDiscardOpen] = useState(false);
  const isSaved = useSynced("slips").some(({ id }) => id === savedId);
  const progress = useProgress();
  const time = useSlipTime();
  const { field, helplines, note, validateNote } = useSlipNote();
  const hasNote = note !== null;
  const leaveScreen = useLeaveGuard(hasNote, () => setIsDiscardOpen(true));

  // A 401 or an expiry would otherwise close the screen and lose the note.
  useEffect(() => (hasNote ? holdMemberStage() : undefined), [hasNote]);

  const save = useAction(async () => {
    validateNote();
    if (time.isFuture) throw new ExplainedError(t("slips.time.chooseEarlier"));
    const id = randomUUID();
    await commit("saveSlip", {
      at: new Date(time.timestamp ?? Date.now()).toISOString(),
      id,
      note,
    });
    setSavedId(id);
    field.onChangeText("");
    time.onChange(null);
  });

  function discardNote() {
    setIsDiscardOpen(false);
    leaveScreen();
  }

  function changeTime(value) {
    save.clearError();
    time.onChange(value);
  }

  return {
    confirmation: isSaved && { onLogAnother: () => setSavedId(null), progress },
    discard: isDiscardOpen && { onClose: () => setIsDiscardOpen(false), onDiscard: discardNote },
    field,
    helplines,
    save,
    time: { ...time, onChange: changeTime },
  };
}
