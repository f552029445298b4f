import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  date,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { owner } from "./accounts.js";
import { creationTime, instant } from "./columns.js";

export const coachRole = pgEnum("coach_role", ["user", "coach"]);
export const crisisKind = pgEnum("crisis_kind", ["self_harm", "medical"]);

export const coachMessages = pgTable(
  "coach_messages",
  {
    id: uuid().notNull().defaultRandom(),
    userId: owner(),
    // Numbers a user's messages from 1. A reply shares the number of the message that it answers.
    exchange: integer().notNull(),
    role: coachRole().notNull(),
    text: text().notNull(),
    crisis: crisisKind(),
    interrupted: boolean().notNull().default(false),
    createdAt: creationTime(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.id], name: "coach_messages_pkey" }),
    unique("coach_messages_order").on(table.userId, table.exchange, table.role),
  ],
);

/** One row a user: the day's count of messages, and the lease on the one reply being written. */
export const coachStates = pgTable(
  "coach_states",
  {
    userId: owner().primaryKey(),
    day: date(),
    // The zone in which `day` began.
    timezone: text(),
    used: smallint().notNull().default(0),
    leaseId: uuid(),
    leasedUntil: instant(),
    // The id of the message that the lease's holder is answering.
    answering: uuid(),
  },
  (table) => [check("coach_states_used", sql`${table.used} >= 0`)],
);
