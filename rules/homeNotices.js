import { daysBetween } from "./days.js";
import { MILESTONES } from "./milestones.js";
import { DAY_MS } from "./time.js";

const ABSENCE_DAY_COUNT = 3;
const REPEATED_SLIP_COUNT = 3;
const REPEATED_SLIP_WINDOW_MS = 7 * DAY_MS;

/**
 * Returns the latest milestone reached after `baseline`, the `{minutes, since}` last stored on this
 * device. Null if `since` has changed, so a back-dated quit or a deleted slip announces nothing.
 */
export function findNewMilestone(baseline, { minutes, since }) {
  if (baseline.since !== since) return null;
  const latest = MILESTONES.findLast(({ offsetMinutes }) => offsetMinutes <= minutes);
  return latest && latest.offsetMinutes > baseline.minutes ? latest : null;
}

/** True if the three days before `today` had no visit on this device and no ritual on any. */
export function isReturningAfterAbsence(lastVisitDay, rituals, today) {
  if (!lastVisitDay) return false;
  const lastRitualDay = rituals.findLast(({ date }) => date < today)?.date ?? lastVisitDay;
  return [lastVisitDay, lastRitualDay].every((day) => daysBetween(day, today) > ABSENCE_DAY_COUNT);
}

/** True if three of `slips` (oldest first) are later than `afterTime` and at most a week old. */
export function hasRepeatedSlips(slips, afterTime, now) {
  if (slips.length < REPEATED_SLIP_COUNT) return false;
  const oldestTime = Date.parse(slips.at(-REPEATED_SLIP_COUNT).at);
  return oldestTime > afterTime && oldestTime >= now - REPEATED_SLIP_WINDOW_MS;
}
