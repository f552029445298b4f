import { invalidateQueries, removeListItem } from "./queries";
import { callServer } from "./server";

export const BARS_PATH = "/mod/bars";
export const QUEUE_PATH = "/mod/queue";

/** True if the post was decided, reported or deleted after the moderator loaded it. */
export function isStaleItemError(error) {
  return error.code === "conflict" || error.code === "not_found";
}

export async function submitDecision({ id: postId, version }, decision, reason) {
  try {
    await callServer("POST", QUEUE_PATH, { decision, postId, reason, version });
  } catch (error) {
    if (isStaleItemError(error)) await invalidateQueries(QUEUE_PATH);
    throw error;
  }
  await removeListItem(QUEUE_PATH, postId);
}

export async function barAuthor(postId) {
  await callServer("POST", BARS_PATH, { postId });
  await invalidateQueries("/mod");
}

export async function deleteBar(barId) {
  await callServer("DELETE", `${BARS_PATH}/${barId}`);
  await invalidateQueries("/mod");
}
