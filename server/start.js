import { once } from "node:events";
import { createServer } from "node:http";
import { MINUTE_MS, SECOND_MS } from "@leeward/rules/time";
import { trackLiveReplies } from "./coach/liveReplies.js";
import { openCoachSockets } from "./coach/sockets.js";
import { openDatabase } from "./db/database.js";
import { sweepExpired } from "./db/sweep.js";
import { createApp } from "./http/app.js";
import { createRateLimits } from "./http/rateLimits.js";
import { createLog } from "./log.js";
import { ROUTES } from "./routes.js";

const DRAIN_MS = 8 * SECOND_MS;
const IDLE_CHECK_MS = 50;
// Longer than proxies keep an idle connection, so that they never reuse one as it closes.
const KEEP_ALIVE_MS = 125 * SECOND_MS;
const SWEEP_EVERY_MS = 10 * MINUTE_MS;

/**
 * Serves the API on a migrated database. An entry hands in `services`: `mail`, and each of `model`,
 * `receipts` and `push` that it has. Its `middleware` runs before every route.
 */
export async function startServer({ middleware = [], services, settings }) {
  const log = createLog(settings.logLevel);
  const db = openDatabase(settings.database, log);
  const replies = trackLiveReplies(db, log);
  const context = {
    ...services,
    db,
    limit: createRateLimits(db, settings),
    log,
    replies,
    settings,
  };

  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    createApp(ROUTES, context, middleware),
  );
  const sockets = openCoachSockets(server, context);
  await once(server.listen(settings.port, settings.host), "listening");

  function sweep() {
    return sweepExpired(db).catch((error) =>
      log.warn({ error }, "Expired rows could not be swept"),
    );
  }
  const sweeper = setInterval(sweep, SWEEP_EVERY_MS);
  await sweep();

  /** Takes no more work, and gives what is under way a few seconds to finish. */
  async function stop() {
    clearInterval(sweeper);
    server.prependListener("request", (request, response) =>
      response.setHeader("Connection", "close"),
    );
    const idleCheck = setInterval(() => server.closeIdleConnections(), IDLE_CHECK_MS);
    const deadline = setTimeout(() => {
      server.closeAllConnections();
      replies.stopAll();
    }, DRAIN_MS);
    await Promise.all([once(server.close(), "close"), sockets.drain()]);
    clearInterval(idleCheck);
    clearTimeout(deadline);
    replies.close();
    await db.$client.end();
  }

  return { db, log, port: server.address().port, stop };
}

/** Drains on the first signal to stop. */
export function stopOnSignals({ log, stop }) {
  let stopping;
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => {
      stopping ??= stop().then(() => {
        log.info("Stopped");
        process.exit(0);
      });
    });
  }
}
