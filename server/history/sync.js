import { and, eq, gt, lte } from "drizzle-orm";
import { describeAccount, ownRow } from "../account/accounts.js";
import { describeEntitlement } from "../account/entitlement.js";
import { describeProfile } from "../account/profile.js";
import { users } from "../db/schema/index.js";
import { given, prepared } from "../db/statements.js";
import { encodeCursor } from "../http/paging.js";
import { describeRecord, HISTORY } from "./kinds.js";
import { afterRevision } from "./lists.js";

// A revision belongs to one record at most, so this also bounds the records in a reply.
const REVISIONS_PER_PAGE = 2000;

const KINDS = Object.entries(HISTORY);

// One statement, and so one consistent view of the account.
const selectChanges = prepared("select_changes", (db) =>
  db.query.users.findFirst({
    columns: { createdAt: false },
    where: eq(users.id, given("userId")),
    with: {
      profile: { columns: { userId: false } },
      ...Object.fromEntries(KINDS.map(([name, kind]) => [name, changesOf(kind)])),
    },
  }),
);

export const syncRoutes = [
  { method: "get", path: "/sync", access: "signedIn", query: afterRevision, handle: sync },
];

async function sync({ caller, query: { cursor: after } }, { db }) {
  const upTo = after + REVISIONS_PER_PAGE;
  const user = ownRow(await selectChanges(db, { after, upTo, userId: caller.userId }));
  // A cursor from the future dates from before a backup was restored: start again.
  const reached = after > user.revision ? 0 : Math.min(upTo, user.revision);

  const changes = {
    account: describeAccount(user),
    cursor: encodeCursor(reached),
    entitlement: describeEntitlement(caller.entitlement),
    more: reached < user.revision,
    plan: user.profile.plan,
    profile: describeProfile(user),
  };
  for (const [name] of KINDS) changes[name] = user[name].map(describeRecord);
  return changes;
}

function changesOf({ fields, table }) {
  return {
    columns: Object.fromEntries(fields.map((field) => [field, true])),
    where: and(gt(table.revision, given("after")), lte(table.revision, given("upTo"))),
  };
}
