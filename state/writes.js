import { mergePlan } from "@leeward/rules/plan";
import { mergeRows } from "./collections";

/**
 * Every kind of change that the outbox carries: its `call` to the server, and how it `apply`s to
 * the synced data. Both may run twice to the same effect. The names are stored, so they stay.
 */
export const WRITES = {
  deleteCheckIn: {
    apply: ({ rituals }, { date }) => ({
      rituals: rituals.map((row) =>
        row.date === date ? { ...row, craving: null, mood: null } : row,
      ),
    }),
    call: ({ date }) => ["DELETE", `/rituals/${date}/check-in`],
  },
  deleteCrisis: rowRemoval("crisisSessions", "/crisis-sessions"),
  deleteSlip: rowRemoval("slips", "/slips"),
  noteSlip: {
    apply: ({ slips }, { id, note }) => ({
      slips: slips.map((row) => (row.id === id ? { ...row, note } : row)),
    }),
    call: ({ id, note }) => ["PUT", `/slips/${id}`, { note }],
  },
  saveAttempt: rowSave("attempts", "/attempts"),
  saveCrisis: rowSave("crisisSessions", "/crisis-sessions"),
  savePlan: {
    apply: ({ plan }, changes) => ({ plan: mergePlan(plan, changes) }),
    call: (changes) => ["PUT", "/plan", changes],
  },
  saveProfile: {
    apply: ({ profile }, changes) => ({ profile: profile && { ...profile, ...changes } }),
    call: (changes) => ["PUT", "/profile", changes],
  },
  saveRitual: rowSave("rituals", "/rituals"),
  saveSlip: rowSave("slips", "/slips"),
  saveTestResult: rowSave("testResults", "/test-results"),
};

function rowSave(name, path) {
  return {
    apply: (data, row) => ({ [name]: mergeRows(name, data[name], [row]) }),
    call: (row) => ["POST", path, row],
  };
}

function rowRemoval(name, path) {
  return {
    apply: (data, { id }) => ({ [name]: data[name].filter((row) => row.id !== id) }),
    call: ({ id }) => ["DELETE", `${path}/${id}`],
  };
}
