import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { APP_URL } from "./e2e/support/addresses.js";
import { CHROMIUM_ARGS, findChromium } from "./e2e/support/chromium.js";

const MAX_WORKER_COUNT = 6;
const COMMUNITY_SPECS = ["community.spec.js", "moderation.spec.js"];
// A page lives for a few seconds, too short for an emulated GPU or optimised code to pay off.
const CPU_SAVING_ARGS = ["--disable-gpu", "--js-flags=--no-maglev --no-turbofan"];
const MEDIA_ARGS = ["--use-fake-device-for-media-stream", "--deny-permission-prompts"];

// The timeouts bound a failing test. They are long so that a slow machine does not reach them.
export default defineConfig({
  expect: { timeout: 45_000 },
  forbidOnly: true,
  fullyParallel: true,
  projects: [
    // These tests share one feed and one moderation queue, so they run one at a time.
    { name: "community", testMatch: COMMUNITY_SPECS, workers: 1 },
    { name: "app", testIgnore: COMMUNITY_SPECS },
  ],
  reporter: "list",
  testDir: "e2e",
  timeout: 300_000,
  use: {
    actionTimeout: 45_000,
    baseURL: APP_URL,
    launchOptions: {
      args: [...CHROMIUM_ARGS, ...CPU_SAVING_ARGS, ...MEDIA_ARGS],
      executablePath: findChromium(),
    },
    locale: "en-US",
    // Frames are drawn in software. The tests of animated screens turn motion back on.
    reducedMotion: "reduce",
    screenshot: "only-on-failure",
    timezoneId: "UTC",
    viewport: { height: 844, width: 390 },
  },
  webServer: { command: "node e2e/support/serve.js", timeout: 1_800_000, url: APP_URL },
  // Tests wait for media and streamed replies in real time, which would leave cores idle.
  workers: Math.min(availableParallelism() + 1, MAX_WORKER_COUNT),
});
