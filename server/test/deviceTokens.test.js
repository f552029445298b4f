import assert from "node:assert/strict";
import { test } from "node:test";
import { signIn } from "./support/client.js";
import { startTestServer } from "./support/testServer.js";

const { query, url, visitor } = await startTestServer();

test("a signed-out device deletes its own token and no other", async () => {
  const member = await signIn(url);
  await member.put("/device-tokens", { platform: "ios", token: "phone" });
  await member.put("/device-tokens", { platform: "android", token: "tablet" });

  assert.equal(await visitor.outcome("POST", "/device-tokens/release", { token: "phone" }), "204");

  assert.deepEqual(await query("select token from device_tokens"), [{ token: "tablet" }]);
});

test("releasing an unknown token succeeds, so the response reveals nothing", async () => {
  assert.equal(await visitor.outcome("POST", "/device-tokens/release", { token: "other" }), "204");
});
