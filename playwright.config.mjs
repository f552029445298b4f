import { defineConfig } from "@playwright/test";
import { APP_URL } from "./e2e/support/addresses.js";
import { CHROMIUM_ARGS, findChromium } from "./e2e/support/chromium.js";

export default defineConfig({
  expect: { timeout: 10_000 },
  forbidOnly: true,
  fullyParallel: true,
  reporter: "list",
  testDir: "e2e",
  timeout: 120_000,
  use: {
    actionTimeout: 15_000,
    baseURL: APP_URL,
    launchOptions: {
      args: [...CHROMIUM_ARGS, "--use-fake-device-for-media-stream", "--deny-permission-prompts"],
      executablePath: findChromium(),
    },
    locale: "en-US",
    screenshot: "only-on-failure",
    timezoneId: "UTC",
    viewport: { height: 844, width: 390 },
  },
  webServer: { command: "node e2e/support/serve.js", timeout: 600_000, url: APP_URL },
  workers: "100%",
});
