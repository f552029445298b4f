import { SettingsError } from "../../server/settings.js";
import { databaseNameOf } from "./database.js";

const SET_URL_HINT = "set DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/leeward_dev";
const CONNECTION_ERROR_CODES = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENOENT",
  "ENOTFOUND",
  "ETIMEDOUT",
  "57P03",
];

/** Returns one line with the cause of `error` and its remedy, or null for an unknown error. */
export function describeStartError(error, databaseUrl) {
  if (error instanceof SettingsError) return error.message;
  if (error.code === "EADDRINUSE") {
    return `Port ${error.port} is taken: stop what is using it, or set PORT to a free one.`;
  }
  if (!URL.canParse(databaseUrl)) return `DATABASE_URL is not an address: ${SET_URL_HINT}`;

  const { host, username } = new URL(databaseUrl);
  const role = decodeURIComponent(username);
  const databaseName = databaseNameOf(databaseUrl);
  if (!databaseName) return `DATABASE_URL names no database: ${SET_URL_HINT}`;
  const { code, message } = error.cause ?? error;

  if (CONNECTION_ERROR_CODES.includes(code) || /timeout/.test(message)) {
    return `PostgreSQL is not answering at ${host}: start it, or ${SET_URL_HINT}`;
  }
  if (code === "28000" && !role) return `DATABASE_URL names no role: ${SET_URL_HINT}`;
  if (code === "28000" && /does not exist/.test(message)) {
    return `PostgreSQL has no role "${role}": run \`sudo -u postgres createuser --createdb ${role}\`, or ${SET_URL_HINT}`;
  }
  // pg raises the SASL error itself when the server wants a password and the address has none.
  if (code?.startsWith("28") || message.startsWith("SASL")) {
    return `PostgreSQL wants a role and password that it knows, and refused "${role}": ${SET_URL_HINT}`;
  }
  if (code === "42501") {
    return `The role "${role}" may not create the database "${databaseName}" or its tables: run \`sudo -u postgres createdb --owner ${role} ${databaseName}\``;
  }
  return null;
}
