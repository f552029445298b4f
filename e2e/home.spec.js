import { DAY_MS } from "@leeward/rules/time";
import { randomUUID } from "node:crypto";
import { auditScreen } from "./support/accessibility.js";
import { button, cutServer, expect, freezeTime, shown, test } from "./support/test.js";
import { createMember, daysAgo, openAppAsUser } from "./support/users.js";

test("Home opens from the phone's own copy, keeps counting and explains its sums", async ({
  page,
}) => {
  const quitAt = daysAgo(3);
  await freezeTime(page);
  await openAppAsUser(page, await createMember({ costPerDay: 60, quitAt }));
  await cutServer(page);
  await page.reload();
  await expect(page.getByRole("img", { name: "3 days free, 0 h 0 min" })).toBeVisible();
  await expect(button(page, "$180.00 saved")).toBeVisible();
  await expect(button(page, "11 h life, estimate")).toBeVisible();
  await expect(button(page, /^Next: circulation improves 2 weeks · 11 d to go/)).toBeVisible();

  await page.clock.setFixedTime(Date.parse(quitAt) + 3.5 * DAY_MS);
  await expect(button(page, "5,040 minutes")).toBeVisible();
  await button(page, "$210.00 saved").click();
  await expect(page.getByRole("dialog")).toContainText("$60.00 a day for the 3 days and 12 hours");
});

test("after ten slips the savings rest at nothing, with a way forward", async ({ page }) => {
  const user = await createMember();
  for (let count = 0; count < 10; count += 1) {
    await user.call("POST", "/slips", { at: daysAgo(1), id: randomUUID() });
  }
  await openAppAsUser(page, user);
  await button(page, "$0.00 saved").click();
  await expect(shown(page, "Every time you held off still counted.")).toBeVisible();
  await button(page, "Choose a new quit date").click();
  await expect(page).toHaveURL("/settings/quit-date");
});

test("a damaged quit date is fetched again", async ({ page }) => {
  const user = await createMember();
  await openAppAsUser(page, user);
  const restoreServer = await cutServer(page);
  await page.evaluate((key) => {
    localStorage.setItem(key, localStorage.getItem(key).replace(/"quitAt":"[^"]*"/, '"quitAt":0'));
  }, `leeward:${user.id}:profile`);
  await page.reload();
  await expect(shown(page, "You're offline")).toBeVisible();
  await restoreServer();
  await expect(page.getByRole("img", { name: "3 days free" })).toBeVisible();
});

test("data from a newer release is left as it is, and the helplines stay open", async ({
  page,
}) => {
  const stored = JSON.stringify({ value: "later", version: 99 });
  await page.addInitScript((text) => localStorage.setItem("leeward:device:session", text), stored);
  await page.goto("/");
  await expect(shown(page, "We couldn't open your data")).toBeVisible();
  await expect(shown(page, "1-800-784-8669")).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem("leeward:device:session"))).toBe(stored);
  await auditScreen(page, "unreadable");
});

test("accessibility of Home, the helplines and a dead link", async ({ page }) => {
  await openAppAsUser(page, await createMember({ quitAt: daysAgo(3.625) }));
  await auditScreen(page, "home");
  await button(page, /saved$/).click();
  await auditScreen(page, "home-sum");
  await page.goto("/helplines");
  await shown(page, "Help to quit").waitFor();
  await auditScreen(page, "helplines");
  await button(page, /^Country/).click();
  await auditScreen(page, "helplines-country");
  await page.goto("/nowhere");
  await shown(page, "Nothing here").waitFor();
  await auditScreen(page, "not-found");
  await button(page, "Take me back").click();
  await expect(button(page, "Crisis support")).toBeVisible();
});
