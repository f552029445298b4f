import { expect } from "./test.js";

// `notificationCentre` is the test interface of dev/localPush.js.

export function setPermission(page, permission) {
  return page.evaluate((value) => window.notificationCentre.setPermission(value), permission);
}

export function getPendingReminders(page) {
  return page.evaluate(() => window.notificationCentre.listPending());
}

export async function getNextReminder(page, kind) {
  return (await getPendingReminders(page)).find((reminder) => reminder.kind === kind);
}

/** Polls the ISO timestamp of the next reminder of `kind`, which is undefined if none is pending. */
export function expectNextTime(page, kind) {
  return expect.poll(async () => {
    const reminder = await getNextReminder(page, kind);
    return reminder && new Date(reminder.time).toISOString();
  });
}

export function tapNotification(page, notification) {
  return page.evaluate((value) => window.notificationCentre.tap(value), notification);
}

export async function launchFromNotification(page, notification) {
  await page.evaluate((value) => window.notificationCentre.tapToLaunch(value), notification);
  await page.goto("/");
}

export function bringToForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
}
