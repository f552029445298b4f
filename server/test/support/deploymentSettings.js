/** A value for each environment variable that the production entry requires. */
export const REQUIRED_SETTINGS = {
  CONTACT_EMAIL: "help@example.com",
  DATABASE_URL: "postgres://leeward@localhost/leeward",
  HASH_SECRET: "s".repeat(32),
  MAIL_FROM: "Leeward <hello@example.com>",
  PASSKEY_DOMAIN: "api.example.com",
  SMTP_URL: "smtp://localhost",
};
