import { DEFAULT_PORT, readSettings } from "../../server/settings.js";
import { DEV_DATABASE_URL } from "./database.js";

/** The server's settings with a development value for each that a deployment must give. */
export function readDevSettings(variables) {
  const given = Object.entries(variables).filter(([, value]) => value);
  return readSettings({
    CONTACT_EMAIL: "support@leeward.test",
    DATABASE_POOL_SIZE: "5",
    DATABASE_URL: DEV_DATABASE_URL,
    HASH_SECRET: "a secret for development, known to all",
    IP_LIMIT_PER_HOUR: "10000",
    LOG_LEVEL: "warn",
    MAIL_FROM: "Leeward <hello@leeward.test>",
    PASSKEY_DOMAIN: "localhost",
    // The browser preview is served on the port after the server's.
    PASSKEY_ORIGIN:
      variables.APP_URL || `http://localhost:${(Number(variables.PORT) || DEFAULT_PORT) + 1}`,
    // Never dialled: the inbox takes the mail.
    SMTP_URL: "smtp://localhost",
    ...Object.fromEntries(given),
  });
}
