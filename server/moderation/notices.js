import { eq } from "drizzle-orm";
import { forgetDevice } from "../account/deviceTokens.js";
import { deviceTokens } from "../db/schema/index.js";
import { columnsOf } from "../db/statements.js";

const MY_POSTS_ROUTE = "/community?tab=mine";

// These show on a lock screen, so they quote neither the post nor the reason.
const NOTICES = {
  approved: {
    body: "Others can read it now. Thank you for sharing.",
    title: "Your post is published",
  },
  rejected: { body: "You can read why under My posts.", title: "Your post wasn't published" },
  removed: { body: "You can read why under My posts.", title: "Your post was taken down" },
};

/** Tells each of the author's devices of a post's new status. It logs failures and never rejects. */
export async function tellAuthor(authorId, status, { db, log, push }) {
  if (!push) return;

  async function tell(device) {
    const outcome = await push.send(device, { ...NOTICES[status], route: MY_POSTS_ROUTE });
    if (outcome === "dead") await forgetDevice(db, authorId, device.token);
  }

  function logFailure(error) {
    log.warn({ error }, "A notice could not be sent");
  }

  const devices = await db
    .select(columnsOf(deviceTokens, ["platform", "token"]))
    .from(deviceTokens)
    .where(eq(deviceTokens.userId, authorId))
    .catch(logFailure);
  for (const device of devices ?? []) tell(device).catch(logFailure);
}
