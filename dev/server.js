import cors from "cors";
import { migrateDatabase } from "../server/db/migrate.js";
import { createModelClient } from "../server/model/modelClient.js";
import { startServer, stopOnSignals } from "../server/start.js";
import { createCannedCoach } from "./server/cannedCoach.js";
import { createDatabase, DEV_DATABASE_URL } from "./server/database.js";
import { codeIn, createInbox, serveInbox } from "./server/inbox.js";
import { createPushRecorder } from "./server/pushRecorder.js";
import { devReceipts } from "./server/receipts.js";
import { seedDatabase } from "./server/seed.js";
import { readDevSettings } from "./server/settings.js";
import { describeStartError } from "./server/startErrors.js";

const LOCAL_PAGE = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

try {
  const settings = readDevSettings(process.env);
  await createDatabase(DEV_DATABASE_URL);
  await migrateDatabase(DEV_DATABASE_URL);
  await seedDatabase(settings);

  const inbox = createInbox((mail) => console.log(`Sign-in code for ${mail.to}: ${codeIn(mail)}`));
  const server = await startServer({
    // The inbox comes before CORS, so that no web page can read it.
    middleware: [
      serveInbox(inbox),
      cors({
        exposedHeaders: "Retry-After",
        maxAge: 600,
        origin: [LOCAL_PAGE, settings.passkeys.origin],
      }),
    ],
    services: {
      mail: inbox,
      model: settings.model ? createModelClient(settings.model) : createCannedCoach(),
      push: createPushRecorder((notice) => console.log(`Notice: ${notice.title}`)),
      receipts: devReceipts,
    },
    settings,
  });

  stopOnSignals(server);
  console.log(`Leeward's server is at http://${settings.host}:${server.port}`);
  process.send?.("listening");
} catch (error) {
  console.error(describeStartError(error, DEV_DATABASE_URL) ?? error);
  process.exit(1);
}
