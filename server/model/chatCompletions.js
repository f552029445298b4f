import { createParser } from "eventsource-parser";
import { Agent, request as sendHttpRequest } from "undici";

const WHOLE_ENDINGS = ["stop", "length"];
const OVERFLOW = /context[ _](size|length|window)|maximum model length/i;

/** A model server's own message can quote the chat, so it is read here and never kept for a log. */
class ModelRefusal extends Error {
  constructor(status, body) {
    super(`The model server reported an error under HTTP ${status}`);
    this.contextOverflowed = OVERFLOW.test(body);
  }
}

/** The chat completions call that llama.cpp, vLLM and Ollama share. */
export function createChatCompletions({ url, name, apiKey, stallMs }) {
  const endpoint = url.replace(/(\/v1)?\/*$/, "/v1/chat/completions");
  const dispatcher = new Agent();

  // Unlike fetch, undici's request follows no redirect, so a chat goes only to `url`. Its Node
  // stream also costs less CPU time per token.
  async function postCompletion(request, signal) {
    const { body, statusCode } = await sendHttpRequest(endpoint, {
      body: JSON.stringify({ model: name, ...request }),
      dispatcher,
      headers: {
        "content-type": "application/json",
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      method: "POST",
      signal,
    });
    if (statusCode !== 200) throw new ModelRefusal(statusCode, await body.text());
    return body;
  }

  /** The whole text of an answer that ended by itself. */
  async function complete(request, signal) {
    const watch = watchForStall(stallMs, signal);
    try {
      const body = await postCompletion(request, watch.signal);
      const choice = (await body.json()).choices?.[0];
      if (choice?.finish_reason !== "stop") throw new Error("The model's answer was cut short");
      return choice.message.content;
    } finally {
      watch.stop();
    }
  }

  /** Pieces of text. Neither HTTP 200 nor `[DONE]` proves a whole reply: only a finish reason does. */
  async function* stream(request, signal) {
    const watch = watchForStall(stallMs, signal);
    try {
      const body = await postCompletion({ ...request, stream: true }, watch.signal);
      for await (const { data } of readEvents(body)) {
        if (data === "[DONE]") break;
        watch.restart();
        const { choices, error } = parseChunk(data);
        if (error) throw new ModelRefusal(200, data);
        const choice = choices?.[0];
        if (choice?.delta?.content) yield choice.delta.content;
        if (WHOLE_ENDINGS.includes(choice?.finish_reason)) return;
      }
      throw new Error("The model's reply ended without finishing");
    } finally {
      watch.stop();
    }
  }

  return { complete, stream };
}

// Piping `body` through TextDecoderStream and EventSourceParserStream costs more CPU per token.
async function* readEvents(body) {
  const decoder = new TextDecoder();
  const events = [];
  const parser = createParser({ onEvent: (event) => events.push(event) });
  for await (const bytes of body) {
    parser.feed(decoder.decode(bytes, { stream: true }));
    yield* events.splice(0);
  }
}

function watchForStall(stallMs, callerSignal) {
  const stall = new AbortController();
  const timer = setTimeout(() => stall.abort(new Error("The model server stalled")), stallMs);
  return {
    restart: () => timer.refresh(),
    signal: callerSignal ? AbortSignal.any([callerSignal, stall.signal]) : stall.signal,
    stop: () => clearTimeout(timer),
  };
}

function parseChunk(data) {
  try {
    return JSON.parse(data);
  } catch {
    // A SyntaxError would carry a piece of the reply into the log.
    throw new Error("The model server sent a chunk that is not JSON");
  }
}
