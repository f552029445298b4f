import { sql } from "drizzle-orm";
import { deletionRoutes } from "./account/deletion.js";
import { deviceTokenRoutes } from "./account/deviceTokens.js";
import { entitlementRoutes } from "./account/entitlement.js";
import { exportRoutes } from "./account/export.js";
import { planRoutes } from "./account/plan.js";
import { profileRoutes } from "./account/profile.js";
import { emailCodeRoutes } from "./auth/emailCodes.js";
import { passkeyRoutes } from "./auth/passkeys.js";
import { signOutRoutes } from "./auth/signOut.js";
import { wellKnownRoutes } from "./auth/wellKnown.js";
import { coachHistoryRoutes } from "./coach/history.js";
import { blockRoutes } from "./community/blocks.js";
import { readingRoutes } from "./community/reading.js";
import { reportRoutes } from "./community/reports.js";
import { writingRoutes } from "./community/writing.js";
import { attemptRoutes } from "./history/attempts.js";
import { crisisSessionRoutes } from "./history/crisisSessions.js";
import { ritualRoutes } from "./history/rituals.js";
import { slipRoutes } from "./history/slips.js";
import { syncRoutes } from "./history/sync.js";
import { testResultRoutes } from "./history/testResults.js";
import { barRoutes } from "./moderation/bars.js";
import { decisionRoutes } from "./moderation/decisions.js";
import { queueRoutes } from "./moderation/queue.js";

/** Every HTTP route. Express tries them in order, so the busiest come first. */
export const ROUTES = [
  ...syncRoutes,
  ...ritualRoutes,
  ...readingRoutes,
  ...crisisSessionRoutes,
  ...slipRoutes,
  ...attemptRoutes,
  ...testResultRoutes,
  ...profileRoutes,
  ...planRoutes,
  ...coachHistoryRoutes,
  ...writingRoutes,
  ...reportRoutes,
  ...blockRoutes,
  ...queueRoutes,
  ...decisionRoutes,
  ...barRoutes,
  ...entitlementRoutes,
  ...deviceTokenRoutes,
  ...emailCodeRoutes,
  ...passkeyRoutes,
  ...signOutRoutes,
  ...wellKnownRoutes,
  ...exportRoutes,
  ...deletionRoutes,
  { method: "get", path: "/health", access: "public", handle: checkHealth },
];

async function checkHealth(input, { db }) {
  await db.execute(sql`select 1`);
  return { status: "ok" };
}
