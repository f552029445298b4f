import { and, asc, desc, eq, exists, not, or, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { z } from "zod";
import { selectJsonRows } from "../db/jsonRows.js";
import { posts } from "../db/schema/index.js";
import { given, prepared } from "../db/statements.js";
import { ApiError } from "../http/errors.js";
import { byId } from "../http/fields.js";
import {
  newerThanCursor,
  newestFirst,
  olderThanCursor,
  oldestFirst,
  pageOf,
} from "../http/paging.js";
import { hasStatus, isMine, isShown, postFields } from "./postViews.js";

const PAGE_SIZE = 20;

const parents = alias(posts, "parents");

const selectFeed = prepared("select_feed", (db) =>
  selectJsonRows(db, { ...postFields(db), publishedAt: posts.publishedAt }, (select) =>
    select
      .from(posts)
      .where(
        and(isShown(db, posts), not(posts.isReply), olderThanCursor(posts.publishedAt, posts.id)),
      )
      .orderBy(desc(posts.publishedAt), desc(posts.id))
      // With a bound limit, PostgreSQL rejects the generic plan and replans on every request.
      .limit(sql`${PAGE_SIZE + 1}`.inlineParams()),
  ),
);

const selectReplies = prepared("select_replies", (db) =>
  db
    .select({ ...postFields(db), publishedAt: posts.publishedAt })
    .from(posts)
    .where(
      and(
        eq(posts.parentId, given("parentId")),
        isShown(db, posts),
        newerThanCursor(posts.publishedAt, posts.id),
      ),
    )
    .orderBy(asc(posts.publishedAt), asc(posts.id))
    .limit(PAGE_SIZE + 1),
);

const selectOwnPosts = prepared("select_my_posts", (db) =>
  db
    .select({ ...postFields(db), isReply: posts.isReply, rejectReason: posts.rejectReason })
    .from(posts)
    .where(and(isMine, olderThanCursor(posts.createdAt, posts.id)))
    .orderBy(desc(posts.createdAt), desc(posts.id))
    .limit(PAGE_SIZE + 1),
);

const selectUnpublishedReplies = prepared("select_unpublished_replies", (db) =>
  db
    .select({ ...postFields(db), isReply: posts.isReply, rejectReason: posts.rejectReason })
    .from(posts)
    .where(and(isMine, eq(posts.parentId, given("parentId")), not(hasStatus(posts, "approved"))))
    .orderBy(asc(posts.createdAt), asc(posts.id)),
);

/** The post if this member may read it: their own, or one that is shown in a published thread. */
export const selectReadablePost = prepared("select_readable_post", (db) => {
  const publishedParent = db
    .select({ id: parents.id })
    .from(parents)
    .where(and(eq(parents.id, posts.parentId), hasStatus(parents, "approved")));
  const isPublic = and(isShown(db, posts), or(not(posts.isReply), exists(publishedParent)));
  return db
    .select({ ...postFields(db), isReply: posts.isReply })
    .from(posts)
    .where(and(eq(posts.id, given("id")), or(isMine, isPublic)));
});

const feedQuery = newestFirst.extend({ status: z.literal("approved").optional() });

export const readingRoutes = [
  { method: "get", path: "/posts", access: "subscriber", query: feedQuery, handle: listFeed },
  {
    method: "get",
    path: "/posts/mine",
    access: "subscriber",
    query: newestFirst,
    handle: listMine,
  },
  { method: "get", path: "/posts/:id", access: "subscriber", params: byId, handle: showPost },
  {
    method: "get",
    path: "/posts/:id/replies",
    access: "subscriber",
    params: byId,
    query: oldestFirst,
    handle: listReplies,
  },
  {
    method: "get",
    path: "/posts/:id/unpublished-replies",
    access: "subscriber",
    params: byId,
    handle: listUnpublishedReplies,
  },
];

export async function readPost(db, id, userId) {
  const [post] = await selectReadablePost(db, { id, userId });
  if (!post) throw new ApiError("not_found");
  return post;
}

async function listFeed({ caller: { userId }, query }, { db }) {
  const [{ rows }] = await selectFeed(db, { ...query.cursor, userId });
  return pageOf(rows, PAGE_SIZE, publicationKeyOf);
}

async function listMine({ caller: { userId }, query }, { db }) {
  return pageOf(await selectOwnPosts(db, { ...query.cursor, userId }), PAGE_SIZE);
}

function showPost({ caller, params }, { db }) {
  return readPost(db, params.id, caller.userId);
}

async function listReplies({ caller: { userId }, params, query }, { db }) {
  const parent = await readPost(db, params.id, userId);
  const rows = await selectReplies(db, { ...query.cursor, parentId: parent.id, userId });
  return pageOf(rows, PAGE_SIZE, publicationKeyOf);
}

// Not paged, because it holds only one member's replies to one post.
async function listUnpublishedReplies({ caller: { userId }, params }, { db }) {
  return { items: await selectUnpublishedReplies(db, { parentId: params.id, userId }), next: null };
}

function publicationKeyOf(post) {
  return { at: post.publishedAt, id: post.id };
}
