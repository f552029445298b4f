import { BANDS, CRISIS_OUTCOMES, TRIGGERS } from "@leeward/rules/choices";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  date,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  index,
  uuid,
} from "drizzle-orm/pg-core";
import { owner } from "./accounts.js";
import { instant, lengthWithin, within } from "./columns.js";

export const scoreBand = pgEnum("score_band", BANDS);
export const crisisOutcome = pgEnum("crisis_outcome", CRISIS_OUTCOMES);
export const cravingTrigger = pgEnum("craving_trigger", TRIGGERS);

/** The phone makes each id, so keys start with the user: nobody can touch or probe another's. */
function historyTable(name, key, columns, checks) {
  return pgTable(
    name,
    {
      id: uuid().notNull(),
      userId: owner(),
      revision: bigint({ mode: "number" }).notNull(),
      ...columns,
    },
    (table) => [
      primaryKey({ columns: [table.userId, table[key]], name: `${name}_pkey` }),
      index(`${name}_changes`).on(table.userId, table.revision),
      ...checks(table),
    ],
  );
}

export const testResults = historyTable(
  "test_results",
  "id",
  {
    answers: jsonb().notNull(),
    score: smallint().notNull(),
    band: scoreBand().notNull(),
    triggers: jsonb().notNull(),
    aiSummary: text(),
    createdAt: instant().notNull(),
  },
  (table) => [
    check("test_results_score", within(table.score, 0, 100)),
    check("test_results_summary", lengthWithin(table.aiSummary, TEXT_LIMITS.triggerSummary)),
  ],
);

// A deleted slip or crisis keeps its id alone, which tells other phones and stops a replay.
export const slips = historyTable(
  "slips",
  "id",
  { at: instant(), note: text(), deletedAt: instant() },
  (table) => [
    check("slips_note", lengthWithin(table.note, TEXT_LIMITS.slipNote)),
    check("slips_whole", wholeUnlessDeleted(table, [table.at])),
  ],
);

export const crisisSessions = historyTable(
  "crisis_sessions",
  "id",
  {
    startedAt: instant(),
    endedAt: instant(),
    stepsReached: smallint(),
    outcome: crisisOutcome(),
    trigger: cravingTrigger(),
    deletedAt: instant(),
  },
  (table) => [
    check("crisis_sessions_steps", within(table.stepsReached, 1, 5)),
    check("crisis_sessions_order", sql`${table.startedAt} <= ${table.endedAt}`),
    check(
      "crisis_sessions_whole",
      wholeUnlessDeleted(table, [
        table.startedAt,
        table.endedAt,
        table.stepsReached,
        table.outcome,
      ]),
    ),
  ],
);

export const rituals = historyTable(
  "rituals",
  "date",
  {
    date: date().notNull(),
    committed: boolean().notNull(),
    mood: smallint(),
    craving: smallint(),
    lessonId: text(),
  },
  (table) => [
    check("rituals_mood", within(table.mood, 1, 5)),
    check("rituals_craving", within(table.craving, 1, 5)),
  ],
);

export const attempts = historyTable(
  "attempts",
  "id",
  { startedAt: instant().notNull(), endedAt: instant().notNull() },
  (table) => [check("attempts_order", sql`${table.startedAt} <= ${table.endedAt}`)],
);

function wholeUnlessDeleted(table, required) {
  return sql`${table.deletedAt} is not null or num_nulls(${sql.join(required, sql`, `)}) = 0`;
}
