import { ApiError, request } from "../api/http";
import { accountStore, currentAccountId } from "./accountStore";
import { readToken } from "./credentials";
import { deviceStore } from "./deviceStore";

/**
 * Calls the server as the person signed in. A 401 leads to Sign-in and `no_entitlement` to the
 * Paywall. A reply that arrives after the account has changed is never returned.
 */
export async function callServer(method, path, body) {
  const accountId = currentAccountId();
  const token = await readToken(accountId);
  try {
    if (!token) throw new ApiError("unauthorized", 401);
    const reply = await request(method, path, { body, token });
    if (accountId !== currentAccountId()) throw new ApiError("offline");
    return reply;
  } catch (error) {
    if (token === (await readToken(accountId))) await heed(error, accountId);
    throw error;
  }
}

async function heed({ code, status }, accountId) {
  if (status === 401) {
    await deviceStore.save(({ session }) =>
      session?.accountId === accountId ? { session: { accountId, expired: true } } : {},
    );
  } else if (code === "no_entitlement") {
    await accountStore.save(
      ({ entitlement }) => ({ entitlement: { ...entitlement, status: "expired" } }),
      accountId,
    );
  }
}
