import { CRISIS_OUTCOMES, TRIGGERS } from "@leeward/rules/choices";
import { sql } from "drizzle-orm";
import { z } from "zod";
import { crisisSessions } from "../db/schema/index.js";
import { given, givenValues } from "../db/statements.js";
import { byId, id, oneToFive, period } from "../http/fields.js";
import { HISTORY } from "./kinds.js";
import { listRoute } from "./lists.js";
import { recordEraser, recordSaver } from "./revisions.js";

const PARTS = ["startedAt", "endedAt", "stepsReached", "outcome", "trigger"];

const crisis = period({
  id,
  outcome: z.enum(CRISIS_OUTCOMES),
  stepsReached: oneToFive,
  trigger: z.enum(TRIGGERS).nullable().default(null),
});

// A crisis is saved as abandoned while it runs. A late copy of such a save must not undo the
// answer, and no save revives a deleted crisis.
const outdated = sql`${crisisSessions.deletedAt} is not null
  or (${crisisSessions.outcome} <> 'abandoned' and ${crisisSessions.endedAt} > ${given("endedAt")})`;

const saveCrisis = recordSaver(HISTORY.crisisSessions, {
  onRepeat: Object.fromEntries(
    PARTS.map((part) => [
      part,
      sql`case when ${outdated} then ${crisisSessions[part]} else ${given(part)} end`,
    ]),
  ),
  values: givenValues(...PARTS),
});

export const crisisSessionRoutes = [
  listRoute("/crisis-sessions", HISTORY.crisisSessions),
  {
    method: "post",
    path: "/crisis-sessions",
    access: "signedIn",
    body: crisis,
    handle: saveCrisis,
  },
  {
    method: "delete",
    path: "/crisis-sessions/:id",
    access: "signedIn",
    params: byId,
    handle: recordEraser(HISTORY.crisisSessions),
  },
];
