import { DAY_MS, MINUTE_MS } from "@leeward/rules/time";
import { randomUUID } from "node:crypto";
import { auditScreen } from "./support/accessibility.js";
import { expectServerRows } from "./support/crisis.js";
import { button, expect, shown, tab, test } from "./support/test.js";
import { createMember, daysAgo, openAppAsUser } from "./support/users.js";

/** Opens Home `dayCount` days after the quit date, with the time fixed. Returns that time. */
async function openHomeAtDay(page, dayCount) {
  const now = Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS;
  await page.clock.setFixedTime(now);
  await openAppAsUser(
    page,
    await createMember({ quitAt: new Date(now - dayCount * DAY_MS).toISOString() }),
  );
  return now;
}

/** From Home at time `now`, logs a slip dated `dayCount` days earlier and returns to Home. */
async function logEarlierSlip(page, now, dayCount) {
  const date = new Date(now - dayCount * DAY_MS);
  const dayLabel = date.toLocaleDateString("en-US", {
    day: "numeric",
    month: "long",
    timeZone: "UTC",
    weekday: "long",
  });
  await button(page, /^Had a slip/).click();
  await page.getByRole("radio", { name: "Earlier" }).click();
  if (date.getUTCMonth() !== new Date(now).getUTCMonth()) {
    await button(page, "Previous month").click();
  }
  await page.getByRole("radio", { exact: true, name: dayLabel }).click();
  await button(page, "Log slip").click();
  await button(page, "Done").click();
}

test("acceptance 11", async ({ page }) => {
  const now = await openHomeAtDay(page, 5);
  await tab(page, "Journey").click();
  await expect(button(page, /^Breathing eases/)).toBeVisible();

  await tab(page, "Today").click();
  await button(page, /^Had a slip/).click();
  await button(page, "Log slip").click();
  await button(page, "Done").click();
  await page.clock.setFixedTime(now + 540 * MINUTE_MS);

  await expect(button(page, "540 minutes")).toBeVisible();
  await page.goto("/journey?view=health");
  await expect(button(page, /^Oxygen recovers/)).toBeVisible();
  await expect(page.getByRole("group", { name: /^Breathing eases, locked/ })).toBeVisible();
  await expect(page.getByRole("group", { name: /, locked/ })).toHaveCount(8);
});

test("the timer runs from a back-dated slip", async ({ page }) => {
  const now = await openHomeAtDay(page, 10);

  await logEarlierSlip(page, now, 3);

  await expect(button(page, "4,320 minutes")).toBeVisible();
  await expect(button(page, "$108.00 saved")).toBeVisible();
});

test("a deleted slip disappears from a second phone", async ({ newPhone, page }) => {
  const user = await createMember({ quitAt: daysAgo(5) });
  await user.call("POST", "/slips", { at: daysAgo(2), id: randomUUID() });
  const secondPhone = await newPhone();
  await openAppAsUser(secondPhone, user);
  await expect(secondPhone.getByRole("img", { name: "2 days free" })).toBeVisible();

  await openAppAsUser(page, user);
  await button(page, /^Had a slip/).click();
  await button(page, /^Delete the slip/).click();
  await button(page, "Delete").click();
  await expectServerRows(user, "/slips").toEqual([]);
  await secondPhone.reload();

  await expect(secondPhone.getByRole("img", { name: "5 days free" })).toBeVisible();
});

test("accessibility of the slip log", async ({ page }) => {
  const user = await createMember();
  await user.call("POST", "/slips", { at: daysAgo(1), id: randomUUID(), note: "At the party" });
  await openAppAsUser(page, user);
  await button(page, /^Had a slip/).click();
  await page.getByRole("radio", { name: "Earlier" }).click();
  await auditScreen(page, "slips-form");
  await page.getByRole("textbox", { name: "Note" }).fill("I don't want to be alive any more");
  await button(page, "Log slip").click();
  await shown(page, "You don't have to carry this alone").waitFor();
  await auditScreen(page, "slips-helplines");
});
