import { after } from "node:test";
import { DONE, finish, say, startModelServer, writeEvents } from "./modelServer.js";

export const STALLING_MESSAGE = "Take your time";
export const PARTIAL_REPLY = "Let's see.";

/** A model server that stalls after PARTIAL_REPLY for STALLING_MESSAGE, and completes any other. */
export function startStallingModel() {
  return startModelServer({ after }, (response, { messages }) => {
    const shouldStall = messages.at(-1).content.endsWith(STALLING_MESSAGE);
    if (shouldStall) writeEvents(response, say(PARTIAL_REPLY));
    else writeEvents(response, say("One breath."), finish("stop"), DONE).end();
  });
}
