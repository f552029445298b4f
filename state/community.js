import { currentAccountId } from "./accountStore";
import { defineLocal, saveLocal } from "./local";
import { invalidateQueries, refreshQueries, removeListItem } from "./queries";
import { callServer } from "./server";
import { sync } from "./sync";

export const BLOCKS_PATH = "/blocks";
export const FEED_PATH = "/posts?status=approved";
export const OWN_POSTS_PATH = "/posts/mine";

export const rulesAcceptedRecord = defineLocal("communityRulesAccepted", false);

export function getPostPath(postId) {
  return `/posts/${encodeURIComponent(postId)}`;
}

/** The local record of the unsent `{anonymous, id, text}`. A new post has no `parentId`. */
export function getDraftRecord(parentId) {
  return defineLocal(`postDraft.${parentId ?? "new"}`, { anonymous: true, text: "" });
}

export async function submitPost(draft, parentId) {
  const accountId = currentAccountId();
  if (!draft.anonymous) {
    // The server copies its own displayName onto the post, so a queued rename must arrive first.
    const syncError = await sync();
    if (syncError) throw syncError;
    if (accountId !== currentAccountId()) throw new Error("accountId changed during sync");
  }
  await callServer("POST", "/posts", { ...draft, parentId });
  refreshQueries(OWN_POSTS_PATH);
  // A draft edited during the request has a new id, and is preserved.
  await saveLocal(
    getDraftRecord(parentId),
    (storedDraft) => (storedDraft.id === draft.id ? null : storedDraft),
    accountId,
  );
}

export async function deletePost(postId) {
  await callServer("DELETE", getPostPath(postId));
  await removePostFromCache(postId);
}

export function reportPost(postId, reason) {
  return callServer("POST", `${getPostPath(postId)}/report`, { reason });
}

export async function blockAuthor(postId) {
  await callServer("POST", `${getPostPath(postId)}/block`);
  await removePostFromCache(postId);
}

export async function deleteBlock(blockId) {
  await callServer("DELETE", `${BLOCKS_PATH}/${blockId}`);
  await removeListItem(BLOCKS_PATH, blockId);
  invalidateQueries("/posts");
}

// Only the server knows which other posts and reply counts changed with this one.
async function removePostFromCache(postId) {
  await removeListItem("/posts", postId);
  invalidateQueries("/posts");
}
