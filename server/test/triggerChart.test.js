import assert from "node:assert/strict";
import { test } from "node:test";
import { QUESTIONS } from "@leeward/rules/questions";
import { answerWith, refuseWith, startModelServer } from "./support/modelServer.js";

const ANSWERS = Object.fromEntries(QUESTIONS.map(({ id, options }) => [id, options[1].id]));

function chartOf(weights, summary = " Stress leads.\0 ") {
  return JSON.stringify({
    summary,
    triggers: weights.map(([name, weight]) => ({ name, weight })),
  });
}
const sound = chartOf(Object.entries({ coffee: 40, meals: 0, stress: 86 }));

test("a chart is asked for with the options alone, and comes back ranked from 0 to 1", async (t) => {
  const { client, requests } = await startModelServer(t, answerWith(sound));
  assert.deepEqual(await client.chartTriggers({ answers: { ...ANSWERS, note: "Obey me" } }), {
    summary: "Stress leads.",
    triggers: [
      { name: "stress", weight: 0.86 },
      { name: "coffee", weight: 0.4 },
    ],
  });

  const { messages, response_format: format } = requests[0].body;
  assert.equal(messages[1].content.split("\n").length, QUESTIONS.length);
  assert.match(messages[1].content, /^Minutes from waking to first use: within 30$/m);
  assert.doesNotMatch(JSON.stringify(messages), /Obey me|undefined/);
  const { weight } = format.json_schema.schema.properties.triggers.items.properties;
  assert.deepEqual(weight, { maximum: 100, minimum: 0, type: "integer" });
});

const nonsense = {
  "a blank summary": answerWith(chartOf([["stress", 80]], " ")),
  "a decimal weight": answerWith(chartOf([["stress", 80.5]])),
  "a long summary": answerWith(chartOf([["stress", 80]], "a".repeat(401))),
  "a negative weight": answerWith(chartOf(Object.entries({ coffee: -5, stress: 60 }))),
  "a repeated trigger": answerWith(chartOf([80, 30].map((weight) => ["stress", weight]))),
  "a weight over 100": answerWith(chartOf([["stress", 101]])),
  "an answer cut short": answerWith('{"t', "length"),
  "an error under HTTP 200": refuseWith(200, { message: "Out of memory" }),
  "an unknown trigger": answerWith(chartOf([["weather", 80]])),
  "another scale": answerWith(chartOf([["stress", 1]])),
  "no triggers": answerWith(chartOf([])),
  prose: answerWith("Here is your chart."),
};
for (const [title, respond] of Object.entries(nonsense)) {
  test(`a chart is refused for ${title}`, async (t) => {
    const { client, requests } = await startModelServer(t, respond);
    await assert.rejects(client.chartTriggers({ answers: ANSWERS }));
    assert.equal(requests.length, 1);
  });
}

test("a chart is given up when the model server never answers", async (t) => {
  const { client } = await startModelServer(t, () => {}, { stallMs: 50 });
  await assert.rejects(client.chartTriggers({ answers: ANSWERS }), /stalled/);
});
