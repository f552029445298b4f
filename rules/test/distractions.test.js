import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIGGERS } from "../choices.js";
import { EXERCISES, sortExercises } from "../distractions.js";

const OPTIONS = { seed: 54321 };
const triggerArbitrary = fc.constantFrom(...TRIGGERS);
const weightsArbitrary = fc.uniqueArray(
  fc.record({ name: triggerArbitrary, weight: fc.nat(100).map((percent) => percent / 100) }),
  { selector: ({ name }) => name },
);

function getIds(exercises) {
  return exercises.map(({ id }) => id);
}

test("the wave exercise is first when no trigger is known", () => {
  assert.equal(sortExercises([], null)[0].id, "wave");
});

test("exercises descend by the weight of their triggers", () => {
  const weights = [
    { name: "boredom", weight: 0.4 },
    { name: "coffee", weight: 0.9 },
  ];
  const actual = getIds(sortExercises(weights, null)).slice(0, 4);
  assert.deepEqual(actual, ["water", "taste", "walk", "naming"]);
});

test("the first two exercises suit the selected trigger, whatever the weights", () => {
  fc.assert(
    fc.property(weightsArbitrary, triggerArbitrary, (weights, trigger) => {
      const [first, second] = sortExercises(weights, trigger);
      assert.ok(first.triggers.includes(trigger));
      assert.ok(second.triggers.includes(trigger));
    }),
    OPTIONS,
  );
});

test("sorting lists every exercise once", () => {
  fc.assert(
    fc.property(weightsArbitrary, fc.option(triggerArbitrary), (weights, trigger) => {
      assert.deepEqual(getIds(sortExercises(weights, trigger)).sort(), getIds(EXERCISES).sort());
    }),
    OPTIONS,
  );
});
