import { fileURLToPath } from "node:url";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

const migrationsFolder = fileURLToPath(new URL("migrations", import.meta.url));

export async function migrateDatabase(url) {
  const client = new pg.Client(url);
  await client.connect();
  try {
    // Processes that start together take turns. The lock ends with the connection.
    await client.query("select pg_advisory_lock(hashtext('leeward migrations'))");
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}
