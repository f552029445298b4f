import { randomUUID } from "expo-crypto";
import { useCallback, useDeferredValue, useEffect, useState } from "react";
import { commit, commitAll } from "../state/outbox";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";

/**
 * Persists one crisis session. Until `answer.run(outcome)` is called it is saved as "abandoned"
 * whenever `stepsReached` or `trigger` changes, so the record is correct if the app is killed.
 */
export function useCrisisSession(stepsReached, trigger) {
  const [id] = useState(() => randomUUID());
  const [startedAt] = useState(() => new Date().toISOString());
  const session = useSynced("crisisSessions").findLast((row) => row.id === id);
  // The first write is deferred so that it does not delay the first frame.
  const hasRendered = useDeferredValue(true, false);

  const saveAsAbandoned = useCallback(() => {
    const row = endSession({ id, startedAt, stepsReached, trigger }, "abandoned");
    // A storage error must not interrupt the crisis. `answer` rewrites the row and reports errors.
    commit("saveCrisis", row).catch(() => {});
  }, [id, startedAt, stepsReached, trigger]);

  useEffect(() => {
    if (hasRendered) saveAsAbandoned();
  }, [hasRendered, saveAsAbandoned]);

  const answer = useAction((outcome) => {
    const row = endSession({ id, startedAt, stepsReached, trigger }, outcome);
    const changes = [["saveCrisis", row]];
    // The slip reuses the session's id, so one session cannot log two slips.
    if (outcome === "slipped") changes.push(["saveSlip", { at: row.endedAt, id, note: null }]);
    return commitAll(changes);
  });

  return { answer, saveAsAbandoned, session };
}

function endSession(session, outcome) {
  return { ...session, endedAt: new Date().toISOString(), outcome };
}
