import { STATUS_CODES } from "node:http";
import { SECOND_MS } from "@leeward/rules/time";
import { WebSocketServer } from "ws";
import { admit, bearerTokenOf } from "../auth/access.js";
import { ApiError, explainFailure } from "../http/errors.js";
import { CoachConnection } from "./connection.js";

export const HEARTBEAT_MS = 25 * SECOND_MS;
const PROTOCOL = "leeward";

/** Serves the WebSocket at /coach. */
export function openCoachSockets(server, context) {
  const connections = new Set();
  const handshakes = new WebSocketServer({
    clientTracking: false,
    closeTimeout: SECOND_MS,
    // Never the other one on offer, which holds the token.
    handleProtocols: (offered) => offered.has(PROTOCOL) && PROTOCOL,
    maxPayload: 64 * 1024,
    noServer: true,
  });
  const heartbeat = setInterval(() => {
    for (const connection of connections) connection.checkPulse();
  }, HEARTBEAT_MS).unref();

  function keep(socket, token) {
    const connection = new CoachConnection(socket, token, context);
    connections.add(connection);
    socket.on("close", async () => {
      await connection.finished;
      connections.delete(connection);
    });
  }

  server.on("upgrade", async (request, stream, head) => {
    stream.on("error", stream.destroy);
    try {
      if (request.url.split("?")[0] !== "/coach") throw new ApiError("not_found");
      const token = bearerTokenOf(request) ?? subprotocolTokenOf(request);
      await admit(context.db, token, "subscriber");
      handshakes.handleUpgrade(request, stream, head, (socket) => keep(socket, token));
    } catch (error) {
      refuse(stream, explainFailure(error, context.log, "coach"));
    }
  });

  return {
    async drain() {
      clearInterval(heartbeat);
      handshakes.close();
      await Promise.all([...connections].map((connection) => connection.closeAfterAnswer()));
    },
  };
}

// A browser cannot set headers on a WebSocket.
function subprotocolTokenOf(request) {
  return request.headers["sec-websocket-protocol"]?.match(/(?:^|,)\s*bearer\.([\w-]+)/)?.[1];
}

function refuse(stream, failure) {
  const body = JSON.stringify(failure);
  const head = [
    `HTTP/1.1 ${failure.status} ${STATUS_CODES[failure.status]}`,
    "Connection: close",
    "Content-Type: application/json",
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  stream.end(`${head.join("\r\n")}\r\n\r\n${body}`, () => stream.destroy());
}
