import assert from "node:assert/strict";
import { test } from "node:test";
import { sweepExpired } from "../db/sweep.js";
import { atOnce, newAddress, requestCode, signIn, tally } from "./support/client.js";
import { dumpTables } from "./support/scratchDatabase.js";
import { startTestServer } from "./support/testServer.js";

const IP_LIMIT = 60;
const server = await startTestServer({ IP_LIMIT_PER_HOUR: String(IP_LIMIT), TRUSTED_PROXIES: "1" });
const { query, url, visitor } = server;
const REFUSED = "400 code_not_accepted";

function verify(email, code) {
  return visitor.outcome("POST", "/auth/verify", { code, email });
}

function otherThan(code) {
  return code === "000000" ? "000001" : "000000";
}

test("an address and a code are read as people type them", async () => {
  const first = await signIn(url, "irem@example.com");
  const code = await requestCode(url, "  İrem@Example.COM ");
  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  const { account, token } = await visitor.post("/auth/verify", {
    code: spaced,
    email: "IREM@example.com",
  });

  assert.deepEqual(account, { email: "irem@example.com", id: first.id, staff: false });
  assert.equal(Buffer.from(token, "base64url").length, 32);
});

test("a code works once, however many requests carry it at the same moment", async () => {
  const email = newAddress();
  const code = await requestCode(url, email);

  assert.equal(await verify(newAddress(), code), REFUSED);
  assert.deepEqual(tally(await atOnce(4, () => verify(email, code))), { 200: 1, [REFUSED]: 3 });
});

test("a code allows five tries", async () => {
  for (const [wrongTries, outcome] of [
    [4, "200"],
    [5, REFUSED],
  ]) {
    const email = newAddress();
    const code = await requestCode(url, email);
    await atOnce(wrongTries, () => verify(email, otherThan(code)));
    assert.equal(await verify(email, code), outcome);
  }
});

test("a code lasts ten minutes", async () => {
  for (const [age, outcome] of [
    ["9 minutes 45 seconds", "200"],
    ["10 minutes 1 second", REFUSED],
  ]) {
    const email = newAddress();
    const code = await requestCode(url, email);
    await query("update sign_in_codes set expires_at = expires_at - $1::interval", age);
    assert.equal(await verify(email, code), outcome);
  }
});

test("an address gets ten codes an hour, and signing in does not reset that", async () => {
  const { email } = await signIn(url);
  const replies = await atOnce(11, () => visitor.send("POST", "/auth/email-code", { email }));

  assert.deepEqual(tally(replies.map(({ status }) => status)), { 204: 9, 429: 2 });
  assert.ok(replies.find(({ status }) => status === 429).headers["retry-after"] > 3500);
});

test("a network's limit covers a whole IPv6 /64 and believes only the trusted proxy", async () => {
  function askFrom(chain) {
    return visitor.outcome(
      "POST",
      "/auth/email-code",
      { email: newAddress() },
      { "x-forwarded-for": chain },
    );
  }
  const outcomes = await atOnce(IP_LIMIT + 2, (n) => askFrom(`192.0.2.${n}, 2001:db8::${n + 1}`));

  assert.deepEqual(tally(outcomes), { 204: IP_LIMIT, "429 rate_limited": 2 });
  assert.equal(await askFrom("2001:db8:0:1::1"), "204");
});

test("asking for a code answers alike for a known and an unknown address, and makes no account", async () => {
  const [known, unknown] = [(await signIn(url)).email, newAddress()];
  for (const email of [known, unknown]) {
    assert.equal(await visitor.outcome("POST", "/auth/email-code", { email }), "204");
  }
  assert.deepEqual(await query("select from users where auth_subject = $1", unknown), []);
});

test("the database holds no token, code, unconfirmed address or IP address", async () => {
  const { token } = await signIn(url);
  const email = newAddress();
  const code = await requestCode(url, email);
  const stored = Object.values(await dumpTables(query)).join();

  for (const secret of [token, `"${code}"`, email, "127.0.0.1"])
    assert.ok(!stored.includes(secret), secret);
});

test("a mail server that is down is reported as a passing fault", async (t) => {
  t.mock.method(server.mail, "send", () => Promise.reject(new Error("421")));
  assert.equal(
    await visitor.outcome("POST", "/auth/email-code", { email: newAddress() }),
    "503 unavailable",
  );
});

test("a session in use is renewed, and one left unused expires", async () => {
  const member = await signIn(url);
  await query(
    "update sessions set expires_at = now() + interval '1 day' where user_id = $1",
    member.id,
  );
  await member.get("/profile");
  const renewed = await query(
    "select from sessions where user_id = $1 and expires_at > now() + interval '89 days'",
    member.id,
  );
  assert.equal(renewed.length, 1);

  await query(
    "update sessions set expires_at = now() - interval '1 second' where user_id = $1",
    member.id,
  );
  assert.equal(await member.outcome("GET", "/profile"), "401 unauthorized");
});

test("signing out ends that phone's session and no other phone's", async () => {
  const phone = await signIn(url);
  const tablet = await signIn(url, phone.email);
  await phone.post("/auth/sign-out");

  assert.equal(await phone.outcome("GET", "/profile"), "401 unauthorized");
  assert.equal(await tablet.outcome("GET", "/profile"), "200");
});

test("the sweep leaves live codes and sessions alone", async () => {
  const member = await signIn(url);
  const code = await requestCode(url, member.email);
  await sweepExpired(server.db);

  assert.equal(await member.outcome("GET", "/profile"), "200");
  assert.equal(await verify(member.email, code), "200");
});
