import { eq } from "drizzle-orm";
import { sessions } from "../db/schema/index.js";

export const signOutRoutes = [
  { method: "post", path: "/auth/sign-out", access: "signedIn", handle: signOut },
];

async function signOut({ caller }, { db }) {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}
