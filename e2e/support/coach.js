import { HOUR_MS } from "@leeward/rules/time";
import { setTimeout as sleep } from "node:timers/promises";
import { createCannedCoach } from "../../dev/server/cannedCoach.js";
import { readDevSettings } from "../../dev/server/settings.js";
import { startServer } from "../../server/start.js";
import { DATABASE_URL } from "./addresses.js";
import { button } from "./test.js";
import { query } from "./users.js";

export function composer(page) {
  return page.getByRole("textbox", { name: "Write to your coach" });
}

export async function send(page, text) {
  await composer(page).fill(text);
  await button(page, "Send").click();
}

/** A reply that has ended. */
export function coachSaid(page, text) {
  return page.getByRole("article", { name: /^Coach: / }).filter({ hasText: text });
}

export function youSaid(page, text) {
  return page.getByRole("article", { name: /^You: / }).filter({ hasText: text });
}

/**
 * Stands between the page and the real socket. Set `unreachable` to refuse connections, or
 * `dropAfter` to cut one connection after that piece of a reply.
 */
export async function tapSocket(page) {
  const tap = { dropAfter: null, unreachable: false };
  await page.routeWebSocket(/\/coach$/, (phone) => {
    if (tap.unreachable) return phone.close();
    const server = phone.connectToServer();
    server.onMessage((frame) => {
      phone.send(frame);
      if (JSON.parse(frame).text !== tap.dropAfter) return;
      tap.dropAfter = null;
      server.onMessage(() => {});
      server.close();
    });
  });
  return tap;
}

/**
 * Connects the page's socket to a second real server. Its model throws while `model.isDown`, and
 * stalls one reply after the delta `model.stallAfter`, until the socket closes.
 */
export async function startCoachServer(page) {
  const model = {
    isDown: false,
    stallAfter: null,
    async *streamReply(request) {
      if (model.isDown) throw new Error("streamReply was called while model.isDown is true");
      for await (const delta of createCannedCoach().streamReply(request)) {
        yield delta;
        if (delta.text === model.stallAfter) {
          model.stallAfter = null;
          await sleep(HOUR_MS, undefined, { ref: false, signal: request.signal });
        }
      }
    },
  };
  const settings = { ...readDevSettings({ DATABASE_URL, LOG_LEVEL: "error" }), port: 0 };
  const { port, stop } = await startServer({ services: { model }, settings });

  await page.addInitScript((address) => {
    window.WebSocket = class extends WebSocket {
      constructor(url, protocols) {
        super(address, protocols);
      }
    };
  }, `ws://${settings.host}:${port}/coach`);
  return { model, stop };
}

export function spendAllowance(user, used) {
  return query(
    `update coach_states set used = $2, timezone = 'UTC', day = (now() at time zone 'UTC')::date
     where user_id = $1`,
    [user.id, used],
  );
}

/** "Question 1" and "Answer 1" onwards, six hours apart. */
export function seedChat(user, exchanges) {
  return query(
    `insert into coach_messages (user_id, exchange, role, text, created_at)
     select $1, number, role::coach_role, word || number, now() - ($2 - number) * interval '6 hours'
     from generate_series(1, $2::int) as number,
       (values ('user', 'Question '), ('coach', 'Answer ')) as said (role, word)`,
    [user.id, exchanges],
  );
}
