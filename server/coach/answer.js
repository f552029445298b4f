import { findCrisisWording } from "@leeward/rules/crisisWording";
import { cleanText } from "@leeward/rules/text";
import { explainFailure } from "../http/errors.js";
import { readCoachState, remainingOf } from "./allowance.js";
import { caringReply } from "./caringReplies.js";
import { createDeltaBatcher } from "./deltaBatcher.js";
import { gatherModelInput } from "./modelInput.js";
import { beginTurn, endTurn, recordExchange } from "./turns.js";

/**
 * Answers one message through `sendDelta(text)`, and gives the reply's last frame. `stopper` is the
 * AbortController that ends it early.
 */
export async function answerMessage({ message, sendDelta, stopper, userId }, context) {
  const crisis = findCrisisWording(message.text);
  if (crisis) return answerCrisis({ crisis, message, sendDelta, userId }, context);

  const { refusal, remaining, replay, turn } = await beginTurn(context.db, userId, message);
  if (refusal) return { code: refusal, remaining, type: "error" };
  if (replay) {
    sendDelta(replay.text);
    return lastFrameOf(replay, remaining);
  }

  const untrack = context.replies.add({ ...turn, stop: () => stopper.abort() });
  const reply = await streamFromModel({ sendDelta, signal: stopper.signal, turn }, context);
  untrack();
  const ended = await endTurn(context.db, turn, reply).catch((error) => {
    explainFailure(error, context.log, "coach");
    return { held: false, remaining };
  });
  return lastFrameOf({ ...reply, interrupted: reply.interrupted || !ended.held }, ended.remaining);
}

// Neither the cap, the model nor a failure to store it keeps the card from someone who needs it.
async function answerCrisis({ crisis, message, sendDelta, userId }, { db, limit, log }) {
  const reply = caringReply(crisis);
  sendDelta(reply.text);

  let remaining;
  try {
    remaining = remainingOf((await readCoachState(db, userId)).allowance);
    await limit("uncountedRepliesByUser", userId);
    await recordExchange(db, userId, message, reply);
  } catch (error) {
    explainFailure(error, log, "coach");
  }
  return lastFrameOf(reply, remaining);
}

async function streamFromModel({ sendDelta, signal, turn }, { db, limit, log, model }) {
  const reply = { crisis: null, interrupted: true, text: "" };
  if (!model) return reply;
  const batcher = createDeltaBatcher(sendDelta);

  try {
    if (turn.isResend) await limit("uncountedRepliesByUser", turn.userId);
    const input = await gatherModelInput(db, turn);
    for await (const { crisis = null, text = "" } of model.streamReply({ ...input, signal })) {
      signal.throwIfAborted();
      reply.crisis ??= crisis;
      reply.text += text;
      batcher.appendText(text);
    }
    reply.interrupted = false;
  } catch (error) {
    if (!signal.aborted) log.warn({ error }, "The model did not finish a reply");
  }
  batcher.flushText();

  reply.text = cleanText(reply.text);
  if (reply.text || !reply.crisis) return reply;
  const caring = caringReply(reply.crisis);
  sendDelta(caring.text);
  return caring;
}

function lastFrameOf({ crisis, interrupted, text }, remaining) {
  const kind = crisis ?? undefined;
  if (!text) return { code: "unavailable", remaining, type: "error" };
  if (interrupted) return { code: "interrupted", kind, remaining, type: "error" };
  return crisis ? { code: "crisis", kind, remaining, type: "error" } : { remaining, type: "done" };
}
