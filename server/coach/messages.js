import { and, asc, desc, eq, max, sql } from "drizzle-orm";
import { coachMessages } from "../db/schema/index.js";
import { columnsOf, given, givenValues, prepared } from "../db/statements.js";

const { exchange, role } = coachMessages;
const fields = columnsOf(coachMessages, [
  "id",
  "exchange",
  "role",
  "text",
  "createdAt",
  "crisis",
  "interrupted",
]);
const own = eq(coachMessages.userId, given("userId"));

/** The message with this id and its reply, in that order, or as many of them as there are. */
export const selectExchange = prepared("select_exchange", (db) => {
  const itsExchange = db
    .select({ exchange })
    .from(coachMessages)
    .where(and(own, eq(coachMessages.id, given("id"))));
  return db
    .select(fields)
    .from(coachMessages)
    .where(and(own, eq(exchange, itsExchange)))
    .orderBy(asc(role));
});

/** The `count` messages before a place in the chat, newest first. */
export const selectMessagesBefore = prepared("select_messages_before", (db) =>
  db
    .select(fields)
    .from(coachMessages)
    .where(and(own, sql`(${exchange}, ${role}) < (${given("exchange")}, ${given("role")})`))
    .orderBy(desc(exchange), desc(role))
    .limit(given("count")),
);

/** Needs the user's lock, since it numbers the message. */
export const insertUserMessage = prepared("insert_user_message", (db) => {
  const latest = db
    .select({ exchange: max(exchange) })
    .from(coachMessages)
    .where(own);
  return db
    .insert(coachMessages)
    .values({
      ...givenValues("id", "text", "userId"),
      exchange: sql`coalesce(${latest}, 0) + 1`,
      role: "user",
    })
    .returning({ exchange });
});

/** A reply written afresh takes the place of an interrupted one. */
export const saveReply = prepared("save_reply", (db) => {
  const reply = givenValues("crisis", "interrupted", "text");
  return db
    .insert(coachMessages)
    .values({ ...reply, ...givenValues("exchange", "userId"), role: "coach" })
    .onConflictDoUpdate({ set: reply, target: [coachMessages.userId, exchange, role] });
});
