import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { computeCheckInTrend } from "../checkInTrend.js";
import { shiftDay } from "../days.js";

const score = fc.integer({ max: 5, min: 1 });

function createCheckIn(mood, dayOffset) {
  return { craving: 3, date: shiftDay("2027-01-01", dayOffset), mood };
}

function computeMoodSeries(dailyMoods) {
  return computeCheckInTrend(dailyMoods.map(createCheckIn)).mood;
}

test("one check-in gives no trend", () => {
  assert.equal(computeCheckInTrend([createCheckIn(3, 0)]), null);
});

for (const [moods, expected] of [
  [[1, 2, 3, 4, 5], null],
  [[2, 2, 2, 3, 3, 3], "up"],
  [[4, 4, 4, 3, 3, 4], "down"],
  [[3, 3, 3, 3, 3, 4], "steady"],
]) {
  test(`the scores ${moods.join(", ")} have the direction ${expected}`, () => {
    assert.equal(computeMoodSeries(moods).direction, expected);
  });
}

test("mood and craving have independent directions", () => {
  const { craving, mood } = computeCheckInTrend([1, 1, 1, 5, 5, 5].map(createCheckIn));
  assert.deepEqual([craving.direction, mood.direction], ["steady", "up"]);
});

test("points are positioned by date, so missed days leave a gap", () => {
  const { mood } = computeCheckInTrend([
    createCheckIn(1, 0),
    createCheckIn(2, 1),
    createCheckIn(5, 4),
  ]);
  assert.deepEqual(mood.points, [
    { position: 0, value: 1 },
    { position: 0.25, value: 2 },
    { position: 1, value: 5 },
  ]);
});

test("a missing score is skipped, not plotted as zero", () => {
  assert.deepEqual(
    computeMoodSeries([2, null, 4]).points.map(({ value }) => value),
    [2, 4],
  );
});

test("60 days are averaged in pairs", () => {
  const moods = Array.from({ length: 60 }, (_, index) => 1 + (index % 2));
  assert.deepEqual(
    computeMoodSeries(moods).points.map(({ value }) => value),
    Array(30).fill(1.5),
  );
});

test("any history gives at most 30 points that span the chart and stay on the scale", () => {
  const dayOffsets = fc.uniqueArray(fc.nat(1825), { maxLength: 200, minLength: 2, size: "max" });
  const property = fc.property(dayOffsets, (offsets) => {
    const checkIns = offsets
      .toSorted((first, second) => first - second)
      .map((offset) => createCheckIn(1 + (offset % 5), offset));
    const { points } = computeCheckInTrend(checkIns).mood;
    assert.ok(points.length <= 30);
    assert.deepEqual([points[0].position, points.at(-1).position], [0, 1]);
    assert.ok(points.every(({ value }) => value >= 1 && value <= 5));
  });
  fc.assert(property, { seed: 77 });
});

test("reversing the scores reverses the direction", () => {
  const opposites = { down: "up", steady: "steady", up: "down" };
  const property = fc.property(fc.array(score, { minLength: 6 }), (moods) => {
    const expected = opposites[computeMoodSeries(moods).direction];
    assert.equal(computeMoodSeries(moods.toReversed()).direction, expected);
  });
  fc.assert(property, { seed: 78 });
});
