import { daysBetween, shiftDay } from "./days.js";

export const MIN_TREND_CHECK_INS = 6;
export const RECENT_TREND_DAYS = 30;

const MAX_POINT_COUNT = 30;
const MIN_CHART_CHECK_INS = 2;
const MIN_SCORE_CHANGE = 0.5;

/**
 * Returns a `mood` and a `craving` series for `checkIns` (oldest first), or null for fewer than two.
 * A series has at most 30 `points`, each a mean `value` at a `position` from 0 to 1, and a
 * `direction`: "up", "down", "steady", or null below MIN_TREND_CHECK_INS scores.
 */
export function computeCheckInTrend(checkIns) {
  if (checkIns.length < MIN_CHART_CHECK_INS) return null;
  const firstDay = checkIns[0].date;
  const lastDay = checkIns.at(-1).date;
  const buckets = splitIntoBuckets(checkIns, firstDay, daysBetween(firstDay, lastDay) + 1);
  return {
    craving: computeSeries(buckets, "craving"),
    firstDay,
    lastDay,
    mood: computeSeries(buckets, "mood"),
  };
}

function splitIntoBuckets(checkIns, firstDay, dayCount) {
  const daysPerBucket = Math.ceil(dayCount / MAX_POINT_COUNT);
  const buckets = [];
  let endIndex = 0;
  for (let dayOffset = 0; dayOffset < dayCount; dayOffset += daysPerBucket) {
    const startIndex = endIndex;
    const endDay = shiftDay(firstDay, dayOffset + daysPerBucket);
    while (endIndex < checkIns.length && checkIns[endIndex].date < endDay) endIndex += 1;
    buckets.push(checkIns.slice(startIndex, endIndex));
  }
  return buckets;
}

function computeSeries(buckets, field) {
  const scoreBuckets = buckets.map((rows) =>
    rows.map((row) => row[field]).filter(Number.isInteger),
  );
  return {
    direction: getDirection(scoreBuckets.flat()),
    points: scoreBuckets.flatMap((scores, index) =>
      scores.length > 0
        ? [{ position: index / (buckets.length - 1), value: computeMean(scores) }]
        : [],
    ),
  };
}

// Compares the mean of the later half of `scores` with that of the earlier half.
function getDirection(scores) {
  if (scores.length < MIN_TREND_CHECK_INS) return null;
  const halfLength = Math.floor(scores.length / 2);
  const change =
    (computeSum(scores.slice(-halfLength)) - computeSum(scores.slice(0, halfLength))) / halfLength;
  if (Math.abs(change) < MIN_SCORE_CHANGE) return "steady";
  return change > 0 ? "up" : "down";
}

function computeMean(numbers) {
  return computeSum(numbers) / numbers.length;
}

function computeSum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
