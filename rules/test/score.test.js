import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { QUESTIONS } from "../questions.js";
import { bandOf, chartTriggers, isTestComplete, scoreTest } from "../score.js";

const anyAnswers = fc.record(
  Object.fromEntries(
    QUESTIONS.map(({ id, options }) => [
      id,
      fc.constantFrom(...options.map((option) => option.id)),
    ]),
  ),
);

function answersAt(position) {
  return Object.fromEntries(
    QUESTIONS.map(({ id, options }) => [
      id,
      options.toSorted((a, b) => (a.points ?? 0) - (b.points ?? 0)).at(position).id,
    ]),
  );
}

test("twelve questions span the scale from 0 to 100", () => {
  assert.equal(QUESTIONS.length, 12);
  assert.deepEqual(scoreTest(answersAt(0)), { band: "low", score: 0 });
  assert.deepEqual(scoreTest(answersAt(-1)), { band: "very_high", score: 100 });
});

test("bands change at 25, 50 and 75", () => {
  assert.equal(
    [24, 25, 49, 50, 74, 75].map(bandOf).join(),
    "low,moderate,moderate,high,high,very_high",
  );
});

test("a missing or unknown answer leaves the test unfinished", () => {
  assert.equal(isTestComplete(answersAt(0)), true);
  assert.equal(isTestComplete({ ...answersAt(0), night: "maybe" }), false);
  assert.equal(isTestComplete({}), false);
});

test("cost has no weight, and every chart has ordered bars within 0 to 1", () => {
  fc.assert(
    fc.property(anyAnswers, (answers) => {
      assert.deepEqual(scoreTest({ ...answers, cost: "highest" }), scoreTest(answers));
      const weights = chartTriggers(answers).map(({ weight }) => weight);
      assert.ok(weights.length >= 2 && weights[0] <= 1 && weights.at(-1) > 0);
      assert.deepEqual(
        weights,
        weights.toSorted((a, b) => b - a),
      );
    }),
    { numRuns: 500, seed: 6 },
  );
});
