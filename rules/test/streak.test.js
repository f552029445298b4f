import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { localDayOf, shiftDay } from "../days.js";
import { countStreak, isCheckIn } from "../streak.js";

process.env.TZ = "Europe/Berlin";

test("a streak lasts through the next day and ends once that day has passed", () => {
  const checkIns = ["2027-01-04", "2027-01-05"];
  assert.equal(countStreak(checkIns.slice(0, 1), "2027-01-04"), 1);
  assert.equal(countStreak(checkIns, "2027-01-05"), 2);
  assert.equal(countStreak(checkIns, "2027-01-06"), 2);
  assert.equal(countStreak(checkIns, "2027-01-07"), 0);
});

test("a change of the clocks breaks no streak", () => {
  const days = ["2027-03-27T12:00+01:00", "2027-03-28T12:00+02:00", "2027-03-29T00:30+02:00"]
    .map(Date.parse)
    .map(localDayOf);
  assert.equal(countStreak(days, "2027-03-29"), 3);
});

test("a check-in dated tomorrow, after a flight west, ends no streak", () => {
  assert.equal(countStreak(["2027-01-04", "2027-01-05", "2027-01-06"], "2027-01-05"), 3);
});

test("a commitment or a lesson alone is no check-in", () => {
  assert.equal(isCheckIn({ committed: true, lessonId: "lesson-01", mood: null }), false);
  assert.equal(isCheckIn({ craving: 1, mood: 3 }), true);
});

test("order, repeats and days before a gap change nothing", () => {
  fc.assert(
    fc.property(fc.integer({ max: 400, min: 1 }), fc.array(fc.nat(300)), (length, older) => {
      const run = Array.from({ length }, (_, index) => shiftDay("2028-03-01", -index));
      const beforeGap = older.map((days) => shiftDay("2028-03-01", -length - 1 - days));
      assert.equal(countStreak([...beforeGap, ...run, ...run], "2028-03-01"), length);
    }),
    { seed: 2 },
  );
});
