import { randomInt } from "node:crypto";
import { SIGN_IN_CODE_DIGITS } from "@leeward/rules/limits";
import { parseEmail, parseSignInCode } from "@leeward/rules/signIn";
import { MINUTE_MS } from "@leeward/rules/time";
import { and, eq, gt, lt, sql } from "drizzle-orm";
import { z } from "zod";
import { findOrCreateUser } from "../account/accounts.js";
import { inTransaction } from "../db/database.js";
import { signInCodes } from "../db/schema/index.js";
import { fromNow } from "../db/statements.js";
import { ApiError, throwUnavailable } from "../http/errors.js";
import { parsedBy } from "../http/fields.js";
import { keyedHash } from "./hashes.js";
import { openSession } from "./sessions.js";

const CODE_MINUTES = 10;
const TRIES_PER_CODE = 5;

const addressInput = z.object({ email: parsedBy(parseEmail, "must be one e-mail address") });

export const emailCodeRoutes = [
  {
    method: "post",
    path: "/auth/email-code",
    access: "public",
    networkLimit: "codesByNetwork",
    body: addressInput,
    handle: sendCode,
  },
  {
    method: "post",
    path: "/auth/verify",
    access: "public",
    networkLimit: "signInsByNetwork",
    body: addressInput.extend({ code: z.string().transform(parseSignInCode) }),
    handle: verifyCode,
  },
];

// Accounts are not consulted, so the answer cannot show whether an address has one.
async function sendCode({ body: { email } }, { db, limit, mail, settings }) {
  await limit("codesByAddress", email);

  const code = String(randomInt(10 ** SIGN_IN_CODE_DIGITS)).padStart(SIGN_IN_CODE_DIGITS, "0");
  const { addressHash, codeHash } = hashesOf(email, code, settings);
  const fresh = { codeHash, expiresAt: fromNow(CODE_MINUTES * MINUTE_MS), tries: 0 };
  await db
    .insert(signInCodes)
    .values({ addressHash, ...fresh })
    .onConflictDoUpdate({ set: fresh, target: signInCodes.addressHash });

  const text = [
    `Your Leeward sign-in code is ${code}`,
    `It works once, for the next ${CODE_MINUTES} minutes.`,
    "If you didn't ask for it, you can ignore this message.",
  ].join("\n\n");
  await mail
    .send({ subject: "Your Leeward sign-in code", text, to: email })
    .catch(throwUnavailable);
}

async function verifyCode({ body: { code, email } }, { db, settings }) {
  const { addressHash, codeHash } = hashesOf(email, code, settings);
  const forAddress = eq(signInCodes.addressHash, addressHash);

  // Counting the try locks the code until it is spent, so parallel guesses gain nothing.
  const session = await inTransaction(db, async (tx) => {
    const [guess] = await tx
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(
        and(
          forAddress,
          lt(signInCodes.tries, TRIES_PER_CODE),
          gt(signInCodes.expiresAt, sql`now()`),
        ),
      )
      .returning({ right: eq(signInCodes.codeHash, codeHash) });
    if (!guess?.right) return null;

    await tx.delete(signInCodes).where(forAddress);
    return openSession(tx, await findOrCreateUser(tx, email));
  });
  if (!session) throw new ApiError("code_not_accepted");
  return session;
}

export async function forgetCode(db, email, { hashSecret }) {
  await db.delete(signInCodes).where(eq(signInCodes.addressHash, keyedHash(hashSecret, email)));
}

function hashesOf(email, code, { hashSecret }) {
  return {
    addressHash: keyedHash(hashSecret, email),
    codeHash: keyedHash(hashSecret, `${email} ${code}`),
  };
}
