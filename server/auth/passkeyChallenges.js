import { MINUTE_MS } from "@leeward/rules/time";
import { decodeClientDataJSON } from "@simplewebauthn/server/helpers";
import { and, eq, gt, isNull, sql } from "drizzle-orm";
import { z } from "zod";
import { passkeyChallenges } from "../db/schema/index.js";
import { fromNow } from "../db/statements.js";
import { ApiError } from "../http/errors.js";

export const CHALLENGE_MS = 5 * MINUTE_MS;

/** `userId` is null for a challenge to sign in with. */
export async function storeChallenge(db, challenge, userId) {
  await db
    .insert(passkeyChallenges)
    .values({ challenge, expiresAt: fromNow(CHALLENGE_MS), userId });
}

/** Spends the challenge that an authenticator answered, so that its answer works only once. */
export async function spendChallenge(db, credential, userId) {
  const [spent] = await db
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challengeOf(credential)),
        userId ? eq(passkeyChallenges.userId, userId) : isNull(passkeyChallenges.userId),
        gt(passkeyChallenges.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (!spent) refusePasskey();
  return spent.challenge;
}

export function refusePasskey() {
  throw new ApiError("passkey_not_accepted");
}

function challengeOf({ response }) {
  try {
    return z.base64url().parse(decodeClientDataJSON(response.clientDataJSON).challenge);
  } catch {
    return refusePasskey();
  }
}
