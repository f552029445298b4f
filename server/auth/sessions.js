import { randomBytes } from "node:crypto";
import { DAY_MS } from "@leeward/rules/time";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { describeAccount } from "../account/accounts.js";
import { entitlements, sessions, users } from "../db/schema/index.js";
import { fromNow, given, prepared } from "../db/statements.js";
import { hashToken } from "./hashes.js";

const LIFETIME_MS = 90 * DAY_MS;
const RENEW_AFTER_MS = 7 * DAY_MS;

const selectCaller = prepared("select_caller", (db) =>
  db
    .select({
      expiresAt: entitlements.expiresAt,
      plan: entitlements.plan,
      renewalDue: lt(sessions.expiresAt, fromNow(LIFETIME_MS - RENEW_AFTER_MS)),
      staff: users.staff,
      status: entitlements.status,
      userId: users.id,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(entitlements, eq(entitlements.userId, users.id))
    .where(and(eq(sessions.tokenHash, given("tokenHash")), gt(sessions.expiresAt, sql`now()`))),
);

export async function openSession(db, user) {
  const token = randomBytes(32).toString("base64url");
  await db
    .insert(sessions)
    .values({ expiresAt: fromNow(LIFETIME_MS), tokenHash: hashToken(token), userId: user.id });
  return { account: describeAccount(user), token };
}

/** A session in use is renewed, so that nobody meets a sign-in screen at a hard moment. */
export async function findCaller(db, token) {
  const tokenHash = hashToken(token);
  const [row] = await selectCaller(db, { tokenHash });
  if (!row) return null;

  const { expiresAt, plan, renewalDue, staff, status, userId } = row;
  if (renewalDue) {
    await db
      .update(sessions)
      .set({ expiresAt: fromNow(LIFETIME_MS) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return { entitlement: { expiresAt, plan, status }, staff, tokenHash, userId };
}
