import { auditScreen } from "./support/accessibility.js";
import { openSettings, pickQuitDate, saveField } from "./support/settings.js";
import { button, cutServer, expect, freezeTime, tab, test } from "./support/test.js";
import { createMember, daysAgo, expireSubscription, openAppAsUser } from "./support/users.js";

function fetchProfile(user) {
  return user.call("GET", "/profile");
}

async function fetchAttempts(user) {
  return (await user.call("GET", "/account/export")).attempts;
}

function getScreenshotName(label) {
  return `settings-${label.toLowerCase().replaceAll(" ", "-")}`;
}

async function changeQuitDate(page, dayCount) {
  await pickQuitDate(page, dayCount);
  await button(page, "Change quit date").click();
}

test("acceptance 2: a quit date 3 days ago at 60 a day shows 180.00 and unlocks 72 hours", async ({
  page,
}) => {
  const user = await createMember({ quitAt: daysAgo(0) });
  await freezeTime(page);
  await openSettings(page, user);
  await saveField(page, "Cost per day", "60");
  await changeQuitDate(page, 3);
  await tab(page, "Today").click();
  await expect(button(page, "$180.00 saved")).toBeVisible();
  await tab(page, "Journey").click();
  await expect(button(page, /^Breathing eases.*72 hours/)).toBeVisible();
});

test("a quit date 115 days back at 10 a day shows 1,150.00 and unlocks 3 months", async ({
  page,
}) => {
  await freezeTime(page);
  await openSettings(page, await createMember({ costPerDay: 10 }));
  await changeQuitDate(page, 115);
  await tab(page, "Today").click();
  await expect(button(page, "$1,150.00 saved")).toBeVisible();
  await tab(page, "Journey").click();
  await expect(button(page, /3 months/)).toBeVisible();
  await expect(button(page, /9 months/)).toBeHidden();
});

test("a new currency is saved only with a new price for the savings goal", async ({ page }) => {
  const user = await createMember();
  await user.call("PUT", "/plan", { goal: { name: "A piano", price: 1250 } });
  await openAppAsUser(page, user, "/settings/cost");
  await button(page, /^Currency/).click();
  await page.getByRole("radio", { name: /^EUR/ }).click();
  await button(page, "Save").click();
  await expect(page.getByText("Your savings goal needs a price")).toBeVisible();
  await page.getByLabel("Price in EUR").fill("1100");
  await button(page, "Save").click();
  await expect
    .poll(() => user.call("GET", "/sync"))
    .toMatchObject({ plan: { goal: { price: 1100 } }, profile: { currency: "EUR" } });
});

test("restarting from today records the earlier attempt", async ({ page }) => {
  const quitAt = daysAgo(10);
  const user = await createMember({ quitAt });
  await openSettings(page, user);
  await changeQuitDate(page, 0);
  await expect.poll(() => fetchProfile(user)).not.toMatchObject({ quitAt });
  expect(await fetchAttempts(user)).toMatchObject([{ startedAt: quitAt }]);
});

test("correcting the quit date records no attempt", async ({ page }) => {
  const quitAt = daysAgo(10);
  const user = await createMember({ quitAt });
  await openSettings(page, user);
  await pickQuitDate(page, 2);
  await page.getByRole("radio", { name: "The old date was wrong" }).click();
  await button(page, "Change quit date").click();
  await expect.poll(() => fetchProfile(user)).not.toMatchObject({ quitAt });
  expect(await fetchAttempts(user)).toEqual([]);
});

test("profile edits made offline reach the server on reconnection", async ({ page }) => {
  const user = await createMember();
  await openSettings(page, user);
  const restoreServer = await cutServer(page);
  await button(page, /^Products/).click();
  await page.getByRole("checkbox", { name: "Vaping" }).click();
  await button(page, "Save").click();
  await saveField(page, "Daily amount", " 15 ");
  await saveField(page, "Display name", " Sam ");
  await expect(button(page, "Display name Sam")).toBeVisible();
  await restoreServer();
  await expect
    .poll(() => fetchProfile(user))
    .toMatchObject({ dailyUnits: 15, displayName: "Sam", products: ["cigarette", "vape"] });
});

test("an invalid amount shows an error and stays in the field", async ({ page }) => {
  await openSettings(page, await createMember());
  await saveField(page, "Daily amount", "a few");
  await expect(page.getByRole("alert")).toContainText("whole number");
  await expect(page.getByRole("textbox")).toHaveValue("a few");
});

test("an unsaved edit is discarded only after confirmation", async ({ page }) => {
  await openSettings(page, await createMember());
  await button(page, /^Display name/).click();
  await page.getByRole("textbox").fill("Sam");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(page.getByRole("textbox")).toHaveValue("Sam");
  await button(page, "Back").click();
  await button(page, "Discard change").click();
  await expect(button(page, "Display name Not set")).toBeVisible();
});

test("appearance and haptics persist across a restart", async ({ page }) => {
  await openSettings(page, await createMember());
  await page.getByRole("switch", { name: "Haptics" }).click();
  await button(page, "Appearance System").click();
  await page.getByRole("radio", { name: "Dark" }).click();
  await button(page, "Appearance Dark").waitFor();
  await page.reload();
  await expect(page.getByRole("switch", { name: "Haptics" })).not.toBeChecked();
  await expect(page.getByRole("heading", { name: "Settings" })).toHaveCSS(
    "color",
    "rgb(245, 245, 244)",
  );
});

test("an unpaid user opens Settings from the Paywall and returns to it", async ({ page }) => {
  const user = await createMember();
  await expireSubscription(user);
  await openAppAsUser(page, user);
  await button(page, "Settings").click();
  await expect(button(page, "Manage subscription Ended")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, "Subscribe")).toBeVisible();
});

test("accessibility of Settings and its dialogs", async ({ page }) => {
  await openSettings(page, await createMember());
  await auditScreen(page, "settings");
  for (const label of ["Appearance", "Manage subscription", "Sign out", "Delete account"]) {
    await button(page, new RegExp(`^${label}`)).click();
    await auditScreen(page, getScreenshotName(label));
    await button(page, "Close").click();
  }
});

test("accessibility of the pages under Settings", async ({ page }) => {
  await openSettings(page, await createMember());
  for (const label of [
    "Products",
    "Daily amount",
    "Cost per day",
    "Quit date",
    "Display name",
    "Privacy and your data",
  ]) {
    await button(page, new RegExp(`^${label}`)).click();
    await page.getByRole("heading", { level: 1, name: label }).waitFor();
    await auditScreen(page, getScreenshotName(label));
    await button(page, "Back").click();
  }
  await pickQuitDate(page, 0);
  await auditScreen(page, "settings-quit-confirmation");
});

test("accessibility of the legal pages, which open signed out", async ({ page }) => {
  const titles = { "medical-notice": "Medical notice", privacy: "Privacy", terms: "Terms" };
  for (const [route, title] of Object.entries(titles)) {
    await page.goto(`/${route}`);
    await page.getByRole("heading", { level: 1, name: title }).waitFor();
    await auditScreen(page, route);
  }
});

for (const route of ["/privacy", "/terms"]) {
  test(`${route} gives the contact address signed out and offline`, async ({ page }) => {
    await cutServer(page);
    await page.goto(route);
    await expect(page.getByText("support@leeward.test")).toBeVisible();
  });
}
