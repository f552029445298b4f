import { createSmtpMail } from "./auth/smtpMail.js";
import { migrateDatabase } from "./db/migrate.js";
import { createModelClient } from "./model/modelClient.js";
import { readSettings } from "./settings.js";
import { startServer, stopOnSignals } from "./start.js";

try {
  const settings = readSettings(process.env);
  await migrateDatabase(settings.database.url);

  // A deployment adds its `receipts` and `push` here; docs/deployment.md gives their interfaces.
  const services = {
    mail: createSmtpMail(settings.mail),
    model: settings.model && createModelClient(settings.model),
  };
  const server = await startServer({ services, settings });
  stopOnSignals(server);

  if (!services.model) server.log.warn("MODEL_URL is not set, so the coach cannot answer");
  if (!services.receipts) server.log.warn("There is no receipt check, so purchases are refused");
  server.log.info({ host: settings.host, port: server.port }, "Listening");
} catch (error) {
  const { code, message } = error.cause ?? error;
  console.error(`Leeward's server could not start. ${message || code}`);
  process.exit(1);
}
