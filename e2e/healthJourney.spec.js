import { auditScreen } from "./support/accessibility.js";
import { createSlips } from "./support/history.js";
import { button, expect, freezeTime, shown, test } from "./support/test.js";
import { createMember, openAppAsUser } from "./support/users.js";

test("a member who only vapes gets milestone texts without claims about smoke", async ({
  page,
}) => {
  await openAppAsUser(page, await createMember({ products: ["vape"] }), "/journey");
  await expect(page.getByRole("list")).not.toContainText(/oxygen|lungs|coughing/i);
  await button(page, "Nicotine is falling 8 hours").click();
  await expect(shown(page, "The nicotine from your last use is falling")).toBeVisible();
  await expect(page.locator("body")).not.toContainText(/carbon monoxide|cigarette/i);
});

test("a link to a milestone that a slip locked shows the time remaining", async ({ page }) => {
  const user = await createMember();
  await createSlips(user, [1]);
  await freezeTime(page);
  await openAppAsUser(page, user, "/milestone/72h");
  await expect(shown(page, "This one opens in 2 days.")).toBeVisible();
  await expect(shown(page, "Where this comes from")).toBeHidden();
});

test("accessibility of the health timeline and a milestone", async ({ page }) => {
  await openAppAsUser(page, await createMember(), "/journey");
  await expect(page.getByRole("group", { name: "locked" })).toHaveCount(5);
  await auditScreen(page, "journey-health");
  await button(page, "Breathing eases 72 hours").click();
  await expect(shown(page, "UK National Health Service")).toBeVisible();
  await auditScreen(page, "journey-milestone");
});
