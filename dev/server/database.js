import { userInfo } from "node:os";
import pg from "pg";

const NO_SUCH_DATABASE = "3D000";
// What PostgreSQL says when another process has just created the same database.
const ALREADY_CREATED = ["42P04", "23505"];

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ||
  `postgres://${encodeURIComponent(userInfo().username)}@localhost:5432/leeward_dev`;

/** The address of another database on the same server, for the same role. */
export function databaseBeside(name, url = DEV_DATABASE_URL) {
  return Object.assign(new URL(url), { pathname: `/${name}` }).href;
}

export function databaseNameOf(url) {
  return decodeURIComponent(new URL(url).pathname.slice(1));
}

/** Creates the database unless it is there, so a role that cannot create one can be given one. */
export async function createDatabase(url) {
  // Without a name, pg connects to the database named after the role, which is not the app's.
  if (!databaseNameOf(url)) throw new Error("createDatabase: url has no database name");
  try {
    await run(url, "select 1");
  } catch (error) {
    if (error.code !== NO_SUCH_DATABASE) throw error;
    const statement = `create database ${quotedNameOf(url)} template template0 encoding 'UTF8'`;
    await run(databaseBeside("postgres", url), statement).catch((refusal) => {
      if (!ALREADY_CREATED.includes(refusal.code)) throw refusal;
    });
  }
}

export async function dropDatabase(url) {
  const maintenanceUrl = databaseBeside("postgres", url);
  // WITH (FORCE) fails while autovacuum is connected, unless the role has pg_signal_backend.
  await run(
    maintenanceUrl,
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = ${pg.escapeLiteral(databaseNameOf(url))} and usename = current_user`,
  );
  await run(maintenanceUrl, `drop database if exists ${quotedNameOf(url)}`);
}

function quotedNameOf(url) {
  return pg.escapeIdentifier(databaseNameOf(url));
}

async function run(url, statement) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}
