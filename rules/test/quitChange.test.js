import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { getEndedAttempt } from "../quitChange.js";
import { DAY_MS } from "../time.js";

const NOW = Date.parse("2027-03-10T12:00:00Z");

function addDays(dayCount) {
  return NOW + dayCount * DAY_MS;
}

test("an attempt ends at a new quit date in the past", () => {
  const attempt = getEndedAttempt({ nextQuitAt: addDays(-3), quitAt: addDays(-10) }, NOW);
  assert.deepEqual(attempt, { endedAt: addDays(-3), startedAt: addDays(-10) });
});

test("an attempt ends now when the new quit date is in the future", () => {
  const attempt = getEndedAttempt({ nextQuitAt: addDays(5), quitAt: addDays(-10) }, NOW);
  assert.deepEqual(attempt, { endedAt: NOW, startedAt: addDays(-10) });
});

test("an attempt is recorded only if it started before both now and the new quit date", () => {
  const dayOffsets = fc.integer({ max: 30, min: -30 });
  fc.assert(
    fc.property(dayOffsets, dayOffsets, (nextOffset, currentOffset) => {
      const change = { nextQuitAt: addDays(nextOffset), quitAt: addDays(currentOffset) };
      const expected = currentOffset < 0 && currentOffset < nextOffset;
      assert.equal(getEndedAttempt(change, NOW) !== null, expected);
    }),
    { seed: 1 },
  );
});
