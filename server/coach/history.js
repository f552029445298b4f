import { eq } from "drizzle-orm";
import { z } from "zod";
import { withUserLocked } from "../account/accounts.js";
import { coachMessages, coachRole } from "../db/schema/index.js";
import { pageOf, pageQuery } from "../http/paging.js";
import { readCoachState, remainingOf } from "./allowance.js";
import { selectMessagesBefore } from "./messages.js";
import { endLease } from "./turns.js";

const PAGE_SIZE = 40;
const AFTER_ALL = { exchange: 2 ** 31 - 1, role: "coach" };

const query = pageQuery(
  z.object({ exchange: z.int32(), role: z.enum(coachRole.enumValues) }),
  AFTER_ALL,
);

export const coachHistoryRoutes = [
  { method: "get", path: "/coach/messages", access: "subscriber", query, handle: listMessages },
  { method: "delete", path: "/coach/messages", access: "signedIn", handle: clearMessages },
];

async function listMessages({ caller: { userId }, query: { cursor } }, { db }) {
  const [rows, { allowance }] = await Promise.all([
    selectMessagesBefore(db, { ...cursor, count: PAGE_SIZE + 1, userId }),
    readCoachState(db, userId),
  ]);
  const { items, next } = pageOf(rows, PAGE_SIZE, ({ exchange, role }) => ({ exchange, role }));
  return {
    items: items.map(({ exchange, ...message }) => message),
    next,
    remaining: remainingOf(allowance),
  };
}

// Without its lease, a reply that is still streaming can store nothing.
async function clearMessages({ caller: { userId } }, { db, replies }) {
  await withUserLocked(db, userId, async (tx) => {
    await endLease(tx, { userId });
    await tx.delete(coachMessages).where(eq(coachMessages.userId, userId));
  });
  replies.stopFor(userId);
}
