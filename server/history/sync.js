import { and, eq, gt, lte, sql } from "drizzle-orm";
import { describeAccount, ownRow } from "../account/accounts.js";
import { describeEntitlement } from "../account/entitlement.js";
import { describeProfile } from "../account/profile.js";
import { selectJsonRows } from "../db/jsonRows.js";
import { profiles, users } from "../db/schema/index.js";
import { columnsOf, given, prepared } from "../db/statements.js";
import { encodeCursor } from "../http/paging.js";
import { describeRecord, HISTORY } from "./kinds.js";
import { afterRevision } from "./lists.js";

// A revision belongs to one record at most, so this also bounds the records in a reply.
const REVISIONS_PER_PAGE = 2000;

const KINDS = Object.entries(HISTORY);
const USER_COLUMNS = ["id", "authSubject", "staff", "revision", "currency", "locale", "timezone"];
const PROFILE_COLUMNS = ["costPerDay", "dailyUnits", "displayName", "plan", "products", "quitAt"];

// One statement, and so one consistent view of the account.
const selectChanges = prepared("select_changes", (db) => {
  const fields = {
    ...columnsOf(users, USER_COLUMNS),
    ...columnsOf(profiles, PROFILE_COLUMNS),
    ...Object.fromEntries(KINDS.map(([name, kind]) => [name, buildChangesSubquery(db, kind)])),
  };
  return selectJsonRows(db, fields, (select) =>
    select
      .from(users)
      .innerJoin(profiles, eq(profiles.userId, users.id))
      .where(eq(users.id, given("userId"))),
  );
});

export const syncRoutes = [
  { method: "get", path: "/sync", access: "signedIn", query: afterRevision, handle: getChanges },
];

async function getChanges({ caller, query: { cursor: after } }, { db }) {
  const upTo = after + REVISIONS_PER_PAGE;
  const [{ rows }] = await selectChanges(db, { after, upTo, userId: caller.userId });
  const user = ownRow(rows[0]);
  const { currency, locale, timezone } = user;
  // A cursor beyond `user.revision` predates a restore from backup, so the sync restarts at 0.
  const lastRevision = after > user.revision ? 0 : Math.min(upTo, user.revision);

  const changes = {
    account: describeAccount(user),
    cursor: encodeCursor(lastRevision),
    entitlement: describeEntitlement(caller.entitlement),
    more: lastRevision < user.revision,
    plan: user.plan,
    profile: describeProfile({ currency, locale, profile: user, timezone }),
  };
  for (const [name] of KINDS) changes[name] = user[name].map(describeRecord);
  return changes;
}

/** A subquery for the user's records in `table` with `after < revision <= upTo`. */
function buildChangesSubquery(db, { fields, table }) {
  const isChanged = and(
    eq(table.userId, given("userId")),
    gt(table.revision, given("after")),
    lte(table.revision, given("upTo")),
  );
  const changes = selectJsonRows(db, columnsOf(table, fields), (select) =>
    select.from(table).where(isChanged),
  );
  return sql`${changes}`;
}
