import { findCrisisWording } from "@leeward/rules/crisisWording";
import { cleanText } from "@leeward/rules/text";
import { explainFailure } from "../http/errors.js";
import { readCoachState, remainingOf } from "./allowance.js";
import { caringReply } from "./caringReplies.js";
import { gatherModelInput } from "./modelInput.js";
import { beginTurn, endTurn, recordExchange } from "./turns.js";

/**
 * Answers one message through `say(text)`, and gives the reply's last frame. `stopper` is the
 * AbortController that ends it early.
 */
export async function answerMessage({ message, say, stopper, userId }, context) {
  const crisis = findCrisisWording(message.text);
  if (crisis) return answerCrisis({ crisis, message, say, userId }, context);

  const { refusal, remaining, replay, turn } = await beginTurn(context.db, userId, message);
  if (refusal) return { code: refusal, remaining, type: "error" };
  if (replay) {
    say(replay.text);
    return lastFrameOf(replay, remaining);
  }

  const untrack = context.replies.add({ ...turn, stop: () => stopper.abort() });
  const reply = await streamFromModel({ say, signal: stopper.signal, turn }, context);
  untrack();
  const ended = await endTurn(context.db, turn, reply).catch((error) => {
    explainFailure(error, context.log, "coach");
    return { held: false, remaining };
  });
  return lastFrameOf({ ...reply, interrupted: reply.interrupted || !ended.held }, ended.remaining);
}

// Neither the cap, the model nor a failure to store it keeps the card from someone who needs it.
async function answerCrisis({ crisis, message, say, userId }, { db, limit, log }) {
  const reply = caringReply(crisis);
  say(reply.text);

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

async function streamFromModel({ say, signal, turn }, { db, limit, log, model }) {
  const reply = { crisis: null, interrupted: true, text: "" };
  if (!model) return reply;

  try {
    if (turn.isResend) await limit("uncountedRepliesByUser", turn.userId);
    const input = await gatherModelInput(db, turn);
    for await (const { crisis = null, text = "" } of model.streamReply({ ...input, signal })) {
      signal.throwIfAborted();
      reply.crisis ??= crisis;
      reply.text += text;
      if (text) say(text);
    }
    reply.interrupted = false;
  } catch (error) {
    if (!signal.aborted) log.warn({ error }, "The model did not finish a reply");
  }

  reply.text = cleanText(reply.text);
  if (reply.text || !reply.crisis) return reply;
  const caring = caringReply(reply.crisis);
  say(caring.text);
  return caring;
}

function lastFrameOf({ crisis, interrupted, text }, remaining) {
  const kind = crisis ?? undefined;
  if (!text) return { code: "unavailable", remaining, type: "error" };
  if (interrupted) return { code: "interrupted", kind, remaining, type: "error" };
  return crisis ? { code: "crisis", kind, remaining, type: "error" } : { remaining, type: "done" };
}
