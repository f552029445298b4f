import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { measureProgress } from "../progress.js";
import { listQuitPeriods, listRuns, summarizeRuns } from "../runs.js";
import { DAY_MINUTES, DAY_MS } from "../time.js";

const ORIGIN = Date.parse("2027-01-01T09:00:00Z");
const dayOffset = fc.nat(400).map((quarterDays) => quarterDays / 4);
const attemptRanges = fc.array(fc.tuple(dayOffset, dayOffset).map(sortAscending), { maxLength: 5 });

function sortAscending(numbers) {
  return numbers.toSorted((first, second) => first - second);
}

function toTime(days) {
  return ORIGIN + days * DAY_MS;
}

function toIsoString(days) {
  return new Date(toTime(days)).toISOString();
}

function createPeriods(attempts, quitDay) {
  const rows = attempts.map(([start, end]) => ({
    endedAt: toIsoString(end),
    startedAt: toIsoString(start),
  }));
  return listQuitPeriods(rows, toIsoString(quitDay));
}

function summarizeHistory({ attempts = [], currentDay, quitDay = 0, slipDays = [] }) {
  const runs = listRuns(createPeriods(attempts, quitDay), sortAscending(slipDays).map(toTime));
  return summarizeRuns(runs, toTime(currentDay));
}

test("without slips the current run is the longest", () => {
  assert.deepEqual(summarizeHistory({ currentDay: 3.5 }), {
    longestEndedAt: null,
    longestMinutes: 3.5 * DAY_MINUTES,
    totalDays: 3,
  });
});

test("a slip ends the longest run without shortening it", () => {
  assert.deepEqual(summarizeHistory({ currentDay: 12, slipDays: [10] }), {
    longestEndedAt: toTime(10),
    longestMinutes: 10 * DAY_MINUTES,
    totalDays: 12,
  });
});

test("the current run becomes the longest when it equals an earlier one", () => {
  assert.equal(summarizeHistory({ currentDay: 20, slipDays: [10] }).longestEndedAt, null);
});

test("runs shorter than a day add nothing to totalDays", () => {
  assert.equal(summarizeHistory({ currentDay: 2, slipDays: [0.75, 1.5] }).totalDays, 0);
});

test("all totals are zero before the first quit date", () => {
  assert.deepEqual(summarizeHistory({ currentDay: 0, quitDay: 5 }), {
    longestEndedAt: null,
    longestMinutes: 0,
    totalDays: 0,
  });
});

test("a slip before the quit date splits no run", () => {
  assert.deepEqual(
    summarizeHistory({ currentDay: 4, slipDays: [-1] }),
    summarizeHistory({ currentDay: 4 }),
  );
});

test("an earlier attempt still counts while the new quit date is in the future", () => {
  assert.deepEqual(summarizeHistory({ attempts: [[0, 19]], currentDay: 20, quitDay: 25 }), {
    longestEndedAt: toTime(19),
    longestMinutes: 19 * DAY_MINUTES,
    totalDays: 19,
  });
});

test("the gap between two attempts is not counted", () => {
  assert.equal(summarizeHistory({ attempts: [[0, 5]], currentDay: 32, quitDay: 30 }).totalDays, 7);
});

test("a quit date moved back into an earlier attempt counts the overlap once", () => {
  assert.equal(summarizeHistory({ attempts: [[0, 10]], currentDay: 12, quitDay: 4 }).totalDays, 12);
});

test("quit periods are ordered, non-empty and disjoint", () => {
  const property = fc.property(attemptRanges, dayOffset, (attempts, quitDay) =>
    createPeriods(attempts, quitDay).every(
      ({ end, start }, index, periods) =>
        start < end && (index === 0 || periods[index - 1].end <= start),
    ),
  );
  fc.assert(property, { seed: 71 });
});

test("logging a slip now changes neither the longest duration nor totalDays", () => {
  const property = fc.property(
    attemptRanges,
    dayOffset,
    fc.array(dayOffset),
    (attempts, quitDay, slipDays) => {
      const history = { attempts, currentDay: 101, quitDay };
      const expected = summarizeHistory({ ...history, slipDays });
      const actual = summarizeHistory({ ...history, slipDays: [...slipDays, 101] });
      assert.equal(actual.longestMinutes, expected.longestMinutes);
      assert.equal(actual.totalDays, expected.totalDays);
    },
  );
  fc.assert(property, { seed: 72 });
});

test("the longest run equals the highest value that the timer has shown", () => {
  const property = fc.property(fc.array(dayOffset), (slipDays) => {
    const timerValues = [...slipDays, 101].map((day) => {
      const slipTimes = slipDays.filter((slipDay) => slipDay < day).map(toTime);
      return measureProgress(
        { costPerDay: 0, dailyUnits: 0, quitAt: ORIGIN, slipTimes },
        toTime(day),
      ).minutes;
    });
    assert.equal(
      summarizeHistory({ currentDay: 101, slipDays }).longestMinutes,
      Math.max(...timerValues),
    );
  });
  fc.assert(property, { seed: 73 });
});
