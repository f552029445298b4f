import { createHmac, hash } from "node:crypto";

/** For what could be guessed from a plain hash: codes, e-mail addresses and IP addresses. */
export function keyedHash(secret, text) {
  return createHmac("sha256", secret).update(text).digest("base64url");
}

export function hashToken(token) {
  return hash("sha256", token, "base64url");
}
