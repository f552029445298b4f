import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

const ERRORS = {
  barred: [403, "Posting has been turned off for this account."],
  code_not_accepted: [400, "Code not accepted."],
  conflict: [409, "This has changed since it was loaded."],
  internal: [500, "Something went wrong on the server."],
  invalid_input: [400, "The request could not be read."],
  no_entitlement: [403, "This needs a subscription."],
  not_found: [404, "Not found."],
  passkey_not_accepted: [400, "Passkey not accepted."],
  rate_limited: [429, "Too many requests. Try again later."],
  receipt_not_accepted: [400, "The purchase could not be confirmed."],
  staff_only: [403, "This is for moderators only."],
  too_large: [413, "The request is too large."],
  unauthorized: [401, "Sign in to continue."],
  unavailable: [503, "This is not available just now. Try again shortly."],
};

// SQLSTATE classes that a retry can cure: connection, transaction state, deadlock, resources,
// a database that is not ready, and shutdown or timeout.
const PASSING_FAULT = /^(08|25|40|53|55|57)/;
const FOREIGN_KEY_VIOLATION = "23503";

export class ApiError extends Error {
  constructor(code, { cause, message, retryAfterSeconds } = {}) {
    const [status, usualMessage] = ERRORS[code];
    super(message ?? usualMessage, { cause });
    this.code = code;
    this.retryAfterSeconds = retryAfterSeconds;
    this.status = status;
  }

  toJSON() {
    return { error: { code: this.code, message: this.message } };
  }
}

export function throwUnavailable(cause) {
  throw new ApiError("unavailable", { cause });
}

/** What to tell the client about a failure. Those that are not the client's doing are logged. */
export function explainFailure(error, log, route) {
  const explained = error instanceof ApiError ? error : new ApiError(codeOf(error));
  if (explained.status >= 500) log.error({ error, route }, "A request failed");
  return explained;
}

function codeOf(error) {
  if (error instanceof DrizzleQueryError) return codeOfQueryFault(error.cause);
  // Express and its body parser mark what they refuse with a status.
  if (error.status === 413) return "too_large";
  return error.status >= 400 && error.status < 500 ? "invalid_input" : "internal";
}

function codeOfQueryFault(fault) {
  if (!(fault instanceof pg.DatabaseError) || PASSING_FAULT.test(fault.code)) return "unavailable";
  // The account or the post that the write refers to was deleted during this call.
  return fault.code === FOREIGN_KEY_VIOLATION ? "not_found" : "internal";
}
