import { isLive } from "../account/entitlement.js";
import { ApiError } from "../http/errors.js";
import { findCaller } from "./sessions.js";

// Who may call a route that is not public, and the error for everyone else who is signed in.
const REFUSALS = {
  signedIn: () => null,
  staff: (caller) => (caller.staff ? null : "staff_only"),
  subscriber: (caller) => (isLive(caller.entitlement) ? null : "no_entitlement"),
};

/** The caller whom this token signs in, if they have the access asked for. */
export async function admit(db, token, access) {
  const caller = token && (await findCaller(db, token));
  const refusal = caller ? REFUSALS[access](caller) : "unauthorized";
  if (refusal) throw new ApiError(refusal);
  return caller;
}

export function bearerTokenOf(request) {
  return request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
}
