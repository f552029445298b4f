import { auditScreen } from "./support/accessibility.js";
import { advanceThroughSteps, expectStep, getHeading, startCrisis } from "./support/crisis.js";
import { recordMessage } from "./support/messages.js";
import { button, expect, shown, test } from "./support/test.js";
import { createMember, openAppAsUser } from "./support/users.js";

const PHASES = [
  { durationMs: 4000, expectedScale: 1, label: "Breathe in" },
  { durationMs: 7000, expectedScale: 1, label: "Hold" },
  { durationMs: 8000, expectedScale: 0.6, label: "Breathe out" },
];
const FRAME_MS = 50;

test.use({ reducedMotion: "no-preference" });

test.beforeEach(async ({ page }) => {
  await page.clock.install();
  await openAppAsUser(page, await createMember(), "/messages");
});

/** Returns from /messages to Home, pauses the page's clock and starts a crisis. */
async function startCrisisWithPausedClock(page) {
  await button(page, "Back").click();
  await button(page, "Crisis support").waitFor();
  await page.clock.pauseAt(Date.now() + 60_000);
  await startCrisis(page);
}

/** Returns the width of the outermost animated disc as a fraction of the breathing circle's. */
async function getDiscScale(page) {
  const circle = page.getByRole("img", { name: /^Breathing circle/ });
  const discBox = await circle.locator("div").first().boundingBox();
  return discBox.width / (await circle.boundingBox()).width;
}

async function expectPlayback(page) {
  const progressBar = page.getByRole("progressbar", { name: "Played so far" });
  // The countdown and the position follow the paused clock, but media plays in real time.
  async function advanceAndGetPosition() {
    await page.clock.fastForward(1000);
    return Number(await progressBar.getAttribute("aria-valuenow"));
  }
  await expect.poll(advanceAndGetPosition, { intervals: [50] }).toBeGreaterThan(0);
}

test("acceptance 3", async ({ page }) => {
  await recordMessage(page, "audio", { seconds: 1, title: "Older message" });
  await recordMessage(page, "video", { title: "Newest message" });
  await startCrisisWithPausedClock(page);

  for (const breathNumber of [1, 2, 3, 4]) {
    await expect(shown(page, `Breath ${breathNumber} of 4`)).toBeVisible();
    for (const { durationMs, expectedScale, label } of PHASES) {
      await page.clock.fastForward(durationMs - 2 * FRAME_MS);
      await page.clock.runFor(FRAME_MS);
      await expect(getHeading(page, label)).toBeVisible();
      expect(await getDiscScale(page)).toBeCloseTo(expectedScale, 1);
      await page.clock.runFor(FRAME_MS);
    }
  }

  await expect(shown(page, "Newest message")).toBeVisible();
  await expectPlayback(page);
});

test("acceptance 4", async ({ context, page }) => {
  await recordMessage(page, "audio");
  await context.setOffline(true);
  await startCrisisWithPausedClock(page);

  await expect(getHeading(page, "Breathe in")).toBeVisible();
  await page.clock.fastForward(76_000);

  await expectStep(page, 2);
  await expectPlayback(page);
  await expect(page.getByRole("alert")).toHaveCount(0);
});

test("accessibility of the message step", async ({ page }) => {
  await recordMessage(page, "video", { seconds: 1 });
  await startCrisisWithPausedClock(page);
  await advanceThroughSteps(page, [2]);
  await button(page, "Pause").click();
  await page.clock.resume();
  await auditScreen(page, "crisis-message");
});
