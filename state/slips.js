import { commitAll } from "./outbox";
import { readSynced } from "./synced";

/** Deletes a slip. One that a crisis logged has that crisis's id, and its outcome is mended too. */
export function removeSlip(id, outcome = "abandoned") {
  const crisis = readSynced("crisisSessions").find((session) => session.id === id);
  const mend = crisis ? [["saveCrisis", { ...crisis, outcome }]] : [];
  return commitAll([["deleteSlip", { id }], ...mend]);
}
