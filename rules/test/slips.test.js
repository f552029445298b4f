import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { getFreeMinutesBefore, getLocalTimestamp } from "../slips.js";
import { MINUTE_MS } from "../time.js";

process.env.TZ = "Europe/Berlin";

const QUIT_AT = Date.parse("2027-03-05T23:20:00Z");

for (const { day, description, expected, hour } of [
  { day: "2027-03-27", description: "in winter time", expected: "2027-03-27T11:30:00Z", hour: 12 },
  {
    day: "2027-03-28",
    description: "after a clock change",
    expected: "2027-03-28T10:30:00Z",
    hour: 12,
  },
  {
    day: "2027-03-28",
    description: "in the skipped hour",
    expected: "2027-03-28T01:30:00Z",
    hour: 2,
  },
]) {
  test(`a slip time ${description} converts to ${expected}`, () => {
    assert.equal(getLocalTimestamp(day, { hour, minute: 30 }), Date.parse(expected));
  });
}

test("a slip before the quit date has no free minutes before it", () => {
  const slipTime = QUIT_AT - MINUTE_MS;
  assert.equal(getFreeMinutesBefore(slipTime, { quitAt: QUIT_AT, slipTimes: [slipTime] }), 0);
});

test("the free minutes before each slip add up to the time from the quit date to the last", () => {
  const offsetsArbitrary = fc.uniqueArray(fc.nat(100_000), { minLength: 1 });
  fc.assert(
    fc.property(offsetsArbitrary, (minuteOffsets) => {
      const slipTimes = minuteOffsets.map((offset) => QUIT_AT + offset * MINUTE_MS);
      const totalMinutes = slipTimes
        .map((slipTime) => getFreeMinutesBefore(slipTime, { quitAt: QUIT_AT, slipTimes }))
        .reduce((total, minutes) => total + minutes);
      assert.equal(totalMinutes, Math.max(...minuteOffsets));
    }),
    { seed: 11 },
  );
});
