import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { COACH_MESSAGES_PER_DAY } from "@leeward/rules/limits";
import {
  atOnce,
  createModerator,
  newAddress,
  newMember,
  requestCode,
  tally,
} from "../support/client.js";
import { createCluster } from "../support/cluster.js";
import { askUntilCapped, endingOf, openCoach } from "../support/coachSocket.js";
import { aPost, aRitual, aSlip, publish, report } from "../support/records.js";
import { dumpTables } from "../support/scratchDatabase.js";
import { STALLING_MESSAGE, startStallingModel } from "../support/stallingModel.js";

const SIGNED_OUT = {};
const RACE_COUNT = 10;

const model = await startStallingModel();
const { query, startServer } = await createCluster();
// Started concurrently on an empty database, so that their migrations race too.
const servers = await atOnce(2, () => startServer({ MODEL_URL: model.url }));
const [firstServer, secondServer] = servers;
const moderator = await createModerator(firstServer.url, query);

/** Runs `sendRequest(client)` `requestCount` times concurrently, alternating between the servers. */
function sendToBothServers(member, requestCount, sendRequest) {
  return atOnce(requestCount, (index) => sendRequest(servers[index % 2].createClientFor(member)));
}

async function startStalledReply() {
  const member = await newMember(firstServer.url);
  const coach = await openCoach(member);
  await coach.begin(STALLING_MESSAGE);
  return { coach, member };
}

function sendEveryWrite(client) {
  return Promise.all([
    client.send("POST", "/slips", aSlip()),
    client.send("POST", "/rituals", aRitual({ mood: 3 })),
    client.send("POST", "/posts", aPost()),
    client.send("PUT", "/plan", { reasons: ["Air"] }),
    client.send("PUT", "/profile", { currency: "EUR", dailyUnits: 5 }),
    client.send("PUT", "/device-tokens", { platform: "ios", token: randomUUID() }),
    client.send("POST", "/entitlement", { receipt: `dev:weekly:${randomUUID()}` }),
  ]);
}

async function findTablesReferencing({ email, id }) {
  const dump = await dumpTables(query);
  return Object.keys(dump).filter(
    (table) => dump[table].includes(id) || dump[table].includes(email),
  );
}

test("the limit of ten codes per address holds across two servers", async () => {
  const email = newAddress();
  const outcomes = await sendToBothServers(SIGNED_OUT, 16, (client) =>
    client.outcome("POST", "/auth/email-code", { email }),
  );
  assert.deepEqual(tally(outcomes), { 204: 10, "429 rate_limited": 6 });
});

test("the limit of five attempts per code holds across two servers", async () => {
  const email = newAddress();
  const code = await requestCode(firstServer.url, email);
  const wrongCode = code === "000000" ? "111111" : "000000";
  await sendToBothServers(SIGNED_OUT, 5, (client) =>
    client.send("POST", "/auth/verify", { code: wrongCode, email }),
  );

  const client = secondServer.createClientFor(SIGNED_OUT);
  assert.equal(
    await client.outcome("POST", "/auth/verify", { code, email }),
    "400 code_not_accepted",
  );
});

test("the limit of twenty posts per hour holds across two servers", async () => {
  const member = await newMember(firstServer.url);
  const outcomes = await sendToBothServers(member, 30, (client) =>
    client.outcome("POST", "/posts", aPost()),
  );
  assert.deepEqual(tally(outcomes), { 200: 20, "429 rate_limited": 10 });
});

test("the coach's daily cap holds across two servers", async () => {
  const member = await newMember(firstServer.url);
  const results = await sendToBothServers(member, 4, async (client) =>
    askUntilCapped(await openCoach(client)),
  );
  const { cap, done } = tally(results.flat());
  assert.deepEqual({ cap, done }, { cap: 4, done: COACH_MESSAGES_PER_DAY });
});

test("of two concurrent decisions on two servers, one is stored and one gets a conflict", async () => {
  const secondModerator = await createModerator(secondServer.url, query);
  const author = await newMember(firstServer.url);

  await atOnce(RACE_COUNT, async () => {
    const { id: postId } = await author.post("/posts", aPost());
    const approval = { decision: "approve", postId, version: 1 };
    const rejection = { decision: "reject", postId, reason: "Spam", version: 1 };
    const outcomes = await Promise.all([
      moderator.outcome("POST", "/mod/queue", approval),
      secondModerator.outcome("POST", "/mod/queue", rejection),
    ]);

    assert.deepEqual(tally(outcomes), { 200: 1, "409 conflict": 1 });
    const expectedStatus = outcomes[0] === "200" ? "approved" : "rejected";
    assert.equal((await author.get(`/posts/${postId}`)).status, expectedStatus);
  });
});

test("three concurrent reports on two servers return a post to pending", async () => {
  const [author, ...reporters] = await atOnce(4, (index) => newMember(servers[index % 2].url));

  await atOnce(RACE_COUNT, async () => {
    const post = await publish(author, moderator);
    await Promise.all(reporters.map((reporter) => report(reporter, post)));
    assert.equal((await author.get(`/posts/${post.id}`)).status, "pending");
  });
});

test("clearing the chat on one server discards the reply that streams on the other", async () => {
  const { coach, member } = await startStalledReply();
  await secondServer.createClientFor(member).delete("/coach/messages");

  assert.equal(endingOf(await coach.readReply()), "interrupted");
  assert.deepEqual((await member.get("/coach/messages")).items, []);
});

test("deleting the account on one server discards the reply that streams on the other", async () => {
  const { coach, member } = await startStalledReply();
  await secondServer.createClientFor(member).delete("/account");

  assert.equal(endingOf(await coach.readReply()), "interrupted");
  assert.deepEqual(await findTablesReferencing(member), []);
});

test("deleting an account during its writes on both servers leaves no row of it", async () => {
  for (let index = 0; index < RACE_COUNT; index += 1) {
    const member = await newMember(firstServer.url);
    const [responses] = await Promise.all([
      sendToBothServers(member, 4, sendEveryWrite),
      member.delete("/account"),
    ]);

    const serverErrors = responses.flat().filter(({ status }) => status >= 500);
    assert.deepEqual(serverErrors, []);
    assert.deepEqual(await findTablesReferencing(member), []);
  }
});
