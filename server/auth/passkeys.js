import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from "@simplewebauthn/server";
import { and, asc, eq, sql } from "drizzle-orm";
import { z } from "zod";
import { ownRow } from "../account/accounts.js";
import { passkeys, users } from "../db/schema/index.js";
import { columnsOf } from "../db/statements.js";
import { byId } from "../http/fields.js";
import {
  CHALLENGE_MS,
  refusePasskey,
  spendChallenge,
  storeChallenge,
} from "./passkeyChallenges.js";
import { openSession } from "./sessions.js";
import { passkeyOrigins } from "./wellKnown.js";

// WebAuthn allows 1,023 bytes. SimpleWebAuthn checks the rest of an authenticator's answer.
const credentialId = z.base64url().min(1).max(1364);
const answer = z.object({
  response: z.looseObject({ id: credentialId, response: z.looseObject({}) }),
});

const signedOut = { access: "public", networkLimit: "signInsByNetwork" };

export const passkeyRoutes = [
  {
    method: "post",
    path: "/auth/passkey/register-options",
    access: "signedIn",
    handle: offerToAdd,
  },
  { method: "post", path: "/auth/passkey/register", access: "signedIn", body: answer, handle: add },
  { method: "post", path: "/auth/passkey/sign-in-options", ...signedOut, handle: offerSignIn },
  { method: "post", path: "/auth/passkey/sign-in", ...signedOut, body: answer, handle: signIn },
  { method: "get", path: "/auth/passkeys", access: "signedIn", handle: list },
  {
    method: "delete",
    path: "/auth/passkeys/:id",
    access: "signedIn",
    params: byId,
    handle: remove,
  },
];

async function offerToAdd({ caller: { userId } }, { db, limit, settings }) {
  await limit("passkeysByUser", userId);
  const user = ownRow(await db.query.users.findFirst({ where: eq(users.id, userId) }));
  const options = await generateRegistrationOptions({
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
    excludeCredentials: await db
      .select({ id: passkeys.credentialId })
      .from(passkeys)
      .where(eq(passkeys.userId, userId)),
    rpID: settings.passkeys.domain,
    rpName: "Leeward",
    timeout: CHALLENGE_MS,
    userDisplayName: user.authSubject,
    userID: new TextEncoder().encode(userId),
    userName: user.authSubject,
  });
  await storeChallenge(db, options.challenge, userId);
  return options;
}

async function add({ body: { response }, caller: { userId } }, { db, settings }) {
  const challenge = await spendChallenge(db, response, userId);
  const { registrationInfo, verified } = await verifyRegistrationResponse({
    ...expectations(challenge, settings),
    response,
  }).catch(refusePasskey);
  if (!verified || registrationInfo.credential.id !== response.id) refusePasskey();

  const { counter, id, publicKey } = registrationInfo.credential;
  const [added] = await db
    .insert(passkeys)
    .values({
      counter,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString("base64url"),
      userId,
    })
    .onConflictDoNothing()
    .returning(columnsOf(passkeys, ["id", "createdAt"]));
  return added ?? refusePasskey();
}

async function offerSignIn(input, { db, settings }) {
  const options = await generateAuthenticationOptions({
    rpID: settings.passkeys.domain,
    timeout: CHALLENGE_MS,
    userVerification: "required",
  });
  await storeChallenge(db, options.challenge, null);
  return options;
}

async function signIn({ body: { response } }, { db, settings }) {
  const challenge = await spendChallenge(db, response, null);
  const [known] = await db
    .select({ passkey: passkeys, user: users })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, response.id));
  const { passkey, user } = known ?? refusePasskey();

  const { authenticationInfo, verified } = await verifyAuthenticationResponse({
    ...expectations(challenge, settings),
    credential: {
      counter: passkey.counter,
      id: passkey.credentialId,
      publicKey: Buffer.from(passkey.publicKey, "base64url"),
    },
    response,
  }).catch(refusePasskey);
  if (!verified) refusePasskey();

  await db
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: sql`now()` })
    .where(eq(passkeys.id, passkey.id));
  return openSession(db, user);
}

async function list({ caller }, { db }) {
  const items = await db
    .select(columnsOf(passkeys, ["id", "createdAt", "lastUsedAt"]))
    .from(passkeys)
    .where(eq(passkeys.userId, caller.userId))
    .orderBy(asc(passkeys.createdAt));
  return { items, next: null };
}

async function remove({ caller, params }, { db }) {
  await db
    .delete(passkeys)
    .where(and(eq(passkeys.id, params.id), eq(passkeys.userId, caller.userId)));
}

function expectations(challenge, settings) {
  return {
    expectedChallenge: challenge,
    expectedOrigin: passkeyOrigins(settings.passkeys),
    expectedRPID: settings.passkeys.domain,
  };
}
