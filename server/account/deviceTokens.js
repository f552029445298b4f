import { and, desc, eq, notInArray, sql } from "drizzle-orm";
import { z } from "zod";
import { deviceTokens } from "../db/schema/index.js";

const DEVICES_KEPT = 10;

const device = z.object({
  platform: z.string().regex(/^[a-z]{1,20}$/, "must be a name such as ios or android"),
  token: z.string().regex(/^[!-~]{1,1024}$/, "must be a push token"),
});

export const deviceTokenRoutes = [
  { method: "put", path: "/device-tokens", access: "signedIn", body: device, handle: register },
  {
    method: "delete",
    path: "/device-tokens",
    access: "signedIn",
    body: device.pick({ token: true }),
    handle: ({ body, caller }, { db }) => forgetDevice(db, caller.userId, body.token),
  },
  {
    method: "post",
    path: "/device-tokens/release",
    access: "public",
    networkLimit: "tokenReleasesByNetwork",
    body: device.pick({ token: true }),
    handle: releaseDeviceToken,
  },
];

export async function forgetDevice(db, userId, token) {
  await db
    .delete(deviceTokens)
    .where(and(eq(deviceTokens.token, token), eq(deviceTokens.userId, userId)));
}

// Public, because a device that signed out offline or whose session expired has no bearer token.
// The response is the same whether or not `body.token` was registered.
async function releaseDeviceToken({ body }, { db }) {
  await db.delete(deviceTokens).where(eq(deviceTokens.token, body.token));
}

// A phone hears of one account only: the last that registered it.
async function register({ body, caller: { userId } }, { db }) {
  const row = { ...body, registeredAt: sql`now()`, userId };
  await db
    .insert(deviceTokens)
    .values(row)
    .onConflictDoUpdate({ set: row, target: deviceTokens.token });

  const own = eq(deviceTokens.userId, userId);
  const newest = db
    .select({ token: deviceTokens.token })
    .from(deviceTokens)
    .where(own)
    .orderBy(desc(deviceTokens.registeredAt))
    .limit(DEVICES_KEPT);
  await db.delete(deviceTokens).where(and(own, notInArray(deviceTokens.token, newest)));
}
