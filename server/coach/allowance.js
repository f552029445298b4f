import { COACH_MESSAGES_PER_DAY } from "@leeward/rules/limits";
import { eq, gt, sql } from "drizzle-orm";
import { ownRow } from "../account/accounts.js";
import { coachStates, users } from "../db/schema/index.js";
import { columnsOf, given, prepared } from "../db/statements.js";

const dayFormats = new Map();

const selectState = prepared("select_coach_state", (db) =>
  db
    .select({
      ...columnsOf(coachStates, ["answering", "day", "leaseId", "timezone", "used"]),
      currentZone: users.timezone,
      leased: gt(coachStates.leasedUntil, sql`now()`),
    })
    .from(coachStates)
    .innerJoin(users, eq(users.id, coachStates.userId))
    .where(eq(coachStates.userId, given("userId"))),
);

/** The lease as it is stored, and today's count of messages as `allowance`. */
export async function readCoachState(db, userId) {
  const [row] = await selectState(db, { userId });
  const { currentZone, day, timezone, used, ...lease } = ownRow(row);
  return { ...lease, allowance: allowanceAt({ day, timezone, used }, currentZone, Date.now()) };
}

/**
 * The count starts again once its day is over both where it began and where the user is now, so a
 * change of time zone cannot end a day early or repeat one.
 */
export function allowanceAt(counted, currentZone, now) {
  const today = dayIn(currentZone, now);
  const isOver =
    !counted.day || (today > counted.day && dayIn(counted.timezone, now) > counted.day);
  return isOver ? { day: today, timezone: currentZone, used: 0 } : counted;
}

export function remainingOf(allowance) {
  return COACH_MESSAGES_PER_DAY - allowance.used;
}

function dayIn(zone, instant) {
  const timeZone = zone.toLowerCase();
  if (!dayFormats.has(timeZone)) {
    const format = { day: "2-digit", month: "2-digit", timeZone, year: "numeric" };
    dayFormats.set(timeZone, new Intl.DateTimeFormat("en-US", format));
  }
  const [month, day, year] = dayFormats.get(timeZone).format(instant).split("/");
  return `${year}-${month}-${day}`;
}
