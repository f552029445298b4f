import assert from "node:assert/strict";
import { test } from "node:test";
import { BATCH_INTERVAL_MS, createDeltaBatcher } from "../coach/deltaBatcher.js";

function appendThreeTokens(context) {
  context.mock.timers.enable({ apis: ["setTimeout"] });
  const deltas = [];
  const batcher = createDeltaBatcher((text) => deltas.push(text));
  for (const token of ["One ", "slow ", "breath"]) batcher.appendText(token);
  return { batcher, deltas };
}

test("the first token is sent without delay", (context) => {
  const { deltas } = appendThreeTokens(context);
  assert.deepEqual(deltas, ["One "]);
});

test("the tokens of one interval are sent as one delta", (context) => {
  const { deltas } = appendThreeTokens(context);
  context.mock.timers.tick(BATCH_INTERVAL_MS);
  assert.deepEqual(deltas, ["One ", "slow breath"]);
});

test("flushText sends the pending text exactly once", (context) => {
  const { batcher, deltas } = appendThreeTokens(context);
  batcher.flushText();
  assert.deepEqual(deltas, ["One ", "slow breath"]);
  context.mock.timers.tick(BATCH_INTERVAL_MS);
  assert.equal(deltas.length, 2);
});
