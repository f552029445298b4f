import { on, once } from "node:events";
import { WebSocket } from "ws";

/** Opens /coach as a phone does, or as a browser does when given `protocols`. */
export async function openCoach({ token, url }, { protocols, ...options } = {}) {
  const headers = token && !protocols ? { authorization: `Bearer ${token}` } : {};
  const socket = new WebSocket(`${url}/coach`, protocols, { ...options, headers });
  const messages = on(socket, "message", { close: ["close"] });
  const closed = new Promise((resolve) => socket.on("close", resolve));
  await once(socket, "open");

  async function nextFrame() {
    const { done, value } = await messages.next();
    return done ? { type: "closed" } : JSON.parse(value[0]);
  }

  /** The last frame, with the deltas before it joined as `text`. */
  async function readReply() {
    let text = "";
    let frame;
    while ((frame = await nextFrame()).type === "delta") text += frame.text;
    return { ...frame, text };
  }

  function say(text, id) {
    socket.send(JSON.stringify({ id, text, type: "user" }));
  }

  function ask(text, id) {
    say(text, id);
    return readReply();
  }

  /** Sends a message and waits only for the reply's first frame. */
  function begin(text, id) {
    say(text, id);
    return nextFrame();
  }

  return { ask, begin, closed, nextFrame, readReply, socket };
}

/** "done", or the last frame's error code. */
export function endingOf(reply) {
  return reply.code ?? reply.type;
}

/** How each reply ended. It gives up in the end, so that a broken cap fails and does not hang. */
export async function askUntilCapped(coach) {
  const endings = [];
  while (endings.at(-1) !== "cap" && endings.length < 2000)
    endings.push(endingOf(await coach.ask("Hello")));
  return endings;
}
