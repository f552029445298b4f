import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import fc from "fast-check";
import { newMember } from "../support/client.js";
import { createCluster } from "../support/cluster.js";
import { endingOf, openCoach } from "../support/coachSocket.js";
import { bytesArbitrary, createMutatedArbitrary } from "../support/invalidInput.js";
import { refuseWith, startModelServer } from "../support/modelServer.js";
import { assertNoPrivateDataLogged, PRIVATE_TEXT } from "../support/privateData.js";

const SEED = 2027;
const FRAME_COUNT = 500;

// Real model servers quote the prompt in their error responses.
const model = await startModelServer({ after }, (response, { messages }) =>
  refuseWith(500, { code: PRIVATE_TEXT, message: messages.at(-1).content })(response),
);
const { startServer } = await createCluster();
const server = await startServer({ MODEL_URL: model.url });
const member = await newMember(server.url);

test("an invalid frame gets an error frame or closes its own socket", async () => {
  const validFrame = { id: randomUUID(), text: PRIVATE_TEXT, type: "user" };
  const jsonArbitrary = createMutatedArbitrary(validFrame).map((frame) => JSON.stringify(frame));
  const frameArbitrary = fc.record({
    binary: fc.boolean(),
    payload: fc.oneof({ arbitrary: jsonArbitrary, weight: 4 }, bytesArbitrary),
  });
  const frames = fc.sample(frameArbitrary, { numRuns: FRAME_COUNT, seed: SEED });

  const results = new Set();
  let coach = await openCoach(member);
  for (const { binary, payload } of frames) {
    coach.socket.send(payload, { binary });
    const result = endingOf(await coach.readReply());
    results.add(result);
    if (result === "closed") coach = await openCoach(member);
  }

  // "unavailable" answers the mutations that are still valid, because the model server fails.
  assert.deepEqual(results, new Set(["closed", "invalid_input", "unavailable"]));
  assert.doesNotMatch(server.getOutput(), /A request failed/);
});

test("a model error that quotes the user's message is logged without it", async () => {
  const coach = await openCoach(member);
  await coach.ask(PRIVATE_TEXT);
  await server.sendSignal("SIGTERM");

  assert.match(server.getOutput(), /The model did not finish/);
  assertNoPrivateDataLogged(server, [member]);
});
