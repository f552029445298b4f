import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { getDraftRecord } from "../state/community";
import { readLocal, saveLocal } from "../state/local";
import { describeFault } from "../utils/faults";

/** The draft of a new post, or of a reply to `parentId`. Every change is persisted. */
export function usePostDraft(parentId) {
  const record = getDraftRecord(parentId);
  const [draft, setDraft] = useState(() => readLocal(record));
  const [saveError, setSaveError] = useState(null);

  // Each change gets a new id, so the server deduplicates only an unchanged retry.
  function updateDraft(changes) {
    const nextDraft = { ...draft, ...changes, id: randomUUID() };
    setDraft(nextDraft);
    saveLocal(record, nextDraft).then(
      () => setSaveError(null),
      (error) => setSaveError(describeFault(error)),
    );
  }

  return { draft, saveError, updateDraft };
}
