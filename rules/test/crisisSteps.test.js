import assert from "node:assert/strict";
import { test } from "node:test";
import { getAdjacentSteps, getStepNumber } from "../crisisSteps.js";

/** Lists the steps from `firstStep`, following `direction` ("nextStep" or "previousStep"). */
function listSteps(firstStep, direction, hasMessage) {
  const steps = [];
  for (let step = firstStep; step; step = getAdjacentSteps(step, hasMessage)[direction]) {
    steps.push(step);
  }
  return steps;
}

test("Next visits the five steps in order", () => {
  const expected = ["breathing", "message", "distractions", "coach", "helplines"];
  assert.deepEqual(listSteps("breathing", "nextStep", true), expected);
});

test("Next skips step 2 without a message", () => {
  assert.deepEqual(listSteps("breathing", "nextStep", false).map(getStepNumber), [1, 3, 4, 5]);
});

test("Back skips step 2 without a message", () => {
  assert.deepEqual(listSteps("helplines", "previousStep", false).map(getStepNumber), [5, 4, 3, 1]);
});

test("the message step can be left after its message becomes unavailable", () => {
  const expected = { nextStep: "distractions", previousStep: "breathing" };
  assert.deepEqual(getAdjacentSteps("message", false), expected);
});
