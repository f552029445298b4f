import { findCrisisWording } from "@leeward/rules/crisisWording";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { and, eq } from "drizzle-orm";
import { z } from "zod";
import { findUserWithProfile } from "../account/profile.js";
import { bars, posts } from "../db/schema/index.js";
import { ApiError } from "../http/errors.js";
import { byId, id, requiredText } from "../http/fields.js";
import { readPost, selectReadablePost } from "./reading.js";

const newPost = z.object({
  anonymous: z.boolean().default(true),
  id,
  parentId: id.nullable().default(null),
  text: requiredText(TEXT_LIMITS.post),
});

export const writingRoutes = [
  { method: "get", path: "/community", access: "subscriber", handle: describeCommunity },
  { method: "post", path: "/posts", access: "subscriber", body: newPost, handle: submitPost },
  // Taking back one's own words needs no subscription.
  { method: "delete", path: "/posts/:id", access: "signedIn", params: byId, handle: deletePost },
];

async function describeCommunity({ caller }, { db, settings }) {
  return { barred: await isBarred(db, caller.userId), contactEmail: settings.contactEmail };
}

async function submitPost({ body, caller: { userId } }, context) {
  const key = { id: body.id, userId };
  let [post] = await selectReadablePost(context.db, key);
  if (!post) {
    await insertPost(body, userId, context);
    [post] = await selectReadablePost(context.db, key);
  }
  // Only the very same post is a replay. Any other would be acknowledged and not stored.
  const isSame = post?.mine && post.text === body.text && post.anonymous === body.anonymous;
  if (!isSame) throw new ApiError("conflict", { message: "Another post has this id." });
  return post;
}

async function insertPost(post, userId, { db, limit }) {
  if (await isBarred(db, userId)) throw new ApiError("barred");
  if (post.parentId) await checkParent(db, post.parentId, userId);
  await limit("postsByUser", userId);

  const { profile } = await findUserWithProfile(db, userId);
  await db
    .insert(posts)
    .values({
      ...post,
      atRisk: findCrisisWording(post.text) !== null,
      authorId: userId,
      authorName: post.anonymous ? "Anonymous" : (profile.displayName ?? "Member"),
      isReply: post.parentId !== null,
    })
    .onConflictDoNothing();
}

async function checkParent(db, parentId, userId) {
  const { isReply, status } = await readPost(db, parentId, userId);
  if (isReply || status !== "approved") {
    throw new ApiError("invalid_input", {
      message: "parentId: must be a published post, and not a reply",
    });
  }
}

async function deletePost({ caller, params }, { db }) {
  await db.delete(posts).where(and(eq(posts.id, params.id), eq(posts.authorId, caller.userId)));
}

async function isBarred(db, userId) {
  return (await db.$count(bars, eq(bars.authorId, userId))) > 0;
}
