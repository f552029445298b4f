import { MINUTE_MS } from "@leeward/rules/time";
import { defineLocal } from "./local";

const GLANCE_MS = MINUTE_MS;
const ERRAND_MS = 10 * MINUTE_MS;

export const lockWanted = defineLocal("lockWanted", false);

let errands = 0;

/**
 * Runs a task that opens one of the phone's own screens, such as the camera or the share sheet.
 * Android puts the app in the background meanwhile, which is not the user leaving it.
 */
export async function runErrand(task) {
  errands += 1;
  try {
    return await task();
  } finally {
    errands -= 1;
  }
}

/** How long a stay in the background that begins now may last before the app locks. */
export function allowedAbsenceMs() {
  return errands > 0 ? ERRAND_MS : GLANCE_MS;
}

/** A phone whose passcode was removed can prove nothing, and must not shut its owner out. */
export async function admitsOwner(lock, reason) {
  return !(await lock.isAvailable()) || runErrand(() => lock.authenticate(reason));
}
