import { and, count, eq, notExists, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { blocks, posts } from "../db/schema/index.js";
import { columnsOf, given } from "../db/statements.js";

const replies = alias(posts, "replies");

export const isMine = eq(posts.authorId, given("userId"));

/** The start of a post's text, or "" if a join found no post. */
export const excerpt = sql`coalesce(left(${posts.text}, 120), '')`;

/** All that a member may learn of a post. The statement must be given the member's `userId`. */
export function postFields(db) {
  const replyCount = db
    .select({ count: count() })
    .from(replies)
    .where(and(eq(replies.parentId, posts.id), isShown(db, replies)));
  return {
    ...columnsOf(posts, ["id", "parentId", "anonymous", "text", "status", "createdAt"]),
    author: posts.authorName,
    mine: isMine,
    replyCount: sql`${replyCount}`.mapWith(Number),
  };
}

/** Approved, and not by a face of its author that the member has blocked. */
export function isShown(db, post) {
  const block = db
    .select({ id: blocks.id })
    .from(blocks)
    .where(
      and(
        eq(blocks.blockerId, given("userId")),
        eq(blocks.authorId, post.authorId),
        eq(blocks.anonymous, post.anonymous),
      ),
    );
  return and(hasStatus(post, "approved"), notExists(block));
}

// Written into the SQL, since a prepared plan can use a partial index only then.
export function hasStatus(post, status) {
  return eq(post.status, status).inlineParams();
}
