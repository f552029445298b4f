import { randomUUID } from "node:crypto";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "@leeward/rules/time";
import { eq, sql } from "drizzle-orm";
import { findOrCreateUser } from "../../server/account/accounts.js";
import { inTransaction, openDatabase } from "../../server/db/database.js";
import { entitlements, posts, profiles, reports, users } from "../../server/db/schema/index.js";
import { HISTORY } from "../../server/history/kinds.js";
import { createLog } from "../../server/log.js";
import { sampleAccounts } from "./sampleAccounts.js";
import { SAMPLE_POSTS } from "./samplePosts.js";

/** Adds each sample account that is missing, and the sample posts to a database that is new. */
export async function seedDatabase(settings) {
  const db = openDatabase(settings.database, createLog(settings.logLevel));
  await inTransaction(db, async (tx) => {
    await tx.execute(sql`select pg_advisory_xact_lock(hashtext('leeward seed'))`);
    const isNew = (await tx.$count(users)) === 0;

    const authors = {};
    for (const [name, account] of Object.entries(sampleAccounts())) {
      const email = `${name}@leeward.test`;
      const user = await tx.query.users.findFirst({ where: eq(users.authSubject, email) });
      authors[name] = {
        ...account.profile,
        id: user?.id ?? (await addAccount(tx, email, account)),
      };
    }
    if (isNew) for (const post of SAMPLE_POSTS) await addPost(tx, authors, post, null);
  });
  await db.$client.end();
}

async function addAccount(tx, email, { history = {}, profile, staff = false, subscription }) {
  const { id: userId } = await findOrCreateUser(tx, email);
  await tx.update(profiles).set(profile).where(eq(profiles.userId, userId));

  if (subscription) {
    await tx.insert(entitlements).values({
      expiresAt: new Date(Date.now() + subscription.daysLeft * DAY_MS),
      originalTransactionId: randomUUID(),
      plan: subscription.plan,
      status: subscription.daysLeft > 0 ? "active" : "expired",
      userId,
    });
  }

  let revision = 0;
  for (const [kind, records] of Object.entries(history)) {
    const rows = records.map((record) => ({
      ...record,
      id: randomUUID(),
      revision: ++revision,
      userId,
    }));
    await tx.insert(HISTORY[kind].table).values(rows);
  }
  await tx.update(users).set({ revision, staff }).where(eq(users.id, userId));
  return userId;
}

async function addPost(tx, authors, post, parentId) {
  const {
    by,
    hoursAgo,
    named = false,
    replies = [],
    reportedBy = {},
    status = "approved",
    ...content
  } = post;
  const id = randomUUID();
  const writtenAt = Date.now() - hoursAgo * HOUR_MS;
  const wasPublished = status === "approved" || Object.keys(reportedBy).length > 0;

  await tx.insert(posts).values({
    ...content,
    anonymous: !named,
    authorId: authors[by].id,
    authorName: named ? authors[by].displayName : "Anonymous",
    createdAt: new Date(writtenAt),
    id,
    isReply: parentId !== null,
    parentId,
    publishedAt: wasPublished ? new Date(writtenAt + 10 * MINUTE_MS) : null,
    status,
  });
  for (const [name, reason] of Object.entries(reportedBy)) {
    await tx.insert(reports).values({ postId: id, reason, reporterId: authors[name].id });
  }
  for (const reply of replies) await addPost(tx, authors, reply, id);
}
