import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { findHardestTime, listCravings, tallyHours, tallyTriggers } from "../patterns.js";
import { MINUTE_MS } from "../time.js";

process.env.TZ = "Europe/Berlin";

function createCraving({ dayOffset, hour = 18, trigger = null }) {
  return { at: new Date(2027, 2, 24 + dayOffset, hour).getTime(), trigger };
}

function createCrisis({ outcome = "resisted", ...options }) {
  const { at, trigger } = createCraving(options);
  const endedAt = new Date(at + 3 * MINUTE_MS).toISOString();
  return { endedAt, outcome, startedAt: new Date(at).toISOString(), trigger };
}

function createDailyCrises(hours) {
  return hours.map((hour, dayOffset) => createCrisis({ dayOffset, hour }));
}

function tallyDailyTriggers(triggers) {
  return tallyTriggers(triggers.map((trigger, dayOffset) => createCraving({ dayOffset, trigger })));
}

test("a crisis and the slip that ended it are one craving", () => {
  const crisis = createCrisis({ dayOffset: 0, outcome: "slipped" });
  assert.equal(listCravings([crisis], [{ at: crisis.endedAt }]).length, 1);
});

test("a slip after a resisted crisis is a second craving", () => {
  const crisis = createCrisis({ dayOffset: 0 });
  assert.equal(listCravings([crisis], [{ at: crisis.endedAt }]).length, 2);
});

test("eight cravings at 18:00 local time are a pattern, across a clock change", () => {
  assert.deepEqual(findHardestTime(createDailyCrises(Array(8).fill(18)), []), { hour: 18 });
});

test("seven cravings are too few for a pattern", () => {
  assert.equal(findHardestTime(createDailyCrises(Array(7).fill(18)), []), null);
});

test("cravings on only two days are not a pattern", () => {
  const crises = [0, 0, 0, 0, 1, 1, 1, 1].map((dayOffset) => createCrisis({ dayOffset }));
  assert.equal(findHardestTime(crises, []), null);
});

test("cravings on both sides of midnight form one pattern", () => {
  assert.deepEqual(findHardestTime(createDailyCrises([23, 0, 0, 23, 0, 8, 12, 16]), []), {
    hour: 0,
  });
});

test("only the latest 60 cravings determine the hardest time", () => {
  const crises = createDailyCrises([...Array(100).fill(8), ...Array(60).fill(20)]);
  assert.deepEqual(findHardestTime(crises, []), { hour: 20 });
});

test("a trigger named in most of eight cravings is a pattern", () => {
  assert.equal(
    tallyDailyTriggers([...Array(6).fill("stress"), "coffee", "meals"]).leader,
    "stress",
  );
});

test("two equally frequent triggers are not a pattern", () => {
  assert.equal(
    tallyDailyTriggers([...Array(6).fill("stress"), ...Array(6).fill("coffee")]).leader,
    null,
  );
});

test("trigger counts are in descending order and omit cravings without a trigger", () => {
  assert.deepEqual(tallyDailyTriggers(["stress", null, "coffee", "coffee"]).counts, [
    { count: 2, name: "coffee" },
    { count: 1, name: "stress" },
  ]);
});

test("each craving is counted in its own hour", () => {
  const property = fc.property(fc.array(fc.nat(23)), (hours) => {
    const { counts } = tallyHours(hours.map((hour) => createCraving({ dayOffset: 0, hour })));
    const expected = Array.from(
      { length: 24 },
      (_, index) => hours.filter((hour) => hour === index).length,
    );
    assert.deepEqual(counts, expected);
  });
  fc.assert(property, { seed: 81 });
});

test("uniformly random waking hours give a pattern in under 5% of samples", () => {
  const wakingHour = fc.noBias(fc.integer({ max: 22, min: 7 }));
  for (const length of [8, 12, 20, 60]) {
    const samples = fc.sample(fc.array(wakingHour, { maxLength: length, minLength: length }), {
      numRuns: 300,
      seed: 82,
    });
    const falsePositives = samples.filter((hours) => findHardestTime(createDailyCrises(hours), []));
    assert.ok(
      falsePositives.length < 0.05 * samples.length,
      `length=${length}: ${falsePositives.length} false positives in ${samples.length} samples`,
    );
  }
});
