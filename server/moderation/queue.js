import {
  and,
  asc,
  count,
  countDistinct,
  desc,
  eq,
  exists,
  inArray,
  isNotNull,
  isNull,
  not,
  sql,
} from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { hasStatus } from "../community/postViews.js";
import { bars, posts, reports } from "../db/schema/index.js";
import { columnsOf, given, prepared } from "../db/statements.js";
import { BEFORE_ALL, pageOf, pageQuery, timeKey } from "../http/paging.js";

const PAGE_SIZE = 50;

const parents = alias(posts, "parents");
const isOpen = isNull(reports.settledAt);
// False sorts first, which puts at-risk posts at the top of one ascending key.
const canWait = not(posts.atRisk);

const LISTS = {
  pending: prepared("select_pending", (db) => selectQueue(db, hasStatus(posts, "pending"))),
  reported: prepared("select_reported", (db) =>
    selectQueue(
      db,
      inArray(posts.id, db.select({ id: reports.postId }).from(reports).where(isOpen)),
    ),
  ),
};

const selectCounts = prepared("select_queue_counts", (db) =>
  db
    .select({
      pending: db.$count(posts, hasStatus(posts, "pending")),
      reported: countDistinct(reports.postId),
    })
    .from(reports)
    .where(isOpen),
);

const selectReasons = prepared("select_report_reasons", (db) =>
  db
    .select({ count: count(), postId: reports.postId, reason: reports.reason })
    .from(reports)
    .where(and(isOpen, sql`${reports.postId} = any(${given("postIds")})`))
    .groupBy(reports.postId, reports.reason)
    .orderBy(desc(count()), asc(reports.reason)),
);

const query = pageQuery(timeKey.extend({ canWait: z.boolean() }), {
  ...BEFORE_ALL,
  canWait: false,
}).extend({
  list: z.enum(Object.keys(LISTS)).default("pending"),
});

export const queueRoutes = [
  { method: "get", path: "/mod/queue", access: "staff", query, handle: listQueue },
];

async function listQueue({ query: { cursor, list } }, { db }) {
  const [rows, [counts]] = await Promise.all([LISTS[list](db, cursor), selectCounts(db)]);
  const { items, next } = pageOf(rows, PAGE_SIZE, ({ atRisk, createdAt, id }) => ({
    at: createdAt,
    canWait: !atRisk,
    id,
  }));
  const reasons = await selectReasons(db, { postIds: items.map(({ id }) => id) });

  for (const item of items) {
    item.reports = reasons
      .filter(({ postId }) => postId === item.id)
      .map(({ postId, ...report }) => report);
  }
  return { counts, items, next };
}

function selectQueue(db, isListed) {
  // A bar on the author's other face is not shown, or it would join their name to an anonymous post.
  const bar = db
    .select({ id: bars.id })
    .from(bars)
    .where(and(eq(bars.authorId, posts.authorId), eq(bars.anonymous, posts.anonymous)));
  const afterCursor = sql`(${canWait}, ${posts.createdAt}, ${posts.id})
    > (${given("canWait")}, ${given("at")}, ${given("id")})`;

  return db
    .select({
      ...columnsOf(posts, ["id", "version", "status", "anonymous", "text", "createdAt", "atRisk"]),
      author: posts.authorName,
      authorBarred: exists(bar),
      parent: { author: parents.authorName, text: parents.text },
      wasPublished: isNotNull(posts.publishedAt),
    })
    .from(posts)
    .leftJoin(parents, eq(parents.id, posts.parentId))
    .where(and(isListed, afterCursor))
    .orderBy(asc(canWait), asc(posts.createdAt), asc(posts.id))
    .limit(PAGE_SIZE + 1);
}
