import { randomBytes } from "node:crypto";
import { createDatabase, databaseBeside } from "../../../dev/server/database.js";

export function generateScratchDatabaseUrl() {
  return databaseBeside(`leeward_server_${randomBytes(6).toString("hex")}`);
}

/** Creates an empty database beside the development one. Whoever asks for it drops it. */
export async function createScratchDatabase() {
  const url = generateScratchDatabaseUrl();
  await createDatabase(url);
  return url;
}

/** Returns `query(text, ...values)`, which runs on `client` and resolves to the result rows. */
export function createQueryFunction(client) {
  return async (text, ...values) => (await client.query(text, values)).rows;
}

/** Every row of every table, as text, by the table's name. */
export async function dumpTables(query) {
  const tables = await query("select tablename from pg_tables where schemaname = 'public'");
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await query(`select to_json(stored)::text as json from "${tablename}" stored`);
    dump[tablename] = rows.map(({ json }) => json).join("\n");
  }
  return dump;
}
