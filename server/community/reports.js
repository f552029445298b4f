import { REPORT_REASONS } from "@leeward/rules/choices";
import { and, eq, isNull } from "drizzle-orm";
import { z } from "zod";
import { withUserLocked } from "../account/accounts.js";
import { posts, reports } from "../db/schema/index.js";
import { ApiError } from "../http/errors.js";
import { byId } from "../http/fields.js";

const REPORTS_THAT_HIDE = 3;

export const reportRoutes = [
  {
    method: "post",
    path: "/posts/:id/report",
    access: "subscriber",
    params: byId,
    body: z.object({ reason: z.enum(REPORT_REASONS) }),
    handle: reportPost,
  },
];

export function openReportsOn(postId) {
  return and(eq(reports.postId, postId), isNull(reports.settledAt));
}

/** Reports and decisions on one post take turns at this lock. */
export async function lockPost(tx, id) {
  const [post] = await tx.select().from(posts).where(eq(posts.id, id)).for("no key update");
  if (!post) throw new ApiError("not_found");
  return post;
}

async function reportPost({ body: { reason }, caller: { userId }, params }, { db, limit }) {
  await limit("reportsByUser", userId);
  await withUserLocked(db, userId, async (tx) => {
    const post = await lockPost(tx, params.id);
    if (post.authorId === userId) {
      throw new ApiError("invalid_input", { message: "You cannot report your own post." });
    }
    // A member counts once on a post, also after a moderator has settled their report.
    if (await tx.$count(reports, and(eq(reports.postId, post.id), eq(reports.reporterId, userId))))
      return;
    if (post.status !== "approved") throw new ApiError("not_found");

    await tx.insert(reports).values({ postId: post.id, reason, reporterId: userId });
    const open = await tx.$count(reports, openReportsOn(post.id));
    // The new version keeps a moderator from dismissing a report that they have not seen.
    await tx
      .update(posts)
      .set({
        atRisk: post.atRisk || reason === "at_risk",
        status: open >= REPORTS_THAT_HIDE ? "pending" : "approved",
        version: post.version + 1,
      })
      .where(eq(posts.id, post.id));
  });
}
