import { lt, sql } from "drizzle-orm";
import { passkeyChallenges, rateLimits, sessions, signInCodes } from "./schema/index.js";

export async function sweepExpired(db) {
  for (const table of [passkeyChallenges, sessions, signInCodes]) {
    await db.delete(table).where(lt(table.expiresAt, sql`now()`));
  }
  await db.delete(rateLimits).where(lt(rateLimits.expire, Date.now()));
}
