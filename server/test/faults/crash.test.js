import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { COACH_MESSAGES_PER_DAY } from "@leeward/rules/limits";
import { atOnce, eventually, newMember } from "../support/client.js";
import { createCluster } from "../support/cluster.js";
import { endingOf, openCoach } from "../support/coachSocket.js";
import { STALLING_MESSAGE, startStallingModel } from "../support/stallingModel.js";
import { startWriteLoad } from "../support/writeLoad.js";

const CRASH_COUNT = 3;

const model = await startStallingModel();
const { startServer } = await createCluster();
const survivingServer = await startServer({ MODEL_URL: model.url });

/** Kills a process while it streams a reply to a new member, who reconnects to survivingServer. */
async function crashDuringReply() {
  const server = await startServer({ MODEL_URL: model.url });
  const member = await newMember(survivingServer.url);
  const messageId = randomUUID();
  const coach = await openCoach(server.createClientFor(member));
  await coach.begin(STALLING_MESSAGE, messageId);
  await server.sendSignal("SIGKILL");
  return { coach: await openCoach(member), member, messageId };
}

test("SIGKILL during writes loses and duplicates no acknowledged write", async (t) => {
  const servers = [...(await atOnce(CRASH_COUNT, () => startServer())), survivingServer];
  const load = await startWriteLoad(t, () => servers[0]);

  while (servers[0] !== survivingServer) {
    await load.waitForWrites();
    await servers[0].sendSignal("SIGKILL");
    servers.shift();
  }
  await load.waitForWrites();
  await load.stopAndVerify();
});

test("a message resent after a crash is answered immediately and counted once", async () => {
  const { coach, member, messageId } = await crashDuringReply();

  assert.equal((await coach.begin(STALLING_MESSAGE, messageId)).type, "delta");
  assert.equal((await member.get("/coach/messages")).remaining, COACH_MESSAGES_PER_DAY - 1);
});

test("a new message is answered once the crashed process's lease has expired", async () => {
  const { coach } = await crashDuringReply();

  assert.equal(endingOf(await coach.ask("Hello")), "busy");
  await eventually(async () => endingOf(await coach.ask("Hello")) === "done");
});
