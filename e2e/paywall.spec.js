import { button, cutServer, expect, shown, test } from "./support/test.js";
import { createMember, freshAddress, openAppAsUser, userAt } from "./support/users.js";

function endPurchases(page, ending) {
  return page.evaluate(
    (value) => localStorage.setItem("leeward-dev:purchase-ending", value),
    ending,
  );
}

test("without a subscription only the helplines and Settings open", async ({ page }) => {
  await openAppAsUser(page, await userAt("lapsed@leeward.test"));
  for (const path of ["/", "/crisis", "/journey", "/community", "/ritual", "/quit-date"]) {
    await page.goto(path);
    await expect(button(page, "Subscribe"), path).toBeVisible();
  }
  await button(page, "Helplines").click();
  await expect(shown(page, "1-800-784-8669")).toBeVisible();
  await button(page, "Back").click();
  await button(page, "Settings").click();
  await expect(page.getByRole("heading", { level: 1, name: "Settings" })).toBeVisible();
});

test("a cancelled, declined or unconfirmed purchase is explained, and Restore mends it", async ({
  page,
}) => {
  await openAppAsUser(page, await userAt(freshAddress()));
  await expect(page.getByRole("radio", { name: /\$49\.99 a year.*\$0\.96 a week/ })).toBeChecked();
  const restore = page.getByRole("link", { name: "Restore" });
  await restore.click();
  await expect(shown(page, "We found no current subscription")).toBeVisible();

  await endPurchases(page, "cancelled");
  await button(page, "Subscribe").click();
  await expect(shown(page, "No purchase was made")).toBeVisible();
  await endPurchases(page, "declined");
  await button(page, "Subscribe").click();
  await expect(shown(page, "The store couldn't complete the purchase")).toBeVisible();

  await endPurchases(page, "paid");
  await cutServer(page);
  await button(page, "Subscribe").click();
  await expect(shown(page, "You won't pay twice")).toBeVisible();
  await page.unrouteAll();
  await restore.click();
  await expect(shown(page, "1 of 12")).toBeVisible();
});

test("offline, a subscription lasts 72 hours past its date", async ({ page }) => {
  const user = await createMember();
  const { expiresAt } = await user.call("GET", "/entitlement");
  await page.clock.install();
  await openAppAsUser(page, user);
  await cutServer(page);
  await page.clock.setSystemTime(Date.parse(expiresAt) + 71 * 3_600_000);
  await expect(page.getByRole("img", { name: /^37\d days free/ })).toBeVisible();
  await page.clock.fastForward("01:01:00");
  await expect(button(page, "Subscribe")).toBeVisible();
});
