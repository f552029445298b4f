import { PRODUCTS } from "@leeward/rules/choices";
import { MAX_COST_PER_DAY, MAX_DAILY_UNITS, TEXT_LIMITS } from "@leeward/rules/limits";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { profiles, users } from "../db/schema/index.js";
import { given, prepared } from "../db/statements.js";
import { instant, nullableText, parsedBy } from "../http/fields.js";
import { ownRow, withUserLocked } from "./accounts.js";

const changes = z
  .object({
    costPerDay: z.number().min(0).max(MAX_COST_PER_DAY).nullable(),
    currency: z
      .string()
      .trim()
      .toUpperCase()
      .regex(/^[A-Z]{3}$/, "must be an ISO 4217 code"),
    dailyUnits: z.int().min(0).max(MAX_DAILY_UNITS).nullable(),
    displayName: nullableText(TEXT_LIMITS.displayName),
    locale: z.string().max(100).pipe(parsedBy(readLocale, "must be a language tag such as en-GB")),
    products: z.array(z.enum(PRODUCTS)).transform((products) => [...new Set(products)]),
    quitAt: instant.nullable(),
    timezone: parsedBy(readTimeZone, "must be a time zone such as Europe/Berlin"),
  })
  .partial();

const selectUser = prepared("select_user", (db) =>
  db.query.users.findFirst({ where: eq(users.id, given("userId")), with: { profile: true } }),
);

export const profileRoutes = [
  { method: "get", path: "/profile", access: "signedIn", handle: showProfile },
  { method: "put", path: "/profile", access: "signedIn", body: changes, handle: changeProfile },
];

export async function findUserWithProfile(db, userId) {
  return ownRow(await selectUser(db, { userId }));
}

export function describeProfile({ currency, locale, profile, timezone }) {
  const { costPerDay, dailyUnits, displayName, products, quitAt } = profile;
  return { costPerDay, currency, dailyUnits, displayName, locale, products, quitAt, timezone };
}

async function showProfile({ caller }, { db }) {
  return describeProfile(await findUserWithProfile(db, caller.userId));
}

function changeProfile({ body, caller: { userId } }, { db }) {
  const { currency, locale, timezone, ...quitting } = body;
  return withUserLocked(db, userId, async (tx) => {
    if (currency || locale || timezone) {
      await tx.update(users).set({ currency, locale, timezone }).where(eq(users.id, userId));
    }
    if (Object.keys(quitting).length > 0) {
      await tx.update(profiles).set(quitting).where(eq(profiles.userId, userId));
    }
    return describeProfile(await findUserWithProfile(tx, userId));
  });
}

function readLocale(tag) {
  return Intl.getCanonicalLocales(tag.trim().replaceAll("_", "-"))[0];
}

// The phone's own name for its zone is kept: Intl would turn Asia/Kolkata into Asia/Calcutta.
function readTimeZone(timeZone) {
  return new Intl.DateTimeFormat("en", { timeZone }) && timeZone;
}
