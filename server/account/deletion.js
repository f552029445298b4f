import { eq } from "drizzle-orm";
import { z } from "zod";
import { forgetCode } from "../auth/emailCodes.js";
import { hashToken } from "../auth/hashes.js";
import { inTransaction } from "../db/database.js";
import { sessions, sessionTombstones, users } from "../db/schema/index.js";

export const deletionRoutes = [
  { method: "delete", path: "/account", access: "signedIn", handle: deleteAccount },
  {
    method: "post",
    path: "/account/deletion-status",
    access: "public",
    body: z.object({ token: z.string() }),
    handle: getDeletionStatus,
  },
];

async function deleteAccount({ caller: { userId } }, { db, replies, settings }) {
  await inTransaction(db, async (tx) => {
    // The row lock blocks a concurrent sign-in, so every session gets a tombstone.
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for("update");
    if (!user) return;
    const tokenHashes = tx
      .select({ tokenHash: sessions.tokenHash })
      .from(sessions)
      .where(eq(sessions.userId, userId));
    await tx.insert(sessionTombstones).select(tokenHashes);
    // Every row that belongs to the user cascades from this one.
    await tx.delete(users).where(eq(users.id, userId));
    await forgetCode(tx, user.authSubject, settings);
  });
  replies.stopFor(userId);
}

/** `deleted` is false for a `token` that is merely unknown, as after a restore from backup. */
async function getDeletionStatus({ body: { token } }, { db }) {
  const tombstone = await db.query.sessionTombstones.findFirst({
    where: eq(sessionTombstones.tokenHash, hashToken(token)),
  });
  return { deleted: Boolean(tombstone) };
}
