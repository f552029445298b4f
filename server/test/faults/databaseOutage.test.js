import assert from "node:assert/strict";
import { after, afterEach, test } from "node:test";
import { sendBlockedWrite } from "../support/blockedWrite.js";
import { eventually, newMember } from "../support/client.js";
import { createCluster } from "../support/cluster.js";
import { endingOf, openCoach } from "../support/coachSocket.js";
import { startDatabaseProxy } from "../support/databaseProxy.js";
import { assertNoPrivateDataLogged, PRIVATE_TEXT } from "../support/privateData.js";
import { startWriteLoad } from "../support/writeLoad.js";

// More than the pool has connections, so that leaking one for each outage would exhaust it.
const OUTAGE_COUNT = 8;

const { databaseUrl, query, startServer } = await createCluster();
const proxy = await startDatabaseProxy({ after }, databaseUrl);
const server = await startServer({ DATABASE_POOL_SIZE: "5", DATABASE_URL: proxy.url });
const member = await newMember(server.url);

afterEach(() => proxy.endOutage());

function terminateBackends() {
  return query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
  );
}

async function simulateNetworkOutage() {
  proxy.startOutage();
  assert.equal(await member.outcome("GET", "/health"), "503 unavailable");
  proxy.endOutage();
}

/** Calls `injectFailure` OUTAGE_COUNT times under write load, and returns the running load. */
async function injectUnderLoad(t, injectFailure) {
  const load = await startWriteLoad(t, () => server);
  for (let index = 0; index < OUTAGE_COUNT; index += 1) {
    await load.waitForWrites();
    await injectFailure();
  }
  await load.waitForWrites();
  return load;
}

test("terminated database backends lose and duplicate no acknowledged write", async (t) => {
  const load = await injectUnderLoad(t, terminateBackends);
  await load.stopAndVerify();
});

test("network outages lose and duplicate no acknowledged write", async (t) => {
  const load = await injectUnderLoad(t, simulateNetworkOutage);
  await load.stopAndVerify();
});

test("a write that loses its connection is logged without its parameters", async (t) => {
  const write = await sendBlockedWrite(databaseUrl, member);
  t.after(() => write.releaseLock());
  const logOffset = server.getOutput().length;
  proxy.startOutage();

  assert.equal(await write.outcome, "503 unavailable");
  await eventually(() => server.getOutput().includes("POST /slips", logOffset));
  assertNoPrivateDataLogged(server, [member]);
});

test("a socket handshake gets status 503 during an outage", async () => {
  proxy.startOutage();
  await assert.rejects(openCoach(member), /503/);
});

test("an open socket survives an outage", async () => {
  const coach = await openCoach(member);

  proxy.startOutage();
  assert.equal(endingOf(await coach.ask(PRIVATE_TEXT)), "unavailable");
  proxy.endOutage();
  assert.equal(endingOf(await coach.ask(PRIVATE_TEXT)), "done");
});
