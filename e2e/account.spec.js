import { json } from "node:stream/consumers";
import { SERVER_URL } from "./support/addresses.js";
import { seedChat } from "./support/coach.js";
import { signInAgain } from "./support/firstRun.js";
import { listRecordingFiles, recordMessage } from "./support/messages.js";
import { openSettings, saveField, signOut } from "./support/settings.js";
import { button, cutServer, expect, tab, test } from "./support/test.js";
import { createMember, expireSubscription, openAppAsUser, query } from "./support/users.js";

async function existsOnServer(user) {
  return (await query("select 1 from users where id = $1", [user.id])).length > 0;
}

/** The keys of the storage entries that mention `user` in their key or value. */
function listStorageKeys(page, user) {
  return page.evaluate(
    (id) => Object.keys(localStorage).filter((key) => `${key}${localStorage[key]}`.includes(id)),
    user.id,
  );
}

async function createMemberWithRecording(page) {
  const user = await createMember();
  await openAppAsUser(page, user, "/messages");
  await recordMessage(page, "audio", { seconds: 1 });
  expect(await listRecordingFiles(page)).toHaveLength(1);
  return user;
}

/** Leaves one item in the outbox. Returns the function that restores the connection. */
async function renameOffline(page, displayName) {
  const restoreServer = await cutServer(page);
  await saveField(page, "Display name", displayName);
  return restoreServer;
}

async function openDataScreenUnpaid(page, user) {
  await expireSubscription(user);
  await openAppAsUser(page, user);
  await button(page, "Settings").click();
  await button(page, "Privacy and your data").click();
}

async function exportData(page) {
  const downloadEvent = page.waitForEvent("download");
  await button(page, /^Export my data/).click();
  const download = await downloadEvent;
  expect(download.suggestedFilename()).toMatch(/^leeward-\d{4}-\d\d-\d\d\.json$/);
  return json(await download.createReadStream());
}

async function deleteAccount(page) {
  await button(page, "Delete account").click();
  await expect(page.getByRole("dialog")).toContainText("does not cancel a subscription");
  await button(page, "Delete everything").click();
}

test("acceptance 12: deleting the account removes server data and recordings, and returns to Welcome", async ({
  page,
}) => {
  const user = await createMemberWithRecording(page);
  await page.goto("/settings");
  await deleteAccount(page);
  await expect(button(page, "Start")).toBeVisible();
  expect(await existsOnServer(user)).toBe(false);
  expect(await listRecordingFiles(page)).toEqual([]);
  await expect.poll(() => listStorageKeys(page, user)).toEqual([]);
});

test("deletion offline reports that nothing was deleted, and is not retried", async ({ page }) => {
  const user = await createMember();
  await openSettings(page, user);
  const restoreServer = await cutServer(page);
  await deleteAccount(page);
  await expect(page.getByRole("alert")).toContainText("offline, so nothing was deleted");
  await Promise.all([page.waitForResponse(/\/sync/), restoreServer()]);
  expect(await existsOnServer(user)).toBe(true);
});

test("a deletion whose response was lost is finished at the next launch", async ({ page }) => {
  const user = await createMember();
  await openSettings(page, user);
  await page.route(`${SERVER_URL}/account`, async (route) => {
    await route.fetch();
    await cutServer(page);
    await route.abort();
  });
  await deleteAccount(page);
  await expect(page.getByRole("alert")).toContainText("dropped before we heard back");
  await page.unrouteAll();
  await page.reload();
  await expect(button(page, "Start")).toBeVisible();
  await expect.poll(() => listStorageKeys(page, user)).toEqual([]);
});

test("a second phone erases its data and recordings after the account is deleted", async ({
  page,
}) => {
  const user = await createMemberWithRecording(page);
  await user.call("DELETE", "/account");
  await page.reload();
  await expect(button(page, "Start")).toBeVisible();
  expect(await listRecordingFiles(page)).toEqual([]);
  await expect.poll(() => listStorageKeys(page, user)).toEqual([]);
});

test("a phone keeps its recordings when a restored database lacks the account", async ({
  page,
}) => {
  const user = await createMemberWithRecording(page);
  await query("delete from users where id = $1", [user.id]);
  await Promise.all([page.waitForResponse(/deletion-status/), page.reload()]);
  await page.reload();
  await expect(page.getByRole("textbox")).toHaveValue(user.email);
  expect(await listRecordingFiles(page)).toHaveLength(1);
});

test("an unpaid user deletes the account from the Paywall", async ({ page }) => {
  const user = await createMember();
  await expireSubscription(user);
  await openAppAsUser(page, user);
  await button(page, "Settings").click();
  await deleteAccount(page);
  await expect(button(page, "Start")).toBeVisible();
  expect(await existsOnServer(user)).toBe(false);
});

test("an unpaid user exports their data as one JSON file", async ({ page }) => {
  const user = await createMember();
  await seedChat(user, 1);
  await openDataScreenUnpaid(page, user);
  const accountData = await exportData(page);
  expect(accountData).toMatchObject({
    account: { email: user.email },
    profile: { costPerDay: 12 },
  });
  expect(accountData.coachMessages).toHaveLength(2);
});

test("an unpaid user clears the coach chat", async ({ page }) => {
  const user = await createMember();
  await seedChat(user, 1);
  await openDataScreenUnpaid(page, user);
  await button(page, /^Clear coach chat/).click();
  await button(page.getByRole("dialog"), /^Clear/).click();
  await expect(button(page, /Your chat has been cleared/)).toBeVisible();
  expect(await query("select 1 from coach_messages where user_id = $1", [user.id])).toEqual([]);
});

test("an unpaid user deletes their recordings", async ({ page }) => {
  await openDataScreenUnpaid(page, await createMemberWithRecording(page));
  await button(page, "Delete my recordings 1 message on this phone").click();
  await button(page, "Delete recordings").click();
  await expect(button(page, /None on this phone/)).toBeVisible();
  expect(await listRecordingFiles(page)).toEqual([]);
});

test("an export that failed offline includes unsent changes when retried", async ({ page }) => {
  await openSettings(page, await createMember());
  await renameOffline(page, "Sam");
  await button(page, "Privacy and your data").click();
  await button(page, /^Export my data/).click();
  await expect(page.getByRole("alert")).toContainText("We can't reach Leeward");
  await page.unrouteAll();
  expect((await exportData(page)).profile.displayName).toBe("Sam");
});

test("sign-out warns of unsent changes, which are sent at the next sign-in", async ({ page }) => {
  const user = await createMember();
  await openSettings(page, user);
  const restoreServer = await renameOffline(page, "Sam");
  await button(page, "Sign out").click();
  await expect(page.getByRole("dialog")).toContainText("1 change hasn't been sent");
  await button(page, "Sign out anyway").click();
  await button(page, "Start").waitFor();
  await restoreServer();
  await signInAgain(page, user.email);
  await expect.poll(() => user.call("GET", "/profile")).toMatchObject({ displayName: "Sam" });
});

test("a second account on the phone sees and sends nothing of the first", async ({ page }) => {
  const firstUser = await createMemberWithRecording(page);
  const secondUser = await createMember();
  await seedChat(firstUser, 1);
  await page.goto("/coach");
  await page.getByText("Answer 1").waitFor();
  await tab(page, "Settings").click();
  const restoreServer = await renameOffline(page, "Sam");
  await signOut(page);
  await restoreServer();
  await signInAgain(page, secondUser.email);

  await tab(page, "Coach").click();
  await expect(button(page, "I had a slip")).toBeVisible();
  await expect(page.getByText("Answer 1")).toHaveCount(0);
  await tab(page, "Settings").click();
  await expect(button(page, "Display name Not set")).toBeVisible();
  await button(page, "Privacy and your data").click();
  await expect(button(page, "Delete my recordings None on this phone")).toBeVisible();
  for (const user of [firstUser, secondUser]) {
    expect((await user.call("GET", "/profile")).displayName).toBeNull();
  }
});
