import { asc, eq } from "drizzle-orm";
import { inTransaction } from "../db/database.js";
import * as tables from "../db/schema/index.js";
import { columnsOf } from "../db/statements.js";
import { HISTORY } from "../history/kinds.js";
import { describeAccount } from "./accounts.js";
import { describeProfile, findUserWithProfile } from "./profile.js";

// What is exported of each table, in order of its first field. Secrets' hashes and other people's
// ids are left out.
const SECTIONS = {
  ...HISTORY,
  bars: { fields: ["createdAt", "postId"], owner: "authorId" },
  blocks: { fields: ["createdAt", "id", "postId", "authorName"], owner: "blockerId" },
  coachMessages: {
    fields: ["createdAt", "id", "exchange", "role", "text", "crisis", "interrupted"],
  },
  coachStates: { fields: ["day", "timezone", "used"] },
  decisions: { fields: ["createdAt", "postId", "decision", "reason"], owner: "moderatorId" },
  deviceTokens: { fields: ["registeredAt", "token", "platform"] },
  entitlements: { fields: ["plan", "status", "expiresAt", "originalTransactionId"] },
  passkeys: { fields: ["createdAt", "id", "credentialId", "publicKey", "lastUsedAt"] },
  posts: {
    fields: [
      "createdAt",
      "id",
      "parentId",
      "anonymous",
      "authorName",
      "text",
      "status",
      "rejectReason",
      "publishedAt",
    ],
    owner: "authorId",
  },
  reports: { fields: ["createdAt", "id", "postId", "reason"], owner: "reporterId" },
  sessions: { fields: ["createdAt", "expiresAt"] },
};

export const exportRoutes = [
  { method: "get", path: "/account/export", access: "signedIn", handle: exportAccount },
];

async function exportAccount({ caller: { userId } }, { db, limit }) {
  await limit("exportsByUser", userId);
  return inTransaction(db, (tx) => readEverything(tx, userId), {
    isolationLevel: "repeatable read",
  });
}

async function readEverything(tx, userId) {
  const user = await findUserWithProfile(tx, userId);
  const everything = {
    exportedAt: new Date(),
    account: { ...describeAccount(user), createdAt: user.createdAt },
    profile: describeProfile(user),
    plan: user.profile.plan,
  };
  for (const [name, { fields, owner = "userId" }] of Object.entries(SECTIONS)) {
    const table = tables[name];
    everything[name] = await tx
      .select(columnsOf(table, fields))
      .from(table)
      .where(eq(table[owner], userId))
      .orderBy(asc(table[fields[0]]));
  }
  return everything;
}
