import { SECOND_MS } from "@leeward/rules/time";
import { createChatCompletions } from "./chatCompletions.js";
import { buildCoachPrompt } from "./coachPrompt.js";
import { readHelplineMarkers } from "./helplineMarker.js";
import { buildChartRequest, readChart } from "./triggerChart.js";

const STALL_MS = 30 * SECOND_MS;
const REPLY_SAMPLING = { max_tokens: 600, temperature: 0.6 };

/** The coach and the trigger chart, on a model server that the operator runs. */
export function createModelClient({ url, name, apiKey, stallMs = STALL_MS }) {
  const completions = createChatCompletions({ apiKey, name, stallMs, url });

  // Only the model server knows its context size and its tokens, so it is offered the whole chat,
  // and then the newer half for as long as it refuses.
  async function* streamWhatFits(context, messages, signal) {
    const request = { ...REPLY_SAMPLING, messages: buildCoachPrompt(context, messages) };
    let hasBegun = false;
    try {
      for await (const piece of completions.stream(request, signal)) {
        hasBegun = true;
        yield piece;
      }
    } catch (error) {
      if (!error.contextOverflowed || hasBegun || messages.length === 1) throw error;
      yield* streamWhatFits(context, messages.slice(Math.floor(messages.length / 2)), signal);
    }
  }

  return {
    async chartTriggers({ answers, signal }) {
      return readChart(await completions.complete(buildChartRequest(answers), signal));
    },

    /** Yields `{text}` and `{crisis}`, and throws unless the reply is complete. */
    streamReply({ context, messages, signal }) {
      return readHelplineMarkers(streamWhatFits(context, messages, signal));
    },
  };
}
