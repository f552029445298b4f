import { eq } from "drizzle-orm";
import { inTransaction } from "../db/database.js";
import { coachStates, profiles, users } from "../db/schema/index.js";
import { given, prepared } from "../db/statements.js";
import { ApiError } from "../http/errors.js";

const lockUser = prepared("lock_user", (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, given("userId")))
    .for("no key update"),
);

export async function findOrCreateUser(tx, email) {
  const [user] = await tx
    .insert(users)
    .values({ authSubject: email })
    .onConflictDoUpdate({ set: { authSubject: email }, target: users.authSubject })
    .returning();
  for (const table of [profiles, coachStates]) {
    await tx.insert(table).values({ userId: user.id }).onConflictDoNothing();
  }
  return user;
}

export function describeAccount({ authSubject, id, staff }) {
  return { email: authSubject, id, staff };
}

/**
 * A transaction that takes its turn among this user's, in any process. Deleting the account starts
 * at the same row, so the two cannot deadlock.
 */
export function withUserLocked(db, userId, work) {
  return inTransaction(db, async (tx) => {
    const [user] = await lockUser(tx, { userId });
    ownRow(user);
    return work(tx);
  });
}

/** A row that every account has. It is missing if the account was deleted during this call. */
export function ownRow(row) {
  if (!row) throw new ApiError("unauthorized");
  return row;
}
