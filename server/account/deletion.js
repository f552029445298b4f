import { eq } from "drizzle-orm";
import { forgetCode } from "../auth/emailCodes.js";
import { inTransaction } from "../db/database.js";
import { users } from "../db/schema/index.js";

export const deletionRoutes = [
  { method: "delete", path: "/account", access: "signedIn", handle: deleteAccount },
];

// Every row that belongs to a user cascades from this one.
async function deleteAccount({ caller: { userId } }, { db, replies, settings }) {
  await inTransaction(db, async (tx) => {
    const [user] = await tx.delete(users).where(eq(users.id, userId)).returning();
    if (user) await forgetCode(tx, user.authSubject, settings);
  });
  replies.stopFor(userId);
}
