import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@leeward/rules/time";
import { auditScreen } from "./support/accessibility.js";
import { openSettings } from "./support/settings.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember } from "./support/users.js";

function getLockSwitch(page) {
  return page.getByRole("switch", { name: "App lock" });
}

function getLockHeading(page) {
  return page.getByRole("heading", { name: "Leeward is locked" });
}

/** Runs `trigger` and answers the prompt of dev/browser/lock.js with "accept" or "dismiss". */
async function answerPrompt(page, answer, trigger) {
  await Promise.all([page.waitForEvent("dialog").then((dialog) => dialog[answer]()), trigger()]);
}

async function enableLock(page) {
  await openSettings(page, await createMember());
  await answerPrompt(page, "accept", () => getLockSwitch(page).click());
  await expect(getLockSwitch(page)).toBeChecked();
}

function unlockApp(page) {
  return answerPrompt(page, "accept", () => button(page, "Unlock").click());
}

function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, "visibilityState", { configurable: true, value });
    document.dispatchEvent(new Event("visibilitychange"));
  }, visibilityState);
}

async function backgroundApp(page, durationMs) {
  await setVisibility(page, "hidden");
  await page.clock.setSystemTime(Date.now() + durationMs);
  await setVisibility(page, "visible");
}

function lockApp(page) {
  return answerPrompt(page, "dismiss", () => backgroundApp(page, 2 * MINUTE_MS));
}

function removePasscode(page) {
  return page.addInitScript(() => localStorage.setItem("leeward-dev:passcode", "none"));
}

test("the app starts locked and opens only after authentication", async ({ page }) => {
  await enableLock(page);
  await answerPrompt(page, "dismiss", () => page.reload());
  await expect(getLockHeading(page)).toBeVisible();
  await expect(tab(page, "Settings")).toBeHidden();
  await unlockApp(page);
  await expect(tab(page, "Settings")).toBeVisible();
});

test("breathing runs while locked and offline, and ends on the lock screen", async ({ page }) => {
  await enableLock(page);
  await cutServer(page);
  await lockApp(page);
  await button(page, "Breathe with me").click();
  await expect(page.getByRole("heading", { name: "Breathe in" })).toBeVisible();
  await page.clock.fastForward(77 * SECOND_MS);
  await expect(getLockHeading(page)).toBeVisible();
});

test("the helpline card opens while locked", async ({ page }) => {
  await enableLock(page);
  await lockApp(page);
  await button(page, "Helplines").click();
  await expect(shown(page, "1-800-784-8669")).toBeVisible();
});

test("under a minute in the background obscures the app without locking it", async ({ page }) => {
  await enableLock(page);
  await setVisibility(page, "hidden");
  await expect(page.getByTestId("privacy-screen")).toBeVisible();
  await backgroundApp(page, 30 * SECOND_MS);
  await expect(page.getByTestId("privacy-screen")).toBeHidden();
  await expect(tab(page, "Settings")).toBeVisible();
});

test("setting the clock back while in the background locks the app", async ({ page }) => {
  await enableLock(page);
  await answerPrompt(page, "dismiss", () => backgroundApp(page, -HOUR_MS));
  await expect(getLockHeading(page)).toBeVisible();
});

test("an open dialog and typed text are hidden by the lock and restored after it", async ({
  page,
}) => {
  await enableLock(page);
  await button(page, /^Display name/).click();
  await page.getByRole("textbox").fill("Sam");
  await button(page, "Back").click();
  await lockApp(page);
  await expect(page.getByRole("dialog")).toBeHidden();
  await expect(page.getByRole("textbox")).toBeHidden();
  await unlockApp(page);
  await button(page, "Keep editing").click();
  await expect(page.getByRole("textbox")).toHaveValue("Sam");
});

test("disabling the lock requires authentication", async ({ page }) => {
  await enableLock(page);
  await answerPrompt(page, "dismiss", () => getLockSwitch(page).click());
  await expect(getLockSwitch(page)).toBeChecked();
  await answerPrompt(page, "accept", () => getLockSwitch(page).click());
  await expect(getLockSwitch(page)).not.toBeChecked();
});

test("the lock cannot be enabled without a device passcode", async ({ page }) => {
  await removePasscode(page);
  await openSettings(page, await createMember());
  await getLockSwitch(page).click();
  await expect(page.getByRole("alert")).toContainText("Set a passcode");
  await expect(getLockSwitch(page)).not.toBeChecked();
});

test("removing the device passcode pauses the lock", async ({ page }) => {
  await enableLock(page);
  await removePasscode(page);
  await page.reload();
  await expect(getLockSwitch(page)).toContainText("Paused");
});

test("accessibility of the lock screen", async ({ page }) => {
  await enableLock(page);
  await lockApp(page);
  await auditScreen(page, "lock");
});
