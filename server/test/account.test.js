import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { addPasskey } from "./support/authenticator.js";
import { newMember, readAllPages, requestCode, signIn, tally } from "./support/client.js";
import { endingOf, openCoach } from "./support/coachSocket.js";
import {
  aCrisis,
  anAttempt,
  aRitual,
  aSlip,
  aTestResult,
  idsOf,
  publish,
  report,
} from "./support/records.js";
import { dumpTables } from "./support/scratchDatabase.js";
import { replyWith, untilStopped } from "./support/scriptedModel.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
const { query, url } = server;

// These hold only hashes, and nothing that names a user.
const UNOWNED_TABLES = ["rate_limits", "session_tombstones", "sign_in_codes"];

/** A member and moderator with a row in every table, and `mark` in all that they wrote. */
async function liveFullLife() {
  const [member, other] = [await newMember(url), await newMember(url)];
  const mark = randomUUID().slice(0, 13);
  await query("update users set staff = true where id = $1", member.id);

  await member.put("/profile", { displayName: mark });
  await member.put("/plan", { reasons: [mark] });
  await member.put("/device-tokens", { platform: "ios", token: mark });
  await member.post("/slips", aSlip({ note: mark }));
  await member.post("/rituals", aRitual({ mood: 3 }));
  await member.post("/crisis-sessions", aCrisis());
  await member.post("/attempts", anAttempt());
  await member.post("/test-results", aTestResult());
  await addPasskey(member, server.origin);
  await member.post("/auth/passkey/register-options");
  await (await openCoach(member)).ask(mark);

  const own = await publish(member, member, { anonymous: false, text: mark });
  const othersReply = await publish(other, member, { parentId: own.id });
  for (const [reader, post] of [
    [member, othersReply],
    [other, own],
  ]) {
    await report(reader, post);
    await reader.post(`/posts/${post.id}/block`);
    await member.post("/mod/bars", { postId: post.id });
  }
  return { mark, member, other, othersReply };
}

async function tablesHolding(...traces) {
  const dump = Object.entries(await dumpTables(query));
  return dump
    .filter(([, rows]) => traces.some((trace) => rows.includes(trace)))
    .map(([name]) => name);
}

test("deleting an account leaves no trace of it in any table", async () => {
  const { mark, member } = await liveFullLife();
  const code = await requestCode(url, member.email);
  const everyTable = Object.keys(await dumpTables(query));
  assert.deepEqual(
    [...(await tablesHolding(member.id)), ...UNOWNED_TABLES].sort(),
    everyTable.sort(),
    "liveFullLife must put a row in every table",
  );

  await member.delete("/account");
  assert.deepEqual(await tablesHolding(member.id, member.email, mark), []);
  assert.equal(await member.outcome("GET", "/sync"), "401 unauthorized");
  assert.equal(
    await server.visitor.outcome("POST", "/auth/verify", { code, email: member.email }),
    "400 code_not_accepted",
  );
});

function getDeletionStatus({ token }) {
  return server.visitor.post("/account/deletion-status", { token });
}

test("another session of a deleted account is told of the deletion", async () => {
  const firstSession = await signIn(url);
  const secondSession = await signIn(url, firstSession.email);
  await firstSession.delete("/account");

  assert.deepEqual(await getDeletionStatus(secondSession), { deleted: true });
});

test("an account that is missing from a restored database is not reported as deleted", async () => {
  const member = await signIn(url);
  await query("delete from users where id = $1", member.id);

  assert.deepEqual(await getDeletionStatus(member), { deleted: false });
});

test("a reply to a deleted account's post stays in its author's list and reaches nobody else", async () => {
  const { member, other, othersReply } = await liveFullLife();
  await member.delete("/account");
  const reader = await newMember(url);

  assert.deepEqual(idsOf(await readAllPages(other, "/posts/mine")), [othersReply.id]);
  assert.ok(!idsOf(await readAllPages(reader, "/posts")).includes(othersReply.id));
  assert.equal(await reader.outcome("GET", `/posts/${othersReply.id}`), "404 not_found");
});

test("a reply that is streaming when the account is deleted stops and writes nothing back", async () => {
  const member = await newMember(url);
  const coach = await openCoach(member);
  server.model.script = replyWith({ text: "Let's" }, untilStopped);
  await coach.begin("Hello");
  await member.delete("/account");

  assert.equal(endingOf(await coach.readReply()), "interrupted");
  assert.equal(endingOf(await coach.ask("Still there?")), "unauthorized");
  assert.deepEqual(await tablesHolding(member.id), []);
});

test("the export has a part for every table that holds the user, and nobody else's id", async () => {
  const { mark, member, other } = await liveFullLife();
  const exported = await member.get("/account/export");

  const parts = { ...exported, profiles: [exported.profile], users: [exported.account] };
  const missing = (await tablesHolding(member.id)).filter(
    (table) => !parts[table.replace(/_(.)/g, (match, letter) => letter.toUpperCase())]?.[0],
  );
  assert.deepEqual(missing, ["passkey_challenges"]);
  assert.deepEqual(
    [
      exported.plan.reasons[0],
      exported.slips[0].note,
      exported.posts[0].text,
      exported.coachMessages[0].text,
    ],
    Array(4).fill(mark),
  );
  assert.ok(!JSON.stringify(exported).includes(other.id));
});

test("a profile starts empty, and a change touches only what it names", async () => {
  const member = await signIn(url);
  const empty = {
    costPerDay: null,
    currency: "USD",
    dailyUnits: null,
    displayName: null,
    locale: "en",
    products: [],
    quitAt: null,
    timezone: "UTC",
  };
  assert.deepEqual(await member.put("/profile", {}), empty);

  await member.put("/profile", { costPerDay: 8.555, quitAt: "2027-03-05T23:20:00+01:00" });
  await member.put("/profile", { currency: "kwd", staff: true, timezone: "Asia/Kolkata" });
  assert.equal(
    await member.outcome("PUT", "/profile", { dailyUnits: 9, timezone: "Mars/Base" }),
    "400 invalid_input",
  );

  const { account, profile } = await member.get("/sync");
  assert.deepEqual(profile, {
    ...empty,
    costPerDay: 8.555,
    currency: "KWD",
    quitAt: "2027-03-05T22:20:00.000Z",
    timezone: "Asia/Kolkata",
  });
  assert.equal(account.staff, false);
});

test("changes that several phones make to a plan at once are all kept", async () => {
  const member = await signIn(url);
  const changes = [
    { ifThen: { coffee: "Tea" } },
    { ifThen: { stress: "Walk" } },
    { checklist: { record: true } },
    { reasons: ["Air"] },
  ];
  await Promise.all(changes.map((change) => member.put("/plan", change)));

  assert.deepEqual(await member.get("/plan"), {
    checklist: { record: true },
    goal: null,
    ifThen: { coffee: "Tea", stress: "Walk" },
    reasons: ["Air"],
  });
});

test("an entitlement comes only from a checked receipt, and ends by the clock", async () => {
  const member = await signIn(url);
  const claim = { plan: "annual", receipt: "made up", status: "active" };
  assert.equal(await member.outcome("POST", "/entitlement", claim), "400 receipt_not_accepted");
  assert.deepEqual(await member.get("/entitlement"), {
    expiresAt: null,
    plan: null,
    status: "expired",
  });

  const bought = await member.post("/entitlement", {
    ...claim,
    receipt: `dev:weekly:${randomUUID()}`,
  });
  assert.deepEqual([bought.plan, bought.status], ["weekly", "active"]);
  await query("update entitlements set status = 'grace' where user_id = $1", member.id);
  assert.equal(await member.outcome("GET", "/posts"), "200");

  await server.endSubscription(member);
  assert.equal((await member.get("/entitlement")).status, "expired");
});

test("a purchase belongs to one account, even when several restore it at once", async () => {
  const members = await Promise.all([signIn(url), signIn(url), signIn(url), signIn(url)]);
  const receipt = `dev:annual:${randomUUID()}`;
  await Promise.all(members.map((member) => member.post("/entitlement", { receipt })));

  const held = await Promise.all(members.map((member) => member.get("/entitlement")));
  assert.deepEqual(tally(held.map(({ status }) => status)), { active: 1, expired: 3 });
});

test("restoring an old receipt does not end a running subscription", async (t) => {
  const member = await newMember(url);
  const old = {
    expiresAt: new Date(2020, 1),
    originalTransactionId: "old",
    plan: "weekly",
    status: "expired",
  };
  t.mock.method(server.receipts, "check", async () => old);

  assert.equal((await member.post("/entitlement", { receipt: "old" })).status, "active");
  assert.equal((await member.get("/entitlement")).plan, "annual");
});
