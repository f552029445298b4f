import { SECOND_MS } from "@leeward/rules/time";
import { backoffMs } from "./backoff";
import { addressOf } from "./http";

export const QUIET_MS = 20 * SECOND_MS;
export const PATIENCE_MS = 10 * SECOND_MS;

/**
 * The coach's WebSocket, which reconnects by itself from `wake` until `close`.
 * `onDrop(hadOpened)` tells a connection that was lost from one that could not be made.
 */
export function createCoachSocket({ getToken, onDrop, onFrame, onOpen }) {
  let link = null;
  let misses = 0;
  let timer;

  function after(delayMs, action) {
    clearTimeout(timer);
    timer = setTimeout(action, delayMs);
  }

  function connect() {
    const attempt = { isOpen: false, socket: null };
    link = attempt;
    after(PATIENCE_MS, drop);

    // A socket that has been given up can still deliver events.
    function whileCurrent(listener) {
      return (event) => link === attempt && listener(event);
    }

    function dial(token) {
      // Phones send the header. A browser cannot, so the token is offered as a subprotocol too.
      attempt.socket = new WebSocket(
        addressOf("/coach").replace(/^http/, "ws"),
        ["leeward", `bearer.${token}`],
        { headers: { Authorization: `Bearer ${token}` } },
      );
      attempt.socket.onclose = whileCurrent(drop);
      attempt.socket.onmessage = whileCurrent(receive);
      attempt.socket.onopen = whileCurrent(greet);
    }

    getToken().then(whileCurrent(dial)).catch(whileCurrent(drop));
  }

  function greet() {
    link.isOpen = true;
    after(QUIET_MS, ping);
    onOpen();
  }

  function receive({ data }) {
    const frame = parseFrame(data);
    if (!frame) return drop();
    misses = 0;
    after(QUIET_MS, ping);
    if (frame.type !== "pong") onFrame(frame);
  }

  // A phone that changes network keeps a socket that looks open, and only silence gives it away.
  function ping() {
    link.socket.send(JSON.stringify({ type: "ping" }));
    after(PATIENCE_MS, drop);
  }

  function drop() {
    const { isOpen } = link;
    close();
    after(backoffMs(misses), connect);
    misses += 1;
    onDrop(isOpen);
  }

  function close() {
    const socket = link?.socket;
    link = null;
    clearTimeout(timer);
    if (!socket) return;
    // Android ignores closing a socket that is still connecting.
    socket.onopen = () => socket.close();
    socket.close();
  }

  return {
    close,

    /** False, with nothing sent, unless the socket is open. */
    send(frame) {
      if (!link?.isOpen) return false;
      link.socket.send(JSON.stringify(frame));
      ping();
      return true;
    },

    /** Connects without waiting out the back-off, or checks that an open socket is alive. */
    wake() {
      if (!link) connect();
      else if (link.isOpen) ping();
    },
  };
}

function parseFrame(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}
