import assert from "node:assert/strict";
import { test } from "node:test";
import { readSettings } from "../settings.js";
import { REQUIRED_SETTINGS } from "./support/deploymentSettings.js";

test("one error names every missing or invalid setting, and quotes no value", () => {
  const env = {
    ...REQUIRED_SETTINGS,
    HASH_SECRET: "hunter2",
    PASSKEY_DOMAIN: "https://example.com",
    PORT: "eighty",
    SMTP_URL: "",
  };
  assert.throws(() => readSettings(env), {
    message:
      "Check the settings: HASH_SECRET must be 32 characters or more; " +
      "PASSKEY_DOMAIN must be a domain name alone, such as api.example.com; " +
      "PORT must be a whole number from 0 to 65535; SMTP_URL is not set.",
  });
});

test("ANDROID_PACKAGE requires ANDROID_CERT_FINGERPRINTS", () => {
  const env = { ...REQUIRED_SETTINGS, ANDROID_PACKAGE: "com.example" };
  assert.throws(() => readSettings(env), /must be set together/);
});

test("MODEL_URL has no default", () => {
  assert.equal(readSettings(REQUIRED_SETTINGS).model, null);
});
