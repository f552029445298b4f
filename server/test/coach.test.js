import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { scoreTest } from "@leeward/rules/score";
import { eventually, newMember, readAllPages } from "./support/client.js";
import { endingOf, openCoach } from "./support/coachSocket.js";
import { ANSWERS, aSlip, aTestResult, isoDaysAgo } from "./support/records.js";
import { replyWith, untilStopped, USUAL_REPLY } from "./support/scriptedModel.js";
import { startTestServer } from "./support/testServer.js";

const server = await startTestServer();
const { model, url, visitor } = server;
const DOWN = new Error("The model server is down");

async function startChat() {
  const member = await newMember(url);
  return { coach: await openCoach(member), member };
}

async function transcriptOf(member) {
  const messages = (await readAllPages(member, "/coach/messages")).reverse();
  return messages.map(({ crisis, interrupted, text }) =>
    [text, crisis, interrupted && "interrupted"].filter(Boolean).join(" | "),
  );
}

test("a reply is deltas and one last frame, and both sides are kept in order", async () => {
  const { coach, member } = await startChat();
  const id = randomUUID();
  assert.deepEqual(await coach.begin("  Hello ", id), { text: "One breath ", type: "delta" });
  assert.deepEqual(await coach.readReply(), { remaining: 49, text: "at a time.", type: "done" });
  coach.socket.send('{"type":"ping"}');
  assert.deepEqual(await coach.nextFrame(), { type: "pong" });

  const { items, remaining } = await member.get("/coach/messages");
  assert.deepEqual(
    [items[0].role, items[1].role, items[1].id, remaining],
    ["coach", "user", id, 49],
  );
  assert.deepEqual(await transcriptOf(member), ["Hello", USUAL_REPLY]);
  assert.deepEqual(await transcriptOf(await newMember(url)), []);
});

test("a browser sends its token as a subprotocol, which is never echoed", async () => {
  const member = await newMember(url);
  const coach = await openCoach(member, { protocols: [`bearer.${member.token}`, "leeward"] });
  assert.equal(coach.socket.protocol, "leeward");
  assert.equal(endingOf(await coach.ask("Hello")), "done");
});

test("the model receives the profile, score, triggers, days and last 20 messages, and nothing else", async () => {
  const { coach, member } = await startChat();
  const profile = {
    costPerDay: 8.5,
    currency: "EUR",
    dailyUnits: 20,
    displayName: "Ada",
    products: ["vape"],
    quitAt: isoDaysAgo(10),
  };
  const triggers = [{ name: "stress", weight: 0.9 }];
  await member.put("/profile", { ...profile, timezone: "Europe/Berlin" });
  await member.put("/plan", { reasons: ["Private"] });
  await member.post("/test-results", aTestResult({ aiSummary: "Private", triggers }));
  await member.post(
    "/test-results",
    aTestResult({ answers: { ...ANSWERS, amount: "over_30" }, createdAt: isoDaysAgo(9) }),
  );
  for (const days of [3.5, 6]) await member.post("/slips", aSlip({ at: isoDaysAgo(days) }));
  await member.delete(`/slips/${(await member.post("/slips", aSlip())).id}`);

  const chat = [];
  for (let count = 1; count <= 22; count += 1) {
    await coach.ask(`Message ${count}`);
    chat.push({ role: "user", text: `Message ${count}` }, { role: "coach", text: USUAL_REPLY });
  }

  assert.deepEqual(model.inputs.at(-1), {
    context: { daysSmokeFree: 3, profile, score: scoreTest(ANSWERS).score, triggers },
    messages: chat.slice(-21, -1),
  });
  assert.deepEqual(
    await transcriptOf(member),
    chat.map(({ text }) => text),
  );
});

test("a resent message counts once, and its complete reply is replayed", async () => {
  const { coach, member } = await startChat();
  const id = randomUUID();
  const first = await coach.ask("Hello", id);

  assert.deepEqual(await coach.ask("Hello", id), first);
  assert.equal(model.inputs.length, 1);
  assert.deepEqual(await transcriptOf(member), ["Hello", USUAL_REPLY]);
});

test("a reply that fails before any text costs nothing and leaves nothing", async () => {
  const { coach, member } = await startChat();
  model.script = replyWith(DOWN);
  assert.deepEqual(await coach.ask("Hello"), {
    code: "unavailable",
    remaining: 50,
    text: "",
    type: "error",
  });
  assert.deepEqual(await transcriptOf(member), []);
});

test("a reply that breaks off is kept as interrupted, and a resend replaces it for nothing", async () => {
  const { coach, member } = await startChat();
  const id = randomUUID();
  model.script = replyWith({ text: "Let's" }, DOWN);
  assert.deepEqual(await coach.ask("Hello", id), {
    code: "interrupted",
    remaining: 49,
    text: "Let's",
    type: "error",
  });
  assert.deepEqual(await transcriptOf(member), ["Hello", "Let's | interrupted"]);

  model.reset();
  await coach.ask("Later");
  assert.deepEqual(await coach.ask("Other words", id), {
    remaining: 48,
    text: USUAL_REPLY,
    type: "done",
  });
  assert.deepEqual(model.inputs.at(-1).messages, [{ role: "user", text: "Hello" }]);
  assert.deepEqual(await transcriptOf(member), ["Hello", USUAL_REPLY, "Later", USUAL_REPLY]);
});

test("leaving stops the model and keeps what it had said", async () => {
  const { coach, member } = await startChat();
  model.script = replyWith({ text: "Let's" }, untilStopped);
  await coach.begin("Hello");
  coach.socket.terminate();

  await eventually(async () => (await transcriptOf(member)).length === 2);
  assert.deepEqual(await transcriptOf(member), ["Hello", "Let's | interrupted"]);
});

test("a user gets one reply at a time, but a resend on a new socket takes over", async () => {
  const { coach, member } = await startChat();
  const second = await openCoach(member);
  const id = randomUUID();
  model.script = replyWith({ text: "Let's" }, untilStopped);
  await coach.begin("Hello", id);
  model.reset();

  assert.equal(endingOf(await coach.ask("And this")), "busy");
  assert.equal(endingOf(await second.ask("And this")), "busy");
  assert.deepEqual(await second.ask("Hello", id), {
    remaining: 49,
    text: USUAL_REPLY,
    type: "done",
  });
  assert.equal(endingOf(await coach.readReply()), "interrupted");
  assert.deepEqual(await transcriptOf(member), ["Hello", USUAL_REPLY]);
});

test("clearing the chat stops a reply in flight, which writes nothing back", async () => {
  const { coach, member } = await startChat();
  await coach.ask("Earlier");
  model.script = replyWith({ text: "Let's" }, untilStopped);
  await coach.begin("Hello");
  await member.delete("/coach/messages");

  assert.equal(endingOf(await coach.readReply()), "interrupted");
  assert.deepEqual(await transcriptOf(member), []);
});

test("crisis wording gets the card with the model down, costs nothing, and history keeps it", async () => {
  const { coach, member } = await startChat();
  model.script = replyWith(DOWN);
  const id = randomUUID();
  const { text, ...lastFrame } = await coach.ask("I have chest pain and can't breathe", id);
  await coach.ask("I have chest pain and can't breathe", id);

  assert.deepEqual(lastFrame, { code: "crisis", kind: "medical", remaining: 50, type: "error" });
  assert.match(text, /emergency number/);
  assert.deepEqual((await transcriptOf(member)).slice(1), [`${text} | medical`]);
  assert.deepEqual(model.inputs, []);
});

test("the model can raise the card, which survives its failing at any point", async () => {
  const crisis = { crisis: "self_harm" };
  for (const [steps, code, words] of [
    [[{ text: "Please call." }, crisis], "crisis", /^Please call\.$/],
    [[crisis, DOWN], "crisis", /crisis line/],
    [[crisis, { text: "Please" }, DOWN], "interrupted", /^Please$/],
  ]) {
    const { coach, member } = await startChat();
    model.script = replyWith(...steps);
    const reply = await coach.ask("Hello");

    assert.deepEqual([reply.code, reply.kind], [code, "self_harm"]);
    assert.match(reply.text, words);
    assert.match((await transcriptOf(member))[1], /\| self_harm/);
  }
});

test("a subscription or a session that ends is noticed on an open socket", async () => {
  const { coach, member } = await startChat();
  await server.endSubscription(member);
  assert.equal(endingOf(await coach.ask("Hello")), "no_entitlement");

  await member.post("/auth/sign-out");
  assert.equal(endingOf(await coach.ask("Hello")), "unauthorized");
  assert.equal(await coach.closed, 1008);
});

test("bad frames are refused, and an oversized one closes only its own socket", async () => {
  const { coach, member } = await startChat();
  for (const frame of [
    "",
    "{",
    "null",
    "[]",
    '{"type":"user"}',
    '{"type":"user","text":7}',
    Buffer.from([255, 0]),
  ]) {
    coach.socket.send(frame);
    assert.equal(endingOf(await coach.nextFrame()), "invalid_input");
  }
  assert.equal(endingOf(await coach.ask(" \0 ")), "invalid_input");
  assert.equal(endingOf(await coach.ask("🌊".repeat(2001))), "invalid_input");
  assert.equal((await coach.ask("🌊".repeat(2000))).remaining, 49);

  coach.socket.send("x".repeat(100_000));
  assert.equal(await coach.closed, 1009);
  assert.equal(endingOf(await (await openCoach(member)).ask("Hello")), "done");
});

test("the chart call gives the model option ids only, and says so when the model fails", async (t) => {
  const charting = t.mock.method(model, "chartTriggers");
  const chart = await visitor.post("/test-results/chart", {
    answers: { ...ANSWERS, extra: "My own words" },
  });
  assert.equal(chart.summary, "Stress leads.");
  assert.deepEqual(charting.mock.calls[0].arguments[0].answers, ANSWERS);

  const freeText = { answers: { ...ANSWERS, stress: "My own words" } };
  assert.equal(await visitor.outcome("POST", "/test-results/chart", freeText), "400 invalid_input");
  charting.mock.mockImplementation(() => Promise.reject(DOWN));
  assert.equal(
    await visitor.outcome("POST", "/test-results/chart", { answers: ANSWERS }),
    "503 unavailable",
  );
});
