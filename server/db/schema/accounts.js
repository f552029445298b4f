import { PLANS, PRODUCTS } from "@leeward/rules/choices";
import { MAX_COST_PER_DAY, MAX_DAILY_UNITS, TEXT_LIMITS } from "@leeward/rules/limits";
import { EMPTY_PLAN } from "@leeward/rules/plan";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { creationTime, instant, lengthWithin, within } from "./columns.js";

export const product = pgEnum("product", PRODUCTS);
export const subscriptionPlan = pgEnum("subscription_plan", PLANS);
export const entitlementStatus = pgEnum("entitlement_status", ["active", "grace", "expired"]);

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    // The e-mail address, trimmed and lower-cased.
    authSubject: text().notNull().unique("users_auth_subject_unique"),
    createdAt: creationTime(),
    locale: text().notNull().default("en"),
    currency: text().notNull().default("USD"),
    timezone: text().notNull().default("UTC"),
    staff: boolean().notNull().default(false),
    // Counts the writes to this user's history; see history/revisions.js.
    revision: bigint({ mode: "number" }).notNull().default(0),
  },
  (table) => [check("users_currency", sql`${table.currency} ~ '^[A-Z]{3}$'`)],
);

/** A column that names the user with whose account the row is deleted. */
export function owner() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: "cascade" });
}

export const profiles = pgTable(
  "profiles",
  {
    userId: owner().primaryKey(),
    products: product().array().notNull().default([]),
    dailyUnits: smallint(),
    costPerDay: numeric({ mode: "number" }),
    quitAt: instant(),
    displayName: text(),
    plan: jsonb().notNull().default(EMPTY_PLAN),
  },
  (table) => [
    check("profiles_daily_units", within(table.dailyUnits, 0, MAX_DAILY_UNITS)),
    check("profiles_cost_per_day", within(table.costPerDay, 0, MAX_COST_PER_DAY)),
    check("profiles_display_name", lengthWithin(table.displayName, TEXT_LIMITS.displayName)),
  ],
);

export const entitlements = pgTable("entitlements", {
  userId: owner().primaryKey(),
  plan: subscriptionPlan().notNull(),
  status: entitlementStatus().notNull(),
  expiresAt: instant().notNull(),
  originalTransactionId: text().notNull().unique("entitlements_transaction_unique"),
});

export const deviceTokens = pgTable(
  "device_tokens",
  {
    token: text().primaryKey(),
    userId: owner(),
    platform: text().notNull(),
    registeredAt: creationTime(),
  },
  (table) => [index("device_tokens_user").on(table.userId)],
);
