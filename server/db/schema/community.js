import { REPORT_REASONS } from "@leeward/rules/choices";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core";
import { owner, users } from "./accounts.js";
import { creationTime, instant, lengthWithin } from "./columns.js";

export const postStatus = pgEnum("post_status", ["pending", "approved", "rejected", "removed"]);
export const reportReason = pgEnum("report_reason", REPORT_REASONS);
export const decisionKind = pgEnum("decision_kind", ["approve", "reject", "remove", "dismiss"]);

export const posts = pgTable(
  "posts",
  {
    id: uuid().primaryKey(),
    authorId: owner(),
    parentId: postWhileItLasts(),
    // Outlives `parentId`, so that a reply to a deleted post never reaches the feed.
    isReply: boolean().notNull(),
    anonymous: boolean().notNull(),
    // The name shown: copied when the post is written, and moderated with it.
    authorName: text().notNull(),
    text: text().notNull(),
    status: postStatus().notNull().default("pending"),
    rejectReason: text(),
    atRisk: boolean().notNull().default(false),
    version: integer().notNull().default(1),
    createdAt: creationTime(),
    // The first approval.
    publishedAt: instant(),
  },
  (table) => [
    index("posts_feed")
      .on(table.publishedAt, table.id)
      .where(sql`${table.status} = 'approved' and not ${table.isReply}`),
    index("posts_replies")
      .on(table.parentId, table.publishedAt, table.id)
      .where(sql`${table.parentId} is not null`),
    index("posts_author").on(table.authorId, table.createdAt, table.id),
    index("posts_queue")
      .on(sql`(not ${table.atRisk})`, table.createdAt, table.id)
      .where(sql`${table.status} = 'pending'`),
    check("posts_text", lengthWithin(table.text, TEXT_LIMITS.post)),
    check("posts_reply", sql`${table.isReply} or ${table.parentId} is null`),
    check(
      "posts_reason",
      sql`(${table.status} in ('rejected', 'removed')) = (${table.rejectReason} is not null)`,
    ),
    check(
      "posts_published",
      sql`${table.status} = 'pending' or (${table.status} = 'rejected') = (${table.publishedAt} is null)`,
    ),
  ],
);

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    postId: partOfPost(),
    reporterId: owner(),
    reason: reportReason().notNull(),
    createdAt: creationTime(),
    settledAt: instant(),
  },
  (table) => [
    unique("reports_one_each").on(table.postId, table.reporterId),
    index("reports_reporter").on(table.reporterId),
    index("reports_open")
      .on(table.postId)
      .where(sql`${table.settledAt} is null`),
  ],
);

// A block or a bar is made on one face of an author, the anonymous or the named, and nothing
// that a client can see of it joins the two.
export const blocks = pgTable(
  "blocks",
  { ...faceOfAuthor(), blockerId: owner(), authorName: text().notNull() },
  (table) => [
    unique("blocks_one_each").on(table.blockerId, table.authorId, table.anonymous),
    index("blocks_author").on(table.authorId),
    index("blocks_post").on(table.postId),
  ],
);

export const bars = pgTable("bars", { ...faceOfAuthor(), moderatorId: moderator() }, (table) => [
  unique("bars_one_each").on(table.authorId, table.anonymous),
  index("bars_order").on(table.createdAt, table.id),
  index("bars_post").on(table.postId),
  index("bars_moderator").on(table.moderatorId),
]);

export const decisions = pgTable(
  "decisions",
  {
    id: uuid().primaryKey().defaultRandom(),
    postId: partOfPost(),
    moderatorId: moderator(),
    // The version of the post that was decided on.
    version: integer().notNull(),
    decision: decisionKind().notNull(),
    reason: text(),
    createdAt: creationTime(),
  },
  (table) => [
    unique("decisions_one_each").on(table.postId, table.version),
    index("decisions_moderator").on(table.moderatorId),
  ],
);

function faceOfAuthor() {
  return {
    id: uuid().primaryKey().defaultRandom(),
    authorId: owner(),
    anonymous: boolean().notNull(),
    postId: postWhileItLasts(),
    createdAt: creationTime(),
  };
}

function moderator() {
  return uuid().references(() => users.id, { onDelete: "set null" });
}

function partOfPost() {
  return uuid()
    .notNull()
    .references(() => posts.id, { onDelete: "cascade" });
}

function postWhileItLasts() {
  return uuid().references(() => posts.id, { onDelete: "set null" });
}
