import assert from "node:assert/strict";
import { once } from "node:events";
import { createServer } from "node:net";
import { after, test } from "node:test";
import { databaseBeside, dropDatabase } from "../../dev/server/database.js";
import { seedDatabase } from "../../dev/server/seed.js";
import { readDevSettings } from "../../dev/server/settings.js";
import { describeStartError } from "../../dev/server/startErrors.js";
import { eventually, requestCode, signIn } from "./support/client.js";
import { generateScratchDatabaseUrl } from "./support/scratchDatabase.js";
import { DEV_ENTRY, spawnServer } from "./support/serverProcess.js";

const databaseUrl = generateScratchDatabaseUrl();
const server = await spawnServer(DEV_ENTRY, { DATABASE_URL: databaseUrl });

after(async () => {
  await server.sendSignal("SIGKILL");
  await dropDatabase(databaseUrl);
});

/** Asserts that the dev entry exits with code 1, printing one line that matches `expected`. */
async function assertStartFails(env, expected) {
  const { exitCode, getOutput, sendSignal, url } = await spawnServer(DEV_ENTRY, env);
  if (url) sendSignal("SIGKILL");
  assert.equal(await exitCode, 1);
  assert.match(getOutput(), expected);
  assert.doesNotMatch(getOutput(), /\n/);
}

async function findClosedPort() {
  const listener = createServer();
  await once(listener.listen(0, "127.0.0.1"), "listening");
  const { port } = listener.address();
  await once(listener.close(), "close");
  return port;
}

test("the dev entry creates and seeds a missing database", async () => {
  const veteran = await signIn(server.url, "veteran@leeward.test");
  assert.ok((await veteran.get("/sync")).rituals.length > 100);
  assert.ok((await veteran.get("/posts")).items.length > 0);
});

test("seeding a second time changes nothing", async () => {
  const veteran = await signIn(server.url, "veteran@leeward.test");
  const expected = [await veteran.get("/sync"), await veteran.get("/posts")];

  await seedDatabase(readDevSettings({ DATABASE_URL: databaseUrl }));
  assert.deepEqual([await veteran.get("/sync"), await veteran.get("/posts")], expected);
});

test("the dev entry prints each sign-in code", async () => {
  const code = await requestCode(server.url, "member@leeward.test");
  await eventually(() => server.getOutput().includes(`member@leeward.test: ${code}`));
});

test("a port in use is reported in one line", async () => {
  const env = { DATABASE_URL: databaseUrl, PORT: new URL(server.url).port };
  await assertStartFails(env, /^Port \d+ is taken: .*set PORT/);
});

test("an unreachable PostgreSQL is reported in one line", async () => {
  const env = { DATABASE_URL: `postgres://ada@127.0.0.1:${await findClosedPort()}/leeward` };
  await assertStartFails(env, /^PostgreSQL is not answering at 127.0.0.1:\d+: start it/);
});

test("a DATABASE_URL without a database name is reported in one line", async () => {
  await assertStartFails({ DATABASE_URL: databaseBeside("") }, /^DATABASE_URL names no database/);
});

// The errors that pg 8 raises against PostgreSQL 15. Causing them requires a superuser.
const POSTGRES_ERRORS = {
  "a missing CREATEDB privilege": {
    error: { code: "42501", message: "permission denied to create database" },
    expected: /createdb --owner ada leeward_dev/,
  },
  "a missing password": {
    error: { message: "SASL: SCRAM-SERVER-FIRST-MESSAGE: client password must be a string" },
    expected: /USER:PASSWORD/,
  },
  "a missing role": {
    error: { code: "28000", message: 'role "ada" does not exist' },
    expected: /createuser --createdb ada/,
  },
  "a wrong password": {
    error: { code: "28P01", message: 'password authentication failed for user "ada"' },
    expected: /USER:PASSWORD/,
  },
};

for (const [cause, { error, expected }] of Object.entries(POSTGRES_ERRORS)) {
  test(`the message for ${cause} includes its remedy`, () => {
    assert.match(describeStartError(error, "postgres://ada@localhost/leeward_dev"), expected);
  });
}
