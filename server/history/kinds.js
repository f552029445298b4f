import { isNull } from "drizzle-orm";
import { attempts, crisisSessions, rituals, slips, testResults } from "../db/schema/index.js";

/** The records that a phone makes offline, and the fields of each that clients see. */
export const HISTORY = {
  attempts: { fields: ["startedAt", "endedAt", "id"], table: attempts },
  crisisSessions: {
    fields: ["startedAt", "endedAt", "id", "stepsReached", "outcome", "trigger", "deletedAt"],
    table: crisisSessions,
  },
  rituals: {
    fields: ["date", "id", "committed", "mood", "craving", "lessonId"],
    key: "date",
    table: rituals,
  },
  slips: { fields: ["at", "id", "note", "deletedAt"], table: slips },
  testResults: {
    fields: ["createdAt", "id", "answers", "score", "band", "triggers", "aiSummary"],
    table: testResults,
  },
};

/** A deleted `record` serializes as `{id, deletedAt}`, and any other without `deletedAt`. */
export function describeRecord(record) {
  if (record.deletedAt === undefined) return record;
  // JSON omits an undefined value, and overwriting a property is faster than removing it.
  if (record.deletedAt === null) return { ...record, deletedAt: undefined };
  return { deletedAt: record.deletedAt, id: record.id };
}

export function notDeleted(table) {
  return table.deletedAt && isNull(table.deletedAt);
}
