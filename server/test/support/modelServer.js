import { once } from "node:events";
import { createServer } from "node:http";
import { json } from "node:stream/consumers";
import { createModelClient } from "../../model/modelClient.js";

export const DONE = "[DONE]";
export const OPENING = chunk({ content: null, role: "assistant" });

/** A loopback model server that answers with `respond(response, body)`, and a real client of it. */
export async function startModelServer(t, respond, settings) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ body, headers: request.headers, path: request.url, response });
    respond(response, body);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${server.address().port}`;
  return { client: createModelClient({ name: "calm-8b", url, ...settings }), requests, url };
}

export function chunk(delta, reason = null) {
  return { choices: [{ delta, finish_reason: reason, index: 0 }], object: "chat.completion.chunk" };
}

export function say(content) {
  return chunk({ content });
}

export function finish(reason) {
  return chunk({}, reason);
}

export function writeEvents(response, ...events) {
  response.writeHead(200, { "content-type": "text/event-stream" });
  for (const event of events) {
    response.write(`data: ${typeof event === "string" ? event : JSON.stringify(event)}\n\n`);
  }
  return response;
}

export function streamOf(...events) {
  return (response) => writeEvents(response, ...events).end();
}

export function answerWith(content, reason = "stop") {
  return jsonOf(200, { choices: [{ finish_reason: reason, index: 0, message: { content } }] });
}

export function refuseWith(status, error) {
  return jsonOf(status, { error });
}

function jsonOf(status, body) {
  return (response) =>
    response.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(body));
}
