import assert from "node:assert/strict";
import { mock, test } from "node:test";
import { MINUTE_MS } from "@leeward/rules/time";
import { eventually, newAddress, requestCode, signIn } from "../support/client.js";
import { startTestServer } from "../support/testServer.js";

mock.timers.enable({ apis: ["setInterval"] });
const { query, url, visitor } = await startTestServer();

const EXPIRING_TABLES = {
  passkey_challenges: {
    expireSql: "expires_at = now() - interval '1 second'",
    insertRow: () => visitor.post("/auth/passkey/sign-in-options"),
  },
  rate_limits: { expireSql: "expire = 0", insertRow: () => requestCode(url, newAddress()) },
  sessions: { expireSql: "expires_at = now() - interval '1 second'", insertRow: () => signIn(url) },
  sign_in_codes: {
    expireSql: "expires_at = now() - interval '1 second'",
    insertRow: () => requestCode(url, newAddress()),
  },
};

for (const [table, { expireSql, insertRow }] of Object.entries(EXPIRING_TABLES)) {
  test(`expired rows of ${table} are deleted within ten minutes`, async () => {
    await insertRow();
    const expiredRows = await query(`update ${table} set ${expireSql} returning 1`);
    assert.ok(expiredRows.length > 0);

    mock.timers.tick(10 * MINUTE_MS);
    await eventually(async () => (await query(`select from ${table}`)).length === 0);
  });
}
