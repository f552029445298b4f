import { desc, eq } from "drizzle-orm";
import { z } from "zod";
import { excerpt } from "../community/postViews.js";
import { bars, posts } from "../db/schema/index.js";
import { prepared } from "../db/statements.js";
import { ApiError } from "../http/errors.js";
import { byId, id } from "../http/fields.js";
import { newestFirst, olderThanCursor, pageOf } from "../http/paging.js";

const PAGE_SIZE = 50;

const selectBars = prepared("select_bars", (db) =>
  db
    .select({ createdAt: bars.createdAt, excerpt, id: bars.id })
    .from(bars)
    .leftJoin(posts, eq(posts.id, bars.postId))
    .where(olderThanCursor(bars.createdAt, bars.id))
    .orderBy(desc(bars.createdAt), desc(bars.id))
    .limit(PAGE_SIZE + 1),
);

const byPost = z.object({ postId: id });

export const barRoutes = [
  { method: "post", path: "/mod/bars", access: "staff", body: byPost, handle: barAuthor },
  { method: "get", path: "/mod/bars", access: "staff", query: newestFirst, handle: listBars },
  { method: "delete", path: "/mod/bars/:id", access: "staff", params: byId, handle: liftBar },
];

async function barAuthor({ body: { postId }, caller }, { db }) {
  const face = await db.query.posts.findFirst({
    columns: { anonymous: true, authorId: true },
    where: eq(posts.id, postId),
  });
  if (!face) throw new ApiError("not_found");
  await db
    .insert(bars)
    .values({ ...face, moderatorId: caller.userId, postId })
    .onConflictDoNothing();
}

async function listBars({ query }, { db }) {
  return pageOf(await selectBars(db, query.cursor), PAGE_SIZE);
}

async function liftBar({ params }, { db }) {
  await db.delete(bars).where(eq(bars.id, params.id));
}
