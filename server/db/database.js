import { SECOND_MS } from "@leeward/rules/time";
import { drizzle } from "drizzle-orm/node-postgres";
import pg from "pg";
import { ApiError, throwUnavailable } from "../http/errors.js";
import * as schema from "./schema/index.js";

const connections = new WeakMap();

export function openDatabase({ poolSize, url }, log) {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 5 * SECOND_MS,
    idle_in_transaction_session_timeout: 15 * SECOND_MS,
    idleTimeoutMillis: 60 * SECOND_MS,
    keepAlive: true,
    max: poolSize,
    query_timeout: 20 * SECOND_MS,
    statement_timeout: 15 * SECOND_MS,
  });
  pool.on("connect", (client) => {
    connections.set(client, withDrizzle(client));
    // The pool listens only to idle clients, and an error that nobody hears ends the process.
    client.on("error", (error) => log.warn({ error }, "A database connection was lost"));
  });
  // The client's own listener has logged it.
  pool.on("error", () => {});
  return withDrizzle(pool);
}

/**
 * Runs `work(tx)` in one transaction. Drizzle's own `db.transaction` never gives a connection back
 * to the pool if BEGIN fails, so an outage would drain the pool for good.
 */
export async function inTransaction(db, work, options) {
  const client = await db.$client.connect().catch(throwUnavailable);
  const connection = connections.get(client);
  let suspect = false;
  try {
    return await connection.transaction(() => work(connection), options);
  } catch (error) {
    suspect = !(error instanceof ApiError);
    throw error;
  } finally {
    client.release(suspect);
  }
}

function withDrizzle(client) {
  return drizzle({ casing: "snake_case", client, schema });
}
