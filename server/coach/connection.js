import { randomUUID } from "node:crypto";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { z } from "zod";
import { admit } from "../auth/access.js";
import { explainFailure } from "../http/errors.js";
import { id, parsedBy, requiredText } from "../http/fields.js";
import { answerMessage } from "./answer.js";

const GOING_AWAY = 1001;
const POLICY_VIOLATION = 1008;
const MOST_UNSENT_BYTES = 256 * 1024;

const clientFrame = parsedBy(JSON.parse, "must be JSON").pipe(
  z.discriminatedUnion("type", [
    z.object({ type: z.literal("ping") }),
    z.object({
      id: id.default(randomUUID),
      text: requiredText(TEXT_LIMITS.coachMessage),
      type: z.literal("user"),
    }),
  ]),
);

/** One phone's socket. It answers one message at a time. */
export class CoachConnection {
  #answer = null;
  #context;
  #heard = true;
  #socket;
  #token;

  constructor(socket, token, context) {
    this.#context = context;
    this.#socket = socket;
    this.#token = token;

    socket.on("message", (data) => this.#receive(data));
    socket.on("pong", () => (this.#heard = true));
    socket.on("close", () => this.#answer?.stopper.abort());
    // ws closes the socket on a broken or oversized frame; unheard, that would end the process.
    socket.on("error", () => {});
  }

  /** Settles when no answer is being written or stored. */
  get finished() {
    return this.#answer?.finished;
  }

  /** Drops the socket if it has ignored the last call. */
  checkPulse() {
    if (this.#heard) this.#socket.ping();
    else this.#socket.terminate();
    this.#heard = false;
  }

  async closeAfterAnswer() {
    await this.finished;
    this.#socket.close(GOING_AWAY);
  }

  #receive(data) {
    if (this.#socket.readyState !== this.#socket.OPEN) return;
    const { data: frame } = clientFrame.safeParse(data.toString());
    if (!frame) this.#send({ code: "invalid_input", type: "error" });
    else if (frame.type === "ping") this.#send({ type: "pong" });
    else if (this.#answer) this.#send({ code: "busy", type: "error" });
    else {
      const stopper = new AbortController();
      this.#answer = { finished: this.#reply(frame, stopper), stopper };
    }
  }

  async #reply(message, stopper) {
    const { db, log } = this.#context;
    try {
      // A session or a subscription can end while the socket stays open.
      const { userId } = await admit(db, this.#token, "subscriber");
      const request = {
        message,
        sendDelta: (text) => this.#send({ text, type: "delta" }),
        stopper,
        userId,
      };
      this.#send(await answerMessage(request, this.#context));
    } catch (error) {
      const { code, status } = explainFailure(error, log, "coach");
      this.#send({ code: status >= 500 ? "unavailable" : code, type: "error" });
      if (code === "unauthorized") this.#socket.close(POLICY_VIOLATION);
    }
    this.#answer = null;
  }

  #send(frame) {
    if (this.#socket.bufferedAmount > MOST_UNSENT_BYTES) this.#socket.terminate();
    else this.#socket.send(JSON.stringify(frame));
  }
}
