import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { localDayOf, shiftDay } from "../days.js";
import { quitInstantOn, readDailyUnits, readPrice, suggestUsage } from "../quitSetup.js";
import { HOUR_MS, MINUTE_MS } from "../time.js";

process.env.TZ = "Europe/Berlin";

const NOW = Date.parse("2027-03-29T15:30:00+02:00");

test("today is this instant, and a later day starts at its local midnight", () => {
  assert.equal(quitInstantOn("2027-03-29", NOW), NOW);
  assert.equal(quitInstantOn("2027-04-02", NOW), Date.parse("2027-04-02T00:00:00+02:00"));
});

test("three days ago is 72 hours, also across a change of the clocks", () => {
  assert.equal(NOW - quitInstantOn("2027-03-26", NOW), 72 * HOUR_MS);
});

test("a quit always starts on the day that was picked", () => {
  fc.assert(
    fc.property(fc.nat(525_600), fc.integer({ max: 30, min: -400 }), (minutes, offset) => {
      const now = NOW + minutes * MINUTE_MS;
      const day = shiftDay(localDayOf(now), offset);
      assert.equal(localDayOf(quitInstantOn(day, now)), day);
    }),
    { numRuns: 1000, seed: 5 },
  );
});

test("the answers suggest a daily amount and cost", () => {
  const answers = { amount: "up_to_20", cost: "middle", products: "cigarette_vape" };
  assert.deepEqual(suggestUsage(answers, "EUR"), {
    costPerDay: 9.4,
    dailyUnits: 15,
    products: ["cigarette", "vape"],
  });
  assert.equal(suggestUsage(answers, "TRY").costPerDay, 94);
});

test("a typed amount or price gives its value or names its fault", () => {
  assert.deepEqual(readDailyUnits(" ٢٠ ", "en"), { value: 20 });
  assert.deepEqual(readDailyUnits("2,5", "de"), { fault: "notWhole" });
  assert.deepEqual(readDailyUnits("300", "en"), { fault: "unitsOutOfRange" });
  assert.deepEqual(readPrice("8,50", "de"), { value: 8.5 });
  assert.deepEqual(readPrice("lots", "en"), { fault: "notPrice" });
  assert.deepEqual(readPrice("99999999", "en"), { fault: "priceTooHigh" });
});
