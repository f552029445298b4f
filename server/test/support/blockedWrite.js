import pg from "pg";
import { eventually } from "./client.js";
import { PRIVATE_TEXT } from "./privateData.js";
import { aSlip } from "./records.js";

/** Sends a write for `member` that waits on a row lock until `releaseLock` is called. */
export async function sendBlockedWrite(databaseUrl, member) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query("begin");
  await client.query("select from users where id = $1 for update", [member.id]);

  const outcome = member.outcome("POST", "/slips", aSlip({ note: PRIVATE_TEXT }));
  await eventually(async () => {
    const { rowCount } = await client.query(
      "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))",
    );
    return rowCount > 0;
  });
  return { outcome, releaseLock: () => client.end() };
}
