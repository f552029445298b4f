import assert from "node:assert/strict";
import { test } from "node:test";
import { accessEndsAt } from "../entitlement.js";

const expiresAt = "2027-02-01T12:00:00.000Z";

test("a subscription last seen live lasts 72 hours past its date", () => {
  assert.equal(accessEndsAt({ expiresAt, status: "active" }), Date.parse("2027-02-04T12:00:00Z"));
});

test("the server's word that it has expired is final", () => {
  assert.equal(accessEndsAt({ expiresAt, status: "expired" }), 0);
  assert.equal(accessEndsAt(null), 0);
});
