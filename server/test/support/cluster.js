import assert from "node:assert/strict";
import { after, beforeEach } from "node:test";
import pg from "pg";
import { dropDatabase } from "../../../dev/server/database.js";
import { createClient } from "./client.js";
import { waitIfNearMidnight } from "./midnight.js";
import { createQueryFunction, createScratchDatabase } from "./scratchDatabase.js";
import { DEV_ENTRY, spawnServer } from "./serverProcess.js";

/** One scratch database for a test file, and the server processes that its tests start on it. */
export async function createCluster() {
  const databaseUrl = await createScratchDatabase();
  const pool = new pg.Pool({ connectionString: databaseUrl, max: 1 });
  const servers = [];

  beforeEach(() => waitIfNearMidnight());
  after(async () => {
    await pool.end();
    await Promise.all(servers.map((server) => server.sendSignal("SIGKILL")));
    await dropDatabase(databaseUrl);
  });

  async function startServer(env) {
    const server = await spawnServer(DEV_ENTRY, { DATABASE_URL: databaseUrl, ...env });
    assert.ok(server.url, `The server exited before listening: ${server.getOutput()}`);
    servers.push(server);
    return {
      ...server,
      /** A client that sends `member`'s token to this process. */
      createClientFor: (member) => ({ ...member, ...createClient(server.url, member.token) }),
    };
  }

  return { databaseUrl, query: createQueryFunction(pool), startServer };
}
