import { coachStates, profiles, users } from "../db/schema/index.js";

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
