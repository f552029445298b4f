import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { measureProgress } from "../progress.js";
import { measureSavingsGoal } from "../savingsGoal.js";
import { DAY_MS, MINUTE_MS } from "../time.js";

const QUIT_AT = Date.parse("2027-01-01T09:00:00Z");

function measureGoal({
  costPerDay = 60,
  now = QUIT_AT + 10 * DAY_MS,
  price = 1200,
  slipCount = 0,
}) {
  const slipTimes = Array(slipCount).fill(QUIT_AT);
  const quit = { costPerDay, dailyUnits: 20, quitAt: QUIT_AT, slipTimes };
  return measureSavingsGoal(price, quit, measureProgress(quit, now));
}

test("1,200 at 60 a day is half saved on day 10 and due on day 20", () => {
  assert.deepEqual(measureGoal({}), {
    estimatedAt: QUIT_AT + 20 * DAY_MS,
    fill: 0.5,
    isReached: false,
  });
});

test("two slips move the estimate from day 20 to day 25", () => {
  assert.equal(measureGoal({ slipCount: 2 }).estimatedAt, QUIT_AT + 25 * DAY_MS);
});

test("before the quit date the estimate counts from that date", () => {
  assert.equal(measureGoal({ now: QUIT_AT - DAY_MS }).estimatedAt, QUIT_AT + 20 * DAY_MS);
});

test("fill does not exceed 1", () => {
  assert.equal(measureGoal({ price: 100 }).fill, 1);
});

for (const [description, input] of [
  ["after ten slips", { slipCount: 10 }],
  ["at a cost of zero", { costPerDay: 0 }],
  ["more than fifty years ahead", { price: 10_000_000_000 }],
]) {
  test(`there is no estimate ${description}`, () => {
    assert.equal(measureGoal(input).estimatedAt, null);
  });
}

test("without further slips the goal is reached within a minute of the estimate", () => {
  const inputs = fc.record({
    costPerDay: fc.integer({ max: 9999, min: 300 }).map((cents) => cents / 100),
    price: fc.integer({ max: 5000, min: 1 }),
    slipCount: fc.nat(9),
  });
  const property = fc.property(inputs, (input) => {
    const { estimatedAt } = measureGoal(input);
    assert.equal(measureGoal({ ...input, now: estimatedAt - MINUTE_MS }).isReached, false);
    assert.equal(measureGoal({ ...input, now: estimatedAt + MINUTE_MS }).isReached, true);
  });
  fc.assert(property, { seed: 76 });
});
