import { SECOND_MS } from "@leeward/rules/time";
import { and, inArray } from "drizzle-orm";
import { coachStates } from "../db/schema/index.js";
import { fromNow } from "../db/statements.js";

/** How long a user waits for the coach after the process that was answering them has died. */
export const LEASE_MS = 8 * SECOND_MS;
const RENEW_EVERY_MS = SECOND_MS;

/**
 * The replies that this process is writing. Each holds its user's lease, and stops when a renewal
 * finds the lease gone: that is how another process's clearing or deletion reaches it.
 */
export function trackLiveReplies(db, log) {
  const live = new Set();
  let renewing = false;
  const timer = setInterval(renewLeases, RENEW_EVERY_MS).unref();

  async function renewLeases() {
    if (renewing || live.size === 0) return;
    renewing = true;
    const replies = [...live];
    try {
      const kept = await extendLeases(db, replies);
      for (const reply of replies) if (!kept.has(reply.leaseId)) reply.stop();
    } catch (error) {
      log.warn({ error }, "The leases on coach replies could not be renewed");
    }
    renewing = false;
  }

  return {
    /** Takes `{leaseId, userId, stop}` and gives the function that ends the tracking. */
    add(reply) {
      live.add(reply);
      return () => live.delete(reply);
    },
    close: () => clearInterval(timer),
    stopAll() {
      for (const reply of live) reply.stop();
    },
    stopFor(userId) {
      for (const reply of live) if (reply.userId === userId) reply.stop();
    },
  };
}

async function extendLeases(db, replies) {
  const rows = await db
    .update(coachStates)
    .set({ leasedUntil: fromNow(LEASE_MS) })
    .where(
      and(
        inArray(
          coachStates.userId,
          replies.map(({ userId }) => userId),
        ),
        inArray(
          coachStates.leaseId,
          replies.map(({ leaseId }) => leaseId),
        ),
      ),
    )
    .returning({ leaseId: coachStates.leaseId });
  return new Set(rows.map(({ leaseId }) => leaseId));
}
