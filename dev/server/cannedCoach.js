import { setTimeout as pause } from "node:timers/promises";
import { chartTriggers } from "@leeward/rules/score";
import { CONCERNED_REPLY, chooseReply } from "./cannedReplies.js";
import { TRIGGER_ADVICE } from "./cannedTriggers.js";

const WORD_PAUSE_MS = 25;

/** Stands in for a model server, with the interface of server/model/modelClient.js. */
export function createCannedCoach() {
  return {
    async chartTriggers({ answers }) {
      const triggers = chartTriggers(answers);
      const [first, second] = triggers.map(({ name }) => TRIGGER_ADVICE[name]);
      const summary = `Your strongest pull comes from ${first.cue}, followed by ${second.cue}. A good first step is to ${first.step}.`;
      return { summary, triggers };
    },

    async *streamReply({ context, messages, signal }) {
      const reply = chooseReply(context, messages);
      if (reply === CONCERNED_REPLY) yield { crisis: "self_harm" };
      for (const text of reply.match(/\s*\S+/g)) {
        await pause(WORD_PAUSE_MS, undefined, { signal });
        yield { text };
      }
    },
  };
}
