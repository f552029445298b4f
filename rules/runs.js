import { DAY_MS, MINUTE_MS } from "./time.js";

/**
 * Returns the earlier `attempts` and the current quit as disjoint `{start, end}` periods in epoch
 * milliseconds, oldest first. The last `end` is Infinity. Where two overlap, the newer one wins.
 */
export function listQuitPeriods(attempts, quitAt) {
  const periods = [{ end: Infinity, start: Date.parse(quitAt) }];
  const attemptsNewestFirst = attempts
    .map(({ endedAt, startedAt }) => ({ end: Date.parse(endedAt), start: Date.parse(startedAt) }))
    .sort((first, second) => second.end - first.end);
  for (const { end, start } of attemptsNewestFirst) {
    const clampedEnd = Math.min(end, periods[0].start);
    if (start < clampedEnd) periods.unshift({ end: clampedEnd, start });
  }
  return periods;
}

/** Splits `quitPeriods` at each of the ascending `slipTimes` into slip-free `{start, end}` runs. */
export function listRuns(quitPeriods, slipTimes) {
  return quitPeriods.flatMap(({ end, start }) => {
    const runStarts = [start, ...slipTimes.filter((time) => time > start && time < end)];
    return runStarts.map((runStart, index) => ({
      end: runStarts[index + 1] ?? end,
      start: runStart,
    }));
  });
}

/**
 * `totalDays` is the sum of each run's whole days, as the ring counted them. `longestEndedAt` is
 * null when the current run is the longest.
 */
export function summarizeRuns(runs, now) {
  const durations = runs.map(({ end, start }) => Math.max(0, Math.min(end, now) - start));
  const longestDuration = durations.reduce((longest, duration) => Math.max(longest, duration));
  const { end } = runs[durations.lastIndexOf(longestDuration)];
  return {
    longestEndedAt: end === Infinity ? null : end,
    longestMinutes: Math.floor(longestDuration / MINUTE_MS),
    totalDays: durations.reduce((total, duration) => total + Math.floor(duration / DAY_MS), 0),
  };
}
