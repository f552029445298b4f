import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { t } from "../locales";
import { commit } from "../state/outbox";
import { useSynced } from "../state/synced";
import { ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";
import { useDiscardGuard } from "./useDiscardGuard";
import { useProgress } from "./useProgress";
import { useSlipNote } from "./useSlipNote";
import { useSlipTime } from "./useSlipTime";

export function useSlipForm() {
  const [savedId, setSavedId] = useState(null);
  const isSaved = useSynced("slips").some(({ id }) => id === savedId);
  const progress = useProgress();
  const time = useSlipTime();
  const { clearNote, field, helplines, note, validateNote } = useSlipNote();
  const { discardDialog } = useDiscardGuard(note !== null);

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
    clearNote();
    time.onChange(null);
  });

  function changeTime(value) {
    save.clearError();
    time.onChange(value);
  }

  return {
    confirmation: isSaved && { onLogAnother: () => setSavedId(null), progress },
    discardDialog,
    field,
    helplines,
    save,
    time: { ...time, onChange: changeTime },
  };
}
