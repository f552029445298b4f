import { findCrisisWording } from "@leeward/rules/crisisWording";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import { withUserLocked } from "../account/accounts.js";
import { lockPost, openReportsOn } from "../community/reports.js";
import { decisionKind, decisions, posts, reports } from "../db/schema/index.js";
import { ApiError } from "../http/errors.js";
import { id, nullableText } from "../http/fields.js";
import { tellAuthor } from "./notices.js";

const decisionInput = z
  .object({
    decision: z.enum(decisionKind.enumValues),
    postId: id,
    reason: nullableText(TEXT_LIMITS.decisionReason).default(null),
    version: z.int(),
  })
  .refine(({ decision, reason }) => reason || !takesDown(decision), {
    error: "is needed to reject or remove a post",
    path: ["reason"],
  });

export const decisionRoutes = [
  { method: "post", path: "/mod/queue", access: "staff", body: decisionInput, handle: decide },
];

async function decide({ body, caller }, context) {
  const { after, before } = await withUserLocked(context.db, caller.userId, async (tx) => {
    const post = await lockPost(tx, body.postId);
    if (post.version !== body.version) throw new ApiError("conflict");

    const changes = { ...outcomeOf(post, body), version: post.version + 1 };
    await tx.update(posts).set(changes).where(eq(posts.id, post.id));
    await tx
      .update(reports)
      .set({ settledAt: sql`now()` })
      .where(openReportsOn(post.id));
    await tx.insert(decisions).values({ ...body, moderatorId: caller.userId });
    return { after: changes, before: post };
  });

  // Not awaited: the decision stands and the moderator moves on, whatever becomes of the notice.
  if (after.status !== before.status) tellAuthor(before.authorId, after.status, context);
  return { id: before.id, status: after.status, version: after.version };
}

function outcomeOf({ publishedAt, status, text }, { decision, reason }) {
  if (status === "rejected" || status === "removed") {
    throw new ApiError("conflict", { message: `This post has been ${status}.` });
  }
  if (takesDown(decision))
    return { rejectReason: reason, status: publishedAt ? "removed" : "rejected" };
  if (decision === "dismiss" && !publishedAt) {
    throw new ApiError("invalid_input", {
      message: "decision: this post has no reports to dismiss",
    });
  }
  // With its reports settled, only its own words can mark the post as at risk.
  return {
    atRisk: findCrisisWording(text) !== null,
    publishedAt: publishedAt ?? sql`now()`,
    status: "approved",
  };
}

function takesDown(decision) {
  return decision === "reject" || decision === "remove";
}
