import assert from "node:assert/strict";
import { test } from "node:test";
import { addPasskey, createAuthenticator } from "./support/authenticator.js";
import { atOnce, createClient, signIn, tally } from "./support/client.js";
import { PHONE_APPS } from "./support/routeSamples.js";
import { startTestServer } from "./support/testServer.js";

const { origin, query, url, visitor } = await startTestServer(PHONE_APPS);
const REFUSED = "400 passkey_not_accepted";

async function answerOf(passkey, fromOrigin) {
  return { response: passkey.get(await visitor.post("/auth/passkey/sign-in-options"), fromOrigin) };
}

function signInWith(answer) {
  return visitor.outcome("POST", "/auth/passkey/sign-in", answer);
}

test("a passkey signs in to the account of the address that added it", async () => {
  const member = await signIn(url);
  const passkey = await addPasskey(member, origin);
  const { account, token } = await visitor.post("/auth/passkey/sign-in", await answerOf(passkey));

  assert.deepEqual(account, { email: member.email, id: member.id, staff: false });
  const { items } = await createClient(url, token).get("/auth/passkeys");
  assert.equal(items[0].id, passkey.id);
  assert.ok(items[0].lastUsedAt >= passkey.createdAt);
});

test("a signed answer works once", async () => {
  const answer = await answerOf(await addPasskey(await signIn(url), origin));
  assert.deepEqual(tally(await atOnce(3, () => signInWith(answer))), { 200: 1, [REFUSED]: 2 });
});

test("another origin, an unknown key, a wrong signature and a late answer are refused", async () => {
  const passkey = await addPasskey(await signIn(url), origin);
  const stranger = createAuthenticator(origin);
  assert.equal(await signInWith(await answerOf(passkey, "https://example.com")), REFUSED);
  assert.equal(await signInWith(await answerOf(stranger)), REFUSED);

  const late = await answerOf(passkey);
  const { id, rawId } = late.response;
  assert.equal(
    await signInWith({ response: { ...(await answerOf(stranger)).response, id, rawId } }),
    REFUSED,
  );

  await query("update passkey_challenges set expires_at = expires_at - interval '301 seconds'");
  assert.equal(await signInWith(late), REFUSED);
});

test("a passkey cannot be added with another account's challenge, or to a second account", async () => {
  const [owner, other] = [await signIn(url), await signIn(url)];
  const passkey = await addPasskey(owner, origin);

  for (const [authenticator, asker] of [
    [createAuthenticator(origin), owner],
    [passkey, other],
  ]) {
    const response = authenticator.create(await asker.post("/auth/passkey/register-options"));
    assert.equal(await other.outcome("POST", "/auth/passkey/register", { response }), REFUSED);
  }
});

test("only its owner can remove a passkey, and then it no longer signs in", async () => {
  const [owner, other] = [await signIn(url), await signIn(url)];
  const passkey = await addPasskey(owner, origin);

  await other.delete(`/auth/passkeys/${passkey.id}`);
  assert.equal(await signInWith(await answerOf(passkey)), "200");
  await owner.delete(`/auth/passkeys/${passkey.id}`);
  assert.equal(await signInWith(await answerOf(passkey)), REFUSED);
});

test("the phone apps are vouched for, and Android answers as its signing certificate", async () => {
  assert.deepEqual(await visitor.get("/.well-known/apple-app-site-association"), {
    webcredentials: { apps: [PHONE_APPS.APPLE_APP_ID] },
  });
  const [{ relation, target }] = await visitor.get("/.well-known/assetlinks.json");
  assert.ok(relation.includes("delegate_permission/common.get_login_creds"));
  assert.deepEqual(target.sha256_cert_fingerprints, [PHONE_APPS.ANDROID_CERT_FINGERPRINTS]);

  const android = `android:apk-key-hash:${Buffer.alloc(32, 0xab).toString("base64url")}`;
  assert.equal(
    await signInWith(await answerOf(await addPasskey(await signIn(url), android))),
    "200",
  );
});
