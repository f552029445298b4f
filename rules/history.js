import { localDayOf, localMidnightOf, shiftDay } from "./days.js";
import { isCheckIn } from "./streak.js";
import { DAY_MS } from "./time.js";

// A `history` is `{crisisSessions, quitPeriods, rituals, slips}`, each sorted oldest first.

const REVIEW_DAY_COUNT = 7;

export function findLongestStreak(rituals) {
  let longestLength = 0;
  let currentLength = 0;
  let previousTime = -Infinity;
  for (const { date } of rituals.filter(isCheckIn)) {
    const time = Date.parse(date);
    currentLength = time - previousTime === DAY_MS ? currentLength + 1 : 1;
    longestLength = Math.max(longestLength, currentLength);
    previousTime = time;
  }
  return longestLength;
}

export function countResisted(crisisSessions) {
  return crisisSessions.filter(({ outcome }) => outcome === "resisted").length;
}

export function findEarliestDay({ crisisSessions, quitPeriods, rituals, slips }, today) {
  const earliestTimes = [
    quitPeriods[0].start,
    crisisSessions[0]?.startedAt,
    rituals[0]?.date,
    slips[0]?.at,
  ];
  return [today, ...earliestTimes.filter(Boolean).map(localDayOf)].sort()[0];
}

/**
 * Returns the entries of the local `day` and its `status`: "slip", "quitDay" (a quit period starts
 * after its midnight), "free", "inProgress" (today, free so far) or "untracked".
 */
export function summarizeDay(history, day, today) {
  const nextDay = shiftDay(day, 1);
  const dayStart = localMidnightOf(day);
  const dayEnd = localMidnightOf(nextDay);
  const isoRange = [dayStart, dayEnd].map((time) => new Date(time).toISOString());
  const slips = sliceRange(history.slips, "at", isoRange);
  const period = history.quitPeriods.find(({ end, start }) => start < dayEnd && end >= dayEnd);

  function getStatus() {
    if (slips.length > 0) return "slip";
    if (!period || day > today) return "untracked";
    if (period.start > dayStart) return "quitDay";
    return day === today ? "inProgress" : "free";
  }

  return {
    checkIn: sliceRange(history.rituals, "date", [day, nextDay]).find(isCheckIn) ?? null,
    crisisSessions: sliceRange(history.crisisSessions, "startedAt", isoRange),
    day,
    slips,
    status: getStatus(),
  };
}

/** Counts over the seven days that end `today`. Untracked days are neither slips nor slip-free. */
export function summarizeWeek(history, today) {
  const days = Array.from({ length: REVIEW_DAY_COUNT }, (_, index) =>
    summarizeDay(history, shiftDay(today, -index), today),
  );
  const trackedDays = days.filter(({ status }) => status !== "untracked");

  return {
    checkInCount: days.filter(({ checkIn }) => checkIn).length,
    resistedCount: countResisted(days.flatMap(({ crisisSessions }) => crisisSessions)),
    slipFreeDayCount: trackedDays.filter(({ status }) => status !== "slip").length,
    trackedDayCount: trackedDays.length,
  };
}

// ISO timestamps and dates sort as strings, so a binary search needs no date parsing.
function sliceRange(rows, field, [start, end]) {
  return rows.slice(findLowerBound(rows, field, start), findLowerBound(rows, field, end));
}

function findLowerBound(rows, field, value) {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (rows[middle][field] < value) low = middle + 1;
    else high = middle;
  }
  return low;
}
