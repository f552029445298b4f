import { randomUUID } from "node:crypto";
import { auditScreen } from "./support/accessibility.js";
import {
  bringToForeground,
  expectNextTime,
  getNextReminder,
  getPendingReminders,
  launchFromNotification,
  setPermission,
  tapNotification,
} from "./support/notifications.js";
import { getTimestamp, saveCheckIn } from "./support/ritual.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember, expireSubscription, openAppAsUser, query } from "./support/users.js";

/** Opens Home at 07:00 yesterday with permission granted, and waits until the plan is applied. */
async function openWithReminders(page, user) {
  await page.clock.install({ time: getTimestamp(-1, "07:00") });
  await openAppAsUser(page, user);
  await setPermission(page, "granted");
  await bringToForeground(page);
  await expectNextTime(page, "milestone").toBeDefined();
}

async function openNotificationSettings(page) {
  await tab(page, "Settings").click();
  await button(page, /^Notifications/).click();
}

function toggleSwitch(page, name) {
  return page.getByRole("switch", { name }).click();
}

function expectDeviceTokens(user) {
  return expect.poll(() => query("select token from device_tokens where user_id = $1", [user.id]));
}

test("permission is requested from the ritual, after a commitment", async ({ page }) => {
  await openAppAsUser(page, await createMember());
  await button(page, /^Today's ritual/).click();
  await button(page, "I commit").click();
  expect(await getPendingReminders(page)).toEqual([]);

  await button(page, "Allow notifications").click();

  await expectNextTime(page, "morning").toBeDefined();
});

test("a check-in cancels that evening's reminder", async ({ page }) => {
  await openWithReminders(page, await createMember());
  await expectNextTime(page, "evening").toBe(getTimestamp(-1, "20:00"));

  await button(page, /^Today's ritual/).click();
  await saveCheckIn(page);

  await expectNextTime(page, "evening").toBe(getTimestamp(0, "20:00"));
});

test("a new time reschedules the reminder", async ({ page }) => {
  await openWithReminders(page, await createMember());
  await openNotificationSettings(page);

  await button(page, /^Morning time/).click();
  await button(page, "One hour later").click();
  await button(page, "Five minutes earlier").click();
  await button(page, "Save").click();

  await expectNextTime(page, "morning").toBe(getTimestamp(-1, "08:55"));
});

test("each switch cancels its own kind of reminder", async ({ page }) => {
  await openWithReminders(page, await createMember());
  await openNotificationSettings(page);

  for (const [kind, label] of [
    ["morning", "Morning commitment"],
    ["evening", "Evening check-in"],
    ["milestone", "Milestone reached"],
  ]) {
    await expectNextTime(page, kind).toBeDefined();
    await toggleSwitch(page, label);
    await expectNextTime(page, kind).toBeUndefined();
  }
});

test("the heads-up is scheduled before the hardest hour", async ({ page }) => {
  const user = await createMember({ quitAt: getTimestamp(-20, "12:00") });
  for (let dayOffset = -9; dayOffset < -1; dayOffset += 1) {
    await user.call("POST", "/slips", { at: getTimestamp(dayOffset, "18:10"), id: randomUUID() });
  }
  await openWithReminders(page, user);
  await openNotificationSettings(page);

  await toggleSwitch(page, /^Heads-up At 5:45/);

  await expectNextTime(page, "headsUp").toBe(getTimestamp(-1, "17:45"));
});

test("08:00 set in Berlin becomes 08:00 in New York", async ({ newPhone }) => {
  const berlin = await newPhone({ timezoneId: "Europe/Berlin" });
  await berlin.clock.install({ time: "2026-02-09T12:00:00Z" });
  await openAppAsUser(berlin, await createMember());
  await openNotificationSettings(berlin);
  await button(berlin, "Allow notifications").click();
  await expectNextTime(berlin, "morning").toBe("2026-02-10T07:00:00.000Z");

  const storageState = await berlin.context().storageState();
  const newYork = await newPhone({ storageState, timezoneId: "America/New_York" });
  await newYork.clock.install({ time: "2026-02-10T05:30:00Z" });
  await newYork.goto("/");
  await button(newYork, "Crisis support").waitFor();

  await expectNextTime(newYork, "morning").toBe("2026-02-10T13:00:00.000Z");
});

test("a tap on a milestone reminder opens that milestone", async ({ page }) => {
  await openWithReminders(page, await createMember({ quitAt: getTimestamp(-5, "12:00") }));

  await tapNotification(page, await getNextReminder(page, "milestone"));

  await expect(page.getByRole("heading", { level: 1, name: /circulation/i })).toBeVisible();
});

test("a tap on the heads-up returns from a stacked screen to the plan", async ({ page }) => {
  await openAppAsUser(page, await createMember());
  await button(page, /^Today's ritual/).click();
  await button(page, "Save check-in").waitFor();

  await tapNotification(page, { route: "/journey?view=plan" });

  await expect(tab(page, "Plan")).toHaveAttribute("aria-selected", "true");
  await expect(page.getByText("Save check-in")).not.toBeAttached();
});

test("a tap that launches the app opens the ritual", async ({ page }) => {
  await openWithReminders(page, await createMember());

  await launchFromNotification(page, await getNextReminder(page, "evening"));

  await expect(button(page, "Save check-in")).toBeVisible();
});

test("an expired subscription cancels every reminder", async ({ page }) => {
  const user = await createMember();
  await openWithReminders(page, user);

  await expireSubscription(user);
  await bringToForeground(page);

  await expect.poll(() => getPendingReminders(page)).toEqual([]);
});

test("deleting the account cancels every reminder", async ({ page }) => {
  await openWithReminders(page, await createMember());

  await tab(page, "Settings").click();
  await button(page, "Delete account").click();
  await button(page, "Delete everything").click();

  await expect.poll(() => getPendingReminders(page)).toEqual([]);
});

test("switching post decisions off deletes the device token", async ({ page }) => {
  const user = await createMember();
  await openWithReminders(page, user);
  await expectDeviceTokens(user).toHaveLength(1);

  await openNotificationSettings(page);
  await toggleSwitch(page, "Post decisions");

  await expectDeviceTokens(user).toHaveLength(0);
});

test("signing out offline stops reminders at once and post notices on reconnect", async ({
  page,
}) => {
  const user = await createMember();
  await openWithReminders(page, user);
  await expectDeviceTokens(user).toHaveLength(1);
  const restoreServer = await cutServer(page);

  await tab(page, "Settings").click();
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), /^Sign out/).click();

  await expect.poll(() => getPendingReminders(page)).toEqual([]);
  await restoreServer();
  await expectDeviceTokens(user).toHaveLength(0);
});

test("accessibility of Notifications while they are blocked", async ({ page }) => {
  await openAppAsUser(page, await createMember());
  await setPermission(page, "blocked");
  await bringToForeground(page);
  await openNotificationSettings(page);
  await expect(shown(page, "Notifications are blocked")).toBeVisible();
  await auditScreen(page, "notifications-blocked");
});

test("accessibility of the reminder time picker", async ({ page }) => {
  await openAppAsUser(page, await createMember(), "/settings/notifications");
  await button(page, /^Evening time/).click();
  await button(page, "One hour later").waitFor();
  await auditScreen(page, "notifications-time");
});
