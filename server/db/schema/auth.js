import { bigint, index, integer, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core";
import { owner, users } from "./accounts.js";
import { creationTime, instant } from "./columns.js";

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: owner(),
    createdAt: creationTime(),
    expiresAt: instant().notNull(),
  },
  (table) => [
    index("sessions_user").on(table.userId),
    index("sessions_expiry").on(table.expiresAt),
  ],
);

// The sessions of deleted accounts. With no user id and no timestamp, a row identifies nobody.
export const sessionTombstones = pgTable("session_tombstones", {
  tokenHash: text().primaryKey(),
});

export const signInCodes = pgTable("sign_in_codes", {
  addressHash: text().primaryKey(),
  codeHash: text().notNull(),
  tries: smallint().notNull(),
  expiresAt: instant().notNull(),
});

export const passkeys = pgTable(
  "passkeys",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: owner(),
    credentialId: text().notNull().unique("passkeys_credential_unique"),
    publicKey: text().notNull(),
    counter: bigint({ mode: "number" }).notNull(),
    createdAt: creationTime(),
    lastUsedAt: instant(),
  },
  (table) => [index("passkeys_user").on(table.userId)],
);

export const passkeyChallenges = pgTable(
  "passkey_challenges",
  {
    challenge: text().primaryKey(),
    // Null when the challenge is for signing in.
    userId: uuid().references(() => users.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull(),
  },
  (table) => [index("passkey_challenges_user").on(table.userId)],
);

// rate-limiter-flexible reads and writes this table, and expects these columns in this order.
export const rateLimits = pgTable("rate_limits", {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: "number" }),
});
