import { DAY_MS, MINUTE_MS } from "@leeward/rules/time";
import { auditScreen } from "./support/accessibility.js";
import { createSlips } from "./support/history.js";
import { button, expect, shown, tab, test } from "./support/test.js";
import { createMember, daysAgo, openAppAsUser } from "./support/users.js";

test("a newly reached milestone is announced on Home once", async ({ page }) => {
  await page.clock.install();
  await openAppAsUser(page, await createMember({ quitAt: daysAgo(0) }));
  await page.clock.fastForward(21 * MINUTE_MS);
  await button(page, "Read about it").click();
  await expect(page).toHaveURL("/milestone/20m");
  await page.goto("/");
  await expect(button(page, /^Next: oxygen recovers/)).toBeVisible();
  await expect(button(page, "Read about it")).toBeHidden();
});

test("after days away Home offers to log a slip", async ({ page }) => {
  await page.clock.install();
  await openAppAsUser(page, await createMember());
  await page.clock.fastForward(4 * DAY_MS);
  await expect(shown(page, "Good to have you back")).toBeVisible();
  await button(page, "Log a slip").click();
  await expect(page).toHaveURL("/slips");
});

test("the offer after three slips in a week stays dismissed after a restart", async ({ page }) => {
  const user = await createMember();
  await createSlips(user, [2, 1, 0.5]);
  await openAppAsUser(page, user);
  await button(page, "I'll carry on").click();
  await expect(button(page, "Pick a new quit date")).toBeHidden();
  await page.reload();
  await expect(button(page, /^Had a slip/)).toBeVisible();
  await expect(button(page, "Pick a new quit date")).toBeHidden();
});

test("a checklist step ticked on Home is ticked in Plan", async ({ page }) => {
  await openAppAsUser(page, await createMember({ quitAt: daysAgo(-5) }));
  await page.getByRole("checkbox", { name: "Tell someone your date" }).click();
  await tab(page, "Journey").click();
  await tab(page, "Plan").click();
  await expect(page.getByRole("checkbox", { name: "Let them know what would help" })).toBeChecked();
});

test("accessibility of Home with a notice", async ({ page }) => {
  const user = await createMember();
  await createSlips(user, [2, 1, 0.5]);
  await openAppAsUser(page, user);
  await button(page, "Find a quit line").scrollIntoViewIfNeeded();
  await auditScreen(page, "home-notice");
});
