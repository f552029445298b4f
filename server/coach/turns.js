import { randomUUID } from "node:crypto";
import { and, eq, sql } from "drizzle-orm";
import { withUserLocked } from "../account/accounts.js";
import { coachMessages, coachStates } from "../db/schema/index.js";
import { fromNow, given, givenValues, prepared } from "../db/statements.js";
import { readCoachState, remainingOf } from "./allowance.js";
import { LEASE_MS } from "./liveReplies.js";
import { insertUserMessage, saveReply, selectExchange } from "./messages.js";

const ownState = eq(coachStates.userId, given("userId"));

const takeLease = prepared("take_coach_lease", (db) =>
  db
    .update(coachStates)
    .set({
      ...givenValues("answering", "day", "leaseId", "timezone", "used"),
      leasedUntil: fromNow(LEASE_MS),
    })
    .where(ownState),
);

export const endLease = prepared("end_coach_lease", (db) =>
  db.update(coachStates).set({ answering: null, leaseId: null, leasedUntil: null }).where(ownState),
);

/**
 * Decides what becomes of a message. Gives `remaining` and one of `refusal` (an error code),
 * `replay` (its complete reply) or `turn`, for which it has been stored and counted.
 */
export function beginTurn(db, userId, message) {
  return withUserLocked(db, userId, async (tx) => {
    const { allowance, answering, leased } = await readCoachState(tx, userId);
    const [earlier, reply] = await selectExchange(tx, { id: message.id, userId });
    const remaining = remainingOf(allowance);

    if (earlier && earlier.id !== message.id) return { refusal: "invalid_input", remaining };
    if (reply && !reply.interrupted) return { remaining, replay: reply };
    // A resend takes the lease over: the socket that first carried it has probably died unseen.
    if (leased && answering !== message.id) return { refusal: "busy", remaining };
    if (!earlier && remaining <= 0) return { refusal: "cap", remaining };

    const [{ exchange }] = earlier
      ? [earlier]
      : await insertUserMessage(tx, { ...message, userId });
    const counted = { ...allowance, used: allowance.used + (earlier ? 0 : 1) };
    const leaseId = randomUUID();
    await takeLease(tx, { ...counted, answering: message.id, leaseId, userId });
    return {
      remaining: remainingOf(counted),
      turn: { exchange, isResend: Boolean(earlier), leaseId, userId },
    };
  });
}

/**
 * Stores the reply, or takes the message back if no text came. Gives `remaining`, and `held`, which
 * is false, with nothing written, if clearing the chat or a resend has taken the lease away.
 */
export function endTurn(db, { exchange, isResend, leaseId, userId }, reply) {
  return withUserLocked(db, userId, async (tx) => {
    let state = await readCoachState(tx, userId);
    const held = state.leaseId === leaseId;
    if (held) {
      await endLease(tx, { userId });
      if (reply.text) await saveReply(tx, { ...reply, exchange, userId });
      else if (!isResend) state = await takeBack(tx, userId, exchange);
    }
    return { held, remaining: remainingOf(state.allowance) };
  });
}

/** Stores a message with a reply that is already whole. It is not counted, and needs no lease. */
export function recordExchange(db, userId, message, reply) {
  return withUserLocked(db, userId, async (tx) => {
    const [earlier] = await selectExchange(tx, { id: message.id, userId });
    if (earlier) return;
    const [{ exchange }] = await insertUserMessage(tx, { ...message, userId });
    await saveReply(tx, { ...reply, exchange, userId });
  });
}

async function takeBack(tx, userId, exchange) {
  await tx
    .delete(coachMessages)
    .where(and(eq(coachMessages.userId, userId), eq(coachMessages.exchange, exchange)));
  await tx
    .update(coachStates)
    .set({ used: sql`${coachStates.used} - 1` })
    .where(eq(coachStates.userId, userId));
  return readCoachState(tx, userId);
}
