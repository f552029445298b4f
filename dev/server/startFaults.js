import { SettingsError } from "../../server/settings.js";
import { databaseNameOf } from "./database.js";

const SET_ADDRESS = "set DATABASE_URL=postgres://USER:PASSWORD@localhost:5432/leeward_dev";
const UNREACHABLE = [
  "EAI_AGAIN",
  "ECONNREFUSED",
  "ECONNRESET",
  "EHOSTUNREACH",
  "ENOENT",
  "ENOTFOUND",
  "ETIMEDOUT",
  "57P03",
];

/** One line that says why the server could not start and what to do, or null if we cannot tell. */
export function explainStartFault(error, databaseUrl) {
  if (error instanceof SettingsError) return error.message;
  if (error.code === "EADDRINUSE") {
    return `Port ${error.port} is taken: stop what is using it, or set PORT to a free one.`;
  }
  if (!URL.canParse(databaseUrl)) return `DATABASE_URL is not an address: ${SET_ADDRESS}`;

  const { host, username } = new URL(databaseUrl);
  const role = decodeURIComponent(username);
  const name = databaseNameOf(databaseUrl);
  const { code, message } = error.cause ?? error;

  if (UNREACHABLE.includes(code) || /timeout/.test(message)) {
    return `PostgreSQL is not answering at ${host}: start it, or ${SET_ADDRESS}`;
  }
  if (code === "28000" && /does not exist/.test(message)) {
    return `PostgreSQL has no role "${role}": run \`sudo -u postgres createuser --createdb ${role}\`, or ${SET_ADDRESS}`;
  }
  // pg raises the SASL error itself when the server wants a password and the address has none.
  if (code?.startsWith("28") || message.startsWith("SASL")) {
    return `PostgreSQL wants a role and password that it knows, and refused "${role}": ${SET_ADDRESS}`;
  }
  if (code === "42501") {
    return `The role "${role}" may not create the database "${name}" or its tables: run \`sudo -u postgres createdb --owner ${role} ${name}\``;
  }
  return null;
}
