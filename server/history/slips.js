import { TEXT_LIMITS } from "@leeward/rules/limits";
import { DAY_MS } from "@leeward/rules/time";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { profiles } from "../db/schema/index.js";
import { fromNow, given, givenValues } from "../db/statements.js";
import { byId, id, nullableText, openEndedInstant } from "../http/fields.js";
import { HISTORY } from "./kinds.js";
import { listRoute } from "./lists.js";
import { recordChanger, recordEraser, recordSaver } from "./revisions.js";

const MAX_CLOCK_SKEW_MS = DAY_MS;

const note = nullableText(TEXT_LIMITS.slipNote);

// A phone's clock can run ahead, so a future `at` is clamped to now. That clock may also have put
// `quitAt` in the future, and a slip clamped to before `quitAt` would no longer count.
const skewedQuitAt = sql`(select ${profiles.quitAt} from ${profiles}
  where ${profiles.userId} = ${given("userId")}
    and ${profiles.quitAt} <= least(${given("at")}, ${fromNow(MAX_CLOCK_SKEW_MS)}))`;
const clampedAt = sql`least(${given("at")},
  greatest(date_trunc('milliseconds', now()), ${skewedQuitAt}))`;

export const slipRoutes = [
  listRoute("/slips", HISTORY.slips),
  {
    method: "post",
    path: "/slips",
    access: "signedIn",
    body: z.object({ at: openEndedInstant, id, note: note.default(null) }),
    handle: recordSaver(HISTORY.slips, { values: { at: clampedAt, note: given("note") } }),
  },
  {
    method: "put",
    path: "/slips/:id",
    access: "signedIn",
    params: byId,
    body: z.object({ note }),
    handle: recordChanger("change_slip_note", HISTORY.slips, givenValues("note")),
  },
  {
    method: "delete",
    path: "/slips/:id",
    access: "signedIn",
    params: byId,
    handle: recordEraser(HISTORY.slips),
  },
];
