import { sql } from "drizzle-orm";
import { z } from "zod";
import { rituals } from "../db/schema/index.js";
import { given, givenValues } from "../db/statements.js";
import { day, id, oneToFive } from "../http/fields.js";
import { HISTORY } from "./kinds.js";
import { listRoute } from "./lists.js";
import { recordChanger, recordSaver } from "./revisions.js";

// A part that is left out, or null, keeps what the day already has.
const PARTS = {
  committed: z.boolean().nullable().default(null),
  craving: oneToFive.nullable().default(null),
  lessonId: z
    .string()
    .regex(/^[\w-]{1,40}$/, "must be a lesson's id")
    .nullable()
    .default(null),
  mood: oneToFive.nullable().default(null),
};

const mergeRitual = recordSaver(HISTORY.rituals, {
  onRepeat: Object.fromEntries(
    Object.keys(PARTS).map((part) => [part, sql`coalesce(${given(part)}, ${rituals[part]})`]),
  ),
  values: {
    ...givenValues("craving", "date", "lessonId", "mood"),
    committed: sql`coalesce(${given("committed")}, false)`,
  },
});

export const ritualRoutes = [
  listRoute("/rituals", HISTORY.rituals),
  {
    method: "post",
    path: "/rituals",
    access: "signedIn",
    body: z.object({ ...PARTS, date: day, id }),
    handle: mergeRitual,
  },
  {
    method: "delete",
    path: "/rituals/:date/check-in",
    access: "signedIn",
    params: z.object({ date: day }),
    handle: recordChanger("clear_check_in", HISTORY.rituals, { craving: null, mood: null }),
  },
];
