import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, HOUR_MS, SECOND_MS } from "@leeward/rules/time";

const MARGIN_MS = 90 * SECOND_MS;

/**
 * If midnight at `utcOffsetHours` is less than MARGIN_MS away, waits until it has passed. The server
 * and PostgreSQL read the real clock, so a test that spans midnight would see two dates.
 */
export async function waitIfNearMidnight(utcOffsetHours = 0) {
  const remainingMs = DAY_MS - ((Date.now() + utcOffsetHours * HOUR_MS) % DAY_MS);
  if (remainingMs < MARGIN_MS) await sleep(remainingMs + SECOND_MS);
}
