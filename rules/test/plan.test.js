import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { TRIGGERS } from "../choices.js";
import { EMPTY_PLAN, listPlannedTriggers, mergePlan } from "../plan.js";

const CHART_TRIGGERS = ["coffee", "stress", "meals", "boredom"].map((name) => ({ name }));

test("the three strongest triggers are planned, in chart order", () => {
  assert.deepEqual(listPlannedTriggers(CHART_TRIGGERS, { stress: "walk" }), [
    "coffee",
    "stress",
    "meals",
  ]);
});

test("a saved plan stays listed when its trigger is not on the chart", () => {
  assert.equal(listPlannedTriggers(CHART_TRIGGERS, { alcohol: "order water" }).at(-1), "alcohol");
});

test("a removed plan is not listed", () => {
  assert.deepEqual(listPlannedTriggers([], { alcohol: null }), []);
});

test("checklist changes merge by step", () => {
  const changes = [{ checklist: { clearOut: true } }, { checklist: { record: true } }];
  assert.deepEqual(changes.reduce(mergePlan, EMPTY_PLAN).checklist, {
    clearOut: true,
    record: true,
  });
});

test("if-then changes to different triggers all survive a merge, in any order", () => {
  const property = fc.property(fc.shuffledSubarray(TRIGGERS), (triggers) => {
    const changes = triggers.map((trigger) => ({ ifThen: { [trigger]: "walk" } }));
    const { ifThen } = changes.reduce(mergePlan, EMPTY_PLAN);
    assert.deepEqual(listPlannedTriggers([], ifThen).sort(), triggers.toSorted());
  });
  fc.assert(property, { seed: 80 });
});
