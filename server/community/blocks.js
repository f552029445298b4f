import { and, desc, eq } from "drizzle-orm";
import { blocks, posts } from "../db/schema/index.js";
import { given, prepared } from "../db/statements.js";
import { ApiError } from "../http/errors.js";
import { byId } from "../http/fields.js";
import { newestFirst, olderThanCursor, pageOf } from "../http/paging.js";
import { excerpt, hasStatus } from "./postViews.js";

const PAGE_SIZE = 50;

const selectBlocks = prepared("select_blocks", (db) =>
  db
    .select({ author: blocks.authorName, createdAt: blocks.createdAt, excerpt, id: blocks.id })
    .from(blocks)
    .leftJoin(posts, and(eq(posts.id, blocks.postId), hasStatus(posts, "approved")))
    .where(and(eq(blocks.blockerId, given("userId")), olderThanCursor(blocks.createdAt, blocks.id)))
    .orderBy(desc(blocks.createdAt), desc(blocks.id))
    .limit(PAGE_SIZE + 1),
);

// Blocks are listed and lifted in Settings, which opens without a subscription.
export const blockRoutes = [
  { method: "post", path: "/posts/:id/block", access: "subscriber", params: byId, handle: block },
  { method: "get", path: "/blocks", access: "signedIn", query: newestFirst, handle: listBlocks },
  { method: "delete", path: "/blocks/:id", access: "signedIn", params: byId, handle: liftBlock },
];

async function block({ caller, params }, { db }) {
  const post = await db.query.posts.findFirst({ where: eq(posts.id, params.id) });
  if (post?.authorId === caller.userId) {
    throw new ApiError("invalid_input", { message: "You cannot block yourself." });
  }
  // Once published is enough: the member's own report may just have sent it back for review.
  if (!post?.publishedAt) throw new ApiError("not_found");

  const { anonymous, authorId, authorName, id: postId } = post;
  await db
    .insert(blocks)
    .values({ anonymous, authorId, authorName, blockerId: caller.userId, postId })
    .onConflictDoNothing();
}

async function listBlocks({ caller: { userId }, query }, { db }) {
  return pageOf(await selectBlocks(db, { ...query.cursor, userId }), PAGE_SIZE);
}

async function liftBlock({ caller, params }, { db }) {
  await db.delete(blocks).where(and(eq(blocks.id, params.id), eq(blocks.blockerId, caller.userId)));
}
