import { once } from "node:events";
import { chartTriggers } from "@leeward/rules/score";

export const USUAL_REPLY = "One breath at a time.";

/** A model that records what it is given, and replies by whatever `script` a test sets. */
export function createScriptedModel() {
  const model = {
    async chartTriggers({ answers }) {
      return { summary: "Stress leads.", triggers: chartTriggers(answers) };
    },
    reset() {
      model.inputs = [];
      model.script = replyWith({ text: "One breath " }, { text: "at a time." });
    },
    streamReply({ signal, ...input }) {
      model.inputs.push(input);
      return model.script(signal);
    },
  };
  model.reset();
  return model;
}

/** A script of pieces to yield, errors to throw, and functions of the abort signal to wait for. */
export function replyWith(...steps) {
  return async function* play(signal) {
    for (const step of steps) {
      if (step instanceof Error) throw step;
      if (typeof step === "function") await step(signal);
      else yield step;
    }
  };
}

export async function untilStopped(signal) {
  if (!signal.aborted) await once(signal, "abort");
  signal.throwIfAborted();
}
