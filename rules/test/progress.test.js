import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { trackMilestones } from "../milestones.js";
import { measureProgress } from "../progress.js";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../time.js";

const QUIT_AT = Date.parse("2027-03-05T23:20:00Z");

function measure(elapsed, { slipDays = [], ...usage } = {}) {
  const slipTimes = slipDays.map((days) => QUIT_AT + days * DAY_MS);
  const quit = { costPerDay: 60, dailyUnits: 20, quitAt: QUIT_AT, slipTimes, ...usage };
  return measureProgress(quit, QUIT_AT + elapsed);
}

function unlockedAfter(minutes) {
  return trackMilestones(minutes)
    .filter(({ unlocked }) => unlocked)
    .map(({ id }) => id);
}

test("a day is 24 hours, not a change of date", () => {
  assert.deepEqual(
    [0, DAY_MS - MINUTE_MS, DAY_MS].map((elapsed) => measure(elapsed).days),
    [0, 0, 1],
  );
  const nextMorning = measure(Date.parse("2027-03-06T09:00:00Z") - QUIT_AT);
  assert.deepEqual([nextMorning.minutes, nextMorning.days], [580, 0]);
});

test("the ring fills over 24 hours and starts again", () => {
  assert.deepEqual(
    [0, 6, 24, 36].map((hours) => measure(hours * HOUR_MS).ringFill),
    [0, 0.25, 0, 0.5],
  );
});

test("before the quit date there is only a countdown", () => {
  const { countdownMinutes, lifeMinutes, minutes, money, ringFill } = measure(-90 * MINUTE_MS);
  assert.deepEqual([countdownMinutes, lifeMinutes, minutes, money, ringFill], [90, 0, 0, 0, 0]);
});

test("money runs from the quit date, less a tenth for each slip since", () => {
  assert.equal(measure(3 * DAY_MS + 59_000).money, 180);
  assert.equal(measure(10 * DAY_MS, { slipDays: [5, 8] }).money, 480);
  assert.equal(measure(10 * DAY_MS, { slipDays: [-1] }).money, 600);
  assert.equal(measure(115 * DAY_MS, { costPerDay: 10 }).money, 1150);
  assert.equal(measure(10 * DAY_MS, { slipDays: Array(12).fill(1) }).money, 0);
});

test("life gained follows the timer, with fractions", () => {
  assert.equal(measure(3 * DAY_MS).lifeMinutes, 660);
  assert.equal(measure(1.5 * DAY_MS, { dailyUnits: 25 }).lifeMinutes, 412.5);
  assert.equal(measure(8 * DAY_MS, { slipDays: [5] }).lifeMinutes, 660);
});

test("the timer runs from the latest slip, not the last one logged", () => {
  assert.equal(measure(10 * DAY_MS, { slipDays: [7] }).minutes, 4320);
  assert.equal(measure(10 * DAY_MS, { slipDays: [7, 4] }).minutes, 4320);
});

test("milestones unlock at their minute, and a slip locks them again", () => {
  const { minutes } = measure(5 * DAY_MS + 9 * HOUR_MS, { slipDays: [5] });
  assert.equal(minutes, 540);
  assert.deepEqual(unlockedAfter(minutes), ["20m", "8h"]);
  assert.equal(unlockedAfter(4319).at(-1), "48h");
  assert.equal(unlockedAfter(4320).at(-1), "72h");
  assert.equal(unlockedAfter(115 * 1440).at(-1), "3mo");
});

test("no figure is negative, none falls as time passes, and a slip raises none", () => {
  const days = fc.integer({ max: 2000, min: -40 });
  const wait = fc.nat(DAY_MS);
  fc.assert(
    fc.property(days, fc.array(days), days, wait, (day, slipDays, another, extra) => {
      const now = measure(day * DAY_MS, { slipDays });
      const later = measure(day * DAY_MS + extra, { slipDays });
      const slipped = measure(day * DAY_MS, { slipDays: [another, ...slipDays] });
      for (const figure of ["minutes", "days", "money", "lifeMinutes"]) {
        assert.ok(0 <= slipped[figure] && slipped[figure] <= now[figure]);
        assert.ok(now[figure] <= later[figure]);
      }
      assert.ok(later.ringFill >= 0 && later.ringFill < 1);
    }),
    { seed: 1 },
  );
});
