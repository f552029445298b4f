import { and, eq, gt, lte, sql } from "drizzle-orm";
import { describeAccount, ownRow } from "../account/accounts.js";
import { describeEntitlement } from "../account/entitlement.js";
import { describeProfile } from "../account/profile.js";
import { profiles, users } from "../db/schema/index.js";
import { columnsOf, given, prepared } from "../db/statements.js";
import { encodeCursor } from "../http/paging.js";
import { describeRecord, HISTORY } from "./kinds.js";
import { afterRevision } from "./lists.js";

// A revision belongs to one record at most, so this also bounds the records in a reply.
const REVISIONS_PER_PAGE = 2000;

const KINDS = Object.entries(HISTORY);

// One statement, and so one consistent view of the account.
const selectChanges = prepared("select_changes", (db) =>
  db
    .select({
      ...columnsOf(users, [
        "id",
        "authSubject",
        "staff",
        "revision",
        "currency",
        "locale",
        "timezone",
      ]),
      ...Object.fromEntries(KINDS.map(([name, kind]) => [name, aggregateChanges(db, kind)])),
      profile: profiles,
    })
    .from(users)
    .innerJoin(profiles, eq(profiles.userId, users.id))
    .where(eq(users.id, given("userId"))),
);

export const syncRoutes = [
  { method: "get", path: "/sync", access: "signedIn", query: afterRevision, handle: getChanges },
];

async function getChanges({ caller, query: { cursor: after } }, { db }) {
  const upTo = after + REVISIONS_PER_PAGE;
  const [row] = await selectChanges(db, { after, upTo, userId: caller.userId });
  const user = ownRow(row);
  // A cursor beyond `user.revision` predates a restore from backup, so the sync restarts at 0.
  const lastRevision = after > user.revision ? 0 : Math.min(upTo, user.revision);

  const changes = {
    account: describeAccount(user),
    cursor: encodeCursor(lastRevision),
    entitlement: describeEntitlement(caller.entitlement),
    more: lastRevision < user.revision,
    plan: user.profile.plan,
    profile: describeProfile(user),
  };
  for (const [name] of KINDS) changes[name] = user[name].map(describeRecord);
  return changes;
}

/**
 * A JSON array of the user's records in `table` with `after < revision <= upTo`. PostgreSQL builds
 * it because Drizzle's per-field row mapping dominates the CPU time of a large sync.
 */
function aggregateChanges(db, { fields, table }) {
  const columns = fields.map((field) => [field, formatForJson(table[field]).as(field)]);
  const changes = db
    .select(Object.fromEntries(columns))
    .from(table)
    .where(
      and(
        eq(table.userId, given("userId")),
        gt(table.revision, given("after")),
        lte(table.revision, given("upTo")),
      ),
    );
  return sql`(select coalesce(json_agg(changes), '[]') from ${changes} changes)`;
}

/** Formats a timestamp `column` as `Date.prototype.toISOString` does; others are unchanged. */
function formatForJson(column) {
  if (column.dataType !== "date") return sql`${column}`;
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
