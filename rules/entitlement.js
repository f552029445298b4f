import { HOUR_MS } from "./time.js";

const OFFLINE_GRACE_MS = 72 * HOUR_MS;

/**
 * When the phone stops trusting the entitlement that the server last gave it. One that was live
 * may have renewed unseen, so it lasts 72 hours past its date. The server's "expired" is final.
 */
export function accessEndsAt(entitlement) {
  const live = entitlement?.status === "active" || entitlement?.status === "grace";
  return live ? Date.parse(entitlement.expiresAt) + OFFLINE_GRACE_MS : 0;
}
