import { request } from "../api/http";
import { accountStore, currentAccountId, GUEST } from "./accountStore";
import { readLocal } from "./local";
import { beginSession } from "./session";
import { saveResult, testDraft } from "./test";

export function requestCode(email) {
  return request("POST", "/auth/email-code", { body: { email } });
}

export async function signInWithCode(email, code) {
  await enter(await request("POST", "/auth/verify", { body: { code, email } }));
}

/** Does nothing if the user closes the phone's passkey prompt. */
export async function signInWithPasskey(passkeys) {
  const options = await request("POST", "/auth/passkey/sign-in-options");
  const response = await passkeys.get(options);
  if (response) await enter(await request("POST", "/auth/passkey/sign-in", { body: { response } }));
}

async function enter(grant) {
  const draft = currentAccountId() === GUEST ? readLocal(testDraft) : null;
  await beginSession(grant);
  if (draft?.chart) await saveResult(draft);
  await accountStore.erase(GUEST);
}
