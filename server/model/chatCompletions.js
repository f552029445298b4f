import { createParser } from "eventsource-parser";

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

  async function post(request, signal) {
    const response = await fetch(endpoint, {
      body: JSON.stringify({ model: name, ...request }),
      headers: {
        "content-type": "application/json",
        ...(apiKey && { authorization: `Bearer ${apiKey}` }),
      },
      method: "POST",
      // A chat goes to the address in the settings and nowhere else.
      redirect: "error",
      signal,
    });
    if (!response.ok) throw new ModelRefusal(response.status, await response.text());
    return response;
  }

  /** The whole text of an answer that ended by itself. */
  async function complete(request, signal) {
    const watch = watchForStall(stallMs, signal);
    try {
      const response = await post(request, watch.signal);
      const choice = (await response.json()).choices?.[0];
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
      const response = await post({ ...request, stream: true }, watch.signal);
      for await (const { data } of readEvents(response.body)) {
        if (data === "[DONE]") break;
        watch.restart();
        const { choices, error } = parseChunk(data);
        if (error) throw new ModelRefusal(response.status, data);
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
