import { HOUR_MS, SECOND_MS } from "@leeward/rules/time";
import { getTableName } from "drizzle-orm";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { keyedHash } from "../auth/hashes.js";
import { rateLimits } from "../db/schema/index.js";
import { ApiError, throwUnavailable } from "./errors.js";

/**
 * Gives `limit(kind, subject)`, which counts one use and throws `rate_limited` past the hour's
 * allowance. Counts live in PostgreSQL, so they hold across processes, under a keyed hash.
 */
export function createRateLimits(db, { hashSecret, ipLimitPerHour }) {
  const perHour = {
    chartsByNetwork: ipLimitPerHour,
    codesByAddress: 10,
    codesByNetwork: ipLimitPerHour,
    exportsByUser: 10,
    passkeysByUser: 20,
    postsByUser: 20,
    receiptsByUser: 60,
    reportsByUser: 30,
    signInsByNetwork: 5 * ipLimitPerHour,
    tokenReleasesByNetwork: ipLimitPerHour,
    uncountedRepliesByUser: 60,
  };
  const limiters = Object.fromEntries(
    Object.entries(perHour).map(([kind, points]) => [
      kind,
      new RateLimiterPostgres({
        clearExpiredByTimeout: false,
        duration: HOUR_MS / SECOND_MS,
        keyPrefix: kind,
        points,
        storeClient: db.$client,
        storeType: "pool",
        tableCreated: true,
        tableName: getTableName(rateLimits),
      }),
    ]),
  );

  return async function limit(kind, subject) {
    try {
      await limiters[kind].consume(keyedHash(hashSecret, subject));
    } catch (refusal) {
      if (!(refusal instanceof RateLimiterRes)) throwUnavailable(refusal);
      const retryAfterSeconds = Math.ceil(refusal.msBeforeNext / SECOND_MS);
      throw new ApiError("rate_limited", { retryAfterSeconds });
    }
  };
}

/** An IPv4 address, or the /64 of an IPv6 one, since one subscriber holds all of that. */
export function networkOf(ip = "") {
  if (ip.includes(".")) return ip.replace(/^::ffff:/i, "");
  const [head, tail = []] = ip.split("::").map((part) => part.split(":").filter(Boolean));
  const zeros = Array.from({ length: 8 - head.length - tail.length }, () => "0");
  return [...head, ...zeros, ...tail].slice(0, 4).join(":");
}
