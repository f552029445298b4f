import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { findNewMilestone, hasRepeatedSlips, isReturningAfterAbsence } from "../homeNotices.js";
import { trackMilestones } from "../milestones.js";
import { DAY_MINUTES, DAY_MS } from "../time.js";

const NOW = Date.parse("2027-01-20T12:00:00Z");
const TODAY = "2027-01-20";

function findMilestoneId(baselineMinutes, minutes) {
  return findNewMilestone({ minutes: baselineMinutes, since: 1 }, { minutes, since: 1 })?.id;
}

function createSlips(agesInDays) {
  return agesInDays.map((age) => ({ at: new Date(NOW - age * DAY_MS).toISOString() }));
}

test("a milestone is new from its exact minute", () => {
  assert.deepEqual([findMilestoneId(0, 19), findMilestoneId(0, 20)], [undefined, "20m"]);
});

test("a dismissed milestone is not new again", () => {
  assert.equal(findMilestoneId(20, 479), undefined);
});

test("only the latest of several new milestones is returned", () => {
  assert.equal(findMilestoneId(0, 4 * DAY_MINUTES), "72h");
});

test("a back-dated quit has no new milestone", () => {
  const progress = { minutes: 115 * DAY_MINUTES, since: NOW - 115 * DAY_MS };
  assert.equal(findNewMilestone({ minutes: 0, since: NOW }, progress), null);
});

test("the new milestone is the last one that the timeline unlocked after the baseline", () => {
  const duration = fc.oneof(fc.nat(3 * DAY_MINUTES), fc.nat(200 * DAY_MINUTES));
  const property = fc.property(duration, duration, (baselineMinutes, elapsedMinutes) => {
    const minutes = baselineMinutes + elapsedMinutes;
    const baselineStates = trackMilestones(baselineMinutes);
    const expected = trackMilestones(minutes).findLast(
      ({ unlocked }, index) => unlocked && !baselineStates[index].unlocked,
    );
    assert.equal(findMilestoneId(baselineMinutes, minutes), expected?.id);
  });
  fc.assert(property, { seed: 79 });
});

for (const [description, lastVisitDay, ritualDays, expected] of [
  ["three days without a visit are an absence", "2027-01-16", [], true],
  ["two days without a visit are not an absence", "2027-01-17", [], false],
  ["the first visit on a device is not a return", null, [], false],
  ["a recent ritual on another device rules out an absence", "2027-01-10", ["2027-01-19"], false],
  ["today's ritual does not rule out an absence", "2027-01-10", [TODAY], true],
]) {
  test(description, () => {
    const rituals = ritualDays.map((date) => ({ date }));
    assert.equal(isReturningAfterAbsence(lastVisitDay, rituals, TODAY), expected);
  });
}

for (const [description, agesInDays, expected] of [
  ["three slips within a week are repeated slips", [7, 3, 0], true],
  ["two slips are not repeated slips", [1, 0], false],
  ["three slips over eight days are not repeated slips", [8, 3, 0], false],
]) {
  test(description, () => {
    assert.equal(hasRepeatedSlips(createSlips(agesInDays), 0, NOW), expected);
  });
}

test("slips up to afterTime do not count as repeated slips", () => {
  assert.equal(hasRepeatedSlips(createSlips([3, 2, 1, 0]), NOW - 2 * DAY_MS, NOW), false);
});
