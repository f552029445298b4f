import { MINUTE_MS } from "@leeward/rules/time";
import { defineLocal } from "./local";

const LOCK_TIMEOUT_MS = MINUTE_MS;
const SYSTEM_UI_LOCK_TIMEOUT_MS = 10 * MINUTE_MS;

export const LOCK_ENABLED = defineLocal("lockEnabled", false);

let systemUiTaskCount = 0;

/**
 * Runs a `task` that opens system UI, such as the camera or the share sheet. Android reports the
 * app as backgrounded meanwhile, so the longer lock timeout applies.
 */
export async function runWithSystemUi(task) {
  systemUiTaskCount += 1;
  try {
    return await task();
  } finally {
    systemUiTaskCount -= 1;
  }
}

/** How long the app may stay in the background, starting now, before it locks. */
export function getLockTimeoutMs() {
  return systemUiTaskCount > 0 ? SYSTEM_UI_LOCK_TIMEOUT_MS : LOCK_TIMEOUT_MS;
}

/** Resolves to true on a device without a passcode, so that removing it never locks the user out. */
export async function authenticateOwner(lock, promptMessage) {
  if (!(await lock.isAvailable())) return true;
  return runWithSystemUi(() => lock.authenticate(promptMessage));
}
