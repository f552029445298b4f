import { after, beforeEach } from "node:test";
import { dropDatabase } from "../../../dev/server/database.js";
import { createInbox, serveInbox } from "../../../dev/server/inbox.js";
import { createPushRecorder } from "../../../dev/server/pushRecorder.js";
import { devReceipts } from "../../../dev/server/receipts.js";
import { readDevSettings } from "../../../dev/server/settings.js";
import { migrateDatabase } from "../../db/migrate.js";
import { startServer } from "../../start.js";
import { createClient, createModerator } from "./client.js";
import { waitIfNearMidnight } from "./midnight.js";
import { createScratchDatabase, createQueryFunction } from "./scratchDatabase.js";
import { createScriptedModel } from "./scriptedModel.js";

/** A server in this process, on a scratch database, for the tests of one file. */
export async function startTestServer(variables) {
  const databaseUrl = await createScratchDatabase();
  await migrateDatabase(databaseUrl);

  const services = {
    mail: createInbox(),
    model: createScriptedModel(),
    push: createPushRecorder(),
    receipts: devReceipts,
  };
  const settings = readDevSettings({
    DATABASE_URL: databaseUrl,
    LOG_LEVEL: "silent",
    PORT: "0",
    ...variables,
  });
  const { db, port, stop } = await startServer({
    middleware: [serveInbox(services.mail)],
    services,
    settings,
  });
  const url = `http://127.0.0.1:${port}`;

  beforeEach(() => waitIfNearMidnight());
  beforeEach(() => services.model.reset());
  after(async () => {
    await stop();
    await dropDatabase(databaseUrl);
  });

  const query = createQueryFunction(db.$client);

  function endSubscription({ id }) {
    return query(
      "update entitlements set expires_at = now() - interval '1 second' where user_id = $1",
      id,
    );
  }

  const { origin } = settings.passkeys;
  return {
    ...services,
    databaseUrl,
    db,
    endSubscription,
    newModerator: () => createModerator(url, query),
    origin,
    query,
    url,
    visitor: createClient(url),
  };
}
