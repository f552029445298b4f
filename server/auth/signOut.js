import { eq } from "drizzle-orm";
import { z } from "zod";
import { deviceToken, forgetDevice } from "../account/deviceTokens.js";
import { sessions } from "../db/schema/index.js";

const signOutInput = z.object({ deviceToken: deviceToken.nullish() });

export const signOutRoutes = [
  {
    method: "post",
    path: "/auth/sign-out",
    access: "signedIn",
    body: signOutInput,
    handle: signOut,
  },
];

async function signOut({ body, caller }, { db }) {
  if (body.deviceToken) await forgetDevice(db, caller.userId, body.deviceToken);
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}
