import assert from "node:assert/strict";
import { test } from "node:test";
import { createClient, newMember, signIn } from "./support/client.js";
import { openCoach } from "./support/coachSocket.js";
import { aPost, aSlip, publish, report } from "./support/records.js";
import { PHONE_APPS, SAMPLED_ROUTES } from "./support/routeSamples.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer(PHONE_APPS);
const { origin, url, visitor } = server;

// Stated here apart from the routes' own table. Any route that is not named needs a subscription.
const PUBLIC =
  /^GET \/(health|\.well-known)|^POST \/(account\/deletion-status|auth\/(email-code|verify|passkey\/sign-in)|device-tokens\/release|test-results\/chart)/;
const STAFF = /^\w+ \/mod\//;
const OWN_DATA =
  /^DELETE |^\w+ \/(account|attempts|auth|blocks|crisis-sessions|device-tokens|entitlement|plan|profile|rituals|slips|sync|test-results)/;

function refusalsOf(name) {
  if (PUBLIC.test(name)) return {};
  const signedOut = { forged: "401 unauthorized", visitor: "401 unauthorized" };
  if (STAFF.test(name)) return { ...signedOut, member: "403 staff_only", unpaid: "403 staff_only" };
  if (OWN_DATA.test(name)) return signedOut;
  return { ...signedOut, lapsed: "403 no_entitlement", unpaid: "403 no_entitlement" };
}

test("every route refuses the signed-out, the unpaid and the non-staff as it should, and names nobody else", async (t) => {
  const moderator = await server.newModerator();
  const [unpaid, lapsed] = [await signIn(url), await newMember(url)];
  await report(await newMember(url), await publish(lapsed, moderator, { anonymous: false }));
  await lapsed.post("/posts", aPost());
  await server.endSubscription(lapsed);

  for (const { name, prepare } of SAMPLED_ROUTES) {
    await t.test(name, async () => {
      const [member, other] = await Promise.all([newMember(url), newMember(url)]);
      const { body, client, method, path } = await prepare({ member, moderator, origin, other });

      const callers = {
        forged: createClient(url, "a".repeat(43)),
        lapsed,
        member,
        unpaid,
        visitor,
      };
      const refusals = refusalsOf(name);
      for (const [who, refusal] of Object.entries(refusals)) {
        assert.equal(await callers[who].outcome(method, path, body), refusal, who);
      }

      if (!refusals.lapsed) await server.endSubscription(member);
      const reply = await (refusals.visitor ? client : visitor).send(method, path, body);
      assert.ok(reply.status < 300, JSON.stringify(reply.body));

      const said = JSON.stringify(reply) + Buffer.from(reply.body?.next ?? "", "base64url");
      const others = await server.query(
        "select id, auth_subject from users where id <> $1",
        client.id,
      );
      assert.deepEqual(
        others.flatMap(Object.values).filter((secret) => said.includes(secret)),
        [],
      );
    });
  }
});

test("the coach's socket is refused to the signed-out and the unpaid at the handshake", async () => {
  await assert.rejects(openCoach(visitor), /401/);
  await assert.rejects(openCoach(createClient(url, "forged")), /401/);
  await assert.rejects(openCoach(await signIn(url)), /403/);
});

test("a malformed, mislabelled or oversized body gets a clear refusal and writes nothing", async () => {
  const member = await signIn(url);
  const plainText = { "content-type": "text/plain" };

  assert.equal(await member.outcome("POST", "/slips", Buffer.from("{oops")), "400 invalid_input");
  assert.equal(
    await member.outcome("PUT", "/profile", { dailyUnits: 5 }, plainText),
    "400 invalid_input",
  );
  assert.equal(
    await member.outcome("POST", "/slips", aSlip({ note: "x".repeat(70_000) })),
    "413 too_large",
  );
  assert.equal(await member.outcome("GET", "/slips?cursor=nonsense"), "400 invalid_input");
  assert.equal(await member.outcome("GET", "/nowhere"), "404 not_found");
  const { body } = await member.send("POST", "/slips", aSlip({ note: "x".repeat(201) }));
  assert.equal(body.error.message, "note: must be at most 200 characters");
  assert.deepEqual((await member.get("/slips")).items, []);
});

test("responses cannot be cached, sniffed, framed or fetched without TLS", async () => {
  const { headers } = await visitor.send("GET", "/health");
  assert.equal(headers["cache-control"], "no-store");
  assert.equal(headers["x-content-type-options"], "nosniff");
  assert.equal(headers["content-security-policy"], "default-src 'none';frame-ancestors 'none'");
  assert.match(headers["strict-transport-security"], /^max-age=/);
});
