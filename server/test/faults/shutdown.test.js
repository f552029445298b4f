import assert from "node:assert/strict";
import { describe, test } from "node:test";
import { sendBlockedWrite } from "../support/blockedWrite.js";
import { newMember } from "../support/client.js";
import { createCluster } from "../support/cluster.js";
import { endingOf, openCoach } from "../support/coachSocket.js";
import { PARTIAL_REPLY, STALLING_MESSAGE, startStallingModel } from "../support/stallingModel.js";

const CLOSE_GOING_AWAY = 1001;

const model = await startStallingModel();
const { databaseUrl, query, startServer } = await createCluster();

/** Returns a server that has received SIGTERM and is waiting for `write` to finish. */
async function startDrainingServer() {
  const server = await startServer();
  const member = await newMember(server.url);
  const idleCoach = await openCoach(member);
  const write = await sendBlockedWrite(databaseUrl, member);

  server.sendSignal("SIGTERM");
  assert.equal(await idleCoach.closed, CLOSE_GOING_AWAY);
  return { member, server, write };
}

describe("SIGTERM", { concurrency: true }, () => {
  test("lets a write in progress finish, then exits with code 0", async () => {
    const { server, write } = await startDrainingServer();
    await write.releaseLock();

    assert.equal(await write.outcome, "200");
    assert.equal(await server.exitCode, 0);
  });

  test("refuses new connections while draining", async (t) => {
    const { member, write } = await startDrainingServer();
    t.after(() => write.releaseLock());

    await assert.rejects(openCoach(member), { code: "ECONNREFUSED" });
  });

  test("lets a streaming reply finish before it closes the socket", async () => {
    const server = await startServer();
    const coach = await openCoach(await newMember(server.url));
    await coach.begin("Hello");
    server.sendSignal("SIGTERM");

    assert.equal(endingOf(await coach.readReply()), "done");
    assert.equal(await coach.closed, CLOSE_GOING_AWAY);
  });

  test("stores a stalled reply as interrupted at the drain timeout", async () => {
    const server = await startServer({ MODEL_URL: model.url });
    const member = await newMember(server.url);
    const coach = await openCoach(member);
    await coach.begin(STALLING_MESSAGE);

    assert.equal(await server.sendSignal("SIGTERM"), 0);
    assert.deepEqual(
      await query("select text from coach_messages where user_id = $1 and interrupted", member.id),
      [{ text: PARTIAL_REPLY }],
    );
  });
});
