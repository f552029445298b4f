import { parseEmail } from "@leeward/rules/signIn";
import { eq } from "drizzle-orm";
import { openDatabase } from "./db/database.js";
import { users } from "./db/schema/index.js";
import { createLog } from "./log.js";

const [action, address = ""] = process.argv.slice(2);
const email = parseEmail(address);
const url = process.env.DATABASE_URL;

if (!["grant", "revoke"].includes(action) || !email || !url) {
  fail("Usage: DATABASE_URL=postgres://... npm run staff --workspace server grant|revoke ADDRESS");
}

const db = openDatabase({ poolSize: 1, url }, createLog("warn"));
const [user] = await db
  .update(users)
  .set({ staff: action === "grant" })
  .where(eq(users.authSubject, email))
  .returning()
  .catch(({ cause }) => fail(`The database refused: ${cause.message || cause.code}`));
await db.$client.end();

if (!user) fail(`There is no account for ${email}. They need to sign in once first.`);
console.log(`${email} ${user.staff ? "is now" : "is no longer"} a moderator.`);

function fail(message) {
  console.error(message);
  process.exit(1);
}
